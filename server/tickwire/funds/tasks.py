from datetime import timedelta

from tickwire.accounts.incidents import suspend_record
from tickwire.core.sweeps import SWEEP_INTERVAL_SECONDS, Sweep
from tickwire.core.tasks import Task
from tickwire.funds.account_reconciliation import (
    AccountReconciliation,
    reconcile_account,
    schedule_new_accounts,
)
from tickwire.funds.models import Transaction
from tickwire.funds.payment_reconciliation import reconcile_payment
from tickwire.funds.settlement import settle_transaction
from tickwire.funds.transitions import PLATFORM_STAGES, POLLED_STAGES, RECONCILED_STAGES

RECONCILIATION_INTERVAL_SECONDS = 30
MAX_RECONCILIATION_CALL_COUNT = 50
RECONCILIATION_RETRY_DELAYS = (timedelta(hours=1),)

SETTLEMENT_SWEEP = Sweep(
    Transaction,
    Transaction.stage.not_in(RECONCILED_STAGES),
    # Credits and debits, then refunds, then polls: a slow provider must not delay the platform.
    priority=[Transaction.stage.not_in(PLATFORM_STAGES), Transaction.stage.in_(POLLED_STAGES)],
    on_refusal=suspend_record,
)
PAYMENT_RECONCILIATION_SWEEP = Sweep(
    Transaction,
    Transaction.stage.in_(RECONCILED_STAGES),
    retry_delays=RECONCILIATION_RETRY_DELAYS,
    on_refusal=suspend_record,
)
ACCOUNT_RECONCILIATION_SWEEP = Sweep(
    AccountReconciliation, retry_delays=RECONCILIATION_RETRY_DELAYS
)


def settle_transactions() -> None:
    SETTLEMENT_SWEEP.handle_rows(settle_transaction)


def reconcile_payments() -> None:
    PAYMENT_RECONCILIATION_SWEEP.handle_rows(reconcile_payment, MAX_RECONCILIATION_CALL_COUNT)


def reconcile_accounts() -> None:
    schedule_new_accounts()
    ACCOUNT_RECONCILIATION_SWEEP.handle_rows(reconcile_account, MAX_RECONCILIATION_CALL_COUNT)


TASKS = [
    Task(settle_transactions, interval_seconds=SWEEP_INTERVAL_SECONDS),
    Task(reconcile_payments, interval_seconds=RECONCILIATION_INTERVAL_SECONDS),
    Task(reconcile_accounts, interval_seconds=RECONCILIATION_INTERVAL_SECONDS),
]
