from http import HTTPStatus

from flask import abort
from flask.typing import ResponseReturnValue
from flask_admin import expose

from tickwire.backoffice import audit
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import ConsoleView

RECENT_ENTRY_COUNT = 8


class OverviewView(ConsoleView):
    slug = "overview"
    title = "Overview"
    icon = "home"

    @expose("/")
    def show_overview(self) -> ResponseReturnValue:
        entries = audit.list_entries(staff_email=get_current_member().email).items
        return self.render_page("overview", entries=entries[:RECENT_ENTRY_COUNT])

    @expose("/<path:unknown_path>")
    def show_not_found(self, unknown_path: str) -> ResponseReturnValue:
        """Without this route, an unknown path would get the API's JSON error."""
        abort(HTTPStatus.NOT_FOUND)
