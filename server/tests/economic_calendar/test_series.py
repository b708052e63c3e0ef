import pytest

from tests.economic_calendar.support import build_item, import_items, list_stored_events
from tickwire.economic_calendar.series import build_series_key

pytestmark = pytest.mark.usefixtures("clock")


def import_euro_release(date, title="Retail Sales (MoM)"):
    return import_items(build_item(date=date, country="EUR", title=title, id=date)).created[0]


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("German CPI m/m", "CPI MoM (Jan)"),
        ("Non-Farm Payrolls", "nonfarm  payrolls"),
        ("HCOB Germany Services PMI", "HCOB Services PMI"),
    ],
)
def test_spellings_of_a_title_share_a_series(first, second):
    assert build_series_key("DE", first) == build_series_key("DE", second)


@pytest.mark.parametrize("title", ["Core CPI m/m", "CPI y/y", "Flash CPI m/m"])
def test_variants_of_an_indicator_are_separate_series(title):
    assert build_series_key("US", title) != build_series_key("US", "CPI m/m")


def test_unnamed_euro_members_are_separated_by_local_time():
    german_in_winter = import_euro_release("2030-02-01T07:00:00Z")
    euro_area = import_euro_release("2030-04-05T09:00:00Z")
    german_in_summer = import_euro_release("2030-04-01T06:00:00Z")

    assert german_in_winter.series_key == german_in_summer.series_key != euro_area.series_key


def test_monthly_euro_area_release_keeps_its_series_at_a_new_time():
    first = import_euro_release("2030-02-05T10:00:00Z")

    assert import_euro_release("2030-03-05T11:00:00Z").series_key == first.series_key


def test_rows_with_one_title_and_time_keep_their_events_in_another_order():
    month, year = import_items(build_item(previous="0.3%"), build_item(previous="2.6%")).created

    import_items(build_item(previous="2.6%", actual="2.7%"), build_item(previous="0.3%"))

    assert (month.actual, year.actual) == (None, "2.7%")


def test_repeated_row_that_adds_a_figure_is_one_event():
    import_items(build_item(actual="256K"), build_item(forecast="170K"))

    assert [(event.actual, event.forecast) for event in list_stored_events()] == [("256K", "170K")]


def test_rows_with_one_id_and_different_titles_are_separate_events():
    import_items(build_item(id="8"), build_item(id="8", title="Trade Balance"))

    assert len(list_stored_events()) == 2


def test_id_of_a_released_event_can_pass_to_the_next_release():
    import_items(build_item(1, id="payrolls", actual="256K"))

    import_items(build_item(29, id="payrolls"))

    assert [event.actual for event in list_stored_events()] == ["256K", None]
