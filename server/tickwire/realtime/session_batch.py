"""Checks the sessions of simultaneous handshakes in one query."""

import uuid
from concurrent.futures import Future

import gevent

from tickwire.auth.service import resume_sessions

COLLECTION_SECONDS = 0.05


class SessionBatcher:
    def __init__(self) -> None:
        self._start_batch()

    def resume_session(self, session_id: uuid.UUID) -> bool:
        """Return whether the session is valid. A batch's first caller makes the query for all."""
        session_ids, valid_ids = self._session_ids, self._valid_ids
        session_ids.append(session_id)
        if len(session_ids) == 1:
            gevent.sleep(COLLECTION_SECONDS)
            self._start_batch()
            try:
                valid_ids.set_result(resume_sessions(session_ids))
            except Exception as error:
                valid_ids.set_exception(error)
        return session_id in valid_ids.result()

    def _start_batch(self) -> None:
        self._session_ids: list[uuid.UUID] = []
        self._valid_ids: Future[set[uuid.UUID]] = Future()
