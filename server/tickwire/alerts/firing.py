"""Commits price alerts that a tick has reached, together with their notifications."""

from collections.abc import Sequence
from typing import Any, NamedTuple

import sqlalchemy as sa
from flask_babel import lazy_gettext

from tickwire.alerts.level_index import Level
from tickwire.alerts.models import Condition
from tickwire.alerts.service import publish_alert_changes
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
    RETURNING firing.position, alerts.user_id, instruments.digits
""")


class Firing(NamedTuple):
    level: Level
    tick: Tick


def create_message(firing: Firing, alert: sa.Row[*tuple[Any, ...]]) -> Message:
    level, tick = firing
    values = {"symbol": level.symbol, "price": f"{level.price:.{alert.digits}f}"}
    if level.condition is Condition.ABOVE:
        title = lazy_gettext("%(symbol)s rose above %(price)s", **values)
    else:
        title = lazy_gettext("%(symbol)s fell below %(price)s", **values)
    bid = f"{tick.bid:.{alert.digits}f}"
    body = lazy_gettext("The bid reached %(bid)s.", bid=bid)
    return Message(alert.user_id, title, body, f"/chart/{level.symbol.replace('/', '')}")


@atomic()
def commit_firings(firings: Sequence[Firing]) -> None:
    """Deactivate and notify. An alert that was edited, deleted or fired meanwhile is skipped."""
    parameters = {
        "ids": [firing.level.alert_id for firing in firings],
        "revisions": [firing.level.revision for firing in firings],
        "times": [firing.tick.time for firing in firings],
    }
    alerts = db.session.execute(DEACTIVATE_STATEMENT, parameters).all()
    messages = [create_message(firings[alert.position - 1], alert) for alert in alerts]
    queue_messages(messages, [Channel.PUSH])
    publish_alert_changes({alert.user_id for alert in alerts})
