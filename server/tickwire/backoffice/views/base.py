"""The base classes of the console's pages."""

import uuid
from collections.abc import Collection
from http import HTTPStatus
from typing import Any, ClassVar

import sqlalchemy as sa
from flask import Blueprint, abort, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import Admin, BaseView

from tickwire.backoffice.audit_guard import disable_guard, enable_guard
from tickwire.backoffice.clients import get_profiles
from tickwire.backoffice.forms import ConsoleForm
from tickwire.backoffice.models import Role
from tickwire.backoffice.refusals import register_error_pages
from tickwire.backoffice.security import add_security_headers, check_request, load_member
from tickwire.core.api.pagination import Page
from tickwire.core.database import db


class Console(Admin):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        self.queues: list[QueueView] = []
        super().__init__(*args, **kwargs)

    def add_view(self, view: BaseView) -> None:
        super().add_view(view)
        if isinstance(view, QueueView):
            self.queues.append(view)


class ConsoleView(BaseView):
    """A group of pages under /backoffice/<slug>, open to staff with any of `roles`."""

    slug: ClassVar[str]
    title: ClassVar[str]
    icon: ClassVar[str]
    description: ClassVar[str] = ""
    roles: ClassVar[tuple[Role, ...]] = tuple(Role)
    admin: Console

    def __init__(self, *, category: str | None = None, url: str | None = None) -> None:
        super().__init__(
            self.title,
            category,
            endpoint=f"backoffice_{self.slug.replace('-', '_')}",
            url=url or self.slug,
            menu_icon_value=self.icon,
        )

    def create_blueprint(self, admin: Admin) -> Any:
        blueprint: Blueprint = super().create_blueprint(admin)
        blueprint.before_request(check_request)
        blueprint.before_request(load_member)
        blueprint.before_request(enable_guard)
        blueprint.teardown_request(disable_guard)
        blueprint.after_request(add_security_headers)
        register_error_pages(blueprint)
        return blueprint

    def is_accessible(self) -> bool:
        return g.staff_member is not None and any(
            role in self.roles for role in g.staff_member.roles
        )

    def inaccessible_callback(self, name: Any, **kwargs: Any) -> ResponseReturnValue:
        if g.staff_member is not None:
            abort(HTTPStatus.FORBIDDEN)
        if request.method != "GET":
            flash("Your session had ended, so nothing was changed.", "negative")
            return redirect(url_for("backoffice_session.sign_in"))
        return redirect(url_for("backoffice_session.sign_in", next=request.full_path.rstrip("?")))

    def render_page(self, template_name: str, **context: Any) -> ResponseReturnValue:
        """Render a page in the console's layout. One with a refused form has status 422."""
        queue_counts = count_cases([queue for queue in self.admin.queues if queue.is_accessible()])
        html = self.render(f"backoffice/{template_name}.html", queue_counts=queue_counts, **context)
        is_refused = any(
            isinstance(value, ConsoleForm) and value.errors for value in context.values()
        )
        return html, HTTPStatus.UNPROCESSABLE_ENTITY if is_refused else HTTPStatus.OK

    def render_client_list(
        self, template_name: str, page: Page[Any], user_ids: Collection[uuid.UUID], **context: Any
    ) -> ResponseReturnValue:
        """Render rows that name clients, whose profiles are read in one query."""
        profiles = get_profiles(user_ids)
        return self.render_page(template_name, page=page, profiles=profiles, **context)

    def confirm_change(self, message: str, url: str | None = None) -> ResponseReturnValue:
        """Show `message` on the page at `url`, by default this view's list."""
        flash(message, "positive")
        return redirect(url or f"{self.url}/", HTTPStatus.SEE_OTHER)


class QueueView(ConsoleView):
    """Cases that wait for a decision. The menu and the overview show their number."""

    def select_cases(self) -> sa.Select[Any]:
        raise NotImplementedError

    def select_count(self) -> sa.Label[int]:
        cases = self.select_cases().order_by(None).subquery()
        return sa.select(sa.func.count()).select_from(cases).label(self.title)


def count_cases(queues: Collection[QueueView]) -> dict[str, int]:
    """Return the number of cases of each of `queues` by its title, in one query."""
    if not queues:
        return {}
    return (
        db.session.execute(sa.select(*(queue.select_count() for queue in queues))).one()._asdict()
    )
