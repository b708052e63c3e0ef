"""Sample strategies, whose daily returns are random but the same on every run."""

from datetime import date, timedelta
from random import Random

from tickwire.core.database import get_utc_now
from tickwire.gateways.trading_platform import DailyReturn, StrategyListing

HISTORY_DAY_COUNT = 365
SATURDAY = 5

# Alias, risk, minimum investment, mean daily return in percent, description.
SAMPLES = [
    ("Steady Carry", 2, 50, 0.03, "Holds higher-yielding majors for weeks, with low leverage."),
    ("Tokyo Range", 3, 50, 0.04, "Trades yen ranges in the Asian session. Flat before London."),
    ("Macro Swing", 4, 250, 0.07, "Follows central bank policy in the majors, over several days."),
    ("London Breakout", 5, 100, 0.10, "Trades the first hour's range in GBP/USD and EUR/USD."),
    ("Cross Reversion", 6, 200, -0.02, "Fades stretched moves in the euro and sterling crosses."),
    ("Gold Momentum", 7, 500, 0.16, "Follows trends in gold and silver, with trailing stops."),
    ("News Spike", 8, 100, 0.14, "Enters on large surprises in data releases, for minutes."),
    ("Exotic Trend", 9, 1000, 0.05, "Follows trends in emerging-market currencies. Large swings."),
]


def generate_daily_returns(alias: str, risk: int, mean_pct: float) -> list[DailyReturn]:
    today = get_utc_now().date()
    days: list[date] = [today - timedelta(days=age) for age in range(HISTORY_DAY_COUNT, 0, -1)]
    return [
        DailyReturn(
            date=day, return_pct=round(Random(f"{alias} {day}").gauss(mean_pct, risk * 0.14), 3)
        )
        for day in days
        if day.weekday() < SATURDAY
    ]


def get_strategy_id(alias: str) -> str:
    return alias.lower().replace(" ", "-")


STRATEGY_IDS = {get_strategy_id(sample[0]) for sample in SAMPLES}


def generate_listings() -> list[StrategyListing]:
    return [
        StrategyListing(
            id=get_strategy_id(alias),
            manager_alias=alias,
            description=description,
            risk=risk,
            min_invest=f"{min_invest}.00",
            external_follower_count=Random(alias).randrange(20, 1500),
            daily_returns=generate_daily_returns(alias, risk, mean_pct),
        )
        for alias, risk, min_invest, mean_pct, description in SAMPLES
    ]
