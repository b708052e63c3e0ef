import pytest

from tests.populated_client import PopulatedClient


@pytest.fixture
def owner(app, environment):
    return PopulatedClient(app, environment)
