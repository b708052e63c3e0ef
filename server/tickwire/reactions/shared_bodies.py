"""Serialised statistics, which an api process computes once for all users."""

import uuid
from collections.abc import Callable, Hashable, Sequence
from datetime import timedelta

import orjson
from marshmallow import Schema

from tickwire.core.api.json import encode_json
from tickwire.core.api.pagination import Page
from tickwire.core.api.response_cache import ResponseCache
from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.service import EventFilter, get_event, select_events
from tickwire.market.instruments import list_instruments
from tickwire.reactions import schemas
from tickwire.reactions.measurement import WINDOW_MINUTES, get_minute_start
from tickwire.reactions.pairs import find_typical_move, list_pair_summaries
from tickwire.reactions.service import get_reaction_history
from tickwire.reactions.spreads import list_usual_spreads

# The feed has stored a window's last candle by then. Apps refetch a second later.
STORAGE_DELAY = timedelta(seconds=3)

spread_page_cache = ResponseCache(lifetime_seconds=60, max_entry_count=2)
statistics_cache = ResponseCache(lifetime_seconds=300, max_entry_count=5000)


def get_event_version(event: EconomicEvent) -> Hashable:
    """Return a value that changes with the event's figure, and as each of its windows closes."""
    age = get_utc_now() - get_minute_start(event.time) - STORAGE_DELAY
    closed_count = sum(age >= timedelta(minutes=minutes) for minutes in (0, *WINDOW_MINUTES))
    return event.id, event.time, event.actual, closed_count


def get_statistics(
    event: EconomicEvent, schema: type[Schema], symbol: str | None, compute: Callable[[], object]
) -> bytes:
    def build_body() -> bytes:
        statistics = compute()
        return encode_json(None if statistics is None else schema().dump(statistics))

    return statistics_cache.get_body((schema, get_event_version(event), symbol), build_body)


def get_reactions_body(event_id: uuid.UUID, symbol: str) -> bytes:
    event = get_event(event_id)
    schema = schemas.ReactionHistorySchema
    return get_statistics(event, schema, symbol, lambda: get_reaction_history(event, symbol))


def get_pairs_body(event_id: uuid.UUID) -> bytes:
    event = get_event(event_id)
    schema = schemas.PairSummaryPageSchema
    return get_statistics(event, schema, None, lambda: Page(list_pair_summaries(event)))


def get_typical_move_body(event: EconomicEvent, symbol: str | None) -> bytes:
    schema = schemas.TypicalMoveSchema
    return get_statistics(event, schema, symbol, lambda: find_typical_move(event, symbol))


def get_typical_moves_body(event_ids: Sequence[uuid.UUID], symbol: str | None) -> bytes:
    statement = select_events(EventFilter()).where(EconomicEvent.id.in_(event_ids))
    events = db.session.scalars(statement.order_by(EconomicEvent.time)).all()
    moves = [orjson.loads(get_typical_move_body(event, symbol)) for event in events]
    return encode_json({"items": [move for move in moves if move], "nextCursor": None})


def get_spreads_body() -> bytes:
    def build_body() -> bytes:
        page = Page(list_usual_spreads(list_instruments()))
        return encode_json(schemas.UsualSpreadPageSchema().dump(page))

    return spread_page_cache.get_body("spreads", build_body)
