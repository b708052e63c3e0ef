"""What accounts, transactions and follows share: idempotent creation, locking and sweeps.

Every change to a client's money first takes `lock_user`, so checks hold until the commit and
locks have one order. No lock is held during a gateway call: a sweep leases the row, calls the
gateway, then locks and checks that the row is still in the state that the call was made for.
"""

import hashlib
import logging
import time
import uuid
from collections.abc import Callable
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import TypeVar

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.api.json import encode_json
from tickwire.auth.service import lock_user
from tickwire.database import CreatedAt, Model, UuidPrimaryKey, db, get_utc_now
from tickwire.errors import NotFoundError, RefusalError
from tickwire.gateways.errors import GatewayRefusedError, GatewayUnavailableError

logger = logging.getLogger(__name__)

SWEEP_INTERVAL_SECONDS = 5
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (15, 15, 30, 30, 60, 120, 300)]


class ClientRecord(Model):
    """A row that a client's idempotent request creates and a sweep carries to a gateway."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    # No cascade: financial records are deleted only by code that knows the retention rules.
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id"))
    idempotency_key: Mapped[str]
    request_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]

    def schedule_attempt(self, due_at: datetime | None) -> None:
        """Set when the sweep next handles this row; None means never."""
        self.attempt_count = 0
        self.next_attempt_at = due_at


Record = TypeVar("Record", bound=ClientRecord)


def hash_request(request: object) -> str:
    return hashlib.sha256(encode_json(request)).hexdigest()


def find_repeated_request(
    model: type[Record], user_id: uuid.UUID, idempotency_key: str, request: object
) -> Record | None:
    """Lock the user, and return the row that an earlier request with this key created."""
    lock_user(user_id)
    statement = sa.select(model).filter_by(user_id=user_id, idempotency_key=idempotency_key)
    record = db.session.scalar(statement.execution_options(populate_existing=True))
    if record and record.request_hash != hash_request(request):
        raise RefusalError(
            "idempotency_key_reused",
            "Idempotency-Key was already used with a different body.",
            status=HTTPStatus.CONFLICT,
        )
    return record


def get_own_record(model: type[Record], user_id: uuid.UUID, record_id: uuid.UUID) -> Record:
    record = db.session.get(model, record_id, populate_existing=True)
    if record is None or record.user_id != user_id:
        raise NotFoundError(model.__name__, record_id)
    return record


def lock_record(record: Record) -> Record:
    """Lock the record's owner, then reload the record. Call it before changing the record."""
    lock_user(record.user_id, allow_deleted=True)
    return get_own_record(type(record), record.user_id, record.id)


def lease_due_record(
    model: type[Record], is_deferrable: sa.ColumnElement[bool] | None
) -> Record | None:
    """Commit the time of the next retry first, so that a crash only delays the row."""
    now = get_utc_now()
    priority = [] if is_deferrable is None else [is_deferrable]
    record = db.session.scalar(
        sa.select(model)
        .where(model.next_attempt_at <= now)
        .order_by(*priority, model.next_attempt_at)
        .limit(1)
        .with_for_update(of=model, key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if record:
        delay = RETRY_DELAYS[min(record.attempt_count, len(RETRY_DELAYS) - 1)]
        record.next_attempt_at = now + delay
        record.attempt_count += 1
    db.session.commit()
    return record


def sweep_due_records(
    model: type[Record],
    handle_record: Callable[[Record], None],
    is_deferrable: sa.ColumnElement[bool] | None = None,
) -> None:
    """Handle due rows for one sweep interval at most, so that a slow gateway frees the worker.

    Rows that match `is_deferrable` wait until no other row is due.
    """
    deadline = time.monotonic() + SWEEP_INTERVAL_SECONDS
    while time.monotonic() < deadline and (record := lease_due_record(model, is_deferrable)):
        try:
            handle_record(record)
        except (GatewayUnavailableError, GatewayRefusedError) as error:
            logger.warning("%s %s will be retried: %s", model.__name__, record.id, error)
            db.session.rollback()
