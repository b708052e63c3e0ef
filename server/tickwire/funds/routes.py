from tickwire.api.blueprint import Blueprint
from tickwire.auth.guard import PrivateBlueprint

public_blueprint = Blueprint("payments", __name__)
private_blueprint = PrivateBlueprint("transactions", __name__)
