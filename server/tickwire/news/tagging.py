"""Derives an article's related instruments and its category from its text."""

import re
from collections.abc import Mapping, Sequence

from tickwire.news.models import MAX_ARTICLE_SYMBOLS, Category

# Alternatives of a regular expression. Case is ignored except inside (?-i:…).
NAMES_BY_CURRENCY = {
    "XAU": "gold|bullion",
    "XAG": "silver",
    "XPT": "platinum",
    "XPD": "palladium",
    "EUR": "euro|eurozone|ecb|european central bank",
    "GBP": "sterling|pound|(?-i:BoE|BOE)|bank of england",
    "JPY": "yen|boj|bank of japan",
    "CHF": "swiss franc|swissie|snb|swiss national bank",
    "AUD": "australian dollar|aussie(?: dollar)?|rba|reserve bank of australia",
    "CAD": "canadian dollar|loonie|boc|bank of canada",
    "NZD": "new zealand dollar|kiwi(?: dollar)?|rbnz|reserve bank of new zealand",
    "CNH": "yuan|renminbi|pboc|cny",
    "HKD": "hong kong dollar|hkma",
    "SGD": "singapore dollar",
    "THB": "baht|bank of thailand",
    "MXN": "mexican peso|banxico",
    "ZAR": "south african rand|sarb",
    "TRY": "lira|cbrt",
    "PLN": "z[lł]oty",
    "CZK": "koruna|czech national bank",
    "HUF": "forint",
    "SEK": "swedish krona|riksbank",
    "NOK": "norwegian krone|norges bank",
    "DKK": "danish krone",
    "ILS": "shekel|bank of israel",
    "USD": "dollar|greenback|(?-i:Fed|FED)|fomc|federal reserve|non-?farm|nfp",
}
CURRENCY_CODES = "|".join(NAMES_BY_CURRENCY)
PAIR = f"(?:{CURRENCY_CODES})[/-]?(?:{CURRENCY_CODES})"
# Nearly every market report mentions the dollar, so it counts only when nothing else is named.
DOLLAR_SYMBOLS = ("EUR/USD", "USD/JPY")

KEYWORDS_BY_CATEGORY = {
    Category.METALS: "gold|silver|platinum|palladium|bullion|copper|x(?:au|ag|pt|pd)(?:usd|eur)?",
    Category.CENTRAL_BANKS: (
        "central banks?|(?-i:Fed|FED|BoE|BOE)|fomc|federal reserve|ecb|boj|boc|snb|rba|rbnz|pboc"
        "|bank of (?:england|japan|canada)|monetary policy|interest rates?"
        "|rate (?:cut|hike|decision)s?"
    ),
    Category.ECONOMY: (
        "econom(?:y|ic)|euro (?:area|zone)|inflation|cpi|ppi|pce|pmi|gdp|payrolls|nfp|jobs|jobless"
        "|(?:un)?employment|wages|(?:retail|home) sales|durable goods|trade balance|tariffs?"
        "|consumer confidence|producer prices|recession|fiscal"
    ),
    Category.FOREX: (
        f"{PAIR}|forex|fx|currency|currencies|dollar|euro|yen|sterling|pound|franc|aussie|loonie"
        "|kiwi|yuan|rupee|peso|lira|z[lł]oty|baht"
    ),
    Category.ENERGY: "oil|crude|wti|brent|opec|natural gas",
    Category.STOCKS: "stocks?|equities|wall street|nasdaq|s&p 500|dow jones|dax|nikkei|ftse",
}


def compile_word_groups(alternatives_by_name: Mapping[str, str]) -> re.Pattern[str]:
    """Match whole Latin words; `\\b` would miss a pair inside Chinese or Thai text."""
    groups = "|".join(f"(?P<{name}>{words})" for name, words in alternatives_by_name.items())
    return re.compile(f"(?<![a-zà-ž])(?:{groups})(?![a-zà-ž])", re.IGNORECASE)


MENTION_PATTERN = compile_word_groups(
    {"pair": PAIR} | {code: f"{names}|(?-i:{code})" for code, names in NAMES_BY_CURRENCY.items()}
)
CATEGORY_PATTERN = compile_word_groups(
    {category.value: keywords for category, keywords in KEYWORDS_BY_CATEGORY.items()}
)


def list_candidate_symbols(mention: re.Match[str]) -> list[str]:
    """Return both directions of the mentioned pair, or of the currency against the dollar."""
    if mention.lastgroup == "pair":
        base, quote = mention[0][:3].upper(), mention[0][-3:].upper()
    else:
        base, quote = str(mention.lastgroup), "USD"
    return [f"{base}/{quote}", f"{quote}/{base}"]


def find_symbols(text: str, catalogue: Sequence[str]) -> list[str]:
    """Return the symbols of `catalogue` that `text` mentions, in order of first mention."""
    mentions = list(MENTION_PATTERN.finditer(text))
    candidates = [symbol for mention in mentions for symbol in list_candidate_symbols(mention)]
    symbols = [symbol for symbol in dict.fromkeys(candidates) if symbol in catalogue]
    if not symbols and any(mention.lastgroup == "USD" for mention in mentions):
        return [symbol for symbol in DOLLAR_SYMBOLS if symbol in catalogue]
    return symbols[:MAX_ARTICLE_SYMBOLS]


def find_category(headline: str, tags: Sequence[str]) -> Category | None:
    """The first keyword decides, as a headline starts with its subject; then the feed's tags."""
    keyword = CATEGORY_PATTERN.search("\n".join([headline, *tags]))
    return Category(str(keyword.lastgroup)) if keyword else None
