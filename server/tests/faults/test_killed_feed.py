import pytest

from tests.faults.commit_holds import CommitPhase
from tests.faults.support import SHARED_DEPLOYMENT, kill_process
from tests.stack.deployment import wait_for

pytestmark = SHARED_DEPLOYMENT


@pytest.mark.parametrize("phase", CommitPhase)
def test_standby_takes_over_and_the_interrupted_alert_fires_once(deployment, holds, trader, phase):
    standby = deployment.start_process("feed")
    trader.create_alert()
    is_held = holds.add_hold(phase, trader, "fired")
    deployment.stand_ins.raise_bid()
    wait_for(is_held)
    standby.wait_for_log("stands by")
    assert "is active" not in standby.read_log()

    kill_process(deployment, holds, deployment.feed)
    deployment.feed = standby

    bid = deployment.stand_ins.raise_bid()
    wait_for(lambda: deployment.get_bid() == bid)
    assert len(trader.wait_for_alert()) == 1


def test_money_moves_and_an_alert_waits_while_no_feed_runs(deployment, holds, trader):
    trader.create_alert()
    kill_process(deployment, holds, deployment.feed)

    deployment.stand_ins.raise_bid()
    try:
        trader.complete_deposit()
    finally:
        deployment.feed.start()

    assert len(trader.wait_for_alert()) == 1
    assert trader.get_ledger() == (150, 150, ["completed"])
