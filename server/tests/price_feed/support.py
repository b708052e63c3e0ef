"""Helpers for the tests of the feed and of the FIX client."""

import os
import queue
import subprocess
import sys
import threading
from contextlib import closing, contextmanager
from datetime import datetime

import sqlalchemy as sa

from tests.support import wait_until
from tickwire.alerts.models import Alert
from tickwire.core.context import get_redis
from tickwire.core.database import db
from tickwire.gateways.fix.codec import FrameSplitter, decode_message, encode_message
from tickwire.gateways.fix.quote_source import FixQuoteSource
from tickwire.gateways.fix.session import FixSession
from tickwire.gateways.fix.settings import FixSettings
from tickwire.gateways.quote_source import Tick, TickBatch
from tickwire.market.models import Candle, LastQuote, MinuteSpread
from tickwire.market.quote_cache import get_quotes
from tickwire.price_feed.process import FeedProcess
from tickwire.price_feed.service import PriceFeed
from tickwire.price_feed.storage import save_updates
from tickwire_dev.price_feed.settings import FIX_SETTINGS

SENDING_TIME = "20260309-12:30:00.250"


def create_tick(time, bid, ask=None, symbol="EUR/USD"):
    """`time` is in UTC; a time of day alone is on Monday, 9 March 2026."""
    text = time if "-" in time else f"2026-03-09 {time}"
    ask = bid + 0.0001 if ask is None else ask
    return Tick(symbol, datetime.fromisoformat(f"{text}Z"), float(bid), float(ask))


def start_feed():
    feed = PriceFeed(simulated=False)
    feed.load_state()
    return feed


def flush_ticks(feed, *ticks):
    feed.process_batch(TickBatch(ticks))
    feed.publish_changes()
    feed.save_state()


def save_open_minute(feed, *ticks):
    """Process `ticks` and save them as the running feed does at the time of the last one."""
    feed.process_batch(TickBatch(ticks))
    save_updates(feed.collect_updates(ticks[-1].time))
    feed.mark_saved()


def list_spreads():
    statement = sa.select(MinuteSpread.t, MinuteSpread.mean, MinuteSpread.peak)
    return db.session.execute(statement.order_by(MinuteSpread.t)).all()


def get_rejection_counts():
    counts = get_redis().hgetall("feed:rejected_ticks")
    return {cause.decode(): int(count) for cause, count in counts.items()}


def list_candles(frame, symbol="EUR/USD"):
    """Return (t, o, h, l, c) of each stored candle, oldest first."""
    columns = sa.select(Candle.t, Candle.o, Candle.h, Candle.l, Candle.c)
    statement = columns.filter_by(symbol=symbol, frame=frame).order_by(Candle.t)
    with db.engine.connect() as connection:
        return [tuple(row) for row in connection.execute(statement)]


def get_saved_time():
    """Return the time of the last saved tick of EUR/USD."""
    with db.engine.connect() as connection:
        return connection.scalar(sa.select(LastQuote.ts).filter_by(symbol="EUR/USD"))


def get_cached_quote(symbol="EUR/USD"):
    return next(iter(get_quotes([symbol])), {})


def add_alert(user, symbol, condition, price):
    alert = Alert(user_id=user.id, type="price", symbol=symbol, condition=condition, price=price)
    db.session.add(alert)
    db.session.commit()
    return alert


class QueueQuoteSource:
    """Delivers the ticks that a test sends, and records each subscription."""

    simulated = False

    def __init__(self):
        self.subscriptions = []
        self._batches = queue.Queue()

    def send_ticks(self, *ticks):
        """Return once the feed has processed `ticks`."""
        self._batches.put(TickBatch(ticks))
        self._batches.put(TickBatch())
        wait_until(self._batches.empty)

    def stream_ticks(self, provider_symbols):
        self.subscriptions.append(provider_symbols)
        while True:
            try:
                yield self._batches.get(timeout=0.02)
            except queue.Empty:
                yield TickBatch()


@contextmanager
def run_feed_thread(app, source):
    stop_event = threading.Event()

    def run_process():
        with app.app_context():
            FeedProcess(source, stop_event).run()

    thread = threading.Thread(target=run_process)
    thread.start()
    try:
        yield source
    finally:
        stop_event.set()
        thread.join()


def build_process_variables(environment):
    """Return the environment variables with which a child process runs on `environment`."""
    return {
        **os.environ,
        **{f"DEV_{name.upper()}": str(value) for name, value in environment},
        "DATABASE_URL": environment.database_url,
        "REDIS_URL": environment.redis_url,
        "PYTHONPATH": os.pathsep.join(sys.path),
    }


@contextmanager
def run_feed_command(environment):
    variables = build_process_variables(environment)
    command = [sys.executable, "-m", "flask", "--app=tickwire_dev.entry", "feed", "run"]
    with subprocess.Popen(command, env=variables, stderr=subprocess.PIPE, bufsize=0) as child:
        try:
            yield child
        finally:
            child.kill()


def create_fix_settings(**overrides):
    return FixSettings(**FIX_SETTINGS | overrides)


@contextmanager
def open_fix_stream(acceptor, symbols=("EUR/USD",), **overrides):
    """Ticks keep the times that `acceptor` gives their entries."""
    settings = create_fix_settings(fix_port=acceptor.port, fix_tick_time="entry", **overrides)
    with closing(
        FixQuoteSource(settings).stream_ticks({name: name for name in symbols})
    ) as batches:
        yield batches


def parse_fields(text):
    return [tuple(field.split("=", 1)) for field in text.split("|") if field]


class ScriptedVenue:
    """The other side of a FixSession, without a socket. Fields are written as `35=0|112=a`."""

    def __init__(self, provider_symbols=None, **overrides):
        provider_symbols = provider_symbols or {"EUR/USD": "EURUSD", "USD/JPY": "USDJPY"}
        self.session = FixSession(create_fix_settings(**overrides), provider_symbols, now=0)
        self.next_number = 1
        self.now = 0

    def log_on(self):
        self.send_message("35=A|98=0|108=30")
        self.pop_replies()
        return self

    def encode_text(self, text):
        (_, message_type), *fields = parse_fields(text)
        header = {"34": self.next_number, "52": SENDING_TIME}
        header |= {tag: value for tag, value in fields if tag in header}
        self.next_number += 1
        body = [field for field in fields if field[0] not in header]
        return encode_message(message_type, [*header.items(), *body])

    def send_message(self, text):
        return self.send_bytes(self.encode_text(text))

    def send_bytes(self, data):
        return self.session.process_input(data, self.now)

    def advance_clock(self, seconds):
        self.now += seconds
        return self.send_bytes(b"")

    def pop_replies(self):
        frames = FrameSplitter().split_frames(self.session.pop_output())
        return [decode_message(frame).values for frame in frames]

    def pop_reply_values(self, *tags):
        return [tuple(reply.get(tag) for tag in tags) for reply in self.pop_replies()]


def get_prices(batch):
    return [(tick.symbol, tick.bid, tick.ask) for tick in batch.ticks]


def get_causes(batch):
    return [rejection.cause for rejection in batch.rejections]
