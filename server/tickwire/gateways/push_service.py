"""Sends pushes through a self-hosted relay that implements gorush's HTTP API."""

import logging
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, StrEnum, auto
from typing import Any, Literal, Protocol

import requests
from pydantic import BaseModel, Field, HttpUrl, SecretStr, ValidationError

from tickwire.core.database import get_utc_now
from tickwire.core.errors import GatewayUnavailableError

logger = logging.getLogger(__name__)

MAX_PUSHES_PER_REQUEST = 100
TIMEOUT_SECONDS = 10
# With these lengths a payload in any script stays under the 4 KB that APNs and FCM accept.
MAX_TITLE_LENGTH = 150
MAX_BODY_LENGTH = 500
ANDROID_CHANNEL_ID = "alerts"
GORUSH_IOS, GORUSH_ANDROID = 1, 2
DEAD_TOKEN_ERRORS = (
    "expiredtoken",
    "unregistered",
    "notregistered",
    "registration-token-not-registered",
    "requested entity was not found",
    "not a valid fcm registration token",
)
# The token is kept: the first four also result from a wrong environment, topic or project.
PERMANENT_ERRORS = (
    "baddevicetoken",
    "devicetokennotfortopic",
    "senderid mismatch",
    "mismatched-credential",
    "payloadtoolarge",
    "message is too big",
    "invalid argument",
    "invalid-argument",
)


class PushSettings(BaseModel):
    push_relay_url: HttpUrl = Field(
        description="Base URL of the gorush relay, which must run with `core.sync: true`."
    )
    push_relay_token: SecretStr | None = Field(
        default=None, description="Bearer token from the relay's `api.auth.tokens`."
    )
    ios_bundle_id: str = Field(
        min_length=1, description="Bundle identifier of the iOS app, which is its APNs topic."
    )
    apns_environment: Literal["production", "development"] = Field(
        default="production",
        description="`production` for TestFlight and store builds, else `development`.",
    )


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushOutcome(Enum):
    SENT = auto()
    TEMPORARY_ERROR = auto()
    PERMANENT_ERROR = auto()
    DEAD_TOKEN = auto()


@dataclass(frozen=True)
class Push:
    notification_id: uuid.UUID
    token: str
    platform: DevicePlatform
    title: str
    body: str
    link: str
    expires_at: datetime


class PushService(Protocol):
    def send_pushes(self, pushes: Sequence[Push]) -> dict[Push, PushOutcome]:
        """Return the outcome of each push. An unknown outcome is a TEMPORARY_ERROR."""
        ...


class RelayLog(BaseModel):
    type: str
    notif_id: int
    error: str = ""


class RelayReply(BaseModel):
    counts: int
    logs: list[RelayLog]


def classify_error(error: str) -> PushOutcome:
    if any(pattern in error.lower() for pattern in DEAD_TOKEN_ERRORS):
        return PushOutcome.DEAD_TOKEN
    if any(pattern in error.lower() for pattern in PERMANENT_ERRORS):
        return PushOutcome.PERMANENT_ERROR
    return PushOutcome.TEMPORARY_ERROR


class GorushPushService:
    def __init__(self, settings: PushSettings) -> None:
        self._url = f"{str(settings.push_relay_url).rstrip('/')}/api/push"
        self._settings = settings
        self._session = requests.Session()
        if token := settings.push_relay_token:
            self._session.headers["Authorization"] = f"Bearer {token.get_secret_value()}"

    def send_pushes(self, pushes: Sequence[Push]) -> dict[Push, PushOutcome]:
        outcomes = dict.fromkeys(pushes, PushOutcome.TEMPORARY_ERROR)
        # gorush reports a disabled platform only through `counts`, so a request has one platform.
        for platform in DevicePlatform:
            platform_pushes = [push for push in pushes if push.platform is platform]
            try:
                for start in range(0, len(platform_pushes), MAX_PUSHES_PER_REQUEST):
                    outcomes |= self._send_batch(
                        platform_pushes[start : start + MAX_PUSHES_PER_REQUEST]
                    )
            except GatewayUnavailableError as error:
                logger.warning("Pushes to %s will be retried: %s", platform, error)
        return outcomes

    def _send_batch(self, pushes: Sequence[Push]) -> dict[Push, PushOutcome]:
        # The relay masks tokens in its logs, so `notif_id` carries the index in this request.
        reply = self._post_notifications(
            [{"notif_id": str(i), **self._encode_push(push)} for i, push in enumerate(pushes)]
        )
        if reply.counts < len(pushes):
            raise GatewayUnavailableError(
                f"The push relay accepted {reply.counts} of {len(pushes)} pushes; "
                f"set {pushes[0].platform}.enabled in its configuration."
            )
        errors = {log.notif_id: log.error for log in reply.logs if log.type == "failed-push"}
        if errors:
            logger.warning("%d pushes failed: %.200s", len(errors), set(errors.values()))
        return {
            push: classify_error(errors[index]) if index in errors else PushOutcome.SENT
            for index, push in enumerate(pushes)
        }

    def _post_notifications(self, notifications: list[dict[str, Any]]) -> RelayReply:
        try:
            response = self._session.post(
                self._url, json={"notifications": notifications}, timeout=TIMEOUT_SECONDS
            )
            if not response.ok:
                raise GatewayUnavailableError(f"The push relay replied {response.status_code}.")
            return RelayReply.model_validate_json(response.content)
        except (requests.RequestException, ValidationError) as error:
            message = f"The push relay failed with {type(error).__name__}."
            raise GatewayUnavailableError(message) from error

    def _encode_push(self, push: Push) -> dict[str, Any]:
        collapse_key = str(push.notification_id)
        data = {"id": collapse_key, "link": push.link}
        content = {
            "tokens": [push.token],
            "title": push.title[:MAX_TITLE_LENGTH],
            "message": push.body[:MAX_BODY_LENGTH],
            "priority": "high",
        }
        if push.platform is DevicePlatform.IOS:
            return content | {
                "platform": GORUSH_IOS,
                "topic": self._settings.ios_bundle_id,
                self._settings.apns_environment: True,
                "expiration": int(push.expires_at.timestamp()),
                "push_type": "alert",
                "collapse_id": collapse_key,
                "sound": "default",
                # On iOS, expo-notifications reads a remote notification's data from `body`.
                "data": {"body": data},
            }
        ttl_seconds = max(0, int((push.expires_at - get_utc_now()).total_seconds()))
        return content | {
            "platform": GORUSH_ANDROID,
            "data": data,
            "android": {
                "collapse_key": collapse_key,
                "priority": "high",
                "ttl": f"{ttl_seconds}s",
                "notification": {"tag": collapse_key, "channel_id": ANDROID_CHANNEL_ID},
            },
        }
