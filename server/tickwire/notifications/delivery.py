"""Delivers outbox rows at least once: a row stays locked while it is sent, then is deleted."""

import logging
import uuid
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta

import sqlalchemy as sa

from tickwire.auth.models import User
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError
from tickwire.gateways.container import get_gateways
from tickwire.gateways.mailer import Mail
from tickwire.gateways.push_service import MAX_PUSHES_PER_REQUEST, Push, PushOutcome
from tickwire.notifications.devices import delete_tokens, list_devices_by_user
from tickwire.notifications.models import Channel, Notification

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_SECONDS = 300


@dataclass(frozen=True)
class Transport:
    """`send_batch` returns the ids to retry.

    At most `concurrency` batches are in flight over all workers, so that a slow gateway cannot
    occupy the threads that the other channel and other tasks need.
    """

    send_batch: Callable[[Sequence[Notification]], set[uuid.UUID]]
    batch_size: int
    concurrency: int


def send_pushes(notifications: Sequence[Notification]) -> set[uuid.UUID]:
    devices_by_user = list_devices_by_user({item.user_id for item in notifications})
    pushes = [
        Push(item.id, device.token, device.platform, item.title, item.body, item.link)
        for item in notifications
        for device in devices_by_user[item.user_id]
    ]
    results = list(zip(pushes, get_gateways().push_service.send_pushes(pushes), strict=True))
    delete_tokens({push.token for push, outcome in results if outcome is PushOutcome.DEAD_TOKEN})
    return {push.notification_id for push, outcome in results if outcome is PushOutcome.FAILED}


def send_mails(notifications: Sequence[Notification]) -> set[uuid.UUID]:
    for item in notifications:
        recipient = db.session.get_one(User, item.user_id).email
        try:
            get_gateways().mailer.send_mail(
                Mail(item.id, recipient, item.title, item.body, item.calendar_attachment)
            )
        except GatewayRefusedError as error:
            logger.warning("Mail %s was dropped: %s.", item.id, error.reason)
    return set()


TRANSPORTS = {
    Channel.PUSH: Transport(send_pushes, batch_size=MAX_PUSHES_PER_REQUEST, concurrency=4),
    Channel.MAIL: Transport(send_mails, batch_size=1, concurrency=1),
}


def acquire_delivery_slot(channel: Channel) -> bool:
    """Take one of the channel's advisory locks until the transaction ends."""
    lock_class = sa.func.hashtext(f"notifications:{channel}")
    return any(
        db.session.scalar(sa.select(sa.func.pg_try_advisory_xact_lock(lock_class, slot)))
        for slot in range(TRANSPORTS[channel].concurrency)
    )


def lock_due_notifications(channel: Channel) -> Sequence[Notification]:
    statement = (
        sa.select(Notification)
        .where(Notification.channel == channel, Notification.next_attempt_at <= get_utc_now())
        .order_by(Notification.next_attempt_at)
        .limit(TRANSPORTS[channel].batch_size)
        .with_for_update(skip_locked=True)
    )
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def schedule_retry(notification: Notification) -> None:
    notification.attempt_count += 1
    delay_seconds = min(2**notification.attempt_count, MAX_RETRY_DELAY_SECONDS)
    notification.next_attempt_at = get_utc_now() + timedelta(seconds=delay_seconds)


def deliver_batch(channel: Channel, notifications: Sequence[Notification]) -> bool:
    """Return False if the gateway is unavailable."""
    unexpired_notifications = [item for item in notifications if item.expires_at > get_utc_now()]
    if expired_count := len(notifications) - len(unexpired_notifications):
        logger.warning("%d %s notifications expired undelivered.", expired_count, channel)
    is_available = True
    try:
        retry_ids = TRANSPORTS[channel].send_batch(unexpired_notifications)
    except GatewayUnavailableError as error:
        logger.warning("%s", error)
        is_available, retry_ids = False, {item.id for item in unexpired_notifications}
    for notification in notifications:
        if notification.id in retry_ids:
            schedule_retry(notification)
    finished_ids = {item.id for item in notifications} - retry_ids
    db.session.execute(sa.delete(Notification).where(Notification.id.in_(finished_ids)))
    db.session.commit()
    return is_available


def deliver_notifications(channel: Channel) -> None:
    """Deliver batches until none is due, all slots are taken, or the gateway is unavailable."""
    while acquire_delivery_slot(channel) and (notifications := lock_due_notifications(channel)):
        if not deliver_batch(channel, notifications):
            break
    db.session.rollback()
