import json
import socket
import subprocess
import sys
from contextlib import contextmanager
from itertools import count

import websocket

from tests.price_feed.support import build_process_variables
from tickwire.realtime.bus import RoomEvent, publish_events

TIMEOUT_SECONDS = 90
DISCONNECTION_ERRORS = (websocket.WebSocketConnectionClosedException, ConnectionError)


@contextmanager
def run_api(environment, **variables):
    """Run the dev entry under gunicorn with gevent, and yield its port."""
    variables = build_process_variables(environment) | variables
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}"]
        command += [
            "--config=python:tickwire.gunicorn_config",
            "--timeout=0",
            "--graceful-timeout=0",
        ]
        with subprocess.Popen(
            [*command, "tickwire_dev.entry:app"], env=variables, pass_fds=[listener.fileno()]
        ) as process:
            try:
                yield listener.getsockname()[1]
            finally:
                process.terminate()


class SocketClient:
    """A Socket.IO client that reads only when asked to, so that a test can stall it."""

    def __init__(self, port, auth=None, **options):
        self.websocket = websocket.create_connection(
            f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket",
            timeout=TIMEOUT_SECONDS,
            skip_utf8_validation=True,
            **options,
        )
        self.events = []
        self.acknowledgement_ids = count()
        self.read_packet("0")
        self.websocket.send("40" + (json.dumps(auth) if auth else ""))
        self.read_packet("40")

    def read_packet(self, prefix):
        """Return the body of the next packet that starts with `prefix`, collecting events."""
        while packet := self.websocket.recv():
            if packet == "2":
                self.websocket.send("3")
            if packet.startswith("42"):
                self.events.append(tuple(json.loads(packet[2:])))
            if packet.startswith(prefix):
                return json.loads(packet.removeprefix(prefix))
        raise websocket.WebSocketConnectionClosedException

    def call(self, event_name, *arguments):
        """Emit an event and return its acknowledgement."""
        acknowledgement_id = next(self.acknowledgement_ids)
        self.websocket.send(f"42{acknowledgement_id}{json.dumps([event_name, *arguments])}")
        return self.read_packet(f"43{acknowledgement_id}")[0]

    def join(self, *rooms):
        return self.call("join", {"rooms": rooms})

    def receive(self, event_name):
        """Remove and return the payload of the first event named `event_name`."""
        while not (matches := [event for event in self.events if event[0] == event_name]):
            self.read_packet("42")
        self.events.remove(matches[0])
        return matches[0][1]

    def receive_published_events(self):
        """Return the events, other than `status`, that the bus has carried so far."""
        self.join("seminars")
        publish_events([RoomEvent("seminars", "marker", None)])
        self.receive("marker")
        return [event for event in self.events if event[0] != "status"]

    def close(self):
        self.websocket.shutdown()
