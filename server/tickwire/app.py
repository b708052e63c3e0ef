"""The application factory that the api, the feed, the worker and the CLI share."""

from importlib.metadata import version
from pathlib import Path

from flask import Flask
from flask_babel import Babel
from flask_migrate import Migrate
from redis import Redis
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from tickwire.api.blueprint import Api
from tickwire.api.json import OrjsonProvider
from tickwire.api.schemas import MoneyField
from tickwire.auth.guard import SECURITY_SCHEME
from tickwire.auth.rate_limits import limiter
from tickwire.background import create_celery
from tickwire.backoffice.console import init_back_office
from tickwire.database import db
from tickwire.gateways.container import Gateways
from tickwire.realtime.server import init_realtime
from tickwire.registry import BLUEPRINTS, COMMAND_GROUPS, register_tasks
from tickwire.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 256 * 1024
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 5}


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = Flask("tickwire", static_folder=None)
    app.json = OrjsonProvider(app)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        RATELIMIT_STORAGE_URI=str(settings.redis_url),
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
    )
    register_tasks()
    app.extensions.update(
        settings=settings,
        gateways=gateways,
        redis=Redis.from_url(str(settings.redis_url), **REDIS_TIMEOUTS),
        celery=create_celery(app, str(settings.redis_url)),
    )
    init_database(app, settings)
    limiter.init_app(app)
    Babel(app)
    init_api(app)
    init_back_office(app)
    init_realtime(app)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def init_database(app: Flask, settings: Settings) -> None:
    url = make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        "pool_size": 5,
        "max_overflow": 20,
        "pool_timeout": 10,
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def init_api(app: Flask) -> None:
    app.config.update(
        API_TITLE="Tickwire API", API_VERSION=version("tickwire"), OPENAPI_VERSION="3.1.0"
    )
    api = Api(app)
    api.register_field(MoneyField, "string", None)
    api.spec.components.security_scheme(SECURITY_SCHEME, {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint, url_prefix="/api")
