"""The status that the client reads, which also reflects a transaction's incidents."""

from enum import StrEnum

from tickwire.funds.models import IncidentKind, PayoutStatus, Reason, Stage, Transaction


class DisplayStatus(StrEnum):
    UNPAID = "unpaid"
    IN_REVIEW = "in_review"
    PROCESSING = "processing"
    ON_HOLD = "on_hold"
    COMPLETED = "completed"
    FAILED = "failed"
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    RETURNED = "returned"
    CHARGED_BACK = "charged_back"


DISPLAY_STATUSES_BY_STAGE = {
    Stage.CREATING_CHECKOUT: DisplayStatus.UNPAID,
    Stage.AWAITING_PAYMENT: DisplayStatus.UNPAID,
    Stage.AWAITING_TRANSFER: DisplayStatus.UNPAID,
    Stage.AWAITING_REVIEW: DisplayStatus.IN_REVIEW,
    Stage.ON_HOLD: DisplayStatus.ON_HOLD,
    Stage.COMPLETED: DisplayStatus.COMPLETED,
    Stage.FAILED: DisplayStatus.FAILED,
    Stage.CANCELLED: DisplayStatus.CANCELLED,
}


def get_display_status(transaction: Transaction) -> DisplayStatus:
    kinds = {incident.kind for incident in transaction.incidents}
    open_kinds = {incident.kind for incident in transaction.incidents if not incident.resolved_at}
    if IncidentKind.CHARGEBACK in kinds:
        return DisplayStatus.CHARGED_BACK
    if open_kinds & {IncidentKind.LATE_PAYMENT, IncidentKind.PAYMENT_DIFFERS}:
        return DisplayStatus.ON_HOLD
    if transaction.stage in (Stage.FAILED, Stage.CANCELLED):
        if (
            IncidentKind.LATE_PAYMENT in kinds
            or transaction.reason == Reason.RETURNED_TO_SENDER
            or any(payout.status == PayoutStatus.RETURNED for payout in transaction.payouts)
        ):
            return DisplayStatus.RETURNED
        if transaction.reason == Reason.EXPIRED:
            return DisplayStatus.EXPIRED
    return DISPLAY_STATUSES_BY_STAGE.get(transaction.stage, DisplayStatus.PROCESSING)
