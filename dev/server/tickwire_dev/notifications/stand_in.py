"""A push relay with gorush's HTTP API. It logs each push and keeps it for the app's fake.

A token's prefix selects the reply of APNs or FCM: see ERRORS_BY_TOKEN_PREFIX. An iOS token is
that of a store build, unless it starts with `sandbox-`.
"""

import time
from collections import deque
from typing import Any

from flask import Blueprint, abort, request

from tickwire_dev.environment import DevEnvironment

MAX_NOTIFICATIONS_PER_REQUEST = 100
MAX_STORED_PUSHES = 50_000
PLATFORM_NAMES = {1: "ios", 2: "android"}
ERRORS_BY_TOKEN_PREFIX = {
    "dead": {"ios": "Unregistered", "android": "Requested entity was not found."},
    "busy": {"ios": "ServiceUnavailable", "android": "The service is currently unavailable."},
    "foreign": {"ios": "DeviceTokenNotForTopic", "android": "SenderId mismatch"},
}


def find_error(notification: dict[str, Any], token: str) -> str | None:
    platform, prefix = PLATFORM_NAMES[notification["platform"]], token.partition("-")[0]
    if platform == "ios" and not notification.get("topic"):
        return "MissingTopic"
    # Without `production`, gorush uses its `ios.production`, which is false by default.
    if platform == "ios" and notification.get("production", False) == (prefix == "sandbox"):
        return "BadDeviceToken"
    return ERRORS_BY_TOKEN_PREFIX.get(prefix, {}).get(platform)


def create_failure_log(notification: dict[str, Any], token: str, error: str) -> dict[str, Any]:
    return {
        "notif_id": notification.get("notif_id"),
        "type": "failed-push",
        "platform": PLATFORM_NAMES[notification["platform"]],
        "token": "*" * len(token),
        "message": notification["message"],
        "error": error,
    }


def create_relay_blueprint(*, ios_enabled: bool = True, auth_token: str | None = None) -> Blueprint:
    """Return the relay. The parameters are gorush's `ios.enabled` and `api.auth.tokens`."""
    blueprint = Blueprint("notifications", __name__, url_prefix="/push-relay")
    pushes: deque[dict[str, Any]] = deque(maxlen=MAX_STORED_PUSHES)

    @blueprint.post("/api/push")
    def accept_notifications() -> dict[str, Any]:
        if auth_token and request.headers.get("Authorization") != f"Bearer {auth_token}":
            abort(401)
        notifications = request.get_json()["notifications"]
        if not 1 <= len(notifications) <= MAX_NOTIFICATIONS_PER_REQUEST:
            abort(400)
        # gorush drops the notifications of a disabled platform without a log entry.
        notifications = [
            notification
            for notification in notifications
            if ios_enabled or PLATFORM_NAMES[notification["platform"]] != "ios"
        ]
        logs = []
        for notification in notifications:
            for token in notification["tokens"]:
                if error := find_error(notification, token):
                    logs.append(create_failure_log(notification, token, error))
                else:
                    print(f"Push to {token}: {notification['title']}", flush=True)
                    pushes.append({**notification, "token": token, "receivedAt": time.time()})
        return {"counts": len(notifications), "logs": logs, "success": "ok"}

    @blueprint.get("/pushes")
    def list_pushes() -> dict[str, Any]:
        """List the pushes to `token` (default: all) received `after` a Unix time in seconds."""
        token, after = request.args.get("token"), request.args.get("after", 0.0, type=float)
        return {
            "items": [
                push
                for push in pushes.copy()
                if push["receivedAt"] > after and token in (None, push["token"])
            ]
        }

    return blueprint


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    return create_relay_blueprint()
