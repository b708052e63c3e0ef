import uuid
from typing import Any

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.core.api.pagination import Page, PageQuerySchema
from tickwire.portfolios import service
from tickwire.portfolios.models import Portfolio
from tickwire.portfolios.schemas import (
    PortfolioCreationSchema,
    PortfolioOrderSchema,
    PortfolioPageSchema,
    PortfolioSchema,
    PortfolioSymbolSchema,
    PortfolioUpdateSchema,
)

blueprint = PrivateBlueprint("portfolios", __name__)


@blueprint.get("/portfolios")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PortfolioPageSchema)
def list_portfolios(limit: int, cursor: str | None) -> Page[Portfolio]:
    """List the user's portfolios in their order."""
    return service.list_portfolios(get_current_user().id, limit, cursor)


@blueprint.post("/portfolios")
@blueprint.arguments(PortfolioCreationSchema, as_kwargs=True)
@blueprint.response(201, PortfolioSchema)
def create_portfolio(name: str, symbols: list[str]) -> Portfolio:
    """Create a portfolio after the existing ones."""
    return service.create_portfolio(get_current_user().id, name, symbols)


@blueprint.put("/portfolios/order")
@blueprint.arguments(PortfolioOrderSchema, as_kwargs=True)
@blueprint.response(200, PortfolioPageSchema)
def reorder_portfolios(ids: list[uuid.UUID]) -> Page[Portfolio]:
    """Put the portfolios in the order of `ids`."""
    return Page(service.reorder_portfolios(get_current_user().id, ids))


@blueprint.patch("/portfolios/<uuid:portfolio_id>")
@blueprint.arguments(PortfolioUpdateSchema, as_kwargs=True)
@blueprint.response(200, PortfolioSchema)
def update_portfolio(portfolio_id: uuid.UUID, **changes: Any) -> Portfolio:
    """Rename a portfolio, or replace its symbols."""
    return service.update_portfolio(get_current_user().id, portfolio_id, **changes)


@blueprint.delete("/portfolios/<uuid:portfolio_id>")
@blueprint.response(204)
def delete_portfolio(portfolio_id: uuid.UUID) -> None:
    """Delete a portfolio."""
    service.delete_portfolio(get_current_user().id, portfolio_id)


@blueprint.post("/portfolios/<uuid:portfolio_id>/symbols")
@blueprint.arguments(PortfolioSymbolSchema, as_kwargs=True)
@blueprint.response(200, PortfolioSchema)
def add_symbol(portfolio_id: uuid.UUID, symbol: str) -> Portfolio:
    """Append a symbol, unless the portfolio already holds it."""
    return service.add_symbol(get_current_user().id, portfolio_id, symbol)


@blueprint.delete("/portfolios/<uuid:portfolio_id>/symbols")
@blueprint.arguments(PortfolioSymbolSchema, location="query", as_kwargs=True)
@blueprint.response(200, PortfolioSchema)
def remove_symbol(portfolio_id: uuid.UUID, symbol: str) -> Portfolio:
    """Remove a symbol, if the portfolio holds it."""
    return service.remove_symbol(get_current_user().id, portfolio_id, symbol)
