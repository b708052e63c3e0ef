import uuid

from hypothesis import given
from hypothesis import strategies as st

from tickwire.alerts.level_index import Level, LevelIndex
from tickwire.alerts.models import Condition

prices = st.integers(1, 20).map(float)
levels = st.builds(
    Level, st.builds(uuid.uuid4), st.just(1), st.just("EUR/USD"), st.sampled_from(Condition), prices
)


def is_reached(level, bid):
    return bid >= level.price if level.condition is Condition.ABOVE else bid <= level.price


@given(st.lists(levels), st.lists(prices))
def test_index_agrees_with_a_linear_scan(remaining_levels, bids):
    index = LevelIndex(remaining_levels)

    for bid in bids:
        expected_levels = {level for level in remaining_levels if is_reached(level, bid)}
        remaining_levels = [level for level in remaining_levels if level not in expected_levels]

        assert index.has_reached_level("EUR/USD", bid) == bool(expected_levels)
        assert set(index.pop_reached_levels("EUR/USD", bid)) == expected_levels
