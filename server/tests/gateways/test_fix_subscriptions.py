import pytest
from pydantic import ValidationError

from tests.price_feed.support import ScriptedVenue, create_fix_settings

EUR_SNAPSHOT = "35=W|55=EURUSD|268=2|269=0|270=1.1|269=1|270=1.2"
JPY_SNAPSHOT = EUR_SNAPSHOT.replace("EURUSD", "USDJPY")
# The request for USD/JPY has MDReqID 2 and MsgSeqNum 3.
JPY_REJECTS = ["35=Y|262=2", "35=3|45=3", "35=j|45=3|372=V", "35=j|372=V|379=2", "35=j|372=V"]


@pytest.fixture
def venue():
    """A session in which EUR/USD has a tick and USD/JPY has none yet."""
    venue = ScriptedVenue(fix_heartbeat_seconds=3600).log_on()
    venue.send_message(EUR_SNAPSHOT)
    return venue


def pop_requested_symbols(venue):
    return [reply["55"] for reply in venue.pop_replies() if reply["35"] == "V"]


def answer_logon(venue):
    venue.pop_replies()
    venue.send_message("35=A")
    return venue


def test_each_symbol_is_requested_with_a_positive_id():
    venue = answer_logon(ScriptedVenue())

    assert venue.pop_reply_values("35", "262", "263", "55") == [
        ("V", "1", "1", "EURUSD"),
        ("V", "2", "1", "USDJPY"),
    ]


def test_request_follows_the_settings_of_the_venue():
    options = {"fix_symbol_field": "security_id", "fix_update_type": "incremental"}
    venue = answer_logon(ScriptedVenue({"EUR/USD": "4001"}, fix_market_depth=0, **options))

    assert venue.pop_reply_values("55", "48", "22", "264", "265") == [(None, "4001", "8", "0", "1")]


def test_extra_fields_follow_the_instrument():
    venue = answer_logon(ScriptedVenue(fix_request_fields={"460": "4", "167": "FOR"}))

    assert b"\x0155=EURUSD\x01460=4\x01167=FOR\x01" in venue.session.pop_output()


@pytest.mark.parametrize("fields", [{"type": "FOR"}, {"0": "FOR"}, {"167": "a\x01b"}, {"167": ""}])
def test_invalid_extra_field_is_refused(fields):
    with pytest.raises(ValidationError, match="fix_request_fields"):
        create_fix_settings(fix_request_fields=fields)


def test_requests_are_paced():
    venue = answer_logon(ScriptedVenue({name: name for name in "ABCDE"}, fix_requests_per_second=2))
    requests = [pop_requested_symbols(venue)]

    for seconds in (0.5, 0.5, 1):
        venue.advance_clock(seconds)
        requests.append(pop_requested_symbols(venue))

    assert requests == [["A", "B"], [], ["C", "D"], ["E"]]


@pytest.mark.parametrize("reject", JPY_REJECTS)
def test_rejected_request_is_repeated(venue, reject):
    venue.send_message(reject)

    venue.advance_clock(2)

    assert pop_requested_symbols(venue) == ["USDJPY"]


@pytest.mark.parametrize("reject", JPY_REJECTS)
def test_rejected_symbol_is_unavailable(venue, reject):
    assert venue.send_message(reject).unavailable_symbols == {"USD/JPY"}


def test_retry_delay_doubles_up_to_a_minute(venue):
    delays = []
    for _ in range(7):
        rejected_at = venue.now
        venue.send_message("35=Y|262=2")
        while not pop_requested_symbols(venue) and venue.now < rejected_at + 100:
            venue.advance_clock(1)
        delays.append(venue.now - rejected_at)

    assert delays == [2, 4, 8, 16, 32, 60, 60]


def test_rejected_symbol_stays_unavailable_until_its_first_tick(venue):
    venue.send_message("35=Y|262=2")

    assert venue.advance_clock(2).unavailable_symbols == {"USD/JPY"}
    assert venue.send_message(JPY_SNAPSHOT).unavailable_symbols == set()


def test_subscription_that_the_venue_ends_after_a_tick_is_unavailable(venue):
    data = venue.encode_text(JPY_SNAPSHOT) + venue.encode_text("35=Y|262=2")

    assert venue.send_bytes(data).unavailable_symbols == {"USD/JPY"}


@pytest.mark.parametrize("reject", ["35=3|45=1", "35=j|372=b|379=2", "35=Y|262=9"])
def test_reject_of_another_message_is_only_logged(venue, caplog, reject):
    assert venue.send_message(f"{reject}|58=Invalid tag").unavailable_symbols == set()
    assert "Invalid tag" in caplog.text


def test_session_with_every_subscription_rejected_is_not_connected(venue):
    assert venue.send_message("35=3|45=2").connected
    assert not venue.send_message("35=j|45=3").connected


def test_request_that_the_venue_missed_is_repeated_after_the_gap_fill(venue):
    venue.send_message("35=2|7=2|16=0")

    assert pop_requested_symbols(venue) == ["USDJPY"]
