from datetime import timedelta

import sqlalchemy as sa

from tickwire.core.database import atomic, db, get_utc_now
from tickwire.economic_calendar.importing import import_calendar
from tickwire.economic_calendar.models import EconomicEvent
from tickwire_dev.economic_calendar.replies import FREQUENT_LIFETIME, SOURCE_NAME, render_reply
from tickwire_dev.environment import DevEnvironment

SEED_HISTORY = timedelta(days=372)


def withdraw_old_frequent_releases() -> None:
    """Cancel the frequent releases of earlier runs, which the source no longer lists."""
    db.session.execute(
        sa.update(EconomicEvent)
        .where(
            EconomicEvent.source == SOURCE_NAME,
            EconomicEvent.external_id.startswith("frequent "),
            EconomicEvent.time < get_utc_now() - FREQUENT_LIFETIME,
        )
        .values(cancelled=True)
    )


@atomic()
def seed_data(environment: DevEnvironment) -> None:
    withdraw_old_frequent_releases()
    import_calendar(render_reply(get_utc_now(), SEED_HISTORY), SOURCE_NAME)
