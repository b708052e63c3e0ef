"""Creates, changes and cancels seminars for the back office."""

import uuid
from dataclasses import asdict, dataclass, replace
from datetime import datetime, timedelta
from typing import NamedTuple
from zoneinfo import available_timezones

import sqlalchemy as sa
from marshmallow import ValidationError, validate

from tickwire.auth.models import User
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import RefusalError
from tickwire.core.languages import Language
from tickwire.realtime.bus import SEMINARS_ROOM, RoomEvent, publish_after_commit
from tickwire.seminars.messages import queue_cancellation_notice, queue_change_notice
from tickwire.seminars.models import Registration, Seminar
from tickwire.seminars.service import (
    IS_REGISTERED,
    check_not_cancelled,
    check_not_started,
    get_seminar,
)
from tickwire.verification.models import Profile

MAX_SEATS = 10_000
REGISTRANT_PAGE_SIZE = 200
MAX_DURATION = timedelta(days=14)
MAX_TEXT_LENGTHS = {
    "title": 150,
    "description": 5000,
    "city": 100,
    "venue": 200,
    "joining_url": 1000,
}


@dataclass(frozen=True, kw_only=True)
class SeminarDetails:
    """The editable fields, with aware times. `online` needs `joining_url`; otherwise `city`."""

    title: str
    description: str = ""
    starts_at: datetime
    ends_at: datetime
    time_zone: str = "UTC"
    online: bool
    city: str | None = None
    venue: str | None = None
    joining_url: str | None = None
    language: Language
    seats: int


class Registrant(NamedTuple):
    email: str
    full_name: str
    registered_at: datetime


class InvalidSeminarError(RefusalError):
    """Refuses the attribute of `SeminarDetails` that `details["field"]` names."""

    def __init__(self, field_name: str, message: str, reason: str = "invalid_input") -> None:
        super().__init__(reason, message, details={"field": field_name})


def list_all_seminars(limit: int = DEFAULT_PAGE_SIZE, cursor: str | None = None) -> Page[Seminar]:
    """List past and cancelled seminars too, latest start first."""
    sort_columns = [Seminar.starts_at, Seminar.id]
    return fetch_page(sa.select(Seminar), sort_columns, limit=limit, cursor=cursor, descending=True)


def list_registrants(seminar_id: uuid.UUID, cursor: str | None = None) -> Page[Registrant]:
    """List the holders of seats in order of registration."""
    sort_columns = [Registration.registered_at, Registration.id]
    registrations = sa.select(Registration).filter_by(seminar_id=seminar_id).where(IS_REGISTERED)
    page = fetch_page(registrations, sort_columns, limit=REGISTRANT_PAGE_SIZE, cursor=cursor)
    statement = (
        sa.select(User.email, Profile, Registration.registered_at)
        .join(Registration, Registration.user_id == User.id)
        .outerjoin(Profile)
        .where(Registration.id.in_([registration.id for registration in page.items]))
        .order_by(*sort_columns)
    )
    registrants = [
        Registrant(email, profile.full_name if profile else "", registered_at)
        for email, profile, registered_at in db.session.execute(statement)
    ]
    return Page(registrants, page.next_cursor)


@atomic()
def create_seminar(details: SeminarDetails, seminar_id: uuid.UUID | None = None) -> Seminar:
    details = clean_details(details)
    check_future_start(details)
    seminar = Seminar(id=seminar_id or uuid.uuid4(), **asdict(details))
    db.session.add(seminar)
    publish_list_change()
    return seminar


@atomic()
def update_seminar(seminar_id: uuid.UUID, details: SeminarDetails) -> Seminar:
    details = clean_details(details)
    seminar = get_seminar(seminar_id, lock=True)
    check_not_cancelled(seminar)
    if details.seats < seminar.taken:
        message = f"Seats cannot be fewer than the {seminar.taken} already taken."
        raise InvalidSeminarError("seats", message, "seats_below_taken")
    if details.starts_at != seminar.starts_at:
        check_future_start(details)
    values = asdict(details)
    previous_seminar = Seminar(**{name: getattr(seminar, name) for name in values})
    for name, value in values.items():
        setattr(seminar, name, value)
    seminar.version += 1
    if seminar.ends_at > get_utc_now():
        queue_change_notice(seminar, previous_seminar, list_registrant_ids(seminar_id))
    publish_list_change()
    return seminar


@atomic()
def cancel_seminar(seminar_id: uuid.UUID) -> Seminar:
    """Cancel and notify. Registrations stay, so that their holders see the cancellation."""
    seminar = get_seminar(seminar_id, lock=True)
    check_not_cancelled(seminar)
    check_not_started(seminar)
    seminar.cancelled = True
    seminar.version += 1
    queue_cancellation_notice(seminar, list_registrant_ids(seminar_id))
    publish_list_change()
    return seminar


def list_registrant_ids(seminar_id: uuid.UUID) -> list[uuid.UUID]:
    statement = sa.select(Registration.user_id).filter_by(seminar_id=seminar_id)
    return list(db.session.scalars(statement.where(IS_REGISTERED)))


def publish_list_change() -> None:
    publish_after_commit([RoomEvent(SEMINARS_ROOM, "changed", {"resource": "seminars"})])


def collapse_whitespace(text: str | None) -> str:
    return " ".join((text or "").split())


def clean_details(details: SeminarDetails) -> SeminarDetails:
    """Trim the text, drop the location fields that do not apply, and validate the rest."""
    online = details.online
    details = replace(
        details,
        title=collapse_whitespace(details.title),
        description=details.description.replace("\r\n", "\n").strip(),
        city=None if online else collapse_whitespace(details.city),
        venue=None if online else collapse_whitespace(details.venue) or None,
        joining_url=collapse_whitespace(details.joining_url) if online else None,
    )
    check_text(details)
    check_location(details)
    check_schedule(details)
    if not 1 <= details.seats <= MAX_SEATS:
        raise InvalidSeminarError("seats", f"Seats must be from 1 to {MAX_SEATS}.")
    return details


def check_text(details: SeminarDetails) -> None:
    if not details.title:
        raise InvalidSeminarError("title", "A title is required.")
    for field_name, max_length in MAX_TEXT_LENGTHS.items():
        text = getattr(details, field_name) or ""
        if len(text) > max_length or "\x00" in text:
            message = f"{field_name} must be at most {max_length} characters, without NUL."
            raise InvalidSeminarError(field_name, message)


def check_location(details: SeminarDetails) -> None:
    if details.city == "":
        raise InvalidSeminarError("city", "A seminar that is not online needs a city.")
    if details.joining_url is not None:
        try:
            validate.URL(schemes={"https"})(details.joining_url)
        except ValidationError as error:
            message = "An online seminar needs an https joining link."
            raise InvalidSeminarError("joining_url", message) from error


def check_schedule(details: SeminarDetails) -> None:
    if not timedelta(0) < details.ends_at - details.starts_at <= MAX_DURATION:
        message = f"The end must be after the start, by at most {MAX_DURATION.days} days."
        raise InvalidSeminarError("ends_at", message)
    if details.time_zone not in available_timezones():
        raise InvalidSeminarError("time_zone", f"{details.time_zone!r} is not an IANA time zone.")


def check_future_start(details: SeminarDetails) -> None:
    if details.starts_at <= get_utc_now():
        raise InvalidSeminarError("starts_at", "The start must be in the future.")
