"""Typed access to the objects that `create_app` attaches to the current Flask app."""

from typing import TypeVar, cast

from flask import current_app
from pydantic import BaseModel
from redis import Redis

SettingsGroup = TypeVar("SettingsGroup", bound=BaseModel)


def get_settings(group: type[SettingsGroup]) -> SettingsGroup:
    """Return the settings typed as `group`, a base class of `tickwire.settings.Settings`."""
    return cast(SettingsGroup, current_app.extensions["settings"])


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
