from tickwire.gateways.fix.quote_source import FixQuoteSource
from tickwire.gateways.quote_source import QuoteSource
from tickwire.settings import Settings
from tickwire_dev.environment import DevEnvironment


def create_quote_source(environment: DevEnvironment, settings: Settings) -> QuoteSource:
    return FixQuoteSource(settings)
