"""The mails and pushes that registered clients receive, and their calendar attachment."""

import uuid
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from functools import cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

import icalendar
from babel import Locale
from babel.dates import format_datetime
from flask_babel import LazyString, get_locale, lazy_gettext

from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.core.languages import Language
from tickwire.core.settings import CoreSettings
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages
from tickwire.seminars.models import Seminar

MAIL_AND_PUSH = (Channel.MAIL, Channel.PUSH)


class AnnouncedDetail(NamedTuple):
    label: LazyString
    get_value: Callable[[Seminar], str | datetime]


# A change of any other field, such as the description or the seats, is not announced.
ANNOUNCED_DETAILS = [
    AnnouncedDetail(lazy_gettext("New title"), lambda seminar: seminar.title),
    AnnouncedDetail(lazy_gettext("New start"), lambda seminar: seminar.starts_at),
    AnnouncedDetail(lazy_gettext("New end"), lambda seminar: seminar.ends_at),
    AnnouncedDetail(lazy_gettext("New location"), lambda seminar: format_location(seminar)),
    AnnouncedDetail(lazy_gettext("New language"), lambda seminar: seminar.language),
]


def queue_confirmation(seminar: Seminar, user_id: uuid.UUID) -> None:
    title = lazy_gettext("You are registered: %(title)s", title=seminar.title)
    queue_notice(seminar, [user_id], title, describe_attendance(seminar), [Channel.MAIL])


def queue_change_notice(
    seminar: Seminar, previous_seminar: Seminar, user_ids: Sequence[uuid.UUID]
) -> None:
    """Name each announced detail that differs from `previous_seminar`; queue nothing if none."""
    changed_details = [
        detail
        for detail in ANNOUNCED_DETAILS
        if detail.get_value(seminar) != detail.get_value(previous_seminar)
    ]
    if not changed_details:
        return
    changes = [describe_change(detail, seminar, previous_seminar) for detail in changed_details]
    paragraphs = [*changes, describe_attendance(seminar)]
    title = lazy_gettext("Seminar changed: %(title)s", title=seminar.title)
    body = LazyString(lambda: "\n\n".join(map(str, paragraphs)))
    queue_notice(seminar, user_ids, title, body, MAIL_AND_PUSH)


def describe_change(
    detail: AnnouncedDetail, seminar: Seminar, previous_seminar: Seminar
) -> LazyString:
    return lazy_gettext(
        "%(label)s: %(new)s (previously %(old)s)",
        label=detail.label,
        new=LazyString(format_value, detail.get_value(seminar), seminar.time_zone),
        old=LazyString(format_value, detail.get_value(previous_seminar), seminar.time_zone),
    )


def queue_cancellation_notice(seminar: Seminar, user_ids: Sequence[uuid.UUID]) -> None:
    title = lazy_gettext("Seminar cancelled: %(title)s", title=seminar.title)
    body = lazy_gettext(
        "We are sorry: the seminar on %(time)s will not take place.",
        time=LazyString(format_value, seminar.starts_at, seminar.time_zone),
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
    title, body = cache_translations(title), cache_translations(body)
    messages = [Message(user_id, title, body, link, attachment) for user_id in user_ids]
    queue_messages(messages, channels)


def cache_translations(text: LazyString) -> LazyString:
    """Format `text` once for each language, not for each of up to `MAX_SEATS` recipients."""
    get_translation = cache(lambda _locale: str(text))
    return LazyString(lambda: get_translation(get_locale()))


def describe_attendance(seminar: Seminar) -> LazyString:
    time = LazyString(format_value, seminar.starts_at, seminar.time_zone)
    if seminar.online:
        return lazy_gettext(
            "The seminar starts on %(time)s. Join it at %(url)s", time=time, url=seminar.joining_url
        )
    return lazy_gettext(
        "The seminar starts on %(time)s. The address is %(address)s.",
        time=time,
        address=format_location(seminar),
    )


def format_value(value: str | datetime, time_zone: str) -> str:
    """Format `value` in the current locale. Wrap it in `LazyString` to get each recipient's."""
    if isinstance(value, datetime):
        return format_datetime(value, "d MMMM y, HH:mm (ZZZZ)", ZoneInfo(time_zone), get_locale())
    if isinstance(value, Language):
        return str(Locale(value).get_language_name(get_locale()))
    return value


def format_location(seminar: Seminar) -> str:
    return seminar.joining_url or ", ".join(part for part in (seminar.venue, seminar.city) if part)


def build_calendar_attachment(seminar: Seminar) -> str:
    """Return an iCalendar event. Its UID and higher SEQUENCE replace an earlier one."""
    event = icalendar.Event()
    event.add("uid", f"{seminar.id}@{get_settings(CoreSettings).public_url.host}")
    event.add("sequence", seminar.version)
    event.add("dtstamp", get_utc_now())
    event.add("dtstart", seminar.starts_at.astimezone(UTC))
    event.add("dtend", seminar.ends_at.astimezone(UTC))
    event.add("summary", seminar.title)
    event.add("description", seminar.description)
    event.add("location", format_location(seminar))
    event.add("status", "CANCELLED" if seminar.cancelled else "CONFIRMED")
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Tickwire//Seminars//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    calendar.add_component(event)
    return str(calendar.to_ical(), "utf-8")
