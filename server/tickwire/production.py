"""The production entry of gunicorn, Celery and the CLI."""

from tickwire.app import create_app
from tickwire.gateways.container import create_gateways
from tickwire.settings import load_settings

settings = load_settings()
app = create_app(settings, create_gateways(settings))
celery = app.extensions["celery"]
