import uuid

from flask import request
from flask.typing import ResponseReturnValue
from flask_admin import expose

from tickwire.backoffice import audit
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.views.base import ConsoleView


class AuditLogView(ConsoleView):
    slug = "audit"
    title = "Audit log"
    icon = "history"
    description = "Every decision, change and document view. Entries cannot be edited or removed."
    roles = (Role.AUDITOR,)

    @expose("/")
    def list_entries(self) -> ResponseReturnValue:
        page = audit.list_entries(
            actions=request.args.getlist("action", type=AuditAction),
            staff_email=request.args.get("staff", "").strip(),
            client_id=request.args.get("client", type=uuid.UUID),
            cursor=request.args.get("cursor"),
        )
        return self.render_page("audit_log", page=page, actions=list(AuditAction))
