"""The state of the whole deployment, as one api process sees it. An unknown age is None."""

from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Literal, cast

import orjson
import sqlalchemy as sa
from alembic.script import ScriptDirectory
from flask import current_app
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from tickwire.core.context import get_redis, get_settings
from tickwire.core.database import db, get_utc_now
from tickwire.core.heartbeats import get_heartbeat
from tickwire.economic_calendar.settings import CalendarSettings
from tickwire.market.quote_cache import QUOTES_KEY
from tickwire.news.settings import NewsSettings
from tickwire.sources.models import SourceKind
from tickwire.sources.service import list_source_statuses


@dataclass
class SourceAge:
    kind: SourceKind
    name: str
    age_seconds: float | None


@dataclass
class Health:
    postgresql: Literal["up", "down", "unmigrated"] = "down"
    redis: Literal["up", "down"] = "down"
    quote_age_seconds: float | None = None
    feed_age_seconds: float | None = None
    worker_age_seconds: float | None = None
    sources: list[SourceAge] = field(default_factory=list)

    @property
    def is_ready(self) -> bool:
        """Without Redis or prices most of the API still works, so they take no instance out."""
        return self.postgresql == "up"


def get_age_seconds(time: datetime | None) -> float | None:
    return round((get_utc_now() - time).total_seconds(), 3) if time else None


@cache
def load_outdated_revisions(migrations_directory: str) -> set[str | None]:
    """Return the revisions before this release's head; an unknown one is a later release's."""
    scripts = ScriptDirectory(migrations_directory).walk_revisions()
    return {None, *(script.revision for script in scripts if not script.is_head)}


def is_schema_outdated() -> bool:
    if not sa.inspect(db.session.connection()).has_table("alembic_version"):
        return True
    revision = db.session.scalar(sa.text("SELECT version_num FROM alembic_version"))
    return revision in load_outdated_revisions(current_app.extensions["migrate"].directory)


def list_source_ages() -> list[SourceAge]:
    """Return the time since the last successful poll of each configured news and calendar feed."""
    keys = [(SourceKind.NEWS, feed.source) for feed in get_settings(NewsSettings).news_feeds]
    keys += [
        (SourceKind.CALENDAR, source.name)
        for source in get_settings(CalendarSettings).calendar_sources
    ]
    times = {
        (status.kind, status.name): status.last_success_at for status in list_source_statuses()
    }
    return [SourceAge(*key, get_age_seconds(times.get(key))) for key in keys]


def get_newest_quote_time() -> datetime | None:
    encoded_quotes = cast(list[bytes], get_redis().hvals(QUOTES_KEY))
    times = (datetime.fromisoformat(orjson.loads(encoded)["ts"]) for encoded in encoded_quotes)
    return max(times, default=None)


def check_postgresql(health: Health) -> None:
    try:
        if is_schema_outdated():
            health.postgresql = "unmigrated"
        else:
            health.sources = list_source_ages()
            health.postgresql = "up"
    except SQLAlchemyError:
        health.postgresql = "down"
    finally:
        db.session.close()


def check_redis(health: Health) -> None:
    try:
        health.quote_age_seconds = get_age_seconds(get_newest_quote_time())
        health.feed_age_seconds = get_age_seconds(get_heartbeat("feed"))
        health.worker_age_seconds = get_age_seconds(get_heartbeat("worker"))
        health.redis = "up"
    except RedisError:
        health.redis = "down"


def check_health() -> Health:
    health = Health()
    check_postgresql(health)
    check_redis(health)
    return health
