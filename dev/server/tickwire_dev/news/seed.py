from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.news.importer import import_feed
from tickwire.settings import Settings
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.news.stand_in import render_feed
from tickwire_dev.news.stories import SOURCES_BY_KIND


def seed_data(environment: DevEnvironment) -> None:
    """Import the simulated stories, so that the app has news before the first poll."""
    for news_source in get_settings(Settings).news_feeds:
        stories = SOURCES_BY_KIND[news_source.kind].list_stories(get_utc_now())
        import_feed(render_feed(news_source.kind, stories), news_source)
