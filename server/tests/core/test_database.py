from contextlib import suppress
from unittest.mock import Mock

import sqlalchemy as sa

from tickwire.auth.models import User
from tickwire.core.database import atomic, db, run_after_commit


def test_callback_runs_after_commit(app):
    callback = Mock()
    run_after_commit(callback)

    db.session.commit()

    callback.assert_called_once()


def test_rollback_discards_callback(app):
    callback = Mock()
    run_after_commit(callback)

    db.session.rollback()
    db.session.commit()

    callback.assert_not_called()


def test_savepoint_does_not_run_callback(app):
    callback = Mock()
    run_after_commit(callback)

    db.session.begin_nested().commit()

    callback.assert_not_called()


def add_user():
    db.session.add(User(google_sub="subject", email="client@example.test"))
    db.session.flush()


def count_committed_users():
    with db.engine.connect() as connection:
        return connection.scalar(sa.select(sa.func.count(User.id)))


def test_only_the_outermost_atomic_block_commits(app):
    with atomic():
        with atomic():
            add_user()
        count_after_inner_block = count_committed_users()

    assert (count_after_inner_block, count_committed_users()) == (0, 1)


def test_exception_rolls_back_the_finished_inner_block(app):
    with suppress(ValueError), atomic():
        with atomic():
            add_user()
        raise ValueError

    assert db.session.scalar(sa.select(User)) is None
