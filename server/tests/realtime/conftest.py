"""Socket tests talk to a real gunicorn process over loopback."""

from contextlib import ExitStack

import pytest

from tests.realtime.support import SocketClient, run_api


@pytest.fixture(scope="package")
def api_port(migrated_app, environment):
    with run_api(environment) as port:
        yield port


@pytest.fixture
def connect(app, api_port):
    with ExitStack() as clients:

        def connect_client(port=api_port, **options):
            client = SocketClient(port, **options)
            clients.callback(client.close)
            return client

        yield connect_client
