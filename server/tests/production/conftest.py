"""These tests run the server from a wheel, installed outside the checkout."""

import subprocess
import sys

import pytest

from tests.stack.deployment import SERVER_DIRECTORY, run_deployment
from tests.stack.trader import Trader

API_VARIABLES = {
    "WEB_CONCURRENCY": "2",
    "TRUSTED_PROXY_COUNT": "1",
    "SIGN_IN_RATE_LIMIT": "1 per hour",
}


@pytest.fixture(scope="package")
def package_directory(tmp_path_factory):
    wheel_directory, directory = tmp_path_factory.mktemp("wheel"), tmp_path_factory.mktemp("site")
    build = ["poetry", "build", "--format=wheel", f"--output={wheel_directory}"]
    subprocess.run(build, cwd=SERVER_DIRECTORY, check=True)
    install = [sys.executable, "-m", "pip", "install", "--no-deps", "--no-index"]
    subprocess.run([*install, f"--target={directory}", *wheel_directory.iterdir()], check=True)
    return directory


@pytest.fixture(scope="package")
def running_deployment(tmp_path_factory, package_directory):
    directory = tmp_path_factory.mktemp("production")
    with run_deployment(directory, package_directory, **API_VARIABLES) as deployment:
        yield deployment


@pytest.fixture
def deployment(running_deployment):
    with running_deployment.app.app_context():
        yield running_deployment
    running_deployment.print_logs()


@pytest.fixture
def trader(deployment):
    return Trader(deployment)
