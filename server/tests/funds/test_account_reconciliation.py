from decimal import Decimal
from unittest.mock import Mock

import pytest
import sqlalchemy as sa

from tests.funds.support import PLATFORM, apply_decision, fetch_all, run_reconciliation, run_sweeps
from tickwire.accounts.incidents import resolve_account_incident, select_account_incidents
from tickwire.accounts.models import TradingAccount
from tickwire.core.database import db
from tickwire.funds import tasks
from tickwire.gateways.container import get_gateways


def update_account(**values):
    db.session.execute(sa.update(TradingAccount).values(**values))


def list_incident_kinds():
    return [incident.kind for incident in fetch_all(select_account_incidents())]


@pytest.fixture
def read_account(app, monkeypatch):
    platform = get_gateways().trading_platform
    monkeypatch.setattr(platform, "read_account", Mock(wraps=platform.read_account))
    return platform.read_account


def test_trading_result_is_no_difference(trader):
    trader.bridge.post_trading_result(trader.account_id, Decimal(-30))

    run_reconciliation()

    assert list_incident_kinds() == []


def test_unavailable_platform_is_no_difference(trader, set_fault):
    set_fault(PLATFORM)

    run_reconciliation()

    assert list_incident_kinds() == []


def test_account_closed_on_the_platform_is_reported_once(trader):
    trader.set_closed_on_platform(True)

    run_reconciliation()
    run_reconciliation()

    assert list_incident_kinds() == ["closed_on_platform"]


def test_closed_account_that_is_open_on_the_platform_is_reported(trader):
    update_account(status="closed", next_attempt_at=None)

    run_reconciliation()

    assert list_incident_kinds() == ["open_on_platform"]


def test_account_whose_closure_is_pending_is_no_difference(trader):
    update_account(status="closed")

    run_reconciliation()

    assert list_incident_kinds() == []


def test_account_closed_on_both_sides_is_read_only_once(trader, read_account):
    update_account(status="closed", next_attempt_at=None)
    trader.set_closed_on_platform(True)

    run_reconciliation()
    run_reconciliation()

    assert (read_account.call_count, list_incident_kinds()) == (1, [])


@pytest.mark.parametrize("stored", [{"balance": 600}, {"balance_version": 99}])
def test_contradictory_reading_is_reported(trader, stored):
    update_account(**stored)

    run_reconciliation()

    assert list_incident_kinds() == ["balance_differs"]


def test_resolving_a_difference_accepts_the_balance_of_the_platform(trader):
    update_account(balance=600, balance_version=99)
    run_reconciliation()

    apply_decision(resolve_account_incident, fetch_all(select_account_incidents())[0].id, "Done.")
    run_sweeps()

    assert trader.get_account()["balance"] == "100.00"


def test_each_run_reads_a_bounded_number_of_unread_accounts(
    create_trader, read_account, monkeypatch
):
    monkeypatch.setattr(tasks, "MAX_RECONCILIATION_CALL_COUNT", 2)
    for index in range(3):
        create_trader(100, f"trader{index}@example.test")
    call_counts = []

    for _ in range(3):
        tasks.reconcile_accounts()
        call_counts.append(read_account.call_count)

    assert call_counts == [2, 3, 3]
