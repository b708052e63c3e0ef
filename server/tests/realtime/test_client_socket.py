import pytest
from gevent.socket import socketpair

from tickwire.realtime.client_socket import MAX_BACKLOG_BYTES, ClientSocket

CHUNK_BYTES = 10_000


@pytest.fixture
def socket_pair():
    server_end, peer = socketpair()
    peer.settimeout(20)
    with server_end, peer, peer.makefile("rb") as reader:
        yield ClientSocket(server_end), reader


def test_partial_writes_keep_the_byte_order(socket_pair):
    client, reader = socket_pair
    chunks = [bytes([index]) * CHUNK_BYTES for index in range(50)]

    for chunk in chunks[:-1]:
        client.sendall(chunk)
    # Frees space in the kernel's buffer; the last chunk must still follow the backlog.
    first_part = reader.read(5 * CHUNK_BYTES)
    client.sendall(chunks[-1])

    assert first_part + reader.read(45 * CHUNK_BYTES) == b"".join(chunks)


def test_backlog_past_the_limit_ends_the_stream_without_a_gap(socket_pair):
    client, reader = socket_pair
    chunks = [bytes([index]) * CHUNK_BYTES for index in range(2 * MAX_BACKLOG_BYTES // CHUNK_BYTES)]

    for chunk in chunks:
        client.sendall(chunk)

    received = reader.read()
    assert 0 < len(received) < MAX_BACKLOG_BYTES
    assert b"".join(chunks).startswith(received)
