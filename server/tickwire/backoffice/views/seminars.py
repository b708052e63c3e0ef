import uuid
from zoneinfo import ZoneInfo, available_timezones

from flask import request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import BooleanField, IntegerField, SelectField, StringField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length

from tickwire.backoffice import audit
from tickwire.backoffice.formatting import format_language
from tickwire.backoffice.forms import ConsoleForm, ZonedDateTimeField, build_choices
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import ConsoleView
from tickwire.core.database import get_utc_now
from tickwire.core.languages import Language
from tickwire.seminars import editing
from tickwire.seminars.models import Seminar
from tickwire.seminars.service import get_seminar

TIME_ZONES = sorted(available_timezones())
LENGTHS = {name: Length(max=length) for name, length in editing.MAX_TEXT_LENGTHS.items()}


class SeminarForm(ConsoleForm):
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

    def __init__(self, seminar: Seminar | None = None, *, is_submitted: bool = True) -> None:
        super().__init__(request.form if is_submitted else None, obj=seminar)
        if self.time_zone.data in TIME_ZONES:
            self.starts_at.time_zone = self.ends_at.time_zone = ZoneInfo(self.time_zone.data)

    def build_details(self) -> editing.SeminarDetails:
        values = self.get_values()
        values["description"] = values["description"] or ""
        return editing.SeminarDetails(**values)


def get_status(seminar: Seminar) -> str:
    if seminar.cancelled:
        return "cancelled"
    if seminar.starts_at <= get_utc_now():
        return "finished" if seminar.ends_at <= get_utc_now() else "running"
    return "full" if seminar.taken == seminar.seats else "open"


class SeminarView(ConsoleView):
    slug = "seminars"
    title = "Seminars"
    icon = "seminar"
    description = "Seminars and workshops that clients register for in the app, latest first."
    roles = (Role.EDITOR,)

    @expose("/")
    def list_seminars(self) -> ResponseReturnValue:
        page = editing.list_all_seminars(cursor=request.args.get("cursor"))
        return self.render_page("seminars", page=page, get_status=get_status)

    @expose("/new", methods=("GET", "POST"))
    def create_seminar(self) -> ResponseReturnValue:
        form = SeminarForm()
        if form.validate_on_submit():
            with form.catch_refusal():
                details = form.build_details()
                audit.add_entry(get_current_member(), AuditAction.SEMINAR_CREATED, details.title)
                editing.create_seminar(details)
                return self.confirm_change("The seminar is open for registration.")
        return self.render_page("seminar", form=form, seminar=None)

    @expose("/<uuid:seminar_id>", methods=("GET", "POST"))
    def edit_seminar(self, seminar_id: uuid.UUID) -> ResponseReturnValue:
        form = SeminarForm(get_seminar(seminar_id))
        if form.validate_on_submit():
            with form.catch_refusal():
                details = form.build_details()
                action = AuditAction.SEMINAR_CHANGED
                audit.add_entry(get_current_member(), action, details.title, subject_id=seminar_id)
                editing.update_seminar(seminar_id, details)
                url = url_for(".edit_seminar", seminar_id=seminar_id)
                return self.confirm_change("The seminar is saved.", url)
        return self.render_seminar(seminar_id, form)

    @expose("/<uuid:seminar_id>/cancel", methods=("POST",))
    def cancel_seminar(self, seminar_id: uuid.UUID) -> ResponseReturnValue:
        seminar = get_seminar(seminar_id)
        form = SeminarForm(seminar, is_submitted=False)
        with form.catch_refusal():
            action = AuditAction.SEMINAR_CANCELLED
            audit.add_entry(get_current_member(), action, seminar.title, subject_id=seminar_id)
            editing.cancel_seminar(seminar_id)
            return self.confirm_change("The seminar is cancelled. Registered clients are notified.")
        return self.render_seminar(seminar_id, form)

    def render_seminar(self, seminar_id: uuid.UUID, form: SeminarForm) -> ResponseReturnValue:
        seminar = get_seminar(seminar_id)
        return self.render_page(
            "seminar",
            form=form,
            seminar=seminar,
            status=get_status(seminar),
            registrants=editing.list_registrants(seminar_id),
        )
