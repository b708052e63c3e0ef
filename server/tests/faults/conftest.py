"""All fault tests share one deployment, and each leaves it running."""

import pytest

from tests.faults.commit_holds import CommitHolds
from tests.stack.deployment import run_deployment
from tests.stack.trader import Trader


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("faults")) as deployment:
        yield deployment


@pytest.fixture(scope="package")
def holds(deployment):
    return CommitHolds(deployment.postgresql.url)


@pytest.fixture(autouse=True)
def isolate_test(deployment, holds):
    with deployment.app.app_context():
        deployment.wait_until_healthy()
        yield
    deployment.stand_ins.clear_faults()
    holds.release_holds()
    deployment.print_logs()


@pytest.fixture
def trader(deployment, isolate_test):
    return Trader(deployment)
