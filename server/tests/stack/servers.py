"""PostgreSQL and Redis instances on loopback that a test may stop and start."""

import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path
from unittest.mock import patch

from tests.support import find_free_port, wait_until
from tickwire_dev.app import create_dev_app


class ServerProcess:
    def __init__(self, url, command, ready_command, **options):
        self.url = url
        self._command = command
        self._ready_command = ready_command
        self._options = {"stdout": subprocess.DEVNULL, "stderr": subprocess.DEVNULL} | options

    def start(self):
        self._child = subprocess.Popen(self._command, **self._options)
        wait_until(lambda: subprocess.call(self._ready_command, **self._options) == 0, 90)

    def stop(self):
        self._child.send_signal(signal.SIGINT)
        self._child.wait()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()


def run_redis():
    """The instance has no persistence, so a restart empties it."""
    port = str(find_free_port())
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    return ServerProcess(f"redis://127.0.0.1:{port}/0", command, ["redis-cli", "-p", port, "ping"])


@contextmanager
def run_postgresql():
    programs = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    port = str(find_free_port())
    with tempfile.TemporaryDirectory() as directory:
        options = {"cwd": directory}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            options["user"] = "postgres"
            shutil.chown(directory, "postgres")
        initdb = [programs / "initdb", "--no-sync", "--auth=trust", "-U", "test", "-E", "UTF8", "."]
        subprocess.run(initdb, check=True, capture_output=True, **options)
        address = ["-h", "127.0.0.1", "-p", port]
        with ServerProcess(
            f"postgresql://test@127.0.0.1:{port}/postgres",
            [programs / "postgres", "-D", ".", "-F", "-k", "", *address],
            [programs / "pg_isready", "-U", "test", *address],
            **options,
        ) as server:
            yield server


def create_isolated_app(environment):
    """Build an app on other servers, leaving the process-wide limiter unchanged."""
    with patch("tickwire.app.limiter"):
        return create_dev_app(environment)
