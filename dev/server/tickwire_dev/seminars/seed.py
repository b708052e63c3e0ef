"""Sample seminars, added whenever none is upcoming. One is full and one has a single seat left."""

from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

import sqlalchemy as sa

from tickwire.auth.service import upsert_user
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.languages import Language
from tickwire.notifications.models import Notification
from tickwire.seminars.editing import SeminarDetails, create_seminar
from tickwire.seminars.models import Seminar
from tickwire.seminars.service import register_user
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.google import get_test_identity

ONLINE = {"online": True, "joining_url": "https://webinars.example/join/sample"}

# Days from now, seats taken, details.
SAMPLES: list[tuple[int, int, dict[str, Any]]] = [
    (2, 3, ONLINE | {
        "title": "Trading the US jobs report",
        "description": "How payrolls, wages and revisions move the dollar, and why spreads widen "
        "in the first minute. We replay the last six releases on the one-minute chart.",
        "language": Language.ENGLISH, "time_zone": "Europe/London", "seats": 200,
    }),
    (5, 6, {
        "title": "Risk management workshop",
        "description": "A small group works through position sizes, stops and margin on their own "
        "trading plans. Bring a laptop.",
        "online": False, "city": "London", "venue": "1 Sample Street",
        "language": Language.ENGLISH, "time_zone": "Europe/London", "seats": 6,
    }),
    (8, 4, {
        "title": "Banki centralne i kurs złotego",
        "description": "Jak czytać komunikaty banków centralnych i co z nich wynika dla EUR/PLN.",
        "online": False, "city": "Warszawa", "venue": "ul. Przykładowa 1",
        "language": Language.POLISH, "time_zone": "Europe/Warsaw", "seats": 5,
    }),
    (12, 0, ONLINE | {
        "title": "Primeros pasos con MetaTrader 5",
        "description": "Órdenes, gráficos y plantillas, paso a paso en una cuenta demo.",
        "language": Language.SPANISH, "time_zone": "Europe/Madrid", "seats": 150,
    }),
    (19, 2, {
        "title": "Gold and real interest rates",
        "description": "What drives spot gold over weeks and months, and how to size a position "
        "in an instrument that moves more than the majors.",
        "online": False, "city": "Kuala Lumpur", "venue": "1 Jalan Contoh",
        "language": Language.ENGLISH, "time_zone": "Asia/Kuala_Lumpur", "seats": 60,
    }),
]  # fmt: skip


@atomic()
def seed_data(environment: DevEnvironment) -> None:
    if db.session.scalar(sa.select(sa.exists().where(Seminar.starts_at > get_utc_now()))):
        return
    for day_count, taken_count, values in SAMPLES:
        day = get_utc_now().date() + timedelta(days=day_count)
        starts_at = datetime.combine(day, time(18), ZoneInfo(values["time_zone"]))
        ends_at = starts_at + timedelta(minutes=90)
        seminar = create_seminar(SeminarDetails(starts_at=starts_at, ends_at=ends_at, **values))
        for index in range(taken_count):
            attendee = upsert_user(get_test_identity(f"attendee-{index + 1}@example.test"))
            register_user(attendee.id, seminar.id)
        db.session.execute(
            sa.delete(Notification).where(Notification.link == f"/seminar/{seminar.id}")
        )
