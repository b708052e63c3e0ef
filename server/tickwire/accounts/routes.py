import uuid
from typing import Any

from tickwire.accounts import service
from tickwire.accounts.models import TradingAccount
from tickwire.accounts.records import get_own_record
from tickwire.accounts.schemas import (
    AccountOptionsSchema,
    AccountRequestSchema,
    AccountSchema,
    TradingPasswordSchema,
)
from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.core.api.blueprint import Blueprint
from tickwire.core.api.pagination import Page, PageQuerySchema, create_page_schema
from tickwire.core.api.schemas import IdempotencyHeadersSchema

public_blueprint = Blueprint("account_options", __name__)
private_blueprint = PrivateBlueprint("accounts", __name__)


@public_blueprint.get("/account-options")
@public_blueprint.response(200, AccountOptionsSchema)
def get_account_options() -> dict[str, Any]:
    """Get the choices for a new account, the amount limits and the risk warning."""
    return service.get_account_options()


@private_blueprint.get("/accounts")
@private_blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@private_blueprint.response(200, create_page_schema(AccountSchema))
def list_accounts(limit: int, cursor: str | None) -> Page[TradingAccount]:
    """List accounts, oldest first, and start refreshing their balances."""
    return service.list_accounts(get_current_user().id, limit=limit, cursor=cursor)


@private_blueprint.post("/accounts")
@private_blueprint.arguments(IdempotencyHeadersSchema, location="headers", as_kwargs=True)
@private_blueprint.arguments(AccountRequestSchema, as_kwargs=True)
@private_blueprint.response(201, AccountSchema)
def open_account(idempotency_key: str, **terms: Any) -> TradingAccount:
    """Open a demo account, which is active at once, or a live account, which starts pending."""
    return service.open_account(
        get_current_user().id, idempotency_key, service.AccountTerms(**terms)
    )


@private_blueprint.get("/accounts/<uuid:account_id>")
@private_blueprint.response(200, AccountSchema)
def get_account(account_id: uuid.UUID) -> TradingAccount:
    """Get one account."""
    return get_own_record(TradingAccount, get_current_user().id, account_id)


@private_blueprint.post("/accounts/<uuid:account_id>/password")
@private_blueprint.response(200, TradingPasswordSchema)
def reset_password(account_id: uuid.UUID) -> tuple[dict[str, str], dict[str, str]]:
    """Replace the trading password. It is returned once and never stored."""
    password = service.reset_password(get_current_user().id, account_id)
    return {"password": password}, {"Cache-Control": "no-store"}
