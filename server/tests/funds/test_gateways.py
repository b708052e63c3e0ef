"""The real clients against the stand-ins over sockets, and both against the contracts."""

import threading
import uuid
from contextlib import suppress
from datetime import timedelta
from decimal import Decimal
from pathlib import Path

import jsonschema
import orjson
import pytest
import requests
import schemathesis
from pydantic import SecretStr
from werkzeug.serving import make_server

from tests.funds.support import PLATFORM, run_sweeps
from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError
from tickwire.gateways import json_client
from tickwire.gateways.container import get_gateways
from tickwire.gateways.payment_provider import PaymentRequest, PaymentStatus, RefundRequest
from tickwire.gateways.trading_platform import (
    AccountHolder,
    AccountRequest,
    BalanceOperation,
    CopyRequest,
    HttpTradingPlatform,
)
from tickwire.settings import Settings
from tickwire_dev.payments.provider import Provider

CONTRACTS_DIRECTORY = Path(__file__).parents[3] / "docs" / "contracts"

ACCOUNT_REQUEST = AccountRequest(
    type="demo",
    platform="MT4",
    currency="USD",
    leverage=30,
    starting_balance=Decimal("1000.00"),
    holder=AccountHolder(id=uuid.uuid4(), email="client@example.test", name=None, country=None),
)


@pytest.fixture
def platform(app):
    return get_gateways().trading_platform


@pytest.fixture
def account_id(platform):
    account_id = uuid.uuid4()
    platform.create_account(account_id, ACCOUNT_REQUEST)
    return account_id


@pytest.fixture
def responses(monkeypatch):
    """Every response that the gateway clients receive, each with its request."""
    recorded, send_request = [], requests.Session.request

    def record_response(*arguments, **options):
        recorded.append(send_request(*arguments, **options))
        return recorded[-1]

    monkeypatch.setattr(requests.Session, "request", record_response)
    return recorded


@pytest.fixture
def api_server(app, environment):
    server = make_server("127.0.0.1", environment.api_port, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield
    server.shutdown()
    server.server_close()


def assert_contract_holds(file_name, responses):
    """Each exchange matches its operation, and each operation was called."""
    contract = schemathesis.openapi.from_path(CONTRACTS_DIRECTORY / file_name)
    contract.validate()
    called_labels = set()
    for response in responses:
        request = response.request
        operation = contract.find_operation_by_path(request.method, request.url.split("/v1")[1])
        called_labels.add(operation.label)
        definition = operation.definition.raw
        assert str(response.status_code) in definition["responses"]
        operation.validate_response(response)
        if "requestBody" in definition:
            schema = definition["requestBody"]["content"]["application/json"]["schema"]
            components = {"components": contract.raw_schema["components"]}
            jsonschema.validate(orjson.loads(request.body), schema | components)
    assert called_labels == {result.ok().label for result in contract.get_all_operations()}


def create_operation(amount):
    return BalanceOperation(amount=Decimal(amount), comment="test")


def create_copy_request(account_id):
    return CopyRequest(account_id=account_id, strategy_id="tokyo-range", amount=Decimal(50))


def test_trading_platform_conforms_to_its_contract(responses, platform, account_id):
    copy_id = uuid.uuid4()
    platform.read_account(account_id)
    platform.post_operation(account_id, uuid.uuid4(), create_operation("-10.50"))
    with pytest.raises(GatewayRefusedError, match="insufficient_funds"):
        platform.post_operation(account_id, uuid.uuid4(), create_operation(-5000))
    platform.reset_password(account_id)
    platform.list_strategies()
    platform.start_copy(copy_id, create_copy_request(account_id))
    platform.stop_copy(copy_id)
    platform.close_account(account_id)

    assert_contract_holds("trading-platform.yaml", responses)


def test_payment_provider_conforms_to_its_contract(app, environment, responses):
    provider, payment_id = get_gateways().payment_provider, uuid.uuid4()
    request = PaymentRequest(
        amount=Decimal("50.00"),
        currency="USD",
        language="en",
        expires_at=get_utc_now() + timedelta(hours=1),
        return_url=f"{environment.public_api_url}/return",
        callback_url=f"{environment.public_api_url}/callback",
    )
    provider.create_payment(payment_id, request)
    Provider(environment).finish_checkout(payment_id, PaymentStatus.PAID)
    provider.read_payment(payment_id)
    provider.create_refund(uuid.uuid4(), RefundRequest(payment_id=payment_id, amount=Decimal(20)))

    assert_contract_holds("payment-provider.yaml", responses)


def test_refused_operation_stays_refused(platform, account_id):
    operation_id = uuid.uuid4()
    with suppress(GatewayRefusedError):
        platform.post_operation(account_id, operation_id, create_operation(-1500))
    platform.post_operation(account_id, uuid.uuid4(), create_operation(1000))

    with pytest.raises(GatewayRefusedError):
        platform.post_operation(account_id, operation_id, create_operation(-1500))


def test_start_that_arrives_after_the_stop_is_refused(platform, account_id):
    copy_id = uuid.uuid4()
    platform.stop_copy(copy_id)

    with pytest.raises(GatewayRefusedError):
        platform.start_copy(copy_id, create_copy_request(account_id))


def test_read_timeout_is_an_unknown_outcome(platform, account_id, set_fault, monkeypatch):
    monkeypatch.setattr(json_client, "TIMEOUT_SECONDS", (3, 0.05))
    set_fault(PLATFORM, kind="timeout_after", delaySeconds=2)

    with pytest.raises(GatewayUnavailableError, match="timed out"):
        platform.read_account(account_id)


def test_wrong_token_is_not_a_refusal(account_id):
    settings = get_settings(Settings).model_copy(
        update={"trading_platform_token": SecretStr("wrong")}
    )

    with pytest.raises(GatewayUnavailableError, match="401"):
        HttpTradingPlatform(settings).read_account(account_id)


@pytest.mark.usefixtures("api_server")
def test_checkout_page_pays_calls_back_and_returns(trader):
    deposit = trader.get_transaction(trader.start_deposit(50))

    page = requests.get(deposit["checkoutUrl"], timeout=10)
    last_page = requests.post(deposit["checkoutUrl"], data={"status": "paid"}, timeout=10)
    stage_after_callback = trader.get_transaction(deposit["id"])["stage"]
    run_sweeps()

    assert "Pay 50.00 USD" in page.text
    assert (last_page.url, stage_after_callback) == (deposit["returnUrl"], "crediting")
    assert trader.get_account()["balance"] == "150.00"
