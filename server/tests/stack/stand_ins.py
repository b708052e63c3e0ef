"""The outside services of a deployment, each behind a FaultProxy of its own."""

import random
import threading
from contextlib import closing
from datetime import timedelta

import requests
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from werkzeug.serving import make_server

from tests.stack.proxy import FaultProxy
from tests.support import find_free_port
from tickwire.core.database import get_utc_now
from tickwire.gateways.quote_source import Tick
from tickwire_dev.price_feed.fix_acceptor import FixAcceptor
from tickwire_dev.stand_ins import create_stand_in_app

TIMEOUT_SECONDS = 120
TICK_INTERVAL = timedelta(milliseconds=100)
HTTP_GATEWAYS = ("news", "calendar", "push", "payments", "platform")


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


class StandIns:
    """The venue quotes only EUR/USD, at `bid`. `cleanup` is the ExitStack that stops it all."""

    def __init__(self, environment, provider_symbols, cleanup):
        self.bid = 1.1
        self.url = environment.stand_in_url
        self.inbox = Inbox()

        app = create_stand_in_app(environment)
        http_server = make_server("127.0.0.1", environment.stand_in_port, app, threaded=True)
        threading.Thread(target=http_server.serve_forever, daemon=True).start()
        cleanup.callback(http_server.shutdown)

        smtp_server = Controller(
            self.inbox, "127.0.0.1", find_free_port(), ready_timeout=TIMEOUT_SECONDS
        )
        smtp_server.start()
        cleanup.callback(smtp_server.stop)

        tick_factories = dict.fromkeys(provider_symbols.values(), list)
        tick_factories[provider_symbols["EUR/USD"]] = self._generate_ticks
        venue = cleanup.enter_context(FixAcceptor(tick_factories))

        ports = dict.fromkeys(HTTP_GATEWAYS, environment.stand_in_port)
        ports |= {"mail": smtp_server.port, "quotes": venue.port}
        self.proxies = {
            name: cleanup.enter_context(closing(FaultProxy(port))) for name, port in ports.items()
        }

    def build_settings(self):
        urls = {name: proxy.url for name, proxy in self.proxies.items()}
        news_url, calendar_url = f"{urls['news']}/news/news", f"{urls['calendar']}/calendar"
        return {
            "fix_port": self.proxies["quotes"].port,
            "fix_heartbeat_seconds": 5,
            "smtp_port": self.proxies["mail"].port,
            "smtp_security": "none",
            "news_feeds": [{"source": "Wire", "url": news_url, "interval_seconds": 1}],
            "calendar_sources": [
                {
                    "name": "Calendar",
                    "url": f"{calendar_url}/events.json",
                    "interval_seconds": 1,
                    "min_interval_seconds": 1,
                }
            ],
            "push_relay_url": f"{urls['push']}/push-relay",
            "payment_provider_url": f"{urls['payments']}/payments/v1",
            "trading_platform_url": f"{urls['platform']}/trading-platform/v1",
        }

    def clear_faults(self):
        for proxy in self.proxies.values():
            proxy.clear_faults()

    def raise_bid(self):
        self.bid = round(self.bid + 0.01, 5)
        return self.bid

    def post(self, path, **options):
        options |= {"timeout": TIMEOUT_SECONDS, "allow_redirects": False}
        requests.post(self.url + path, **options).raise_for_status()

    def list_pushes(self, device_token):
        url = f"{self.url}/push-relay/pushes?token={device_token}"
        return requests.get(url, timeout=TIMEOUT_SECONDS).json()["items"]

    def _generate_ticks(self):
        while True:
            # The ask varies, because on a weekend the feed ignores a repeated price.
            ask = round(self.bid + random.randint(1, 20) / 100_000, 5)
            yield Tick("EUR/USD", get_utc_now() + TICK_INTERVAL, self.bid, ask)
