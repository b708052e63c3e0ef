"""Statements about many rows that bind one parameter, since the driver's cost is per parameter."""

import uuid
from collections.abc import Iterable, Mapping, Sequence

import orjson
import sqlalchemy as sa

from tickwire.core.database import Model, db


def match_ids(
    column: sa.SQLColumnExpression[uuid.UUID], ids: Iterable[uuid.UUID]
) -> sa.ColumnElement[bool]:
    """Return the equivalent of `column.in_(ids)`."""
    return column == sa.any_(sa.literal(list(ids), sa.ARRAY(sa.Uuid)))


def insert_rows(model: type[Model], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which have the same keys. A column's Python default is evaluated only once."""
    if not rows:
        return
    columns = [sa.column(name, model.__table__.c[name].type) for name in rows[0]]
    encoded_rows = sa.literal(orjson.dumps(rows).decode()).cast(sa.JSON)
    records = sa.func.json_to_recordset(encoded_rows).table_valued(*columns)
    statement = sa.select(records.render_derived(with_types=True))
    db.session.execute(sa.insert(model).from_select(list(rows[0]), statement))
