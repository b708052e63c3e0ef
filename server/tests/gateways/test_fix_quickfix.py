"""The real client against QuickFIX, which validates each message against its FIX 4.4 dictionary.

Needs g++ and libquickfix-dev. Debian ships no dictionary, so pip downloads QuickFIX's source
distribution once, into pytest's cache.
"""

import subprocess
import sys
import tarfile
from contextlib import ExitStack
from pathlib import Path

import pytest

from tests.price_feed.support import get_prices, open_fix_stream
from tests.support import find_free_port, wait_until

pytestmark = [pytest.mark.interop, pytest.mark.xdist_group("quickfix")]

QUICKFIX_VERSION = "1.15.1"
SETTINGS = """
[DEFAULT]
ConnectionType=acceptor
BeginString=FIX.4.4
SenderCompID=STAND_IN
TargetCompID=TICKWIRE
SocketAcceptPort={port}
StartTime=00:00:00
EndTime=00:00:00
UseDataDictionary=Y
DataDictionary={dictionary_path}
[SESSION]
"""


@pytest.fixture(scope="module")
def dictionary_path(pytestconfig):
    directory = pytestconfig.cache.mkdir("quickfix")
    path = directory / "FIX44.xml"
    if not path.exists():
        download = [sys.executable, "-m", "pip", "download", "--no-deps", "--no-binary=quickfix"]
        subprocess.run([*download, f"quickfix=={QUICKFIX_VERSION}"], cwd=directory, check=True)
        with tarfile.open(directory / f"quickfix-{QUICKFIX_VERSION}.tar.gz") as archive:
            member = archive.extractfile(f"quickfix-{QUICKFIX_VERSION}/spec/FIX44.xml")
            path.write_bytes(member.read())
    return path


@pytest.fixture(scope="module")
def program_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("quickfix") / "acceptor"
    source_path = Path(__file__).with_name("quickfix_acceptor.cpp")
    # QuickFIX 1.15's headers use dynamic exception specifications, which C++17 removed.
    command = ["g++", "-std=c++14", "-w", source_path, "-o", path, "-lquickfix", "-pthread"]
    subprocess.run(command, check=True)
    return path


class QuickFixAcceptor:
    def __init__(self, program_path, dictionary_path, directory, cleanup):
        self.port = find_free_port()
        self._log_path = directory / "session.log"
        settings_path = directory / "settings.cfg"
        settings = SETTINGS.format(port=self.port, dictionary_path=dictionary_path)
        settings_path.write_text(settings)
        log = cleanup.enter_context(self._log_path.open("w"))
        self._process = cleanup.enter_context(
            subprocess.Popen([program_path, settings_path], stdin=subprocess.PIPE, stdout=log)
        )
        wait_until(lambda: "Listening" in self.read_log())

    def read_log(self):
        return self._log_path.read_text().replace("\x01", "|")

    def send_command(self, command):
        self._process.stdin.write(f"{command}\n".encode())
        self._process.stdin.flush()

    def wait_for_log(self, batches, text, count=1):
        """Run the client until the session's log has `text` `count` times."""
        wait_until(lambda: next(batches) and self.read_log().count(text) >= count)


@pytest.fixture
def acceptor(program_path, dictionary_path, tmp_path):
    with ExitStack() as cleanup:
        yield QuickFixAcceptor(program_path, dictionary_path, tmp_path, cleanup)


def read_prices(batches, count):
    prices = []
    wait_until(lambda: prices.extend(get_prices(next(batches))) or len(prices) >= count)
    return prices


@pytest.mark.parametrize(
    "settings",
    [
        {},
        {"fix_update_type": "incremental", "fix_market_depth": 0},
        {"fix_username": "broker", "fix_sender_sub_id": "desk", "fix_target_sub_id": "QUOTE"},
        {"fix_request_fields": {"460": "4", "167": "FOR"}},
    ],
)
def test_snapshot_and_mass_quote_give_ticks(acceptor, settings):
    with open_fix_stream(acceptor, **settings) as batches:
        assert read_prices(batches, 2) == [("EUR/USD", 1.1, 1.2), ("EUR/USD", 1.11, 1.21)]


def test_every_message_of_a_session_passes_validation(acceptor):
    with open_fix_stream(acceptor) as batches:
        acceptor.wait_for_log(batches, "|35=b|")
        acceptor.send_command("test-request")
        acceptor.wait_for_log(batches, "|112=test-request|", count=2)

    wait_until(lambda: "Received logout request" in acceptor.read_log())
    assert "|35=3|" not in acceptor.read_log()


def test_gap_fill_is_accepted(acceptor):
    with open_fix_stream(acceptor) as batches:
        acceptor.wait_for_log(batches, "|35=b|")

        acceptor.send_command("resend-request")

        acceptor.wait_for_log(batches, "Received SequenceReset")
    assert "|35=3|" not in acceptor.read_log()


def test_request_that_fails_validation_makes_its_symbol_unavailable(acceptor):
    with open_fix_stream(acceptor, fix_request_fields={"4999": "undefined"}) as batches:
        assert wait_until(lambda: next(batches).unavailable_symbols) == {"EUR/USD"}

    assert "|35=3|" in acceptor.read_log()


def test_request_with_a_business_reject_is_repeated(acceptor):
    with open_fix_stream(acceptor, ["EUR/USD", "UNSUPPORTED"]) as batches:
        acceptor.wait_for_log(batches, "|35=j|", count=2)

        assert next(batches).unavailable_symbols == {"UNSUPPORTED"}
