"""Derives an event's category and series from its title."""

import re

from tickwire.core.text_search import fold_text
from tickwire.economic_calendar.countries import EURO_AREA_ADJECTIVES
from tickwire.economic_calendar.models import EventCategory

# The first pattern that matches decides, so the specific ones come first.
CATEGORY_PATTERNS = {
    EventCategory.HOLIDAY: r"holiday",
    EventCategory.SPEECH: r"speaks|speech|testif|testimony",
    EventCategory.HOUSING: (
        r"hous(e|ing)\b|\bhome\b|\bn?hpi\b|mortgage|building (permit|approval|consent)"
        r"|construction (spending|output|work)"
    ),
    EventCategory.EMPLOYMENT: (
        r"employ|payroll|\bjobs?\b|jobless|claimant|earnings|wage|labou?r|productivity"
    ),
    EventCategory.INFLATION: r"inflation|\b(cpi|hicp|[si]?ppi|rpi|wpi|rmpi|fpi|pce)\b|price",
    EventCategory.CENTRAL_BANK: (
        r"(interest|cash|funds|bank|policy|overnight|refinancing|prime|deposit|repo) rate"
        r"|rate (decision|statement)|monetary policy|central.bank|beige book|asset purchase"
        r"|\b(fomc|mpc|fpc|ecb|boe|boj|boc|rba|rbnz|snb|buba|pboc)\b"
    ),
    EventCategory.ENERGY: r"\b(oil|gas|gasoline|opec|energy|eia)\b|api weekly",
    EventCategory.GOVERNMENT: (
        r"auction|budget|borrowing|treasury|election|government|\bgovt\b|summit|\b(imf|g7|g20)\b"
    ),
    EventCategory.GROWTH: r"\bgdp\b|growth|leading ind|economic (forecasts|barometer)",
    EventCategory.TRADE: (
        r"\btrade\b|current account|export|import|reserves|foreign|\btic\b|visitor"
    ),
    EventCategory.CREDIT: (
        r"money (supply|stock)|monetary base|loan|lending|(sector|consumer) credit"
    ),
    EventCategory.CONSUMER: r"consumer|retail|household|personal|card spending",
    EventCategory.BUSINESS: (
        r"\bpmi\b|manufactur|industr|business|services|orders|production|sentiment|confidence"
        r"|expectations|optimism|inventories|capacity|investment|capital|profits|sales|construction"
    ),
}

MONTH = r"jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
REFERENCE_PERIOD = re.compile(rf"\((?:(?:{MONTH})[a-z]*|q[1-4])(?:[ /][0-9]{{1,4}})?\)")
CANONICAL_SPELLINGS = {"mom": "m-m", "qoq": "q-q", "yoy": "y-y", "nonfarm": "non-farm"}


def derive_category(source_category: str, title: str) -> EventCategory:
    """Map the source's own category if it has one that fits, or else the title."""
    if source_category.casefold() in set(EventCategory):
        return EventCategory(source_category.casefold())
    for text in (source_category, title):
        for category, pattern in CATEGORY_PATTERNS.items():
            if re.search(pattern, text, re.IGNORECASE):
                return category
    return EventCategory.OTHER


def build_series_key(country: str, title: str) -> str:
    """Ignore only case, accents, punctuation, a period such as "(Jan)" and a leading "German".

    Every other word separates series: "ADP", "Core", "Flash" and "y/y" each name another release.
    """
    words = re.findall(r"\w+", REFERENCE_PERIOD.sub("", fold_text(title)))
    if words and EURO_AREA_ADJECTIVES.get(words[0]) == country:
        words = words[1:]
    return f"{country}:{'-'.join(CANONICAL_SPELLINGS.get(word, word) for word in words)}"
