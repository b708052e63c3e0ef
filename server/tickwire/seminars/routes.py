from tickwire.auth.guard import PrivateBlueprint

blueprint = PrivateBlueprint("seminars", __name__)
