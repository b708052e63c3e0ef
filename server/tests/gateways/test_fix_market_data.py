from datetime import UTC, datetime

import pytest

from tests.price_feed.support import ScriptedVenue, get_causes, get_prices
from tickwire.gateways.fix import order_book
from tickwire.gateways.quote_source import TickBatch

PRICES = "268=2|269=0|270=1.1|269=1|270=1.2"
BOOK = (
    "35=W|55=EURUSD|268=4|269=0|270=1.0|278=b2|269=1|270=1.3|278=a2"
    "|269=0|270=1.1|271=0|278=b1|269=1|270=1.2|271=0|278=a1"
)


@pytest.fixture
def venue():
    return ScriptedVenue().log_on()


@pytest.mark.parametrize(
    "instrument", ["55=USDJPY", "48=USDJPY|22=8", "55=[N/A]|48=USDJPY", "262=2"]
)
def test_instrument_is_found_by_symbol_security_id_or_request_id(venue, instrument):
    assert get_prices(venue.send_message(f"35=W|{instrument}|{PRICES}")) == [("USD/JPY", 1.1, 1.2)]


def test_unsubscribed_symbol_is_rejected(venue):
    assert get_causes(venue.send_message(f"35=W|262=1|55=GOLD|{PRICES}")) == ["unknown_symbol"]


def test_best_prices_come_from_unsorted_depth_with_zero_sizes(venue):
    assert get_prices(venue.send_message(BOOK)) == [("EUR/USD", 1.1, 1.2)]


@pytest.mark.parametrize("entries", ["268=0", "268=1|269=0|270=1.1"])
def test_book_with_an_empty_side_gives_no_tick(venue, entries):
    venue.send_message(BOOK)

    assert venue.send_message(f"35=W|55=EURUSD|{entries}") == TickBatch([], [])


@pytest.mark.parametrize(
    "entries",
    [
        "268=2|269=0|270=abc|269=1|270=1.2",
        "268=2|269=0|270=NaN|269=1|270=1.2",
        "268=2|269=0|269=1|270=1.2",
        "268=3|269=0|270=1.1|269=1|270=1.2",
        f"{PRICES}|52=20260309",
    ],
)
def test_malformed_snapshot_is_rejected(venue, entries):
    batch = venue.send_message(f"35=W|55=EURUSD|{entries}")

    assert (get_causes(batch), batch.ticks, batch.connected) == (["malformed"], [], True)


@pytest.mark.parametrize(
    ("tick_time", "time_fields", "expected_time"),
    [
        ("entry", "272=20260309|273=12:29:59.5", (12, 29, 59, 500_000)),
        ("entry", "273=12:29:59", (12, 30, 0, 250_000)),
        ("entry", "52=20260309-12:30:01.123456789", (12, 30, 1, 123_456)),
        ("sending", "272=20260309|273=12:29:59.5", (12, 30, 0, 250_000)),
    ],
)
def test_tick_time_follows_the_setting(tick_time, time_fields, expected_time):
    venue = ScriptedVenue(fix_tick_time=tick_time).log_on()

    (tick,) = venue.send_message(f"35=W|55=EURUSD|{PRICES}|{time_fields}").ticks

    assert tick.time == datetime(2026, 3, 9, *expected_time, tzinfo=UTC)


@pytest.mark.parametrize(
    ("entries", "expected_prices"),
    [
        ("268=1|279=0|269=0|278=b3|55=EURUSD|270=1.15", (1.15, 1.2)),
        ("268=1|279=1|278=a1|270=1.25", (1.1, 1.25)),
        ("268=1|279=1|278=a1|271=5", (1.1, 1.2)),
        ("268=1|279=1|278=a3|280=a1|270=1.25", (1.1, 1.25)),
        ("268=1|279=2|278=b1", (1.0, 1.2)),
        ("268=1|279=1|269=0|55=EURUSD|270=0.9", (0.9, 1.2)),
        ("268=2|279=0|269=0|278=b3|55=EURUSD|270=1.25|279=2|278=a1", (1.25, 1.3)),
        ("268=2|279=2|278=b1|55=EURUSD|279=0|269=1|278=a3|270=1.05", (1.0, 1.05)),
    ],
    ids=["new", "change", "size", "new id", "delete", "no id", "one tick", "inherited symbol"],
)
def test_incremental_refresh_changes_the_book(venue, entries, expected_prices):
    venue.send_message(BOOK)

    assert get_prices(venue.send_message(f"35=X|{entries}")) == [("EUR/USD", *expected_prices)]


def test_default_tick_time_does_not_go_back_to_an_older_level(venue):
    ticks = [
        *venue.send_message(f"35=W|55=EURUSD|{PRICES}|272=20260309|273=12:29:59").ticks,
        *venue.send_message(f"35=W|55=EURUSD|{PRICES}|272=20260309|273=12:10:00").ticks,
    ]

    assert ticks[1].time >= ticks[0].time


@pytest.mark.parametrize(
    ("messages", "expected_bid"),
    [
        (["268=2|279=0|269=0|55=EURUSD|270=1.15|279=2|269=0"], 1.15),
        (["268=2|279=0|269=0|55=EURUSD|270=1.15|279=2|269=0|270=1.1"], 1.15),
        (["268=2|279=0|269=0|55=EURUSD|270=1.1|279=2|269=0|270=1.1"], 1.1),
        (["268=1|279=0|269=0|55=EURUSD|270=1.15", "268=1|279=2|269=0|55=EURUSD"], 1.15),
        (["268=2|279=2|269=0|55=EURUSD|279=0|269=0|270=1.15"], 1.15),
    ],
    ids=["no price", "old price", "same price", "two messages", "delete first"],
)
def test_delete_without_an_id_keeps_the_level_that_replaced_it(venue, messages, expected_bid):
    venue.send_message(f"35=W|55=EURUSD|{PRICES}")

    batches = [venue.send_message(f"35=X|{entries}") for entries in messages]

    assert get_prices(batches[-1]) == [("EUR/USD", expected_bid, 1.2)]


