from functools import partial

import pytest

from tests.verification.support import (
    PDF,
    approve_file,
    get_refusal_reason,
    get_statuses,
    list_notifications,
    put_profile,
    submit_file,
    upload_file,
)
from tickwire.deletion.erasure import erase_app_data
from tickwire.verification.models import DocumentKind
from tickwire.verification.review import get_submitted_document, revoke_approval
from tickwire.verification.steps import get_missing_steps
from tickwire.verification.storage import delete_due_files, read_file
from tickwire_dev.verification.clients import create_verified_user, submit_specimen

REASON = "The name is misspelled."


@pytest.fixture
def approved_id(client):
    return approve_file(client, submit_file(client, "identity")).id


@pytest.mark.parametrize(
    ("change", "expected_steps"),
    [
        ({"dob": "1990-01-16"}, ["identity"]),
        ({"lastName": "Klient"}, ["identity", "address"]),
        ({"phone": "020 7946 0001"}, []),
    ],
)
def test_correction_withdraws_the_proofs_of_the_changed_fields(client, change, expected_steps):
    create_verified_user(client.user.email)

    put_profile(client, **change, replaceIdentity=True)

    assert get_missing_steps(client.user.id) == expected_steps


def test_correction_withdraws_a_proof_under_review(client):
    submit_file(client, "identity")

    put_profile(client, lastName="Klient", replaceIdentity=True)

    assert get_statuses(client) == {}


def test_new_proof_is_approved_against_the_corrected_name(client, approved_id):
    put_profile(client, lastName="Klient", replaceIdentity=True)

    document = approve_file(client, submit_specimen(client.user.id, DocumentKind.IDENTITY).id)

    assert document.approved_profile["last_name"] == "Klient"
    assert get_submitted_document(approved_id).approved_profile["last_name"] == "Client"


def test_repeated_correction_keeps_the_new_proof(client, approved_id):
    put_profile(client, lastName="Klient", replaceIdentity=True)
    submit_specimen(client.user.id, DocumentKind.IDENTITY)

    put_profile(client, lastName="Klient", replaceIdentity=True)

    assert get_statuses(client) == {"identity": "under_review"}


def test_revoked_identity_is_a_missing_step(client, approved_id):
    revoke_approval(approved_id, REASON)

    assert "identity" in get_missing_steps(client.user.id)


def test_revocation_unlocks_the_name(client, approved_id):
    revoke_approval(approved_id, REASON)

    assert put_profile(client, lastName="Klient").status_code == 200


def test_revocation_sends_its_reason_by_push_and_mail(approved_id):
    revoke_approval(approved_id, REASON)

    channels = [message.channel for message in list_notifications() if REASON in message.body]
    assert sorted(channels) == ["mail", "push"]


def test_revoked_document_is_kept_after_its_replacement(client, approved_id):
    revoke_approval(approved_id, REASON)

    upload_file(client, kind="identity")
    delete_due_files()

    assert get_statuses(client) == {"identity": "uploaded"}
    assert read_file(approved_id) == PDF


def test_revoked_document_is_retained_when_the_app_data_is_erased(client, approved_id):
    revoke_approval(approved_id, REASON)

    erase_app_data(client.user.id)

    assert get_submitted_document(approved_id).reason == REASON


def test_second_revocation_is_refused(approved_id):
    revoke_approval(approved_id, REASON)

    assert get_refusal_reason(partial(revoke_approval, approved_id, REASON)) == "invalid_state"


def test_superseded_document_cannot_be_revoked(client, approved_id):
    put_profile(client, lastName="Klient", replaceIdentity=True)

    assert get_refusal_reason(partial(revoke_approval, approved_id, REASON)) == "invalid_state"
