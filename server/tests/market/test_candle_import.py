from itertools import permutations

import pytest

from tests.market.support import list_prices
from tickwire.market.trading_clock import Frame

MORNING = "2025.03.13,08:00,5,6,2,4\n2025.03.13,09:00,4,5,3,5\n"
NOON = "2025.03.13,12:00,5,6,4,6\n"
EVENING = "2025.03.13,19:00,6,8,5,7\n"
OTHER_INSTRUMENT_DAY = "2025.03.13,150,152,149,151\n"
WHOLE_DAY = "2025.03.13,3,9,1,8\n"


def test_import_fills_only_the_larger_frames(import_text):
    import_text(MORNING + EVENING, "H1", "server")

    assert list_prices(Frame.M15) == []
    assert list_prices(Frame.H4) == [(5, 6, 2, 5), (6, 8, 5, 7)]
    assert list_prices(Frame.D1) == list_prices(Frame.W1) == [(5, 8, 2, 7)]


def test_import_prints_its_counts(import_text):
    result = import_text(MORNING + EVENING, "H1", "server")

    assert "3 rows read" in result.stdout
    assert "H4: 2 added, 0 changed" in result.stdout


def test_repeated_import_changes_nothing(import_text):
    import_text(MORNING, "H1", "server")

    assert import_text(MORNING, "H1", "server").stdout.count("0 added, 0 changed") == 4


def test_unsorted_and_repeated_rows_give_the_same_candles(import_text):
    import_text(EVENING + MORNING + EVENING, "H1", "server")

    assert list_prices(Frame.D1) == [(5, 8, 2, 7)]


@pytest.mark.parametrize("parts", list(permutations([MORNING, NOON, EVENING])))
def test_parts_of_a_day_combine_in_any_order(import_text, parts):
    for part in parts:
        import_text(part, "H1", "server")

    assert list_prices(Frame.D1) == list_prices(Frame.W1) == [(5, 8, 2, 7)]


def test_parts_of_a_day_never_shrink_the_stored_day(import_text):
    import_text(WHOLE_DAY, "D1")

    import_text(MORNING, "H1", "server")
    import_text(NOON, "H1", "server")

    assert list_prices(Frame.D1) == list_prices(Frame.W1) == [(3, 9, 1, 8)]


def test_part_of_a_week_never_shrinks_the_stored_week(import_text):
    import_text("2025.03.09,2,10,0.5,9\n", "W1")

    import_text(WHOLE_DAY, "D1")

    assert list_prices(Frame.W1) == [(2, 10, 0.5, 9)]


def test_unfinished_last_row_never_shrinks_the_stored_candle(import_text):
    import_text(WHOLE_DAY, "D1")

    import_text("2025.03.13,3,4,2,4\n", "D1")

    assert list_prices(Frame.D1) == [(3, 9, 1, 8)]


def test_later_export_completes_an_unfinished_candle(import_text):
    import_text("2025.03.13,3,4,2,4\n", "D1")

    import_text(WHOLE_DAY, "D1")

    assert list_prices(Frame.D1) == [(3, 9, 1, 8)]


def test_last_hour_of_friday_closes_an_unfinished_day_and_week(import_text):
    import_text("2025.03.09,2,4,2,4\n", "W1")
    import_text("2025.03.14,3,4,2,4\n", "D1")

    import_text("2025.03.14,23:00,5,7,4,6\n", "H1", "server")

    assert list_prices(Frame.D1) + list_prices(Frame.W1) == [(3, 7, 2, 6), (2, 7, 2, 6)]


def test_corrected_row_corrects_the_larger_frames(import_text):
    import_text(MORNING.replace("5,6,2,4", "5,60,2,4"), "H1", "server")

    import_text(MORNING, "H1", "server")

    assert list_prices(Frame.W1) == [(5, 6, 2, 5)]


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("2025.03.15,12:00,5,5,5,5,0\n", 0),
        ("2025.03.13,12:00,5,5,5,5,0\n2025.03.13,12:01,5,5,5,5,3\n", 1),
        ("2025.03.13,12:00,5,5,5,5,0\n2025.03.13,12:01,5,6,5,5,0\n", 2),
    ],
    ids=["weekend", "file with volumes", "file without volumes"],
)
def test_flat_row_without_volume_is_filler_only_if_no_tick_arrived(
    import_text, text, expected_count
):
    assert import_text(text, "M1", "server").exit_code == 0
    assert len(list_prices(Frame.M1)) == expected_count


@pytest.mark.parametrize(("text", "frame"), [(WHOLE_DAY, "D1"), (MORNING, "H1")])
def test_file_of_another_instrument_is_refused(import_text, text, frame):
    import_text(OTHER_INSTRUMENT_DAY, "D1")

    result = import_text(text, frame, "server")

    assert "check --symbol, or pass --replace" in result.stderr
    assert list_prices(Frame.D1) == [(150, 152, 149, 151)]


@pytest.mark.parametrize(
    ("text", "frame", "expected_prices"),
    [(WHOLE_DAY, "D1", (3, 9, 1, 8)), (MORNING, "H1", (5, 6, 2, 5))],
)
def test_replace_overwrites_another_instruments_candles(import_text, text, frame, expected_prices):
    import_text(OTHER_INSTRUMENT_DAY, "D1")

    import_text(text, frame, "server", replace=True)

    assert list_prices(Frame.D1) == list_prices(Frame.W1) == [expected_prices]


def test_replace_corrects_the_last_row(import_text):
    import_text("2025.03.13,3,90,1,8\n", "D1")

    import_text(WHOLE_DAY, "D1", replace=True)

    assert list_prices(Frame.D1) == [(3, 9, 1, 8)]


def test_replace_does_not_shrink_a_larger_candle_of_the_same_instrument(import_text):
    import_text(WHOLE_DAY, "D1")

    import_text(MORNING, "H1", "server", replace=True)

    assert list_prices(Frame.D1) == [(3, 9, 1, 8)]


def test_one_distant_candle_among_several_is_corrected_without_replace(import_text):
    other_days = "2025.03.12,3,9,1,8\n2025.03.14,3,9,1,8\n"
    import_text(OTHER_INSTRUMENT_DAY + other_days, "D1")

    import_text(WHOLE_DAY + other_days, "D1")

    assert list_prices(Frame.D1) == [(3, 9, 1, 8)] * 3
