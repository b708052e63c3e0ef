import pytest

from tests.realtime.support import DISCONNECTION_ERRORS, run_api
from tests.support import find_free_port
from tickwire.realtime.bus import RoomEvent, publish_events


@pytest.fixture(scope="module")
def port_without_postgresql(environment):
    with run_api(environment, DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/db") as port:
        yield port


def test_every_instance_relays_the_bus_even_without_postgresql(connect, port_without_postgresql):
    sockets = [connect(), connect(port_without_postgresql)]
    for socket in sockets:
        socket.join("seminars")

    publish_events([RoomEvent("seminars", "changed", 1)])

    assert [socket.receive("changed") for socket in sockets] == [1, 1]


def test_token_that_cannot_be_checked_drops_the_transport(connect, port_without_postgresql, client):
    with pytest.raises(DISCONNECTION_ERRORS):
        connect(port_without_postgresql, auth={"token": client.token}).join("news")
