"""After any sequence of operations and faults, Tickwire, platform, provider and bank agree."""

import uuid
from decimal import Decimal

import sqlalchemy as sa
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.funds.random_operations import (
    amounts,
    commit_counts,
    fault_kinds,
    faults,
    indexes,
    lost_flags,
    pick_item,
    refund_statuses,
    sweep_until_killed,
)
from tests.funds.support import (
    PLATFORM,
    PROVIDER,
    STAFF_EMAIL,
    apply_decision,
    clear_faults,
    fetch_all,
    get_incidents,
    inject_fault,
    make_rows_due,
    run_sweeps,
)
from tickwire.accounts.models import Reservation
from tickwire.core.database import db
from tickwire.core.errors import RefusalError
from tickwire.funds import bank_transfers, queues, review
from tickwire.funds.display_status import get_display_status
from tickwire.funds.incidents import select_reversed_ids
from tickwire.funds.models import OPEN_STATUSES, Stage, Transaction
from tickwire.funds.tasks import reconcile_payments
from tickwire.gateways.payment_provider import PaymentStatus, RefundStatus

STARTING_BALANCE = 100
MAX_SETTLEMENT_ROUND_COUNT = 10
PAID, CHARGED_BACK = PaymentStatus.PAID, PaymentStatus.CHARGED_BACK
TRANSFER_DECISIONS_BY_OUTCOME = {
    "paid": [bank_transfers.record_bank_transfer],
    "failed": [bank_transfers.fail_bank_transfer],
    "returned": [bank_transfers.record_bank_transfer, bank_transfers.return_bank_transfer],
}


