from datetime import timedelta

import sqlalchemy as sa

from tests.notifications.support import queue_notifications, send_push
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.deletion.erasure import erase_app_data
from tickwire.notifications.inbox import delete_old_inbox_entries
from tickwire.notifications.models import Channel, InboxEntry


def get_inbox(client, **query):
    return client.get("/notifications", query_string=query).json


def list_stored_titles():
    return db.session.scalars(sa.select(InboxEntry.title)).all()


def test_user_without_a_device_has_the_push_in_the_inbox(client, other_client):
    send_push(client)

    (entry,) = get_inbox(client)["items"]

    assert (entry["title"], entry["link"], entry["read"]) == ("Title", "/chart/EURUSD", False)
    assert get_inbox(other_client) == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_mail_alone_is_not_listed(client):
    queue_notifications(client, Channel.MAIL)

    assert get_inbox(client)["items"] == []


def test_unread_count_covers_all_pages(client):
    queue_notifications(client, Channel.PUSH, count=3)

    assert get_inbox(client, limit=1)["unreadCount"] == 3


def test_reading_leaves_a_later_arrival_unread(client):
    queue_notifications(client, Channel.PUSH, count=2)
    newest_id = get_inbox(client)["items"][0]["id"]
    queue_notifications(client, Channel.PUSH)

    client.post(f"/notifications/{newest_id}/read")

    assert [entry["read"] for entry in get_inbox(client)["items"]] == [False, True, True]


def test_other_user_cannot_mark_an_entry(client, other_client):
    send_push(client)
    entry_id = get_inbox(client)["items"][0]["id"]

    response = other_client.post(f"/notifications/{entry_id}/read")

    assert (response.status_code, get_inbox(client)["unreadCount"]) == (404, 1)


def test_entry_is_kept_for_30_days(client, time_machine):
    send_push(client, title="Old")
    time_machine.move_to(get_utc_now() + timedelta(days=1))
    send_push(client, title="Recent")
    time_machine.shift(timedelta(days=29))

    unread_count = get_inbox(client)["unreadCount"]
    delete_old_inbox_entries()

    assert (unread_count, list_stored_titles()) == (1, ["Recent"])


def test_inbox_is_erased_with_the_app_data(client):
    send_push(client)

    with atomic():
        erase_app_data(client.user.id)

    assert list_stored_titles() == []
