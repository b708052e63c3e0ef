"""The SQLAlchemy extension, shared column types and transactions."""

import enum
import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, ClassVar

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

AFTER_COMMIT_KEY = "after_commit_callbacks"
IN_ATOMIC_KEY = "in_atomic_block"


def get_utc_now() -> datetime:
    return datetime.now(UTC)


UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_utc_now)]
Money = Annotated[Decimal, mapped_column(sa.Numeric(18, 2))]


class Model(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: sa.Text(),
        datetime: sa.DateTime(timezone=True),
        float: sa.Double(),
        # Stored by value as text, so that a new member needs no ALTER TYPE.
        enum.StrEnum: sa.Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


@contextmanager
def atomic() -> Iterator[None]:
    """Run a block or a decorated function as one transaction; nothing else commits.

    The outermost block commits, or rolls back on an exception. An inner block joins it.
    """
    if db.session.info.get(IN_ATOMIC_KEY):
        yield
        return
    db.session.info[IN_ATOMIC_KEY] = True
    try:
        yield
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    finally:
        del db.session.info[IN_ATOMIC_KEY]


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it.

    The callback cannot use the database session.
    """
    db.session.connection()
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@sa.event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(AFTER_COMMIT_KEY, []):
            callback()


@sa.event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: sa.orm.SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(AFTER_COMMIT_KEY, None)
