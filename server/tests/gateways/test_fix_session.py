import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.price_feed.support import ScriptedVenue, get_causes, get_prices
from tickwire.gateways.fix.codec import MAX_MESSAGE_BYTES, Tag

SNAPSHOT = "35=W|55=EURUSD|268=2|269=0|270=1.1|269=1|270=1.2"
EXPECTED_PRICES = [("EUR/USD", 1.1, 1.2)]


@pytest.fixture
def venue():
    return ScriptedVenue().log_on()


def test_logon_carries_the_credentials_and_resets_sequence_numbers():
    venue = ScriptedVenue(fix_username="broker", fix_password="secret")

    assert venue.pop_reply_values("35", "34", "108", "141", "553", "554") == [
        ("A", "1", "30", "Y", "broker", "secret")
    ]


def test_sub_ids_are_on_every_message():
    venue = ScriptedVenue(fix_sender_sub_id="desk", fix_target_sub_id="QUOTE")

    venue.send_message("35=A")
    venue.advance_clock(30)

    assert venue.pop_reply_values("50", "57") == [("desk", "QUOTE")] * 4


def test_unanswered_logon_ends_the_session():
    venue = ScriptedVenue()

    venue.advance_clock(10)

    assert "no reply to Logon" in venue.session.end_reason


def test_market_data_before_logon_ends_the_session():
    venue = ScriptedVenue()

    assert venue.send_message(SNAPSHOT).ticks == []
    assert "before Logon" in venue.session.end_reason


def test_test_request_is_answered(venue):
    venue.send_message("35=1|112=probe")

    assert venue.pop_reply_values("35", "112") == [("0", "probe")]


def test_silent_venue_gets_a_heartbeat_a_test_request_and_a_logout(venue):
    for seconds in (30, 6, 30):
        venue.advance_clock(seconds)

    assert venue.pop_reply_values("35") == [("0",), ("1",), ("5",)]
    assert "no reply to TestRequest" in venue.session.end_reason


def test_answered_test_request_keeps_the_session(venue):
    venue.advance_clock(36)
    venue.send_message("35=0|112=4")

    assert venue.advance_clock(30).connected


def test_logout_is_confirmed(venue):
    batch = venue.send_message("35=5|58=End of day")

    assert not batch.connected
    assert venue.pop_reply_values("35") == [("5",)]
    assert "End of day" in venue.session.end_reason


def test_resend_request_gets_a_gap_fill(venue):
    venue.send_message("35=2|7=2|16=0")

    assert venue.pop_reply_values("35", "34", "43", "123", "36")[0] == ("4", "2", "Y", "Y", "4")


def test_sequence_reset_sets_the_next_number(venue):
    venue.send_message("35=4|36=50")

    assert get_prices(venue.send_message(f"{SNAPSHOT}|34=50")) == EXPECTED_PRICES


def test_gap_between_snapshots_is_skipped(venue):
    assert get_prices(venue.send_message(f"{SNAPSHOT}|34=9")) == EXPECTED_PRICES


def test_gap_ends_a_session_whose_book_is_built_from_changes(venue):
    venue.send_message("35=X|268=1|279=0|269=0|278=a|55=EURUSD|270=1.1")

    venue.send_message("35=0|34=9")

    assert venue.session.end_reason == "MsgSeqNum is 9, expected 3"


def test_low_sequence_number_ends_the_session(venue):
    venue.send_message(f"{SNAPSHOT}|34=1")

    assert venue.session.end_reason == "MsgSeqNum is 1, expected 2"


def test_possible_duplicate_is_ignored(venue):
    batch = venue.send_message(f"{SNAPSHOT}|34=1|43=Y")

    assert (batch.ticks, batch.connected) == ([], True)


@pytest.mark.parametrize(
    "corrupt_frame",
    [
        lambda frame: frame.replace(b"270=1.1", b"270=9.1"),
        lambda frame: frame.replace(b"\x019=", b"\x019=9"),
        lambda frame: frame[:40],
        lambda frame: b"\xff\x00 not FIX",
    ],
    ids=["checksum", "body length", "truncated", "garbage"],
)
def test_garbled_frame_does_not_invalidate_the_next(venue, corrupt_frame):
    data = corrupt_frame(venue.encode_text(SNAPSHOT)) + venue.encode_text(SNAPSHOT)

    batch = venue.send_bytes(data)

    assert (get_causes(batch), get_prices(batch)) == (["malformed"], EXPECTED_PRICES)


def test_oversized_message_is_rejected(venue):
    assert get_causes(venue.send_bytes(b"x" * (MAX_MESSAGE_BYTES + 1))) == ["malformed"]


@given(st.lists(st.tuples(st.integers(1, 999), st.binary(max_size=30))), st.integers(1, 200))
def test_ticks_survive_any_fragmentation_and_any_bytes_between_messages(items, chunk_size):
    venue = ScriptedVenue().log_on()
    data = b"".join(
        noise + venue.encode_text(f"35=W|55=EURUSD|268=2|269=0|270={bid}|269=1|270=1000")
        for bid, noise in items
    )

    chunks = [data[index : index + chunk_size] for index in range(0, len(data), chunk_size)]
    ticks = [tick for chunk in chunks for tick in venue.send_bytes(chunk).ticks]

    assert [tick.bid for tick in ticks] == [bid for bid, _ in items]


TAGS = [tag for name, tag in vars(Tag).items() if name.isupper() and tag != Tag.MSG_TYPE]
VALUES = [
    "",
    "0",
    "1",
    "2",
    "-1",
    "1.1",
    "nan",
    "1e999",
    "Y",
    "EURUSD",
    "20260309",
    "12:30:00",
    "é",
]
FIELDS = st.lists(st.tuples(st.sampled_from(TAGS), st.sampled_from(VALUES)).map("=".join))
PREFIXES = [f"35={message_type}" for message_type in "012345AWXYij?"] + [
    SNAPSHOT,
    "35=X|268=1|279=0|269=0|55=EURUSD",
    "35=X|268=1|279=2|278=1",
    "35=i|302=1|299=0",
]


@given(st.lists(st.tuples(st.sampled_from(PREFIXES), FIELDS, st.integers(0, 40)), min_size=5))
def test_any_messages_get_well_formed_replies_in_sequence(steps):
    venue = ScriptedVenue()
    venue.send_message("35=A")

    for prefix, fields, seconds in steps:
        venue.send_message("|".join([prefix, *fields]))
        venue.advance_clock(seconds)

    numbers = [int(reply["34"]) for reply in venue.pop_replies() if "43" not in reply]
    assert numbers == list(range(1, len(numbers) + 1))
