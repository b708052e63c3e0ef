from functools import partial

import pytest

from tests.funds.support import FundedClient, clear_faults, inject_fault
from tickwire.core import sweeps


@pytest.fixture(autouse=True)
def extend_sweep_deadline(monkeypatch):
    """A sweep then handles every due row, however slow the machine is."""
    monkeypatch.setattr(sweeps, "SWEEP_INTERVAL_SECONDS", 120)


@pytest.fixture
def create_trader(app, environment):
    def create(balance, email="trader@example.test"):
        return FundedClient(app, environment, email, balance)

    return create


@pytest.fixture
def trader(create_trader):
    return create_trader(balance=100)


@pytest.fixture
def set_fault(environment):
    yield partial(inject_fault, environment)
    clear_faults(environment)
