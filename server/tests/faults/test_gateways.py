import pytest

from tests.faults.support import SHARED_DEPLOYMENT
from tests.faults.workload import GATEWAYS, ONE_EFFECT_EACH, Workload
from tests.stack.deployment import wait_for
from tests.stack.proxy import Fault

pytestmark = SHARED_DEPLOYMENT

# Each gateway fails in one group and must keep working while the other group fails.
GROUPS = [("quotes", "news", "payments", "mail"), ("calendar", "push", "platform")]


def add_faults(deployment, gateways, fault):
    return [deployment.stand_ins.proxies[gateway].add_fault(fault) for gateway in gateways]


@pytest.mark.parametrize("fault", [Fault.DOWN, Fault.SLOW, Fault.GARBAGE])
@pytest.mark.parametrize("faulty_gateways", GROUPS, ids="-".join)
def test_other_features_work_during_a_fault_and_all_catch_up(deployment, faulty_gateways, fault):
    workload = Workload(deployment)
    checks = add_faults(deployment, faulty_gateways, fault)
    workload.start_operations()
    wait_for(lambda: all(is_hit() for is_hit in checks))
    working_gateways = set(GATEWAYS) - set(faulty_gateways)
    assert workload.finish_operations(working_gateways) == dict.fromkeys(working_gateways, 1)

    deployment.stand_ins.clear_faults()

    assert workload.finish_operations() == ONE_EFFECT_EACH


def test_calls_that_are_never_answered_time_out_and_are_repeated(deployment):
    workload = Workload(deployment)
    checks = add_faults(deployment, GATEWAYS, Fault.REPLY_LOST)
    workload.start_operations()
    wait_for(lambda: all(is_hit() for is_hit in checks))

    deployment.stand_ins.clear_faults()

    assert workload.finish_operations() == ONE_EFFECT_EACH


@pytest.mark.parametrize("fault", [Fault.DOWN, Fault.GARBAGE])
def test_deposit_reports_a_failing_provider_as_unavailable(deployment, trader, fault):
    add_faults(deployment, ["payments"], fault)

    response = trader.request_deposit()

    assert (response.status_code, response.json["reason"]) == (503, "unavailable")
