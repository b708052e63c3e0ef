"""Walks every API route. A new one fails here until it is listed as public or as private."""

import io
import re
import uuid
from typing import NamedTuple

from tests.populated_client import DEMO_TERMS, read_user_rows
from tests.verification.support import PDF, PROFILE
from tickwire.auth.service import create_session

PUBLIC_ROUTES = {
    "GET /account-options",
    "POST /auth/google",
    "GET /base-prices",
    "GET /candles",
    "GET /currency-strength",
    "GET /day-ranges",
    "GET /events",
    "GET /events/countries",
    "GET /events/{event_id}",
    "GET /events/{event_id}/description",
    "GET /events/{event_id}/history",
    "GET /events/{event_id}/pairs",
    "GET /events/{event_id}/reactions",
    "GET /typical-moves",
    "GET /instruments",
    "GET /legal-links",
    "GET /markers",
    "GET /news",
    "GET /news/{article_id}",
    "POST /payments/callback",
    "GET /payments/return",
    "GET /policy-rates",
    "GET /quotes",
    "GET /sparklines",
    "GET /spreads",
    "GET /status",
    "GET /support-contacts",
    "GET /trading-sessions",
}


class Probe(NamedTuple):
    """A valid request that names the owner's records where it can, and another user's status."""

    expected_status: int
    options: dict | None = None


def build_probes(owner):
    account = {"accountId": owner.ids["account_id"], "amount": "60"}
    symbol = {"symbol": "EUR/USD"}
    return {
        "GET /me": Probe(200),
        "PATCH /me": Probe(200, {"json": {"language": "fr"}}),
        "POST /submissions/resolve": Probe(
            200, {"json": {"resource": "accounts", "idempotencyKey": "unused-key"}}
        ),
        "GET /me/deletion-preview": Probe(200),
        "DELETE /auth/session": Probe(204),
        "POST /devices": Probe(204, {"json": {"token": "other-device", "platform": "android"}}),
        "DELETE /devices/current": Probe(204),
        "GET /notifications": Probe(200),
        "POST /notifications/{notification_id}/read": Probe(404),
        "GET /feed-preferences": Probe(200),
        "PUT /feed-preferences": Probe(200, {"json": {"categories": [], "symbols": []}}),
        "GET /portfolios": Probe(200),
        "PUT /portfolios/order": Probe(404, {"json": {"ids": [owner.ids["portfolio_id"]]}}),
        "POST /portfolios": Probe(201, {"json": {"name": "Other"}}),
        "PATCH /portfolios/{portfolio_id}": Probe(404, {"json": {"name": "Renamed"}}),
        "DELETE /portfolios/{portfolio_id}": Probe(404),
        "POST /portfolios/{portfolio_id}/symbols": Probe(404, {"json": symbol}),
        "DELETE /portfolios/{portfolio_id}/symbols": Probe(404, {"query_string": symbol}),
        "GET /alerts": Probe(200),
        "GET /alerts/schedule": Probe(200),
        "POST /alerts": Probe(201, {"json": {"type": "portfolio", "leadMinutes": 5}}),
        "PATCH /alerts/{alert_id}": Probe(404, {"json": {"active": False}}),
        "DELETE /alerts/{alert_id}": Probe(404),
        "GET /profile": Probe(200),
        "PUT /profile": Probe(200, {"json": PROFILE | {"addressLine": "2 Other Road"}}),
        "GET /documents": Probe(200),
        "POST /documents": Probe(
            201, {"data": {"kind": "address", "file": (io.BytesIO(PDF), "bill.pdf")}}
        ),
        "POST /documents/{document_id}/submit": Probe(404),
        "GET /documents/{document_id}/file": Probe(404),
        "GET /accounts": Probe(200),
        "POST /accounts": Probe(201, {"json": DEMO_TERMS}),
        "GET /accounts/{account_id}": Probe(404),
        "GET /accounts/{account_id}/positions": Probe(404),
        "GET /accounts/{account_id}/exposure": Probe(
            404, {"query_string": {"eventId": str(owner.event.id)}}
        ),
        "DELETE /accounts/{account_id}": Probe(404),
        "GET /accounts/{account_id}/closure-preview": Probe(404),
        "POST /accounts/{account_id}/closure": Probe(404, {"json": {}}),
        "POST /accounts/{account_id}/password": Probe(404),
        "GET /transactions": Probe(200, {"query_string": {"accountId": account["accountId"]}}),
        "POST /transactions": Probe(404, {"json": account | {"kind": "deposit", "method": "bank"}}),
        "GET /transactions/withdrawal-preview": Probe(404, {"query_string": account}),
        "GET /transactions/{transaction_id}": Probe(404),
        "POST /transactions/{transaction_id}/cancel": Probe(404),
        "GET /strategies": Probe(200),
        "GET /strategies/{strategy_id}": Probe(200),
        "GET /follows": Probe(200),
        "POST /follows": Probe(404, {"json": account | {"strategyId": str(owner.strategy_id)}}),
        "DELETE /follows/{follow_id}": Probe(404),
        "GET /seminars": Probe(200),
        "GET /seminars/filter-options": Probe(200),
        "GET /seminars/{seminar_id}": Probe(200),
        "GET /registrations": Probe(200),
        "POST /registrations": Probe(201, {"json": {"seminarId": str(owner.seminar.id)}}),
        "DELETE /registrations/{registration_id}": Probe(404),
        "DELETE /me": Probe(204),
    }


