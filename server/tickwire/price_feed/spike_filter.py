"""Tells a spike from a real jump, by the tick that follows it."""

import math

from tickwire.gateways.quote_source import Tick

MAX_UNCONFIRMED_MOVE = 0.05


def is_jump(previous: Tick, tick: Tick) -> bool:
    return (
        abs(tick.bid - previous.bid) > previous.bid * MAX_UNCONFIRMED_MOVE
        or abs(tick.ask - previous.ask) > previous.ask * MAX_UNCONFIRMED_MOVE
    )


def get_log_distance(first: Tick, second: Tick) -> float:
    return abs(math.log(first.bid / second.bid)) + abs(math.log(first.ask / second.ask))


def is_confirmed(previous: Tick, held: Tick, following: Tick) -> bool:
    """Return whether `following` is nearer to `held` than to the `previous` accepted tick."""
    return get_log_distance(following, held) < get_log_distance(following, previous)
