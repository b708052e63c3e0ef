"""Portfolios. Every write locks the user first, so the limits hold under concurrent requests."""

import unicodedata
import uuid
from collections.abc import Sequence
from http import HTTPStatus

import sqlalchemy as sa

from tickwire.auth.service import lock_user
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import atomic, db
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.market.instruments import get_instrument, list_instruments
from tickwire.portfolios.models import MAX_NAME_LENGTH, MAX_SYMBOL_COUNT, Portfolio
from tickwire.realtime.bus import publish_user_change

MAX_PORTFOLIO_COUNT = 50


def select_portfolios(user_id: uuid.UUID) -> sa.Select[Portfolio]:
    return sa.select(Portfolio).where(Portfolio.user_id == user_id)


def list_portfolios(user_id: uuid.UUID, limit: int, cursor: str | None) -> Page[Portfolio]:
    sort_columns = [Portfolio.position, Portfolio.id]
    return fetch_page(select_portfolios(user_id), sort_columns, limit=limit, cursor=cursor)


def lock_portfolios(user_id: uuid.UUID) -> Sequence[Portfolio]:
    lock_user(user_id)
    statement = select_portfolios(user_id).order_by(Portfolio.position)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def find_portfolio(portfolios: Sequence[Portfolio], portfolio_id: uuid.UUID) -> Portfolio:
    for portfolio in portfolios:
        if portfolio.id == portfolio_id:
            return portfolio
    raise NotFoundError("Portfolio", portfolio_id)


def publish_change(user_id: uuid.UUID) -> None:
    # The standing reminder covers the portfolios' currencies, so its schedule changes too.
    publish_user_change(user_id, "portfolios", "alerts")


def set_name(portfolio: Portfolio, name: str, portfolios: Sequence[Portfolio]) -> None:
    name = " ".join(unicodedata.normalize("NFC", name).split())
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise RefusalError(
            "invalid_portfolio_name",
            f"name must have 1 to {MAX_NAME_LENGTH} characters.",
            details={"limit": MAX_NAME_LENGTH},
        )
    name_key = unicodedata.normalize("NFKC", name).casefold()
    if any(other.name_key == name_key for other in portfolios if other is not portfolio):
        raise RefusalError(
            "duplicate_portfolio_name",
            f"Another portfolio has the name {name!r}.",
            status=HTTPStatus.CONFLICT,
            details={"name": name},
        )
    portfolio.name, portfolio.name_key = name, name_key


def set_symbols(portfolio: Portfolio, symbols: Sequence[str]) -> None:
    """Set the symbols. One that has left the catalogue may stay, but cannot be added."""
    unique_symbols = list(dict.fromkeys(symbols))
    if len(unique_symbols) > MAX_SYMBOL_COUNT:
        raise RefusalError(
            "too_many_symbols",
            f"A portfolio holds at most {MAX_SYMBOL_COUNT} symbols.",
            details={"limit": MAX_SYMBOL_COUNT},
        )
    allowed_symbols = {*portfolio.symbols, *(item.symbol for item in list_instruments())}
    portfolio.symbols = [
        symbol if symbol in allowed_symbols else get_instrument(symbol).symbol
        for symbol in unique_symbols
    ]


@atomic()
def create_portfolio(user_id: uuid.UUID, name: str, symbols: Sequence[str] = ()) -> Portfolio:
    portfolios = lock_portfolios(user_id)
    if len(portfolios) >= MAX_PORTFOLIO_COUNT:
        raise RefusalError(
            "too_many_portfolios",
            f"A user has at most {MAX_PORTFOLIO_COUNT} portfolios.",
            details={"limit": MAX_PORTFOLIO_COUNT},
        )
    position = portfolios[-1].position + 1 if portfolios else 0
    portfolio = Portfolio(user_id=user_id, position=position, symbols=[])
    set_name(portfolio, name, portfolios)
    set_symbols(portfolio, symbols)
    db.session.add(portfolio)
    publish_change(user_id)
    return portfolio


@atomic()
def update_portfolio(
    user_id: uuid.UUID,
    portfolio_id: uuid.UUID,
    name: str | None = None,
    symbols: Sequence[str] | None = None,
) -> Portfolio:
    portfolios = lock_portfolios(user_id)
    portfolio = find_portfolio(portfolios, portfolio_id)
    if name is not None:
        set_name(portfolio, name, portfolios)
    if symbols is not None:
        set_symbols(portfolio, symbols)
    publish_change(user_id)
    return portfolio


@atomic()
def reorder_portfolios(user_id: uuid.UUID, ids: Sequence[uuid.UUID]) -> list[Portfolio]:
    """Order the portfolios by `ids`. Omitted ones, as from another device, go last."""
    portfolios = lock_portfolios(user_id)
    listed_portfolios = [find_portfolio(portfolios, portfolio_id) for portfolio_id in ids]
    ordered_portfolios = list(dict.fromkeys([*listed_portfolios, *portfolios]))
    for position, portfolio in enumerate(ordered_portfolios):
        portfolio.position = position
    publish_change(user_id)
    return ordered_portfolios


@atomic()
def delete_portfolio(user_id: uuid.UUID, portfolio_id: uuid.UUID) -> None:
    db.session.delete(find_portfolio(lock_portfolios(user_id), portfolio_id))
    publish_change(user_id)


@atomic()
def add_symbol(user_id: uuid.UUID, portfolio_id: uuid.UUID, symbol: str) -> Portfolio:
    portfolio = find_portfolio(lock_portfolios(user_id), portfolio_id)
    set_symbols(portfolio, [*portfolio.symbols, symbol])
    publish_change(user_id)
    return portfolio


@atomic()
def remove_symbol(user_id: uuid.UUID, portfolio_id: uuid.UUID, symbol: str) -> Portfolio:
    portfolio = find_portfolio(lock_portfolios(user_id), portfolio_id)
    portfolio.symbols = [other for other in portfolio.symbols if other != symbol]
    publish_change(user_id)
    return portfolio
