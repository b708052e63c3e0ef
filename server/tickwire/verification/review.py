"""Lists the documents under review, and approves, rejects and revokes them."""

import uuid
from http import HTTPStatus

import sqlalchemy as sa
from flask_babel import LazyString, lazy_gettext
from sqlalchemy.orm import joinedload

from tickwire.auth.service import lock_user
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages
from tickwire.realtime.bus import publish_user_change
from tickwire.verification.documents import RESOURCE
from tickwire.verification.models import (
    PROVED_FIELDS,
    Document,
    DocumentKind,
    DocumentStatus,
    Profile,
)
from tickwire.verification.steps import find_profile, get_missing_steps

MAX_REASON_LENGTH = 500

APPROVAL_TITLES = {
    DocumentKind.IDENTITY: lazy_gettext("Your proof of identity is approved"),
    DocumentKind.ADDRESS: lazy_gettext("Your proof of address is approved"),
}
REJECTION_TITLES = {
    DocumentKind.IDENTITY: lazy_gettext("We need a new proof of identity"),
    DocumentKind.ADDRESS: lazy_gettext("We need a new proof of address"),
}


def select_review_queue() -> sa.Select[Document]:
    return sa.select(Document).where(Document.status == DocumentStatus.UNDER_REVIEW)


def fetch_review_queue(limit: int = DEFAULT_PAGE_SIZE, cursor: str | None = None) -> Page[Document]:
    """Return the documents under review with their users, oldest submission first."""
    statement = select_review_queue().options(joinedload(Document.user))
    return fetch_page(statement, [Document.submitted_at, Document.id], limit=limit, cursor=cursor)


def get_submitted_document(document_id: uuid.UUID) -> Document:
    """Return the document if its owner has sent it for review."""
    document = db.session.get(Document, document_id, populate_existing=True)
    if document is None or document.status == DocumentStatus.UPLOADED:
        raise NotFoundError("Document", document_id)
    return document


def find_previous_approval(document: Document) -> Document | None:
    """Return the client's last document of the same kind that was approved before this one."""
    return db.session.scalar(
        sa.select(Document)
        .filter_by(user_id=document.user_id, kind=document.kind)
        .where(Document.superseded_at.is_not(None), Document.created_at < document.created_at)
        .order_by(Document.created_at.desc())
        .limit(1)
    )


@atomic()
def approve_document(document_id: uuid.UUID, *, profile_revision: int) -> Document:
    """Approve the document against the `Profile.revision` that the reviewer saw."""
    document, profile = lock_for_decision(document_id, profile_revision)
    document.status = DocumentStatus.APPROVED
    document.approved_profile = {
        name: str(getattr(profile, name)) for names in PROVED_FIELDS.values() for name in names
    }
    db.session.flush()
    if get_missing_steps(document.user_id):
        body = lazy_gettext("Your verification is complete once both documents are approved.")
    else:
        body = lazy_gettext("Your verification is complete. You can use a live account.")
    announce_decision(document, APPROVAL_TITLES[document.kind], body)
    return document


@atomic()
def reject_document(document_id: uuid.UUID, reason: str, *, profile_revision: int) -> Document:
    """Reject the document with a `reason` that the client reads untranslated."""
    reason = normalize_reason(reason)
    document, _ = lock_for_decision(document_id, profile_revision)
    document.status = DocumentStatus.REJECTED
    document.reason = reason
    body = lazy_gettext("We could not accept your document. Reason: %(reason)s", reason=reason)
    announce_decision(document, REJECTION_TITLES[document.kind], body)
    return document


@atomic()
def revoke_approval(document_id: uuid.UUID, reason: str) -> Document:
    """Turn an approval into a rejection, so that the client must send a new document."""
    reason = normalize_reason(reason)
    document = lock_document(document_id)
    if not is_revocable(document):
        raise RefusalError(
            "invalid_state",
            f"Document {document_id} is not a current, approved document.",
            status=HTTPStatus.CONFLICT,
        )
    document.status = DocumentStatus.REJECTED
    document.reason = reason
    document.revoked_at = get_utc_now()
    body = lazy_gettext(
        "We have withdrawn our approval of your document. Reason: %(reason)s", reason=reason
    )
    announce_decision(document, REJECTION_TITLES[document.kind], body)
    return document


def is_revocable(document: Document) -> bool:
    is_current = document.superseded_at is None and document.user.deleted_at is None
    return is_current and document.status == DocumentStatus.APPROVED


def normalize_reason(reason: str) -> str:
    reason = " ".join(reason.replace("\x00", "").split())
    if not 0 < len(reason) <= MAX_REASON_LENGTH:
        raise RefusalError(
            "invalid_input", f"Give a reason of 1 to {MAX_REASON_LENGTH} characters."
        )
    return reason


def lock_document(document_id: uuid.UUID) -> Document:
    lock_user(get_submitted_document(document_id).user_id, allow_deleted=True)
    return get_submitted_document(document_id)  # It may have changed before the lock was held.


def lock_for_decision(document_id: uuid.UUID, profile_revision: int) -> tuple[Document, Profile]:
    document = lock_document(document_id)
    if document.status != DocumentStatus.UNDER_REVIEW:
        raise RefusalError(
            "already_decided",
            f"The document is already {document.status}.",
            status=HTTPStatus.CONFLICT,
        )
    profile = find_profile(document.user_id)
    if profile is None or profile.revision != profile_revision:
        raise RefusalError(
            "profile_changed",
            "The client's profile changed after the document was opened. Review it again.",
            status=HTTPStatus.CONFLICT,
        )
    return document, profile


def announce_decision(document: Document, title: LazyString, body: LazyString) -> None:
    message = Message(document.user_id, title, body, "/verification")
    queue_messages([message], [Channel.PUSH, Channel.MAIL])
    publish_user_change(document.user_id, RESOURCE, "profile")
