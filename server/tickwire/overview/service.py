"""The overview's response bodies, which an api process computes once for all users."""

from collections.abc import Callable, Sequence
from datetime import datetime
from functools import partial

from marshmallow import Schema

from tickwire.core.api.json import encode_json
from tickwire.core.api.pagination import Page
from tickwire.core.api.response_cache import ResponseCache
from tickwire.core.database import get_utc_now
from tickwire.overview import schemas
from tickwire.overview.day_ranges import list_day_ranges
from tickwire.overview.periods import get_reference
from tickwire.overview.policy_rates import list_policy_rates
from tickwire.overview.strength import Period, list_strengths
from tickwire.overview.trading_sessions import list_sessions

ListItems = Callable[[datetime], Sequence[object]]

price_cache = ResponseCache(lifetime_seconds=10, max_entry_count=8)
schedule_cache = ResponseCache(lifetime_seconds=60, max_entry_count=8)


def build_trading_day_page(schema: type[Schema], list_items: ListItems) -> bytes:
    reference = get_reference()
    page = {
        "items": list_items(reference.time),
        "next_cursor": None,
        "trading_date": reference.trading_date,
        "is_weekend": reference.is_weekend,
    }
    return encode_json(schema().dump(page))


def build_schedule_page(schema: type[Schema], list_items: ListItems) -> bytes:
    return encode_json(schema().dump(Page(list_items(get_utc_now()))))


def get_strength_body(period: Period) -> bytes:
    schema, list_items = schemas.CurrencyStrengthPageSchema, partial(list_strengths, period)
    return price_cache.get_body(period, partial(build_trading_day_page, schema, list_items))


def get_day_ranges_body() -> bytes:
    schema = schemas.DayRangePageSchema
    return price_cache.get_body(schema, partial(build_trading_day_page, schema, list_day_ranges))


def get_policy_rates_body() -> bytes:
    schema = schemas.PolicyRatePageSchema
    return schedule_cache.get_body(schema, partial(build_schedule_page, schema, list_policy_rates))


def get_sessions_body() -> bytes:
    schema = schemas.TradingSessionPageSchema
    return schedule_cache.get_body(schema, partial(build_schedule_page, schema, list_sessions))
