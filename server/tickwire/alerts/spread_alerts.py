"""Keeps the spread alerts in step with their releases."""

import sqlalchemy as sa

from tickwire.alerts.models import SPREAD_ALERT_LIFETIME, Alert, AlertType
from tickwire.alerts.service import publish_alert_changes
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent


@atomic()
def update_spread_alerts() -> None:
    """Follow a moved release, and switch off the alerts of an expired or cancelled one."""
    is_over = (
        EconomicEvent.cancelled
        | EconomicEvent.all_day
        | (EconomicEvent.time <= get_utc_now() - SPREAD_ALERT_LIFETIME)
    )
    outdated_ids = (
        sa.select(Alert.id)
        .join(Alert.event)
        .where(
            Alert.type == AlertType.SPREAD,
            Alert.active,
            is_over | (Alert.event_time != EconomicEvent.time),
        )
        .with_for_update(of=Alert, skip_locked=True)
        .correlate(None)
    )
    user_ids = db.session.scalars(
        sa.update(Alert)
        .where(Alert.id.in_(outdated_ids), Alert.event_id == EconomicEvent.id)
        .values(active=~is_over, event_time=EconomicEvent.time, revision=Alert.revision + 1)
        .returning(Alert.user_id)
        .execution_options(synchronize_session=False)
    )
    publish_alert_changes(set(user_ids))
