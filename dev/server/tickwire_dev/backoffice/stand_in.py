"""Serves a stand-in for Google's sign-in script, which offers the test logins."""

from flask import Blueprint

from tickwire_dev.environment import DevEnvironment


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    return Blueprint("backoffice", __name__, static_folder="static", static_url_path="/google")
