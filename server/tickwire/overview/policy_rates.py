"""Each central bank's rate, last change and next meeting, from the stored calendar."""

import re
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import zip_longest

from tickwire.core.database import db
from tickwire.economic_calendar.indicators import find_indicator
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.service import EventFilter, build_keyword_condition, select_events
from tickwire.economic_calendar.surprise import parse_value

CURRENCIES_BY_COUNTRY = {
    "US": "USD",
    "EU": "EUR",
    "GB": "GBP",
    "JP": "JPY",
    "CH": "CHF",
    "CA": "CAD",
    "AU": "AUD",
    "NZ": "NZD",
}
HISTORY_DURATION = timedelta(days=5 * 365)
# Titles that name an interest rate without setting the policy rate.
NON_DECISION_TITLE = re.compile(r"projection|expectation|forecast|statement|prime", re.IGNORECASE)
RANGE_LOWER_BOUND = re.compile(r"^[\d.,]+\s*%?\s*(?:[-\N{EN DASH}]|to)")


@dataclass(frozen=True)
class RateChange:
    points: Decimal
    time: datetime


@dataclass(frozen=True)
class PolicyRate:
    currency: str
    rate: Decimal | None
    last_change: RateChange | None
    next_meeting: datetime | None
    event_id: uuid.UUID


def parse_rate(text: str | None) -> Decimal | None:
    """Return the rate, or the upper bound of a target range such as "3.50%-3.75%"."""
    value = parse_value(RANGE_LOWER_BOUND.sub("", text or ""))
    return value.amount if value else None


def load_decisions(now: datetime) -> list[EconomicEvent]:
    """Return the rate decisions, oldest first; of simultaneous ones, the highest in impact."""
    candidates = select_events(EventFilter(start_time=now - HISTORY_DURATION)).where(
        EconomicEvent.country.in_(CURRENCIES_BY_COUNTRY), build_keyword_condition("rate")
    )
    titles = [
        title
        for title in db.session.scalars(
            candidates.with_only_columns(EconomicEvent.title).distinct()
        )
        if find_indicator(title) == "policy_rate" and not NON_DECISION_TITLE.search(title)
    ]
    statement = candidates.where(EconomicEvent.title.in_(titles)).order_by(
        EconomicEvent.time, EconomicEvent.impact, EconomicEvent.title
    )
    decisions = {(event.country, event.time): event for event in db.session.scalars(statement)}
    return list(decisions.values())


def summarize_decisions(decisions: Sequence[EconomicEvent], now: datetime) -> PolicyRate:
    """Summarize one bank's `decisions`, oldest first.

    Some calendars have no actuals, so a missing one is the following decision's `previous`.
    """
    next_decision = next((decision for decision in decisions if decision.time > now), None)
    rate, last_change = parse_rate(decisions[0].previous), None
    for decision, following in zip_longest(decisions, decisions[1:]):
        if decision is next_decision:
            break
        old_rate = parse_rate(decision.previous) if decision.previous else rate
        rate = parse_rate(decision.actual or (following.previous if following else None))
        if rate is None or old_rate is None:
            last_change = None
        elif rate != old_rate:
            last_change = RateChange(rate - old_rate, decision.time)
    return PolicyRate(
        currency=CURRENCIES_BY_COUNTRY[decisions[0].country],
        rate=rate,
        last_change=last_change,
        next_meeting=next_decision.time if next_decision else None,
        event_id=(next_decision or decisions[-1]).id,
    )


def list_policy_rates(now: datetime) -> list[PolicyRate]:
    """Return the banks that have a known rate or a coming meeting."""
    decisions = load_decisions(now)
    summaries = [
        summarize_decisions(bank_decisions, now)
        for country in CURRENCIES_BY_COUNTRY
        if (bank_decisions := [event for event in decisions if event.country == country])
    ]
    return [summary for summary in summaries if summary.rate is not None or summary.next_meeting]
