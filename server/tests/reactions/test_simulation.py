from datetime import UTC, datetime, timedelta
from itertools import pairwise

import sqlalchemy as sa
import time_machine

from tests.reactions.support import get_reactions
from tickwire.core.database import db
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.market.models import Instrument
from tickwire_dev.economic_calendar import seed as calendar_seed
from tickwire_dev.market import seed as market_seed
from tickwire_dev.market.shocks import Shock, list_due_shocks
from tickwire_dev.price_feed.random_walk import load_random_walk

NOW = datetime(2026, 3, 9, 12, 30, 20, tzinfo=UTC)


def test_seed_gives_a_year_of_releases_matching_moves_and_spreads(guest, environment):
    db.session.execute(sa.update(Instrument).values(active=Instrument.symbol == "EUR/USD"))
    with time_machine.travel(NOW, tick=False):
        calendar_seed.seed_data(environment)
        market_seed.seed_data(environment)
        statement = sa.select(EconomicEvent).where(
            EconomicEvent.title.startswith("Retail Sales"),
            EconomicEvent.country == "US",
            EconomicEvent.time > NOW,
        )
        history = get_reactions(guest, db.session.scalars(statement).first())

    window, spread = history["windows"]["5"], history["spread"]
    assert history["windows"]["60"]["sampleSize"] == spread["sampleSize"] == 12
    assert window["aboveForecast"]["lowerCount"] > window["aboveForecast"]["higherCount"]
    assert spread["medianPeakPips"] > 3 * spread["usualPips"]


def test_each_frequent_release_is_due_once():
    minutes = [NOW + timedelta(minutes=offset) for offset in range(21)]

    shocks = [shock for pair in pairwise(minutes) for shock in list_due_shocks(*pair)]

    assert sorted(shock.currency for shock in shocks) == ["EUR", "GBP", "JPY", "USD"]


def test_live_release_moves_the_price_and_widens_the_spread(app):
    walk = load_random_walk()
    bid = walk.get_bid("EUR/USD")

    walk.apply_shock(Shock(NOW, "USD", is_weekly=False, score=5, spread_factor=10))

    tick = next(tick for tick in walk.generate_ticks() if tick.symbol == "EUR/USD")
    assert tick.bid < bid * 0.995
    assert tick.ask - tick.bid > 0.0005
