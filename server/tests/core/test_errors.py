import pytest


def test_unknown_path_is_a_refusal(guest):
    response = guest.get("/nothing")

    assert (response.status_code, response.json["reason"]) == (404, "not_found")


def test_invalid_field_is_named(client):
    response = client.patch("/me", json={"tutorialDone": "perhaps"})

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == ["tutorialDone"]


@pytest.mark.parametrize(
    "body", ["{", "[" * 100_000, '{"idToken": "\\ud800"}'], ids=["truncated", "nested", "surrogate"]
)
def test_malformed_json_is_refused(guest, body):
    response = guest.post("/auth/google", data=body, content_type="application/json")

    assert (response.status_code, response.json["reason"]) == (400, "invalid_input")


def test_nul_character_is_refused(guest):
    response = guest.post("/auth/google", json={"idToken": "a\x00b"})

    assert (response.status_code, response.json["reason"]) == (422, "invalid_input")


def test_oversized_body_is_refused(guest):
    response = guest.post("/auth/google", json={"idToken": "a" * 300_000})

    assert (response.status_code, response.json["reason"]) == (413, "too_large")


@pytest.mark.parametrize(
    "symbols", ["[" + ",".join("1" * 120_000) + "]", "[" * 1010 + "]" * 1010], ids=["long", "deep"]
)
def test_body_past_the_limits_is_refused_before_validation(client, symbols):
    body = f'{{"name": "Asia", "symbols": {symbols}}}'

    response = client.post("/portfolios", data=body, content_type="application/json")

    assert (response.status_code, response.json["reason"]) == (413, "too_large")


def test_reply_to_many_invalid_fields_is_bounded(client):
    response = client.post("/portfolios", json={"name": "Asia", "symbols": [1] * 1900})

    assert response.status_code == 422
    assert len(response.data) < 2000
