"""The application factory that the api, the feed, the worker and the CLI share."""

from pathlib import Path

from flask import Flask
from flask_babel import Babel
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from tickwire.auth import read_limits
from tickwire.auth.guard import SECURITY_SCHEME
from tickwire.auth.rate_limits import limiter
from tickwire.backoffice.console import init_back_office
from tickwire.core.api.blueprint import Api
from tickwire.core.api.errors import register_error_handlers
from tickwire.core.api.json import OrjsonProvider
from tickwire.core.api.schemas import MoneyField
from tickwire.core.api.shared_replies import SharedReplyMiddleware
from tickwire.core.connections import REDIS_TIMEOUTS, create_redis, init_database
from tickwire.core.database import db
from tickwire.core.tasks import create_celery
from tickwire.gateways.container import Gateways
from tickwire.operations import routes as operations
from tickwire.realtime.server import init_realtime
from tickwire.registry import BLUEPRINTS, COMMAND_GROUPS, TASKS
from tickwire.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 256 * 1024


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
    init_database(app, str(settings.database_url))
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    # Registered first, so that its timer starts before another hook can refuse the request.
    app.register_blueprint(operations.blueprint)
    limiter.init_app(app)
    app.register_blueprint(read_limits.blueprint)
    Babel(app)
    init_api(app)
    init_back_office(app)
    init_realtime(app)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    proxy_count = settings.trusted_proxy_count
    wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)
    app.wsgi_app = SharedReplyMiddleware(wsgi_app)  # type: ignore[method-assign]
    return app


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
