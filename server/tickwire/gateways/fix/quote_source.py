"""The real QuoteSource: a FIX session over TLS that reconnects with backoff."""

import logging
import socket
import ssl
import time
from collections.abc import Generator, Iterator, Mapping
from contextlib import suppress

from tickwire.gateways.fix.session import FixSession
from tickwire.gateways.fix.settings import FixSettings
from tickwire.gateways.quote_source import TickBatch

logger = logging.getLogger(__name__)

IO_TIMEOUT_SECONDS = 5
POLL_SECONDS = 0.025
RECEIVE_BYTES = 64 * 1024
MIN_RECONNECT_SECONDS = 1.0
MAX_RECONNECT_SECONDS = 30.0
# A shorter session does not reset the backoff, since venues block accounts that log on in a loop.
STABLE_SESSION_SECONDS = 60


def get_reconnect_delay(previous_delay: float, session_seconds: float) -> float:
    if session_seconds >= STABLE_SESSION_SECONDS:
        return MIN_RECONNECT_SECONDS
    return min(max(previous_delay * 2, MIN_RECONNECT_SECONDS), MAX_RECONNECT_SECONDS)


def receive_data(connection: socket.socket) -> bytes:
    """Return what arrives within POLL_SECONDS, which may be nothing."""
    connection.settimeout(POLL_SECONDS)
    try:
        data = connection.recv(RECEIVE_BYTES)
    except TimeoutError:
        return b""
    if not data:
        raise ConnectionError("the venue closed the connection")
    return data


def send_output(connection: socket.socket, session: FixSession) -> None:
    if output := session.pop_output():
        connection.settimeout(IO_TIMEOUT_SECONDS)
        connection.sendall(output)


def yield_disconnected_batches(seconds: float) -> Iterator[TickBatch]:
    deadline = time.monotonic() + seconds
    while time.monotonic() < deadline:
        yield TickBatch(connected=False)
        time.sleep(POLL_SECONDS)


class FixQuoteSource:
    simulated = False

    def __init__(self, settings: FixSettings) -> None:
        self._settings = settings

    def stream_ticks(self, provider_symbols: Mapping[str, str]) -> Generator[TickBatch, None, None]:
        delay = 0.0
        while True:
            started_at = time.monotonic()
            try:
                with self._connect() as connection:
                    yield from self._run_session(connection, provider_symbols)
            except OSError as error:
                delay = get_reconnect_delay(delay, time.monotonic() - started_at)
                logger.warning("The FIX session failed (%s); reconnecting in %g s.", error, delay)
            yield from yield_disconnected_batches(delay)

    def _connect(self) -> socket.socket:
        settings = self._settings
        address = (settings.fix_host, settings.fix_port)
        if not settings.fix_tls:
            return socket.create_connection(address, IO_TIMEOUT_SECONDS)
        context = ssl.create_default_context(cafile=settings.fix_ca_file)
        if settings.fix_client_certificate_file:
            context.load_cert_chain(settings.fix_client_certificate_file)
        with socket.create_connection(address, IO_TIMEOUT_SECONDS) as connection:
            return context.wrap_socket(connection, server_hostname=settings.fix_host)

    def _run_session(
        self, connection: socket.socket, provider_symbols: Mapping[str, str]
    ) -> Iterator[TickBatch]:
        """Yield batches until the session ends, then raise OSError with the reason."""
        session = FixSession(self._settings, provider_symbols, time.monotonic())
        try:
            while session.end_reason is None:
                send_output(connection, session)
                yield session.process_input(receive_data(connection), time.monotonic())
            raise ConnectionError(session.end_reason)
        finally:
            session.end_session("disconnecting")
            with suppress(OSError):
                send_output(connection, session)
