"""The application factory that the api, the feed, the worker and the CLI share."""

from pathlib import Path

from flask import Flask
from flask_babel import Babel
from flask_migrate import Migrate
from redis import BlockingConnectionPool, Redis
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from tickwire.auth.guard import SECURITY_SCHEME
from tickwire.auth.rate_limits import limiter
from tickwire.backoffice.console import init_back_office
from tickwire.core.api.blueprint import Api
from tickwire.core.api.errors import register_error_handlers
from tickwire.core.api.json import OrjsonProvider
from tickwire.core.api.schemas import MoneyField
from tickwire.core.database import db
from tickwire.core.tasks import create_celery
from tickwire.gateways.container import Gateways
from tickwire.operations import routes as operations
from tickwire.realtime.server import init_realtime
from tickwire.registry import BLUEPRINTS, COMMAND_GROUPS, TASKS
from tickwire.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 256 * 1024
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 5}
REDIS_POOL_SIZE = 50
REDIS_POOL_TIMEOUT_SECONDS = 5
POSTGRESQL_OPTIONS = {
    "connect_timeout": 5,
    "options": "-c timezone=UTC",
    # A connection to a host that has vanished, as in a failover, fails after about 30 s.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = Flask("tickwire", static_folder=None)
    app.json = OrjsonProvider(app)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        RATELIMIT_STORAGE_URI=str(settings.redis_url),
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
    )
    app.extensions.update(
        settings=settings,
        gateways=gateways,
        redis=create_redis(str(settings.redis_url)),
        celery=create_celery(app, str(settings.redis_url), TASKS),
    )
    init_database(app, settings)
    # Registered first, so that its timer starts before another hook can refuse the request.
    app.register_blueprint(operations.blueprint)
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


def create_redis(url: str) -> Redis:
    """When thousands of clients connect at once, they queue for the pool's connections."""
    pool = BlockingConnectionPool.from_url(
        url, max_connections=REDIS_POOL_SIZE, timeout=REDIS_POOL_TIMEOUT_SECONDS, **REDIS_TIMEOUTS
    )
    return Redis(connection_pool=pool)


def init_database(app: Flask, settings: Settings) -> None:
    url = make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        # Overflow connections close on return while requests wait, which stalls a reconnect storm.
        "pool_size": 20,
        "max_overflow": 0,
        "pool_timeout": 10,
        "hide_parameters": True,
        "connect_args": POSTGRESQL_OPTIONS,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def init_api(app: Flask) -> None:
    app.config.update(
        API_TITLE="Tickwire API", API_VERSION=operations.VERSION, OPENAPI_VERSION="3.1.0"
    )
    api = Api(app)
    # Replaces the handler that Api has registered for HTTPException.
    register_error_handlers(app)
    api.register_field(MoneyField, "string", None)
    api.spec.components.security_scheme(SECURITY_SCHEME, {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint, url_prefix="/api")
