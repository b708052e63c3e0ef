from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, field_validator

from tickwire.core.languages import Language
from tickwire.gateways.source_client import RequestHeaders
from tickwire.news.models import MAX_SOURCE_LENGTH, ArticleKind, Category


class NewsSource(BaseModel):
    """The settings that apply to every item of one RSS or Atom source."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    source: str = Field(min_length=1, max_length=MAX_SOURCE_LENGTH)
    kind: ArticleKind = ArticleKind.NEWS
    # Applies when no keyword decides.
    category: Category = Category.GENERAL
    # Overrides the language that the document states.
    language: Language | None = None
    # Applies to dates with no zone, or with an ambiguous zone name.
    time_zone: ZoneInfo | None = None


class PolledNewsSource(NewsSource):
    url: HttpUrl
    headers: RequestHeaders = {}
    interval_seconds: int = Field(default=30, ge=1, le=86_400)


class NewsSettings(BaseModel):
    news_feeds: list[PolledNewsSource] = Field(
        default=[],
        description='RSS and Atom feeds as JSON: [{"source", "url", "kind", "category", '
        '"language", "time_zone", "interval_seconds", "headers"}]. source and url are required.',
    )
    news_editorial_source: str = Field(
        default="Tickwire",
        min_length=1,
        max_length=MAX_SOURCE_LENGTH,
        description="The source name shown on the articles that the broker's editors write.",
    )

    @field_validator("news_feeds")
    @classmethod
    def reject_repeated_sources(cls, sources: list[PolledNewsSource]) -> list[PolledNewsSource]:
        if len({news_source.source for news_source in sources}) < len(sources):
            raise ValueError("source names must be unique")
        return sources

    def find_news_source(self, name: str) -> PolledNewsSource | None:
        return {news_source.source: news_source for news_source in self.news_feeds}.get(name)
