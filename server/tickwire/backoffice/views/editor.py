"""The flow that all edit forms share: lock, compare, save and audit."""

import uuid
from typing import Any, ClassVar

import sqlalchemy as sa
from flask.typing import ResponseReturnValue

from tickwire.backoffice import audit
from tickwire.backoffice.edit_forms import EditForm, NoChangeError
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import ConsoleView
from tickwire.core.database import atomic, db


class EditorView(ConsoleView):
    """Pages whose `EditForm` saves a row of `model`."""

    roles = (Role.EDITOR,)
    model: ClassVar[Any]
    change_action: ClassVar[AuditAction]
    change_message: ClassVar[str]
    allow_merge: ClassVar[bool] = False
    """See `EditForm.read_edits`."""

    def create_record(self, record_id: uuid.UUID, values: dict[str, Any]) -> ResponseReturnValue:
        """Insert the record with its audit entry, and return the confirmation."""
        raise NotImplementedError

    def update_record(self, record: Any, values: dict[str, Any], edits: dict[str, Any]) -> None:
        """Apply `edits` to `record`, whose current form values are `values`."""
        raise NotImplementedError

    def describe_record(self, record: Any) -> str:
        raise NotImplementedError

    def get_record_url(self, record: Any) -> str:
        """Return the URL of the page that follows a save."""
        raise NotImplementedError

    def add_entry(self, record: Any, action: AuditAction, note: str | None = None) -> None:
        summary = self.describe_record(record)
        audit.add_entry(get_current_member(), action, summary, subject_id=record.id, note=note)

    def handle_form(self, form: EditForm) -> ResponseReturnValue | None:
        """Save a submitted `form` and return a redirect, or return None to show the form."""
        if not form.is_submitted():
            return self.redirect_if_created(form)
        if form.validate():
            try:
                with form.catch_refusal(), atomic():
                    return self.save_form(form)
            except NoChangeError:
                url = self.get_record_url(db.session.get_one(self.model, form.record_id))
                return self.confirm_change("This is already saved. Nothing was changed.", url)
        return None

    def redirect_if_created(self, form: EditForm) -> ResponseReturnValue | None:
        """Redirect from a creating form that the browser's Back button reopened after its save."""
        record = db.session.get(self.model, form.record_id) if form.is_new else None
        if record is None:
            return None
        return self.confirm_change("You have already saved this.", self.get_record_url(record))

    def save_form(self, form: EditForm) -> ResponseReturnValue:
        record = self.lock_record(form.record_id)
        if record is None:
            return self.create_record(form.record_id, form.get_values())
        stored_form = form.load_record(record)
        edits = form.read_edits(stored_form, allow_merge=self.allow_merge)
        self.update_record(record, stored_form.get_values(), edits)
        note = stored_form.describe_changes(record)
        if not note:
            raise NoChangeError
        self.add_entry(record, self.change_action, note)
        return self.confirm_change(self.change_message, self.get_record_url(record))

    def lock_record(self, record_id: uuid.UUID) -> Any:
        """Lock and return the row, or None. The advisory lock covers a row yet to be inserted."""
        db.session.execute(
            sa.select(sa.func.pg_advisory_xact_lock(sa.func.hashtextextended(str(record_id), 0)))
        )
        return db.session.get(
            self.model, record_id, with_for_update={"key_share": True}, populate_existing=True
        )
