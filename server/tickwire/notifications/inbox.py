"""Each user's pushes of the last 30 days, whether or not a device received them."""

import uuid
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta

import sqlalchemy as sa

from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.bulk import match_ids
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError
from tickwire.notifications.models import InboxEntry
from tickwire.realtime.bus import publish_user_change, publish_user_patches

INBOX_RETENTION = timedelta(days=30)
INBOX_RESOURCE = "notifications"


@dataclass
class InboxPage(Page[InboxEntry]):
    unread_count: int = 0


def list_entries(user_id: uuid.UUID, limit: int, cursor: str | None) -> InboxPage:
    statement = sa.select(InboxEntry).where(
        InboxEntry.user_id == user_id, InboxEntry.created_at > get_utc_now() - INBOX_RETENTION
    )
    sort_columns = [InboxEntry.created_at, InboxEntry.id]
    page = fetch_page(statement, sort_columns, limit=limit, cursor=cursor, descending=True)
    count_statement = statement.with_only_columns(sa.func.count()).where(~InboxEntry.read)
    return InboxPage(page.items, page.next_cursor, db.session.execute(count_statement).scalar_one())


def publish_unread_counts(user_ids: Collection[uuid.UUID]) -> None:
    statement = (
        sa.select(InboxEntry.user_id, sa.func.count())
        .where(
            match_ids(InboxEntry.user_id, user_ids),
            InboxEntry.created_at > get_utc_now() - INBOX_RETENTION,
            ~InboxEntry.read,
        )
        .group_by(InboxEntry.user_id)
    )
    patches = {user_id: {"unreadCount": count} for user_id, count in db.session.execute(statement)}
    publish_user_patches(INBOX_RESOURCE, patches)


@atomic()
def mark_entries_read(user_id: uuid.UUID, newest_id: uuid.UUID) -> None:
    """Mark the entry `newest_id` and the older ones, so that a later arrival stays unread."""
    newest = db.session.get(InboxEntry, newest_id)
    if newest is None or newest.user_id != user_id:
        raise NotFoundError("Notification", newest_id)
    db.session.execute(
        sa.update(InboxEntry)
        .where(
            InboxEntry.user_id == user_id,
            InboxEntry.created_at <= newest.created_at,
            ~InboxEntry.read,
        )
        .values(read=True)
    )
    publish_user_change(user_id, INBOX_RESOURCE)


@atomic()
def delete_old_inbox_entries() -> None:
    cutoff = get_utc_now() - INBOX_RETENTION
    db.session.execute(sa.delete(InboxEntry).where(InboxEntry.created_at <= cutoff))
