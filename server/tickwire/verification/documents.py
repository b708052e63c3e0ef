"""Uploads, submits and withdraws a client's documents. Every change holds `lock_user`."""

import unicodedata
import uuid
from datetime import timedelta
from http import HTTPStatus

from tickwire.auth.service import lock_user
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.realtime.bus import publish_user_change
from tickwire.verification import storage
from tickwire.verification.inspection import sanitize_file
from tickwire.verification.models import Document, DocumentKind, DocumentStatus, FileDeletion
from tickwire.verification.steps import find_profile, get_current_documents

RESOURCE = "documents"
LOCKED_STATUSES = (DocumentStatus.UNDER_REVIEW, DocumentStatus.APPROVED)
MAX_FILE_NAME_LENGTH = 100
UNFINISHED_UPLOAD_LIFETIME = timedelta(hours=1)


def get_own_document(user_id: uuid.UUID, document_id: uuid.UUID) -> Document:
    for document in get_current_documents(user_id).values():
        if document.id == document_id:
            return document
    raise NotFoundError("Document", document_id)


def upload_document(
    user_id: uuid.UUID, kind: DocumentKind, file_name: str, content: bytes
) -> Document:
    """Store a file as the user's document of `kind`, replacing an uploaded or rejected one."""
    file = sanitize_file(content)
    # Committed before the write, so that a crash or a refusal below leaves no orphaned file.
    with atomic():
        deletion = schedule_file_deletion(uuid.uuid4(), UNFINISHED_UPLOAD_LIFETIME)
    storage.write_file(deletion.document_id, file.content)

    with atomic():
        lock_user(user_id)
        if previous_document := get_current_documents(user_id).get(kind):
            check_replaceable(previous_document)
            withdraw_document(previous_document)
        document = Document(
            id=deletion.document_id,
            user_id=user_id,
            kind=kind,
            file_name=clean_file_name(file_name),
            mime=file.mime,
            size_bytes=len(file.content),
        )
        db.session.add(document)
        db.session.delete(deletion)
        publish_user_change(user_id, RESOURCE)
    return document


def clean_file_name(file_name: str) -> str:
    """Remove control characters, which could hide or reorder the displayed extension."""
    characters = [character for character in file_name if unicodedata.category(character)[0] != "C"]
    return "".join(characters)[-MAX_FILE_NAME_LENGTH:]


def check_replaceable(document: Document) -> None:
    if document.status in LOCKED_STATUSES:
        raise RefusalError(
            "document_locked",
            f"The {document.kind} document is {document.status} and cannot be replaced.",
            status=HTTPStatus.CONFLICT,
        )


@atomic()
def submit_document(user_id: uuid.UUID, document_id: uuid.UUID) -> Document:
    """Send an uploaded document for review. Repeating the call changes nothing."""
    lock_user(user_id)
    document = get_own_document(user_id, document_id)
    if document.status == DocumentStatus.UPLOADED:
        if find_profile(user_id) is None:
            raise RefusalError(
                "profile_incomplete", "A document is reviewed against the profile; save it first."
            )
        document.status = DocumentStatus.UNDER_REVIEW
        document.submitted_at = get_utc_now()
        publish_user_change(user_id, RESOURCE, "profile")
    return document


def withdraw_document(document: Document) -> None:
    """Stop using `document`. It is kept as a record if it was ever approved."""
    if document.status == DocumentStatus.APPROVED or document.revoked_at:
        document.superseded_at = get_utc_now()
        db.session.flush()
    else:
        discard_document(document)


def discard_document(document: Document) -> None:
    """Delete the row and schedule the deletion of its file."""
    schedule_file_deletion(document.id, timedelta())
    db.session.delete(document)
    db.session.flush()


def schedule_file_deletion(document_id: uuid.UUID, delay: timedelta) -> FileDeletion:
    deletion = FileDeletion(document_id=document_id, next_attempt_at=get_utc_now() + delay)
    db.session.add(deletion)
    return deletion
