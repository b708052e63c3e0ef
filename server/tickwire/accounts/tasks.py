from tickwire.accounts.models import TradingAccount
from tickwire.accounts.records import SWEEP_INTERVAL_SECONDS, sweep_due_records
from tickwire.accounts.synchronization import synchronize_account
from tickwire.background import periodic_task


@periodic_task(seconds=SWEEP_INTERVAL_SECONDS)
def synchronize_accounts() -> None:
    sweep_due_records(TradingAccount, synchronize_account)
