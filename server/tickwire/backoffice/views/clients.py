import uuid

from flask import request
from flask.typing import ResponseReturnValue
from flask_admin import expose

from tickwire.backoffice import client_search, clients
from tickwire.backoffice.models import Role
from tickwire.backoffice.views.base import ConsoleView
from tickwire.verification.steps import find_profile, get_missing_steps


class ClientView(ConsoleView):
    slug = "clients"
    title = "Clients"
    icon = "clients"
    description = "Everyone who has signed in to the app, newest first."
    roles = (Role.REVIEWER, Role.FINANCE, Role.AUDITOR)

    @expose("/")
    def search_clients(self) -> ResponseReturnValue:
        page = client_search.search_clients(request.args.get("q", ""), request.args.get("cursor"))
        return self.render_client_list("clients", page, [user.id for user in page.items])

    @expose("/<uuid:user_id>")
    def show_client(self, user_id: uuid.UUID) -> ResponseReturnValue:
        return self.render_page(
            "client",
            user=clients.get_client(user_id),
            profile=find_profile(user_id),
            missing_steps=get_missing_steps(user_id),
            documents=clients.list_submitted_documents(user_id),
            accounts=clients.list_accounts(user_id),
            follows=clients.list_follows(user_id),
            registrations=clients.list_registrations(user_id),
            transactions=clients.list_transactions(user_id, request.args.get("cursor")),
        )

    @expose("/transactions/<uuid:transaction_id>")
    def show_transaction(self, transaction_id: uuid.UUID) -> ResponseReturnValue:
        transaction = clients.get_transaction(transaction_id)
        profile = find_profile(transaction.user_id)
        return self.render_page("transaction", transaction=transaction, profile=profile)
