"""The production entry, configured by environment alone, on its own PostgreSQL and Redis."""

import json
import socket
import subprocess
import sysconfig
from contextlib import ExitStack, contextmanager, suppress
from itertools import count
from pathlib import Path

import requests

import tickwire
from tests.stack.processes import COMMANDS, FLASK, Process
from tests.stack.servers import create_isolated_app, run_postgresql, run_redis
from tests.stack.stand_ins import TIMEOUT_SECONDS, StandIns
from tests.support import find_free_port, wait_until
from tickwire.core.database import db
from tickwire.market.instruments import list_instruments
from tickwire_dev.app import build_settings
from tickwire_dev.environment import DevEnvironment

SERVER_DIRECTORY = Path(tickwire.__file__).parent.parent
METRICS_TOKEN = "metrics-token-that-protects-nothing"


def wait_for(get_value):
    """Call `wait_until` with a timeout that allows for starting processes under load."""
    return wait_until(get_value, TIMEOUT_SECONDS)


def encode_variables(settings):
    return {
        name.upper(): value if isinstance(value, str) else json.dumps(value)
        for name, value in settings.items()
    }


def create_listener():
    """Create an api's socket in the test process, so that its address survives a restart."""
    return socket.create_server(("127.0.0.1", 0), backlog=4096)


def get_url(listener):
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


class Deployment:
    """`app` shares the deployment's database, for what staff do and for set-up."""

    def __init__(self, directory, package_directory, cleanup):
        self.directory = directory
        self.processes = []
        self._cleanup = cleanup
        self._process_numbers = count(1)
        self.postgresql = cleanup.enter_context(run_postgresql())
        self.redis = cleanup.enter_context(run_redis())
        self._listener = cleanup.enter_context(create_listener())
        self.url = get_url(self._listener)
        self.environment = DevEnvironment(
            DATABASE_URL=self.postgresql.url,
            REDIS_URL=self.redis.url,
            state_directory=directory,
            api_port=self._listener.getsockname()[1],
            stand_in_port=find_free_port(),
            public_host="127.0.0.1",
        )
        self.app = create_isolated_app(self.environment)
        self.variables = {
            "PYTHONPATH": f"{package_directory}:{sysconfig.get_path('purelib')}",
            "TMPDIR": str(directory),
            "METRICS_TOKEN": METRICS_TOKEN,
            **encode_variables(build_settings(self.environment)),
        }

    def start(self, **api_variables):
        with self.app.app_context():
            self._cleanup.callback(db.engine.dispose)
            subprocess.run(
                [*FLASK, "db", "upgrade"], env=self.variables, cwd=self.directory, check=True
            )
            provider_symbols = {row.symbol: row.provider_symbol for row in list_instruments()}
        self.stand_ins = StandIns(self.environment, provider_symbols, self._cleanup)
        self.variables |= encode_variables(self.stand_ins.build_settings())
        self.api = self.start_api(self._listener, **api_variables)
        self.feed = self.start_process("feed")
        self.worker = self.start_process("worker")
        self.wait_until_healthy()

    def start_process(self, name, *arguments, pass_fds=(), **variables):
        process = Process(
            [*COMMANDS[name], *arguments],
            self.directory / f"{name}-{next(self._process_numbers)}.log",
            env=self.variables | variables,
            pass_fds=pass_fds,
        )
        self._cleanup.callback(process.kill)
        self.processes.append(process)
        return process

    def start_api(self, listener, **variables):
        descriptor = listener.fileno()
        process = self.start_process(
            "api", f"--bind=fd://{descriptor}", pass_fds=[descriptor], **variables
        )
        process.url = get_url(listener)
        return process

    def restart_api_and_worker(self):
        """Apply changes of `variables` to both."""
        self.api.kill()
        self.worker.kill()
        self.api = self.start_api(self._listener)
        self.worker = self.start_process("worker")
        self.wait_until_healthy()

    @contextmanager
    def run_second_api(self, **variables):
        with create_listener() as listener:
            process = self.start_api(listener, **variables)
            yield process
            process.kill()

    def get(self, path, **options):
        return requests.get(self.url + path, timeout=TIMEOUT_SECONDS, **options)

    def list_items(self, path, **query):
        """Return no items while the api reports an outage."""
        return self.get(f"/api{path}", params=query).json().get("items", [])

    def get_bid(self):
        return next((quote["bid"] for quote in self.list_items("/quotes")), None)

    def is_healthy(self):
        with suppress(requests.ConnectionError):
            report = self.get("/ready").json()
            ages = [report["feedAgeSeconds"], report["workerAgeSeconds"]]
            is_fresh = all(age is not None and age < 5 for age in ages)
            return is_fresh and self.get_bid() == self.stand_ins.bid
        return False

    def wait_until_healthy(self):
        wait_for(self.is_healthy)

    def print_logs(self):
        """Print each process's last warnings, which pytest shows when a test fails."""
        for process in self.processes:
            lines = [line for line in process.read_log().splitlines() if '"INFO"' not in line]
            print(process.log_path, *lines[-10:], sep="\n")


@contextmanager
def run_deployment(directory, package_directory=SERVER_DIRECTORY, **api_variables):
    with ExitStack() as cleanup:
        deployment = Deployment(directory, package_directory, cleanup)
        deployment.start(**api_variables)
        yield deployment
