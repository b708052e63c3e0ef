import sqlalchemy as sa

from tests.funds.support import (
    PLATFORM,
    PROVIDER,
    approve_and_settle,
    get_refusal,
    make_rows_due,
    run_sweeps,
)
from tickwire.core.database import db
from tickwire.funds import tasks
from tickwire.funds.models import Stage, Transaction

STATE_COLUMNS = [
    Transaction.stage,
    Transaction.status,
    Transaction.operation_id,
    Transaction.received_at,
]


def test_credit_is_swept_before_an_older_poll(trader, monkeypatch):
    trader.start_deposit(20)
    make_rows_due()
    trader.report_payment(trader.start_deposit(50), "paid")
    stages = []
    monkeypatch.setattr(tasks, "settle_transaction", lambda row: stages.append(row.stage))

    tasks.settle_transactions()

    assert stages == [Stage.CREDITING, Stage.AWAITING_PAYMENT]


def test_credit_is_swept_before_an_older_refund_of_a_stalled_provider(trader, set_fault):
    trader.complete_card_deposit(50)
    set_fault(PROVIDER, path="/refunds/")
    approve_and_settle(trader.start_withdrawal(20))
    make_rows_due()
    trader.report_payment(trader.start_deposit(50), "paid")

    stages = [row.stage for row in tasks.SETTLEMENT_SWEEP.lease_rows(2)]

    assert stages == [Stage.CREDITING, Stage.PAYING_OUT]


def test_card_deposit_whose_credit_reply_was_lost_cannot_go_to_a_bank(trader, set_fault):
    set_fault(PLATFORM, kind="timeout_after", path="/operations/")
    trader.complete_card_deposit(50)

    response = trader.post_withdrawal(trader.get_account()["balance"])

    assert get_refusal(response) == (422, "exceeds_balance")
    assert response.json["details"]["available"] == "100.00"


def test_deposit_restored_from_a_backup_is_not_credited_again(trader):
    deposit_id = trader.start_deposit(50)
    is_deposit = Transaction.id == deposit_id
    backup = db.session.execute(sa.select(*STATE_COLUMNS).where(is_deposit)).one()._asdict()
    trader.report_payment(deposit_id, "paid")
    run_sweeps()

    restoration = sa.update(Transaction).where(is_deposit)
    db.session.execute(restoration.values(**backup, next_attempt_at=sa.func.now()))
    db.session.commit()
    run_sweeps()

    assert trader.get_transaction(deposit_id)["status"] == "completed"
    assert trader.get_platform_balance() == 150
