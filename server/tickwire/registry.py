"""The routes, commands and tasks of every feature."""

from tickwire.accounts import routes as accounts
from tickwire.accounts import tasks as accounts_tasks
from tickwire.alerts import routes as alerts
from tickwire.alerts import tasks as alerts_tasks
from tickwire.auth import routes as auth
from tickwire.auth import tasks as auth_tasks
from tickwire.backoffice.commands import staff_commands
from tickwire.broker import routes as broker
from tickwire.deletion import routes as deletion
from tickwire.deletion import tasks as deletion_tasks
from tickwire.economic_calendar import routes as economic_calendar
from tickwire.economic_calendar import tasks as economic_calendar_tasks
from tickwire.economic_calendar.commands import calendar_commands
from tickwire.funds import routes as funds
from tickwire.funds import tasks as funds_tasks
from tickwire.market import routes as market
from tickwire.market.commands import candle_commands, instrument_commands
from tickwire.news import routes as news
from tickwire.news import tasks as news_tasks
from tickwire.news.commands import news_commands
from tickwire.notifications import routes as notifications
from tickwire.notifications import tasks as notifications_tasks
from tickwire.operations import tasks as operations_tasks
from tickwire.overview import routes as overview
from tickwire.portfolios import routes as portfolios
from tickwire.positions import routes as positions
from tickwire.price_feed.commands import feed_commands
from tickwire.reactions import routes as reactions
from tickwire.realtime import routes as realtime
from tickwire.seminars import routes as seminars
from tickwire.strategies import routes as strategies
from tickwire.strategies import tasks as strategies_tasks
from tickwire.verification import document_routes as documents
from tickwire.verification import profile_routes as profiles
from tickwire.verification import tasks as verification_tasks
from tickwire.verification.commands import document_commands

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
    overview.blueprint,
    portfolios.blueprint,
    alerts.blueprint,
    notifications.blueprint,
    profiles.blueprint,
    documents.blueprint,
    accounts.public_blueprint,
    accounts.private_blueprint,
    positions.blueprint,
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
    document_commands,
    staff_commands,
]

TASKS = [
    *accounts_tasks.TASKS,
    *alerts_tasks.TASKS,
    *auth_tasks.TASKS,
    *deletion_tasks.TASKS,
    *economic_calendar_tasks.TASKS,
    *funds_tasks.TASKS,
    *news_tasks.TASKS,
    *notifications_tasks.TASKS,
    *operations_tasks.TASKS,
    *strategies_tasks.TASKS,
    *verification_tasks.TASKS,
]
