import uuid
from datetime import UTC, date, datetime, time, timedelta
from typing import Any

import sqlalchemy as sa
from flask import request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import BooleanField, SelectField, StringField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length

from tickwire.backoffice.edit_forms import EditForm
from tickwire.backoffice.formatting import format_country, format_label, format_language
from tickwire.backoffice.forms import ConsoleForm, ZonedDateTimeField, build_choices
from tickwire.backoffice.models import AuditAction
from tickwire.backoffice.views.editor import EditorView
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.api.schemas import MAX_TIME, MIN_TIME
from tickwire.core.database import atomic, get_utc_now
from tickwire.core.languages import Language
from tickwire.economic_calendar import corrections, descriptions
from tickwire.economic_calendar.countries import COUNTRY_NAMES
from tickwire.economic_calendar.models import (
    MAX_DESCRIPTION_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_VALUE_LENGTH,
    EconomicEvent,
    EventCategory,
)
from tickwire.economic_calendar.service import SORT_COLUMNS, get_event

ONE_DAY = timedelta(days=1)
COUNTRY_CODES = sorted(COUNTRY_NAMES, key=format_country)
IMPACT_LABELS = {1: "Low", 2: "Medium", 3: "High"}


class EventForm(EditForm):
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


class DescriptionForm(ConsoleForm):
    text = TextAreaField(
        "Your description",
        [Length(max=MAX_DESCRIPTION_LENGTH)],
        description="Applies to every release of this series. Leave empty for the standard text.",
    )


def parse_day(text: str) -> date:
    day = date.fromisoformat(text)
    if not MIN_TIME.year <= day.year < MAX_TIME.year:
        raise ValueError(f"date {day} is out of range")
    return day


def select_day_events(day: date, keyword: str) -> sa.Select[EconomicEvent]:
    """Select the events of the UTC `day`, including cancelled ones, which can be restored."""
    start_time = datetime.combine(day, time.min, UTC)
    return sa.select(EconomicEvent).where(
        EconomicEvent.time >= start_time,
        EconomicEvent.time < start_time + ONE_DAY,
        EconomicEvent.title.icontains(keyword, autoescape=True),
    )


class EventView(EditorView):
    slug = "events"
    title = "Calendar"
    icon = "calendar"
    description = "Correct an event or enter its actual. Later imports keep your corrections."
    model = EconomicEvent
    change_action = AuditAction.EVENT_CORRECTED
    change_message = "The correction is live in the app."
    # Imports change other fields of an event while its form is open.
    allow_merge = True

    def update_record(self, record: Any, values: dict[str, Any], edits: dict[str, Any]) -> None:
        corrections.correct_event(record.id, **edits)

    def describe_record(self, record: EconomicEvent) -> str:
        return f"{record.country} {record.title}"

    def get_record_url(self, record: EconomicEvent) -> str:
        return url_for(".list_events", date=record.time.astimezone(UTC).date())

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
        form = EventForm(event)
        return self.handle_form(form) or self.render_page("event", form=form, event=event)

    @expose("/<uuid:event_id>/description", methods=("GET", "POST"))
    def describe_event(self, event_id: uuid.UUID) -> ResponseReturnValue:
        event = get_event(event_id)
        language = request.args.get("language", Language.ENGLISH, type=Language)
        overrides = {
            override.language: override.text for override in descriptions.list_overrides(event)
        }
        form = DescriptionForm(data={"text": overrides.get(language)})
        if form.validate_on_submit():
            old_text, new_text = (
                text or "standard" for text in (overrides.get(language), form.text.data)
            )
            with atomic():
                descriptions.set_override(event, language, form.text.data)
                note = f"{format_language(language)}: {old_text} → {new_text}"
                self.add_entry(event, AuditAction.EVENT_DESCRIBED, note)
            url = url_for(".describe_event", event_id=event_id, language=language)
            return self.confirm_change("The description is live in the app.", url)
        return self.render_page(
            "event_description",
            form=form,
            event=event,
            language=language,
            texts={
                language: descriptions.find_description(event, language) for language in Language
            },
        )

    @expose("/<uuid:event_id>/restore", methods=("POST",))
    @atomic()
    def restore_event(self, event_id: uuid.UUID) -> ResponseReturnValue:
        stored_form = EventForm(corrections.lock_event(event_id), is_submitted=False)
        event = corrections.revert_corrections(event_id)
        self.add_entry(event, AuditAction.EVENT_RESTORED, stored_form.describe_changes(event))
        url = url_for(".correct_event", event_id=event_id)
        return self.confirm_change("The event follows its source again.", url)
