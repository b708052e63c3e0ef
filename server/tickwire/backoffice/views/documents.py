import mimetypes
import uuid
from typing import Any

import sqlalchemy as sa
from flask import Response, request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import IntegerField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length

from tickwire.backoffice import audit, security
from tickwire.backoffice.forms import ConsoleForm
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import QueueView
from tickwire.core.database import atomic
from tickwire.verification import review, storage
from tickwire.verification.models import Document, DocumentKind
from tickwire.verification.steps import find_profile

SUGGESTED_REASONS = {
    DocumentKind.IDENTITY: {
        "Unreadable": "We could not read the document. Please send a sharp photo of all of it.",
        "Expired": "The document has expired. Please send a valid one.",
        "Details differ": "The name or date of birth differs from your profile.",
    },
    DocumentKind.ADDRESS: {
        "Unreadable": "We could not read the document. Please send a sharp photo of all of it.",
        "Too old": "The document is older than three months. Please send a recent one.",
        "Details differ": "The name or address differs from your profile.",
    },
}


class ApprovalForm(ConsoleForm):
    profile_revision = IntegerField(validators=[InputRequired()])


class RejectionForm(ApprovalForm):
    reason = TextAreaField(
        "Reason for rejecting",
        [DataRequired("Tell the client what to correct."), Length(max=review.MAX_REASON_LENGTH)],
        description="The client reads this as you write it.",
    )


class RevocationForm(ConsoleForm):
    reason = TextAreaField(
        "Reason for revoking",
        [DataRequired("Tell the client what to correct."), Length(max=review.MAX_REASON_LENGTH)],
        description="The client reads this as you write it.",
    )


def describe_document(document: Document) -> str:
    return f"Proof of {document.kind}"


def add_decision(document: Document, action: AuditAction, note: str | None = None) -> None:
    audit.add_decision(
        get_current_member(),
        action,
        describe_document(document),
        subject_id=document.id,
        client=document.user,
        note=note,
    )


class DocumentQueueView(QueueView):
    slug = "documents"
    title = "Documents"
    icon = "identity"
    description = "Proofs of identity and address that wait for review, oldest first."
    roles = (Role.REVIEWER,)

    def select_cases(self) -> sa.Select[Any]:
        return review.select_review_queue()

    @expose("/")
    def list_cases(self) -> ResponseReturnValue:
        page = review.fetch_review_queue(cursor=request.args.get("cursor"))
        return self.render_client_list(
            "documents", page, [document.user_id for document in page.items]
        )

    @expose("/<uuid:document_id>")
    def show_document(self, document_id: uuid.UUID) -> ResponseReturnValue:
        return self.render_document(document_id, ApprovalForm())

    @expose("/<uuid:document_id>/file")
    def send_file(self, document_id: uuid.UUID) -> ResponseReturnValue:
        """Send the file after committing its audit entry."""
        with atomic():
            document = review.get_submitted_document(document_id)
            audit.add_entry(
                get_current_member(),
                AuditAction.DOCUMENT_VIEWED,
                describe_document(document),
                subject_id=document.id,
                client=document.user,
            )
        response = Response(storage.read_file(document.id), mimetype=document.mime)
        file_name = f"{document.kind}{mimetypes.guess_extension(document.mime)}"
        response.headers.set("Content-Disposition", "inline", filename=file_name)
        return security.set_policy(response, security.FILE_POLICY)

    @expose("/<uuid:document_id>/approve", methods=("POST",))
    def approve_document(self, document_id: uuid.UUID) -> ResponseReturnValue:
        document = review.get_submitted_document(document_id)
        form = ApprovalForm()
        if form.validate():
            with form.catch_refusal(), atomic():
                add_decision(document, AuditAction.DOCUMENT_APPROVED)
                review.approve_document(document_id, **form.get_values())
                return self.confirm_change(f"{describe_document(document)} approved.")
        return self.render_document(document_id, form)

    @expose("/<uuid:document_id>/reject", methods=("POST",))
    def reject_document(self, document_id: uuid.UUID) -> ResponseReturnValue:
        document = review.get_submitted_document(document_id)
        form = RejectionForm()
        if form.validate():
            with form.catch_refusal(), atomic():
                add_decision(document, AuditAction.DOCUMENT_REJECTED, form.reason.data)
                review.reject_document(document_id, **form.get_values())
                return self.confirm_change(f"{describe_document(document)} rejected.")
        return self.render_document(document_id, form)

    @expose("/<uuid:document_id>/revoke", methods=("POST",))
    def revoke_approval(self, document_id: uuid.UUID) -> ResponseReturnValue:
        document = review.get_submitted_document(document_id)
        form = RevocationForm()
        if form.validate():
            with form.catch_refusal(), atomic():
                add_decision(document, AuditAction.DOCUMENT_REVOKED, form.reason.data)
                review.revoke_approval(document_id, **form.get_values())
                url = url_for(".show_document", document_id=document_id)
                return self.confirm_change("Approval revoked.", url)
        return self.render_document(document_id, form)

    def render_document(self, document_id: uuid.UUID, form: ConsoleForm) -> ResponseReturnValue:
        document = review.get_submitted_document(document_id)
        return self.render_page(
            "document",
            document=document,
            profile=find_profile(document.user_id),
            is_own_case=audit.is_own_case(get_current_member(), document.user),
            form=form,
            rejection_form=form if isinstance(form, RejectionForm) else RejectionForm(None),
            revocation_form=form if isinstance(form, RevocationForm) else RevocationForm(None),
            is_revocable=review.is_revocable(document),
            previous_approval=review.find_previous_approval(document),
            suggested_reasons=SUGGESTED_REASONS[document.kind],
        )
