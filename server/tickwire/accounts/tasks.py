from tickwire.accounts.incidents import suspend_record
from tickwire.accounts.models import TradingAccount
from tickwire.accounts.synchronization import synchronize_account
from tickwire.core.sweeps import SWEEP_INTERVAL_SECONDS, Sweep
from tickwire.core.tasks import Task


def synchronize_accounts() -> None:
    Sweep(TradingAccount, on_refusal=suspend_record).handle_rows(synchronize_account)


TASKS = [Task(synchronize_accounts, interval_seconds=SWEEP_INTERVAL_SECONDS)]
