from tickwire.api.blueprint import Blueprint

blueprint = Blueprint("realtime", __name__)
