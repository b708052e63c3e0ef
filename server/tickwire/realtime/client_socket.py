"""The TCP socket of one WebSocket client, with writes that never block."""

import logging
import time
from contextlib import suppress
from socket import SHUT_RDWR, SO_SNDBUF, SOL_SOCKET, socket

import gevent

logger = logging.getLogger(__name__)

# Without SO_SNDBUF, the kernel buffers megabytes for each client that stops reading.
SEND_BUFFER_BYTES = 64 * 1024
MAX_BACKLOG_BYTES = 1024 * 1024
MAX_INPUT_BYTES = 64 * 1024
INPUT_WINDOW_SECONDS = 10
# Longer than Engine.IO's ping interval, after which a live client sends a pong.
IDLE_TIMEOUT_SECONDS = 60


class ClientSocket:
    """Replaces the socket that simple-websocket uses, whose method names it keeps.

    The library and the fan-out both write through `sendall`, so a partial write of one
    never interleaves with a frame of the other.
    """

    def __init__(self, tcp_socket: socket) -> None:
        tcp_socket.settimeout(IDLE_TIMEOUT_SECONDS)
        tcp_socket.setsockopt(SOL_SOCKET, SO_SNDBUF, SEND_BUFFER_BYTES)
        self._socket = tcp_socket
        self._backlog = bytearray()
        self._input_byte_count = 0
        self._input_window_end = 0.0

    def sendall(self, data: bytes) -> None:
        """Write what the kernel accepts now, and the rest in the background."""
        if not self._backlog:
            self._backlog += data[self._send_without_blocking(data) :]
            if self._backlog:
                gevent.spawn(self._drain_backlog)
        elif len(self._backlog) + len(data) <= MAX_BACKLOG_BYTES:
            self._backlog += data
        else:
            logger.info("Disconnecting a client whose backlog exceeds %d bytes.", MAX_BACKLOG_BYTES)
            self.abort()

    def recv(self, byte_count: int) -> bytes:
        data = self._socket.recv(byte_count)
        now = time.monotonic()
        if now >= self._input_window_end:
            self._input_byte_count, self._input_window_end = 0, now + INPUT_WINDOW_SECONDS
        self._input_byte_count += len(data)
        if self._input_byte_count > MAX_INPUT_BYTES:
            raise ConnectionAbortedError(f"The client sent more than {MAX_INPUT_BYTES} bytes.")
        return data

    def close(self) -> None:
        self._socket.close()

    def abort(self) -> None:
        """End the connection. The library's reader notices and runs the disconnect handler."""
        with suppress(OSError):
            self._socket.shutdown(SHUT_RDWR)

    def _send_without_blocking(self, data: bytes) -> int:
        try:
            # gevent patches `send` to take a timeout.
            return self._socket.send(data, timeout=0)  # type: ignore[call-arg]
        except OSError:
            # The kernel's buffer is full, or the connection is broken, which the drain handles.
            return 0

    def _drain_backlog(self) -> None:
        try:
            while self._backlog:
                sent_count = self._socket.send(bytes(self._backlog))
                del self._backlog[:sent_count]
        except OSError:
            self.abort()
