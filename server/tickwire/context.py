"""Typed access to the objects that `create_app` attaches to the current Flask app."""

from typing import TYPE_CHECKING, cast

from flask import current_app
from redis import Redis

if TYPE_CHECKING:
    from tickwire.gateways.container import Gateways
    from tickwire.settings import Settings


def get_settings() -> "Settings":
    return cast("Settings", current_app.extensions["settings"])


def get_gateways() -> "Gateways":
    return cast("Gateways", current_app.extensions["gateways"])


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
