"""The past figures of an event's series."""

import uuid
from dataclasses import dataclass

from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import db
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.revisions import find_revised_figures
from tickwire.economic_calendar.service import SORT_COLUMNS, EventFilter, get_event, select_events


@dataclass(frozen=True)
class HistoryItem:
    event: EconomicEvent
    revised_actual: str | None


def list_history(event_id: uuid.UUID, limit: int, cursor: str | None) -> Page[HistoryItem]:
    event = get_event(event_id)
    series = select_events(EventFilter()).where(EconomicEvent.series_key == event.series_key)
    page = fetch_page(
        series.where((EconomicEvent.time < event.time) | (EconomicEvent.id == event.id)),
        SORT_COLUMNS,
        limit=limit,
        cursor=cursor,
        descending=True,
    )
    if not page.items:
        return Page([])
    later_events = series.where(EconomicEvent.time > page.items[0].time)
    next_event = db.session.scalar(later_events.order_by(*SORT_COLUMNS).limit(1))
    successors = [next_event, *page.items[:-1]]
    revised_figures = find_revised_figures([successor for successor in successors if successor])
    items = [
        HistoryItem(
            item, successor.previous if successor and successor.id in revised_figures else None
        )
        for item, successor in zip(page.items, successors, strict=True)
    ]
    return Page(items, page.next_cursor)
