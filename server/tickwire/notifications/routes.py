from tickwire.auth.guard import PrivateBlueprint
from tickwire.notifications import models  # noqa: F401

blueprint = PrivateBlueprint("notifications", __name__)
