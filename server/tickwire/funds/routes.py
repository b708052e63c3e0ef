import uuid
from decimal import Decimal
from typing import Any

from flask import Response, request

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.auth.rate_limits import limiter
from tickwire.core.api.blueprint import Blueprint
from tickwire.core.api.pagination import Page, create_page_schema
from tickwire.core.api.schemas import IdempotencyHeadersSchema
from tickwire.funds import card_payments, service
from tickwire.funds.models import Transaction
from tickwire.funds.schemas import (
    TransactionDetailSchema,
    TransactionQuerySchema,
    TransactionRequestSchema,
    TransactionSchema,
    WithdrawalPreviewSchema,
    WithdrawalQuerySchema,
)

public_blueprint = Blueprint("payments", __name__)
private_blueprint = PrivateBlueprint("transactions", __name__)


@private_blueprint.get("/transactions")
@private_blueprint.arguments(TransactionQuerySchema, location="query", as_kwargs=True)
@private_blueprint.response(200, create_page_schema(TransactionSchema))
def list_transactions(**query: Any) -> Page[Transaction]:
    """List transactions, newest first."""
    return service.list_transactions(get_current_user().id, **query)


@private_blueprint.post("/transactions")
@private_blueprint.arguments(IdempotencyHeadersSchema, location="headers", as_kwargs=True)
@private_blueprint.arguments(TransactionRequestSchema, as_kwargs=True)
@private_blueprint.response(201, TransactionDetailSchema)
def create_transaction(idempotency_key: str, **body: Any) -> Transaction:
    """Start a deposit or request a withdrawal."""
    return service.create_transaction(
        get_current_user().id, idempotency_key, service.TransactionRequest(**body)
    )


@private_blueprint.get("/transactions/withdrawal-preview")
@private_blueprint.arguments(WithdrawalQuerySchema, location="query", as_kwargs=True)
@private_blueprint.response(200, WithdrawalPreviewSchema)
def preview_withdrawal(account_id: uuid.UUID, amount: Decimal) -> dict[str, Any]:
    """Get a withdrawal's split between cards and bank, or the refusal that it would meet."""
    return service.preview_withdrawal(get_current_user().id, account_id, amount)


@private_blueprint.get("/transactions/<uuid:transaction_id>")
@private_blueprint.response(200, TransactionDetailSchema)
def get_transaction(transaction_id: uuid.UUID) -> Transaction:
    """Get a transaction with its history and, while it is unpaid, how to pay it."""
    return service.get_transaction(get_current_user().id, transaction_id)


@private_blueprint.post("/transactions/<uuid:transaction_id>/cancel")
@private_blueprint.response(200, TransactionDetailSchema)
def cancel_transaction(transaction_id: uuid.UUID) -> Transaction:
    """Cancel a withdrawal that is still `created`, or a deposit that is unpaid."""
    return service.cancel_transaction(get_current_user().id, transaction_id)


@public_blueprint.post(card_payments.CALLBACK_PATH)
@limiter.exempt
@public_blueprint.response(204)
def receive_callback() -> None:
    """Receive a signed status update from the payment provider."""
    card_payments.handle_callback(request.get_data(), dict(request.headers))


@public_blueprint.get(card_payments.RETURN_PATH)
@public_blueprint.response(200, {"type": "string"}, content_type="text/plain")
def show_return_page() -> Response:
    """Show the page on which every checkout ends, and at which the app closes it."""
    return Response("You can now return to the app.", mimetype="text/plain")
