"""The HTTP conventions that the trading platform's and the payment provider's contracts share."""

from decimal import Decimal
from http import HTTPStatus
from typing import Annotated, TypeVar

import requests
from pydantic import BaseModel, ConfigDict, Field, HttpUrl, SecretStr, ValidationError
from pydantic.alias_generators import to_camel
from requests.adapters import HTTPAdapter

from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError

# Connect and read together stay below the app's request timeout of 15 s.
TIMEOUT_SECONDS = (3.0, 8.0)
MAX_IDLE_CONNECTIONS = 32

TEXT_PATTERN = r"^[^\x00]*$"
Amount = Annotated[Decimal, Field(max_digits=17, decimal_places=2)]
Label = Annotated[str, Field(min_length=1, max_length=200, pattern=TEXT_PATTERN)]


class Payload(BaseModel):
    """A request or reply body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


class Refusal(Payload):
    reason: Label


Reply = TypeVar("Reply", bound=Payload)


class JsonClient:
    def __init__(self, base_url: HttpUrl, token: SecretStr) -> None:
        self._base_url = str(base_url).rstrip("/")
        self._headers = {"Authorization": f"Bearer {token.get_secret_value()}"}
        self._read_session = requests.Session()
        self._read_session.mount(self._base_url, HTTPAdapter(pool_maxsize=MAX_IDLE_CONNECTIONS))

    def send_request(
        self, method: str, path: str, reply_type: type[Reply], body: Payload | None = None
    ) -> Reply:
        """Send a request. Only a well-formed 422 is a refusal; other failures are unknown."""
        # Reads are frequent, and a TLS set-up costs more CPU than the rest of one. A write opens
        # its own connection, since one that was dropped while idle makes the outcome unknown.
        send = self._read_session.request if method == "GET" else requests.request
        try:
            response = send(
                method,
                self._base_url + path,
                json=body.model_dump(mode="json") if body else None,
                headers=self._headers,
                timeout=TIMEOUT_SECONDS,
                allow_redirects=False,
            )
            if response.status_code == HTTPStatus.OK:
                return reply_type.model_validate_json(response.content)
            if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
                raise GatewayRefusedError(Refusal.model_validate_json(response.content).reason)
        except (requests.RequestException, ValidationError) as error:
            raise GatewayUnavailableError(f"{method} {path} failed: {error}") from error
        raise GatewayUnavailableError(f"{method} {path} returned status {response.status_code}.")
