import signal
import threading

from flask.cli import AppGroup

from tickwire.gateways.container import get_gateways
from tickwire.price_feed.process import FeedProcess

feed_commands = AppGroup("feed", help="The price feed.")


@feed_commands.command("run")
def run_feed() -> None:
    """Run the price feed, or stand by while another one is active."""
    stop_event = threading.Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: stop_event.set())
    FeedProcess(get_gateways().quote_source, stop_event).run()
