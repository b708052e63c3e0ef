import uuid
from typing import Any

from tickwire.core.api.blueprint import Blueprint
from tickwire.core.api.pagination import Page
from tickwire.economic_calendar import service
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.schemas import (
    EventCountryPageSchema,
    EventPageSchema,
    EventQuerySchema,
    EventSchema,
)

blueprint = Blueprint("economic_calendar", __name__)


@blueprint.get("/events")
@blueprint.arguments(EventQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, EventPageSchema)
def list_events(limit: int, cursor: str | None, **filters: Any) -> Page[EconomicEvent]:
    """List the events that are not cancelled, earliest first."""
    return service.list_events(service.EventFilter(**filters), limit, cursor)


@blueprint.get("/events/countries")
@blueprint.response(200, EventCountryPageSchema)
def list_event_countries() -> Page[dict[str, str]]:
    """List the countries that have events."""
    return Page([{"code": code} for code in service.list_countries()])


@blueprint.get("/events/<uuid:event_id>")
@blueprint.response(200, EventSchema)
def get_event(event_id: uuid.UUID) -> EconomicEvent:
    """Get an event, cancelled or not."""
    return service.get_event(event_id)
