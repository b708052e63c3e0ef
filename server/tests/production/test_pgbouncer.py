import pytest

from tests.stack.deployment import run_deployment
from tests.stack.servers import run_pgbouncer
from tests.stack.trader import Trader

pytestmark = pytest.mark.interop


def test_api_and_worker_complete_deposits_in_transaction_mode(tmp_path):
    with (
        run_deployment(tmp_path) as deployment,
        run_pgbouncer(deployment.postgresql.url) as pgbouncer,
        deployment.app.app_context(),
    ):
        deployment.variables["DATABASE_URL"] = pgbouncer.url
        deployment.restart_api_and_worker()
        # psycopg would prepare a statement on its sixth run.
        traders = [Trader(deployment) for _ in range(7)]

        for trader in traders:
            trader.complete_deposit()

        assert [trader.get_ledger() for trader in traders] == [(150, 150, ["completed"])] * 7
        assert '"ERROR"' not in deployment.api.read_log() + deployment.worker.read_log()
