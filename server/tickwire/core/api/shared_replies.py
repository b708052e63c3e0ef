"""Public replies, which a process computes once a second and a proxy may keep for another."""

from collections.abc import Iterable
from functools import wraps
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Response, request
from prometheus_client import Counter

from tickwire.core.api.blueprint import Blueprint
from tickwire.core.api.response_cache import ResponseCache

HEADERS = [("Content-Type", "application/json"), ("Cache-Control", "public, max-age=0, s-maxage=1")]

shared_replies = ResponseCache(lifetime_seconds=1, max_entry_count=1000)
hit_counter = Counter("tickwire_http_shared_replies", "Requests answered with a cached reply.")


def get_cache_key(environ: WSGIEnvironment) -> tuple[str, str]:
    return environ["PATH_INFO"], environ["QUERY_STRING"]


class SharedBlueprint(Blueprint):
    """A blueprint of GET routes whose reply depends only on the URL, never on the user."""

    def decorate_view(self, view: Any) -> Any:
        @wraps(view)
        def get_shared_reply(**path_values: Any) -> Response:
            key = get_cache_key(request.environ)
            body = shared_replies.get_body(key, lambda: view(**path_values).get_data())
            return Response(body, headers=HEADERS)

        return get_shared_reply


class SharedReplyMiddleware:
    """Sends a cached reply without Flask. That costs less than logging or refusing the request."""

    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self._wsgi_app = wsgi_app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        body = shared_replies.find_body(get_cache_key(environ))
        if body is None or environ["REQUEST_METHOD"] != "GET":
            return self._wsgi_app(environ, start_response)
        hit_counter.inc()
        start_response("200 OK", [*HEADERS, ("Content-Length", str(len(body)))])
        return [body]
