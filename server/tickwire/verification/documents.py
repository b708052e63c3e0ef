"""A client's own documents. Every change holds `lock_user`, as do profile changes and reviews."""

import threading
import unicodedata
import uuid
from datetime import timedelta
from http import HTTPStatus

import gevent
import sqlalchemy as sa

from tickwire.auth.service import lock_user
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import GatewayUnavailableError, NotFoundError, RefusalError
from tickwire.realtime.bus import publish_user_change
from tickwire.verification import storage
from tickwire.verification.inspection import DocumentFile, sanitize_file
from tickwire.verification.models import Document, DocumentKind, DocumentStatus, FileDeletion
from tickwire.verification.steps import find_profile, get_current_documents

RESOURCE = "documents"
LOCKED_STATUSES = (DocumentStatus.UNDER_REVIEW, DocumentStatus.APPROVED)
MAX_FILE_NAME_LENGTH = 100
UNFINISHED_UPLOAD_LIFETIME = timedelta(hours=1)
DELETION_RETRY_DELAY = timedelta(minutes=10)
DELETION_BATCH_SIZE = 100

# Decoding the largest allowed image takes about 500 MB.
decoding_semaphore = threading.BoundedSemaphore(2)


def get_own_document(user_id: uuid.UUID, document_id: uuid.UUID) -> Document:
    for document in get_current_documents(user_id).values():
        if document.id == document_id:
            return document
    raise NotFoundError("Document", document_id)


def read_document_file(document: Document) -> bytes:
    """Return the decrypted file, whose type is `document.mime`."""
    return storage.read_file(document.id)


def upload_document(
    user_id: uuid.UUID, kind: DocumentKind, file_name: str, content: bytes
) -> Document:
    """Store a file in the user's slot for `kind`, replacing an uploaded or rejected one."""
    file = sanitize_in_thread(content)
    # Committed before the write, so that a crash or a refusal below leaves no stray file.
    deletion = FileDeletion(
        document_id=uuid.uuid4(), due_at=get_utc_now() + UNFINISHED_UPLOAD_LIFETIME
    )
    db.session.add(deletion)
    db.session.commit()
    storage.write_file(deletion.document_id, file.content)

    lock_user(user_id)
    if previous_document := get_current_documents(user_id).get(kind):
        check_replaceable(previous_document)
        discard_document(previous_document)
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
    db.session.commit()
    return document


def sanitize_in_thread(content: bytes) -> DocumentFile:
    """Decode on a native thread; on the event loop it would stall every client's quotes."""

    def sanitize_or_refuse() -> DocumentFile | RefusalError:
        try:
            return sanitize_file(content)
        except RefusalError as refusal:
            return refusal  # gevent logs a traceback for each exception that a thread raises.

    with decoding_semaphore:
        result: DocumentFile | RefusalError = gevent.get_hub().threadpool.apply(sanitize_or_refuse)
    if isinstance(result, RefusalError):
        raise result
    return result


def clean_file_name(file_name: str) -> str:
    """The name is only displayed. Control characters could hide or reorder its extension."""
    characters = [each for each in file_name if not unicodedata.category(each).startswith("C")]
    return "".join(characters)[-MAX_FILE_NAME_LENGTH:]


def check_replaceable(document: Document) -> None:
    if document.status in LOCKED_STATUSES:
        raise RefusalError(
            "document_locked",
            f"The {document.kind} document is {document.status} and cannot be replaced.",
            status=HTTPStatus.CONFLICT,
        )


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
    db.session.commit()
    return document


def withdraw_document(document: Document) -> None:
    """Empty the slot of a document that no longer matches the profile. The caller commits."""
    if document.status == DocumentStatus.APPROVED:
        document.superseded_at = get_utc_now()
    else:
        discard_document(document)
    publish_user_change(document.user_id, RESOURCE)


def discard_document(document: Document) -> None:
    """Delete the row and schedule the deletion of its file. The caller commits."""
    db.session.add(FileDeletion(document_id=document.id))
    db.session.delete(document)
    db.session.flush()


def delete_due_files() -> None:
    statement = (
        sa.select(FileDeletion)
        .where(FileDeletion.due_at <= get_utc_now())
        .order_by(FileDeletion.due_at)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for deletion in db.session.scalars(statement).all():
        try:
            storage.delete_file(deletion.document_id)
        except GatewayUnavailableError:
            deletion.due_at = get_utc_now() + DELETION_RETRY_DELAY
            break
        db.session.delete(deletion)
    db.session.commit()
