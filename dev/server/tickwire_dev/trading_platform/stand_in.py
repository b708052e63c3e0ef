"""Serves docs/contracts/trading-platform.yaml under /v1, and test controls under /dev."""

import secrets
from functools import cache, partial
from typing import Any
from uuid import UUID

from flask import Blueprint, abort

from tickwire.gateways.json_client import Amount, Label, Payload
from tickwire.gateways.trading_platform import (
    AccountRequest,
    BalanceOperation,
    CopyRequest,
    StrategyCatalogue,
)
from tickwire_dev.app import create_dev_app
from tickwire_dev.contract_blueprint import create_contract_blueprint, read_body, render_payload
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.google import TEST_DOMAIN
from tickwire_dev.trading_platform.bridge import Bridge
from tickwire_dev.trading_platform.clients import DEFAULT_BALANCE, create_funded_account
from tickwire_dev.trading_platform.positions import Order, create_holding
from tickwire_dev.trading_platform.strategies import generate_listings

Reply = dict[str, Any]


class AmountBody(Payload):
    amount: Amount


class FundedClientBody(Payload):
    email: Label
    balance: Amount = DEFAULT_BALANCE


def add_account_routes(contract: Blueprint, bridge: Bridge) -> None:
    @contract.put("/accounts/<uuid:account_id>")
    def create_account(account_id: UUID) -> Reply:
        return render_payload(bridge.create_account(account_id, read_body(AccountRequest)))

    @contract.get("/accounts/<uuid:account_id>")
    def read_account(account_id: UUID) -> Reply:
        return render_payload(bridge.read_account(account_id))

    @contract.delete("/accounts/<uuid:account_id>")
    def close_account(account_id: UUID) -> Reply:
        bridge.close_account(account_id)
        return {"status": "closed"}

    @contract.put("/accounts/<uuid:account_id>/operations/<uuid:operation_id>")
    def post_operation(account_id: UUID, operation_id: UUID) -> Reply:
        amount = read_body(BalanceOperation).amount
        return render_payload(bridge.post_operation(account_id, operation_id, amount))

    @contract.post("/accounts/<uuid:account_id>/password")
    def reset_password(account_id: UUID) -> Reply:
        bridge.read_account(account_id)
        return {"password": secrets.token_urlsafe(9)}


def add_strategy_routes(contract: Blueprint, bridge: Bridge) -> None:
    @contract.get("/strategies")
    def list_strategies() -> Reply:
        return render_payload(StrategyCatalogue(items=generate_listings()))

    @contract.put("/copies/<uuid:copy_id>")
    def start_copy(copy_id: UUID) -> Reply:
        bridge.start_copy(copy_id, read_body(CopyRequest))
        return {"status": "started"}

    @contract.delete("/copies/<uuid:copy_id>")
    def stop_copy(copy_id: UUID) -> Reply:
        bridge.stop_copy(copy_id)
        return {"status": "closed"}


def add_dev_routes(blueprint: Blueprint, bridge: Bridge, environment: DevEnvironment) -> None:
    get_server_app = cache(partial(create_dev_app, environment))

    @blueprint.post("/dev/accounts/<uuid:account_id>/trading-results")
    def post_trading_result(account_id: UUID) -> Reply:
        return render_payload(bridge.post_trading_result(account_id, read_body(AmountBody).amount))

    @blueprint.put("/dev/accounts/<uuid:account_id>/free-margin")
    def set_free_margin(account_id: UUID) -> Reply:
        return render_payload(bridge.set_free_margin(account_id, read_body(AmountBody).amount))

    @blueprint.post("/dev/accounts/<uuid:account_id>/positions")
    def open_position(account_id: UUID) -> Reply:
        order = read_body(Order)
        with get_server_app().app_context():
            holding = create_holding(order)
        bridge.open_position(account_id, holding)
        return render_payload(holding.position)

    @blueprint.delete("/dev/accounts/<uuid:account_id>/positions/<position_id>")
    def close_position(account_id: UUID, position_id: str) -> Reply:
        return render_payload(bridge.close_position(account_id, position_id))

    @blueprint.post("/dev/funded-clients")
    def create_funded_client() -> Reply:
        body = read_body(FundedClientBody)
        email = body.email.strip().lower()
        if not email.endswith(TEST_DOMAIN):
            abort(422, f"email must end with {TEST_DOMAIN}.")
        with get_server_app().app_context():
            account = create_funded_account(environment, email, body.balance)
            return {"accountId": str(account.id), "login": account.login}


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    blueprint = Blueprint("trading_platform", __name__, url_prefix="/trading-platform")
    contract = create_contract_blueprint(blueprint)
    bridge = Bridge(environment)
    add_account_routes(contract, bridge)
    add_strategy_routes(contract, bridge)
    add_dev_routes(blueprint, bridge, environment)
    return blueprint
