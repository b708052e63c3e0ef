from tickwire.accounts.incidents import suspend_record
from tickwire.core.sweeps import SWEEP_INTERVAL_SECONDS, Sweep
from tickwire.core.tasks import Task
from tickwire.gateways.container import get_gateways
from tickwire.strategies.catalogue import store_listings
from tickwire.strategies.copying import synchronize_follow
from tickwire.strategies.models import CopyState, Follow

# False sorts first, so starts and stops precede the hourly checks.
FOLLOW_SWEEP = Sweep(
    Follow, priority=[Follow.copy_state == CopyState.COPYING], on_refusal=suspend_record
)


def synchronize_follows() -> None:
    FOLLOW_SWEEP.handle_rows(synchronize_follow)


def import_strategies() -> None:
    store_listings(get_gateways().trading_platform.list_strategies())


TASKS = [
    Task(synchronize_follows, interval_seconds=SWEEP_INTERVAL_SECONDS),
    Task(import_strategies, interval_seconds=300),
]
