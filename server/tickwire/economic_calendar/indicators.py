"""Recognises the most watched kinds of indicator by their titles, most important first."""

import re
from functools import lru_cache

PATTERNS_BY_INDICATOR = {
    "policy_rate": (
        r"^(?!.*(vote|probab)).*((interest|cash|funds|bank|policy|overnight|refinancing|prime) rate"
        r"|rate decision)"
    ),
    "policy_statement": r"(fomc|rate|policy) (statement|summary)|monetary policy assessment",
    "press_conference": r"press conference",
    "payrolls": r"^(?!.*\badp\b).*(non\W?farm (payroll|employment)|\bnfp\b)",
    "cpi": (
        r"^(?!.*\b(core|trimmed|median|common)\b).*(\b(cpi|hicp)\b|consumer price|inflation rate)"
    ),
    "core_cpi": r"\b(cpi|hicp)\b|consumer price|inflation rate",
    "gdp": r"^(?!.*(price|deflator)).*(\bgdp\b|gross domestic product)",
    "employment": r"^(?!.*\badp\b).*\b(employment change|change in employment)",
    "pce": r"\bpce\b|personal consumption expenditures\W+price|core personal consumption",
    "retail_sales": r"^(?!.*\b(core|ex|excl\w*)\b).*retail sales",
    "core_retail_sales": r"retail sales",
    "unemployment": r"(unemployment|jobless) rate",
    "wages": r"(hourly|average|cash) earnings|wage (price|growth)|employment cost",
    "minutes": r"\bminutes\b|meeting accounts",
    "manufacturing_pmi": r"(?<!non-)(?<!non )\bmanufacturing pmi|ism manufacturing$",
    "services_pmi": r"(services|non.manufacturing) pmi",
    "adp": r"\badp\b",
    "ppi": r"\bppi\b|producer price",
    "jobless_claims": r"(unemployment|jobless) claims|claimant count",
    "job_openings": r"\bjolts\b|job openings",
    "durable_goods": r"durable goods",
    "consumer_confidence": r"consumer (confidence|sentiment|climate)",
    "business_confidence": r"business (confidence|climate)|\b(ifo|tankan)\b",
    "economic_sentiment": r"economic sentiment|\b(zew|sentix)\b",
    "industrial_production": r"(industrial|manufacturing) production",
    "factory_orders": r"(factory|machinery|industrial) orders",
    "trade_balance": r"trade balance|balance of trade",
    "current_account": r"current account",
    "housing_starts": r"housing starts|building (permits|approvals|consents)",
    "home_sales": r"home sales",
    "oil_inventories": r"crude oil (inventories|stocks)",
}
INDICATORS = list(PATTERNS_BY_INDICATOR)


@lru_cache(maxsize=4096)
def find_indicator(title: str) -> str | None:
    for indicator, pattern in PATTERNS_BY_INDICATOR.items():
        if re.search(pattern, title, re.IGNORECASE):
            return indicator
    return None


def get_indicator_rank(title: str) -> int:
    """Return the index of the title's indicator; an unrecognised title ranks last."""
    indicator = find_indicator(title)
    return INDICATORS.index(indicator) if indicator else len(INDICATORS)
