from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import time_machine

from tickwire.auth.service import (
    SESSION_IDLE_TIMEOUT,
    resume_session,
    resume_sessions,
    revoke_session,
)
from tickwire.core.database import get_utc_now
from tickwire.realtime.bus import create_user_change, publish_events


def test_simultaneous_handshakes_each_get_their_own_result(connect, client, other_client):
    revoke_session(resume_session(other_client.token))
    tokens = [client.token, other_client.token] * 3
    with ThreadPoolExecutor(len(tokens)) as executor:
        sockets = list(executor.map(lambda token: connect(auth={"token": token}), tokens))
    for socket in sockets:
        socket.receive("status")

    publish_events(
        [create_user_change(caller.user.id, "alerts") for caller in (client, other_client)]
    )

    assert [len(socket.receive_published_events()) for socket in sockets] == [1, 0] * 3


def test_resumed_session_outlives_one_that_is_not_used(client, other_client):
    used_id, unused_id = (resume_session(caller.token).id for caller in (client, other_client))
    with time_machine.travel(get_utc_now() + timedelta(days=2)) as clock:
        resume_sessions([used_id])
        clock.shift(SESSION_IDLE_TIMEOUT - timedelta(days=1))

        assert resume_sessions([used_id, unused_id]) == {used_id}
