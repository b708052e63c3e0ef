from unittest.mock import Mock

from tickwire.database import db, run_after_commit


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
