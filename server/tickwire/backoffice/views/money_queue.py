"""The flow that all money queues share: list, case, confirmation, decision."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, ClassVar

import sqlalchemy as sa
from flask import request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose

from tickwire.backoffice import audit
from tickwire.backoffice.formatting import format_label, format_money
from tickwire.backoffice.forms import ConsoleForm
from tickwire.backoffice.models import AuditAction
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import QueueView
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.database import db
from tickwire.core.errors import NotFoundError
from tickwire.funds.incidents import is_withdrawal_blocked
from tickwire.funds.models import Transaction
from tickwire.verification.steps import find_profile


@dataclass(frozen=True, kw_only=True)
class Decision:
    label: str
    consequence: str
    """Shown at the confirmation step."""
    action: AuditAction
    apply: Callable[..., object]
    """The funds service, called with the case's id, the staff email and the form's values."""
    is_offered: Callable[[Any], bool]
    """Whether a case's page shows this decision. The service decides whether it is legal."""
    form_class: type[ConsoleForm] = ConsoleForm
    is_primary: bool = False
    returns_to_case: bool = False
    """Whether the case's page follows the decision, instead of the queue."""


class MoneyQueueView(QueueView):
    model: ClassVar[Any] = Transaction
    scope: ClassVar[sa.ColumnElement[bool]] = sa.true()
    """The rows that this view's roles may open, whether or not they are still in the queue."""
    decisions: ClassVar[dict[str, Decision]]
    list_template: ClassVar[str] = "transactions"
    empty_text: ClassVar[str]

    def get_transaction(self, case: Any) -> Transaction:
        transaction: Transaction = case
        return transaction

    def describe_amount(self, case: Any, values: dict[str, Any] | None = None) -> str:
        """Return the amount at stake; `values` are those of the decision's form."""
        return format_money((values or {}).get("amount", case.amount), case.currency)

    def select_listed_cases(self) -> sa.Select[Any]:
        return self.select_cases()

    def get_case(self, case_id: uuid.UUID) -> Any:
        case = db.session.scalar(sa.select(self.model).where(self.model.id == case_id, self.scope))
        if case is None:
            raise NotFoundError(self.model.__name__, case_id)
        return case

    @expose("/")
    def list_cases(self) -> ResponseReturnValue:
        page = fetch_page(
            self.select_listed_cases().order_by(None),
            [self.model.created_at, self.model.id],
            limit=DEFAULT_PAGE_SIZE,
            cursor=request.args.get("cursor"),
        )
        user_ids = [self.get_transaction(case).user_id for case in page.items]
        return self.render_client_list(self.list_template, page, user_ids)

    @expose("/<uuid:case_id>")
    def show_case(self, case_id: uuid.UUID) -> ResponseReturnValue:
        return self.render_case("money_case", case_id)

    @expose("/<uuid:case_id>/<decision_name>", methods=("POST",))
    def decide_case(self, case_id: uuid.UUID, decision_name: str) -> ResponseReturnValue:
        """The first post shows the confirmation, whose buttons post `step` confirm or edit."""
        if decision_name not in self.decisions:
            raise NotFoundError("Decision", decision_name)
        decision = self.decisions[decision_name]
        form = decision.form_class()
        step = request.form.get("step")
        if step != "edit" and form.validate():
            if step != "confirm":
                return self.render_case("money_confirmation", case_id, form=form, decision=decision)
            with form.catch_refusal():
                summary = self.apply_decision(case_id, decision, form.get_values())
                url = url_for(".show_case", case_id=case_id) if decision.returns_to_case else None
                return self.confirm_change(f"{format_label(decision.action)}. {summary}.", url)
        return self.render_case("money_case", case_id, form=form, decision=decision)

    def apply_decision(self, case_id: uuid.UUID, decision: Decision, values: dict[str, Any]) -> str:
        """Commit the decision with its audit entry, and return the entry's summary."""
        case, member = self.get_case(case_id), get_current_member()
        transaction = self.get_transaction(case)
        amount = self.describe_amount(case, values)
        summary = f"{format_label(transaction.method)} {transaction.kind}, {amount}"
        audit.add_decision(
            member,
            decision.action,
            summary,
            subject_id=transaction.id,
            client=transaction.user,
            note=values.get("note") or values.get("reference"),
        )
        decision.apply(case_id, member.email, **values)
        return summary

    def render_case(
        self, template_name: str, case_id: uuid.UUID, **context: Any
    ) -> ResponseReturnValue:
        case = self.get_case(case_id)
        transaction = self.get_transaction(case)
        return self.render_page(
            template_name,
            case=case,
            transaction=transaction,
            profile=find_profile(transaction.user_id),
            decisions={key: each for key, each in self.decisions.items() if each.is_offered(case)},
            is_own_case=audit.is_own_case(get_current_member(), transaction.user),
            has_chargeback=is_withdrawal_blocked(transaction.user_id),
            **context,
        )
