"""The production entry of gunicorn, Celery and the CLI."""

from celery.signals import setup_logging

from tickwire.app import create_app
from tickwire.gateways.container import create_gateways
from tickwire.operations.logs import configure_logging
from tickwire.settings import load_settings

configure_logging()
# Celery installs handlers of its own unless this signal has a receiver.
setup_logging.connect(lambda **_: None, weak=False)

settings = load_settings()
app = create_app(settings, create_gateways(settings))
celery = app.extensions["celery"]
