from tickwire.accounts.records import SWEEP_INTERVAL_SECONDS, sweep_due_records
from tickwire.background import periodic_task
from tickwire.context import get_gateways
from tickwire.strategies.catalogue import store_listings
from tickwire.strategies.copying import synchronize_follow
from tickwire.strategies.models import Follow


@periodic_task(seconds=SWEEP_INTERVAL_SECONDS)
def synchronize_follows() -> None:
    sweep_due_records(Follow, synchronize_follow)


@periodic_task(seconds=300)
def import_strategies() -> None:
    store_listings(get_gateways().trading_platform.list_strategies())
