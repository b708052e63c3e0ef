from tickwire.alerts import models  # noqa: F401
from tickwire.auth.guard import PrivateBlueprint

blueprint = PrivateBlueprint("alerts", __name__)
