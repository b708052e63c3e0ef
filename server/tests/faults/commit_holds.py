"""Stops a server process inside a chosen database transaction, by triggers on the test database."""

from enum import StrEnum, auto

import psycopg


class CommitPhase(StrEnum):
    BEFORE_COMMIT = auto()
    """The row is written. If the process dies, it is rolled back."""
    DURING_COMMIT = auto()
    """COMMIT is sent. If the process dies, it succeeds, but no after-commit callback runs."""


CREATE_FUNCTION = """
    CREATE FUNCTION wait_for_hold() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        PERFORM pg_advisory_xact_lock_shared(hashtext(concat(
            TG_ARGV[0], NEW.user_id, coalesce(to_jsonb(NEW) ->> 'stage', 'fired')
        )));
        RETURN NULL;
    END $$
"""
EVENTS = ["INSERT OR UPDATE OF stage ON transactions", "UPDATE OF fired_at ON alerts"]
TIMINGS = {CommitPhase.BEFORE_COMMIT: "IMMEDIATE", CommitPhase.DURING_COMMIT: "DEFERRED"}
SELECT_IS_BLOCKING = """
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
    )
"""


class CommitHolds:
    def __init__(self, database_url):
        self._database_url = database_url
        self._connections = []
        with psycopg.connect(database_url) as connection:
            connection.execute(CREATE_FUNCTION)
        for event in EVENTS:
            for phase, timing in TIMINGS.items():
                with psycopg.connect(database_url) as connection:
                    connection.execute(
                        f"CREATE CONSTRAINT TRIGGER {phase} AFTER {event} INITIALLY {timing} "
                        f"FOR EACH ROW EXECUTE FUNCTION wait_for_hold('{phase}')"
                    )

    def add_hold(self, phase, trader, stage):
        """Hold the change of a trader's transaction to `stage`, or of their alert to "fired".

        Return a function that tells whether a process is being held.
        """
        connection = psycopg.connect(self._database_url, autocommit=True)
        self._connections.append(connection)
        key = f"{phase}{trader.user.id}{stage}"
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [key])
        return lambda: connection.execute(SELECT_IS_BLOCKING).fetchone()[0]

    def release_holds(self):
        while self._connections:
            self._connections.pop().close()
