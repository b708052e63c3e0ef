"""Delivers outbox rows at least once, and then deletes them."""

import logging
import uuid
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta

import sqlalchemy as sa

from tickwire.auth.models import User
from tickwire.core.bulk import match_ids
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError
from tickwire.core.sweeps import Sweep
from tickwire.gateways.container import get_gateways
from tickwire.gateways.mailer import Mail
from tickwire.gateways.push_service import MAX_PUSHES_PER_REQUEST, Push, PushOutcome
from tickwire.notifications.devices import delete_tokens, list_devices_by_user
from tickwire.notifications.models import Channel, Notification

logger = logging.getLogger(__name__)

PUSH_SWEEP = Sweep(Notification, Notification.channel == Channel.PUSH)
# The lease exceeds a slow SMTP session, each command of which has its own timeout.
MAIL_SWEEP = Sweep(
    Notification,
    Notification.channel == Channel.MAIL,
    retry_delays=[timedelta(minutes=minutes) for minutes in (1, 2, 5)],
)


@atomic()
def delete_notifications(notification_ids: Collection[uuid.UUID]) -> None:
    statement = sa.delete(Notification).where(match_ids(Notification.id, notification_ids))
    db.session.execute(statement.execution_options(synchronize_session=False))


@atomic()
def create_pushes(notifications: Sequence[Notification]) -> list[Push]:
    """Return a push for each unexpired notification and each device that still awaits it."""
    now = get_utc_now()
    unexpired_rows = [row for row in notifications if row.expires_at > now]
    if expired_count := len(notifications) - len(unexpired_rows):
        logger.warning("%d pushes expired undelivered.", expired_count)
    devices_by_user = list_devices_by_user({row.user_id for row in unexpired_rows})
    return [
        Push(row.id, token, platform, row.title, row.body, row.link, row.expires_at)
        for row in unexpired_rows
        for token, platform in devices_by_user[row.user_id]
        if token not in row.completed_tokens
    ]


@atomic()
def record_outcomes(notification_ids: set[uuid.UUID], outcomes: dict[Push, PushOutcome]) -> None:
    """Keep a notification only for the tokens that had a temporary error."""
    retry_ids = set()
    completed_tokens = defaultdict(list)
    for push, outcome in outcomes.items():
        if outcome is PushOutcome.TEMPORARY_ERROR:
            retry_ids.add(push.notification_id)
        else:
            completed_tokens[push.notification_id].append(push.token)
    for notification_id in retry_ids & completed_tokens.keys():
        all_tokens = Notification.completed_tokens + completed_tokens[notification_id]
        statement = sa.update(Notification).filter_by(id=notification_id)
        db.session.execute(statement.values(completed_tokens=all_tokens))
    delete_notifications(notification_ids - retry_ids)
    delete_tokens({push.token for push in outcomes if outcomes[push] is PushOutcome.DEAD_TOKEN})


def send_pushes(notifications: Sequence[Notification]) -> None:
    outcomes = get_gateways().push_service.send_pushes(create_pushes(notifications))
    record_outcomes({notification.id for notification in notifications}, outcomes)


def send_mail(notification: Notification) -> None:
    with atomic():
        recipient = db.session.scalar(sa.select(User.email).filter_by(id=notification.user_id))
    if notification.expires_at <= get_utc_now():
        logger.warning("Mail %s expired undelivered.", notification.id)
    elif recipient:
        content = (notification.title, notification.body, notification.calendar_attachment)
        try:
            get_gateways().mailer.send_mail(Mail(notification.id, recipient, *content))
        except GatewayRefusedError as error:
            logger.warning("Mail %s was dropped: %s.", notification.id, error.reason)
    delete_notifications([notification.id])


def deliver_pushes() -> None:
    PUSH_SWEEP.handle_batches(send_pushes, MAX_PUSHES_PER_REQUEST)


def deliver_mails() -> None:
    MAIL_SWEEP.handle_rows(send_mail)
