from datetime import UTC, datetime

from tickwire.alerts.models import Alert, AlertType, Condition
from tickwire.alerts.monitor import PriceAlertMonitor
from tickwire.database import db
from tickwire.gateways.quote_source import Tick


def test_alert_fires_at_the_time_of_the_tick(client):
    monitor = PriceAlertMonitor()
    monitor.synchronize()
    alert = Alert(
        user_id=client.user.id,
        type=AlertType.PRICE,
        symbol="EUR/USD",
        condition=Condition.ABOVE,
        price=1.1,
    )
    db.session.add(alert)
    db.session.commit()
    monitor.synchronize()
    time = datetime(2026, 3, 6, tzinfo=UTC)

    monitor.check_tick(Tick("EUR/USD", time, 1.2, 1.2))
    monitor.synchronize()

    db.session.refresh(alert)
    assert (alert.active, alert.fired_at) == (False, time)
