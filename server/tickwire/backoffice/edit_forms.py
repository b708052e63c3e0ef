"""Forms that create or edit a stored record without undoing a colleague's change."""

import hashlib
import uuid
from http import HTTPStatus
from itertools import takewhile
from typing import Any

from flask import request
from wtforms import BooleanField, Field, SelectField, SelectMultipleField

from tickwire.backoffice.formatting import format_date
from tickwire.backoffice.forms import ConsoleForm, ZonedDateTimeField
from tickwire.core.errors import RefusalError

EXCERPT_LENGTH = 150
EXCERPT_CONTEXT_LENGTH = 30
STALE_FORM_TEXT = (
    "This was changed after you opened the page, so nothing was saved. "
    "Your text is kept: check the marked fields, then save again."
)
REPEATED_FORM_TEXT = (
    "You have already saved this form, so no second copy was made. "
    "Save again to apply the marked fields to the first one."
)


class NoChangeError(Exception):
    """A save left every field as it was. Raising it rolls the transaction back."""


def format_field(field: Field) -> str:
    """Return the value as staff read it. Two values are equal if their texts are."""
    if isinstance(field, BooleanField):
        return "Yes" if field.data else "No"
    if field.data is None:
        return ""
    if isinstance(field, SelectMultipleField):
        return ", ".join(sorted(field.data))
    if isinstance(field, SelectField):
        return next((str(option.label.text) for option in field if option.checked), "")
    if isinstance(field, ZonedDateTimeField):
        local_time = field.data.astimezone(field.get_time_zone())
        return f"{format_date(local_time)}, {local_time:%H:%M} {local_time.tzinfo}"
    return str(field.data)


def hash_field(field: Field) -> str:
    return hashlib.blake2b(format_field(field).encode(), digest_size=8).hexdigest()


def build_excerpt(text: str, other_text: str) -> str:
    """Return `text`, or if either text is long, its part at the first difference."""
    start = 0
    if max(len(text), len(other_text)) > EXCERPT_LENGTH:
        pairs = zip(text, other_text, strict=False)
        common_prefix = list(takewhile(lambda pair: pair[0] == pair[1], pairs))
        start = max(len(common_prefix) - EXCERPT_CONTEXT_LENGTH, 0)
    end = start + EXCERPT_LENGTH
    excerpt = " ".join(text[start:end].split()) or "empty"
    return f"{'…' if start else ''}{excerpt}{'…' if end < len(text) else ''}"


class EditForm(ConsoleForm):
    """Posts a hash of each field's initial value, which tells edited from outdated fields.

    For a new record it posts the id as well, so that a repeated save edits that record.
    """

    def __init__(self, record: Any = None, *, is_submitted: bool = True) -> None:
        has_input = is_submitted and self.is_submitted()
        super().__init__(request.form if has_input else None, obj=record)
        self.prepare_fields(record, has_input=has_input)
        self.is_new = record is None
        self.record_id: uuid.UUID = (
            record.id if record else request.values.get("id", uuid.uuid4(), type=uuid.UUID)
        )
        self.initial_hashes = {
            field.name: request.form.get(f"initial_{field.name}", "")
            if has_input
            else hash_field(field)
            for field in self
        }

    def prepare_fields(self, record: Any, *, has_input: bool) -> None:
        """Adjust the fields after they are loaded and before they are hashed."""

    def load_record(self, record: Any) -> "EditForm":
        """Return a form of this class that holds the current values of `record`."""
        return type(self)(record, is_submitted=False)

    def list_changed_names(self, form: "EditForm", stored_form: "EditForm") -> list[str]:
        """List the fields whose value in `form` is not the one that this page was opened with."""
        return [
            name
            for name, initial_hash in self.initial_hashes.items()
            if hash_field(form[name]) != (initial_hash or stored_form.initial_hashes[name])
        ]

    def read_edits(self, stored_form: "EditForm", *, allow_merge: bool = False) -> dict[str, Any]:
        """Return the edited values, or refuse them if the record changed after the page opened.

        With `allow_merge`, a change of a field that was not edited here is no conflict.
        """
        edited_names = self.list_changed_names(self, stored_form)
        outdated_names = [
            name
            for name in self.list_changed_names(stored_form, stored_form)
            if hash_field(self[name]) != stored_form.initial_hashes[name]
        ]
        if not edited_names:
            raise NoChangeError
        if any(name in edited_names or not allow_merge for name in outdated_names):
            for name in outdated_names:
                self.show_stored_value(stored_form[name], is_edited=name in edited_names)
            self.initial_hashes = stored_form.initial_hashes
            text = REPEATED_FORM_TEXT if self.is_new else STALE_FORM_TEXT
            raise RefusalError("stale_form", text, status=HTTPStatus.CONFLICT)
        return {name: self[name].data for name in edited_names}

    def show_stored_value(self, stored_field: Field, *, is_edited: bool) -> None:
        """Load the stored value into an unedited field, or show it below an edited one."""
        field = self[stored_field.name]
        stored_text, text = format_field(stored_field), format_field(field)
        if is_edited:
            field.errors = [f"Saving again replaces: {build_excerpt(stored_text, text)}"]
        else:
            field.data, field.raw_data = stored_field.data, None
            field.errors = [f"Changed meanwhile. It was: {build_excerpt(text, stored_text)}"]

    def describe_changes(self, record: Any) -> str:
        """Return a line of `label: old → new` for each field that differs in `record`."""
        changed_form = self.load_record(record)
        lines = []
        for field in self:
            old_text, new_text = format_field(field), format_field(changed_form[field.name])
            if old_text != new_text:
                excerpts = build_excerpt(old_text, new_text), build_excerpt(new_text, old_text)
                lines.append(f"{field.label.text.partition(' (')[0]}: {' → '.join(excerpts)}")
        return "\n".join(lines)
