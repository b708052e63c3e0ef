import uuid
from datetime import UTC, date, datetime, time, timedelta
from typing import Any

import sqlalchemy as sa
from flask import request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import BooleanField, Field, SelectField, StringField
from wtforms.validators import DataRequired, InputRequired, Length

from tickwire.backoffice import audit
from tickwire.backoffice.formatting import format_country, format_label
from tickwire.backoffice.forms import MINUTE_FORMAT, ConsoleForm, ZonedDateTimeField, build_choices
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import ConsoleView
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.api.schemas import MAX_TIME, MIN_TIME
from tickwire.core.database import atomic, get_utc_now
from tickwire.economic_calendar import corrections
from tickwire.economic_calendar.countries import COUNTRY_NAMES
from tickwire.economic_calendar.models import (
    MAX_TITLE_LENGTH,
    MAX_VALUE_LENGTH,
    EconomicEvent,
    EventCategory,
)
from tickwire.economic_calendar.service import SORT_COLUMNS, get_event

ONE_DAY = timedelta(days=1)
COUNTRY_CODES = sorted(COUNTRY_NAMES, key=format_country)
IMPACT_LABELS = {1: "Low", 2: "Medium", 3: "High"}


class EventForm(ConsoleForm):
    actual = StringField("Actual", [Length(max=MAX_VALUE_LENGTH)])
    forecast = StringField("Forecast", [Length(max=MAX_VALUE_LENGTH)])
    previous = StringField("Previous", [Length(max=MAX_VALUE_LENGTH)])
    title = StringField("Title", [DataRequired(), Length(max=MAX_TITLE_LENGTH)])
    time = ZonedDateTimeField("Time (UTC)", [InputRequired()])
    all_day = BooleanField("All day")
    country = SelectField("Country", choices=build_choices(COUNTRY_CODES, format_country))
    category = SelectField("Category", choices=build_choices(EventCategory, format_label))
    impact = SelectField(
        "Volatility", choices=build_choices(IMPACT_LABELS, IMPACT_LABELS.__getitem__), coerce=int
    )
    cancelled = BooleanField("Cancelled", description="Hides the event and ends its reminders.")

    @staticmethod
    def serialize_value(field: Field) -> str:
        value = field.data
        return value.strftime(MINUTE_FORMAT) if isinstance(value, datetime) else str(value)

    def get_initial_value(self, field: Field) -> str:
        """Return the value with which the page was opened; a hidden input carries it along."""
        return request.form.get(f"initial_{field.name}", self.serialize_value(field))

    def get_changes(self) -> dict[str, Any]:
        """Omit untouched fields, which an import may have updated since the page was opened."""
        return {
            field.name: field.data
            for field in self
            if self.serialize_value(field) != self.get_initial_value(field)
        }


def parse_day(text: str) -> date:
    day = date.fromisoformat(text)
    if not MIN_TIME.year <= day.year < MAX_TIME.year:
        raise ValueError(f"date {day} is out of range")
    return day


def select_day_events(day: date, keyword: str) -> sa.Select[EconomicEvent]:
    """Unlike the app's list, this one includes cancelled events, so that they can be restored."""
    start_time = datetime.combine(day, time.min, UTC)
    return sa.select(EconomicEvent).where(
        EconomicEvent.time >= start_time,
        EconomicEvent.time < start_time + ONE_DAY,
        EconomicEvent.title.icontains(keyword, autoescape=True),
    )


class EventView(ConsoleView):
    slug = "events"
    title = "Calendar"
    icon = "calendar"
    description = "Correct an event or enter its actual. Later imports keep your corrections."
    roles = (Role.EDITOR,)

    @expose("/")
    def list_events(self) -> ResponseReturnValue:
        day = request.args.get("date", get_utc_now().date(), type=parse_day)
        statement = select_day_events(day, request.args.get("q", "").strip())
        cursor = request.args.get("cursor")
        page = fetch_page(statement, SORT_COLUMNS, limit=DEFAULT_PAGE_SIZE, cursor=cursor)
        return self.render_page(
            "events", page=page, day=day, one_day=ONE_DAY, impact_labels=IMPACT_LABELS
        )

    @expose("/<uuid:event_id>", methods=("GET", "POST"))
    def correct_event(self, event_id: uuid.UUID) -> ResponseReturnValue:
        event = get_event(event_id)
        form = EventForm(obj=event)
        if form.validate_on_submit():
            changes = form.get_changes()
            if not changes:
                return self.confirm_change("Nothing was changed.", request.path)
            with form.catch_refusal(), atomic():
                corrections.correct_event(event_id, **changes)
                described_changes = (
                    f"{form[name].label.text}: {'empty' if value is None else value}"
                    for name, value in changes.items()
                )
                self.add_entry(event, AuditAction.EVENT_CORRECTED, "; ".join(described_changes))
                url = url_for(".list_events", date=event.time.date())
                return self.confirm_change("The correction is live in the app.", url)
        return self.render_page("event", form=form, event=event)

    @expose("/<uuid:event_id>/restore", methods=("POST",))
    def restore_event(self, event_id: uuid.UUID) -> ResponseReturnValue:
        with atomic():
            self.add_entry(corrections.revert_corrections(event_id), AuditAction.EVENT_RESTORED)
        url = url_for(".correct_event", event_id=event_id)
        return self.confirm_change("The event follows its source again.", url)

    @staticmethod
    def add_entry(event: EconomicEvent, action: AuditAction, note: str | None = None) -> None:
        summary = f"{event.country} {event.title}"
        audit.add_entry(get_current_member(), action, summary, subject_id=event.id, note=note)
