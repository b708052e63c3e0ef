from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tickwire.core.api.pagination import PageQuerySchema, create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.economic_calendar.models import HIGH_IMPACT, LOW_IMPACT, EventCategory
from tickwire.economic_calendar.surprise import Comparison, Outcome

MAX_FILTER_VALUES = 300
MAX_KEYWORD_LENGTH = 100


class FilterValuesField(fields.List[Any]):
    """Accepts both `country=US&country=GB` and `country=US,GB`."""

    def __init__(self, item_field: fields.Field[Any], data_key: str) -> None:
        super().__init__(
            item_field, data_key=data_key, validate=validate.Length(max=MAX_FILTER_VALUES)
        )

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        items = [item.strip() for text in value for item in text.split(",") if item.strip()]
        return super()._deserialize(items, *args, **kwargs)


class SurpriseSchema(ApiSchema):
    comparison = fields.Enum(Comparison, by_value=True, required=True)
    outcome = fields.Enum(Outcome, by_value=True, required=True, allow_none=True)


class EventSchema(ApiSchema):
    id = fields.UUID(required=True)
    time = TimeField(required=True)
    all_day = fields.Boolean(required=True)
    country = fields.String(required=True)
    currency = fields.String(required=True, allow_none=True)
    title = fields.String(required=True)
    category = fields.Enum(EventCategory, by_value=True, required=True)
    impact = fields.Integer(required=True)
    actual = fields.String(required=True, allow_none=True)
    forecast = fields.String(required=True, allow_none=True)
    previous = fields.String(required=True, allow_none=True)
    surprise = fields.Nested(SurpriseSchema, required=True, allow_none=True)
    cancelled = fields.Boolean(required=True)


EventPageSchema = create_page_schema(EventSchema)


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
    categories = FilterValuesField(fields.Enum(EventCategory, by_value=True), "category")
    keyword = fields.String(data_key="q", validate=validate.Length(max=MAX_KEYWORD_LENGTH))

    @validates_schema
    def check_period(self, data: dict[str, Any], **kwargs: Any) -> None:
        if "start_time" in data and "end_time" in data and data["end_time"] < data["start_time"]:
            raise ValidationError("Must not be before `from`.", "to")


class EventCountrySchema(ApiSchema):
    code = fields.String(required=True)


EventCountryPageSchema = create_page_schema(EventCountrySchema)
