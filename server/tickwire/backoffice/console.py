"""Assembles the back office at /backoffice."""

from flask import Blueprint, Flask
from flask_wtf.csrf import generate_csrf

from tickwire.backoffice.formatting import FILTERS
from tickwire.backoffice.security import BASE_PATH, configure_cookie
from tickwire.backoffice.views import funds
from tickwire.backoffice.views.account_incidents import AccountIncidentView
from tickwire.backoffice.views.articles import ArticleView
from tickwire.backoffice.views.audit_log import AuditLogView
from tickwire.backoffice.views.base import Console, ConsoleView
from tickwire.backoffice.views.candles import CandleView
from tickwire.backoffice.views.clients import ClientView
from tickwire.backoffice.views.documents import DocumentQueueView
from tickwire.backoffice.views.events import EventView
from tickwire.backoffice.views.feeds import FeedStatusView
from tickwire.backoffice.views.overview import OverviewView
from tickwire.backoffice.views.seminars import SeminarView
from tickwire.backoffice.views.session import SessionView

VIEWS_BY_CATEGORY: dict[str, list[type[ConsoleView]]] = {
    "Queues": [
        DocumentQueueView,
        funds.WithdrawalQueueView,
        funds.TransferQueueView,
        funds.DepositQueueView,
        funds.IncidentQueueView,
        AccountIncidentView,
    ],
    "Publishing": [ArticleView, EventView, CandleView, SeminarView, FeedStatusView],
    "Records": [ClientView, AuditLogView],
}

assets = Blueprint("backoffice", __name__, template_folder="templates", static_folder="static")


def init_back_office(app: Flask) -> None:
    configure_cookie(app)
    app.jinja_env.filters.update(FILTERS)
    app.jinja_env.globals["csrf_token"] = generate_csrf
    app.register_blueprint(assets, url_prefix=BASE_PATH)
    console = Console(app, "Tickwire", BASE_PATH, index_view=OverviewView(url=BASE_PATH))
    console.add_view(SessionView())
    for category, view_classes in VIEWS_BY_CATEGORY.items():
        console.add_views(*(view_class(category=category) for view_class in view_classes))
