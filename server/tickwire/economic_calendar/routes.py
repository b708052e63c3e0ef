from tickwire.api.blueprint import Blueprint
from tickwire.economic_calendar import models  # noqa: F401

blueprint = Blueprint("economic_calendar", __name__)
