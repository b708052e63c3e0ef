import pytest

from tests.price_feed.support import start_feed


@pytest.fixture
def feed(app):
    feed = start_feed()
    yield feed
    feed.alert_monitor.close()
