from tickwire.feed.settings import FeedSettings


class FixQuoteSource:
    def __init__(self, settings: FeedSettings) -> None:
        self._settings = settings
