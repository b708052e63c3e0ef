"""Rate limits, counted in Redis so that all api instances share them."""

from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tickwire.auth.guard import get_bearer_token
from tickwire.auth.settings import AuthSettings
from tickwire.auth.tokens import decode_token
from tickwire.core.context import get_settings

READ_METHODS = ("GET", "HEAD", "OPTIONS")


def get_rate_limit_key() -> str:
    """Count by user when signed in: many phones share one carrier address."""
    claims = decode_token(get_bearer_token())
    return str(claims.user_id) if claims else get_remote_address()


limiter = Limiter(
    get_rate_limit_key,
    application_limits=[lambda: get_settings(AuthSettings).write_rate_limit],
    in_memory_fallback_enabled=True,
)
limiter.request_filter(lambda: request.method in READ_METHODS)

limit_sign_in = limiter.limit(
    lambda: get_settings(AuthSettings).sign_in_rate_limit, key_func=get_remote_address
)
