from contextlib import closing
from copy import copy
from functools import partial
from pathlib import Path
from urllib.parse import urlsplit

import pytest

from tests.faults.support import SHARED_DEPLOYMENT, get_id, kill_process
from tests.realtime.support import SocketClient
from tests.stack.deployment import wait_for
from tests.stack.processes import Process
from tests.stack.trader import Trader
from tests.support import run_concurrently
from tickwire.realtime.bus import create_user_change, publish_events

pytestmark = SHARED_DEPLOYMENT

TRADER_COUNT = 8
CLIENT_COUNT = 2000


@pytest.fixture(scope="module")
def second_api(deployment):
    """Run a second api, and a second worker with a beat of its own."""
    worker = deployment.start_process("worker")
    with deployment.run_second_api() as api:
        worker.wait_for_log("ready")
        yield api
    worker.terminate()


def move_to_api(trader, api):
    moved_trader = copy(trader)
    moved_trader.url = api.url
    return moved_trader


def test_deposits_sent_to_both_instances_are_credited_once(deployment, second_api):
    traders = [Trader(deployment) for _ in range(TRADER_COUNT)]
    senders = traders + [move_to_api(trader, second_api) for trader in traders]

    responses = run_concurrently(deployment.app, [sender.request_deposit for sender in senders])
    deposits = list(zip(senders, map(get_id, responses), strict=True))
    run_concurrently(
        deployment.app, [partial(Trader.pay_checkout, *deposit) for deposit in deposits]
    )

    for trader, deposit_id in deposits[:TRADER_COUNT]:
        trader.wait_for_stage(deposit_id, "completed")
        trader.wait_for_deliveries()
        assert trader.get_ledger() == (150, 150, ["completed"])
        assert len(trader.list_push_ids("/transaction")) == 1


def test_two_instances_do_not_overdraw_an_account(deployment, second_api, trader):
    senders = [trader, move_to_api(trader, second_api)]

    responses = run_concurrently(
        deployment.app, [partial(sender.post_withdrawal, 60) for sender in senders]
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_alert_set_on_one_instance_is_announced_on_the_other(deployment, second_api, trader):
    trader.create_alert()
    port = urlsplit(second_api.url).port
    with closing(SocketClient(port, auth={"token": trader.token})) as socket:
        socket.receive("status")

        deployment.stand_ins.raise_bid()

        assert socket.receive("changed")["resource"] == "alerts"
    assert len(trader.wait_for_alert()) == 1


def test_2000_clients_reconnect_at_once_and_regain_their_rooms(deployment, holds, trader, tmp_path):
    script = Path(__file__).with_name("reconnect_clients.js")
    command = ["node", script, deployment.url, trader.token, str(CLIENT_COUNT)]
    clients = Process(command, tmp_path / "clients.log")

    try:
        clients.wait_for_log("all quoted")
        kill_process(deployment, holds, deployment.api)
        report_count = clients.read_log().count("all quoted")
        deployment.api.start()

        wait_for(lambda: clients.read_log().count("all quoted") > report_count)
        publish_events([create_user_change(trader.user.id, "alerts")])
        assert wait_for(lambda: "all changed" in clients.read_log())
    finally:
        clients.kill()
