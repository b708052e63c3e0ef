import pytest

from tickwire.market.service import response_cache


@pytest.fixture(autouse=True)
def clear_response_cache():
    response_cache.clear()