class MoneyMachine(RuleBasedStateMachine):
    def __init__(self, trader, environment):
        super().__init__()
        self.trader = trader
        self.user_id = trader.user.id
        self.environment = environment
        self.trading_result = Decimal(0)
        self.bank_balance = Decimal(0)
        self.requests = []
        self.callbacks = []

    def get_transactions(self, *conditions, **filters):
        statement = sa.select(Transaction).filter_by(user_id=self.user_id, **filters)
        return fetch_all(statement.where(*conditions).order_by(Transaction.created_at))

    def get_checkout_ids(self):
        return [row.id for row in self.get_transactions(Transaction.checkout_url.is_not(None))]

    def send_request(self, kind, amount, **fields):
        key = str(uuid.uuid4())
        self.requests.append(lambda: self.trader.post_transaction(kind, amount, key, **fields))
        return self.requests[-1]()

    @initialize(amount=amounts, refund_status=refund_statuses, kind=fault_kinds)
    def deposit_and_withdraw_with_faults(self, amount, refund_status, kind):
        """Start every run with a lost callback and unknown outcomes of a credit and a refund."""
        self.deposit_by_card(amount, "declined", refund_status, is_callback_lost=False)
        self.charge_late_or_with_another_amount(0, amount, is_callback_lost=True)
        inject_fault(self.environment, PLATFORM, kind=kind, path="/operations/")
        inject_fault(self.environment, PROVIDER, kind=kind, path="/refunds/")
        deposit_id = self.trader.complete_card_deposit(amount)
        self.trader.provider.override_payment(deposit_id, refund_status)
        run_sweeps()
        self.request_withdrawal(amount + 10, is_approved=True)
        run_sweeps()

    @rule(
        amount=amounts,
        outcome=st.sampled_from(["paid", "paid", "declined", "cancelled"]),
        refund_status=refund_statuses,
        is_callback_lost=lost_flags,
    )
    def deposit_by_card(self, amount, outcome, refund_status, is_callback_lost):
        response = self.send_request("deposit", amount, method="card")
        if response.status_code == 201:
            deposit_id, status = uuid.UUID(response.json["id"]), PaymentStatus(outcome)
            self.change_payment(deposit_id, status, is_callback_lost, refund_status=refund_status)

    def get_payment_status(self, deposit_id):
        return self.trader.provider.read_checkout(deposit_id).payment.status

    def change_payment(self, deposit_id, status, is_callback_lost, **changes):
        checkout = self.trader.provider.override_payment(deposit_id, status=status, **changes)
        self.callbacks.append(checkout.payment)
        if not is_callback_lost:
            self.trader.deliver_callback(checkout.payment)

    @rule(index=indexes, amount=amounts, is_callback_lost=lost_flags)
    def charge_late_or_with_another_amount(self, index, amount, is_callback_lost):
        deposit_id = pick_item(self.get_checkout_ids()[::-1], index)
        if self.get_payment_status(deposit_id) not in (PAID, CHARGED_BACK):
            self.change_payment(deposit_id, PAID, is_callback_lost, amount=amount)

    @rule(index=indexes, is_callback_lost=lost_flags)
    def charge_back(self, index, is_callback_lost):
        deposit_id = pick_item(self.get_checkout_ids()[::-1], index)
        if self.get_payment_status(deposit_id) == PAID:
            self.change_payment(deposit_id, CHARGED_BACK, is_callback_lost)

    def apply_payout_decision(self, decision, withdrawal_id):
        """Decide as the back office does. Return whether the decision was accepted."""
        try:
            review.verify_funding(withdrawal_id)
            decision(withdrawal_id, STAFF_EMAIL)
        except RefusalError:
            return False
        for deposit in self.get_transactions(kind="deposit", method="card", status="completed"):
            checkout = self.trader.provider.read_checkout(deposit.id)
            if (
                checkout.payment.status == CHARGED_BACK
                and checkout.refunded_amount < deposit.amount
            ):
                assert get_display_status(deposit) == "charged_back"
        return True

    @precondition(lambda self: self.callbacks)
    @rule(index=indexes)
    def repeat_callback(self, index):
        assert self.trader.deliver_callback(pick_item(self.callbacks, index)).status_code == 204

    @rule(amount=amounts, arrived_amount=amounts)
    def deposit_by_bank(self, amount, arrived_amount):
        response = self.send_request("deposit", amount, method="bank")
        if response.status_code == 201:
            self.bank_balance += arrived_amount
            deposit_id = uuid.UUID(response.json["id"])
            apply_decision(review.confirm_bank_deposit, deposit_id, arrived_amount)

    @rule(amount=amounts, is_approved=st.booleans())
    def request_withdrawal(self, amount, is_approved):
        bank_account = {"accountNumber": "12345678", "bic": "BKKBTHBK"}
        response = self.send_request("withdrawal", amount, bankAccount=bank_account)
        if response.status_code == 201 and is_approved:
            self.apply_payout_decision(review.approve_withdrawal, uuid.UUID(response.json["id"]))

    @precondition(lambda self: self.requests)
    @rule(index=indexes)
    def repeat_request(self, index):
        pick_item(self.requests, index)()
        assert len(self.get_transactions()) <= len(self.requests) + 1

    @rule(index=indexes)
    def cancel_transaction(self, index):
        self.trader.cancel_transaction(pick_item(self.get_transactions()[::-1], index).id)

    @rule(outcome=st.sampled_from(["returned", "paid", "failed"]))
    def make_bank_transfers(self, outcome):
        for withdrawal in fetch_all(queues.select_bank_transfers()):
            if not self.apply_payout_decision(bank_transfers.claim_bank_transfer, withdrawal.id):
                continue
            for decision in TRANSFER_DECISIONS_BY_OUTCOME[outcome]:
                apply_decision(decision, withdrawal.id, "Statement line")
                if decision == bank_transfers.record_bank_transfer:
                    self.bank_balance -= withdrawal.bank_payout.amount
            if withdrawal.bank_payout.status == "returned":
                self.bank_balance += withdrawal.bank_payout.amount

    @rule(amount=st.decimals(min_value=-150, max_value=50, places=2))
    def post_trading_result(self, amount):
        self.trader.bridge.post_trading_result(self.trader.account_id, amount)
        self.trading_result += amount

    @rule(fault=faults, commit_count=commit_counts)
    def run_sweep(self, fault, commit_count):
        inject_fault(self.environment, **fault)
        make_rows_due()
        sweep_until_killed(commit_count)

    @invariant()
    def check_that_only_undebited_withdrawals_are_reserved(self):
        is_undebited = Transaction.stage.in_([Stage.AWAITING_REVIEW, Stage.DEBITING])
        expected = db.session.execute(
            sa.select(Transaction.id, Transaction.amount).where(is_undebited)
        )
        reserved = db.session.execute(sa.select(Reservation.id, Reservation.amount))
        assert set(reserved) == set(expected)

    def settle_everything(self):
        """Every system recovers, the client abandons open checkouts, and staff empty the queues."""
        clear_faults(self.environment)
        for _ in range(MAX_SETTLEMENT_ROUND_COUNT):
            for deposit_id in self.get_checkout_ids():
                self.trader.provider.finish_checkout(deposit_id, PaymentStatus.CANCELLED)
                if self.trader.provider.read_checkout(deposit_id).refund_status == "pending":
                    self.trader.provider.override_payment(deposit_id, RefundStatus.PAID)
            for incident in get_incidents():
                if apply_decision(review.credit_incident, incident.id):
                    apply_decision(review.close_incident, incident.id, "Recovered.")
            for withdrawal in fetch_all(queues.select_withdrawals()):
                self.apply_payout_decision(review.approve_withdrawal, withdrawal.id)
            self.make_bank_transfers("paid")
            run_sweeps()
            make_rows_due()
            reconcile_payments()
            if not (
                get_incidents() or self.get_transactions(Transaction.status.in_(OPEN_STATUSES))
            ):
                return
        raise AssertionError(f"Transactions are open after {MAX_SETTLEMENT_ROUND_COUNT} rounds")

    def teardown(self):
        self.settle_everything()
        deposits = self.get_transactions(kind="deposit", status="completed")
        withdrawals = self.get_transactions(kind="withdrawal", status="completed")
        payouts = [item for row in withdrawals for item in row.payouts if item.status == "paid"]
        checkouts = list(map(self.trader.provider.read_checkout, self.get_checkout_ids()))
        payments = [checkout.payment for checkout in checkouts]
        charges = [payment for payment in payments if payment.status == PAID]
        reversed_ids = {payment.id for payment in payments if payment.status == CHARGED_BACK}
        kept_deposits = [deposit for deposit in deposits if deposit.id not in reversed_ids]
        refunded_amount = sum(checkout.refunded_amount for checkout in checkouts)

        balance = self.trader.get_platform_balance()
        net_funding = sum_amounts(deposits) - sum_amounts(withdrawals)
        assert balance == STARTING_BALANCE + net_funding + self.trading_result
        assert Decimal(self.trader.get_account()["balance"]) == balance
        assert sum_amounts(charges) == sum_amounts(kept_deposits, "card")
        assert reversed_ids <= set(db.session.scalars(select_reversed_ids()))
        assert refunded_amount == sum_amounts(payouts, "card")
        assert self.bank_balance == sum_amounts(deposits, "bank") - sum_amounts(payouts, "bank")
        assert sum_amounts(payouts) == sum_amounts(withdrawals)


def sum_amounts(rows, method=None):
    return sum(row.amount for row in rows if method is None or row.method == method)


def test_no_money_is_lost_or_created(create_trader, environment):
    def create_machine():
        for table in ("trading_accounts", "transactions"):
            db.session.execute(sa.text(f"UPDATE {table} SET next_attempt_at = NULL"))
        email = f"{uuid.uuid4()}@example.test"
        return MoneyMachine(create_trader(STARTING_BALANCE, email), environment)

    run_state_machine_as_test(
        create_machine, settings=settings(max_examples=8, stateful_step_count=20)
    )
