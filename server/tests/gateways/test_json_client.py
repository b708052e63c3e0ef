import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
from pydantic import SecretStr

from tickwire.gateways.json_client import JsonClient, Payload


class PortReply(Payload):
    port: int


class PortHandler(BaseHTTPRequestHandler):
    """Replies with the client's port, and keeps the connection open."""

    protocol_version = "HTTP/1.1"

    def do_GET(self):
        body = PortReply(port=self.client_address[1]).model_dump_json().encode()
        self.send_response(200)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)

    def do_PUT(self):
        self.do_GET()


@pytest.fixture
def json_client():
    with ThreadingHTTPServer(("127.0.0.1", 0), PortHandler) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield JsonClient(f"http://127.0.0.1:{server.server_port}", SecretStr("token"))
        server.shutdown()


@pytest.mark.parametrize(("method", "expected_connection_count"), [("GET", 1), ("PUT", 2)])
def test_only_reads_reuse_a_connection(json_client, method, expected_connection_count):
    ports = {json_client.send_request(method, "/", PortReply).port for _ in range(2)}

    assert len(ports) == expected_connection_count
