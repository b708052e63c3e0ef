"""Hands the libraries a ClientSocket for each WebSocket, and tracks those that are open."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from prometheus_client import Gauge

from tickwire.realtime.client_socket import ClientSocket

SOCKET_KEY = "gunicorn.socket"

client_gauge = Gauge("tickwire_socket_clients", "Open WebSockets.", multiprocess_mode="livesum")


class ClientSocketMiddleware:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self._wsgi_app = wsgi_app
        self._clients: set[ClientSocket] = set()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        is_upgrade = environ.get("HTTP_UPGRADE", "").lower() == "websocket"
        if not (is_upgrade and SOCKET_KEY in environ):
            return self._wsgi_app(environ, start_response)
        client = environ[SOCKET_KEY] = ClientSocket(environ[SOCKET_KEY])
        # Declines permessage-deflate, which costs each client CPU and a compressor's memory.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        self._clients.add(client)
        try:
            with client_gauge.track_inprogress():
                return self._wsgi_app(environ, start_response)
        finally:
            self._clients.remove(client)

    def abort_all(self) -> None:
        """Abort every connection, so that its client reconnects to another process."""
        for client in list(self._clients):
            client.abort()
