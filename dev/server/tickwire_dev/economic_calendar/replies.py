"""Renders simulated releases as the reply of a calendar source."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any

from tickwire.core.api.json import encode_json
from tickwire_dev.economic_calendar.schedule import (
    Release,
    list_frequent_releases,
    list_regular_releases,
)

SOURCE_NAME = "Simulated calendar"
REGULAR_LEAD = timedelta(weeks=6)
FREQUENT_LEAD = timedelta(minutes=15)
# A frequent release is withdrawn after this time, or it would add 288 rows to each day.
FREQUENT_LIFETIME = timedelta(minutes=20)
FREQUENT_HISTORY = timedelta(hours=12)


def render_release(release: Release, now: datetime) -> dict[str, Any]:
    return {
        "id": release.id,
        "time": release.time,
        "country": release.country,
        "currency": release.currency,
        "title": release.title,
        "impact": release.impact,
        "actual": release.actual if release.time <= now else None,
        "forecast": release.forecast,
        "previous": release.previous,
    }


def render_reply(
    now: datetime, history: timedelta, extra_releases: Iterable[Release] = ()
) -> bytes:
    regular_releases = list_regular_releases(now - history, now + REGULAR_LEAD)
    items = [render_release(release, now) for release in [*regular_releases, *extra_releases]]
    items += [
        render_release(release, now) | {"cancelled": release.time < now - FREQUENT_LIFETIME}
        for release in list_frequent_releases(now - FREQUENT_HISTORY, now + FREQUENT_LEAD)
    ]
    return encode_json(items)
