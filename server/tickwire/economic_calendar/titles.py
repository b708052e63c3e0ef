"""Derives an event's category, and the direction of a welcome surprise, from its title.

In both tables the first pattern that matches decides, so the specific ones come first.
"""

import enum
import re


class EventCategory(enum.StrEnum):
    CENTRAL_BANK = "central_bank"
    EMPLOYMENT = "employment"
    INFLATION = "inflation"
    GROWTH = "growth"
    BUSINESS = "business"
    CONSUMER = "consumer"
    HOUSING = "housing"
    TRADE = "trade"
    CREDIT = "credit"
    GOVERNMENT = "government"
    ENERGY = "energy"
    SPEECH = "speech"
    HOLIDAY = "holiday"
    OTHER = "other"


PRICE_INDEXES = r"inflation|deflator|\b(cpi[fh]?|hicp|[si]?ppi|rpi|wpi|rmpi|fpi|pce|cgpi)\b|price"
CORE_PCE = r"core personal consumption"
GDP = r"\bg[dn]p\b|gross (domestic|national) product"
BUSINESS_SURVEYS = (
    r"\b(pmi|ism|ifo|zew|tankan|ivey|sentix|nfib)\b|purchasing managers|empire state"
    r"|(philly|philadelphia|richmond|dallas|kansas( city)?|chicago) fed(?!.s)"
)

CATEGORY_PATTERNS = [
    (EventCategory.HOLIDAY, r"holiday(?! (sales|spending))"),
    (EventCategory.SPEECH, r"speaks|speech|testif|testimony"),
    (EventCategory.GOVERNMENT, r"(house|senate|parliament\w*|confidence) vote|white house"),
    (
        EventCategory.HOUSING,
        r"\bhous(e|ing)\b|\bhomes?\b|\bn?hpi\b|mortgage|building (permit|approval|consent)"
        r"|construction (spending|output|work)",
    ),
    (
        EventCategory.EMPLOYMENT,
        r"employ|payroll|\b(jobs?|nfp|jolts)\b|jobless|claim(s|ant)|earnings|wage|labou?r"
        r"|productivity|participation rate|weekly hours",
    ),
    (EventCategory.INFLATION, rf"{PRICE_INDEXES}|{CORE_PCE}"),
    (EventCategory.CREDIT, r"money (supply|stock)|monetary base|(sector|consumer) credit"),
    (
        EventCategory.CENTRAL_BANK,
        r"(interest|cash|funds|bank|policy|overnight|refinancing|prime|deposit|repo|facility) rate"
        r"|rate (decision|statement)|monetary policy|central.bank|beige book|asset purchase"
        r"|\b(fomc|mpc|fpc|ecb|boe|boj|boc|rba|rbnz|snb|buba|pboc)\b|jackson hole|stress test"
        r"|^fed\b|financial stability",
    ),
    (EventCategory.ENERGY, r"\b(oil|gas|gasoline|opec|energy|eia)\b|api weekly"),
    (
        EventCategory.GOVERNMENT,
        r"auction|budget|fiscal|borrowing|treasury|election|government|summit|referendum|president"
        r"|\b(govt|imf|g7|g20|ecofin|eurogroup|brexit)\b|european council|ministers"
        r"|(autumn|spring) (forecast )?statement",
    ),
    (EventCategory.GROWTH, rf"{GDP}|leading (economic )?ind|economic (forecasts|barometer|growth)"),
    (
        EventCategory.TRADE,
        r"\btrade\b|current account|export|import|reserves|foreign|\btic\b|visitor",
    ),
    (EventCategory.CREDIT, r"loan|lending"),
    (EventCategory.CONSUMER, r"consumer|retail|household|personal|card spending|michigan"),
    (
        EventCategory.BUSINESS,
        rf"{BUSINESS_SURVEYS}|manufactur|industr|business|services|orders|production|sentiment"
        r"|confidence|expectations|optimism|inventories|capacity|investment|capital|profits|sales"
        r"|construction",
    ),
    (EventCategory.GROWTH, r"growth"),
]

# Prices, wages, interest rates and inventories have no direction: whether a higher figure is
# welcome depends on the economy's state.
DIRECTION_PATTERNS = [
    (
        None,
        rf"{PRICE_INDEXES}|{CORE_PCE}|cost|wage|earnings|inventor|import|mortgage rate"
        r"|sales tax|vote",
    ),
    (
        False,
        r"un(der)?employ|jobless|jobseeker|claim|job cuts|layoffs|redundanc|delinquenc|bankruptc"
        r"|insolvenc|net borrowing|deficit|debt",
    ),
    (
        True,
        rf"{GDP}|{BUSINESS_SURVEYS}|employment|payroll|\bnfp\b|job (openings|advert|vacanc)"
        r"|participation rate|production|output|\borders?\b|sales|retail trade|confidence|sentiment"
        r"|climate|optimism|(trade|budget) balance|balance of trade|surplus|current account"
        r"|export|housing (starts|market index)|permits|approvals|consents|productivity"
        r"|(consumer|household|personal|construction|capital|card) (spending|consumption)"
        r"|capital expenditure|personal income|profit|manufacturing (index|survey)|services index"
        r"|index of services|activity|leading (economic )?ind|barometer|capacity utili|investment"
        r"|(economic|consumer|business) (expectations|conditions|outlook)|small business index",
    ),
]


def derive_category(source_category: str, title: str) -> EventCategory:
    """Map the source's own category if it has one that fits, or else the title."""
    if source_category.casefold() in set(EventCategory):
        return EventCategory(source_category.casefold())
    for text in (source_category, title):
        for category, pattern in CATEGORY_PATTERNS:
            if re.search(pattern, text, re.IGNORECASE):
                return category
    return EventCategory.OTHER


def is_higher_better(title: str) -> bool | None:
    for direction, pattern in DIRECTION_PATTERNS:
        if re.search(pattern, title, re.IGNORECASE):
            return direction
    return None
