"""The dev entry of gunicorn, Celery and the CLI."""

import logging

from tickwire_dev.app import create_dev_app
from tickwire_dev.environment import DevEnvironment

logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s: %(message)s")
logging.getLogger("celery").setLevel(logging.WARNING)

app = create_dev_app(DevEnvironment())
celery = app.extensions["celery"]
