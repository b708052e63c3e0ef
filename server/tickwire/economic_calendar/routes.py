import uuid
from typing import Any

from tickwire.core.api.pagination import Page, PageQuerySchema
from tickwire.core.api.shared_replies import SharedBlueprint
from tickwire.core.languages import Language
from tickwire.economic_calendar import service
from tickwire.economic_calendar.descriptions import find_description
from tickwire.economic_calendar.details import EventDetails, load_details
from tickwire.economic_calendar.history import HistoryItem, list_history
from tickwire.economic_calendar.schemas import (
    DescriptionQuerySchema,
    DescriptionSchema,
    EventCountryPageSchema,
    EventPageSchema,
    EventQuerySchema,
    EventSchema,
    HistoryPageSchema,
)

blueprint = SharedBlueprint("economic_calendar", __name__)


@blueprint.get("/events")
@blueprint.arguments(EventQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, EventPageSchema)
def list_events(limit: int, cursor: str | None, **filters: Any) -> Page[EventDetails]:
    """List the events that are not cancelled, earliest first."""
    return service.list_events(service.EventFilter(**filters), limit, cursor)


@blueprint.get("/events/countries")
@blueprint.response(200, EventCountryPageSchema)
def list_event_countries() -> Page[dict[str, str]]:
    """List the countries that have events."""
    return Page([{"code": code} for code in service.list_countries()])


@blueprint.get("/events/<uuid:event_id>")
@blueprint.response(200, EventSchema)
def get_event(event_id: uuid.UUID) -> EventDetails:
    """Get an event, cancelled or not."""
    return load_details([service.get_event(event_id)])[0]


@blueprint.get("/events/<uuid:event_id>/history")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, HistoryPageSchema)
def list_event_history(event_id: uuid.UUID, limit: int, cursor: str | None) -> Page[HistoryItem]:
    """List the figures of the event's series up to and including the event, newest first."""
    return list_history(event_id, limit, cursor)


@blueprint.get("/events/<uuid:event_id>/description")
@blueprint.arguments(DescriptionQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DescriptionSchema)
def get_event_description(event_id: uuid.UUID, language: Language) -> dict[str, str | None]:
    """Get what the event's indicator measures; `text` is null if that is not known."""
    return {"text": find_description(service.get_event(event_id), language)}
