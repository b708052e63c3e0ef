from tickwire.auth.guard import PrivateBlueprint

blueprint = PrivateBlueprint("documents", __name__)
