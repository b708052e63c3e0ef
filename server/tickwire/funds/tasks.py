from tickwire.accounts.records import SWEEP_INTERVAL_SECONDS, sweep_due_records
from tickwire.background import periodic_task
from tickwire.funds.models import Transaction
from tickwire.funds.settlement import settle_transaction


@periodic_task(seconds=SWEEP_INTERVAL_SECONDS)
def settle_transactions() -> None:
    sweep_due_records(Transaction, settle_transaction)
