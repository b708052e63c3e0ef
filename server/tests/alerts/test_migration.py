import uuid
from contextlib import contextmanager

import flask_migrate
import sqlalchemy as sa

from tests.conftest import replace_path
from tests.stack.servers import create_isolated_app
from tickwire.alerts.models import Alert
from tickwire.core.database import db
from tickwire_dev.database import create_database_if_missing, drop_database

INSERT_DUPLICATE_REMINDERS = """
    WITH new_user AS (
        INSERT INTO users (id, google_sub, email, language, tutorial_done, created_at)
        VALUES (gen_random_uuid(), '1', 'client@example.test', 'en', true, now()) RETURNING id
    ), new_event AS (
        INSERT INTO economic_events (
            id, time, all_day, country, title, category, impact, cancelled, series_key,
            search_vector, source, source_time, source_values
        )
        VALUES (gen_random_uuid(), now(), false, 'US', 'CPI', 'other', 3, false, '', '', 'file',
            now(), '{}')
        RETURNING id
    )
    INSERT INTO alerts (
        id, user_id, type, event_id, lead_minutes, sends_figure, active, activated_at, revision,
        created_at
    )
    SELECT gen_random_uuid(), new_user.id, 'event', new_event.id, lead_minutes, sends_figure,
        active, now() + age_rank * interval '1 second', 1, now()
    FROM new_user, new_event,
        (VALUES (5, true, true, 1), (15, false, true, 2), (60, false, false, 3))
            AS reminder (lead_minutes, sends_figure, active, age_rank)
"""


@contextmanager
def use_empty_database(environment):
    url = replace_path(environment.database_url, f"tickwire_test_{uuid.uuid4().hex[:8]}")
    create_database_if_missing(url)
    try:
        app = create_isolated_app(environment.model_copy(update={"database_url": url}))
        with app.app_context():
            yield
            db.session.close()
            db.engine.dispose()
    finally:
        drop_database(url)


def test_duplicate_reminders_are_merged_into_one_that_follows_its_event(migrated_app, environment):
    with use_empty_database(environment):
        flask_migrate.upgrade(revision="0012")
        db.session.execute(sa.text(INSERT_DUPLICATE_REMINDERS))
        db.session.commit()

        flask_migrate.upgrade()

        alert = db.session.scalars(sa.select(Alert)).one()
        assert (alert.lead_minutes, alert.sends_figure, alert.active) == (15, True, True)
        assert alert.event_time == alert.event.time
