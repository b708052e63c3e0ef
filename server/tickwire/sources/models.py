from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.database import Model


class SourceKind(StrEnum):
    NEWS = "news"
    CALENDAR = "calendar"


class SourceStatus(Model):
    """The polling state of one configured feed. The first attempt creates the row."""

    __tablename__ = "source_statuses"

    kind: Mapped[SourceKind] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    # Identifies the URL that issued the validators. The URL itself may hold an API key.
    url_digest: Mapped[str | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    claimed_until: Mapped[datetime | None]
    last_attempt_at: Mapped[datetime]
    last_success_at: Mapped[datetime | None]
    last_error_at: Mapped[datetime | None]
    last_error: Mapped[str | None]

    @property
    def is_failing(self) -> bool:
        """Whether the latest finished attempt failed."""
        if self.last_error_at is None:
            return False
        return self.last_success_at is None or self.last_success_at < self.last_error_at
