from tickwire.api.blueprint import Blueprint

blueprint = Blueprint("economic_calendar", __name__)
