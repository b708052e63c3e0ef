"""Verification of Google ID tokens."""

from dataclasses import dataclass
from functools import partial
from json import JSONDecodeError
from typing import Protocol

import requests
from cachecontrol import CacheControl
from google.auth import exceptions as google_errors
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token
from pydantic import BaseModel, Field

from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CERTIFICATES_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


class GoogleSettings(BaseModel):
    google_client_id: str = Field(min_length=1)


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str
    hosted_domain: str | None = None
    """The `hd` claim: the account's Google Workspace domain. None for a personal account."""


class IdentityVerifier(Protocol):
    def verify_id_token(self, id_token: str) -> Identity: ...


class GoogleIdentityVerifier:
    def __init__(self, client_id: str, certificates_url: str = GOOGLE_CERTIFICATES_URL) -> None:
        self._client_id = client_id
        self._certificates_url = certificates_url
        self._request = partial(
            Request(CacheControl(requests.Session())), timeout=CERTIFICATES_TIMEOUT_SECONDS
        )

    def verify_id_token(self, id_token: str) -> Identity:
        try:
            claims = verify_token(
                id_token,
                self._request,  # type: ignore[arg-type]
                audience=self._client_id,
                certs_url=self._certificates_url,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except (google_errors.TransportError, JSONDecodeError, UnicodeDecodeError) as error:
            raise GatewayUnavailableError("Google's certificates are unreachable.") from error
        except (ValueError, google_errors.GoogleAuthError) as error:
            raise GatewayRefusedError("invalid_id_token") from error

        # verify_token checks signature, audience and expiry, but neither of these claims.
        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise GatewayRefusedError("invalid_id_token")
        if claims.get("email_verified") is not True:
            raise GatewayRefusedError("email_not_verified")
        return Identity(claims["sub"], claims["email"].lower(), claims.get("hd"))
