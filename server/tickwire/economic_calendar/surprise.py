"""Parses release values and compares an actual with its forecast."""

import enum
import re
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from tickwire.economic_calendar.titles import is_higher_better

MULTIPLIERS = {"K": 10**3, "M": 10**6, "B": 10**9, "T": 10**12}
BOUNDS = {"<": -1, "": 0, ">": 1}

CURRENCY_SIGN = re.compile(r"[A-Z]{0,3}[$€£¥₹₩]|\b[A-Z]{3}(?=\s*[-+0-9])")
VALUE_PATTERN = re.compile(
    r"""(?P<bound>[<>]?) (?P<sign>[-+]?)
    (?: (?P<plain> [0-9]+(?:\.[0-9]+)? | \.[0-9]+ )
      | (?P<grouped> [0-9]{1,3} (?: (?:,[0-9]{3})+\.[0-9]+ | (?:,[0-9]{3}){2,} ) )
      | (?P<decimal_comma> 0,[0-9]+ | [0-9]+,[0-9]{1,2} ) )
    (?P<suffix>[KMBT%]?)""",
    re.VERBOSE,
)

GROUPED_WITH_MULTIPLIER = re.compile(r"\b([1-9][0-9]{0,2}),([0-9]{3}[KMBT])\b")
DECIMAL_COMMA = re.compile(r"\b0,[0-9]|,[0-9]{1,2}(?![0-9])")


class Comparison(enum.StrEnum):
    ABOVE = "above"
    BELOW = "below"
    IN_LINE = "in_line"


class Outcome(enum.StrEnum):
    BETTER = "better"
    WORSE = "worse"


@dataclass(frozen=True)
class Surprise:
    comparison: Comparison
    outcome: Outcome | None


@dataclass(frozen=True)
class ReleaseValue:
    amount: Decimal
    suffix: str = ""
    bound: int = 0
    """-1 for "<0.25%", 1 for ">0.25%" and 0 for an exact value."""


def parse_value(text: str | None) -> ReleaseValue | None:
    """Return None for votes ("0-0-9"), auction pairs ("3.80|1.6") and an ambiguous "1,234"."""
    compact_text = "".join(CURRENCY_SIGN.sub("", (text or "").upper()).split())
    match = VALUE_PATTERN.fullmatch(compact_text.replace("\N{MINUS SIGN}", "-"))
    if not match:
        return None
    if match["grouped"]:
        digits = match["grouped"].replace(",", "")
    else:
        digits = match["plain"] or match["decimal_comma"].replace(",", ".")
    amount = Decimal(match["sign"] + digits) * MULTIPLIERS.get(match["suffix"], 1)
    return ReleaseValue(amount, match["suffix"], BOUNDS[match["bound"]])


def have_same_unit(first: ReleaseValue, second: ReleaseValue) -> bool:
    """Return True for "256K" and "0.2M", and False for "256K" and "170", which may lack one."""
    return (
        first.suffix == second.suffix
        or {first.suffix, second.suffix} <= MULTIPLIERS.keys()
        or 0 in (first.amount, second.amount)
    )


def compare_values(actual: ReleaseValue, forecast: ReleaseValue) -> Comparison | None:
    difference = actual.amount - forecast.amount
    bound_difference = actual.bound - forecast.bound
    # "<0.50%" may lie on either side of "0.25%".
    if not have_same_unit(actual, forecast) or difference * bound_difference < 0:
        return None
    if difference == 0 and bound_difference == 0:
        return Comparison.IN_LINE
    return Comparison.ABOVE if (difference or bound_difference) > 0 else Comparison.BELOW


def compare_figures(figure: str | None, reference: str | None) -> Comparison | None:
    texts = [figure or "", reference or ""]
    # The comma of "1,868K" groups thousands, unless the other figure has a decimal comma.
    if not any(DECIMAL_COMMA.search(text) for text in texts):
        texts = [GROUPED_WITH_MULTIPLIER.sub(r"\1\2", text) for text in texts]
    value, reference_value = map(parse_value, texts)
    if value is None or reference_value is None:
        return None
    return compare_values(value, reference_value)


@lru_cache(maxsize=4096)
def compute_surprise(title: str, actual: str | None, forecast: str | None) -> Surprise | None:
    comparison = compare_figures(actual, forecast)
    if comparison is None:
        return None
    higher_is_better = is_higher_better(title)
    if comparison is Comparison.IN_LINE or higher_is_better is None:
        return Surprise(comparison, None)
    is_better = (comparison is Comparison.ABOVE) == higher_is_better
    return Surprise(comparison, Outcome.BETTER if is_better else Outcome.WORSE)
