from tickwire.accounts.incidents import suspend_record
from tickwire.accounts.models import AccountStatus, TradingAccount
from tickwire.accounts.synchronization import synchronize_account
from tickwire.core.sweeps import SWEEP_INTERVAL_SECONDS, Sweep
from tickwire.core.tasks import Task

# False sorts first, so creations and closures precede balance refreshes.
SWEEP = Sweep(
    TradingAccount,
    priority=[TradingAccount.status == AccountStatus.ACTIVE],
    on_refusal=suspend_record,
)


def synchronize_accounts() -> None:
    SWEEP.handle_rows(synchronize_account)


TASKS = [Task(synchronize_accounts, interval_seconds=SWEEP_INTERVAL_SECONDS)]
