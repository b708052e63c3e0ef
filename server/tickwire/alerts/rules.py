"""Validates an alert before it is stored or activated."""

from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

from tickwire.alerts.models import Alert, AlertType, Condition
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.market.instruments import get_instrument
from tickwire.market.quote_cache import get_quotes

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


def check_event(alert: Alert) -> None:
    """Refuse a reminder unless its lead time or its figure is still ahead."""
    event = db.session.get(EconomicEvent, alert.event_id)
    if event is None:
        raise NotFoundError("Event", alert.event_id)
    if event.cancelled:
        raise RefusalError("event_cancelled", f"Event {event.id} is cancelled.")
    if event.all_day:
        raise RefusalError("event_has_no_time", f"Event {event.id} lasts all day.")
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


def check_alert(alert: Alert) -> None:
    if alert.type is not AlertType.PRICE and alert.lead_minutes is None and not alert.sends_figure:
        raise RefusalError("invalid_input", "A reminder needs leadMinutes or sendsFigure.")
    if alert.active and alert.type is AlertType.PRICE:
        check_level(alert)
    if alert.active and alert.type is AlertType.EVENT:
        check_event(alert)
