from tickwire.accounts.incidents import suspend_record
from tickwire.core.sweeps import SWEEP_INTERVAL_SECONDS, Sweep
from tickwire.core.tasks import Task
from tickwire.funds.models import Transaction
from tickwire.funds.settlement import settle_transaction
from tickwire.funds.transitions import POLLED_STAGES


def settle_transactions() -> None:
    # Polls of a slow payment provider must not delay credits and debits.
    priority = [Transaction.stage.in_(POLLED_STAGES)]
    Sweep(Transaction, priority=priority, on_refusal=suspend_record).handle_rows(settle_transaction)


TASKS = [Task(settle_transactions, interval_seconds=SWEEP_INTERVAL_SECONDS)]
