from datetime import UTC, datetime

import pytest
import time_machine

from tickwire.overview.service import price_cache, schedule_cache


@pytest.fixture(autouse=True)
def clear_caches():
    price_cache.clear()
    schedule_cache.clear()


@pytest.fixture
def clock(app):
    """Starts on Wednesday 4 March 2026."""
    with time_machine.travel(datetime(2026, 3, 4, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller
