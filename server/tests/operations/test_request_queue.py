import gevent
from gevent.event import Event
from werkzeug import Client, Response

from tickwire.operations import request_queue
from tickwire.operations.request_queue import RequestQueue


def create_client(handle_path):
    def wsgi_app(environ, start_response):
        handle_path(environ["PATH_INFO"])
        return Response()(environ, start_response)

    return Client(RequestQueue(wsgi_app))


def send_at_once(client, paths):
    greenlets = [gevent.spawn(client.get, path) for path in paths]
    return [greenlet.get(timeout=20) for greenlet in greenlets]


def test_work_that_becomes_ready_runs_before_the_next_queued_request():
    log = []

    def handle_path(path):
        log.append(path)
        gevent.spawn(log.append, "delivery")

    send_at_once(create_client(handle_path), ["/first", "/second", "/third"])

    assert log[:5] == ["/first", "delivery", "/second", "delivery", "/third"]


def test_stalled_request_delays_no_other():
    second_has_run = Event()
    handlers = {"/stalled": second_has_run.wait, "/second": second_has_run.set}

    replies = send_at_once(create_client(lambda path: handlers[path]()), handlers)

    assert [reply.status_code for reply in replies] == [200, 200]


def test_probe_overtakes_queued_requests():
    log = []

    send_at_once(create_client(log.append), ["/first", "/second", "/third", "/ready"])

    assert log[2:] == ["/second", "/third"]


def test_request_that_waits_too_long_is_refused_as_unavailable(monkeypatch):
    monkeypatch.setattr(request_queue, "MAX_WAIT_SECONDS", 0)

    _, refusal = send_at_once(create_client(lambda path: None), ["/first", "/second"])

    assert (refusal.status_code, refusal.json["reason"]) == (503, "unavailable")
