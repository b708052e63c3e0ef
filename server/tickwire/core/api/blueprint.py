"""The flask-smorest classes that apply this API's conventions."""

from http import HTTPStatus
from itertools import chain
from typing import Any

import flask_smorest
from flask import Request
from webargs.flaskparser import FlaskParser

from tickwire.core.api.errors import RefusalSchema
from tickwire.core.errors import RefusalError

MAX_DEPTH = 10
MAX_VALUE_COUNT = 2000


def check_size(body: object) -> None:
    """Refuse a body that would be costly to validate, before any schema sees it."""
    values, value_count = [body], 0
    for _ in range(MAX_DEPTH + 1):
        children = (
            item.values() if isinstance(item, dict) else item
            for item in values
            if isinstance(item, dict | list)
        )
        values = list(chain.from_iterable(children))
        value_count += len(values)
        if not values or value_count > MAX_VALUE_COUNT:
            break
    if values:
        raise RefusalError(
            "too_large",
            f"A JSON body has at most {MAX_VALUE_COUNT} values and {MAX_DEPTH} levels.",
            status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        )


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        """Decode with the app's provider, which rejects invalid Unicode."""
        body = req.get_json()
        check_size(body)
        return body


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = ArgumentParser()

    def decorate_view(self, view: Any) -> Any:
        """Return the function to register for `view`. A subclass changes every route here."""
        return view

    def add_url_rule(
        self,
        rule: str,
        endpoint: str | None = None,
        view_func: Any = None,
        *args: Any,
        **options: Any,
    ) -> None:
        super().add_url_rule(rule, endpoint, self.decorate_view(view_func), *args, **options)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = RefusalSchema  # type: ignore[assignment]
