from flask.typing import ResponseReturnValue
from flask_admin import expose

from tickwire.backoffice.models import Role
from tickwire.backoffice.views.base import ConsoleView
from tickwire.sources.service import list_source_statuses


class FeedStatusView(ConsoleView):
    slug = "feeds"
    title = "Feed status"
    icon = "feed"
    description = (
        "When each news and calendar feed last delivered, why it failed, and what it skipped."
    )
    roles = (Role.EDITOR,)

    @expose("/")
    def list_sources(self) -> ResponseReturnValue:
        return self.render_page("feeds", statuses=list_source_statuses())
