from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.news.importer import import_feed
from tickwire.settings import Settings
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.news.stand_in import render_feed
from tickwire_dev.news.stories import FEEDS_BY_KIND


def seed_data(environment: DevEnvironment) -> None:
    """Import what the first poll would, so that the app has news from its first second."""
    for feed in get_settings(Settings).news_feeds:
        stories = FEEDS_BY_KIND[feed.kind].list_stories(get_utc_now())
        import_feed(render_feed(feed.kind, stories), feed)
