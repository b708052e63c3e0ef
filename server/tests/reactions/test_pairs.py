import uuid

import pytest
import time_machine

from tests.reactions.support import MINUTE, RELEASE_TIME, WEEK, add_event, add_release
from tests.statements import clone_row, count_scanned_rows
from tickwire.market.models import Candle


def list_pairs(client, event):
    return client.get(f"/events/{event.id}/pairs").json["items"]


def list_typical_moves(client, events, **query):
    query["eventId"] = ",".join(str(event.id) for event in events)
    return client.get("/typical-moves", query_string=query).json["items"]


def test_pairs_without_candles_are_omitted(guest):
    [pair] = list_pairs(guest, add_release(move_pips=-20))

    assert (pair["symbol"], pair["windows"]["15"]["medianMovePips"]) == ("EUR/USD", 20)


def test_statistics_are_computed_once_for_all_users(guest, client):
    event = add_release()
    first_pairs = list_pairs(guest, event)
    add_release(RELEASE_TIME - WEEK)

    assert list_pairs(client, event) == first_pairs


def test_statistics_are_computed_again_when_a_window_closes(guest):
    event = add_release()
    with time_machine.travel(RELEASE_TIME + 14 * MINUTE):
        list_pairs(guest, event)

    with time_machine.travel(RELEASE_TIME + 16 * MINUTE):
        assert list_pairs(guest, event)[0]["windows"]["15"]["sampleSize"] == 1


def test_typical_moves_omit_events_without_reactions(guest):
    add_release(RELEASE_TIME - WEEK, move_pips=-36)
    events = [add_event(), add_event(title="Speech"), add_event(title="Summit", currency=None)]

    assert list_typical_moves(guest, events) == [
        {"eventId": str(events[0].id), "symbol": "EUR/USD", "pips": 36, "sampleSize": 1}
    ]


@pytest.mark.parametrize(("symbol", "expected_count"), [("EUR/USD", 1), ("USD/JPY", 0)])
def test_typical_move_is_measured_on_the_requested_symbol(guest, symbol, expected_count):
    assert len(list_typical_moves(guest, [add_release()], symbol=symbol)) == expected_count


def test_typical_moves_of_more_than_fifty_events_are_refused(guest):
    query = {"eventId": [uuid.uuid4() for _ in range(51)]}

    assert guest.get("/typical-moves", query_string=query).json["reason"] == "invalid_input"


def test_typical_move_reads_fifteen_minutes_of_twelve_releases(guest):
    events = [add_release(RELEASE_TIME - index * WEEK) for index in range(24)]
    clone_row(Candle, 20_000, t="timestamptz '2020-01-01Z' + n * interval '1 minute'")

    row_count = count_scanned_rows(
        Candle, lambda: guest.get(f"/typical-moves?eventId={events[0].id}")
    )

    assert row_count <= 12 * (1 + 15)
