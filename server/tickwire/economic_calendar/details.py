"""Adds to events what depends on other events: their release and their revision."""

from collections.abc import Sequence
from dataclasses import dataclass

from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.releases import Release, Verdict, load_releases
from tickwire.economic_calendar.revisions import find_revised_figures


@dataclass(frozen=True)
class ReleaseMembership:
    key: str
    index: int
    size: int
    impact: int
    verdict: Verdict | None


@dataclass(frozen=True)
class EventDetails:
    event: EconomicEvent
    release: ReleaseMembership
    revised_from: str | None


def build_details(
    events: Sequence[EconomicEvent], releases: Sequence[Release]
) -> list[EventDetails]:
    memberships = {
        event: ReleaseMembership(
            release.key, index, len(release.events), release.lead.impact, release.verdict
        )
        for release in releases
        for index, event in enumerate(release.events)
    }
    revised_figures = find_revised_figures(events)
    return [
        EventDetails(event, memberships[event], revised_figures.get(event.id)) for event in events
    ]


def load_details(events: Sequence[EconomicEvent]) -> list[EventDetails]:
    """Return the details of `events` in their order, in two queries."""
    return build_details(events, load_releases(events))


def load_release_details(events: Sequence[EconomicEvent]) -> list[EventDetails]:
    """Return the details of `events` and of the other events of their releases."""
    releases = load_releases(events)
    members = [event for release in releases for event in release.events]
    return build_details(list(dict.fromkeys([*events, *members])), releases)