@pytest.mark.parametrize("price_field", ["", "|270=1.1"])
def test_delete_without_an_id_removes_the_current_level(venue, price_field):
    venue.send_message(f"35=W|55=EURUSD|{PRICES}")

    assert venue.send_message(f"35=X|268=1|279=2|269=0|55=EURUSD{price_field}").ticks == []


@pytest.mark.parametrize(
    ("message", "expected_prices"),
    [
        (f"35=W|55=EURUSD|{PRICES}|276=B", []),
        (f"35=W|55=EURUSD|{PRICES}|276=I B", []),
        (f"35=W|55=EURUSD|{PRICES}|276=A", [("EUR/USD", 1.1, 1.2)]),
        ("35=X|268=1|279=1|278=b1|270=1.15|276=B", [("EUR/USD", 1.0, 1.2)]),
        ("35=X|268=1|279=0|269=0|55=EURUSD|270=1.15|276=B", []),
        ("35=i|296=1|302=1|295=1|299=0|132=1.15|133=1.16|276=B", []),
    ],
)
def test_price_marked_closed_is_ignored(venue, message, expected_prices):
    venue.send_message(BOOK)

    assert get_prices(venue.send_message(message)) == expected_prices


def test_trade_entry_gives_no_tick(venue):
    venue.send_message(BOOK)

    assert venue.send_message("35=X|268=1|279=0|269=2|55=EURUSD|270=9") == TickBatch([], [])


def test_bad_entry_does_not_discard_the_rest_of_a_refresh(venue):
    venue.send_message(BOOK)

    batch = venue.send_message("35=X|268=2|279=0|269=0|55=USDJPY|270=abc|279=2|278=b1")

    assert (get_causes(batch), get_prices(batch)) == (["malformed"], [("EUR/USD", 1.0, 1.2)])


def test_book_that_only_grows_ends_the_session(venue, monkeypatch):
    monkeypatch.setattr(order_book, "MAX_LEVEL_COUNT", 2)
    venue.send_message(BOOK)

    venue.send_message("35=X|268=1|279=0|269=0|278=b3|55=EURUSD|270=1.15")

    assert venue.session.end_reason == "EUR/USD has over 2 levels"


def test_mass_quote_updates_only_the_values_it_holds(venue):
    venue.send_message("35=i|296=1|302=2|295=2|299=0|188=150|190=151|299=1|188=149|190=152")

    batch = venue.send_message("35=i|296=1|302=2|295=1|299=0|134=-1")

    assert get_prices(batch) == [("USD/JPY", 149, 151)]


@pytest.mark.parametrize("quote_set", ["302=2|295=1|299=a", "302=9|295=1|299=a|55=USDJPY"])
def test_standard_mass_quote_gives_a_tick(venue, quote_set):
    batch = venue.send_message(f"35=i|296=1|{quote_set}|132=150|133=151")

    assert get_prices(batch) == [("USD/JPY", 150, 151)]


def test_standard_mass_quote_replaces_levels_with_other_ids(venue):
    venue.send_message("35=i|296=1|302=2|295=1|299=a|132=150|133=151")

    batch = venue.send_message("35=i|296=1|302=2|295=2|299=b|132=148|133=149|299=c|132=147|133=150")

    assert get_prices(batch) == [("USD/JPY", 148, 149)]


def test_mass_quote_with_an_id_is_acknowledged(venue):
    venue.send_message("35=i|117=q7|296=1|302=1|295=1|299=0|188=1.1|190=1.2")

    assert [(reply["35"], reply["117"]) for reply in venue.pop_replies()] == [("b", "q7")]


@pytest.mark.parametrize(
    ("name", "provider_symbols", "expected_prices"),
    [
        ("centroid", {"EUR/USD": "EURUSD_1"}, [("EUR/USD", 1.13908, 1.1393)]),
        (
            "ctrader",
            {"EUR/USD": "1"},
            [("EUR/USD", 1.06625, 1.0663), *[("EUR/USD", 1.06899, 1.06906)] * 2],
        ),
        ("fxcm", {"EUR/JPY": "EUR/JPY"}, [("EUR/JPY", 126.085, 126.093)]),
        (
            "lmax",
            {"EUR/USD": "4001"},
            [("EUR/USD", 1.37186, 1.37188), ("EUR/USD", 1.39043, 1.39049)],
        ),
        (
            "primexm",
            {symbol: symbol for symbol in ("EUR/USD", "XAU/USD", "GBP/USD")},
            [
                ("EUR/USD", 1.11941, 1.11944),
                ("XAU/USD", 1735.98, 1737.04),
                ("GBP/USD", 1.37652, 1.37651),
                ("EUR/USD", 1.51218, 1.51223),
            ],
        ),
    ],
)
def test_messages_of_real_venues_give_their_prices(
    sample_directory, name, provider_symbols, expected_prices
):
    """Reframes and renumbers each line, since they come from different sessions."""
    venue = ScriptedVenue(provider_symbols).log_on()
    lines = (sample_directory / "fix" / f"{name}.fix").read_text().splitlines()
    data = b""
    for line in lines:
        # The samples' own client numbered its requests from 0.
        fields = line.replace("|302=0|", "|302=1|").split("|")[2:-2]
        data += venue.encode_text("|".join(field for field in fields if field[:3] != "34="))

    batch = venue.send_bytes(data)

    assert (get_prices(batch), batch.rejections, batch.connected) == (expected_prices, [], True)
