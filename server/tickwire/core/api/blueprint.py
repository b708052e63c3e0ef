"""The flask-smorest classes that apply this API's conventions."""

from typing import Any

import flask_smorest
from flask import Request
from webargs.flaskparser import FlaskParser

from tickwire.core.api.errors import RefusalSchema


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        """Decode with the app's provider, which limits nesting and rejects invalid Unicode."""
        return req.get_json()


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = ArgumentParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = RefusalSchema  # type: ignore[assignment]
