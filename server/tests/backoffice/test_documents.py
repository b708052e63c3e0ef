import io
from dataclasses import replace

import pytest
from PIL import ExifTags, Image

from tests.backoffice.support import get_text, list_staff_actions, list_staff_entries
from tests.support import run_concurrently
from tickwire.verification.documents import submit_document, upload_document
from tickwire.verification.models import DocumentKind
from tickwire.verification.profiles import save_profile
from tickwire_dev.verification.clients import TEST_DETAILS, draw_specimen, submit_specimen


@pytest.fixture
def path(client):
    """The console's path of a proof of identity that is under review."""
    return f"/documents/{submit_specimen(client.user.id, DocumentKind.IDENTITY).id}"


@pytest.fixture
def approved_path(console, path):
    console.post(f"{path}/approve", profile_revision=1)
    return path


def get_document(client):
    (document,) = client.get("/documents").json["items"]
    return document


def test_queue_is_oldest_first(console, path, other_client):
    submit_specimen(other_client.user.id, DocumentKind.ADDRESS)

    text = get_text(console.get("/documents/"))

    assert text.index("client@example.test") < text.index("other@example.test")


def test_overview_counts_the_queue(console, path):
    assert "1 case is waiting" in get_text(console.get("/"))


def test_page_shows_the_file_beside_the_profile(console, path):
    response = console.get(path)

    assert "Name Test Client Date of birth 15 Jan 1990" in get_text(response)
    assert f'src="/backoffice{path}/file"' in response.text


def test_file_is_audited_and_not_cached(console, client, path):
    response = console.get(f"{path}/file")

    assert (response.mimetype, response.headers["Cache-Control"]) == ("image/jpeg", "no-store")
    (entry,) = list_staff_entries()
    assert (entry.action, entry.client_id) == ("document_viewed", client.user.id)


def test_reviewer_sees_a_rotated_photo_upright(console, client):
    exif, photo = Image.Exif(), io.BytesIO()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (800, 600)).save(photo, "JPEG", exif=exif)
    save_profile(client.user.id, TEST_DETAILS)
    document = upload_document(client.user.id, DocumentKind.IDENTITY, "id.jpg", photo.getvalue())
    submit_document(client.user.id, document.id)

    response = console.get(f"/documents/{document.id}/file")

    assert Image.open(io.BytesIO(response.data)).size == (600, 800)


def test_file_that_was_not_sent_is_hidden(console, client):
    kind = DocumentKind.IDENTITY
    document = upload_document(client.user.id, kind, "id.jpg", draw_specimen(kind))

    assert console.get(f"/documents/{document.id}/file").status_code == 404


def test_approval_commits_with_its_audit_entry(console, client, path):
    console.post(f"{path}/approve", profile_revision=1)

    assert get_document(client)["status"] == "approved"
    assert list_staff_actions() == ["document_approved"]


def test_client_reads_the_rejection_reason(console, client, path):
    console.post(f"{path}/reject", profile_revision=1, reason="Expired.")

    assert get_document(client)["reason"] == "Expired."


def test_rejection_needs_a_reason(console, client, path):
    response = console.post(f"{path}/reject", profile_revision=1, reason="  ")

    assert "Tell the client what to correct." in get_text(response)
    assert get_document(client)["status"] == "under_review"


def test_refusal_keeps_the_reason_and_leaves_no_audit_entry(console, client, path):
    save_profile(client.user.id, replace(TEST_DETAILS, city="Leeds"))

    response = console.post(f"{path}/reject", profile_revision=1, reason="Typed reason")

    assert "The client changed their profile" in get_text(response)
    assert "Typed reason</textarea>" in response.text
    assert list_staff_actions() == []


def test_staff_cannot_decide_their_own_document(create_console, client, path):
    console = create_console(client.user.email)

    response = console.post(f"{path}/approve", profile_revision=1)

    assert "This is your own case" in get_text(response)
    assert get_document(client)["status"] == "under_review"


def test_concurrent_decisions_audit_only_the_committed_one(
    app, console, create_console, client, path
):
    colleague = create_console("colleague@example.test")

    run_concurrently(
        app,
        [
            lambda: console.post(f"{path}/approve", profile_revision=1),
            lambda: colleague.post(f"{path}/reject", profile_revision=1, reason="Expired."),
        ],
    )

    assert list_staff_actions() == [f"document_{get_document(client)['status']}"]


def test_approved_document_offers_revocation(console, approved_path):
    assert f'action="/backoffice{approved_path}/revoke"' in console.get(approved_path).text


def test_revocation_commits_with_its_audit_entry(console, client, approved_path):
    console.post(f"{approved_path}/revoke", reason="Misspelled.")

    document = get_document(client)
    assert (document["status"], document["reason"]) == ("rejected", "Misspelled.")
    assert set(list_staff_actions()) == {"document_approved", "document_revoked"}


def test_revocation_needs_a_reason(console, client, approved_path):
    response = console.post(f"{approved_path}/revoke", reason=" ")

    assert "Tell the client what to correct." in get_text(response)
    assert get_document(client)["status"] == "approved"


def test_new_proof_shows_the_previously_approved_details(console, client, approved_path):
    save_profile(client.user.id, replace(TEST_DETAILS, last_name="Klient"), replace_identity=True)
    document = submit_specimen(client.user.id, DocumentKind.IDENTITY)

    text = get_text(console.get(f"/documents/{document.id}"))

    assert "Name Test Client" in text.partition("Previously approved as")[2]
