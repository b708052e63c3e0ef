"""Builds the real server with stand-ins handed in."""

from collections.abc import Iterable
from dataclasses import replace
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_cors import CORS

from tickwire.app import create_app
from tickwire.gateways.container import create_gateways
from tickwire.gateways.identity_verifier import GoogleIdentityVerifier
from tickwire.settings import Settings
from tickwire_dev import google
from tickwire_dev.backoffice import settings as backoffice
from tickwire_dev.economic_calendar import settings as economic_calendar
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.news import settings as news
from tickwire_dev.notifications import settings as notifications
from tickwire_dev.notifications.mailer import LoggingMailer
from tickwire_dev.payments import settings as payments
from tickwire_dev.price_feed import settings as price_feed
from tickwire_dev.price_feed.quote_source import create_quote_source
from tickwire_dev.trading_platform import settings as trading_platform
from tickwire_dev.verification import routes as document_routes
from tickwire_dev.verification import settings as verification

ORIGIN_HEADER = "Access-Control-Allow-Origin"
FEATURES = [
    price_feed,
    news,
    economic_calendar,
    notifications,
    verification,
    trading_platform,
    payments,
    backoffice,
]


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    values: dict[str, Any] = {
        "database_url": environment.database_url,
        "redis_url": environment.redis_url,
        "secret_key": "dev-secret-key-that-protects-nothing",
        "public_url": environment.public_api_url,
        "trusted_proxy_count": 0,
        # Every guest of a test or benchmark has the same address.
        "reads_per_second": 100_000,
        "google_client_id": google.CLIENT_ID,
        "terms_url": "https://broker.example/terms",
        "privacy_url": "https://broker.example/privacy",
        "risk_disclosure_url": "https://broker.example/risk",
        "support_email": "support@broker.example",
        "support_phone": "+44 20 7946 0000",
        "support_url": "https://broker.example/help",
    }
    for feature in FEATURES:
        values.update(feature.build_settings(environment))
    return values


def allow_any_origin(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Add the CORS header to the API's cached replies, which bypass Flask and so flask-cors."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        def start_with_header(status: str, headers: list[tuple[str, str]], *arguments: Any) -> Any:
            if environ["PATH_INFO"].startswith("/api/") and ORIGIN_HEADER not in dict(headers):
                headers = [*headers, (ORIGIN_HEADER, "*")]
            return start_response(status, headers, *arguments)

        return wsgi_app(environ, start_with_header)

    return handle_request


def create_dev_app(environment: DevEnvironment) -> Flask:
    settings = Settings(**build_settings(environment))
    gateways = replace(
        create_gateways(settings),
        quote_source=create_quote_source(environment, settings),
        identity_verifier=GoogleIdentityVerifier(
            google.CLIENT_ID, f"{environment.stand_in_url}/google/certs"
        ),
        mailer=LoggingMailer(),
    )
    app = create_app(settings, gateways)
    app.register_blueprint(document_routes.blueprint)
    # Only the browser preview needs CORS; a phone sends no Origin.
    CORS(app, resources="/api/*", max_age=3600)
    app.wsgi_app = allow_any_origin(app.wsgi_app)  # type: ignore[method-assign,assignment]
    return app
