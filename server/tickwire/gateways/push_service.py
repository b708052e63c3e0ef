"""Sends pushes through a self-hosted relay that speaks gorush's HTTP contract."""

import logging
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from typing import Any, Protocol

import requests
from pydantic import BaseModel, Field, HttpUrl, ValidationError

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
    "baddevicetoken",
    "expiredtoken",
    "unregistered",
    "notregistered",
    "registration-token-not-registered",
    "requested entity was not found",
    "not a valid fcm registration token",
)


class PushSettings(BaseModel):
    push_relay_url: HttpUrl = Field(
        description="Base URL of the gorush relay, which must run with `core.sync: true`."
    )
    ios_bundle_id: str = Field(
        min_length=1, description="Bundle identifier of the iOS app, which is its APNs topic."
    )


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushOutcome(Enum):
    SENT = auto()
    FAILED = auto()
    DEAD_TOKEN = auto()


@dataclass(frozen=True)
class Push:
    notification_id: uuid.UUID
    token: str
    platform: DevicePlatform
    title: str
    body: str
    link: str


class PushService(Protocol):
    def send_pushes(self, pushes: Sequence[Push]) -> list[PushOutcome]:
        """Return the outcome of each push, or raise GatewayUnavailableError."""
        ...


class RelayLog(BaseModel):
    type: str
    notif_id: int
    error: str = ""


class RelayReply(BaseModel):
    logs: list[RelayLog]


def classify_error(error: str) -> PushOutcome:
    if any(pattern in error.lower() for pattern in DEAD_TOKEN_ERRORS):
        return PushOutcome.DEAD_TOKEN
    return PushOutcome.FAILED


class GorushPushService:
    def __init__(self, settings: PushSettings) -> None:
        self._url = f"{str(settings.push_relay_url).rstrip('/')}/api/push"
        self._ios_bundle_id = settings.ios_bundle_id
        self._session = requests.Session()

    def send_pushes(self, pushes: Sequence[Push]) -> list[PushOutcome]:
        outcomes = []
        for start in range(0, len(pushes), MAX_PUSHES_PER_REQUEST):
            outcomes += self._send_request(pushes[start : start + MAX_PUSHES_PER_REQUEST])
        return outcomes

    def _send_request(self, pushes: Sequence[Push]) -> list[PushOutcome]:
        # The relay masks tokens in its logs, so `notif_id` carries the index in this request.
        notifications = [
            {"notif_id": str(index), **self._encode_push(push)} for index, push in enumerate(pushes)
        ]
        try:
            response = self._session.post(
                self._url, json={"notifications": notifications}, timeout=TIMEOUT_SECONDS
            )
            response.raise_for_status()
            logs = RelayReply.model_validate_json(response.content).logs
        except (requests.RequestException, ValidationError) as error:
            message = f"The push relay failed with {type(error).__name__}."
            raise GatewayUnavailableError(message) from error
        errors = {log.notif_id: log.error for log in logs if log.type == "failed-push"}
        if errors:
            logger.warning("%d pushes failed: %.200s", len(errors), set(errors.values()))
        return [
            classify_error(errors[index]) if index in errors else PushOutcome.SENT
            for index in range(len(pushes))
        ]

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
                "topic": self._ios_bundle_id,
                "push_type": "alert",
                "collapse_id": collapse_key,
                "sound": "default",
                # On iOS, expo-notifications reads a remote notification's data from `body`.
                "data": {"body": data},
            }
        return content | {
            "platform": GORUSH_ANDROID,
            "data": data,
            "android": {
                "collapse_key": collapse_key,
                "priority": "high",
                "notification": {"tag": collapse_key, "channel_id": ANDROID_CHANNEL_ID},
            },
        }
