"""The text of reminders. Simultaneous events share one message."""

import math
import uuid
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from enum import Enum, auto

from flask_babel import LazyString, lazy_gettext

from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.releases import Release, Verdict
from tickwire.notifications.outbox import Message


class NoticeKind(Enum):
    CANCELLED = auto()
    UNSCHEDULED = auto()
    RESCHEDULED = auto()
    RESTORED = auto()
    RELEASED_EARLY = auto()


def format_name(event: EconomicEvent) -> str:
    return f"{event.currency} {event.title}" if event.currency else event.title


def format_figure(event: EconomicEvent) -> str:
    return f"{format_name(event)}: {event.actual}"


def describe_expectation(event: EconomicEvent) -> LazyString:
    if event.forecast and event.previous:
        return lazy_gettext(
            "Forecast %(forecast)s, previous %(previous)s.",
            forecast=event.forecast,
            previous=event.previous,
        )
    if event.forecast:
        return lazy_gettext("Forecast %(forecast)s.", forecast=event.forecast)
    if event.previous:
        return lazy_gettext("Previous %(previous)s.", previous=event.previous)
    return lazy_gettext("Tap to see the event.")


def append_position_notice(body: LazyString | str) -> LazyString:
    """The notice names no amount, since a push shows on a locked screen."""
    notice = lazy_gettext("You have open positions that this may affect.")
    return LazyString(lambda: f"{body}\n{notice}")


def create_lead_message(
    user_id: uuid.UUID,
    events: Sequence[EconomicEvent],
    now: datetime,
    held_currencies: Collection[str] = (),
) -> Message:
    """Return the reminder as of `now`. It expires at the events' time."""
    event = events[0]
    minutes = math.ceil((event.time - now) / timedelta(minutes=1))
    body: LazyString | str
    if len(events) == 1:
        title = lazy_gettext(
            "In %(minutes)s min: %(event)s", minutes=minutes, event=format_name(event)
        )
        body = describe_expectation(event)
    else:
        title = lazy_gettext("Several events in %(minutes)s min", minutes=minutes)
        body = "\n".join(map(format_name, events))
    if any(event.currency in held_currencies for event in events):
        body = append_position_notice(body)
    return Message(user_id, title, body, f"/event/{event.id}", expires_at=event.time)


def describe_verdict(release: Release) -> LazyString:
    currency = release.lead.currency
    titles = {
        Verdict.BETTER: lazy_gettext("%(currency)s: better than forecast", currency=currency),
        Verdict.WORSE: lazy_gettext("%(currency)s: worse than forecast", currency=currency),
        Verdict.MIXED: lazy_gettext("%(currency)s: mixed figures", currency=currency),
        Verdict.IN_LINE: lazy_gettext("%(currency)s: in line with forecast", currency=currency),
        Verdict.ABOVE: lazy_gettext("%(currency)s: above forecast", currency=currency),
        Verdict.BELOW: lazy_gettext("%(currency)s: below forecast", currency=currency),
    }
    if currency and release.verdict:
        return titles[release.verdict]
    return lazy_gettext("The figures are out")


def create_figure_message(user_id: uuid.UUID, releases: Sequence[Release]) -> Message:
    """List every published figure of `releases`, under the verdict of the first."""
    events = [event for release in releases for event in release.events if event.actual]
    event = events[0]
    link = f"/event/{event.id}"
    if len(events) == 1:
        return Message(user_id, format_figure(event), describe_expectation(event), link)
    body = "\n".join(map(format_figure, events))
    return Message(user_id, describe_verdict(releases[0]), body, link)


def create_notice_message(
    user_id: uuid.UUID, events: Sequence[EconomicEvent], kind: NoticeKind
) -> Message:
    names = ", ".join(map(format_name, events))
    body = lazy_gettext("Tap to see the event.")
    match kind:
        case NoticeKind.CANCELLED:
            title = lazy_gettext("Cancelled: %(event)s", event=names)
            body = lazy_gettext("We will remind you if it returns to the calendar.")
        case NoticeKind.UNSCHEDULED:
            title = lazy_gettext("Rescheduled: %(event)s", event=names)
            body = lazy_gettext("There is no set time now. We will remind you if one is announced.")
        case NoticeKind.RESCHEDULED:
            title = lazy_gettext("Rescheduled: %(event)s", event=names)
            body = lazy_gettext("Tap to see the new time.")
        case NoticeKind.RESTORED:
            title = lazy_gettext("Reminder on again: %(event)s", event=names)
        case NoticeKind.RELEASED_EARLY:
            title = lazy_gettext("Earlier than scheduled: %(event)s", event=names)
    return Message(user_id, title, body, f"/event/{events[0].id}")
