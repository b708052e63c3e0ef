"""The migration that derives the stored events' fields again."""

import runpy
from datetime import timedelta
from pathlib import Path

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations

from tests.economic_calendar.support import NOW, list_stored_events
from tickwire.core.database import db
from tickwire.economic_calendar.models import EconomicEvent

[MIGRATION_PATH] = (Path(__file__).parents[2] / "migrations/versions").glob("*_calendar_series.py")

pytestmark = pytest.mark.usefixtures("app")


def build_event(title, **values):
    defaults = {"time": NOW, "country": "EU", "impact": 3, "series_key": "EU:old"}
    return EconomicEvent(title=title, **defaults | values)


def upgrade_events(*events):
    db.session.add_all(events)
    db.session.flush()
    with Operations.context(MigrationContext.configure(db.session.connection())) as operations:
        operations.drop_column("economic_events", "is_unlisted")
        runpy.run_path(str(MIGRATION_PATH))["upgrade"]()
    db.session.commit()
    return list_stored_events()


def test_category_is_derived_again():
    [event] = upgrade_events(build_event("Gross Domestic Product", category="other"))

    assert event.category == "growth"


def test_category_from_the_source_is_kept():
    [event] = upgrade_events(build_event("Core CPI", category="growth"))

    assert event.category == "growth"


def test_correction_is_kept():
    [event] = upgrade_events(
        build_event("Gross Domestic Product", category="trade", source_values={"category": "other"})
    )

    assert (event.category, event.source_values) == ("trade", {"category": "growth"})


def test_member_in_the_title_becomes_the_country():
    [event] = upgrade_events(build_event("HCOB Spain Services PMI"))

    assert (event.country, event.series_key) == ("ES", "ES:hcob-services-pmi")


def test_unnamed_members_get_separate_series():
    first, second = upgrade_events(
        build_event("Retail Sales"), build_event("Retail Sales", time=NOW + timedelta(hours=27))
    )

    assert first.series_key != second.series_key
