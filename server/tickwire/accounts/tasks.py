"""Creations and closures have a task of their own, so that no balance refresh delays them."""

from tickwire.accounts.incidents import suspend_record
from tickwire.accounts.models import AccountStatus, TradingAccount
from tickwire.accounts.synchronization import refresh_balance, synchronize_account
from tickwire.core.sweeps import SWEEP_INTERVAL_SECONDS, Sweep
from tickwire.core.tasks import Task, enqueue_task

MAX_CONCURRENT_REFRESHES = 20
DISPATCH_INTERVAL_SECONDS = 1

IS_ACTIVE = TradingAccount.status == AccountStatus.ACTIVE
ACCOUNT_SWEEP = Sweep(TradingAccount, ~IS_ACTIVE, on_refusal=suspend_record)
REFRESH_SWEEP = Sweep(TradingAccount, IS_ACTIVE, on_refusal=suspend_record)


def synchronize_accounts() -> None:
    ACCOUNT_SWEEP.handle_rows(synchronize_account)


def refresh_balances() -> None:
    REFRESH_SWEEP.handle_rows(refresh_balance)


def enqueue_balance_refreshes() -> None:
    """Start a run for each due account, up to the limit. Each run has one call in progress."""
    for _ in range(min(REFRESH_SWEEP.measure_backlog().row_count, MAX_CONCURRENT_REFRESHES)):
        enqueue_task(refresh_balances.__name__, expires=SWEEP_INTERVAL_SECONDS)


TASKS = [
    Task(synchronize_accounts, interval_seconds=SWEEP_INTERVAL_SECONDS),
    Task(enqueue_balance_refreshes, interval_seconds=DISPATCH_INTERVAL_SECONDS),
    Task(refresh_balances, max_concurrent_runs=MAX_CONCURRENT_REFRESHES),
]
