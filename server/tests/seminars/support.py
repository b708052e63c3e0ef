from dataclasses import fields, replace
from datetime import timedelta

import icalendar
import sqlalchemy as sa

from tickwire.core.database import db, get_utc_now
from tickwire.core.languages import Language
from tickwire.notifications.models import Notification
from tickwire.seminars.editing import SeminarDetails, create_seminar, update_seminar

JOINING_URL = "https://webinars.example/join/1"
IN_PRAGUE = {"online": False, "city": "Prague", "venue": "Hall 1"}


def add_seminar(days_ahead=7, **overrides):
    starts_at = overrides.get("starts_at", get_utc_now() + timedelta(days=days_ahead))
    defaults = {
        "title": "Trading the news",
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=2),
        "online": True,
        "joining_url": JOINING_URL,
        "language": Language.ENGLISH,
        "seats": 10,
    }
    return create_seminar(SeminarDetails(**defaults | overrides))


def change_seminar(seminar, **changes):
    values = {field.name: getattr(seminar, field.name) for field in fields(SeminarDetails)}
    return update_seminar(seminar.id, replace(SeminarDetails(**values), **changes))


def post_registration(client, seminar):
    return client.post("/registrations", json={"seminarId": str(seminar.id)})


def fetch_seminar(client, seminar):
    return client.get(f"/seminars/{seminar.id}").json


def list_titles(client, query=""):
    return [item["title"] for item in client.get(f"/seminars?{query}").json["items"]]


def list_notifications(channel="mail"):
    statement = sa.select(Notification).filter_by(channel=channel).order_by("created_at")
    return db.session.scalars(statement).all()


def parse_attachment(notification):
    (event,) = icalendar.Calendar.from_ical(notification.calendar_attachment).events
    return event
