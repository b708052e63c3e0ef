import threading
import time
import uuid
from functools import partial

import pytest

from tests.support import capture_room_events, run_concurrently
from tests.verification.support import (
    approve_file,
    download_file,
    get_refusal_reason,
    get_statuses,
    list_notifications,
    put_profile,
    reject_file,
    submit_file,
    upload_file,
)
from tickwire.core.database import atomic
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.verification.review import (
    approve_document,
    fetch_review_queue,
    get_submitted_document,
)


def test_upload_is_hidden_from_reviewers_until_it_is_sent(client):
    document_id = uuid.UUID(upload_file(client).json["id"])

    assert fetch_review_queue().items == []
    with pytest.raises(NotFoundError):
        get_submitted_document(document_id)


def test_sending_needs_a_profile(client):
    response = client.post(f"/documents/{upload_file(client).json['id']}/submit")

    assert response.json["reason"] == "profile_incomplete"


def test_queue_is_oldest_first_and_a_repeated_submission_keeps_its_position(client, other_client):
    document_ids = [submit_file(client), submit_file(other_client)]

    client.post(f"/documents/{document_ids[0]}/submit")

    first_page = fetch_review_queue(limit=1)
    items = [*first_page.items, *fetch_review_queue(cursor=first_page.next_cursor).items]
    assert [document.id for document in items] == document_ids


def test_another_user_cannot_read_a_document(client, other_client):
    assert download_file(other_client, upload_file(client).json["id"]).status_code == 404


def test_another_user_cannot_submit_a_document(client, other_client):
    put_profile(other_client)

    response = other_client.post(f"/documents/{upload_file(client).json['id']}/submit")

    assert response.status_code == 404


def test_guest_cannot_read_a_document(client, guest):
    assert download_file(guest, upload_file(client).json["id"]).status_code == 401


def test_document_under_review_cannot_be_replaced(client):
    submit_file(client)

    assert upload_file(client).json["reason"] == "document_locked"


def test_approved_document_cannot_be_replaced(client):
    approve_file(client, submit_file(client))

    assert upload_file(client).json["reason"] == "document_locked"


def test_client_sees_the_rejection_reason(client):
    reject_file(client, submit_file(client), " 100% blurred ")

    (item,) = client.get("/documents").json["items"]
    assert (item["status"], item["reason"]) == ("rejected", "100% blurred")


def test_push_and_mail_contain_the_rejection_reason(client):
    reject_file(client, submit_file(client), "100% blurred")

    assert ["100% blurred" in message.body for message in list_notifications()] == [True, True]


@pytest.mark.parametrize("reason", ["", " \n", "x" * 501])
def test_rejection_needs_a_reason(client, reason):
    with pytest.raises(RefusalError, match="reason"):
        reject_file(client, submit_file(client), reason)


def test_replacing_a_rejected_document_resets_it_to_uploaded(client):
    reject_file(client, submit_file(client))

    upload_file(client)

    (item,) = client.get("/documents").json["items"]
    assert (item["status"], item["reason"]) == ("uploaded", None)


@pytest.mark.parametrize("decide", [approve_file, reject_file])
def test_decision_queues_a_push_and_a_mail(client, decide):
    decide(client, submit_file(client))

    assert sorted(notification.channel for notification in list_notifications()) == ["mail", "push"]


def test_decision_publishes_a_change_event(client):
    document_id = submit_file(client)

    with capture_room_events() as events:
        approve_file(client, document_id)

    assert (f"user:{client.user.id}", "changed", {"resource": "documents"}) in events


def test_decision_on_a_replaced_file_is_refused(client):
    first_id = submit_file(client)
    reject_file(client, first_id)
    submit_file(client)

    assert get_refusal_reason(partial(approve_file, client, first_id)) == "not_found"
    assert get_statuses(client) == {"address": "under_review"}


def test_decision_on_a_changed_profile_is_refused(client):
    document_id = submit_file(client, "identity")
    put_profile(client, country="IE")

    approve = partial(approve_document, document_id, profile_revision=1)

    assert get_refusal_reason(approve) == "profile_changed"


def test_one_of_two_simultaneous_decisions_succeeds(app, client):
    document_id = submit_file(client)
    decisions = [partial(decide, client, document_id) for decide in (approve_file, reject_file)]

    reasons = run_concurrently(
        app, [partial(get_refusal_reason, decision) for decision in decisions]
    )

    assert set(reasons) == {None, "already_decided"}
    assert len(list_notifications()) == 2


def test_address_change_during_an_approval_supersedes_the_document(app, client):
    document_id = submit_file(client)
    approval_written = threading.Event()

    @atomic()
    def approve_with_delayed_commit():
        approve_document(document_id, profile_revision=1)
        approval_written.set()
        time.sleep(0.5)

    def change_address():
        approval_written.wait(timeout=10)
        put_profile(client, city="Leeds")

    run_concurrently(app, [approve_with_delayed_commit, change_address])

    assert get_submitted_document(document_id).superseded_at is not None


def test_simultaneous_uploads_leave_one_document(app, client):
    responses = run_concurrently(app, [partial(upload_file, client)] * 4)

    assert {response.status_code for response in responses} == {201}
    assert get_statuses(client) == {"address": "uploaded"}
