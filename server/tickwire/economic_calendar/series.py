"""Assigns series keys, which are equal for all releases of one indicator in one country.

A key is `country:title`, then `@time/impact` if euro members share the title, then `#2` for the
second event with that title at one time.
"""

import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import count, pairwise

from tickwire.core.text_search import fold_text
from tickwire.economic_calendar.countries import (
    EURO_AREA,
    EURO_AREA_TIME_ZONE,
    EURO_MEMBERS_BY_WORD,
)
from tickwire.economic_calendar.models import EconomicEvent, EventCategory

MONTH = r"jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
REFERENCE_PERIOD = re.compile(rf"\((?:(?:{MONTH})[a-z]*|q[1-4])(?:[ /][0-9]{{1,4}})?\)")
CANONICAL_SPELLINGS = {"mom": "m-m", "qoq": "q-q", "yoy": "y-y", "nonfarm": "non-farm"}

MIN_MONTHLY_INTERVAL = timedelta(days=21)
# The euro area has one central bank, and the other two categories have no regular time.
UNSHARED_CATEGORIES = {EventCategory.CENTRAL_BANK, EventCategory.SPEECH, EventCategory.HOLIDAY}


def build_series_key(country: str, title: str) -> str:
    """Return the base key, ignoring case, accents, punctuation, "(Jan)" and "German" in Germany.

    Every other word separates series: "ADP", "Core", "Flash" and "y/y" each name another release.
    """
    words = re.findall(r"\w+", REFERENCE_PERIOD.sub("", fold_text(title)))
    words = [word for word in words if EURO_MEMBERS_BY_WORD.get(word) != country]
    return f"{country}:{'-'.join(CANONICAL_SPELLINGS.get(word, word) for word in words)}"


def get_base_key(event: EconomicEvent) -> str:
    return event.series_key.partition("#")[0].partition("@")[0]


def get_ordinal(event: EconomicEvent) -> int:
    """Return the event's number among those with its title and time, counting from 1."""
    return int(event.series_key.partition("#")[2] or 1)


def format_member_qualifier(event: EconomicEvent) -> str:
    """Return the local time and impact, which identify a member that the source does not name."""
    impact = event.source_values.get("impact", event.impact)
    return f"@{event.source_time.astimezone(EURO_AREA_TIME_ZONE):%H:%M}/{impact}"


def is_shared_by_members(events: Sequence[EconomicEvent]) -> bool:
    """Whether a euro-area title recurs within a month at another time of day or impact."""
    releases = [
        event
        for event in events
        if event.series_key.startswith(f"{EURO_AREA}:")
        and event.category not in UNSHARED_CATEGORIES
        and not (event.all_day or event.cancelled)
    ]
    return any(
        later.source_time - earlier.source_time < MIN_MONTHLY_INTERVAL
        and format_member_qualifier(later) != format_member_qualifier(earlier)
        for earlier, later in pairwise(sorted(releases, key=lambda event: event.source_time))
    )


def assign_series_keys(events: Sequence[EconomicEvent]) -> None:
    """Separate the events that have one source and base key but are different indicators.

    `events` must hold every stored event of each euro-area base key in it. Of simultaneous events,
    the earlier in `events` keeps its ordinal.
    """
    events_by_title = defaultdict(list)
    for event in events:
        events_by_title[event.source, get_base_key(event)].append(event)
    for (_, base_key), title_events in events_by_title.items():
        is_shared = is_shared_by_members(title_events)
        used_ordinals: defaultdict[tuple[str, datetime], set[int]] = defaultdict(set)
        for event in title_events:
            key = base_key + (format_member_qualifier(event) if is_shared else "")
            ordinals = used_ordinals[key, event.source_time]
            ordinal = next(number for number in count(get_ordinal(event)) if number not in ordinals)
            if not event.cancelled:
                ordinals.add(ordinal)
            event.series_key = key if ordinal == 1 else f"{key}#{ordinal}"