def list_routes(app):
    return {
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule.removeprefix("/api"))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/api/")
        and not app.view_functions[rule.endpoint].__module__.startswith("tickwire_dev")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def send_request(client, route, owner, options=None):
    method, path = route.split()
    path = path.format(**owner.ids, strategy_id=owner.strategy_id, seminar_id=owner.seminar.id)
    headers = {"Idempotency-Key": str(uuid.uuid4())}
    return client.request(method, path, headers, **options or {})


def list_private_values(owner):
    """Return values that only the owner's replies contain."""
    texts = [owner.user.email, "Owner's pairs", "USD/ZAR", "1 Test Street", '"isFollowed":true']
    return [*texts, *owner.ids.values(), str(owner.user.id), str(owner.event.id)]


def send_probes(client, owner):
    """Return each private route's response to `client`, whose user the last probe deletes."""
    responses = {}
    for route, probe in build_probes(owner).items():
        client.token = create_session(client.user)
        responses[route] = send_request(client, route, owner, probe.options)
    return responses


def test_every_route_is_listed_as_public_or_private(app, owner):
    assert list_routes(app) == PUBLIC_ROUTES | build_probes(owner).keys()


def test_private_routes_refuse_a_guest(owner, guest):
    statuses = {
        route: send_request(guest, route, owner).status_code for route in build_probes(owner)
    }

    assert statuses == dict.fromkeys(statuses, 401)


def test_records_of_another_user_are_not_found(owner, other_client):
    responses = send_probes(other_client, owner)

    assert {route: response.status_code for route, response in responses.items()} == {
        route: probe.expected_status for route, probe in build_probes(owner).items()
    }


def test_replies_contain_no_data_of_another_user(owner, other_client):
    responses = send_probes(other_client, owner).values()

    # The message of a 404 repeats the requested id.
    text = "".join(
        str(response.json["details"]) if response.status_code == 404 else response.text
        for response in responses
    )
    assert [value for value in list_private_values(owner) if value in text] == []


def test_requests_change_no_rows_of_another_user(owner, create_client):
    owner_rows = read_user_rows()

    send_probes(create_client("other@example.test"), owner)

    assert read_user_rows() == owner_rows


def test_private_values_appear_in_the_replies_to_their_owner(owner):
    routes = [route for route in build_probes(owner) if re.fullmatch(r"GET /[a-z-]+", route)]

    text = "".join(send_request(owner, route, owner).text for route in routes)

    assert [value for value in list_private_values(owner) if value not in text] == []
