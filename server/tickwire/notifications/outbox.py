"""Queues pushes and mails in the caller's transaction, in each recipient's language."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import sqlalchemy as sa
from flask_babel import LazyString, force_locale

from tickwire.auth.models import User
from tickwire.core.bulk import insert_rows, match_ids
from tickwire.core.database import db, get_utc_now
from tickwire.core.languages import Language
from tickwire.core.tasks import enqueue_after_commit
from tickwire.notifications.inbox import publish_unread_counts
from tickwire.notifications.models import Channel, InboxEntry, Notification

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


def render_messages(messages: Sequence[Message]) -> list[dict[str, object]]:
    """Return each message's columns. Texts that messages share are translated once a language."""
    is_recipient = match_ids(User.id, {message.user_id for message in messages})
    languages = dict(
        db.session.execute(sa.select(User.id, User.language).where(is_recipient)).all()
    )
    # Keyed by identity, since hashing a LazyString translates it.
    translations: dict[tuple[int, int, Language], dict[str, object]] = {}
    contents = []
    for message in messages:
        language = languages[message.user_id]
        key = (id(message.title), id(message.body), language)
        if key not in translations:
            with force_locale(language):
                translations[key] = {"title": str(message.title), "body": str(message.body)}
        columns = {"user_id": message.user_id, "link": message.link, "created_at": get_utc_now()}
        contents.append(translations[key] | columns)
    return contents


def queue_messages(messages: Sequence[Message], channels: Sequence[Channel]) -> None:
    """Add one outbox row for each message and channel, and an inbox entry for each push."""
    if not messages:
        return
    default_expiry = get_utc_now() + DEFAULT_TIME_TO_LIVE
    contents = render_messages(messages)
    rows = [
        content
        | {
            "id": uuid.uuid4(),
            "channel": channel,
            "calendar_attachment": message.calendar_attachment,
            "expires_at": message.expires_at or default_expiry,
        }
        for message, content in zip(messages, contents, strict=True)
        for channel in channels
    ]
    insert_rows(Notification, rows)
    if Channel.PUSH in channels:
        insert_rows(InboxEntry, [content | {"id": uuid.uuid4()} for content in contents])
        publish_unread_counts({message.user_id for message in messages})
    for channel in channels:
        enqueue_after_commit(DELIVERY_TASKS[channel])
