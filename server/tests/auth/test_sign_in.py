from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support import ApiClient, find_free_port
from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.gateways.container import get_gateways
from tickwire.gateways.identity_verifier import GoogleIdentityVerifier
from tickwire.settings import Settings
from tickwire_dev.google import CLIENT_ID, KEY_ID, create_id_token

EMAIL = "new@example.test"


def sign_in(guest, id_token):
    return guest.post("/auth/google", json={"idToken": id_token})


def test_session_token_identifies_the_user(app, guest):
    token = sign_in(guest, create_id_token(EMAIL)).json["token"]

    assert ApiClient(app, token=token).get("/me").json["email"] == EMAIL


def test_second_sign_in_finds_the_same_user(guest):
    first_user = sign_in(guest, create_id_token(EMAIL)).json["user"]

    assert sign_in(guest, create_id_token(EMAIL)).json["user"] == first_user


@pytest.mark.parametrize(
    ("claims", "expected_reason"),
    [
        ({"aud": "another-app"}, "invalid_id_token"),
        ({"iss": "https://issuer.example"}, "invalid_id_token"),
        ({"exp": get_utc_now() - timedelta(minutes=5)}, "invalid_id_token"),
        ({"email_verified": False}, "email_not_verified"),
    ],
    ids=["audience", "issuer", "expiry", "unverified email"],
)
def test_invalid_claim_is_refused(guest, claims, expected_reason):
    response = sign_in(guest, create_id_token(EMAIL, **claims))

    assert (response.status_code, response.json["reason"]) == (401, expected_reason)


def test_token_signed_by_another_key_is_refused(guest):
    claims = jwt.decode(create_id_token(EMAIL), options={"verify_signature": False})
    other_key = jwt.Key.load(rsa.generate_private_key(65537, key_size=2048), "RS256")

    response = sign_in(guest, jwt.encode(claims, other_key, "RS256", headers={"kid": KEY_ID}))

    assert response.status_code == 401


def test_unreachable_certificates_are_an_outage(guest, monkeypatch):
    verifier = GoogleIdentityVerifier(CLIENT_ID, f"http://127.0.0.1:{find_free_port()}")
    monkeypatch.setattr(get_gateways(), "identity_verifier", verifier)

    assert sign_in(guest, create_id_token(EMAIL)).status_code == 503


def test_sign_in_is_rate_limited(guest, monkeypatch):
    monkeypatch.setattr(get_settings(Settings), "sign_in_rate_limit", "2 per hour")

    statuses = [sign_in(guest, "invalid").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]
