import subprocess
import threading
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from flask import Flask
from kombu.exceptions import OperationalError

from tests.stack.servers import ServerProcess
from tests.support import find_free_port, wait_until
from tickwire.core.tasks import MAX_CONCURRENT_RUNS, create_celery, limit_concurrent_runs

CREATE_CERTIFICATE = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
    "-subj /CN=redis -addext subjectAltName=IP:127.0.0.1"
)
TLS_OPTIONS = "--tls-cert-file certificate.pem --tls-key-file key.pem --tls-auth-clients no"


def test_stalled_task_takes_no_more_threads_until_a_run_ends():
    runs, resume_event = [], threading.Event()

    @partial(limit_concurrent_runs, max_count=MAX_CONCURRENT_RUNS)
    def run_task():
        runs.append(threading.current_thread())
        resume_event.wait(20)

    with ThreadPoolExecutor(MAX_CONCURRENT_RUNS) as executor:
        for _ in range(MAX_CONCURRENT_RUNS):
            executor.submit(run_task)
        wait_until(lambda: len(runs) == MAX_CONCURRENT_RUNS)
        run_task()
        resume_event.set()
    run_task()

    assert runs[MAX_CONCURRENT_RUNS:] == [threading.current_thread()]


@pytest.fixture(scope="module")
def tls_redis(tmp_path_factory):
    """Yield the URL of a Redis with a self-signed certificate, and that certificate's path."""
    directory, port = tmp_path_factory.mktemp("tls"), str(find_free_port())
    subprocess.run(CREATE_CERTIFICATE.split(), cwd=directory, check=True, capture_output=True)
    command = f"redis-server --bind 127.0.0.1 --port 0 --tls-port {port} {TLS_OPTIONS}".split()
    ready_command = ["redis-cli", "--tls", "--insecure", "-p", port, "ping"]
    url = f"rediss://127.0.0.1:{port}/0"
    with ServerProcess(url, [*command, "--save", ""], ready_command, cwd=directory):
        yield url, directory / "certificate.pem"


def connect_to_broker(url):
    with create_celery(Flask(__name__), url, []).connection_for_write() as connection:
        return connection.ensure_connection(max_retries=0).connected


def test_broker_with_an_untrusted_certificate_is_refused(tls_redis):
    url, _ = tls_redis

    with pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"):
        connect_to_broker(url)


def test_broker_certificate_can_be_trusted_in_the_url(tls_redis):
    url, certificate_path = tls_redis

    assert connect_to_broker(f"{url}?ssl_ca_certs={certificate_path}")
