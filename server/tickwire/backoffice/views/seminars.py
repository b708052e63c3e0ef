import uuid
from typing import Any
from zoneinfo import ZoneInfo, available_timezones

from flask import request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import BooleanField, IntegerField, SelectField, StringField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length

from tickwire.backoffice.edit_forms import EditForm
from tickwire.backoffice.formatting import format_language
from tickwire.backoffice.forms import ZonedDateTimeField, build_choices
from tickwire.backoffice.models import AuditAction
from tickwire.backoffice.views.editor import EditorView
from tickwire.core.database import atomic, get_utc_now
from tickwire.core.languages import Language
from tickwire.seminars import editing
from tickwire.seminars.models import Seminar
from tickwire.seminars.service import get_seminar

TIME_ZONES = sorted(available_timezones())
LENGTHS = {name: Length(max=length) for name, length in editing.MAX_TEXT_LENGTHS.items()}


class SeminarForm(EditForm):
    title = StringField("Title", [DataRequired(), LENGTHS["title"]])
    description = TextAreaField("Description", [LENGTHS["description"]])
    starts_at = ZonedDateTimeField("Starts", [InputRequired()])
    ends_at = ZonedDateTimeField("Ends", [InputRequired()])
    time_zone = SelectField(
        "Time zone", choices=TIME_ZONES, default="UTC", description="Of the times above."
    )
    online = BooleanField("Online event")
    joining_url = StringField(
        "Joining link", [LENGTHS["joining_url"]], description="Only registered clients see it."
    )
    city = StringField("City", [LENGTHS["city"]])
    venue = StringField("Venue (optional)", [LENGTHS["venue"]])
    language = SelectField(
        "Language", choices=build_choices(Language, format_language), coerce=Language
    )
    seats = IntegerField("Seats", [InputRequired()])

    def prepare_fields(self, record: Any, *, has_input: bool) -> None:
        self.starts_at.get_time_zone = self.ends_at.get_time_zone = self.get_time_zone

    def get_time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone.data if self.time_zone.data in TIME_ZONES else "UTC")


def build_details(values: dict[str, Any]) -> editing.SeminarDetails:
    values = {**values, "description": values["description"] or ""}
    return editing.SeminarDetails(**values)


def get_status(seminar: Seminar) -> str:
    if seminar.cancelled:
        return "cancelled"
    if seminar.starts_at <= get_utc_now():
        return "finished" if seminar.ends_at <= get_utc_now() else "running"
    return "full" if seminar.taken == seminar.seats else "open"


class SeminarView(EditorView):
    slug = "seminars"
    title = "Seminars"
    icon = "seminar"
    description = "Seminars and workshops that clients register for in the app, latest first."
    model = Seminar
    change_action = AuditAction.SEMINAR_CHANGED
    change_message = "The seminar is saved."

    def create_record(self, record_id: uuid.UUID, values: dict[str, Any]) -> ResponseReturnValue:
        seminar = editing.create_seminar(build_details(values), record_id)
        self.add_entry(seminar, AuditAction.SEMINAR_CREATED)
        return self.confirm_change("The seminar is open for registration.")

    def update_record(self, record: Seminar, values: dict[str, Any], edits: dict[str, Any]) -> None:
        editing.update_seminar(record.id, build_details(values | edits))

    def describe_record(self, record: Seminar) -> str:
        return record.title

    def get_record_url(self, record: Seminar) -> str:
        return url_for(".edit_seminar", seminar_id=record.id)

    @expose("/")
    def list_seminars(self) -> ResponseReturnValue:
        page = editing.list_all_seminars(cursor=request.args.get("cursor"))
        return self.render_page("seminars", page=page, get_status=get_status)

    @expose("/new", methods=("GET", "POST"))
    def create_seminar(self) -> ResponseReturnValue:
        form = SeminarForm()
        return self.handle_form(form) or self.render_page("seminar", form=form, seminar=None)

    @expose("/<uuid:seminar_id>", methods=("GET", "POST"))
    def edit_seminar(self, seminar_id: uuid.UUID) -> ResponseReturnValue:
        form = SeminarForm(get_seminar(seminar_id))
        return self.handle_form(form) or self.render_seminar(seminar_id, form)

    @expose("/<uuid:seminar_id>/cancel", methods=("POST",))
    def cancel_seminar(self, seminar_id: uuid.UUID) -> ResponseReturnValue:
        form = SeminarForm(get_seminar(seminar_id), is_submitted=False)
        with form.catch_refusal(), atomic():
            self.add_entry(editing.cancel_seminar(seminar_id), AuditAction.SEMINAR_CANCELLED)
            return self.confirm_change("The seminar is cancelled. Registered clients are notified.")
        return self.render_seminar(seminar_id, form)

    def render_seminar(self, seminar_id: uuid.UUID, form: SeminarForm) -> ResponseReturnValue:
        seminar = get_seminar(seminar_id)
        return self.render_page(
            "seminar",
            form=form,
            seminar=seminar,
            status=get_status(seminar),
            registrants=editing.list_registrants(seminar_id, request.args.get("cursor")),
        )
