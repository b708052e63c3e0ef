"""Seminars as clients see them. Every change of seats holds the seminar's row lock."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tickwire.auth.service import lock_user
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.core.languages import Language
from tickwire.realtime.bus import (
    SEMINARS_ROOM,
    RoomEvent,
    publish_after_commit,
    publish_user_change,
)
from tickwire.seminars.messages import queue_confirmation
from tickwire.seminars.models import Registration, RegistrationStatus, Seminar

IS_REGISTERED = Registration.status == RegistrationStatus.REGISTERED
CITY_KEY = sa.func.lower(Seminar.city)


@dataclass(frozen=True)
class SeminarView:
    """A seminar as one client sees it."""

    seminar: Seminar
    registration_id: uuid.UUID | None

    @property
    def joining_url(self) -> str | None:
        may_join = self.registration_id and not self.seminar.cancelled
        return self.seminar.joining_url if may_join else None


@dataclass(frozen=True)
class FilterOptions:
    languages: list[Language]
    cities: list[str]


def build_seat_condition(user_id: uuid.UUID) -> sa.ColumnElement[bool]:
    """Match the seminars in which the user holds a seat."""
    return Seminar.id.in_(
        sa.select(Registration.seminar_id).where(Registration.user_id == user_id, IS_REGISTERED)
    )


def build_listing_condition(user_id: uuid.UUID) -> sa.ColumnElement[bool]:
    """Match upcoming seminars, and the user's own running or cancelled ones until they end."""
    now = get_utc_now()
    is_open = ~Seminar.cancelled & (Seminar.starts_at > now)
    return (Seminar.ends_at > now) & (is_open | build_seat_condition(user_id))


def get_filter_options(user_id: uuid.UUID) -> FilterOptions:
    """Return the listed seminars' languages and cities. Letter case does not distinguish cities."""
    is_listed = build_listing_condition(user_id)
    languages = sa.select(Seminar.language).where(is_listed).distinct()
    cities = (
        sa.select(sa.func.min(Seminar.city.collate("C"), type_=sa.Text))
        .where(is_listed, ~Seminar.online)
        .group_by(CITY_KEY)
        .order_by(CITY_KEY)
    )
    return FilterOptions(sorted(db.session.scalars(languages)), list(db.session.scalars(cities)))


def list_seminars(
    user_id: uuid.UUID,
    *,
    limit: int,
    cursor: str | None,
    online: bool | None = None,
    language: Sequence[Language] = (),
    city: Sequence[str] = (),
    registered: bool | None = None,
) -> Page[SeminarView]:
    """List the seminars that match every given filter, soonest first."""
    statement = sa.select(Seminar).where(build_listing_condition(user_id))
    if online is not None:
        statement = statement.where(Seminar.online == online)
    if language:
        statement = statement.where(Seminar.language.in_(language))
    if city_keys := [sa.func.lower(name.strip()) for name in city if name]:
        statement = statement.where(CITY_KEY.in_(city_keys))
    if registered is not None:
        has_seat = build_seat_condition(user_id)
        statement = statement.where(has_seat if registered else ~has_seat)
    page = fetch_page(statement, [Seminar.starts_at, Seminar.id], limit=limit, cursor=cursor)
    return Page(create_views(user_id, page.items), page.next_cursor)


def get_seminar_view(user_id: uuid.UUID, seminar_id: uuid.UUID) -> SeminarView:
    return create_views(user_id, [get_seminar(seminar_id)])[0]


def create_views(user_id: uuid.UUID, seminars: Sequence[Seminar]) -> list[SeminarView]:
    statement = sa.select(Registration.seminar_id, Registration.id).where(
        Registration.user_id == user_id,
        Registration.seminar_id.in_([seminar.id for seminar in seminars]),
        IS_REGISTERED,
    )
    registration_ids = dict(db.session.execute(statement).all())
    return [SeminarView(seminar, registration_ids.get(seminar.id)) for seminar in seminars]


def get_seminar(seminar_id: uuid.UUID, *, lock: bool = False) -> Seminar:
    seminar = db.session.get(Seminar, seminar_id, with_for_update=lock, populate_existing=True)
    if seminar is None:
        raise NotFoundError("Seminar", seminar_id)
    return seminar


