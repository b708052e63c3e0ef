import json
import socket
import subprocess
from contextlib import closing

import pytest
import requests
from prometheus_client.parser import text_string_to_metric_families

from tests.realtime.support import SocketClient
from tests.stack.deployment import METRICS_TOKEN, wait_for
from tests.stack.processes import COMMANDS, PYTHON
from tests.stack.stand_ins import TIMEOUT_SECONDS
from tickwire.settings import Settings

pytestmark = pytest.mark.xdist_group("production")

CELERY_STDOUT_LINES = {"", "worker: Warm shutdown (MainProcess)"}
PRINT_LOCATIONS = """
from importlib.util import find_spec
print(find_spec("tickwire").origin, find_spec("migrations").origin, find_spec("tickwire_dev"))
"""


def connect_socket(deployment):
    return closing(SocketClient(deployment.environment.api_port))


def get_metric(deployment, name, **labels):
    text = deployment.get("/metrics", headers={"Authorization": f"Bearer {METRICS_TOKEN}"}).text
    return sum(
        sample.value
        for family in text_string_to_metric_families(text)
        for sample in family.samples
        if sample.name == name and labels.items() <= sample.labels.items()
    )


def test_processes_import_the_wheel_and_nothing_of_the_checkout(deployment, package_directory):
    output = subprocess.check_output(
        [*PYTHON, "-c", PRINT_LOCATIONS], env=deployment.variables, cwd=deployment.directory
    )

    assert output.decode().split() == [
        f"{package_directory}/tickwire/__init__.py",
        f"{package_directory}/migrations/__init__.py",
        "None",
    ]


def test_quote_from_the_venue_reaches_a_socket(deployment):
    with connect_socket(deployment) as client:
        client.join("quotes:EUR/USD")

        bid = deployment.stand_ins.raise_bid()

        assert wait_for(lambda: client.receive("quote")["bid"] == bid)


def test_headline_from_the_feed_reaches_a_socket(deployment):
    wait_for(lambda: deployment.list_items("/news"))
    with connect_socket(deployment) as client:
        client.join("news")

        deployment.stand_ins.post("/news/news/items", json={"headline": "ECB holds rates"})

        assert wait_for(lambda: client.receive("news")["headline"] == "ECB holds rates")


def test_card_deposit_is_credited_pushed_and_mailed(deployment, trader):
    trader.complete_deposit()
    trader.wait_for_deliveries()

    assert trader.get_ledger() == (150, 150, ["completed"])
    assert len(trader.list_push_ids("/transaction")) == 1
    assert len(trader.list_mail_ids("Deposit completed")) == 1


@pytest.mark.parametrize("path", ["/backoffice/session/", "/backoffice/static/theme.css"])
def test_wheel_holds_the_back_offices_files(deployment, path):
    assert deployment.get(path).status_code == 200


def test_metrics_are_summed_over_the_worker_processes(deployment):
    def list_serving_pids():
        deployment.get("/api/status")
        entries = map(json.loads, deployment.api.read_log().splitlines())
        pids = [entry["pid"] for entry in entries if entry.get("route") == "/api/status"]
        return pids if len(set(pids)) == 2 else None

    pids = wait_for(list_serving_pids)

    assert get_metric(deployment, "tickwire_http_requests_total", route="/api/status") == len(pids)


def test_metrics_count_open_sockets(deployment):
    with connect_socket(deployment), connect_socket(deployment):
        wait_for(lambda: get_metric(deployment, "tickwire_socket_clients") == 2)

    assert wait_for(lambda: get_metric(deployment, "tickwire_socket_clients") == 0)


def test_rate_limit_counts_the_address_that_the_proxy_appended(deployment):
    """An empty body is refused before any token is verified, so Google is never called."""
    url = f"{deployment.url}/api/auth/google"
    forwarded_for_headers = ["192.0.2.1", "192.0.2.2", "192.0.2.9, 192.0.2.1"]

    responses = [
        requests.post(url, json={}, headers={"X-Forwarded-For": header}, timeout=TIMEOUT_SECONDS)
        for header in forwarded_for_headers
    ]

    assert [response.status_code for response in responses] == [422, 422, 429]


def test_every_log_line_is_json_without_secrets_or_personal_data(deployment, trader):
    trader.complete_deposit()
    trader.wait_for_deliveries()
    trader.get(f"/news?q={trader.user.email}")
    with socket.create_connection(("127.0.0.1", deployment.environment.api_port)) as connection:
        connection.sendall(f"GET / HTTP/1.1\r\n{trader.device_token}\r\n\r\n".encode())
        assert b" 400 " in connection.recv(1024)

    logs = "".join(process.read_log() for process in deployment.processes)

    lines = set(logs.splitlines()) - CELERY_STDOUT_LINES
    loggers = {json.loads(line)["logger"] for line in lines}
    assert {"gunicorn.error", "celery.apps.worker", "tickwire.price_feed.process"} <= loggers
    secret_names = ["SECRET_KEY", "FIX_PASSWORD", "PAYMENT_PROVIDER_TOKEN", "METRICS_TOKEN"]
    secrets = [deployment.variables[name] for name in secret_names]
    personal_data = [trader.token, trader.user.email, trader.device_token, "192.0.2."]
    assert [value for value in secrets + personal_data if value in logs] == []


@pytest.mark.parametrize("name", COMMANDS)
def test_process_refuses_to_start_and_names_the_missing_settings(deployment, name, tmp_path):
    variables = {
        "PYTHONPATH": deployment.variables["PYTHONPATH"],
        "GUNICORN_CMD_ARGS": "--bind=127.0.0.1:0",
    }

    result = subprocess.run(
        COMMANDS[name], env=variables, cwd=tmp_path, capture_output=True, timeout=TIMEOUT_SECONDS
    )

    required = [key.upper() for key, field in Settings.model_fields.items() if field.is_required()]
    assert result.returncode != 0
    assert [key for key in required if f" {key}: ".encode() not in result.stderr] == []
