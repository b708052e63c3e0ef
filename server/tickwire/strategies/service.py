"""Following and unfollowing a strategy."""

import uuid
from dataclasses import dataclass
from decimal import Decimal
from http import HTTPStatus

import sqlalchemy as sa

from tickwire.accounts.balances import get_active_account, reserve_amount
from tickwire.accounts.limits import AmountLimits
from tickwire.accounts.records import get_own_record
from tickwire.auth.models import SubmittedResource
from tickwire.auth.service import lock_user
from tickwire.auth.submissions import create_once
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import atomic, db
from tickwire.core.errors import RefusalError
from tickwire.strategies.catalogue import get_strategy
from tickwire.strategies.copying import set_copy_state
from tickwire.strategies.models import CopyState, Follow, FollowStatus


@dataclass(frozen=True)
class FollowRequest:
    strategy_id: uuid.UUID
    account_id: uuid.UUID
    amount: Decimal


def add_follow(user_id: uuid.UUID, request: FollowRequest) -> Follow:
    strategy = get_strategy(user_id, request.strategy_id)
    if strategy.is_followed:
        raise RefusalError(
            "already_following",
            f"Strategy {strategy.id} is already followed.",
            status=HTTPStatus.CONFLICT,
        )
    if not strategy.is_listed:
        raise RefusalError("strategy_closed", f"Strategy {strategy.id} takes no new followers.")
    account = get_active_account(user_id, request.account_id)
    AmountLimits(strategy.min_invest).check_amount(request.amount, account.currency)
    follow = Follow(
        id=uuid.uuid4(),
        user_id=user_id,
        strategy=strategy,
        account=account,
        amount=request.amount,
    )
    reserve_amount(account, follow.id, request.amount)
    set_copy_state(follow, CopyState.STARTING)
    db.session.add(follow)
    return follow


def start_follow(user_id: uuid.UUID, idempotency_key: str, request: FollowRequest) -> Follow:
    follow_id = create_once(
        user_id,
        SubmittedResource.FOLLOWS,
        idempotency_key,
        request,
        lambda: add_follow(user_id, request).id,
    )
    return get_own_record(Follow, user_id, follow_id)


@atomic()
def stop_follow(user_id: uuid.UUID, follow_id: uuid.UUID) -> Follow:
    lock_user(user_id)
    follow = get_own_record(Follow, user_id, follow_id)
    if follow.status == FollowStatus.ACTIVE:
        set_copy_state(follow, CopyState.STOPPING)
    return follow


def list_follows(
    user_id: uuid.UUID, *, limit: int, cursor: str | None, **filters: uuid.UUID | FollowStatus
) -> Page[Follow]:
    statement = sa.select(Follow).filter_by(user_id=user_id, **filters)
    sort_columns = [Follow.created_at, Follow.id]
    return fetch_page(statement, sort_columns, limit=limit, cursor=cursor, descending=True)
