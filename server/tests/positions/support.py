from tests.funds.support import run_sweeps
from tickwire.core.database import get_utc_now
from tickwire.market.quote_cache import store_quotes
from tickwire_dev.trading_platform.positions import Order, create_holding


def store_quote(symbol="EUR/USD", bid=1.1, ask=1.1001):
    time = get_utc_now().isoformat()
    store_quotes([{"symbol": symbol, "bid": bid, "ask": ask, "changePct": 0, "ts": time}])


def open_position(trader, side="buy", lots="0.50", symbol="EUR/USD", **options):
    """Open a position on the stand-in, read it from there, and return its id."""
    holding = create_holding(Order(symbol=symbol, side=side, lots=lots, **options))
    trader.bridge.open_position(trader.account_id, holding)
    run_sweeps()
    return holding.position.id


def get_positions(trader):
    return trader.get(f"/accounts/{trader.account_id}/positions").json


def get_exposure(trader, event):
    return trader.get(f"/accounts/{trader.account_id}/exposure?eventId={event.id}").json
