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
from tickwire.backoffice.audit_guard import allow_unaudited_commits
from tickwire.backoffice.formatting import format_label, format_money
from tickwire.backoffice.models import Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import QueueView
from tickwire.backoffice.views.money_decisions import Decision
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.database import atomic, db
from tickwire.core.errors import NotFoundError
from tickwire.funds.holds import find_payout_hold
from tickwire.funds.models import Transaction
from tickwire.funds.queues import find_possible_duplicates
from tickwire.funds.review import verify_funding
from tickwire.verification.steps import find_profile


@dataclass(frozen=True, kw_only=True)
class Search:
    """Finds cases that have left the queue."""

    label: str
    empty_title: str
    select_matches: Callable[[str], sa.Select[Any]]


class MoneyQueueView(QueueView):
    roles: ClassVar[tuple[Role, ...]] = (Role.FINANCE,)
    model: ClassVar[Any] = Transaction
    scope: ClassVar[sa.ColumnElement[bool]] = sa.true()
    """The rows that this view's roles may open, whether or not they are still in the queue."""
    queue: ClassVar[sa.Select[Any]]
    decisions: ClassVar[dict[str, Decision]]
    search: ClassVar[Search | None] = None
    empty_text: ClassVar[str]

    def select_cases(self) -> sa.Select[Any]:
        return self.queue

    def get_transaction(self, case: Any) -> Transaction:
        transaction: Transaction = case
        return transaction

    def describe_amount(self, case: Any, values: dict[str, Any] | None = None) -> str:
        """Return the amount at stake; `values` are those of the decision's form."""
        return format_money((values or {}).get("amount", case.amount), case.currency)

    def get_case(self, case_id: uuid.UUID) -> Any:
        case = db.session.scalar(sa.select(self.model).where(self.model.id == case_id, self.scope))
        if case is None:
            raise NotFoundError(self.model.__name__, case_id)
        return case

    @expose("/")
    def list_cases(self) -> ResponseReturnValue:
        text = request.args.get("q", "").strip()
        statement = self.search.select_matches(text) if self.search and text else self.queue
        page = fetch_page(
            statement.order_by(None),
            [self.model.created_at, self.model.id],
            limit=DEFAULT_PAGE_SIZE,
            cursor=request.args.get("cursor"),
        )
        user_ids = [self.get_transaction(case).user_id for case in page.items]
        duplicate_ids = find_possible_duplicates([case.id for case in page.items])
        return self.render_client_list("transactions", page, user_ids, duplicate_ids=duplicate_ids)

    @expose("/<uuid:case_id>")
    def show_case(self, case_id: uuid.UUID) -> ResponseReturnValue:
        return self.render_case("money_case", case_id)

    @expose("/<uuid:case_id>/<decision_name>", methods=("POST",))
    def decide_case(self, case_id: uuid.UUID, decision_name: str) -> ResponseReturnValue:
        """Show the confirmation, then apply or edit the decision as its `step` button says."""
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
        if decision.verifies_funding:
            with allow_unaudited_commits():
                verify_funding(case_id)
        with atomic():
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
            decisions={
                name: decision
                for name, decision in self.decisions.items()
                if decision.is_offered(case)
            },
            is_own_case=audit.is_own_case(get_current_member(), transaction.user),
            payout_hold=find_payout_hold(transaction.user_id),
            is_possible_duplicate=bool(find_possible_duplicates([case.id])),
            **context,
        )
