"""PostgreSQL and Redis instances on loopback that a test may stop and start."""

import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import contextmanager, suppress
from pathlib import Path
from unittest.mock import patch
from urllib.parse import urlsplit

import psutil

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

    @contextmanager
    def pause(self):
        """Stall the server and its child processes with SIGSTOP."""
        parent = psutil.Process(self._child.pid)
        parent.suspend()
        children = parent.children()
        try:
            for child in children:
                with suppress(psutil.NoSuchProcess):
                    child.suspend()
            yield
        finally:
            for process in [*children, parent]:
                with suppress(psutil.NoSuchProcess):
                    process.resume()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()


def run_redis():
    """Run a Redis without persistence, so that a restart empties it."""
    port = str(find_free_port())
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    return ServerProcess(f"redis://127.0.0.1:{port}/0", command, ["redis-cli", "-p", port, "ping"])


@contextmanager
def create_server_directory():
    """Yield the options of a process that refuses to run as root, in a directory of its own."""
    with tempfile.TemporaryDirectory() as directory:
        if os.geteuid() != 0:
            yield {"cwd": directory}
            return
        shutil.chown(directory, "postgres")
        yield {"cwd": directory, "user": "postgres"}


@contextmanager
def run_pgbouncer(database_url):
    """Pool the connections to `database_url` in transaction mode, over two server connections."""
    database, port = urlsplit(database_url), str(find_free_port())
    with create_server_directory() as options:
        Path(options["cwd"], "pgbouncer.ini").write_text(
            f"[databases]\n* = host=127.0.0.1 port={database.port} user={database.username}\n"
            f"[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = {port}\nunix_socket_dir =\n"
            "auth_type = any\npool_mode = transaction\ndefault_pool_size = 2\n"
        )
        with ServerProcess(
            database_url.replace(f":{database.port}", f":{port}"),
            ["/usr/sbin/pgbouncer", "pgbouncer.ini"],
            ["pg_isready", "-h", "127.0.0.1", "-p", port],
            **options,
        ) as server:
            yield server


@contextmanager
def run_postgresql():
    programs = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    port = str(find_free_port())
    with create_server_directory() as options:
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
