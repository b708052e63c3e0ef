import uuid
from typing import Any

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.core.api.pagination import Page
from tickwire.core.api.shared_replies import SharedBlueprint
from tickwire.news import service
from tickwire.news.models import Article, FeedPreferences
from tickwire.news.schemas import (
    FeedPreferencesSchema,
    NewsItemSchema,
    NewsPageSchema,
    NewsQuerySchema,
)
from tickwire.news.search import ArticleFilter

public_blueprint = SharedBlueprint("news", __name__)
private_blueprint = PrivateBlueprint("feed_preferences", __name__)


@public_blueprint.get("/news")
@public_blueprint.arguments(NewsQuerySchema, location="query", as_kwargs=True)
@public_blueprint.response(200, NewsPageSchema)
def list_articles(limit: int, cursor: str | None, **criteria: Any) -> Page[Article]:
    """List or search articles, newest first, without their bodies.

    An article must match every given parameter, and any one value of a repeated parameter.
    feedCategory and feedSymbol ("My feed") count as one parameter; feedSymbol also matches the
    articles about either currency of the instrument.
    """
    return service.list_articles(ArticleFilter(**criteria), limit=limit, cursor=cursor)


@public_blueprint.get("/news/<uuid:article_id>")
@public_blueprint.response(200, NewsItemSchema)
def get_article(article_id: uuid.UUID) -> Article:
    """Get a published article."""
    return service.get_published_article(article_id)


@private_blueprint.get("/feed-preferences")
@private_blueprint.response(200, FeedPreferencesSchema)
def get_feed_preferences() -> FeedPreferences:
    """Get the categories and instruments of "My feed"."""
    return service.get_feed_preferences(get_current_user().id)


@private_blueprint.put("/feed-preferences")
@private_blueprint.arguments(FeedPreferencesSchema, as_kwargs=True)
@private_blueprint.response(200, FeedPreferencesSchema)
def save_feed_preferences(categories: list[str], symbols: list[str]) -> FeedPreferences:
    """Replace the categories and instruments of "My feed"."""
    return service.save_feed_preferences(
        get_current_user().id, categories=categories, symbols=symbols
    )
