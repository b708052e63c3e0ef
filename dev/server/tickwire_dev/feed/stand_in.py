from flask import Blueprint

from tickwire_dev.environment import DevEnvironment


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    return Blueprint("feed", __name__)
