"""The base form and the field types that the console's pages share."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Any

from flask_wtf import FlaskForm
from wtforms import DateTimeLocalField, Field, ValidationError

from tickwire.api.schemas import MAX_TIME, MIN_TIME
from tickwire.backoffice.refusals import describe_refusal
from tickwire.database import db
from tickwire.errors import RefusalError


def normalize_text(value: Any) -> Any:
    """Strip text, undo the browser's CRLF line ends, and turn empty text into None."""
    if not isinstance(value, str):
        return value
    return value.replace("\r\n", "\n").strip() or None


class ConsoleForm(FlaskForm):
    class Meta:
        # `check_request` validates the token of every write, with or without a form.
        csrf = False

        def bind_field(self, form: FlaskForm, unbound_field: Any, options: dict[str, Any]) -> Field:
            return unbound_field.bind(form=form, filters=[normalize_text], **options)

    def get_values(self) -> dict[str, Any]:
        return {field.short_name: field.data for field in self}

    @contextmanager
    def catch_refusal(self) -> Iterator[None]:
        """On a refusal, roll back (the audit entry too) and attach its text to this form."""
        try:
            yield
        except RefusalError as error:
            db.session.rollback()
            text, field_name = describe_refusal(error)
            if field_name in self:
                self[field_name].errors = [text]
            else:
                self.form_errors.append(text)


class UtcDateTimeField(DateTimeLocalField):
    """A date and time that staff type in UTC."""

    def __init__(self, label: str, *args: Any, **kwargs: Any) -> None:
        formats = ["%Y-%m-%dT%H:%M", "%Y-%m-%dT%H:%M:%S"]
        super().__init__(f"{label} (UTC)", *args, format=formats, **kwargs)

    def process_formdata(self, valuelist: list[str]) -> None:
        super().process_formdata(valuelist)
        self.data: datetime | None = self.data and self.data.replace(tzinfo=UTC)

    def pre_validate(self, form: FlaskForm) -> None:
        if self.data and not MIN_TIME <= self.data < MAX_TIME:
            raise ValidationError(f"Enter a year from {MIN_TIME.year} to {MAX_TIME.year - 1}.")
