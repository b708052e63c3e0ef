import json
import logging
import sys

import pytest

from tickwire.operations.logs import JsonFormatter

PRIVATE_TEXT = "Ada Lovelace"


def format_record(message, *arguments, name="tickwire.test", exc_info=None):
    record = logging.LogRecord(name, logging.ERROR, __file__, 1, message, arguments, exc_info)
    return JsonFormatter().format(record)


def catch_error():
    try:
        try:
            raise KeyError(PRIVATE_TEXT)
        except KeyError as error:
            raise ValueError(
                f"Invalid name {PRIVATE_TEXT!r} for DE89370400440532013000."
            ) from error
    except ValueError:
        return sys.exc_info()


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("to ada+fx@mail.example failed", "to [redacted] failed"),
        ("Authorization: Bearer abc.def", "Authorization: Bearer [redacted]"),
        ("token eyJhbGci.eyJzdWIi.c2ln-_ expired", "token [redacted] expired"),
        ("redis://:p@ss@cache:6379/0 is down", "redis://[redacted]@cache:6379/0 is down"),
        ("GET /feed?key=secret failed", "GET /feed?[redacted] failed"),
        ("violation\nDETAIL:  Key (name)=(Ada\nL) exists", "violation\nDETAIL: [redacted]"),
        ("Invalid request from ip=192.0.2.1: 'x'", "Invalid request from [redacted]"),
        ("EUR/USD at 1.1 \ud800", "EUR/USD at 1.1 ?"),
    ],
    ids=ascii,
)
def test_message_is_redacted(text, expected_message):
    assert json.loads(format_record("%s", text))["message"] == expected_message


def test_exception_is_logged_by_type_and_stack():
    line = format_record("Failed.", exc_info=catch_error())

    exceptions = json.loads(line)["exceptions"]
    assert [exception["type"] for exception in exceptions] == [
        "builtins.ValueError",
        "builtins.KeyError",
    ]
    assert exceptions[0]["stack"][0].endswith("catch_error")


def test_values_in_the_text_of_an_exception_are_redacted():
    exceptions = json.loads(format_record("Failed.", exc_info=catch_error()))["exceptions"]

    texts = [exception["text"] for exception in exceptions]
    assert texts == ["Invalid name [redacted] for [redacted].", "[redacted]"]


def test_library_error_is_logged_without_its_arguments():
    line = format_record(
        "Task raised: %s", PRIVATE_TEXT, name="celery.app.trace", exc_info=catch_error()
    )

    assert json.loads(line)["message"] == "Task raised: %s"


def test_request_is_logged_by_its_route(guest, caplog):
    with caplog.at_level(logging.INFO, "tickwire.operations"):
        guest.get("/news/00000000-0000-0000-0000-000000000000?q=private")

    entry = json.loads(JsonFormatter().format(caplog.records[-1]))
    assert (entry["route"], entry["status"]) == ("/api/news/<uuid:article_id>", 404)
