"""The real client over a socket, against the FIX acceptor."""

import ssl

import pytest

from tests.price_feed.support import create_tick, open_fix_stream
from tests.support import wait_until
from tickwire.gateways.fix import quote_source
from tickwire.gateways.fix.settings import FixSettings
from tickwire_dev.price_feed.fix_acceptor import MAX_REQUESTS_PER_SECOND, FixAcceptor

TICK = create_tick("12:30:00.125", 1.1, 1.2)
TICK_FACTORIES = {"EUR/USD": lambda: [TICK]}


@pytest.fixture
def acceptor():
    with FixAcceptor(TICK_FACTORIES) as acceptor:
        yield acceptor


@pytest.fixture
def tls_context(certificate_file):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH, cafile=certificate_file)
    context.load_cert_chain(certificate_file)
    return context


def wait_for_ticks(batches):
    return wait_until(lambda: next(batches).ticks)


def test_client_subscribes_again_after_a_dropped_connection(acceptor, monkeypatch):
    monkeypatch.setattr(quote_source, "MIN_RECONNECT_SECONDS", 0.05)
    with open_fix_stream(acceptor) as batches:
        wait_for_ticks(batches)

        acceptor.sessions[0].close()

        wait_until(lambda: not next(batches).connected)
        assert wait_for_ticks(batches) == [TICK]


def test_large_catalogue_stays_within_the_rate_limit_of_the_venue(caplog):
    symbols = {f"SYMBOL{index}" for index in range(MAX_REQUESTS_PER_SECOND + 20)}
    received_symbols = set()

    def has_all_symbols():
        received_symbols.update(tick.symbol for tick in next(batches).ticks)
        return received_symbols == symbols

    with (
        FixAcceptor(dict.fromkeys(symbols, lambda: [TICK])) as acceptor,
        open_fix_stream(acceptor, symbols) as batches,
    ):
        wait_until(has_all_symbols)

    assert "rejected" not in caplog.text


def test_closing_the_stream_logs_out(acceptor):
    with open_fix_stream(acceptor) as batches:
        wait_for_ticks(batches)

    assert wait_until(lambda: "5" in acceptor.sessions[0].received_types)


def test_refused_logon_is_logged_without_the_password(acceptor, caplog):
    with open_fix_stream(acceptor, fix_password="wrong-secret") as batches:
        wait_until(lambda: not next(batches).connected and "Invalid password" in caplog.text)

    assert "wrong-secret" not in caplog.text


def test_unreachable_venue_yields_disconnected_batches():
    with FixAcceptor({}) as acceptor:
        pass

    with open_fix_stream(acceptor) as batches:
        assert not next(batches).connected


@pytest.mark.parametrize(
    ("previous_delay", "session_seconds", "expected_delay"),
    [(0, 0, 1), (1, 0, 2), (8, 59, 16), (16, 0, 30), (30, 60, 1)],
)
def test_reconnect_delay_doubles_until_a_session_lasts(
    previous_delay, session_seconds, expected_delay
):
    assert quote_source.get_reconnect_delay(previous_delay, session_seconds) == expected_delay


def test_tls_is_the_default():
    assert FixSettings.model_fields["fix_tls"].default is True


def test_ticks_arrive_over_tls_with_a_client_certificate(tls_context, certificate_file):
    tls_context.verify_mode = ssl.CERT_REQUIRED
    files = {"fix_ca_file": certificate_file, "fix_client_certificate_file": certificate_file}

    with (
        FixAcceptor(TICK_FACTORIES, tls_context) as acceptor,
        open_fix_stream(acceptor, fix_host="localhost", fix_tls=True, **files) as batches,
    ):
        assert wait_for_ticks(batches) == [TICK]


@pytest.mark.parametrize(("host", "is_trusted"), [("localhost", False), ("127.0.0.1", True)])
def test_untrusted_or_misnamed_certificate_gets_no_logon(
    tls_context, certificate_file, caplog, host, is_trusted
):
    options = {"fix_host": host, "fix_ca_file": certificate_file if is_trusted else None}

    with (
        FixAcceptor(TICK_FACTORIES, tls_context) as acceptor,
        open_fix_stream(acceptor, fix_tls=True, **options) as batches,
    ):
        next(batches)

    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text
    assert acceptor.sessions == []
