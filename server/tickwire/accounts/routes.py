from tickwire.api.blueprint import Blueprint
from tickwire.auth.guard import PrivateBlueprint

public_blueprint = Blueprint("account_options", __name__)
private_blueprint = PrivateBlueprint("accounts", __name__)
