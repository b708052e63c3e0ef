"""Generates simulated stories. Each time slot gives the same story, so no state is stored."""

import random
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

DISCLAIMER = "This is simulated content for development. It does not describe real events."


class Story(NamedTuple):
    headline: str
    paragraphs: list[str]


class Market(NamedTuple):
    name: str
    symbol: str
    central_bank: str
    region: str


MARKETS = [
    Market("Euro", "EUR/USD", "ECB", "Eurozone"),
    Market("Sterling", "GBP/USD", "BoE", "UK"),
    Market("Yen", "USD/JPY", "BoJ", "Japan"),
    Market("Swiss franc", "USD/CHF", "SNB", "Swiss"),
    Market("Aussie", "AUD/USD", "RBA", "Australian"),
    Market("Loonie", "USD/CAD", "BoC", "Canadian"),
    Market("Kiwi", "NZD/USD", "RBNZ", "New Zealand"),
]
PHRASES = {
    "move": ["climbs", "slips", "steadies", "rebounds", "trims losses", "extends gains"],
    "driver": [
        "as Treasury yields climb",
        "before US payrolls",
        "as risk appetite fades",
        "in thin trading",
        "after retail data",
        "ahead of Fed minutes",
    ],
    "stance": ["signals no rush on rates", "warns on sticky prices", "leaves a cut on the table"],
    "indicator": ["inflation", "GDP growth", "unemployment", "manufacturing PMI"],
    "result": ["beats forecasts", "misses forecasts", "matches forecasts"],
    "metal": ["Gold", "Silver", "Platinum"],
    "setup": ["range narrows", "rally loses momentum", "pullback finds buyers", "trend holds"],
    "timing": ["before next week’s inflation report", "into the London fix", "as volatility falls"],
}
# Headline, then lead paragraph.
NEWS_TEMPLATES = [
    ("{name} {move} {driver}", "{symbol} covered {pips} pips in an hour as traders repositioned."),
    ("{central_bank} {stance}", "Swaps now price a {odds}% chance of a move at the next meeting."),
    ("{region} {indicator} {result}", "{symbol} moved {pips} pips in the minutes after the data."),
    ("{metal} {move} {driver}", "Dealers reported steady demand from funds and jewellers."),
    ("Oil {move} {driver}", "Traders weighed supply talks against a rise in inventories."),
    ("Stocks hold their range {driver}", "About {odds}% of the index’s members traded higher."),
]
COMPANY_STORIES = [
    Story("Platinum and palladium are now on MT5", ["Both trade against the dollar from Monday."]),
    Story("Tighter spreads on EUR/USD", ["The new pricing applies to all live accounts."]),
    Story("New evening seminars on risk", ["Registration is open under Account, Seminars."]),
    Story("Faster card withdrawals", ["Requests approved by noon are now paid the same day."]),
    Story("Planned maintenance on Saturday", ["MT4 and MT5 are unavailable for about an hour."]),
]


def choose_phrases(slot: int) -> dict[str, object]:
    generator = random.Random(slot)
    return {
        **MARKETS[slot % len(MARKETS)]._asdict(),
        **{name: generator.choice(phrases) for name, phrases in PHRASES.items()},
        "pips": generator.randint(12, 60),
        "odds": generator.randint(25, 80),
    }


def create_news_story(slot: int) -> Story:
    templates = NEWS_TEMPLATES[slot % len(NEWS_TEMPLATES)]
    headline, lead = (template.format(**choose_phrases(slot)) for template in templates)
    return Story(headline, [lead, "Volumes were near their average for this time of day."])


def create_analysis_story(slot: int) -> Story:
    templates = [
        "{name}’s {setup} {timing}",
        "Three levels that matter for {symbol}, and what would break them.",
        "Support lies about {pips} pips below the market, where last week’s low meets the 50-day "
        "average. A daily close under it would put the monthly low in view.",
        "On the upside, sellers have defended the same zone three times. The next {central_bank} "
        "meeting is the likeliest trigger for a break.",
    ]
    headline, *paragraphs = (template.format(**choose_phrases(slot)) for template in templates)
    return Story(headline, paragraphs)


def create_company_story(slot: int) -> Story:
    return COMPANY_STORIES[slot % len(COMPANY_STORIES)]


@dataclass(frozen=True)
class SimulatedSource:
    source: str
    period: timedelta
    item_count: int
    create_story: Callable[[int], Story]

    def list_stories(self, now: datetime) -> list[tuple[datetime, Story]]:
        period_seconds = self.period.total_seconds()
        last_slot = int(now.timestamp() // period_seconds)
        return [
            (datetime.fromtimestamp(slot * period_seconds, UTC), self.create_story(slot))
            for slot in range(last_slot, last_slot - self.item_count, -1)
        ]


SOURCES_BY_KIND = {
    "news": SimulatedSource("Simulated wire", timedelta(seconds=90), 60, create_news_story),
    "analysis": SimulatedSource("Simulated desk", timedelta(minutes=20), 14, create_analysis_story),
    "company": SimulatedSource("Simulated broker", timedelta(hours=3), 5, create_company_story),
}
