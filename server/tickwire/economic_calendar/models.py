from datetime import datetime
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, validates

from tickwire.core.database import Model, UuidPrimaryKey
from tickwire.core.languages import Language
from tickwire.core.text_search import tokenize_document
from tickwire.economic_calendar.surprise import Surprise, compute_surprise
from tickwire.economic_calendar.titles import EventCategory as EventCategory

LOW_IMPACT, MEDIUM_IMPACT, HIGH_IMPACT = 1, 2, 3
MAX_TITLE_LENGTH = 200
MAX_VALUE_LENGTH = 40
MAX_DESCRIPTION_LENGTH = 300
FILE_SOURCE = "file"


class EconomicEvent(Model):
    __tablename__ = "economic_events"
    __table_args__ = (
        sa.CheckConstraint("impact BETWEEN 1 AND 3", name="impact_range"),
        sa.UniqueConstraint("source", "external_id"),
        sa.Index(None, "time", "id"),
        sa.Index(None, "series_key", "time"),
        sa.Index(None, "country", "time", "id"),
        sa.Index(None, "currency", "time", "id"),
        sa.Index(None, "category", "time", "id"),
        sa.Index(None, "impact", "time", "id"),
        sa.Index(None, "country", "impact", "time"),
        sa.Index(None, "country", "category", "time"),
        sa.Index(None, "category", "impact", "time"),
        sa.Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[UuidPrimaryKey]
    time: Mapped[datetime]
    """For an all-day event, 12:00 UTC on its date."""
    all_day: Mapped[bool] = mapped_column(default=False)
    country: Mapped[str]
    """ISO 3166-1 alpha-2, "EU" for the euro area or "WW" for a worldwide event."""
    currency: Mapped[str | None]
    title: Mapped[str]
    category: Mapped[EventCategory] = mapped_column(default=EventCategory.OTHER)
    impact: Mapped[int] = mapped_column(sa.SmallInteger)
    actual: Mapped[str | None]
    forecast: Mapped[str | None]
    previous: Mapped[str | None]
    cancelled: Mapped[bool] = mapped_column(default=False)
    series_key: Mapped[str] = mapped_column(default="")
    """Equal for all releases of one indicator in one country; see `series`."""
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    source: Mapped[str] = mapped_column(default=FILE_SOURCE)
    external_id: Mapped[str | None]
    source_time: Mapped[datetime] = mapped_column(
        index=True, default=lambda context: context.get_current_parameters()["time"]
    )
    """The time that the source gives, which imports match on even if an editor changed `time`."""
    is_unlisted: Mapped[bool] = mapped_column(default=False)
    """Whether the source stopped listing the event before its time."""
    source_values: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    """For each field that an editor corrected, the value that the source gives."""

    @validates("title")
    def update_search_vector(self, key: str, title: str) -> str:
        self.search_vector = " ".join(f"'{token}'" for token in tokenize_document(title))
        return title

    @property
    def surprise(self) -> Surprise | None:
        return compute_surprise(self.title, self.actual, self.forecast)


class SeriesDescription(Model):
    """An editor's description of a series, which replaces the built-in one in its language."""

    __tablename__ = "series_descriptions"

    base_key: Mapped[str] = mapped_column(primary_key=True)
    language: Mapped[Language] = mapped_column(primary_key=True)
    text: Mapped[str]
