"""A loopback HTTP server whose replies a test defines."""

import threading
from contextlib import contextmanager

from werkzeug import Request
from werkzeug.serving import make_server


@contextmanager
def serve_replies(create_response):
    """Yield the URL of a server that answers each request with `create_response(request)`."""
    server = make_server("127.0.0.1", 0, Request.application(create_response), threaded=True)
    threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}/feed?key=secret"
    finally:
        server.shutdown()
