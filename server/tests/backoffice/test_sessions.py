from datetime import timedelta

import pytest
import time_machine

from tests.backoffice.support import ConsoleClient, get_text
from tickwire.app import create_app
from tickwire.backoffice.models import Role
from tickwire.backoffice.staff import grant_roles, revoke_roles
from tickwire.core.database import get_utc_now
from tickwire.settings import Settings
from tickwire_dev.app import build_settings

EMAIL = "staff@example.test"


def get_status_after(console, **duration):
    with time_machine.travel(get_utc_now() + timedelta(**duration)):
        return console.get("/").status_code


def test_guest_is_redirected_to_sign_in(browser):
    assert browser.get("/audit/").location == "/backoffice/session/?next=/backoffice/audit/"


def test_sign_in_returns_to_the_requested_page(browser):
    grant_roles(EMAIL, [Role.AUDITOR])

    response = browser.sign_in(EMAIL, "/session/?next=/backoffice/audit/")

    assert response.location == "/backoffice/audit/"


@pytest.mark.parametrize("next_path", ["//other.example/backoffice/", "/api/me", "/backoffice/%0A"])
def test_sign_in_ignores_a_next_path_outside_the_console(browser, next_path):
    grant_roles(EMAIL, [Role.AUDITOR])

    assert browser.sign_in(EMAIL, f"/session/?next={next_path}").location == "/backoffice/"


def test_account_without_a_role_is_refused(browser):
    response = browser.sign_in("client@example.test")

    assert "client@example.test has no access" in get_text(response)
    assert browser.get("/").status_code == 302


def test_token_for_another_audience_is_refused(browser):
    grant_roles(EMAIL, [Role.AUDITOR])

    assert "Google did not confirm" in get_text(browser.sign_in(EMAIL, aud="another-client"))


@pytest.mark.parametrize(
    ("claims", "expected_status"),
    [({"hd": "example.test"}, 303), ({"hd": "other.example.test"}, 422), ({}, 422)],
)
def test_configured_domain_must_be_the_hd_claim(app, browser, monkeypatch, claims, expected_status):
    monkeypatch.setattr(app.extensions["settings"], "staff_google_domain", "Example.test")
    grant_roles(EMAIL, [Role.AUDITOR])

    assert browser.sign_in(EMAIL, **claims).status_code == expected_status


def test_reassigned_address_does_not_inherit_roles(console, browser):
    assert "has no access" in get_text(browser.sign_in(EMAIL, sub="another-account"))


def test_app_token_does_not_open_the_console(browser, create_client):
    grant_roles(EMAIL, [Role.AUDITOR])
    headers = {"Authorization": f"Bearer {create_client(EMAIL).token}"}

    assert browser.request("GET", "/", headers=headers).status_code == 302


def test_sign_out_invalidates_a_copy_of_the_cookie(console, browser):
    cookie = console.http_client.get_cookie("tickwire_staff", path="/backoffice")
    browser.http_client.set_cookie(cookie.key, cookie.value, path=cookie.path)
    assert browser.get("/").status_code == 200

    console.post("/session/sign-out")

    assert browser.get("/").status_code == 302


def test_sign_in_replaces_the_csrf_token(browser):
    grant_roles(EMAIL, [Role.AUDITOR])
    browser.get("/session/")
    guest_token = browser.csrf_token

    browser.sign_in(EMAIL)

    assert browser.post("/session/sign-out", csrf_token=guest_token).status_code == 400


def test_idle_session_times_out(console):
    assert get_status_after(console, minutes=31) == 302


def test_activity_renews_a_session_for_up_to_twelve_hours(console):
    statuses = [get_status_after(console, minutes=25 * step) for step in range(1, 30)]

    assert statuses == [200] * 28 + [302]


def test_revoked_role_applies_to_the_next_request(console):
    revoke_roles(EMAIL, [Role.AUDITOR])

    assert console.get("/audit/").status_code == 403


def test_granted_role_applies_to_the_next_request(create_console):
    console = create_console(EMAIL, [Role.EDITOR])

    grant_roles(EMAIL, [Role.AUDITOR])

    assert console.get("/audit/").status_code == 200


def test_revoking_all_roles_ends_the_session(console):
    revoke_roles(EMAIL, list(Role))
    grant_roles(EMAIL, [Role.AUDITOR])

    assert console.get("/").status_code == 302


@pytest.mark.parametrize(("scheme", "is_secure"), [("https", True), ("http", False)])
def test_cookie_is_secure_only_on_https(app, environment, scheme, is_secure):
    settings = Settings(**build_settings(environment) | {"public_url": f"{scheme}://127.0.0.1"})
    browser = ConsoleClient(create_app(settings, app.extensions["gateways"]))
    app.extensions["celery"].set_default()

    browser.get("/session/")

    cookie = browser.http_client.get_cookie("tickwire_staff", path="/backoffice")
    assert (cookie.secure, cookie.http_only, cookie.same_site) == (is_secure, True, "Lax")
