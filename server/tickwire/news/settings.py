from pydantic import BaseModel, ConfigDict, Field, HttpUrl, field_validator

from tickwire.gateways.source_client import RequestHeaders
from tickwire.news.models import MAX_SOURCE_LENGTH, ArticleKind, Category


class NewsSource(BaseModel):
    """What the items of one feed have in common. `category` applies when no keyword decides."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    source: str = Field(min_length=1, max_length=MAX_SOURCE_LENGTH)
    kind: ArticleKind = ArticleKind.NEWS
    category: Category = Category.GENERAL


class NewsFeed(NewsSource):
    url: HttpUrl
    headers: RequestHeaders = {}
    interval_seconds: int = Field(default=30, ge=1, le=86_400)


class NewsSettings(BaseModel):
    news_feeds: list[NewsFeed] = Field(
        default=[],
        description='RSS and Atom feeds as JSON: [{"source", "url", "kind", "category", '
        '"interval_seconds", "headers"}]. source and url are required.',
    )
    news_editorial_source: str = Field(
        default="Tickwire",
        min_length=1,
        max_length=MAX_SOURCE_LENGTH,
        description="The source name shown on the articles that the broker's editors write.",
    )

    @field_validator("news_feeds")
    @classmethod
    def reject_repeated_sources(cls, feeds: list[NewsFeed]) -> list[NewsFeed]:
        if len({feed.source for feed in feeds}) < len(feeds):
            raise ValueError("each feed needs a source name of its own")
        return feeds

    def find_news_feed(self, source: str) -> NewsFeed | None:
        return next((feed for feed in self.news_feeds if feed.source == source), None)
