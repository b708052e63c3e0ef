from datetime import UTC, datetime
from pathlib import Path

import orjson
import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.economic_calendar.importing import import_calendar
from tickwire.economic_calendar.models import EconomicEvent

INPUT_DIRECTORY = Path(__file__).parent / "inputs"
NOW = datetime(2030, 3, 4, 9, tzinfo=UTC)
"""A Monday."""


def build_item(day=6, **values):
    defaults = {"country": "USD", "title": "Payrolls", "impact": "High"}
    return {"date": f"2030-03-{day:02}T13:30:00Z"} | defaults | values


def import_items(*items, source="weekly"):
    return import_calendar(orjson.dumps(items), source)


def import_event(**values):
    return import_items(build_item(**values)).created[0]


def list_stored_events():
    statement = sa.select(EconomicEvent).order_by(EconomicEvent.time, EconomicEvent.title)
    return db.session.scalars(statement, execution_options={"populate_existing": True}).all()
