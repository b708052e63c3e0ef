"""Checks that walk the URL map, so that they cover every page of the console."""

import re
import uuid

import pytest

from tests.backoffice.support import get_text
from tickwire.backoffice.models import Role

EXPECTED_SLUGS = {
    Role.REVIEWER: {"documents", "withdrawals", "clients"},
    Role.FINANCE: {
        "withdrawals",
        "transfers",
        "deposits",
        "payments",
        "account-incidents",
        "clients",
    },
    Role.EDITOR: {"articles", "events", "seminars", "feeds"},
    Role.AUDITOR: {"audit", "clients"},
}


def list_paths(app, method):
    """Return each staff path that accepts `method`, with random UUIDs as its parameters."""
    paths = [
        re.sub(r"<[^>]+>", str(uuid.uuid4()), rule.rule.removeprefix("/backoffice"))
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith("backoffice_") and method in rule.methods
    ]
    return [path for path in paths if not path.startswith("/session/")]


def get_slug(path):
    return path.split("/")[1]


def test_every_page_needs_a_session(app, browser):
    browser.get("/session/")
    responses = [browser.get(path) for path in list_paths(app, "GET")]
    responses += [browser.post(path) for path in list_paths(app, "POST")]

    assert {response.location.split("?")[0] for response in responses} == {"/backoffice/session/"}


def test_every_write_needs_the_csrf_token(app, console):
    paths = [*list_paths(app, "POST"), "/session/", "/session/sign-out"]

    responses = [console.post(path, csrf_token="forged") for path in paths]

    assert {response.status_code for response in responses} == {400}
    assert "This form has expired" in get_text(responses[0])


@pytest.mark.parametrize("role", Role)
def test_role_opens_only_its_pages(app, create_console, role):
    console = create_console("staff@example.test", [role])
    restricted_slugs = set().union(*EXPECTED_SLUGS.values())

    opened_slugs = {
        get_slug(path)
        for method, send in [("GET", console.get), ("POST", console.post)]
        for path in list_paths(app, method)
        if send(path).status_code != 403
    }

    assert opened_slugs & restricted_slugs == EXPECTED_SLUGS[role]


def test_every_page_renders_without_records(app, console):
    responses = [console.get(path) for path in list_paths(app, "GET")]

    assert {(response.status_code, response.mimetype) for response in responses} == {
        (200, "text/html"),
        (404, "text/html"),
    }


@pytest.mark.parametrize("value", ["%_\\'\"<b>", "9" * 400, "\x00", "-1", "0001-01-01"])
def test_no_query_parameter_causes_a_server_error(app, console, value):
    index_paths = [path for path in list_paths(app, "GET") if path.endswith("/")]
    filters = dict.fromkeys(["q", "staff", "action", "client", "status", "date"], value)

    responses = [console.get(path, **filters) for path in index_paths]
    responses += [console.get(path, cursor=value) for path in index_paths]

    assert max(response.status_code for response in responses) < 500


def test_pages_are_not_cached(console):
    assert console.get("/").headers["Cache-Control"] == "no-store"


def test_pages_load_nothing_from_other_origins(console):
    headers = console.get("/").headers

    assert set(re.findall(r" ([^ ;]+)(?:;|$)", headers["Content-Security-Policy"])) == {
        "'none'",
        "'self'",
    }
    assert "unsafe" not in headers["Content-Security-Policy"]


def test_sign_in_page_allows_the_configured_script(browser, environment):
    policy = browser.get("/session/").headers["Content-Security-Policy"]

    assert f"script-src 'self' {environment.public_stand_in_url}/google/;" in policy


def test_menu_lists_only_accessible_pages(create_console):
    console = create_console("staff@example.test", [Role.EDITOR])

    text = get_text(console.get("/"))

    assert ("Seminars" in text, "Audit log" in text) == (True, False)


def test_path_without_trailing_slash_redirects(console):
    assert console.get("/audit").location.endswith("/backoffice/audit/")
