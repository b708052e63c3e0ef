"""The mails and pushes that registered clients receive, and their calendar attachment."""

import uuid
from collections.abc import Sequence
from datetime import UTC
from zoneinfo import ZoneInfo

import icalendar
from babel.dates import format_datetime
from flask_babel import LazyString, get_locale, lazy_gettext

from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.core.settings import CoreSettings
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages
from tickwire.seminars.models import Seminar

MAIL_AND_PUSH = (Channel.MAIL, Channel.PUSH)


def queue_confirmation(seminar: Seminar, user_id: uuid.UUID) -> None:
    title = lazy_gettext("You are registered: %(title)s", title=seminar.title)
    queue_notice(seminar, [user_id], title, describe_attendance(seminar), [Channel.MAIL])


def queue_change_notice(seminar: Seminar, user_ids: Sequence[uuid.UUID]) -> None:
    title = lazy_gettext("Seminar changed: %(title)s", title=seminar.title)
    queue_notice(seminar, user_ids, title, describe_attendance(seminar), MAIL_AND_PUSH)


def queue_cancellation_notice(seminar: Seminar, user_ids: Sequence[uuid.UUID]) -> None:
    title = lazy_gettext("Seminar cancelled: %(title)s", title=seminar.title)
    body = lazy_gettext(
        "We are sorry: the seminar on %(time)s will not take place.",
        time=LazyString(format_start_time, seminar),
    )
    queue_notice(seminar, user_ids, title, body, MAIL_AND_PUSH)


def queue_notice(
    seminar: Seminar,
    user_ids: Sequence[uuid.UUID],
    title: LazyString,
    body: LazyString,
    channels: Sequence[Channel],
) -> None:
    link, attachment = f"/seminar/{seminar.id}", build_calendar_attachment(seminar)
    queue_messages([Message(each, title, body, link, attachment) for each in user_ids], channels)


def describe_attendance(seminar: Seminar) -> LazyString:
    time = LazyString(format_start_time, seminar)
    if seminar.online:
        return lazy_gettext(
            "The seminar starts on %(time)s. Join it at %(url)s", time=time, url=seminar.joining_url
        )
    return lazy_gettext(
        "The seminar starts on %(time)s. The address is %(address)s.",
        time=time,
        address=format_address(seminar),
    )


def format_start_time(seminar: Seminar) -> str:
    """Evaluated lazily, so that it is in each recipient's language."""
    time_zone = ZoneInfo(seminar.time_zone)
    return format_datetime(seminar.starts_at, "d MMMM y, HH:mm (ZZZZ)", time_zone, get_locale())


def format_address(seminar: Seminar) -> str:
    return ", ".join(part for part in (seminar.venue, seminar.city) if part)


def build_calendar_attachment(seminar: Seminar) -> str:
    """A calendar replaces its entry when it gets the same UID with a higher SEQUENCE."""
    event = icalendar.Event()
    event.add("uid", f"{seminar.id}@{get_settings(CoreSettings).public_url.host}")
    event.add("sequence", seminar.version)
    event.add("dtstamp", get_utc_now())
    event.add("dtstart", seminar.starts_at.astimezone(UTC))
    event.add("dtend", seminar.ends_at.astimezone(UTC))
    event.add("summary", seminar.title)
    event.add("description", seminar.description)
    event.add("location", seminar.joining_url or format_address(seminar))
    event.add("status", "CANCELLED" if seminar.cancelled else "CONFIRMED")
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Tickwire//Seminars//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    calendar.add_component(event)
    return str(calendar.to_ical(), "utf-8")
