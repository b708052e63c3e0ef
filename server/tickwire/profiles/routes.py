from tickwire.auth.guard import PrivateBlueprint

blueprint = PrivateBlueprint("profiles", __name__)
