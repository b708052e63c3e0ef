"""The queue of refused gateway calls and of differences from the trading platform."""

import uuid
from typing import Any, ClassVar

import sqlalchemy as sa
from flask import request
from flask.typing import ResponseReturnValue
from flask_admin import expose

from tickwire.accounts.incidents import (
    AccountIncident,
    AccountIncidentKind,
    resolve_account_incident,
    select_account_incidents,
)
from tickwire.backoffice import audit
from tickwire.backoffice.formatting import format_label
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import QueueView
from tickwire.backoffice.views.money_decisions import InternalNoteForm
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.database import atomic, db
from tickwire.verification.steps import find_profile

INCIDENT_ADVICE = {
    AccountIncidentKind.CALL_REFUSED: "The trading platform or the payment provider refused a "
    "call, so it is no longer repeated. Remove the cause there, then retry.",
    AccountIncidentKind.CLOSED_ON_PLATFORM: "This account was closed on the platform, not by "
    "the client. Check that the client has received its balance.",
    AccountIncidentKind.OPEN_ON_PLATFORM: "This account is closed in the app but open on the "
    "platform. Pay out any balance and close it there.",
    AccountIncidentKind.BALANCE_DIFFERS: "The platform's reading contradicts an earlier one, as "
    "after a restore from backup. Check that the recent deposits and withdrawals are on the "
    "account. Resolving accepts the platform's balance.",
}


class AccountIncidentView(QueueView):
    slug = "account-incidents"
    title = "Account issues"
    icon = "alert"
    description = "Refused calls and differences from the trading platform, oldest first."
    roles = (Role.FINANCE,)
    advice_by_kind = INCIDENT_ADVICE
    id_labels_by_table: ClassVar = {
        "trading_accounts": "Account ID",
        "transactions": "Transaction ID",
        "follows": "Follow ID",
    }

    def select_cases(self) -> sa.Select[Any]:
        return select_account_incidents()

    @expose("/")
    def list_cases(self) -> ResponseReturnValue:
        page = fetch_page(
            self.select_cases().order_by(None).options(sa.orm.selectinload(AccountIncident.user)),
            [AccountIncident.created_at, AccountIncident.id],
            limit=DEFAULT_PAGE_SIZE,
            cursor=request.args.get("cursor"),
        )
        user_ids = [incident.user.id for incident in page.items]
        return self.render_client_list("account_incidents", page, user_ids)

    @expose("/<uuid:case_id>")
    def show_case(self, case_id: uuid.UUID) -> ResponseReturnValue:
        return self.render_case(db.get_or_404(AccountIncident, case_id), InternalNoteForm())

    @expose("/<uuid:case_id>/resolve", methods=("POST",))
    def resolve_case(self, case_id: uuid.UUID) -> ResponseReturnValue:
        incident, form = db.get_or_404(AccountIncident, case_id), InternalNoteForm()
        if form.validate():
            member, note = get_current_member(), form.get_values()["note"]
            with form.catch_refusal(), atomic():
                audit.add_decision(
                    member,
                    AuditAction.INCIDENT_RESOLVED,
                    format_label(incident.kind),
                    subject_id=incident.record_id,
                    client=incident.user,
                    note=note,
                )
                resolve_account_incident(case_id, member.email, note)
                return self.confirm_change("The issue is resolved.")
        return self.render_case(incident, form)

    def render_case(self, incident: AccountIncident, form: InternalNoteForm) -> ResponseReturnValue:
        return self.render_page(
            "account_incident",
            incident=incident,
            form=form,
            profile=find_profile(incident.user.id),
            is_own_case=audit.is_own_case(get_current_member(), incident.user),
        )
