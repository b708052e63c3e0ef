"""The api dies while it serves a request. The app then retries with the same key."""

from functools import partial

import pytest

from tests.faults.commit_holds import CommitPhase
from tests.faults.support import SHARED_DEPLOYMENT, get_id, kill_process
from tests.stack.deployment import wait_for
from tests.stack.proxy import Fault
from tests.stack.trader import Trader, start_in_background

pytestmark = SHARED_DEPLOYMENT

DEPOSIT_STAGES = ("creating_checkout", "awaiting_payment", "crediting")
DEPOSIT_STEPS = [(stage, phase) for stage in DEPOSIT_STAGES for phase in CommitPhase]
# The proxy recognizes each of these checkout calls by the amount in its body.
AMOUNTS_BY_FAULT = {Fault.REQUEST_LOST: 711, Fault.REPLY_LOST: 712}


def hold_checkout_call(deployment, trader, fault):
    amount = AMOUNTS_BY_FAULT[fault]
    is_held = deployment.stand_ins.proxies["payments"].add_fault(fault, f'"{amount}')
    start_in_background(partial(trader.request_deposit, amount))
    return is_held


def hold_deposit(holds, trader, stage, phase):
    is_held = holds.add_hold(phase, trader, stage)
    if stage == "crediting":
        start_in_background(partial(trader.pay_checkout, get_id(trader.request_deposit())))
    else:
        start_in_background(trader.request_deposit)
    return is_held


def hold_withdrawal(holds, trader, phase):
    is_held = holds.add_hold(phase, trader, "awaiting_review")
    start_in_background(trader.request_withdrawal)
    return is_held


@pytest.fixture(scope="module")
def traders(deployment, holds):
    """Return one trader for each step, whose requests one SIGKILL has interrupted."""
    with deployment.app.app_context():
        steps = [*DEPOSIT_STEPS, *AMOUNTS_BY_FAULT, *CommitPhase]
        traders = {step: Trader(deployment) for step in steps}
        for phase in CommitPhase:
            traders[phase].deposit_id = traders[phase].complete_deposit()
        checks = [hold_deposit(holds, traders[step], *step) for step in DEPOSIT_STEPS]
        checks += [hold_withdrawal(holds, traders[phase], phase) for phase in CommitPhase]
        checks += [
            hold_checkout_call(deployment, traders[fault], fault) for fault in AMOUNTS_BY_FAULT
        ]
        wait_for(lambda: all(is_held() for is_held in checks))
        kill_process(deployment, holds, deployment.api)
        deployment.api.start()
    return traders


@pytest.mark.parametrize(("stage", "phase"), DEPOSIT_STEPS)
def test_deposit_is_credited_once(traders, stage, phase):
    trader = traders[stage, phase]

    deposit_id = get_id(trader.request_deposit())
    # A provider whose callback was interrupted does not repeat it here, so the poll must find it.
    if stage != "crediting":
        trader.pay_checkout(deposit_id)
    trader.wait_for_stage(deposit_id, "completed")

    assert trader.get_ledger() == (150, 150, ["completed"])


@pytest.mark.parametrize(("fault", "amount"), AMOUNTS_BY_FAULT.items())
def test_deposit_whose_checkout_call_was_interrupted_is_credited_once(traders, fault, amount):
    trader = traders[fault]

    deposit_id = get_id(trader.request_deposit(amount))
    trader.pay_checkout(deposit_id)
    trader.wait_for_stage(deposit_id, "completed")

    assert trader.get_ledger() == (100 + amount, 100 + amount, ["completed"])


@pytest.mark.parametrize("phase", CommitPhase)
def test_withdrawal_is_paid_once(traders, phase):
    trader = traders[phase]

    withdrawal_id = get_id(trader.request_withdrawal())
    trader.approve_withdrawal(withdrawal_id)
    trader.wait_for_stage(withdrawal_id, "completed")

    assert trader.get_ledger() == (120, 120, ["completed", "completed"])
    assert trader.get_refunded_amount(trader.deposit_id) == 30


def test_alert_fires_while_no_api_runs(deployment, holds, trader):
    trader.create_alert()
    kill_process(deployment, holds, deployment.api)

    deployment.stand_ins.raise_bid()
    try:
        wait_for(lambda: trader.list_push_ids("/chart"))
    finally:
        deployment.api.start()

    assert len(trader.wait_for_alert()) == 1
