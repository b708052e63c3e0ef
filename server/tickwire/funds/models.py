import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.accounts.models import Currency, TradingAccount
from tickwire.accounts.records import ClientRecord
from tickwire.auth.models import User
from tickwire.core.database import CreatedAt, Model, Money, UuidPrimaryKey, get_utc_now


class TransactionKind(StrEnum):
    DEPOSIT = "deposit"
    WITHDRAWAL = "withdrawal"


class Method(StrEnum):
    CARD = "card"
    BANK = "bank"


class TransactionStatus(StrEnum):
    CREATED = "created"
    PROCESSING = "processing"
    COMPLETED = "completed"
    FAILED = "failed"
    CANCELLED = "cancelled"


OPEN_STATUSES = (TransactionStatus.CREATED, TransactionStatus.PROCESSING)


class Stage(StrEnum):
    """What a transaction is waiting for. Each stage belongs to one status."""

    CREATING_CHECKOUT = "creating_checkout"
    AWAITING_PAYMENT = "awaiting_payment"
    AWAITING_TRANSFER = "awaiting_transfer"
    CREDITING = "crediting"
    AWAITING_REVIEW = "awaiting_review"
    DEBITING = "debiting"
    PAYING_OUT = "paying_out"
    CREDITING_BACK = "crediting_back"
    ON_HOLD = "on_hold"
    COMPLETED = "completed"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Reason(StrEnum):
    """Why a transaction left its normal path. The app translates it."""

    CARD_DECLINED = "card_declined"
    EXPIRED = "expired"
    PROVIDER_REFUSED = "provider_refused"
    PAYMENT_MISMATCH = "payment_mismatch"
    CHARGEBACK = "chargeback"
    RETURNED_TO_SENDER = "returned_to_sender"
    REJECTED = "rejected"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    PLATFORM_REFUSED = "platform_refused"
    PAYOUT_FAILED = "payout_failed"
    PARTLY_PAID = "partly_paid"


class PayoutStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    RETURNED = "returned"
    CANCELLED = "cancelled"


class IncidentKind(StrEnum):
    MISMATCH = "mismatch"
    BAD_SIGNATURE = "bad_signature"
    LATE_PAYMENT = "late_payment"
    CHARGEBACK = "chargeback"
    PAYMENT_DIFFERS = "payment_differs"
    CREDIT_REFUSED = "credit_refused"


# The broker may not hold the payment's money, so an open one blocks the client's withdrawals.
REVERSAL_KINDS = (IncidentKind.CHARGEBACK, IncidentKind.PAYMENT_DIFFERS)
UNPAID_STAGES = (Stage.CREATING_CHECKOUT, Stage.AWAITING_PAYMENT, Stage.AWAITING_TRANSFER)


class Transition(Model):
    """One change of stage. A trigger refuses updates, and deletes other than by cascade."""

    __tablename__ = "transaction_transitions"

    id: Mapped[int] = mapped_column(sa.BigInteger(), sa.Identity(), primary_key=True)
    transaction_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    stage: Mapped[Stage]
    status: Mapped[TransactionStatus]
    amount: Mapped[Money]
    reason: Mapped[Reason | None]
    note: Mapped[str | None]
    staff_email: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class Payout(Model):
    """The part of a withdrawal that goes to one card payment, or to the bank account."""

    __tablename__ = "payouts"
    __table_args__ = (
        sa.UniqueConstraint("transaction_id", "position"),
        sa.CheckConstraint("amount > 0", name="amount_positive"),
        sa.CheckConstraint("(method = 'card') = (deposit_id IS NOT NULL)", name="card_has_deposit"),
        sa.Index("ix_payouts_reference", sa.text("lower(reference)")),
        sa.Index("ix_payouts_pending", "transaction_id", postgresql_where="status = 'pending'"),
    )

    id: Mapped[UuidPrimaryKey]
    transaction_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("transactions.id", ondelete="CASCADE")
    )
    position: Mapped[int]
    method: Mapped[Method]
    amount: Mapped[Money]
    status: Mapped[PayoutStatus] = mapped_column(default=PayoutStatus.PENDING)
    reference: Mapped[str | None]
    deposit_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    card_brand: Mapped[str | None]
    last_digits: Mapped[str | None]
    account_holder: Mapped[str | None]
    iban: Mapped[str | None]
    account_number: Mapped[str | None]
    bic: Mapped[str | None]
    # The email of the one staff member who may send this bank payout.
    claimed_by: Mapped[str | None]
    staff_email: Mapped[str | None]


class Transaction(ClientRecord):
    """A deposit or a withdrawal.

    `amount` differs from `requested_amount` when another amount arrived, or when part of a
    withdrawal was credited back.
    """

    __tablename__ = "transactions"
    __table_args__ = (
        sa.CheckConstraint("amount > 0 AND requested_amount > 0", name="amounts_positive"),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.Index(None, "stage", "created_at"),
    )

    account_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("trading_accounts.id"), index=True)
    kind: Mapped[TransactionKind]
    method: Mapped[Method]
    amount: Mapped[Money]
    requested_amount: Mapped[Money]
    currency: Mapped[Currency]
    stage: Mapped[Stage]
    status: Mapped[TransactionStatus]
    reason: Mapped[Reason | None]
    note: Mapped[str | None]
    # New at each transition: the idempotency key of the stage's balance operation.
    operation_id: Mapped[uuid.UUID]
    provider_ref: Mapped[str | None]
    checkout_url: Mapped[str | None]
    card_brand: Mapped[str | None]
    last_digits: Mapped[str | None]
    transfer_reference: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    account: Mapped[TradingAccount] = relationship(lazy="joined", innerjoin=True)
    payouts: Mapped[list[Payout]] = relationship(
        lazy="selectin",
        foreign_keys=Payout.transaction_id,
        order_by=Payout.position,
        passive_deletes="all",
    )
    history: Mapped[list[Transition]] = relationship(order_by=Transition.id, viewonly=True)
    incidents: Mapped[list["PaymentIncident"]] = relationship(lazy="selectin", viewonly=True)

    @property
    def is_cancellable(self) -> bool:
        return self.stage in (Stage.AWAITING_REVIEW, *UNPAID_STAGES)

    @property
    def is_overdue(self) -> bool:
        return self.expires_at is not None and self.expires_at <= get_utc_now()

    @property
    def bank_payout(self) -> Payout | None:
        return next((payout for payout in self.payouts if payout.method == Method.BANK), None)


class PaymentIncident(Model):
    """A payment that needs a staff decision. A bad signature has no `amount` or `currency`."""

    __tablename__ = "payment_incidents"
    __table_args__ = (
        sa.Index(
            None,
            "transaction_id",
            "kind",
            unique=True,
            postgresql_where=sa.text("resolved_at IS NULL OR kind <> 'credit_refused'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    transaction_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[IncidentKind]
    amount: Mapped[Decimal | None] = mapped_column(sa.Numeric(18, 2))
    currency: Mapped[str | None]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)
    staff_email: Mapped[str | None]
    note: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    transaction: Mapped[Transaction] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_creditable(self) -> bool:
        return self.kind not in REVERSAL_KINDS and self.currency == self.transaction.currency
