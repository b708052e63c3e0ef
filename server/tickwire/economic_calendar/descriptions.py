"""What an event's indicator measures: an editor's text, or else the built-in one."""

from collections.abc import Sequence

import sqlalchemy as sa
from flask_babel import force_locale
from sqlalchemy.dialects.postgresql import insert

from tickwire.core.database import atomic, db
from tickwire.core.languages import Language
from tickwire.economic_calendar.indicator_texts import TEXTS_BY_INDICATOR
from tickwire.economic_calendar.indicators import find_indicator
from tickwire.economic_calendar.models import EconomicEvent, SeriesDescription
from tickwire.economic_calendar.series import get_base_key


def find_description(event: EconomicEvent, language: Language) -> str | None:
    if override := db.session.get(SeriesDescription, (get_base_key(event), language)):
        return override.text
    indicator = find_indicator(event.title)
    with force_locale(language):
        return str(TEXTS_BY_INDICATOR[indicator]) if indicator else None


def list_overrides(event: EconomicEvent) -> Sequence[SeriesDescription]:
    statement = sa.select(SeriesDescription).filter_by(base_key=get_base_key(event))
    return db.session.scalars(statement.order_by(SeriesDescription.language)).all()


@atomic()
def set_override(event: EconomicEvent, language: Language, text: str | None) -> None:
    """Describe every event of the series of `event`. Without `text`, the built-in one applies."""
    key = {"base_key": get_base_key(event), "language": language}
    if text is None:
        db.session.execute(sa.delete(SeriesDescription).filter_by(**key))
    else:
        statement = insert(SeriesDescription).values(**key, text=text)
        db.session.execute(
            statement.on_conflict_do_update(index_elements=list(key), set_={"text": text})
        )
