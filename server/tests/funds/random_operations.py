"""The value strategies and the injected crash of the stateful money test."""

from contextlib import suppress
from itertools import count
from unittest.mock import patch

from hypothesis import strategies as st

from tests.funds.support import PLATFORM, PROVIDER
from tickwire.core.database import db
from tickwire.funds.tasks import settle_transactions
from tickwire.gateways.payment_provider import RefundStatus
from tickwire_dev.contract_blueprint import FaultKind

amounts = st.decimals(min_value=10, max_value=90, places=2)
indexes = st.integers(min_value=0, max_value=9)
commit_counts = st.none() | st.integers(min_value=1, max_value=8)
# Hypothesis favours the first value of each list, so the most dangerous one comes first.
refund_statuses = st.sampled_from([RefundStatus.PAID, RefundStatus.FAILED, RefundStatus.PENDING])
lost_flags = st.sampled_from([True, False])
fault_kinds = st.sampled_from(
    [FaultKind.TIMEOUT_AFTER, FaultKind.TIMEOUT_BEFORE, FaultKind.GARBAGE]
)
faults = st.fixed_dictionaries(
    {
        "service": st.sampled_from([PLATFORM, PROVIDER]),
        "kind": fault_kinds,
        "count": st.sampled_from([1, 0, 3]),
    }
)


class WorkerKilledError(Exception):
    pass


def pick_item(items, index):
    return items[index % len(items)]


def sweep_until_killed(commit_count):
    """Run the sweep, and kill it in place of the commit that follows `commit_count` commits."""
    commit, commit_indexes = db.session.commit, count()

    def commit_or_raise():
        if next(commit_indexes) == commit_count:
            raise WorkerKilledError
        commit()

    with patch.object(db.session, "commit", commit_or_raise), suppress(WorkerKilledError):
        settle_transactions()
    db.session.remove()
