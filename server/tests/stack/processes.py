"""The commands of docs/deployment.md, as child processes."""

import os
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress

from tests.stack.stand_ins import TIMEOUT_SECONDS
from tests.support import wait_until

# -S skips the .pth file that puts the checkout on the path, so only PYTHONPATH counts.
PYTHON = [sys.executable, "-S"]
FLASK = [*PYTHON, "-m", "flask", "--app=tickwire.production"]
COMMANDS = {
    "api": [*PYTHON, "-m", "gunicorn", "--config=python:tickwire.gunicorn_config", "--timeout=0"],
    "feed": [*FLASK, "feed", "run"],
    "worker": [
        *PYTHON,
        *("-m", "celery", "--quiet", "--app=tickwire.production:celery", "worker", "--beat"),
    ],
}


class Process:
    """Runs in a process group of its own, so that a kill also ends the processes it forked."""

    def __init__(self, command, log_path, **options):
        self.log_path = log_path
        self._command = command
        self._options = options | {"cwd": log_path.parent, "start_new_session": True}
        self.start()

    def start(self):
        with self.log_path.open("ab") as log:
            self.child = subprocess.Popen(self._command, stdout=log, stderr=log, **self._options)

    def kill(self):
        if self.child.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.child.pid, signal.SIGKILL)
            self.child.wait()

    @contextmanager
    def pause(self):
        """Stall the process and those it forked with SIGSTOP."""
        os.killpg(self.child.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.child.pid, signal.SIGCONT)

    def terminate(self):
        """Send SIGTERM and return the exit code."""
        self.child.terminate()
        return self.child.wait(TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text()

    def wait_for_log(self, text):
        wait_until(lambda: text in self.read_log(), TIMEOUT_SECONDS)
