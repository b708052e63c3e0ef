"""The conditions under which a client's payouts wait."""

import uuid
from enum import StrEnum

from tickwire.core.errors import RefusalError
from tickwire.funds.incidents import check_withdrawal_allowed, is_withdrawal_blocked
from tickwire.verification.models import DocumentKind
from tickwire.verification.steps import get_missing_steps


class PayoutHold(StrEnum):
    REVERSED_PAYMENT = "reversed_payment"
    IDENTITY = "identity"


def is_identity_approved(user_id: uuid.UUID) -> bool:
    return DocumentKind.IDENTITY not in get_missing_steps(user_id)


def find_payout_hold(user_id: uuid.UUID) -> PayoutHold | None:
    if is_withdrawal_blocked(user_id):
        return PayoutHold.REVERSED_PAYMENT
    return None if is_identity_approved(user_id) else PayoutHold.IDENTITY


def check_payout_allowed(user_id: uuid.UUID) -> None:
    check_withdrawal_allowed(user_id)
    if not is_identity_approved(user_id):
        raise RefusalError(
            "identity_not_approved", "Payouts wait until the client's identity is approved."
        )
