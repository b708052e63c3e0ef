"""The routes, commands and tasks of every feature."""

from importlib import import_module

from tickwire.accounts import routes as accounts
from tickwire.alerts import routes as alerts
from tickwire.auth import routes as auth
from tickwire.backoffice.commands import staff_commands
from tickwire.broker import routes as broker
from tickwire.deletion import routes as deletion
from tickwire.documents import routes as documents
from tickwire.economic_calendar import routes as economic_calendar
from tickwire.economic_calendar.commands import calendar_commands
from tickwire.feed.commands import feed_commands
from tickwire.funds import routes as funds
from tickwire.market import routes as market
from tickwire.market.commands import candle_commands, instrument_commands
from tickwire.news import routes as news
from tickwire.news.commands import news_commands
from tickwire.notifications import routes as notifications
from tickwire.portfolios import routes as portfolios
from tickwire.profiles import routes as profiles
from tickwire.reactions import routes as reactions
from tickwire.realtime import routes as realtime
from tickwire.seminars import routes as seminars
from tickwire.strategies import routes as strategies

BLUEPRINTS = [
    auth.public_blueprint,
    auth.private_blueprint,
    broker.blueprint,
    market.blueprint,
    realtime.blueprint,
    news.public_blueprint,
    news.private_blueprint,
    economic_calendar.blueprint,
    reactions.blueprint,
    portfolios.blueprint,
    alerts.blueprint,
    notifications.blueprint,
    profiles.blueprint,
    documents.blueprint,
    accounts.public_blueprint,
    accounts.private_blueprint,
    funds.public_blueprint,
    funds.private_blueprint,
    strategies.blueprint,
    seminars.blueprint,
    deletion.blueprint,
]

COMMAND_GROUPS = [
    instrument_commands,
    candle_commands,
    feed_commands,
    news_commands,
    calendar_commands,
    staff_commands,
]

PACKAGES_WITH_TASKS = [
    "accounts",
    "alerts",
    "auth",
    "deletion",
    "documents",
    "economic_calendar",
    "funds",
    "news",
    "notifications",
    "strategies",
]


def register_tasks() -> None:
    for package in PACKAGES_WITH_TASKS:
        import_module(f"tickwire.{package}.tasks")
