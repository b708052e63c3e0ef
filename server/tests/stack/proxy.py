"""A TCP proxy on loopback that injects faults between the server and one stand-in."""

import socket
import threading
from contextlib import suppress
from dataclasses import dataclass, field
from enum import StrEnum, auto

from tickwire_dev.price_feed.fix_acceptor import start_thread

GARBAGE = b"HTTP/1.1 200 OK\r\nContent-Length: 21\r\n\r\n<html>\x00\xffMaintenance\r\n"


class Fault(StrEnum):
    DOWN = auto()
    """Connections end at once."""
    GARBAGE = auto()
    SLOW = auto()
    """Replies wait until the fault is cleared."""
    REQUEST_LOST = auto()
    """The request has no effect, and no reply ever comes."""
    REPLY_LOST = auto()
    """The request has its effect, but no reply ever comes."""


@dataclass(eq=False)
class FaultRule:
    """Applies to each connection on which the server has sent `fragment`."""

    fault: Fault
    fragment: bytes
    hit_event: threading.Event = field(default_factory=threading.Event)
    cleared_event: threading.Event = field(default_factory=threading.Event)


class ProxiedConnection:
    def __init__(self, client, upstream, rules):
        self._client = client
        self._upstream = upstream
        self._rules = rules
        self._request = b""
        self._is_reply_lost = False

    def forward_requests(self):
        with self._client, self._upstream:
            while data := self._client.recv(65536):
                self._request += data
                rule = self._find_rule()
                if rule and rule.fault is Fault.REQUEST_LOST:
                    self._is_reply_lost = True
                    rule.hit_event.set()
                elif not self._end_with_fault(rule):
                    self._upstream.sendall(data)
            self._upstream.shutdown(socket.SHUT_RDWR)

    def forward_replies(self):
        while (data := self._upstream.recv(65536)) and not self._is_reply_lost:
            rule = self._find_rule()
            if self._end_with_fault(rule):
                return
            if rule:
                rule.hit_event.set()
                if rule.fault is not Fault.SLOW:
                    return
                rule.cleared_event.wait()
            self._client.sendall(data)
        if not self._is_reply_lost:
            self._client.shutdown(socket.SHUT_WR)

    def _find_rule(self):
        return next((rule for rule in self._rules.copy() if rule.fragment in self._request), None)

    def _end_with_fault(self, rule):
        if rule is None or rule.fault not in (Fault.DOWN, Fault.GARBAGE):
            return False
        rule.hit_event.set()
        self._is_reply_lost = True
        if rule.fault is Fault.GARBAGE:
            self._client.sendall(GARBAGE)
        self._client.shutdown(socket.SHUT_WR)
        return True


class FaultProxy:
    def __init__(self, upstream_port):
        self._upstream_address = ("127.0.0.1", upstream_port)
        self._rules = []
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port = self._listener.getsockname()[1]
        self.url = f"http://127.0.0.1:{self.port}"
        start_thread(self._accept_connections)

    def add_fault(self, fault, fragment=""):
        """Return a function that tells whether the fault has affected a connection yet."""
        rule = FaultRule(fault, str(fragment).encode())
        self._rules.append(rule)
        return rule.hit_event.is_set

    def clear_faults(self):
        while self._rules:
            self._rules.pop().cleared_event.set()

    def close(self):
        self.clear_faults()
        with suppress(OSError), self._listener:
            self._listener.shutdown(socket.SHUT_RDWR)

    def _accept_connections(self):
        while True:
            client, _ = self._listener.accept()
            upstream = socket.create_connection(self._upstream_address)
            connection = ProxiedConnection(client, upstream, self._rules)
            start_thread(connection.forward_requests)
            start_thread(connection.forward_replies)
