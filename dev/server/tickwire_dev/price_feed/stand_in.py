"""Lets end-to-end tests and demos move the simulated market."""

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, Field, ValidationError
from redis import Redis

from tickwire_dev.environment import DevEnvironment
from tickwire_dev.price_feed.market_moves import MarketMove, request_move

MAX_PIPS = 100_000


class MoveRequest(BaseModel):
    symbol: str = Field(pattern=r"^[A-Z]{3}/[A-Z]{3}$")
    pips: float = Field(ge=-MAX_PIPS, le=MAX_PIPS)


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    blueprint = Blueprint("price_feed", __name__)
    redis = Redis.from_url(environment.redis_url)

    @blueprint.post("/market/move")
    def move_market() -> ResponseReturnValue:
        try:
            body = MoveRequest.model_validate_json(request.get_data())
        except ValidationError as error:
            return {"message": str(error)}, 422
        request_move(redis, MarketMove(body.symbol, body.pips))
        return {}, 202

    return blueprint
