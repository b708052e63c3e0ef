"""A refusal that escapes a sweep's handler suspends the record and goes to staff."""

from unittest.mock import Mock

import pytest
import sqlalchemy as sa

from tests.funds.support import apply_decision, fetch_all, run_sweeps
from tickwire.accounts.incidents import resolve_account_incident, select_account_incidents
from tickwire.core.errors import GatewayRefusedError
from tickwire.funds.models import Transaction
from tickwire.gateways.container import get_gateways
from tickwire.strategies.tasks import import_strategies


@pytest.fixture
def refuse_call(app, monkeypatch):
    def refuse(gateway_name, method_name):
        call = Mock(side_effect=GatewayRefusedError("merchant_suspended"))
        monkeypatch.setattr(getattr(get_gateways(), gateway_name), method_name, call)
        return call

    return refuse


def list_incident_subjects():
    incidents = fetch_all(select_account_incidents())
    return [(incident.record_table, incident.detail) for incident in incidents]


def test_refused_payment_poll_is_not_retried(trader, refuse_call):
    trader.start_deposit(50)
    call = refuse_call("payment_provider", "read_payment")

    run_sweeps()
    run_sweeps()

    assert call.call_count == 1
    assert list_incident_subjects() == [("transactions", "merchant_suspended")]


def test_refused_account_read_is_not_retried(trader, refuse_call):
    call = refuse_call("trading_platform", "read_account")

    run_sweeps()
    run_sweeps()

    assert call.call_count == 1
    assert list_incident_subjects() == [("trading_accounts", "merchant_suspended")]


def test_refused_stop_of_a_follow_is_not_retried(create_trader, refuse_call):
    trader = create_trader(balance=10_000)
    import_strategies()
    strategy = trader.get("/strategies").json["items"][0]
    follow = trader.post_follow(strategy["id"], strategy["minInvest"]).json
    trader.delete(f"/follows/{follow['id']}")
    call = refuse_call("trading_platform", "stop_copy")

    run_sweeps()
    run_sweeps()

    assert call.call_count == 1
    assert list_incident_subjects() == [("follows", "merchant_suspended")]


def test_resolving_the_incident_retries_the_call(trader, refuse_call):
    trader.start_deposit(50)
    call = refuse_call("payment_provider", "read_payment")
    run_sweeps()

    apply_decision(resolve_account_incident, fetch_all(select_account_incidents())[0].id, "Fixed.")
    run_sweeps()

    assert call.call_count == 2


def test_resolving_does_not_reschedule_a_record_that_has_advanced(trader, refuse_call):
    deposit_id = trader.start_deposit(50)
    refuse_call("payment_provider", "read_payment")
    run_sweeps()
    trader.report_payment(deposit_id, "declined")
    due_times = fetch_all(sa.select(Transaction.next_attempt_at))

    apply_decision(resolve_account_incident, fetch_all(select_account_incidents())[0].id, "Fixed.")

    assert fetch_all(sa.select(Transaction.next_attempt_at)) == due_times


def test_record_that_advances_during_the_refused_call_is_not_suspended(trader, refuse_call):
    deposit_id = trader.start_deposit(50)

    def pay_then_refuse(payment_id):
        trader.report_payment(deposit_id, "paid")
        raise GatewayRefusedError("merchant_suspended")

    refuse_call("payment_provider", "read_payment").side_effect = pay_then_refuse

    run_sweeps()

    assert (trader.get_platform_balance(), list_incident_subjects()) == (150, [])
