import uuid

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.deletion import account_closure, service
from tickwire.deletion.schemas import DeletionPreviewSchema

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
