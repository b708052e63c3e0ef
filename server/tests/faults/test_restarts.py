from contextlib import closing, contextmanager

import pytest
from redis import Redis

from tests.faults.commit_holds import CommitPhase
from tests.faults.support import SHARED_DEPLOYMENT, expire_source_claims, get_id
from tests.faults.workload import ONE_EFFECT_EACH, Workload
from tests.realtime.support import SocketClient
from tests.stack.deployment import wait_for
from tests.stack.proxy import Fault
from tickwire.core.database import db

pytestmark = SHARED_DEPLOYMENT


@contextmanager
def stop_server(server):
    db.session.close()
    server.stop()
    try:
        yield
    finally:
        server.start()


def run_workload(deployment):
    workload = Workload(deployment)
    workload.start_operations()
    return workload.finish_operations()


def test_postgresql_restart_loses_no_work_in_progress(deployment, holds, trader):
    trader.create_alert()
    deposit_id = get_id(trader.request_deposit())
    is_credit_held = deployment.stand_ins.proxies["platform"].add_fault(
        Fault.SLOW, trader.operations_path
    )
    is_alert_held = holds.add_hold(CommitPhase.BEFORE_COMMIT, trader, "fired")
    previous_bid = deployment.stand_ins.bid
    deployment.stand_ins.raise_bid()
    wait_for(is_alert_held)
    trader.pay_checkout(deposit_id)
    wait_for(is_credit_held)

    with stop_server(deployment.postgresql):
        # Only the feed's memory now knows that the alert's level was reached.
        deployment.stand_ins.bid = previous_bid
        deployment.stand_ins.clear_faults()
        assert deployment.get("/health").status_code == 200
        assert deployment.get("/ready").status_code == 503
        assert trader.get("/accounts").json["reason"] == "unavailable"
    expire_source_claims()

    trader.wait_for_stage(deposit_id, "completed")
    assert trader.get_ledger() == (150, 150, ["completed"])
    assert len(set(trader.wait_for_alert())) == 1
    assert run_workload(deployment) == ONE_EFFECT_EACH


def test_redis_restart_loses_no_work_that_started_meanwhile(deployment, trader):
    trader.create_alert()
    with closing(SocketClient(deployment.environment.api_port)) as socket:
        socket.join("quotes:EUR/USD")

        with stop_server(deployment.redis):
            bid = deployment.stand_ins.raise_bid()
            deposit_id = get_id(trader.request_deposit())
            trader.pay_checkout(deposit_id)
            assert socket.join("quotes:GBP/USD") == {}
            report = deployment.get("/ready")
            assert (report.status_code, report.json()["redis"]) == (200, "down")

        wait_for(lambda: socket.receive("quote")["bid"] == bid)
    trader.wait_for_stage(deposit_id, "completed")
    assert trader.get_ledger() == (150, 150, ["completed"])
    assert len(trader.wait_for_alert()) == 1
    assert run_workload(deployment) == ONE_EFFECT_EACH


# The result depends on which of the worker's sockets reports the disconnection first.
@pytest.mark.parametrize("repetition", range(3))
def test_worker_with_an_unacknowledged_task_survives_a_redis_restart(deployment, repetition):
    # A worker acknowledges a task when it starts it, so a delayed task stays unacknowledged.
    deployment.app.extensions["celery"].send_task("store_worker_heartbeat", countdown=3600)
    with Redis.from_url(deployment.redis.url) as redis:
        wait_for(lambda: redis.llen("celery") == 0)

    deployment.redis.stop()
    deployment.redis.start()

    wait_for(lambda: deployment.is_healthy() or deployment.worker.child.poll() is not None)
    assert deployment.worker.child.poll() is None


def test_emptied_redis_loses_no_work_in_progress(deployment):
    workload = Workload(deployment)
    workload.start_operations()

    with Redis.from_url(deployment.redis.url) as redis:
        redis.flushall()

    assert workload.finish_operations() == ONE_EFFECT_EACH
