from tickwire.auth.guard import PrivateBlueprint

blueprint = PrivateBlueprint("strategies", __name__)
