import uuid
from typing import Any

from tickwire.accounts.models import TradingAccount
from tickwire.accounts.schemas import AccountSchema
from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.deletion import account_closure, service
from tickwire.deletion.schemas import ClosureRequestSchema, DeletionPreviewSchema
from tickwire.funds.bank_accounts import BankAccount
from tickwire.funds.schemas import WithdrawalPreviewSchema

blueprint = PrivateBlueprint("deletion", __name__)


@blueprint.get("/me/deletion-preview")
@blueprint.response(200, DeletionPreviewSchema)
def preview_deletion() -> service.DeletionPreview:
    """Get what blocks the deletion of the user's data, and whether records would be retained."""
    return service.preview_deletion(get_current_user().id)


@blueprint.delete("/me")
@blueprint.response(204)
def delete_user_data() -> None:
    """Close the user's accounts, revoke their sessions and erase their data."""
    service.delete_user_data(get_current_user())


@blueprint.delete("/accounts/<uuid:account_id>")
@blueprint.response(204)
def close_account(account_id: uuid.UUID) -> None:
    """Close an account that has no live balance, open transaction or follow."""
    account_closure.close_account(get_current_user().id, account_id)


@blueprint.get("/accounts/<uuid:account_id>/closure-preview")
@blueprint.response(200, WithdrawalPreviewSchema)
def preview_closure(account_id: uuid.UUID) -> dict[str, Any]:
    """Get the payouts of a live account's remainder, or the refusal that closing it would meet."""
    return account_closure.preview_remainder(get_current_user().id, account_id)


@blueprint.post("/accounts/<uuid:account_id>/closure")
@blueprint.arguments(ClosureRequestSchema, as_kwargs=True)
@blueprint.response(200, AccountSchema)
def request_closure(account_id: uuid.UUID, bank_account: BankAccount | None) -> TradingAccount:
    """Withdraw a balance below the minimum, and close the account once it is paid. Idempotent."""
    return account_closure.close_with_remainder(get_current_user().id, account_id, bank_account)
