from pathlib import Path

from tickwire.market.candles import list_latest_candles

INPUT_DIRECTORY = Path(__file__).parent / "inputs"


def list_candles(frame, symbol="EUR/USD"):
    return list_latest_candles([symbol], [frame], 100_000)


def list_prices(frame, symbol="EUR/USD"):
    """Return the open, high, low and close of each stored candle."""
    return [candle[3:] for candle in list_candles(frame, symbol)]
