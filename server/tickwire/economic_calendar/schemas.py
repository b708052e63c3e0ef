from datetime import UTC
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tickwire.core.api.pagination import PageQuerySchema, create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.core.languages import Language
from tickwire.economic_calendar.details import EventDetails
from tickwire.economic_calendar.models import HIGH_IMPACT, LOW_IMPACT, EventCategory
from tickwire.economic_calendar.releases import Verdict
from tickwire.economic_calendar.surprise import Comparison, Outcome

MAX_FILTER_VALUES = 300
MAX_KEYWORD_LENGTH = 100


class FilterValuesField(fields.List[Any]):
    """Accepts both `country=US&country=GB` and `country=US,GB`."""

    def __init__(
        self, item_field: fields.Field[Any], data_key: str, max_count: int = MAX_FILTER_VALUES
    ) -> None:
        super().__init__(item_field, data_key=data_key, validate=validate.Length(max=max_count))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        items = [item.strip() for text in value for item in text.split(",") if item.strip()]
        return super()._deserialize(items, *args, **kwargs)


class SurpriseSchema(ApiSchema):
    comparison = fields.Enum(Comparison, by_value=True, required=True)
    outcome = fields.Enum(Outcome, by_value=True, required=True, allow_none=True)


class ReleaseSchema(ApiSchema):
    key = fields.String(
        required=True, metadata={"description": "Equal for one currency's events at one minute."}
    )
    index = fields.Integer(required=True, metadata={"description": "0 for the lead."})
    size = fields.Integer(required=True)
    impact = fields.Integer(required=True, metadata={"description": "Of the lead."})
    verdict = fields.Enum(Verdict, by_value=True, required=True, allow_none=True)


def create_figure_field(attribute: str, **options: Any) -> fields.String:
    return fields.String(required=True, allow_none=True, attribute=attribute, **options)


class FiguresSchema(ApiSchema):
    time = TimeField(required=True, attribute="event.time")
    actual = create_figure_field("event.actual")
    forecast = create_figure_field("event.forecast")
    previous = create_figure_field("event.previous")
    surprise = fields.Nested(
        SurpriseSchema, required=True, allow_none=True, attribute="event.surprise"
    )


class EventSchema(FiguresSchema):
    id = fields.UUID(required=True, attribute="event.id")
    all_day = fields.Boolean(required=True, attribute="event.all_day")
    country = fields.String(required=True, attribute="event.country")
    currency = fields.String(required=True, allow_none=True, attribute="event.currency")
    title = fields.String(required=True, attribute="event.title")
    category = fields.Enum(EventCategory, by_value=True, required=True, attribute="event.category")
    impact = fields.Integer(required=True, attribute="event.impact")
    cancelled = fields.Boolean(required=True, attribute="event.cancelled")
    release = fields.Nested(ReleaseSchema, required=True)
    revised_from = create_figure_field(
        "revised_from", metadata={"description": "`previous` as first reported, if it differs."}
    )

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Skip the fields' own serializers, which take most of the CPU time of a large page."""
        return list(map(dump_event, obj)) if many or self.many else dump_event(obj)


def dump_event(details: EventDetails) -> dict[str, Any]:
    """Return what the fields of `EventSchema` declare."""
    event, surprise = details.event, details.event.surprise
    return {
        "time": event.time.astimezone(UTC).isoformat().replace("+00:00", "Z"),
        "actual": event.actual,
        "forecast": event.forecast,
        "previous": event.previous,
        "surprise": surprise and dict(vars(surprise)),
        "id": str(event.id),
        "allDay": event.all_day,
        "country": event.country,
        "currency": event.currency,
        "title": event.title,
        "category": event.category,
        "impact": event.impact,
        "cancelled": event.cancelled,
        "release": dict(vars(details.release)),
        "revisedFrom": details.revised_from,
    }


class HistoryItemSchema(FiguresSchema):
    event_id = fields.UUID(required=True, attribute="event.id")
    revised_actual = create_figure_field(
        "revised_actual", metadata={"description": "The next release's `previous`, if it differs."}
    )


EventPageSchema = create_page_schema(EventSchema)
HistoryPageSchema = create_page_schema(HistoryItemSchema)


class EventQuerySchema(PageQuerySchema):
    start_time = TimeField(data_key="from", metadata={"description": "Inclusive."})
    end_time = TimeField(data_key="to", metadata={"description": "Exclusive."})
    countries = FilterValuesField(
        fields.String(validate=validate.Regexp("^[A-Za-z]{2}$")), "country"
    )
    currencies = FilterValuesField(
        fields.String(validate=validate.Regexp("^[A-Za-z]{3}$")), "currency"
    )
    impacts = FilterValuesField(
        fields.Integer(validate=validate.Range(LOW_IMPACT, HIGH_IMPACT)), "impact"
    )
    release_impact = fields.Integer(
        validate=validate.Range(LOW_IMPACT, HIGH_IMPACT),
        metadata={"description": "Whole releases whose lead has at least this impact."},
    )
    categories = FilterValuesField(fields.Enum(EventCategory, by_value=True), "category")
    keyword = fields.String(data_key="q", validate=validate.Length(max=MAX_KEYWORD_LENGTH))

    @validates_schema
    def check_period(self, data: dict[str, Any], **kwargs: Any) -> None:
        if "start_time" in data and "end_time" in data and data["end_time"] < data["start_time"]:
            raise ValidationError("Must not be before `from`.", "to")


class DescriptionQuerySchema(ApiSchema):
    language = fields.Enum(Language, by_value=True, load_default=Language.ENGLISH)


class DescriptionSchema(ApiSchema):
    text = fields.String(required=True, allow_none=True)


class EventCountrySchema(ApiSchema):
    code = fields.String(required=True)


EventCountryPageSchema = create_page_schema(EventCountrySchema)
