import uuid
from typing import Any

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.core.api.pagination import Page, create_page_schema
from tickwire.core.api.schemas import IdempotencyHeadersSchema
from tickwire.strategies import catalogue, service
from tickwire.strategies.models import Follow, Strategy
from tickwire.strategies.schemas import (
    FollowQuerySchema,
    FollowRequestSchema,
    FollowSchema,
    StrategyDetailSchema,
    StrategyQuerySchema,
    StrategySchema,
)

blueprint = PrivateBlueprint("strategies", __name__)


@blueprint.get("/strategies")
@blueprint.arguments(StrategyQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(StrategySchema))
def list_strategies(**query: Any) -> Page[Strategy]:
    """List strategies, first those that the user follows or is still unfollowing."""
    return catalogue.list_strategies(get_current_user().id, **query)


@blueprint.get("/strategies/<uuid:strategy_id>")
@blueprint.response(200, StrategyDetailSchema)
def get_strategy(strategy_id: uuid.UUID) -> Strategy:
    """Get a strategy with its full return curve."""
    return catalogue.get_strategy(get_current_user().id, strategy_id)


@blueprint.get("/follows")
@blueprint.arguments(FollowQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, create_page_schema(FollowSchema))
def list_follows(**query: Any) -> Page[Follow]:
    """List the user's follows, newest first."""
    return service.list_follows(get_current_user().id, **query)


@blueprint.post("/follows")
@blueprint.arguments(IdempotencyHeadersSchema, location="headers", as_kwargs=True)
@blueprint.arguments(FollowRequestSchema, as_kwargs=True)
@blueprint.response(201, FollowSchema)
def start_follow(idempotency_key: str, **body: Any) -> Follow:
    """Follow a strategy, and reserve the amount on the account."""
    request = service.FollowRequest(**body)
    return service.start_follow(get_current_user().id, idempotency_key, request)


@blueprint.delete("/follows/<uuid:follow_id>")
@blueprint.response(200, FollowSchema)
def stop_follow(follow_id: uuid.UUID) -> Follow:
    """Unfollow. The amount is released once the bridge has stopped copying."""
    return service.stop_follow(get_current_user().id, follow_id)
