"""Reads the state of a client's verification steps."""

import uuid

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.verification.models import Document, DocumentKind, DocumentStatus, Profile

PROFILE_STEP = "profile"


def find_profile(user_id: uuid.UUID) -> Profile | None:
    return db.session.get(Profile, user_id, populate_existing=True)


def get_current_documents(user_id: uuid.UUID) -> dict[DocumentKind, Document]:
    statement = (
        sa.select(Document)
        .where(Document.user_id == user_id, Document.superseded_at.is_(None))
        .order_by(Document.created_at)
        .execution_options(populate_existing=True)
    )
    return {document.kind: document for document in db.session.scalars(statement)}


def get_missing_steps(user_id: uuid.UUID) -> list[str]:
    """Return which of "profile", "identity" and "address" block a live account.

    The result holds until the transaction ends if the caller has called `lock_user`.
    """
    documents = get_current_documents(user_id).values()
    approved_kinds = {
        document.kind for document in documents if document.status == DocumentStatus.APPROVED
    }
    profile_steps = [] if find_profile(user_id) else [PROFILE_STEP]
    return profile_steps + [kind.value for kind in DocumentKind if kind not in approved_kinds]
