from tickwire.accounts.records import SWEEP_INTERVAL_SECONDS, sweep_due_records
from tickwire.background import periodic_task
from tickwire.funds.models import Transaction
from tickwire.funds.settlement import settle_transaction
from tickwire.funds.transitions import POLLED_STAGES


@periodic_task(seconds=SWEEP_INTERVAL_SECONDS)
def settle_transactions() -> None:
    # Polls of a slow payment provider must not delay credits and debits.
    sweep_due_records(Transaction, settle_transaction, Transaction.stage.in_(POLLED_STAGES))
