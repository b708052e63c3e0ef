import uuid
from typing import Any

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.core.api.pagination import Page, PageQuerySchema
from tickwire.seminars import service
from tickwire.seminars.models import Registration
from tickwire.seminars.schemas import (
    RegistrationPageSchema,
    RegistrationRequestSchema,
    RegistrationSchema,
    SeminarFilterOptionsSchema,
    SeminarPageSchema,
    SeminarQuerySchema,
    SeminarSchema,
)

blueprint = PrivateBlueprint("seminars", __name__)


@blueprint.get("/seminars")
@blueprint.arguments(SeminarQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SeminarPageSchema)
def list_seminars(**query: Any) -> Page[service.SeminarView]:
    """List upcoming seminars, soonest first."""
    return service.list_seminars(get_current_user().id, **query)


@blueprint.get("/seminars/filter-options")
@blueprint.response(200, SeminarFilterOptionsSchema)
def get_filter_options() -> service.FilterOptions:
    """Get the languages and cities of the listed seminars."""
    return service.get_filter_options(get_current_user().id)


@blueprint.get("/seminars/<uuid:seminar_id>")
@blueprint.response(200, SeminarSchema)
def get_seminar(seminar_id: uuid.UUID) -> service.SeminarView:
    """Get one seminar, also a past or cancelled one."""
    return service.get_seminar_view(get_current_user().id, seminar_id)


@blueprint.get("/registrations")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, RegistrationPageSchema)
def list_registrations(**query: Any) -> Page[Registration]:
    """List the user's registrations, newest first."""
    return service.list_registrations(get_current_user().id, **query)


@blueprint.post("/registrations")
@blueprint.arguments(RegistrationRequestSchema, as_kwargs=True)
@blueprint.response(201, RegistrationSchema)
def create_registration(seminar_id: uuid.UUID) -> Registration:
    """Take a seat. A repeated request returns the same registration."""
    return service.register_user(get_current_user().id, seminar_id)


@blueprint.delete("/registrations/<uuid:registration_id>")
@blueprint.response(200, RegistrationSchema)
def cancel_registration(registration_id: uuid.UUID) -> Registration:
    """Cancel a registration and free its seat."""
    return service.cancel_registration(get_current_user().id, registration_id)