def list_registrations(user_id: uuid.UUID, *, limit: int, cursor: str | None) -> Page[Registration]:
    statement = sa.select(Registration).where(Registration.user_id == user_id)
    sort_columns = [Registration.registered_at, Registration.id]
    return fetch_page(statement, sort_columns, limit=limit, cursor=cursor, descending=True)


def find_registration(
    user_id: uuid.UUID, *conditions: sa.ColumnElement[bool]
) -> Registration | None:
    statement = sa.select(Registration).where(Registration.user_id == user_id, *conditions)
    return db.session.scalar(statement, execution_options={"populate_existing": True})


@atomic()
def register_user(user_id: uuid.UUID, seminar_id: uuid.UUID) -> Registration:
    """Take a seat. Repeating the call returns the same registration and takes no other seat."""
    lock_user(user_id)
    seminar = get_seminar(seminar_id, lock=True)
    registration = find_registration(user_id, Registration.seminar_id == seminar_id, IS_REGISTERED)
    if registration is None:
        check_seat_available(seminar)
        registration = upsert_registration(user_id, seminar_id)
        change_taken_seats(seminar, +1)
        queue_confirmation(seminar, user_id)
        publish_user_change(user_id, "seminars", "registrations")
    return registration


def upsert_registration(user_id: uuid.UUID, seminar_id: uuid.UUID) -> Registration:
    values = {"status": RegistrationStatus.REGISTERED, "registered_at": get_utc_now()}
    statement = (
        insert(Registration)
        .values(user_id=user_id, seminar_id=seminar_id, **values)
        .on_conflict_do_update(index_elements=["user_id", "seminar_id"], set_=values)
        .returning(Registration)
    )
    return db.session.scalars(statement, execution_options={"populate_existing": True}).one()


def check_not_cancelled(seminar: Seminar) -> None:
    if seminar.cancelled:
        raise RefusalError(
            "seminar_cancelled", "The seminar is cancelled.", status=HTTPStatus.CONFLICT
        )


def check_not_started(seminar: Seminar) -> None:
    if seminar.starts_at <= get_utc_now():
        raise RefusalError(
            "seminar_started", "The seminar has already started.", status=HTTPStatus.CONFLICT
        )


def check_seat_available(seminar: Seminar) -> None:
    check_not_cancelled(seminar)
    check_not_started(seminar)
    if seminar.taken >= seminar.seats:
        raise RefusalError(
            "seminar_full", f"All {seminar.seats} seats are taken.", status=HTTPStatus.CONFLICT
        )


@atomic()
def cancel_registration(user_id: uuid.UUID, registration_id: uuid.UUID) -> Registration:
    """Free the seat. Repeating the call frees no other seat."""
    lock_user(user_id)
    registration = find_registration(user_id, Registration.id == registration_id)
    if registration is None:
        raise NotFoundError("Registration", registration_id)
    if registration.status == RegistrationStatus.REGISTERED:
        seminar = get_seminar(registration.seminar_id, lock=True)
        check_not_started(seminar)
        registration.status = RegistrationStatus.CANCELLED
        change_taken_seats(seminar, -1)
        publish_user_change(user_id, "seminars", "registrations")
    return registration


@atomic()
def delete_user_registrations(user_id: uuid.UUID) -> None:
    """Delete the user's registrations, and free their seats in seminars that have not started."""
    lock_user(user_id)
    statement = (
        sa.select(Seminar)
        .join(Registration)
        .where(Registration.user_id == user_id, IS_REGISTERED, Seminar.starts_at > get_utc_now())
        .order_by(Seminar.id)
        .with_for_update(of=Seminar)
        .execution_options(populate_existing=True)
    )
    for seminar in db.session.scalars(statement).all():
        change_taken_seats(seminar, -1)
    db.session.execute(sa.delete(Registration).where(Registration.user_id == user_id))


def change_taken_seats(seminar: Seminar, difference: int) -> None:
    seminar.taken += difference
    seminar.version += 1
    payload = {
        "id": seminar.id,
        "seats": seminar.seats,
        "taken": seminar.taken,
        "version": seminar.version,
    }
    publish_after_commit([RoomEvent(SEMINARS_ROOM, "seats", payload)])
