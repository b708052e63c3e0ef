from tickwire.api.blueprint import Blueprint
from tickwire.market import models  # noqa: F401

blueprint = Blueprint("market", __name__)
