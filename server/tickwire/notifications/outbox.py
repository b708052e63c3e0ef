"""Queues pushes and mails in the caller's transaction, in each recipient's language."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import sqlalchemy as sa
from flask_babel import LazyString, force_locale

from tickwire.auth.models import User
from tickwire.core.database import db, get_utc_now
from tickwire.core.tasks import enqueue_after_commit
from tickwire.notifications.inbox import INBOX_RESOURCE
from tickwire.notifications.models import Channel, InboxEntry, Notification
from tickwire.realtime.bus import create_user_change, publish_after_commit

DELIVERY_TASKS = {
    Channel.PUSH: "deliver_pushes",
    Channel.MAIL: "deliver_mails",
}
DEFAULT_TIME_TO_LIVE = timedelta(days=3)


@dataclass(frozen=True)
class Message:
    """A push or mail. Its text comes from `lazy_gettext`, and a tap opens the route `link`."""

    user_id: uuid.UUID
    title: LazyString | str
    body: LazyString | str
    link: str
    calendar_attachment: str | None = None
    expires_at: datetime | None = None


def queue_messages(messages: Sequence[Message], channels: Sequence[Channel]) -> None:
    """Add one outbox row for each message and channel, and an inbox entry for each push."""
    if not messages:
        return
    user_ids = {message.user_id for message in messages}
    statement = sa.select(User.id, User.language).where(User.id.in_(user_ids))
    languages = dict(db.session.execute(statement).all())
    default_expiry = get_utc_now() + DEFAULT_TIME_TO_LIVE
    contents, rows = [], []
    for message in messages:
        with force_locale(languages[message.user_id]):
            content = {
                "user_id": message.user_id,
                "title": str(message.title),
                "body": str(message.body),
                "link": message.link,
            }
        delivery = {
            "calendar_attachment": message.calendar_attachment,
            "expires_at": message.expires_at or default_expiry,
        }
        contents.append(content)
        rows += [{**content, **delivery, "channel": channel} for channel in channels]
    db.session.execute(sa.insert(Notification), rows)
    if Channel.PUSH in channels:
        db.session.execute(sa.insert(InboxEntry), contents)
        publish_after_commit([create_user_change(user_id, INBOX_RESOURCE) for user_id in user_ids])
    for channel in channels:
        enqueue_after_commit(DELIVERY_TASKS[channel])
