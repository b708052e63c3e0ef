from flask import Blueprint

from tickwire_dev.environment import DevEnvironment


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    return Blueprint("economic_calendar", __name__)
