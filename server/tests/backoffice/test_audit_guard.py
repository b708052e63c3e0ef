import pytest
import sqlalchemy as sa
from flask import flash

from tests.backoffice.support import get_text
from tickwire.backoffice import audit
from tickwire.backoffice.audit_guard import MissingAuditEntryError, allow_unaudited_commits
from tickwire.backoffice.models import AuditAction, StaffMember
from tickwire.core.database import atomic, db

NEW_EMAIL = "new@example.test"


@pytest.fixture
def run_as_view(app, console, monkeypatch):
    """Return a function that runs its argument as the body of a console page."""

    def run(change):
        def view():
            change()
            return ""

        monkeypatch.setitem(app.view_functions, "backoffice_overview.show_overview", view)
        return console.get("/")

    return run


def add_member():
    db.session.add(StaffMember(email=NEW_EMAIL))


def insert_member():
    db.session.execute(sa.insert(StaffMember).values(email=NEW_EMAIL))


def add_entry():
    audit.add_entry(None, AuditAction.ROLE_GRANTED, NEW_EMAIL)


def is_member_stored():
    return db.session.scalar(sa.select(sa.exists().where(StaffMember.email == NEW_EMAIL)))


@pytest.mark.parametrize("write", [add_member, insert_member])
def test_a_write_without_an_entry_is_rolled_back(run_as_view, caplog, write):
    assert run_as_view(atomic()(write)).status_code == 500

    assert MissingAuditEntryError.__name__ in caplog.text
    assert not is_member_stored()


def test_a_write_commits_with_its_entry(run_as_view):
    @atomic()
    def change():
        add_member()
        add_entry()

    run_as_view(change)

    assert is_member_stored()


def test_an_entry_does_not_cover_a_later_transaction(run_as_view):
    def change():
        with atomic():
            add_entry()
        with atomic():
            add_member()

    run_as_view(change)

    assert not is_member_stored()


def test_a_read_needs_no_entry(run_as_view):
    assert run_as_view(atomic()(is_member_stored)).status_code == 200


def test_an_exempt_block_commits_without_an_entry(run_as_view):
    run_as_view(allow_unaudited_commits()(atomic()(add_member)))

    assert is_member_stored()


def test_failed_commit_discards_its_confirmation(console, run_as_view):
    @atomic()
    def change():
        add_member()
        flash("The member is saved.", "positive")

    run_as_view(change)

    assert "The member is saved." not in get_text(console.get("/audit/"))
