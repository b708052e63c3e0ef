from tickwire.gateways.quote_source import QuoteSource
from tickwire.settings import Settings
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.price_feed.random_walk import RandomWalkQuoteSource
from tickwire_dev.price_feed.replay import ReplayOptions, ReplayQuoteSource


def create_quote_source(environment: DevEnvironment, settings: Settings) -> QuoteSource:
    options = ReplayOptions()
    if options.file is None:
        return RandomWalkQuoteSource()
    return ReplayQuoteSource(settings, options.file, options.symbol, options.exact_prices)
