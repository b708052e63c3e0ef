"""Commits the alerts that a tick has fired, together with their notifications."""

import uuid
from collections.abc import Sequence
from functools import lru_cache
from typing import Any, NamedTuple

import sqlalchemy as sa
from flask_babel import LazyString, lazy_gettext

from tickwire.alerts.models import AlertType, Condition
from tickwire.alerts.service import publish_alert_states
from tickwire.core.database import atomic, db
from tickwire.gateways.quote_source import Tick
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages

DEACTIVATE_STATEMENT = sa.text("""
    UPDATE alerts SET active = false, fired_at = firing.time
    FROM unnest(CAST(:ids AS uuid[]), CAST(:revisions AS int[]), CAST(:times AS timestamptz[]))
        WITH ORDINALITY AS firing (id, revision, time, position), instruments
    WHERE alerts.id = firing.id AND alerts.revision = firing.revision AND alerts.active
        AND instruments.symbol = alerts.symbol
    RETURNING firing.position, user_id, type, condition, price, window_minutes, event_id, note,
        digits, CAST(pip_size AS float8)
""")

FiredAlert = sa.Row[*tuple[Any, ...]]


class Firing(NamedTuple):
    alert_id: uuid.UUID
    revision: int
    tick: Tick
    # For a move alert, the bid less the window's high or low.
    move: float = 0


@lru_cache
def create_bid_text(bid: str) -> LazyString:
    """Cached, like the level's title: `queue_messages` translates a shared text only once."""
    return lazy_gettext("The bid reached %(bid)s.", bid=bid)


@lru_cache
def create_level_title(symbol: str, condition: Condition, price: str) -> LazyString:
    values = {"symbol": symbol, "price": price}
    if condition == Condition.ABOVE:
        return lazy_gettext("%(symbol)s rose above %(price)s", **values)
    return lazy_gettext("%(symbol)s fell below %(price)s", **values)


def create_move_title(alert: FiredAlert, symbol: str, move: float) -> LazyString:
    pips = f"{abs(move) / alert.pip_size:.1f}"
    values = {"symbol": symbol, "pips": pips, "minutes": alert.window_minutes}
    if move > 0:
        return lazy_gettext("%(symbol)s rose %(pips)s pips within %(minutes)s min", **values)
    return lazy_gettext("%(symbol)s fell %(pips)s pips within %(minutes)s min", **values)


def create_spread_message(alert: FiredAlert, tick: Tick) -> Message:
    pips = f"{(tick.ask - tick.bid) / alert.pip_size:.1f}"
    title = lazy_gettext("%(symbol)s spread is back to normal", symbol=tick.symbol)
    body = lazy_gettext("The spread is %(pips)s pips.", pips=pips)
    return Message(alert.user_id, title, body, f"/event/{alert.event_id}")


def create_message(firing: Firing, alert: FiredAlert) -> Message:
    tick = firing.tick
    if alert.type == AlertType.SPREAD:
        return create_spread_message(alert, tick)
    if alert.type == AlertType.MOVE:
        title = create_move_title(alert, tick.symbol, firing.move)
    else:
        title = create_level_title(tick.symbol, alert.condition, f"{alert.price:.{alert.digits}f}")
    body = create_bid_text(f"{tick.bid:.{alert.digits}f}")
    if alert.note:
        body = LazyString("{}\n{}".format, body, alert.note)
    return Message(alert.user_id, title, body, f"/chart/{tick.symbol.replace('/', '')}")


@atomic()
def commit_firings(firings: Sequence[Firing]) -> None:
    """Deactivate and notify. An alert that was edited, deleted or fired meanwhile is skipped."""
    parameters = {
        "ids": [firing.alert_id for firing in firings],
        "revisions": [firing.revision for firing in firings],
        "times": [firing.tick.time for firing in firings],
    }
    alerts = db.session.execute(DEACTIVATE_STATEMENT, parameters).all()
    messages = [create_message(firings[alert.position - 1], alert) for alert in alerts]
    publish_alert_states([firings[alert.position - 1].alert_id for alert in alerts])
    queue_messages(messages, [Channel.PUSH])
