"""Stores the strategies that the bridge lists, and lists them for a user."""

import uuid
from collections.abc import Sequence
from dataclasses import asdict
from enum import StrEnum
from typing import Any, cast

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import with_expression

from tickwire.accounts.models import AccountType, TradingAccount
from tickwire.core.api.pagination import Page, SortColumns, fetch_page
from tickwire.core.database import atomic, db
from tickwire.core.errors import NotFoundError
from tickwire.gateways.trading_platform import StrategyListing
from tickwire.strategies.models import CopyState, Follow, FollowStatus, Strategy
from tickwire.strategies.performance import compute_performance


class SortOrder(StrEnum):
    RETURN = "return"
    RISK = "risk"
    FOLLOWERS = "followers"


def build_row(listing: StrategyListing) -> dict[str, Any]:
    return {
        "external_id": listing.id,
        "manager_alias": listing.manager_alias,
        "description": listing.description,
        "risk": listing.risk,
        "min_invest": listing.min_invest,
        "external_follower_count": listing.external_follower_count,
        "is_listed": True,
        **asdict(compute_performance(listing.daily_returns)),
    }


@atomic()
def store_listings(listings: Sequence[StrategyListing]) -> None:
    """Replace the catalogue. A strategy that `listings` omits takes no new followers."""
    rows_by_id = {listing.id: build_row(listing) for listing in listings}
    if rows := list(rows_by_id.values()):
        statement = insert(Strategy)
        changes = {name: statement.excluded[name] for name in rows[0] if name != "external_id"}
        db.session.execute(
            statement.on_conflict_do_update(index_elements=[Strategy.external_id], set_=changes),
            rows,
        )
    db.session.execute(
        sa.update(Strategy).where(Strategy.external_id.not_in(rows_by_id)).values(is_listed=False)
    )


COUNT_FOLLOWERS = (
    sa.select(sa.func.count().label("follower_count"))
    .join_from(Follow, TradingAccount, TradingAccount.id == Follow.account_id)
    .where(Follow.status == FollowStatus.ACTIVE, TradingAccount.type == AccountType.LIVE)
)
# Counted only for the strategies that a query returns.
FOLLOWER_COUNT = Strategy.external_follower_count + (
    COUNT_FOLLOWERS.where(Follow.strategy_id == Strategy.id).scalar_subquery()
)
# Sorting needs every strategy's count, which takes one pass. Other orders skip this join.
ALL_COUNTS = COUNT_FOLLOWERS.add_columns(Follow.strategy_id).group_by(Follow.strategy_id).subquery()
# Lists run in descending order, so the risk is negated to put the lowest first.
SORT_VALUES: dict[SortOrder, sa.SQLColumnExpression[Any]] = {
    SortOrder.RETURN: Strategy.return_pct,
    SortOrder.RISK: -Strategy.risk,
    SortOrder.FOLLOWERS: Strategy.external_follower_count
    + sa.func.coalesce(ALL_COUNTS.c.follower_count, 0),
}


def build_has_follow(user_id: uuid.UUID, condition: sa.ColumnElement[bool]) -> sa.Exists:
    return sa.exists().where(
        Follow.strategy_id == Strategy.id, Follow.user_id == user_id, condition
    )


def select_strategies(user_id: uuid.UUID) -> sa.Select[Strategy]:
    is_followed = build_has_follow(user_id, Follow.status == FollowStatus.ACTIVE)
    is_stopping = build_has_follow(user_id, Follow.copy_state == CopyState.STOPPING)
    return sa.select(Strategy).options(
        with_expression(Strategy.followers, FOLLOWER_COUNT),
        with_expression(Strategy.is_followed, is_followed),
        with_expression(Strategy.is_stopping, is_stopping),
    )


def list_strategies(
    user_id: uuid.UUID, *, sort: SortOrder, limit: int, cursor: str | None
) -> Page[Strategy]:
    """List first the strategies that reserve money of the user, even if they are unlisted."""
    has_reservation = build_has_follow(user_id, Follow.copy_state != CopyState.STOPPED)
    sort_value: sa.Cast[float] = sa.cast(SORT_VALUES[sort], sa.Double())
    statement = (
        select_strategies(user_id)
        .outerjoin(ALL_COUNTS, ALL_COUNTS.c.strategy_id == Strategy.id)
        .where(Strategy.is_listed | has_reservation)
        .options(
            with_expression(Strategy.has_reservation, has_reservation),
            with_expression(Strategy.sort_value, sort_value),
        )
    )
    sort_columns = [
        has_reservation.label("has_reservation"),
        sort_value.label("sort_value"),
        Strategy.id,
    ]
    return fetch_page(
        statement, cast(SortColumns, sort_columns), limit=limit, cursor=cursor, descending=True
    )


def get_strategy(user_id: uuid.UUID, strategy_id: uuid.UUID) -> Strategy:
    strategy = db.session.scalar(select_strategies(user_id).where(Strategy.id == strategy_id))
    if strategy is None:
        raise NotFoundError("Strategy", strategy_id)
    return strategy
