from datetime import timedelta

import pytest
import sqlalchemy as sa
import time_machine
from pydantic import SecretStr

from tests.alerts.support import store_bid
from tests.funds.support import post_with_key
from tests.notifications.support import queue_notifications
from tests.populated_client import DEMO_TERMS
from tickwire.accounts.synchronization import IDLE_REFRESH_INTERVAL
from tickwire.core.context import get_settings
from tickwire.core.database import Model, db, get_utc_now
from tickwire.core.heartbeats import store_heartbeat
from tickwire.core.sweeps import SweptModel
from tickwire.notifications.models import Channel
from tickwire.operations.metrics import SWEEPS_BY_NAME
from tickwire.settings import Settings
from tickwire.sources.models import SourceStatus

TOKEN = "a-metrics-token-of-32-characters"


@pytest.fixture
def http_client(app):
    return app.test_client()


@pytest.fixture
def read_metrics(http_client, monkeypatch):
    monkeypatch.setattr(get_settings(Settings), "metrics_token", SecretStr(TOKEN))
    return lambda token=TOKEN: http_client.get(
        "/metrics", headers={"Authorization": f"Bearer {token}"}
    )


def test_instance_is_ready_before_any_feed_has_run(http_client):
    response = http_client.get("/ready")

    assert response.status_code == 200
    assert (response.json["quoteAgeSeconds"], response.json["feedAgeSeconds"]) == (None, None)
    assert {source["ageSeconds"] for source in response.json["sources"]} == {None}


def test_readiness_reports_the_ages_of_the_newest_quote_and_of_the_feed(http_client):
    with time_machine.travel(get_utc_now(), tick=False) as clock:
        store_bid(1.3, "GBP/USD")
        clock.shift(timedelta(seconds=60))
        store_bid(1.1)
        clock.shift(timedelta(seconds=20))
        store_heartbeat("feed")
        clock.shift(timedelta(seconds=10))

        report = http_client.get("/ready").json

    assert (report["quoteAgeSeconds"], report["feedAgeSeconds"]) == (30, 10)


@pytest.mark.parametrize(("revision", "expected_status"), [("0001", 503), ("later", 200)])
def test_instance_is_not_ready_until_its_migrations_have_run(
    http_client, revision, expected_status
):
    """The request shares this test's session, whose change it rolls back."""
    update = sa.text("UPDATE alembic_version SET version_num = :revision")
    db.session.execute(update, {"revision": revision})

    assert http_client.get("/ready").status_code == expected_status


def test_metrics_do_not_exist_without_a_configured_token(http_client):
    assert http_client.get("/metrics", headers={"Authorization": "Bearer "}).status_code == 404


@pytest.mark.parametrize("token", ["", "wrong", "é"])
def test_metrics_need_the_token(read_metrics, token):
    assert read_metrics(token).status_code == 404


def test_metrics_show_the_outbox(read_metrics, client):
    queue_notifications(client, Channel.MAIL)

    assert 'tickwire_outbox_size{channel="mail"} 1.0' in read_metrics().text


def get_backlog(response, sweep_name):
    values = dict(line.rsplit(" ", 1) for line in response.text.splitlines())
    label = f'{{sweep="{sweep_name}"}}'
    return [float(values[f"tickwire_backlog_{name}{label}"]) for name in ("size", "age_seconds")]


def test_metrics_show_the_count_and_age_of_due_rows(read_metrics, client):
    now = get_utc_now()
    with time_machine.travel(now, tick=False) as clock:
        post_with_key(client, "/accounts", DEMO_TERMS)
        clock.shift(IDLE_REFRESH_INTERVAL + timedelta(seconds=90))

        response = read_metrics()

    assert get_backlog(response, "balances") == [1, 90]
    assert get_backlog(response, "accounts") == [0, 0]


def test_every_swept_table_has_a_backlog_metric(app):
    models = {mapper.class_ for mapper in Model.registry.mappers}
    measured_models = {sweep.model for sweep in SWEEPS_BY_NAME.values()}

    # Sources have `source_age_seconds` instead.
    assert {model for model in models if issubclass(model, SweptModel)} - measured_models == {
        SourceStatus
    }


def test_feed_that_never_ran_has_an_infinite_age(read_metrics):
    assert "tickwire_feed_age_seconds +Inf" in read_metrics().text


def test_unknown_paths_and_methods_share_one_time_series(read_metrics, http_client):
    http_client.open("/no-such-path", method="BREW")

    assert 'method="other",route="unmatched",status="404"' in read_metrics().text
