"""A stand-in for Google's token issuer, which signs ID tokens for the test logins."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from flask import Blueprint, abort, request

from tickwire.core.database import get_utc_now
from tickwire.gateways.identity_verifier import Identity

CLIENT_ID = "tickwire-dev.apps.example.test"
KEY_ID = "dev"
TEST_DOMAIN = "@example.test"

blueprint = Blueprint("google", __name__, url_prefix="/google")


@dataclass(frozen=True)
class SigningKey:
    private_key: rsa.RSAPrivateKey
    certificate_pem: str


def create_signing_key() -> SigningKey:
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "example.test")])
    certificate = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=private_key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=get_utc_now(),
        not_valid_after=get_utc_now() + timedelta(days=365),
    ).sign(private_key, hashes.SHA256())
    return SigningKey(private_key, certificate.public_bytes(serialization.Encoding.PEM).decode())


# The key exists only in this process, so no other server accepts its tokens.
SIGNING_KEY = create_signing_key()


def get_test_identity(email: str) -> Identity:
    return Identity(subject=f"test:{email}", email=email)


def create_id_token(email: str, **claim_overrides: Any) -> str:
    now = get_utc_now()
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": get_test_identity(email).subject,
        "email": email,
        "email_verified": True,
        "iat": now,
        "exp": now + timedelta(hours=1),
        **claim_overrides,
    }
    key = jwt.Key.load(SIGNING_KEY.private_key, "RS256")
    return jwt.encode(claims, key, "RS256", headers={"kid": KEY_ID})


@blueprint.get("/certs")
def get_certificates() -> dict[str, str]:
    return {KEY_ID: SIGNING_KEY.certificate_pem}


@blueprint.post("/id-token")
def issue_id_token() -> dict[str, str]:
    email = str(request.get_json().get("email", "")).strip().lower()
    if not email.endswith(TEST_DOMAIN):
        abort(422, f"email must end with {TEST_DOMAIN}.")
    return {"idToken": create_id_token(email, hd=TEST_DOMAIN.removeprefix("@"))}
