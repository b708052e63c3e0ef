"""Carries due rows to an outside service, and retries them until their handler succeeds.

A sweep leases a row by committing the time of its next attempt, then calls the handler with no
transaction open. The handler finishes the row by rescheduling or deleting it; after a failure or
a crash the lease expires and the row is due again.
"""

import itertools
import logging
import time
from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic, NamedTuple, Self, TypeVar

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.database import Model, atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError

logger = logging.getLogger(__name__)

SWEEP_INTERVAL_SECONDS = 5
RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (15, 15, 30, 30, 60, 120, 300))


class SweptModel(Model):
    __abstract__ = True

    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)

    @classmethod
    def select_unlocked(cls) -> sa.Select[Self]:
        """Select and lock the rows that a sweep can handle without waiting for a lock."""
        return sa.select(cls).with_for_update(of=cls, key_share=True, skip_locked=True)

    def schedule_attempt(self, due_at: datetime | None) -> None:
        """Set when the sweep next handles this row; None means never."""
        self.attempt_count = 0
        self.next_attempt_at = due_at


Row = TypeVar("Row", bound=SweptModel)


class Backlog(NamedTuple):
    """The rows that are due. A leased row is not, until its lease expires."""

    row_count: int
    oldest_due_at: datetime | None


@dataclass(frozen=True)
class Sweep(Generic[Row]):
    """The rows of `model` that match `condition`, in the order of `priority` and then due time.

    `retry_delays` holds the lease of each attempt; the last one repeats. `on_refusal` receives
    the row and the reason of a GatewayRefusedError that escapes the handler.
    """

    model: type[Row]
    condition: sa.ColumnElement[bool] = sa.true()  # noqa: RUF009
    priority: Sequence[sa.ColumnElement[bool]] = ()
    retry_delays: Sequence[timedelta] = RETRY_DELAYS
    on_refusal: Callable[[Row, str], None] | None = None

    @atomic()
    def measure_backlog(self) -> Backlog:
        due_at = self.model.next_attempt_at
        statement = sa.select(sa.func.count(), sa.func.min(due_at))
        row = db.session.execute(statement.where(due_at <= get_utc_now(), self.condition)).one()
        return Backlog(*row)

    @atomic()
    def lease_rows(self, row_count: int) -> Sequence[Row]:
        now = get_utc_now()
        rows = db.session.scalars(
            self.model.select_unlocked()
            .where(self.model.next_attempt_at <= now, self.condition)
            .order_by(*self.priority, self.model.next_attempt_at)
            .limit(row_count)
            .execution_options(populate_existing=True)
        ).all()
        keys_by_attempt_count = defaultdict(list)
        for row in rows:
            keys_by_attempt_count[row.attempt_count].append(sa.inspect(row).identity)
        for attempt_count, keys in keys_by_attempt_count.items():
            delay = self.retry_delays[min(attempt_count, len(self.retry_delays) - 1)]
            db.session.execute(
                sa.update(self.model)
                .where(sa.tuple_(*sa.inspect(self.model).primary_key).in_(keys))
                .values(attempt_count=attempt_count + 1, next_attempt_at=now + delay)
            )
        return rows

    def handle_batches(
        self, handle_batch: Callable[[Sequence[Row]], None], size: int, max_count: int | None = None
    ) -> None:
        """Handle up to `max_count` batches of `size` rows, for at most one sweep interval."""
        deadline = time.monotonic() + SWEEP_INTERVAL_SECONDS
        for _ in itertools.islice(itertools.count(), max_count):
            if time.monotonic() >= deadline or not (rows := self.lease_rows(size)):
                return
            row_ids = [str(key) for row in rows for key in sa.inspect(row).identity or ()]
            try:
                handle_batch(rows)
            except (GatewayUnavailableError, GatewayRefusedError) as error:
                db.session.rollback()
                logger.warning("%s %.200s failed: %s", self.model.__name__, row_ids, error)
                if isinstance(error, GatewayRefusedError) and self.on_refusal:
                    for row in rows:
                        self.on_refusal(row, error.reason)

    def handle_rows(self, handle_row: Callable[[Row], None], max_count: int | None = None) -> None:
        self.handle_batches(lambda rows: handle_row(rows[0]), size=1, max_count=max_count)
