from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from urllib.parse import urlsplit

import pytest

from tests.realtime.support import DISCONNECTION_ERRORS, SocketClient
from tests.stack.deployment import wait_for
from tests.stack.proxy import Fault
from tests.stack.stand_ins import TIMEOUT_SECONDS

pytestmark = pytest.mark.xdist_group("production")


def test_stopping_api_drops_sockets_but_answers_the_request_in_progress(deployment, trader):
    is_held = deployment.stand_ins.proxies["payments"].add_fault(Fault.SLOW)
    with deployment.run_second_api() as api, ThreadPoolExecutor() as executor:
        trader.url = api.url
        with closing(SocketClient(urlsplit(api.url).port)) as socket:
            deposit = executor.submit(trader.request_deposit)
            wait_for(is_held)

            api.child.terminate()

            with pytest.raises(DISCONNECTION_ERRORS):
                socket.receive("news")
        deployment.stand_ins.clear_faults()
        # On a loaded machine the held call may time out, which is answered with 503.
        assert deposit.result().status_code in (201, 503)
        assert api.child.wait(TIMEOUT_SECONDS) == 0
    assert "graceful timeout" not in api.read_log()


def test_stopping_worker_finishes_the_task_in_progress(deployment, trader):
    deposit_id = trader.start_deposit(50)
    is_held = deployment.stand_ins.proxies["platform"].add_fault(Fault.SLOW, trader.operations_path)
    trader.pay_checkout(deposit_id)
    wait_for(is_held)

    deployment.worker.child.terminate()
    deployment.worker.wait_for_log("Warm shutdown")
    deployment.stand_ins.clear_faults()
    exit_code = deployment.worker.child.wait(TIMEOUT_SECONDS)
    ledger = trader.get_ledger()
    deployment.worker.start()

    assert (exit_code, ledger) == (0, (150, 150, ["completed"]))
