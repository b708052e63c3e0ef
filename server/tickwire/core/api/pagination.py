"""Keyset pagination: `{"items", "nextCursor"}` with the `limit` and `cursor` parameters."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

import sqlalchemy as sa
from marshmallow import Schema, fields, validate
from pydantic import Field, TypeAdapter
from sqlalchemy.orm import InstrumentedAttribute

from tickwire.core.api.json import encode_json
from tickwire.core.api.schemas import ApiSchema
from tickwire.core.database import db
from tickwire.core.errors import RefusalError

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 1000

Item = TypeVar("Item")
SortColumns = Sequence[InstrumentedAttribute[Any]]


@dataclass
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None = None


class PageQuerySchema(ApiSchema):
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(min=1, max=MAX_PAGE_SIZE)
    )
    cursor = fields.String(load_default=None, validate=validate.Length(max=500))


def create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the schema of a page of `item_schema`, named `<Item>Page` in OpenAPI."""
    return ApiSchema.from_dict(
        {
            "items": fields.List(fields.Nested(item_schema), required=True),
            "next_cursor": fields.String(required=True, allow_none=True),
        },
        name=item_schema.__name__.removesuffix("Schema") + "PageSchema",
    )


def encode_cursor(item: object, sort_columns: SortColumns) -> str:
    values = [getattr(item, column.key) for column in sort_columns]
    return base64.urlsafe_b64encode(encode_json(values)).decode()


def get_value_type(column: InstrumentedAttribute[Any]) -> Any:
    """Return the type of a cursor value, bounded to its column's width as PostgreSQL requires."""
    if not isinstance(column.type, sa.Integer):
        return column.type.python_type
    bound = 2**63 if isinstance(column.type, sa.BigInteger) else 2**31
    return Annotated[int, Field(ge=-bound, lt=bound)]


def decode_cursor(cursor: str, sort_columns: SortColumns) -> Any:
    value_types = tuple(get_value_type(column) for column in sort_columns)
    adapter: TypeAdapter[Any] = TypeAdapter(tuple[value_types])  # type: ignore[valid-type]
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise RefusalError("invalid_input", "cursor is not a nextCursor of this list.") from error


def fetch_page(
    statement: sa.Select[Item],
    sort_columns: SortColumns,
    *,
    limit: int,
    cursor: str | None,
    descending: bool = False,
) -> Page[Item]:
    """Fetch the rows after `cursor`. `sort_columns` must be unique together and indexed."""
    if cursor:
        sort_key, last_key = sa.tuple_(*sort_columns), decode_cursor(cursor, sort_columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(limit + 1)).all()
    items = rows[:limit]
    return Page(items, encode_cursor(items[-1], sort_columns) if len(rows) > limit else None)
