"""Every legal change of a transaction, and the only code that makes one."""

import uuid
from datetime import timedelta
from http import HTTPStatus

from tickwire.accounts.balances import release_amount
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import RefusalError
from tickwire.core.sweeps import RETRY_DELAYS
from tickwire.core.tasks import enqueue_after_commit
from tickwire.funds.messages import notify_transition
from tickwire.funds.models import (
    PayoutStatus,
    Reason,
    Stage,
    Transaction,
    TransactionKind,
    TransactionStatus,
    Transition,
)
from tickwire.realtime.bus import publish_user_change

SWEEP_TASK = "settle_transactions"

# From each stage to the stages that may follow it. None is a transaction not yet stored.
TRANSITIONS: dict[TransactionKind, dict[Stage | None, set[Stage]]] = {
    TransactionKind.DEPOSIT: {
        None: {Stage.CREATING_CHECKOUT, Stage.AWAITING_TRANSFER},
        Stage.CREATING_CHECKOUT: {Stage.AWAITING_PAYMENT, Stage.FAILED, Stage.CANCELLED},
        Stage.AWAITING_PAYMENT: {Stage.CREDITING, Stage.ON_HOLD, Stage.FAILED, Stage.CANCELLED},
        Stage.AWAITING_TRANSFER: {Stage.CREDITING, Stage.FAILED, Stage.CANCELLED},
        Stage.CREDITING: {Stage.COMPLETED, Stage.ON_HOLD},
        Stage.ON_HOLD: {Stage.CREDITING, Stage.FAILED},
        # Staff credit money that arrived after the deposit had ended.
        Stage.FAILED: {Stage.CREDITING},
        Stage.CANCELLED: {Stage.CREDITING},
    },
    TransactionKind.WITHDRAWAL: {
        None: {Stage.AWAITING_REVIEW},
        Stage.AWAITING_REVIEW: {Stage.DEBITING, Stage.FAILED, Stage.CANCELLED},
        Stage.DEBITING: {Stage.PAYING_OUT, Stage.FAILED},
        Stage.PAYING_OUT: {Stage.COMPLETED, Stage.CREDITING_BACK},
        Stage.CREDITING_BACK: {Stage.COMPLETED, Stage.FAILED, Stage.ON_HOLD},
        Stage.ON_HOLD: {Stage.CREDITING_BACK, Stage.COMPLETED},
        # The bank returns a transfer that was recorded as sent.
        Stage.COMPLETED: {Stage.CREDITING_BACK},
    },
}

STATUS_BY_STAGE = {
    Stage.CREATING_CHECKOUT: TransactionStatus.CREATED,
    Stage.AWAITING_TRANSFER: TransactionStatus.CREATED,
    Stage.AWAITING_REVIEW: TransactionStatus.CREATED,
    Stage.AWAITING_PAYMENT: TransactionStatus.PROCESSING,
    Stage.CREDITING: TransactionStatus.PROCESSING,
    Stage.DEBITING: TransactionStatus.PROCESSING,
    Stage.PAYING_OUT: TransactionStatus.PROCESSING,
    Stage.CREDITING_BACK: TransactionStatus.PROCESSING,
    Stage.ON_HOLD: TransactionStatus.PROCESSING,
    Stage.COMPLETED: TransactionStatus.COMPLETED,
    Stage.FAILED: TransactionStatus.FAILED,
    Stage.CANCELLED: TransactionStatus.CANCELLED,
}

PLATFORM_STAGES = {Stage.CREDITING, Stage.DEBITING, Stage.CREDITING_BACK}
IMMEDIATE_STAGES = {*PLATFORM_STAGES, Stage.PAYING_OUT}
POLLED_STAGES = {Stage.CREATING_CHECKOUT, Stage.AWAITING_PAYMENT}
RESERVED_STAGES = {Stage.AWAITING_REVIEW, Stage.DEBITING}
RECONCILED_STAGES = {Stage.ON_HOLD, Stage.COMPLETED, Stage.FAILED, Stage.CANCELLED}
MIN_RECONCILIATION_INTERVAL = timedelta(minutes=15)


def create_conflict_error(transaction: Transaction) -> RefusalError:
    return RefusalError(
        "invalid_state",
        f"This {transaction.kind} is already at the stage {transaction.stage}.",
        status=HTTPStatus.CONFLICT,
        details={"status": transaction.status, "stage": transaction.stage},
    )


def require_stage(transaction: Transaction, *stages: Stage) -> None:
    if transaction.stage not in stages:
        raise create_conflict_error(transaction)


def schedule_stage(transaction: Transaction) -> None:
    if transaction.stage in IMMEDIATE_STAGES:
        transaction.schedule_attempt(get_utc_now())
        enqueue_after_commit(SWEEP_TASK)
    elif transaction.stage in POLLED_STAGES:
        transaction.schedule_attempt(get_utc_now() + RETRY_DELAYS[0])
    elif transaction.stage == Stage.AWAITING_TRANSFER:
        transaction.schedule_attempt(transaction.expires_at)
    elif transaction.provider_ref:
        transaction.schedule_attempt(get_utc_now() + MIN_RECONCILIATION_INTERVAL)
    else:
        transaction.schedule_attempt(None)


def end_reservation(withdrawal: Transaction) -> None:
    """Release the reserved amount, and cancel the payouts unless it was debited."""
    release_amount(withdrawal.account, withdrawal.id)
    if withdrawal.stage != Stage.PAYING_OUT:
        for payout in withdrawal.payouts:
            payout.status = PayoutStatus.CANCELLED


def apply_transition(
    transaction: Transaction,
    stage: Stage,
    *,
    reason: Reason | None = None,
    note: str | None = None,
    staff_email: str | None = None,
) -> None:
    """Move `transaction` to `stage` under its user's lock. The client can read `note`."""
    previous_stage = transaction.stage
    if stage not in TRANSITIONS[transaction.kind].get(previous_stage, ()):
        raise create_conflict_error(transaction)
    transaction.stage = stage
    transaction.status = STATUS_BY_STAGE[stage]
    transaction.reason = reason
    transaction.note = note
    # Derived, not random: a transition repeated after a restore from backup has the same key.
    transaction.operation_id = uuid.uuid5(transaction.operation_id or transaction.id, stage)
    schedule_stage(transaction)
    if previous_stage in RESERVED_STAGES and stage not in RESERVED_STAGES:
        end_reservation(transaction)
    db.session.add(transaction)
    db.session.flush()
    db.session.add(
        Transition(
            transaction_id=transaction.id,
            stage=stage,
            status=transaction.status,
            amount=transaction.amount,
            reason=reason,
            note=note,
            staff_email=staff_email,
        )
    )
    notify_transition(transaction)
    publish_user_change(transaction.user_id, "transactions")
