"""A FIX 4.4 venue on loopback that answers each subscription with snapshots of given ticks."""

import socket
import ssl
import threading
import time
from collections.abc import Callable, Iterable, Mapping
from contextlib import suppress
from typing import Self

import simplefix

from tickwire.core.database import get_utc_now
from tickwire.gateways.fix.codec import Field, MessageType, Tag, encode_message
from tickwire.gateways.fix.order_book import BID, OFFER
from tickwire.gateways.quote_source import Tick
from tickwire_dev.price_feed.settings import FIX_SETTINGS

MAX_REQUESTS_PER_SECOND = 100
OTHER_REJECT_REASON = ("380", 0)

TickFactories = Mapping[str, Callable[[], Iterable[Tick]]]


def start_thread(function: Callable[..., None], *arguments: object) -> None:
    """Run `function` in the background until it returns or its socket is closed."""

    def run_function() -> None:
        with suppress(OSError):
            function(*arguments)

    threading.Thread(target=run_function, daemon=True).start()


def build_snapshot_fields(provider_symbol: str, tick: Tick) -> list[Field]:
    fields: list[Field] = [(Tag.SYMBOL, provider_symbol), (Tag.NO_MD_ENTRIES, 2)]
    for side, price in ((BID, tick.bid), (OFFER, tick.ask)):
        fields += [
            (Tag.MD_ENTRY_TYPE, side),
            (Tag.MD_ENTRY_PX, price),
            (Tag.MD_ENTRY_DATE, f"{tick.time:%Y%m%d}"),
            (Tag.MD_ENTRY_TIME, tick.time.time().isoformat("milliseconds")),
        ]
    return fields


class AcceptorSession:
    """Serves one client, reading with simplefix's parser as an independent check."""

    def __init__(self, connection: socket.socket, tick_factories: TickFactories) -> None:
        self.received_types: set[str] = set()
        self._connection = connection
        self._tick_factories = tick_factories
        self._send_lock = threading.Lock()
        self._closed_event = threading.Event()
        self._next_number = 1
        self._request_times: list[float] = []

    def read_messages(self) -> None:
        parser = simplefix.FixParser()
        try:
            while data := self._connection.recv(4096):
                parser.append_buffer(data)
                while (message := parser.get_message()) is not None:
                    self._handle_message({str(tag): value.decode() for tag, value in message})
        finally:
            self.close()

    def send_message(self, message_type: MessageType, *fields: Field) -> None:
        with self._send_lock:
            header: list[Field] = [
                (Tag.SENDER_COMP_ID, FIX_SETTINGS["fix_target_comp_id"]),
                (Tag.TARGET_COMP_ID, FIX_SETTINGS["fix_sender_comp_id"]),
                (Tag.MSG_SEQ_NUM, self._next_number),
                (Tag.SENDING_TIME, get_utc_now()),
            ]
            self._connection.sendall(encode_message(message_type, [*header, *fields]))
            self._next_number += 1

    def close(self) -> None:
        self._closed_event.set()
        with suppress(OSError):
            self._connection.shutdown(socket.SHUT_RDWR)
        self._connection.close()

    def _handle_message(self, values: dict[str, str]) -> None:
        self.received_types.add(values[Tag.MSG_TYPE])
        match values[Tag.MSG_TYPE]:
            case MessageType.LOGON if values.get(Tag.PASSWORD) == FIX_SETTINGS["fix_password"]:
                self.send_message(
                    MessageType.LOGON,
                    (Tag.ENCRYPT_METHOD, 0),
                    (Tag.HEART_BT_INT, values[Tag.HEART_BT_INT]),
                    (Tag.RESET_SEQ_NUM_FLAG, "Y"),
                )
            case MessageType.LOGON:
                self.send_message(MessageType.LOGOUT, (Tag.TEXT, "Invalid password"))
                self.close()
            case MessageType.HEARTBEAT | MessageType.TEST_REQUEST:
                test_request_id = values.get(Tag.TEST_REQ_ID)
                self.send_message(MessageType.HEARTBEAT, (Tag.TEST_REQ_ID, test_request_id))
            case MessageType.MARKET_DATA_REQUEST:
                self._handle_request(values)
            case MessageType.LOGOUT:
                self.send_message(MessageType.LOGOUT)
                self.close()

    def _handle_request(self, values: dict[str, str]) -> None:
        """Reject an MDReqID that is not positive, as Saxo does, and a flood, as OANDA does."""
        now = time.monotonic()
        self._request_times = [*(sent for sent in self._request_times if now - sent < 1), now]
        references = [
            (Tag.REF_SEQ_NUM, values[Tag.MSG_SEQ_NUM]),
            (Tag.REF_MSG_TYPE, MessageType.MARKET_DATA_REQUEST),
        ]
        if int(values[Tag.MD_REQ_ID]) <= 0:
            self.send_message(MessageType.REJECT, *references, (Tag.TEXT, "Invalid MDReqID"))
        elif len(self._request_times) > MAX_REQUESTS_PER_SECOND:
            fields = [*references, OTHER_REJECT_REASON, (Tag.TEXT, "Rate limit exceeded")]
            self.send_message(MessageType.BUSINESS_MESSAGE_REJECT, *fields)
        else:
            start_thread(self._send_ticks, values[Tag.MD_REQ_ID], values[Tag.SYMBOL])

    def _send_ticks(self, request_id: str, provider_symbol: str) -> None:
        request_field = (Tag.MD_REQ_ID, request_id)
        if provider_symbol not in self._tick_factories:
            text_field = (Tag.TEXT, "Unknown symbol")
            self.send_message(MessageType.MARKET_DATA_REQUEST_REJECT, request_field, text_field)
            return
        for tick in self._tick_factories[provider_symbol]():
            if self._closed_event.wait((tick.time - get_utc_now()).total_seconds()):
                return
            fields = build_snapshot_fields(provider_symbol, tick)
            self.send_message(MessageType.SNAPSHOT, request_field, *fields)


class FixAcceptor:
    """Streams the ticks of `tick_factories[provider_symbol]()` to each subscription.

    A tick is sent at its time, so ticks of the past are sent without delay.
    """

    def __init__(
        self, tick_factories: TickFactories, tls_context: ssl.SSLContext | None = None
    ) -> None:
        self.sessions: list[AcceptorSession] = []
        self._tick_factories = tick_factories
        self._tls_context = tls_context
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port: int = self._listener.getsockname()[1]

    def __enter__(self) -> Self:
        start_thread(self._accept_connections)
        return self

    def __exit__(self, *_: object) -> None:
        with suppress(OSError):
            self._listener.shutdown(socket.SHUT_RDWR)
        self._listener.close()
        for session in self.sessions:
            session.close()

    def _accept_connections(self) -> None:
        while True:
            connection, _ = self._listener.accept()
            start_thread(self._serve_connection, connection)

    def _serve_connection(self, connection: socket.socket) -> None:
        if self._tls_context:
            connection = self._tls_context.wrap_socket(connection, server_side=True)
        session = AcceptorSession(connection, self._tick_factories)
        self.sessions.append(session)
        session.read_messages()
