import html
import re

import pytest
import sqlalchemy as sa

from tests.backoffice.support import get_text, list_staff_entries
from tickwire.auth.models import User
from tickwire.backoffice import audit
from tickwire.backoffice.models import AuditAction, AuditEntry
from tickwire.backoffice.staff import list_members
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
