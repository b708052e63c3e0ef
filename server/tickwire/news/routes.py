from tickwire.api.blueprint import Blueprint
from tickwire.auth.guard import PrivateBlueprint

public_blueprint = Blueprint("news", __name__)
private_blueprint = PrivateBlueprint("feed_preferences", __name__)
