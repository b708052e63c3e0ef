from flask.cli import AppGroup

instrument_commands = AppGroup("instruments")
candle_commands = AppGroup("candles")
