"""The base form and the field types that the console's pages share."""

import re
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, tzinfo
from decimal import Decimal
from enum import StrEnum
from typing import Any

from flask_wtf import FlaskForm
from wtforms import DateTimeLocalField, SelectChoice, StringField, ValidationError

from tickwire.backoffice.refusals import describe_refusal
from tickwire.core.api.schemas import MAX_TIME, MIN_TIME
from tickwire.core.errors import RefusalError

MINUTE_FORMAT = "%Y-%m-%dT%H:%M"
# Thousands separators need cents after them, because "1,000" and "1.000" are ambiguous.
AMOUNT_PATTERN = re.compile(
    r"(?P<units>\d+|\d{1,3}(,\d{3})+(?=\.)|\d{1,3}(\.\d{3})+(?=,))([.,](?P<cents>\d{1,2}))?"
)


def normalize_text(value: Any) -> Any:
    """Strip text, undo the browser's CRLF line ends, and turn empty text into None."""
    if not isinstance(value, str) or isinstance(value, StrEnum):
        return value
    return value.replace("\r\n", "\n").strip() or None


def build_choices(values: Iterable[Any], get_label: Callable[[Any], str]) -> list[SelectChoice]:
    return [SelectChoice(value, get_label(value)) for value in values]


class ConsoleForm(FlaskForm):
    class Meta:
        # `check_request` validates the token of every write, with or without a form.
        csrf = False

        def bind_field(self, form: FlaskForm, unbound_field: Any, options: dict[str, Any]) -> Any:
            return unbound_field.bind(form=form, filters=[normalize_text], **options)

    def get_values(self) -> dict[str, Any]:
        return {field.short_name: field.data for field in self}

    @contextmanager
    def catch_refusal(self) -> Iterator[None]:
        """Attach a refusal's text to this form. Enter it before `atomic()`, which rolls back."""
        try:
            yield
        except RefusalError as error:
            text, field_name = describe_refusal(error)
            if field_name in self:
                self[field_name].errors = [text]
            else:
                self.form_errors.append(text)


class ZonedDateTimeField(DateTimeLocalField):
    """A date and time that staff read and type in `get_time_zone()`. `data` is in UTC."""

    data: datetime | None

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, format=[MINUTE_FORMAT], **kwargs)
        self.get_time_zone: Callable[[], tzinfo] = lambda: UTC

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return f"{self.data.astimezone(self.get_time_zone()):{MINUTE_FORMAT}}" if self.data else ""

    def pre_validate(self, form: FlaskForm) -> None:
        if self.data is None:
            return
        local_time = self.data.replace(tzinfo=self.get_time_zone())
        if not MIN_TIME <= local_time < MAX_TIME:
            raise ValidationError(f"Enter a year from {MIN_TIME.year} to {MAX_TIME.year - 1}.")
        self.data = local_time.astimezone(UTC)
        if self.data.astimezone(self.get_time_zone()).time() != local_time.time():
            raise ValidationError("The clocks skip this time. Choose another.")


class AmountField(StringField):
    """Money as a bank statement shows it: 1250.5, 1,250.50, 1.250,50 or 1 250,50."""

    data: Any

    def process_formdata(self, valuelist: list[str]) -> None:
        match = AMOUNT_PATTERN.fullmatch(re.sub(r"\s", "", "".join(valuelist[:1])))
        if match is None:
            raise ValueError(
                "Enter an amount such as 1250 or 1,250.50. After a separator of thousands, "
                "add the cents."
            )
        self.data = Decimal(f"{re.sub('[.,]', '', match['units'])}.{match['cents'] or 0}")

    def _value(self) -> str:
        return str(self.raw_data[0]) if self.raw_data else ""
