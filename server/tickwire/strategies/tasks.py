from tickwire.accounts.incidents import suspend_record
from tickwire.core.sweeps import SWEEP_INTERVAL_SECONDS, Sweep
from tickwire.core.tasks import Task
from tickwire.gateways.container import get_gateways
from tickwire.strategies.catalogue import store_listings
from tickwire.strategies.copying import synchronize_follow
from tickwire.strategies.models import Follow


def synchronize_follows() -> None:
    Sweep(Follow, on_refusal=suspend_record).handle_rows(synchronize_follow)


def import_strategies() -> None:
    store_listings(get_gateways().trading_platform.list_strategies())


TASKS = [
    Task(synchronize_follows, interval_seconds=SWEEP_INTERVAL_SECONDS),
    Task(import_strategies, interval_seconds=300),
]
