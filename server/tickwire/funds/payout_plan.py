"""Splits a withdrawal: back to the card payments that funded the account, the rest to a bank."""

import uuid
from dataclasses import dataclass
from decimal import Decimal

import sqlalchemy as sa

from tickwire.accounts.balances import check_available_balance, get_active_live_account
from tickwire.accounts.limits import WITHDRAWAL_LIMITS, AmountLimits
from tickwire.accounts.models import TradingAccount
from tickwire.core.database import db
from tickwire.core.errors import RefusalError
from tickwire.funds.bank_accounts import BankAccount
from tickwire.funds.incidents import check_withdrawal_allowed, select_reversed_ids
from tickwire.funds.models import (
    Method,
    Payout,
    PayoutStatus,
    Stage,
    Transaction,
    TransactionKind,
)
from tickwire.verification.models import DocumentKind
from tickwire.verification.steps import find_profile, get_missing_steps

IS_COMPLETED_CARD_DEPOSIT = sa.and_(
    Transaction.kind == TransactionKind.DEPOSIT,
    Transaction.method == Method.CARD,
    Transaction.stage == Stage.COMPLETED,
)


@dataclass(frozen=True)
class PayoutPlan:
    """Unsaved payouts. The one to the bank has no bank account yet."""

    account: TradingAccount
    payouts: list[Payout]

    @property
    def needs_bank_account(self) -> bool:
        return self.payouts[-1].method == Method.BANK


def select_payout_total(condition: sa.ColumnElement[bool]) -> sa.ScalarSelect[Decimal]:
    """Select the sum of the enclosing query's deposit's refunds that match `condition`."""
    total = sa.select(sa.func.coalesce(sa.func.sum(Payout.amount), 0))
    return total.where(Payout.deposit_id == Transaction.id, condition).scalar_subquery()


def plan_card_payouts(account_id: uuid.UUID, amount: Decimal) -> list[Payout]:
    """Split `amount` over card payments, oldest first, skipping reversed or unrefundable ones."""
    refundable_amount = Transaction.amount - select_payout_total(
        Payout.status != PayoutStatus.CANCELLED
    )
    statement = (
        sa.select(
            Transaction.id, Transaction.card_brand, Transaction.last_digits, refundable_amount
        )
        .where(
            Transaction.account_id == account_id,
            IS_COMPLETED_CARD_DEPOSIT,
            Transaction.id.not_in(select_reversed_ids()),
            select_payout_total(Payout.status == PayoutStatus.FAILED) == 0,
            refundable_amount > 0,
        )
        .order_by(Transaction.created_at, Transaction.id)
    )
    payouts = []
    remaining_amount = amount
    for deposit_id, card_brand, last_digits, limit in db.session.execute(statement):
        if not remaining_amount:
            break
        payout = Payout(
            method=Method.CARD,
            amount=min(remaining_amount, limit),
            deposit_id=deposit_id,
            card_brand=card_brand,
            last_digits=last_digits,
        )
        payouts.append(payout)
        remaining_amount -= payout.amount
    return payouts


def sum_crediting_card_deposits(account_id: uuid.UUID) -> Decimal:
    statement = sa.select(sa.func.coalesce(sa.func.sum(Transaction.amount), 0)).filter_by(
        account_id=account_id, method=Method.CARD, stage=Stage.CREDITING
    )
    return db.session.scalars(statement).one()


def get_verified_name(user_id: uuid.UUID) -> str:
    profile = find_profile(user_id)
    missing_steps = get_missing_steps(user_id)
    if profile is None or DocumentKind.IDENTITY in missing_steps:
        raise RefusalError(
            "verification_required",
            "A bank withdrawal needs an approved proof of identity.",
            details={"missingSteps": missing_steps},
        )
    return profile.full_name


def plan_withdrawal(
    user_id: uuid.UUID,
    account_id: uuid.UUID,
    amount: Decimal,
    limits: AmountLimits = WITHDRAWAL_LIMITS,
) -> PayoutPlan:
    """Return the payouts of a withdrawal, or raise RefusalError if it breaks a rule."""
    account = get_active_live_account(user_id, account_id)
    check_withdrawal_allowed(user_id)
    limits.check_amount(amount, account.currency)
    check_available_balance(account, amount)
    payouts = plan_card_payouts(account_id, amount)
    if bank_amount := amount - sum(payout.amount for payout in payouts):
        # After a credit's reply is lost, the balance holds card money that is not yet refundable.
        check_available_balance(account, amount, sum_crediting_card_deposits(account_id))
        holder = get_verified_name(user_id)
        payouts.append(Payout(method=Method.BANK, amount=bank_amount, account_holder=holder))
    for position, payout in enumerate(payouts):
        payout.position = position
    return PayoutPlan(account, payouts)


def assign_bank_account(payout: Payout, bank_account: BankAccount | None) -> None:
    if bank_account is None:
        raise RefusalError(
            "bank_account_required",
            f"bankAccount is required: {payout.amount} of the amount cannot go back to a card.",
            details={"bankAmount": payout.amount},
        )
    payout.iban = bank_account.iban
    payout.account_number = bank_account.account_number
    payout.bic = bank_account.bic
    payout.last_digits = (bank_account.iban or bank_account.account_number or "")[-4:]


def find_previous_bank_payout(user_id: uuid.UUID) -> Payout | None:
    return db.session.scalar(
        sa.select(Payout)
        .join(Transaction, Payout.transaction_id == Transaction.id)
        .where(
            Transaction.user_id == user_id,
            Payout.method == Method.BANK,
            Payout.status.in_([PayoutStatus.PENDING, PayoutStatus.PAID]),
        )
        .order_by(Transaction.created_at.desc())
        .limit(1)
    )
