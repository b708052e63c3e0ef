from flask import Response

from tickwire.core.api.shared_replies import SharedBlueprint
from tickwire.overview import schemas, service
from tickwire.overview.strength import Period

blueprint = SharedBlueprint("overview", __name__)


@blueprint.get("/currency-strength")
@blueprint.arguments(schemas.StrengthQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, schemas.CurrencyStrengthPageSchema)
def get_currency_strength(period: Period) -> Response:
    """List the major currencies, strongest first. One without prices is omitted."""
    return Response(service.get_strength_body(period), mimetype="application/json")


@blueprint.get("/day-ranges")
@blueprint.response(200, schemas.DayRangePageSchema)
def get_day_ranges() -> Response:
    """List the day's range of each instrument that has one, in catalogue order."""
    return Response(service.get_day_ranges_body(), mimetype="application/json")


@blueprint.get("/policy-rates")
@blueprint.response(200, schemas.PolicyRatePageSchema)
def get_policy_rates() -> Response:
    """List the rate, last change and next meeting of each major currency's central bank."""
    return Response(service.get_policy_rates_body(), mimetype="application/json")


@blueprint.get("/trading-sessions")
@blueprint.response(200, schemas.TradingSessionPageSchema)
def get_trading_sessions() -> Response:
    """List the open sessions and those of the next seven days, by opening time."""
    return Response(service.get_sessions_body(), mimetype="application/json")
