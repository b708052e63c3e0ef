from tests.populated_client import DEMO_TERMS
from tests.support import run_concurrently

KEY = "5b1d6c0e-key"


def open_account(client):
    return client.post("/accounts", headers={"Idempotency-Key": KEY}, json=DEMO_TERMS)


def resolve_key(client):
    body = {"resource": "accounts", "idempotencyKey": KEY}
    return client.post("/submissions/resolve", json=body).json["recordId"]


def list_account_ids(client):
    return [account["id"] for account in client.get("/accounts").json["items"]]


def test_used_key_resolves_to_its_record(client):
    account_id = open_account(client).json["id"]

    assert [resolve_key(client), resolve_key(client)] == [account_id, account_id]


def test_request_that_arrives_after_the_resolution_creates_nothing(client):
    assert resolve_key(client) is None

    assert open_account(client).status_code == 409
    assert list_account_ids(client) == []


def test_resolution_agrees_with_a_concurrent_request(app, client):
    record_id, _ = run_concurrently(
        app, [lambda: resolve_key(client), lambda: open_account(client)]
    )

    assert list_account_ids(client) == ([record_id] if record_id else [])


def test_key_of_another_user_is_independent(client, other_client):
    open_account(client)

    assert resolve_key(other_client) is None
