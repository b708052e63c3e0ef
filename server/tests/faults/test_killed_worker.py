"""The worker dies at each phase of each step that it carries out."""

import pytest

from tests.faults.commit_holds import CommitPhase
from tests.faults.support import SHARED_DEPLOYMENT, get_id, kill_process
from tests.funds.support import STAFF_EMAIL
from tests.stack.deployment import wait_for
from tests.stack.proxy import Fault
from tests.stack.trader import Trader
from tickwire.funds.bank_transfers import claim_bank_transfer, fail_bank_transfer

pytestmark = SHARED_DEPLOYMENT

GATEWAY_PHASES = (Fault.REQUEST_LOST, Fault.REPLY_LOST)


class Interruption:
    """Brings one trader to each step, and holds the worker there at `phase`."""

    def __init__(self, deployment, holds, phase):
        self._proxies = deployment.stand_ins.proxies
        self._holds = holds
        self._phase = phase
        self.traders = {
            step: Trader(deployment) for step in ("credit", "debit", "refund", "credit_back")
        }
        for step in ("debit", "refund"):
            trader = self.traders[step]
            trader.deposit_id = trader.complete_deposit()
            trader.transaction_id = get_id(trader.request_withdrawal())
        trader = self.traders["credit"]
        trader.transaction_id = get_id(trader.request_deposit())
        trader = self.traders["credit_back"]
        trader.transaction_id = trader.start_withdrawal(30)
        trader.approve_withdrawal(trader.transaction_id)
        trader.wait_for_stage(trader.transaction_id, "paying_out")
        claim_bank_transfer(trader.transaction_id, STAFF_EMAIL)

    def hold_steps(self):
        credit, debit, refund, credit_back = self.traders.values()
        checks = [
            self._add_hold(credit, "platform", credit.operations_path, "completed"),
            self._add_hold(debit, "platform", debit.operations_path, "paying_out"),
            self._add_hold(refund, "payments", refund.deposit_id, "completed"),
            self._add_hold(credit_back, "platform", credit_back.operations_path, "failed"),
        ]
        credit.pay_checkout(credit.transaction_id)
        debit.approve_withdrawal(debit.transaction_id)
        refund.approve_withdrawal(refund.transaction_id)
        fail_bank_transfer(credit_back.transaction_id, STAFF_EMAIL, "The bank refused it.")
        wait_for(lambda: all(is_held() for is_held in checks))

    def _add_hold(self, trader, gateway, request_fragment, next_stage):
        if self._phase in GATEWAY_PHASES:
            return self._proxies[gateway].add_fault(self._phase, request_fragment)
        return self._holds.add_hold(self._phase, trader, next_stage)


@pytest.fixture(scope="module", params=[*GATEWAY_PHASES, *CommitPhase])
def traders(request, deployment, holds):
    with deployment.app.app_context():
        interruption = Interruption(deployment, holds, request.param)
        interruption.hold_steps()
        kill_process(deployment, holds, deployment.worker)
        deployment.worker.start()
    return interruption.traders


def test_deposit_is_credited_and_announced_once(traders):
    trader = traders["credit"]

    trader.wait_for_stage(trader.transaction_id, "completed")
    trader.wait_for_deliveries()

    assert trader.get_ledger() == (150, 150, ["completed"])
    assert len(set(trader.list_push_ids("/transaction"))) == 1


@pytest.mark.parametrize("step", ["debit", "refund"])
def test_withdrawal_is_debited_and_paid_once(traders, step):
    trader = traders[step]

    trader.wait_for_stage(trader.transaction_id, "completed")

    assert trader.get_ledger() == (120, 120, ["completed", "completed"])
    assert trader.get_refunded_amount(trader.deposit_id) == 30


def test_failed_withdrawal_is_credited_back_once(traders):
    trader = traders["credit_back"]

    trader.wait_for_stage(trader.transaction_id, "failed")

    assert trader.get_ledger() == (100, 100, ["failed"])


def test_interrupted_push_is_repeated_under_the_same_id(deployment, holds):
    traders = {phase: Trader(deployment) for phase in GATEWAY_PHASES}
    for phase, trader in traders.items():
        is_held = deployment.stand_ins.proxies["push"].add_fault(phase, trader.device_token)
        trader.create_alert()
        deployment.stand_ins.raise_bid()
        wait_for(is_held)

    kill_process(deployment, holds, deployment.worker)
    deployment.worker.start()

    assert [len(set(trader.wait_for_alert())) for trader in traders.values()] == [1, 1]
