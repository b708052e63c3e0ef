from datetime import timedelta

import sqlalchemy as sa

from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.market.quote_cache import store_quotes
from tickwire.notifications.models import Notification


def store_bid(bid, symbol="EUR/USD"):
    time = get_utc_now().isoformat()
    store_quotes([{"symbol": symbol, "bid": bid, "ask": bid + 0.0002, "changePct": 0, "ts": time}])


def post_price_alert(client, condition="above", price=1.1, symbol="EUR/USD", **options):
    body = {"type": "price", "symbol": symbol, "condition": condition, "price": price}
    return client.post("/alerts", json=body, **options)


def post_move_alert(client, **fields):
    body = {"type": "move", "symbol": "EUR/USD", "pips": 20, "windowMinutes": 5, **fields}
    return client.post("/alerts", json=body)


def post_reminder(client, event, **fields):
    body = {"type": "event", "eventId": str(event.id), "leadMinutes": 15, **fields}
    return client.post("/alerts", json=body)


def patch_alert(client, alert, **changes):
    return client.patch(f"/alerts/{alert['id']}", json=changes)


def list_alerts(client):
    return client.get("/alerts").json["items"]


def list_notifications():
    return db.session.scalars(sa.select(Notification).order_by(Notification.created_at)).all()


def list_titles():
    return [notification.title for notification in list_notifications()]


def create_event(**values):
    defaults = {
        "time": get_utc_now() + timedelta(hours=2),
        "country": "US",
        "currency": "USD",
        "title": "Payrolls",
        "impact": 3,
        "forecast": "200K",
        "previous": "180K",
    }
    event = EconomicEvent(**defaults | values)
    db.session.add(event)
    db.session.commit()
    return event


def update_event(event, **values):
    for name, value in values.items():
        setattr(event, name, value)
    db.session.commit()
