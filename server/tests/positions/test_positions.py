from datetime import datetime, timedelta
from decimal import Decimal
from pathlib import Path

import pytest
import requests
import schemathesis
import time_machine

from tests.alerts.support import create_event, list_notifications, post_reminder
from tests.funds.support import PLATFORM, run_sweeps
from tests.positions.support import get_positions, open_position, store_quote
from tests.support import capture_room_events
from tickwire.accounts.balances import OLD_READING_AGE, store_reading, store_state
from tickwire.accounts.models import TradingAccount
from tickwire.accounts.tasks import refresh_balances
from tickwire.alerts.reminders import send_due_reminders
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.gateways.trading_platform import HttpTradingPlatform
from tickwire.market.catalogue_import import import_catalogue
from tickwire_dev.contract_blueprint import TOKEN
from tickwire_dev.trading_platform.bridge import Account

CONTRACT_PATH = Path(__file__).parents[3] / "docs/contracts/trading-platform.yaml"


@pytest.fixture
def trader(create_trader):
    store_quote()
    return create_trader(balance=5000)


def load_account(trader):
    return db.session.get(TradingAccount, trader.account_id, populate_existing=True)


def test_position_opened_on_the_stand_in_is_listed(trader, environment):
    url = f"{environment.stand_in_url}/{PLATFORM}/dev/accounts/{trader.account_id}/positions"
    requests.post(url, json={"symbol": "EUR/USD", "side": "sell", "lots": 0.5}, timeout=30)
    run_sweeps()

    (position,) = get_positions(trader)["items"]

    assert (position["symbol"], position["side"], position["lots"]) == ("EUR/USD", "sell", "0.5")


def test_reading_with_positions_matches_the_contract(trader, environment):
    open_position(trader)
    url = f"{environment.stand_in_url}/{PLATFORM}/v1/accounts/{trader.account_id}"

    response = requests.get(url, headers={"Authorization": f"Bearer {TOKEN}"}, timeout=10)

    operation = schemathesis.openapi.from_path(CONTRACT_PATH)["/accounts/{accountId}"]["GET"]
    assert operation.is_valid_response(response)


def test_equity_and_margin_follow_the_price(trader):
    open_position(trader)
    store_quote(bid=1.1021, ask=1.1022)
    run_sweeps()

    account = get_positions(trader)["account"]

    assert (account["equity"], account["margin"]) == ("5100.00", "1833.42")


def test_closed_position_is_removed(trader):
    trader.bridge.close_position(trader.account_id, open_position(trader))
    run_sweeps()

    assert get_positions(trader)["items"] == []


def test_stop_loss_of_zero_is_null(trader):
    open_position(trader, stop_loss=0)

    assert get_positions(trader)["items"][0]["stopLoss"] is None


def test_platform_symbol_maps_to_the_catalogue(trader):
    header = "symbol,group,pipSize,contractSize,digits,platformSymbol"
    import_catalogue([header, "EUR/USD,major,0.0001,100000,5,EURUSD.pro"])
    open_position(trader)

    (position,) = get_positions(trader)["items"]

    assert (position["symbol"], position["platformSymbol"]) == ("EUR/USD", "EURUSD.pro")


def test_symbol_outside_the_catalogue_is_listed_as_reported(trader):
    open_position(trader, symbol="US500.cash")

    (position,) = get_positions(trader)["items"]

    assert (position["symbol"], position["isInCatalogue"]) == ("US500.cash", False)


def test_positions_of_another_user_are_not_found(trader, other_client):
    assert other_client.get(f"/accounts/{trader.account_id}/positions").status_code == 404


def test_bridge_without_the_new_fields_still_updates_the_balance(trader, monkeypatch):
    monkeypatch.setattr(Account, "get_state", Account.get_reading)
    trader.bridge.post_trading_result(trader.account_id, Decimal(1))
    run_sweeps()

    page = get_positions(trader)

    assert (page["account"]["balance"], page["account"]["equity"]) == ("5001.00", None)
    assert page["isReported"] is False


def test_unavailable_bridge_leaves_the_last_reading(trader, set_fault):
    open_position(trader)
    expected_page = get_positions(trader)
    set_fault(PLATFORM, count=10)
    run_sweeps()

    assert get_positions(trader) == expected_page


def test_repeated_requests_cause_one_bridge_call(trader, monkeypatch):
    account_ids = []

    def read_account(_platform, account_id):
        account_ids.append(account_id)
        return trader.bridge.read_account(account_id)

    monkeypatch.setattr(HttpTradingPlatform, "read_account", read_account)
    for _ in range(5):
        get_positions(trader)
        refresh_balances()

    assert account_ids == [trader.account_id]


def test_older_state_does_not_restore_a_closed_position(trader):
    position_id = open_position(trader)
    older_state = trader.bridge.read_account(trader.account_id)
    trader.bridge.close_position(trader.account_id, position_id)
    run_sweeps()
    account = load_account(trader)

    store_state(account, older_state)

    assert account.positions == []


def test_balance_operation_moves_the_equity(trader):
    open_position(trader)
    account = load_account(trader)

    store_reading(account, trader.bridge.post_trading_result(trader.account_id, Decimal(100)))

    assert account.equity == 5095


def test_unchanged_old_reading_publishes_only_its_time(trader):
    run_sweeps()
    account = load_account(trader)

    with capture_room_events() as events, atomic():
        account.read_at -= OLD_READING_AGE
        store_state(account, trader.bridge.read_account(trader.account_id))

    [item] = events[0].payload["patch"]["items"]
    assert item.keys() == {"id", "readAt"}
    assert datetime.fromisoformat(item["readAt"]) == account.read_at


def test_unchanged_recent_reading_is_not_published(trader):
    run_sweeps()

    with capture_room_events() as events:
        run_sweeps()

    assert events == []


def test_unviewed_account_with_positions_is_read_within_five_minutes(trader):
    open_position(trader)

    assert load_account(trader).next_attempt_at <= get_utc_now() + timedelta(minutes=5)


def test_closed_account_keeps_no_positions(trader):
    open_position(trader)
    trader.bridge.force_closure(trader.account_id)
    run_sweeps()

    assert load_account(trader).positions is None


@pytest.mark.parametrize(
    ("currency", "expected_lines"),
    [("USD", ["You have open positions that this may affect."]), ("JPY", [])],
)
def test_reminder_mentions_positions_in_the_currency(trader, currency, expected_lines):
    open_position(trader)
    event = create_event(currency=currency)
    post_reminder(trader, event)

    with time_machine.travel(event.time - timedelta(minutes=15)):
        send_due_reminders()

    assert list_notifications()[-1].body.splitlines()[1:] == expected_lines
