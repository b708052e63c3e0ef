import html
import re

import pytest
import sqlalchemy as sa

from tests.backoffice.support import get_text, list_staff_entries
from tests.seminars.support import add_seminar
from tickwire.auth.models import User
from tickwire.backoffice import audit
from tickwire.backoffice.models import AuditAction, AuditEntry, Role
from tickwire.backoffice.staff import list_members, revoke_roles
from tickwire.core.database import db


@pytest.fixture
def add_rejection(console, client):
    def add(note):
        (member,) = list_members()
        action = AuditAction.DOCUMENT_REJECTED
        audit.add_entry(member, action, "Proof of address", client=client.user, note=note)
        db.session.commit()

    return add


@pytest.mark.parametrize(
    "statement",
    [
        sa.update(AuditEntry).values(summary="changed"),
        sa.update(AuditEntry).values(client_id=None),
        sa.delete(AuditEntry),
    ],
)
def test_database_refuses_to_change_an_entry(add_rejection, statement):
    add_rejection("Blurred")

    with pytest.raises(sa.exc.IntegrityError, match="append-only"):
        db.session.execute(statement)


def test_entry_survives_its_client_without_personal_data(add_rejection):
    add_rejection("The bill names another person at 1 High Street")

    db.session.execute(sa.delete(User))
    db.session.commit()

    (entry,) = list_staff_entries()
    assert (entry.summary, entry.client_id, entry.note) == ("Proof of address", None, None)


def test_page_shows_a_note_as_text(console, add_rejection):
    add_rejection("<b>Blurred</b>")

    assert "<b>Blurred</b> client@example.test" in get_text(console.get("/audit/"))


def test_page_filters_by_client(console, add_rejection, other_client):
    add_rejection("Blurred")

    assert "No matching entries" in get_text(console.get("/audit/", client=other_client.user.id))


def test_next_page_keeps_the_filter(console, add_rejection):
    for index in range(51):
        add_rejection(f"note-{index}.")
    first_page = console.get("/audit/", action="document_rejected")
    query = html.unescape(re.search(r'href="([^"]+)">Next page', first_page.text)[1])

    second_page = console.get(f"/audit/{query}")

    assert "note-0." in get_text(second_page)
    assert second_page.text.count('class="pill ') == 1


def test_overview_shows_the_members_decisions(console, add_rejection):
    add_rejection("Blurred")

    assert "Blurred client@example.test" in get_text(console.get("/"))


def test_overview_hides_decisions_once_the_roles_that_see_clients_are_revoked(
    console, add_rejection
):
    add_rejection("Blurred")

    revoke_roles("staff@example.test", [Role.REVIEWER, Role.FINANCE, Role.AUDITOR])

    assert "No activity yet" in get_text(console.get("/"))


def test_overview_shows_an_editor_their_changes(create_console):
    console = create_console("editor@example.test", [Role.EDITOR])

    console.post(f"/seminars/{add_seminar().id}/cancel")

    assert "Seminar cancelled Trading the news" in get_text(console.get("/"))


def test_overview_omits_a_colleagues_decisions(create_console, add_rejection):
    add_rejection("Blurred")

    assert "No activity yet" in get_text(create_console("colleague@example.test").get("/"))
