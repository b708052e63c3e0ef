"""A browser for the console's pages."""

import html
import re

import sqlalchemy as sa

from tests.backoffice.html_forms import HtmlForm
from tickwire.backoffice.models import AuditEntry
from tickwire.core.database import db
from tickwire_dev.google import create_id_token

CSRF_TOKEN_PATTERN = re.compile(r'name="csrf_token" value="([^"]+)"')
ARTICLE_FIELDS = {
    "headline": "Sterling outlook",
    "kind": "analysis",
    "category": "forex",
    "author_role": "Senior analyst",
    "body": "First <b>level</b>.\r\nSecond level.",
    "symbols": ["GBP/USD"],
}
SEMINAR_FIELDS = {
    "title": "Trading the news",
    "starts_at": "2099-01-20T18:00",
    "ends_at": "2099-01-20T20:00",
    "time_zone": "Europe/Prague",
    "city": "Prague",
    "language": "cs",
    "seats": "20",
}


class ConsoleClient:
    """Calls paths under /backoffice. Each request has its own database session."""

    def __init__(self, app):
        self.app = app
        self.http_client = app.test_client()
        self.csrf_token = None

    def request(self, method, path, **options):
        with self.app.app_context():
            response = self.http_client.open(f"/backoffice{path}", method=method, **options)
        if response.mimetype == "text/html" and (match := CSRF_TOKEN_PATTERN.search(response.text)):
            self.csrf_token = match[1]
        return response

    def get(self, path, **parameters):
        return self.request("GET", path, query_string=parameters or None)

    def post(self, path, **fields):
        return self.request("POST", path, data={"csrf_token": self.csrf_token, **fields})

    def open_form(self, path):
        return HtmlForm(self, self.get(path))

    def sign_in(self, email, path="/session/", **claim_overrides):
        self.get("/session/")
        response = self.post(path, id_token=create_id_token(email, **claim_overrides))
        self.get("/")
        return response


def get_text(response):
    """Return the visible text of a page, with single spaces."""
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def list_staff_entries():
    """Return the audit entries that were made in the console, oldest first."""
    statement = sa.select(AuditEntry).where(AuditEntry.staff_email.is_not(None))
    return db.session.scalars(
        statement.order_by(AuditEntry.id), execution_options={"populate_existing": True}
    ).all()


def list_staff_actions():
    return [entry.action for entry in list_staff_entries()]


def list_staff_notes():
    return [entry.note for entry in list_staff_entries()]
