import subprocess
from contextlib import contextmanager, suppress

import pytest
from redis import Redis, RedisError

from tests.realtime.support import DISCONNECTION_ERRORS, run_api
from tests.support import find_free_port, wait_until
from tickwire.realtime.bus import RoomEvent, get_channel_name, publish_events


@contextmanager
def run_redis(port, directory):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with subprocess.Popen(command, cwd=directory, stdout=subprocess.DEVNULL) as process:
        try:
            yield Redis("127.0.0.1", port)
        finally:
            process.kill()


def publish_news(redis):
    """Return the number of subscribers that got the event."""
    with suppress(RedisError):
        return redis.publish(get_channel_name(redis, "events"), '[["news", "news", 1]]')


def test_client_keeps_its_rooms_across_a_redis_restart(connect, environment, tmp_path):
    redis_port = find_free_port()
    with run_api(environment, REDIS_URL=f"redis://127.0.0.1:{redis_port}/0") as port:
        with run_redis(redis_port, tmp_path) as redis:
            socket = connect(port)
            socket.join("news")
            wait_until(lambda: publish_news(redis))
            socket.receive("news")
        assert socket.join("quotes:EUR/USD") == {}
        with run_redis(redis_port, tmp_path) as redis:
            wait_until(lambda: publish_news(redis))

            assert socket.receive("news") == 1


@pytest.fixture(scope="module")
def port_without_postgresql(environment):
    with run_api(environment, DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/db") as port:
        yield port


def test_every_instance_relays_the_bus_even_without_postgresql(connect, port_without_postgresql):
    sockets = [connect(), connect(port_without_postgresql)]
    for socket in sockets:
        socket.join("news")

    publish_events([RoomEvent("news", "news", 1)])

    assert [socket.receive("news") for socket in sockets] == [1, 1]


def test_token_that_cannot_be_checked_drops_the_transport(connect, port_without_postgresql, client):
    with pytest.raises(DISCONNECTION_ERRORS):
        connect(port_without_postgresql, auth={"token": client.token}).join("news")
