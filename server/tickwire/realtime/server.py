"""The Socket.IO endpoint: the handshake and the events that clients send."""

import logging
from collections.abc import Iterable
from typing import Any, cast

from flask import Flask, request
from flask_socketio import SocketIO, emit
from marshmallow import ValidationError
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from tickwire.auth.tokens import decode_token
from tickwire.core.api.errors import render_refusal
from tickwire.core.errors import RefusalError
from tickwire.market.quote_cache import get_quotes
from tickwire.realtime.bus import QUOTES_ROOM_PREFIX, get_user_room
from tickwire.realtime.client_socket import ClientSocket
from tickwire.realtime.fan_out import FanOut, encode_frame
from tickwire.realtime.middleware import SOCKET_KEY, ClientSocketMiddleware
from tickwire.realtime.recent_events import RecentEvents
from tickwire.realtime.relay import STATUS_ROOM, Relay
from tickwire.realtime.schemas import RoomsSchema
from tickwire.realtime.session_batch import SessionBatcher
from tickwire.realtime.status import get_status

logger = logging.getLogger(__name__)

MAX_ROOMS_PER_CLIENT = 250
MAX_MESSAGE_BYTES = 8 * 1024

rooms_schema = RoomsSchema()


def get_client() -> ClientSocket:
    return cast(ClientSocket, request.environ[SOCKET_KEY])


def get_private_rooms(auth: object, sessions: SessionBatcher) -> set[str]:
    token = auth.get("token") if isinstance(auth, dict) else None
    claims = decode_token(token) if isinstance(token, str) else None
    if claims and sessions.resume_session(claims.session_id):
        return {get_user_room(claims.user_id)}
    return set()


def parse_rooms(payload: Any) -> set[str]:
    try:
        return set(rooms_schema.load(payload)["rooms"])
    except ValidationError as error:
        raise RefusalError("invalid_input", f"Invalid fields: {error.messages}") from error


def send_latest_quotes(client: ClientSocket, rooms: Iterable[str]) -> None:
    symbols = [
        room.removeprefix(QUOTES_ROOM_PREFIX)
        for room in rooms
        if room.startswith(QUOTES_ROOM_PREFIX)
    ]
    try:
        quotes = get_quotes(symbols)
    except RedisError:
        logger.warning("Redis is unavailable; a client joined without a quote snapshot.")
        return
    client.sendall(b"".join(encode_frame("quote", quote) for quote in quotes))


class EventHandlers:
    """Handles client events. A handler's return value is the acknowledgement."""

    def __init__(self, app: Flask) -> None:
        self._fan_out = FanOut()
        self._sessions = SessionBatcher()
        self._recent_events = RecentEvents()
        self._relay = Relay(app, self._fan_out, self._recent_events)

    def handle_connect(self, auth: object = None) -> None:
        self._relay.start_once()
        try:
            private_rooms = get_private_rooms(auth, self._sessions)
        except SQLAlchemyError:
            # Clients retry after a lost transport, but not after a refused handshake.
            logger.warning("PostgreSQL is unavailable; a signed-in client was disconnected.")
            get_client().abort()
            return
        self._fan_out.join_rooms(get_client(), {STATUS_ROOM, *private_rooms})
        emit("status", get_status())

    def handle_disconnect(self, reason: object = None) -> None:
        self._fan_out.remove_client(get_client())

    def handle_join(self, payload: object = None) -> dict[str, Any]:
        client, rooms = get_client(), parse_rooms(payload)
        if len(rooms | self._fan_out.get_rooms(client)) > MAX_ROOMS_PER_CLIENT:
            raise RefusalError(
                "too_many_rooms",
                f"A client can be in at most {MAX_ROOMS_PER_CLIENT} rooms.",
                details={"limit": MAX_ROOMS_PER_CLIENT},
            )
        if frames := self._recent_events.get_frames(rooms - self._fan_out.get_rooms(client)):
            client.sendall(frames)
        self._fan_out.join_rooms(client, rooms)
        send_latest_quotes(client, rooms)
        return {}

    def handle_leave(self, payload: object = None) -> dict[str, Any]:
        self._fan_out.leave_rooms(get_client(), parse_rooms(payload))
        return {}


def acknowledge_refusal(error: Exception) -> dict[str, Any]:
    if not isinstance(error, RefusalError):
        raise error
    body, _ = render_refusal(error)
    return body


def init_realtime(app: Flask) -> None:
    # Without a logger, the libraries add a handler that bypasses the server's log format.
    library_logger = logging.getLogger("socketio")
    library_logger.setLevel(logging.ERROR)
    socket_io = SocketIO(
        app,
        async_mode="gevent",
        transports=["websocket"],
        # A client's `join` and `leave` must run in the order in which it sent them.
        async_handlers=False,
        # Sends the handshake's reply before the first event.
        always_connect=True,
        # Tokens are never cookies, so another origin cannot send a user's credentials.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        json=app.json,
        logger=library_logger,
        engineio_logger=library_logger,
    )
    handlers = EventHandlers(app)
    socket_io.on_event("connect", handlers.handle_connect)
    socket_io.on_event("disconnect", handlers.handle_disconnect)
    socket_io.on_event("join", handlers.handle_join)
    socket_io.on_event("leave", handlers.handle_leave)
    socket_io.on_error_default(acknowledge_refusal)
    middleware = app.extensions["client_sockets"] = ClientSocketMiddleware(app.wsgi_app)
    app.wsgi_app = middleware  # type: ignore[method-assign]
