from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.sweeps import SweptModel


class SourceKind(StrEnum):
    NEWS = "news"
    CALENDAR = "calendar"


class SourceStatus(SweptModel):
    """The polling state of one configured source. The first attempt creates the row.

    `next_attempt_at` ends a claim or a backoff; the source's interval applies in addition.
    """

    __tablename__ = "source_statuses"

    kind: Mapped[SourceKind] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    # Identifies the URL that issued the validators. The URL itself may hold an API key.
    url_digest: Mapped[str | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    last_attempt_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    last_error_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    last_actual_at: Mapped[datetime | None]
    """When a reply of this calendar source last held an actual."""
    skipped_row_count: Mapped[int] = mapped_column(default=0)
    row_errors: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), default=list)
    """The causes of the first skipped rows of the latest imported reply."""

    @property
    def is_failing(self) -> bool:
        """Whether the latest finished attempt failed."""
        if self.last_error_at is None:
            return False
        return self.last_success_at is None or self.last_success_at < self.last_error_at
