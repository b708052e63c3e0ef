"""Validates an alert before it is stored or activated."""

from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

from tickwire.alerts.models import SPREAD_ALERT_LIFETIME, Alert, AlertType, Condition
from tickwire.alerts.move_index import PRICE_TOLERANCE, measure_move
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.market.candles import list_latest_candles
from tickwire.market.instruments import get_instrument
from tickwire.market.quote_cache import get_quotes
from tickwire.market.trading_clock import Frame
from tickwire.reactions.measurement import convert_to_pips
from tickwire.reactions.spreads import list_usual_spreads

# How long after an event's time a reminder waits for the actual figure.
FIGURE_TIMEOUT = timedelta(hours=1)


def round_price(symbol: str, price: Decimal) -> Decimal:
    """Round `price` to the digits that the instrument is quoted in."""
    step = Decimal(1).scaleb(-get_instrument(symbol).digits)
    if price < step:
        raise RefusalError("invalid_input", f"price must be at least {step} for {symbol}.")
    return price.quantize(step, ROUND_HALF_UP)


def check_level(alert: Alert) -> None:
    """Refuse a level that the bid has reached. Without a quote, the first tick decides."""
    assert alert.symbol is not None
    assert alert.price is not None
    price = float(alert.price)
    for quote in get_quotes([get_instrument(alert.symbol).symbol]):
        bid = quote["bid"]
        if bid >= price if alert.condition is Condition.ABOVE else bid <= price:
            raise RefusalError(
                "level_already_passed",
                f"The bid {bid} is already at or {alert.condition} price {price}.",
                details={"bid": bid},
            )


def check_move(alert: Alert) -> None:
    """Refuse a move that the bid has made, judged by the M1 candles that overlap the window."""
    assert alert.symbol is not None
    assert alert.pips is not None
    assert alert.window_minutes is not None
    instrument = get_instrument(alert.symbol)
    candle_count = alert.window_minutes + 1
    cutoff = get_utc_now() - timedelta(minutes=candle_count)
    latest_candles = list_latest_candles([alert.symbol], [Frame.M1], candle_count)
    candles = [candle for candle in latest_candles if candle.t > cutoff]
    if not candles:
        return
    bid = next((quote["bid"] for quote in get_quotes([alert.symbol])), candles[-1].c)
    high, low = max(candle.h for candle in candles), min(candle.l for candle in candles)
    distance = abs(measure_move(bid, high, low))
    if distance >= float(alert.pips * instrument.pip_size) - PRICE_TOLERANCE:
        pips = convert_to_pips(distance, instrument)
        raise RefusalError(
            "move_already_reached",
            f"The bid has moved {pips} pips in windowMinutes {alert.window_minutes}.",
            details={"pips": pips},
        )


def get_timed_event(alert: Alert) -> EconomicEvent:
    event = db.session.get(EconomicEvent, alert.event_id)
    if event is None:
        raise NotFoundError("Event", alert.event_id)
    if event.cancelled:
        raise RefusalError("event_cancelled", f"Event {event.id} is cancelled.")
    if event.all_day:
        raise RefusalError("event_has_no_time", f"Event {event.id} lasts all day.")
    return event


def get_wide_pips(symbol: str) -> float:
    usual_spreads = list_usual_spreads([get_instrument(symbol)])
    if not usual_spreads:
        raise RefusalError("no_usual_spread", f"Too few spreads of {symbol} are stored.")
    return usual_spreads[0].wide_pips


def check_spread(alert: Alert) -> None:
    event = get_timed_event(alert)
    if event.time + SPREAD_ALERT_LIFETIME <= get_utc_now():
        raise RefusalError("spread_alert_expired", f"Event {event.id} was over an hour ago.")


def check_event(alert: Alert) -> None:
    """Refuse a reminder unless it repeats, or its lead time or its figure is still ahead."""
    if alert.repeats and db.session.get(EconomicEvent, alert.event_id) is not None:
        return
    event = get_timed_event(alert)
    time_left = event.time - get_utc_now()
    if alert.sends_figure and event.actual is None and time_left > -FIGURE_TIMEOUT:
        return
    if alert.lead_minutes is None:
        raise RefusalError("event_released", f"Event {event.id} has already been released.")
    if time_left <= timedelta(minutes=alert.lead_minutes):
        raise RefusalError(
            "reminder_time_passed",
            f"Event {event.id} is less than leadMinutes {alert.lead_minutes} away.",
        )


ACTIVATION_CHECKS = {
    AlertType.PRICE: check_level,
    AlertType.MOVE: check_move,
    AlertType.SPREAD: check_spread,
    AlertType.EVENT: check_event,
}


def check_alert(alert: Alert) -> None:
    is_reminder = alert.type in (AlertType.EVENT, AlertType.PORTFOLIO)
    if is_reminder and alert.lead_minutes is None and not alert.sends_figure:
        raise RefusalError("invalid_input", "A reminder needs leadMinutes or sendsFigure.")
    if alert.type is AlertType.NEWS and not (alert.symbols or alert.keyword):
        raise RefusalError("invalid_input", "A news alert needs symbols or keyword.")
    if alert.active and (check_activation := ACTIVATION_CHECKS.get(alert.type)):
        check_activation(alert)
