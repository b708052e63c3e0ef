"""One HTTP server for the stand-ins of all outside services."""

from flask import Flask
from flask_cors import CORS

from tickwire_dev import google
from tickwire_dev.backoffice import stand_in as backoffice
from tickwire_dev.economic_calendar import stand_in as economic_calendar
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.news import stand_in as news
from tickwire_dev.notifications import stand_in as notifications
from tickwire_dev.payments import stand_in as payments
from tickwire_dev.price_feed import stand_in as price_feed
from tickwire_dev.trading_platform import stand_in as trading_platform

STAND_INS = [
    price_feed,
    news,
    economic_calendar,
    notifications,
    trading_platform,
    payments,
    backoffice,
]


def create_stand_in_app(environment: DevEnvironment | None = None) -> Flask:
    environment = environment or DevEnvironment()
    app = Flask(__name__)
    CORS(app)
    app.register_blueprint(google.blueprint)
    for stand_in in STAND_INS:
        app.register_blueprint(stand_in.create_blueprint(environment))
    return app
