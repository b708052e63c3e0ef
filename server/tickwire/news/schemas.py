from typing import Any

from marshmallow import fields, validate

from tickwire.core.api.pagination import PageQuerySchema, create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.news.models import ArticleKind, Category

MAX_QUERY_LENGTH = 200
MAX_LIST_LENGTH = 30


def create_list_field(item_field: fields.Field[Any], **options: Any) -> fields.List[Any]:
    return fields.List(item_field, validate=validate.Length(max=MAX_LIST_LENGTH), **options)


class NewsSummarySchema(ApiSchema):
    id = fields.UUID(required=True)
    headline = fields.String(required=True)
    summary = fields.String(required=True)
    category = fields.Enum(Category, by_value=True, required=True)
    kind = fields.Enum(ArticleKind, by_value=True, required=True)
    symbols = fields.List(fields.String(), required=True)
    currencies = fields.List(
        fields.String(), required=True, metadata={"description": "What the article is about."}
    )
    published_at = TimeField(required=True)
    base_prices = fields.Dict(
        fields.String(),
        fields.Float(),
        required=True,
        metadata={"description": "The bid at publication of each of `symbols` that has candles."},
    )
    source = fields.String(required=True)
    author_role = fields.String(required=True, allow_none=True)


class NewsItemSchema(NewsSummarySchema):
    body = fields.String(
        required=True, metadata={"description": "Plain text; an empty line ends a paragraph."}
    )
    url = fields.String(required=True, allow_none=True)


NewsPageSchema = create_page_schema(NewsSummarySchema)


class NewsQuerySchema(PageQuerySchema):
    query = fields.String(data_key="q", validate=validate.Length(max=MAX_QUERY_LENGTH))
    categories = create_list_field(fields.Enum(Category, by_value=True), data_key="category")
    kinds = create_list_field(fields.Enum(ArticleKind, by_value=True), data_key="kind")
    symbols = create_list_field(fields.String(), data_key="symbol")
    sources = create_list_field(fields.String(), data_key="source")
    feed_categories = create_list_field(
        fields.Enum(Category, by_value=True), data_key="feedCategory"
    )
    feed_symbols = create_list_field(fields.String(), data_key="feedSymbol")
    start_time = TimeField(data_key="from", load_default=None)
    end_time = TimeField(data_key="to", load_default=None)


class FeedPreferencesSchema(ApiSchema):
    categories = create_list_field(
        fields.String(validate=validate.OneOf([category.value for category in Category])),
        required=True,
    )
    symbols = create_list_field(fields.String(), required=True)
