"""A push relay with gorush's contract. It logs each push and keeps it for the app's fake.

A token that starts with `dead-` is reported as unregistered, and one that starts with `busy-`
fails with a temporary error.
"""

import time
from collections import deque
from typing import Any

from flask import Blueprint, abort, request

from tickwire_dev.environment import DevEnvironment

MAX_NOTIFICATIONS_PER_REQUEST = 100
MAX_STORED_PUSHES = 50_000
IOS_PLATFORM = 1
ERRORS_BY_TOKEN_PREFIX = {"dead": "Unregistered", "busy": "ServiceUnavailable"}


def find_error(notification: dict[str, Any], token: str) -> str | None:
    if notification["platform"] == IOS_PLATFORM and not notification.get("topic"):
        return "MissingTopic"
    return ERRORS_BY_TOKEN_PREFIX.get(token.partition("-")[0])


def create_failure_log(notification: dict[str, Any], token: str, error: str) -> dict[str, Any]:
    return {
        "notif_id": notification.get("notif_id"),
        "type": "failed-push",
        "platform": "ios" if notification["platform"] == IOS_PLATFORM else "android",
        "token": "*" * len(token),
        "message": notification["message"],
        "error": error,
    }


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    blueprint = Blueprint("notifications", __name__, url_prefix="/push-relay")
    pushes: deque[dict[str, Any]] = deque(maxlen=MAX_STORED_PUSHES)

    @blueprint.post("/api/push")
    def accept_notifications() -> dict[str, Any]:
        notifications = request.get_json()["notifications"]
        if not 1 <= len(notifications) <= MAX_NOTIFICATIONS_PER_REQUEST:
            abort(400)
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
