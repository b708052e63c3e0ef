"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file."""

import base64
import uuid

import orjson
import pytest
import schemathesis
from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.alerts.support import store_bid
from tests.news.feeds import build_item, import_items, list_articles
from tickwire.auth.rate_limits import limiter
from tickwire.auth.service import create_session
from tickwire.core.api.json import encode_json

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 20
# A guest's requests to a private operation all end at the guard.
REFUSED_EXAMPLE_COUNT = 2


@pytest.fixture
def operations(app):
    """Return the operations with deletions last, so that the others find the owner's records."""
    specification = app.extensions["flask-smorest"]["apis"][""]["ext_obj"].spec.to_dict()
    schema = schemathesis.openapi.from_dict(orjson.loads(encode_json(specification)))
    schema.app = app
    operations = [result.ok() for result in schema.get_all_operations()]
    return sorted(operations, key=lambda operation: operation.method == "delete")


@pytest.fixture
def known_values(owner):
    """Return values of existing records by parameter name; generated ones would only give 404."""
    store_bid(1.05)
    import_items(build_item("Euro rises"))
    ids = owner.ids | {
        "article_id": list_articles(owner)[0]["id"],
        "event_id": str(owner.event.id),
        "seminar_id": str(owner.seminar.id),
        "strategy_id": str(owner.strategy_id),
    }
    return ids | {to_camel(name): value for name, value in ids.items()} | {"symbol": "EUR/USD"}


def insert_known_values(case, known_values):
    for parameters in (case.path_parameters, case.query, case.body):
        if isinstance(parameters, dict):
            parameters.update(
                {name: known_values[name] for name in known_values.keys() & parameters}
            )


def check_operation(app, operation, known_values, user):
    is_refused = user is None and "security" in operation.definition.raw
    cases = st.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode])

    @settings(
        max_examples=REFUSED_EXAMPLE_COUNT if is_refused else EXAMPLE_COUNT,
        phases=[Phase.generate],
    )
    @given(case=cases, uses_generated_values=st.booleans())
    def check_case(case, uses_generated_values):
        if not uses_generated_values:
            insert_known_values(case, known_values)
        headers = {"Authorization": f"Bearer {token}"} if user else {}
        with app.app_context():
            response = case.call(headers=headers)
        case.validate_response(response, checks=CHECKS)

    limiter.reset()
    token = user and create_session(user)
    check_case()


@pytest.mark.parametrize("is_signed_in", [False, True], ids=["guest", "signed_in"])
def test_no_request_gives_a_server_error_or_a_reply_outside_the_schema(
    app, operations, owner, known_values, is_signed_in, subtests
):
    for operation in operations:
        with subtests.test(operation.label):
            check_operation(app, operation, known_values, owner.user if is_signed_in else None)


def test_well_formed_cursor_with_an_extreme_value_gives_no_server_error(client, operations):
    """A generated cursor is never valid base64 of JSON, so it does not reach the database."""
    paths = [
        operation.path.removeprefix("/api")
        for operation in operations
        if "cursor" in operation.query
    ]
    values = [10**19, -(2**40), 1e308, "NaN", "\x00", "0001-01-01T00:00:00+14:00", "9999-12-31"]
    record_id = uuid.uuid4()
    sort_keys = [
        key for value in values for key in ([value], [value, record_id], [1, value, record_id])
    ]
    cursors = [base64.urlsafe_b64encode(encode_json(key)).decode() for key in sort_keys]

    failures = [
        (path, sort_key)
        for path in paths
        for sort_key, cursor in zip(sort_keys, cursors, strict=True)
        if client.get(path, query_string={"cursor": cursor}).status_code >= 500
    ]

    assert paths
    assert failures == []
