"""Prometheus metrics.

An instance's own metrics are summed over its gunicorn workers. Those of the whole deployment
are read from PostgreSQL and Redis at each scrape, so every instance reports the same values.
"""

import math
import os
from collections.abc import Iterator
from typing import Any, cast

import sqlalchemy as sa
from prometheus_client import REGISTRY, CollectorRegistry, generate_latest
from prometheus_client.core import CounterMetricFamily, GaugeMetricFamily, Metric
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector

from tickwire.accounts.tasks import ACCOUNT_SWEEP, REFRESH_SWEEP
from tickwire.core.context import get_redis
from tickwire.core.database import db
from tickwire.core.sweeps import Sweep
from tickwire.funds.models import OPEN_STATUSES, Transaction
from tickwire.funds.tasks import (
    ACCOUNT_RECONCILIATION_SWEEP,
    PAYMENT_RECONCILIATION_SWEEP,
    SETTLEMENT_SWEEP,
)
from tickwire.funds.transitions import STATUS_BY_STAGE
from tickwire.gateways.quote_source import RejectionCause
from tickwire.notifications.delivery import MAIL_SWEEP, PUSH_SWEEP
from tickwire.notifications.models import Channel, Notification
from tickwire.operations.health import Health, check_health, get_age_seconds
from tickwire.price_feed.rejections import REJECTED_TICKS_KEY
from tickwire.strategies.tasks import FOLLOW_SWEEP
from tickwire.verification.storage import FILE_DELETION_SWEEP

OPEN_STAGES = [stage for stage, status in STATUS_BY_STAGE.items() if status in OPEN_STATUSES]
SWEEPS_BY_NAME: dict[str, Sweep[Any]] = {
    "accounts": ACCOUNT_SWEEP,
    "balances": REFRESH_SWEEP,
    "transactions": SETTLEMENT_SWEEP,
    "follows": FOLLOW_SWEEP,
    "pushes": PUSH_SWEEP,
    "mails": MAIL_SWEEP,
    "file_deletions": FILE_DELETION_SWEEP,
    "account_reconciliation": ACCOUNT_RECONCILIATION_SWEEP,
    "payment_reconciliation": PAYMENT_RECONCILIATION_SWEEP,
}


def get_age_value(age_seconds: float | None) -> float:
    """Return infinity for an unknown age, so one threshold covers a process that never ran."""
    return math.inf if age_seconds is None else age_seconds


def collect_health(health: Health) -> Iterator[Metric]:
    up = GaugeMetricFamily("tickwire_dependency_up", "1 if it is usable.", labels=["dependency"])
    up.add_metric(["postgresql"], health.postgresql == "up")
    up.add_metric(["redis"], health.redis == "up")
    yield up
    for name, description, age_seconds in (
        ("quote", "Age of the newest quote.", health.quote_age_seconds),
        ("feed", "Time since the price feed was alive.", health.feed_age_seconds),
        ("worker", "Time since a worker ran a task from beat.", health.worker_age_seconds),
    ):
        value = get_age_value(age_seconds)
        yield GaugeMetricFamily(f"tickwire_{name}_age_seconds", description, value)
    ages = GaugeMetricFamily(
        "tickwire_source_age_seconds", "Time since a successful poll.", labels=["kind", "name"]
    )
    for source in health.sources:
        ages.add_metric([source.kind, source.name], get_age_value(source.age_seconds))
    yield ages


def collect_rejected_ticks() -> Iterator[Metric]:
    counts = cast(dict[bytes, bytes], get_redis().hgetall(REJECTED_TICKS_KEY))
    metric = CounterMetricFamily("tickwire_rejected_ticks", "Rejected ticks.", labels=["cause"])
    for cause in RejectionCause:
        metric.add_metric([cause], int(counts.get(cause.encode(), 0)))
    yield metric


def collect_outbox() -> Iterator[Metric]:
    sizes = GaugeMetricFamily("tickwire_outbox_size", "Undelivered messages.", labels=["channel"])
    ages = GaugeMetricFamily(
        "tickwire_outbox_age_seconds", "Age of the oldest undelivered message.", labels=["channel"]
    )
    statement = sa.select(sa.func.count(), sa.func.min(Notification.created_at))
    for channel in Channel:
        size, oldest_time = db.session.execute(statement.filter_by(channel=channel)).one()
        sizes.add_metric([channel], size)
        ages.add_metric([channel], get_age_seconds(oldest_time) or 0)
    yield from (sizes, ages)


def collect_backlogs() -> Iterator[Metric]:
    sizes = GaugeMetricFamily("tickwire_backlog_size", "Rows that are due.", labels=["sweep"])
    ages = GaugeMetricFamily(
        "tickwire_backlog_age_seconds", "Time since the oldest row became due.", labels=["sweep"]
    )
    for name, sweep in SWEEPS_BY_NAME.items():
        backlog = sweep.measure_backlog()
        sizes.add_metric([name], backlog.row_count)
        ages.add_metric([name], get_age_seconds(backlog.oldest_due_at) or 0)
    yield from (sizes, ages)


def collect_open_transactions() -> Iterator[Metric]:
    statement = sa.select(Transaction.stage, sa.func.count()).group_by(Transaction.stage)
    counts = dict(db.session.execute(statement.where(Transaction.stage.in_(OPEN_STAGES))).all())
    metric = GaugeMetricFamily("tickwire_open_transactions", "By stage.", labels=["stage"])
    for stage in OPEN_STAGES:
        metric.add_metric([stage], counts.get(stage, 0))
    yield metric


class DeploymentCollector(Collector):
    def collect(self) -> Iterator[Metric]:
        health = check_health()
        yield from collect_health(health)
        if health.redis == "up":
            yield from collect_rejected_ticks()
        if health.postgresql == "up":
            yield from collect_outbox()
            yield from collect_backlogs()
            yield from collect_open_transactions()


def render_metrics() -> bytes:
    registry = CollectorRegistry()
    registry.register(DeploymentCollector())
    # tickwire.gunicorn_config sets the variable.
    is_multiprocess = "PROMETHEUS_MULTIPROC_DIR" in os.environ
    registry.register(MultiProcessCollector(None) if is_multiprocess else REGISTRY)
    return generate_latest(registry)
