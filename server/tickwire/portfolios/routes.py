from tickwire.auth.guard import PrivateBlueprint

blueprint = PrivateBlueprint("portfolios", __name__)
