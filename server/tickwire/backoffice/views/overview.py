from http import HTTPStatus

from flask import abort
from flask.typing import ResponseReturnValue
from flask_admin import expose

from tickwire.backoffice import audit
from tickwire.backoffice.models import AuditAction
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import ConsoleView
from tickwire.backoffice.views.clients import ClientView

RECENT_ENTRY_COUNT = 8
PUBLISHING_ACTIONS = [
    action
    for action in AuditAction
    if action.startswith(("article_", "draft_", "event_", "seminar_", "candle_"))
]


class OverviewView(ConsoleView):
    slug = "overview"
    title = "Overview"
    icon = "home"

    @expose("/")
    def show_overview(self) -> ResponseReturnValue:
        """Show the member's latest entries; those about clients need a role that sees clients."""
        member = get_current_member()
        can_see_clients = any(role in ClientView.roles for role in member.roles)
        actions = None if can_see_clients else PUBLISHING_ACTIONS
        entries = audit.list_entries(actions=actions, staff_email=member.email).items
        return self.render_page("overview", entries=entries[:RECENT_ENTRY_COUNT])

    @expose("/<path:unknown_path>")
    def show_not_found(self, unknown_path: str) -> ResponseReturnValue:
        """Show the console's error page for an unknown path, instead of the API's JSON error."""
        abort(HTTPStatus.NOT_FOUND)
