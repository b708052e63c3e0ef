"""Session tokens. A token names a session row, which holds the expiry and can be revoked."""

import uuid
from functools import cache
from typing import NamedTuple

import jwt

from tickwire.core.context import get_settings
from tickwire.core.settings import CoreSettings

ALGORITHM = "HS256"
AUDIENCE = "tickwire-app"


class TokenClaims(NamedTuple):
    user_id: uuid.UUID
    session_id: uuid.UUID


@cache
def load_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, ALGORITHM)


def get_signing_key() -> jwt.Key:
    return load_signing_key(get_settings(CoreSettings).secret_key.get_secret_value())


def encode_token(claims: TokenClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "aud": AUDIENCE}
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


def decode_token(token: str) -> TokenClaims | None:
    """Return None for a token that this server did not sign."""
    try:
        payload = jwt.decode(token, get_signing_key(), algorithms=[ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError:
        return None
    return TokenClaims(uuid.UUID(payload["sub"]), uuid.UUID(payload["sid"]))
