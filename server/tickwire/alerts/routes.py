from tickwire.auth.guard import PrivateBlueprint

blueprint = PrivateBlueprint("alerts", __name__)
