"""Reads the calendar."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import aliased

from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import db
from tickwire.core.errors import NotFoundError
from tickwire.core.text_search import tokenize_query
from tickwire.economic_calendar.details import EventDetails, load_details
from tickwire.economic_calendar.models import EconomicEvent, EventCategory
from tickwire.economic_calendar.releases import MINUTE

SORT_COLUMNS = [EconomicEvent.time, EconomicEvent.id]


@dataclass(frozen=True)
class EventFilter:
    """An event must satisfy every field that is set, with any one of a field's values."""

    start_time: datetime | None = None
    end_time: datetime | None = None
    countries: Sequence[str] = ()
    currencies: Sequence[str] = ()
    impacts: Sequence[int] = ()
    categories: Sequence[EventCategory] = ()
    keyword: str = ""
    release_impact: int | None = None


def build_keyword_condition(keyword: str) -> sa.ColumnElement[bool]:
    """Require each word prefix of `keyword`. Punctuation alone matches no event."""
    tokens = tokenize_query(keyword)
    if not tokens:
        return sa.false()
    query = sa.cast(" & ".join(f"'{token}':*" for token in tokens), TSQUERY)
    return EconomicEvent.search_vector.bool_op("@@")(query)


def build_release_impact_condition(min_impact: int) -> sa.ColumnElement[bool]:
    other = aliased(EconomicEvent)
    minute = sa.func.date_trunc("minute", EconomicEvent.time)
    has_lead = sa.exists().where(
        other.currency == EconomicEvent.currency,
        other.time >= minute,
        other.time < minute + MINUTE,
        other.impact >= min_impact,
        ~(other.cancelled | other.all_day | EconomicEvent.all_day),
    )
    return (EconomicEvent.impact >= min_impact) | has_lead


def select_events(event_filter: EventFilter) -> sa.Select[EconomicEvent]:
    """Select the matching events that are not cancelled."""
    statement = sa.select(EconomicEvent).where(~EconomicEvent.cancelled)
    if event_filter.start_time:
        statement = statement.where(EconomicEvent.time >= event_filter.start_time)
    if event_filter.end_time:
        statement = statement.where(EconomicEvent.time < event_filter.end_time)
    for column, values in [
        (EconomicEvent.country, [country.upper() for country in event_filter.countries]),
        (
            EconomicEvent.currency,
            [currency.upper() for currency in event_filter.currencies],
        ),
        (EconomicEvent.impact, event_filter.impacts),
        (EconomicEvent.category, event_filter.categories),
    ]:
        if values:
            statement = statement.where(column.in_(values))
    if event_filter.release_impact:
        statement = statement.where(build_release_impact_condition(event_filter.release_impact))
    if event_filter.keyword.strip():
        statement = statement.where(build_keyword_condition(event_filter.keyword))
    return statement


def list_events(event_filter: EventFilter, limit: int, cursor: str | None) -> Page[EventDetails]:
    page = fetch_page(select_events(event_filter), SORT_COLUMNS, limit=limit, cursor=cursor)
    return Page(load_details(page.items), page.next_cursor)


def get_event(event_id: uuid.UUID) -> EconomicEvent:
    event = db.session.get(EconomicEvent, event_id)
    if event is None:
        raise NotFoundError("Event", event_id)
    return event


def list_countries() -> list[str]:
    """Return the countries that have events, by a skip scan; DISTINCT would read all rows."""
    first_country = sa.func.min(EconomicEvent.country)
    countries = sa.select(first_country.label("code")).cte(recursive=True)
    next_country = sa.select(first_country).where(EconomicEvent.country > countries.c.code)
    has_code = countries.c.code.is_not(None)
    countries = countries.union_all(sa.select(next_country.scalar_subquery()).where(has_code))
    return [code for code in db.session.scalars(sa.select(countries.c.code)) if code]
