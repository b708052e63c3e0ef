"""The reviewer's side: the queue and the decisions. Each decision commits once, at its end."""

import uuid
from http import HTTPStatus

import sqlalchemy as sa
from flask_babel import LazyString, lazy_gettext
from sqlalchemy.orm import joinedload

from tickwire.auth.service import lock_user
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from tickwire.core.database import db
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages
from tickwire.realtime.bus import publish_user_change
from tickwire.verification.documents import RESOURCE
from tickwire.verification.models import (
    ADDRESS_FIELDS,
    IDENTITY_FIELDS,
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
    """Reviewers see a document only after its owner has sent it."""
    document = db.session.get(Document, document_id, populate_existing=True)
    if document is None or document.status == DocumentStatus.UPLOADED:
        raise NotFoundError("Document", document_id)
    return document


def approve_document(document_id: uuid.UUID, *, profile_revision: int) -> Document:
    """`profile_revision` is the `Profile.revision` that the reviewer saw beside the file."""
    document, profile = lock_for_decision(document_id, profile_revision)
    document.status = DocumentStatus.APPROVED
    document.approved_profile = {
        name: str(getattr(profile, name)) for name in IDENTITY_FIELDS | ADDRESS_FIELDS
    }
    db.session.flush()
    if get_missing_steps(document.user_id):
        body = lazy_gettext("Your verification is complete once both documents are approved.")
    else:
        body = lazy_gettext("Your verification is complete. You can use a live account.")
    announce_decision(document, APPROVAL_TITLES[document.kind], body)
    db.session.commit()
    return document


def reject_document(document_id: uuid.UUID, reason: str, *, profile_revision: int) -> Document:
    """The client reads `reason` as it is written."""
    reason = " ".join(reason.replace("\x00", "").split())
    if not 0 < len(reason) <= MAX_REASON_LENGTH:
        raise RefusalError(
            "invalid_input", f"Give a reason of 1 to {MAX_REASON_LENGTH} characters."
        )
    document, _ = lock_for_decision(document_id, profile_revision)
    document.status = DocumentStatus.REJECTED
    document.reason = reason
    body = lazy_gettext("We could not accept your document. Reason: %(reason)s", reason=reason)
    announce_decision(document, REJECTION_TITLES[document.kind], body)
    db.session.commit()
    return document


def lock_for_decision(document_id: uuid.UUID, profile_revision: int) -> tuple[Document, Profile]:
    lock_user(get_submitted_document(document_id).user_id, allow_deleted=True)
    document = get_submitted_document(document_id)  # It may have changed before the lock was held.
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
