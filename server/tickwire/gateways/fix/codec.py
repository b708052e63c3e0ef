"""FIX 4.4 framing.

simplefix encodes. Its parser is not used here because it checks neither BodyLength nor CheckSum,
does not recover from a garbled field, and is too slow for the tick path.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

import simplefix

BEGIN_STRING = "FIX.4.4"
MAX_MESSAGE_BYTES = 1024 * 1024
MESSAGE_START = f"8={BEGIN_STRING}\x019=".encode()
TRAILER = re.compile(rb"\x0110=\d{3}\x01")
FRAME = re.compile(rb"8=FIX\.4\.4\x019=(\d{1,9})\x01(35=.+\x01)10=(\d{3})\x01", re.DOTALL)
FIELD = re.compile(r"([^=\x01]*+)=?+([^\x01]*+)\x01")
TRAILER_BYTES = len(b"10=000\x01")


class Tag:
    """Tag numbers, as text. An enum's attribute access would slow the tick path."""

    BEGIN_SEQ_NO = "7"
    SECURITY_ID_SOURCE = "22"
    MSG_SEQ_NUM = "34"
    MSG_TYPE = "35"
    NEW_SEQ_NO = "36"
    POSS_DUP_FLAG = "43"
    REF_SEQ_NUM = "45"
    SECURITY_ID = "48"
    SENDER_COMP_ID = "49"
    SENDER_SUB_ID = "50"
    SENDING_TIME = "52"
    SYMBOL = "55"
    TARGET_COMP_ID = "56"
    TARGET_SUB_ID = "57"
    TEXT = "58"
    ENCRYPT_METHOD = "98"
    HEART_BT_INT = "108"
    TEST_REQ_ID = "112"
    QUOTE_ID = "117"
    ORIG_SENDING_TIME = "122"
    GAP_FILL_FLAG = "123"
    BID_PX = "132"
    OFFER_PX = "133"
    BID_SIZE = "134"
    OFFER_SIZE = "135"
    RESET_SEQ_NUM_FLAG = "141"
    NO_RELATED_SYM = "146"
    BID_SPOT_RATE = "188"
    OFFER_SPOT_RATE = "190"
    MD_REQ_ID = "262"
    SUBSCRIPTION_REQUEST_TYPE = "263"
    MARKET_DEPTH = "264"
    MD_UPDATE_TYPE = "265"
    NO_MD_ENTRY_TYPES = "267"
    NO_MD_ENTRIES = "268"
    MD_ENTRY_TYPE = "269"
    MD_ENTRY_PX = "270"
    MD_ENTRY_DATE = "272"
    MD_ENTRY_TIME = "273"
    QUOTE_CONDITION = "276"
    MD_ENTRY_ID = "278"
    MD_UPDATE_ACTION = "279"
    MD_ENTRY_REF_ID = "280"
    QUOTE_STATUS = "297"
    QUOTE_ENTRY_ID = "299"
    QUOTE_SET_ID = "302"
    REF_MSG_TYPE = "372"
    BUSINESS_REJECT_REF_ID = "379"
    USERNAME = "553"
    PASSWORD = "554"


class MessageType(StrEnum):
    HEARTBEAT = "0"
    TEST_REQUEST = "1"
    RESEND_REQUEST = "2"
    REJECT = "3"
    SEQUENCE_RESET = "4"
    LOGOUT = "5"
    LOGON = "A"
    MARKET_DATA_REQUEST = "V"
    SNAPSHOT = "W"
    INCREMENTAL_REFRESH = "X"
    MARKET_DATA_REQUEST_REJECT = "Y"
    MASS_QUOTE_ACKNOWLEDGEMENT = "b"
    MASS_QUOTE = "i"
    BUSINESS_MESSAGE_REJECT = "j"


Field = tuple[str, object]


@dataclass(slots=True)
class Message:
    fields: list[tuple[str, str]]
    values: dict[str, str]
    """The last value of each tag, for the tags outside repeating groups."""


def encode_message(message_type: str, fields: Iterable[Field]) -> bytes:
    """Return the framed message, omitting the `fields` whose value is None."""
    message = simplefix.FixMessage()
    message.append_pair(simplefix.TAG_BEGINSTRING, BEGIN_STRING)
    message.append_pair(Tag.MSG_TYPE, str(message_type))
    for tag, value in fields:
        if isinstance(value, datetime):
            message.append_utc_timestamp(tag, value)
        elif value is not None:
            message.append_pair(tag, str(value))
    return bytes(message.encode())


def decode_message(frame: bytes) -> Message:
    """Parse `frame`, or raise ValueError if its framing, BodyLength or CheckSum is invalid."""
    match = FRAME.fullmatch(frame)
    if match is None:
        raise ValueError(f"{len(frame)} bytes are not a {BEGIN_STRING} message")
    body_length, body, checksum = match.groups()
    if int(body_length) != len(body):
        raise ValueError(f"BodyLength is {int(body_length)}, but the body has {len(body)} bytes")
    if int(checksum) != sum(frame[:-TRAILER_BYTES]) % 256:
        raise ValueError(f"CheckSum {checksum.decode()} does not match the message")
    fields = FIELD.findall(body.decode("latin-1"))
    return Message(fields, dict(fields))


def parse_timestamp(text: str) -> datetime:
    """Parse a UTCTimestamp of any precision, such as `20170321-11:55:43.514831`."""
    if text[8:9] != "-":
        raise ValueError(f"{text!r} is not a UTCTimestamp")
    return datetime.fromisoformat(text + "Z")


class FrameSplitter:
    """Splits a byte stream at trailers, so that a wrong BodyLength invalidates one frame."""

    def __init__(self) -> None:
        self._buffer = b""

    def split_frames(self, data: bytes) -> list[bytes]:
        """Return the frames that `data` completes. Stray bytes form a frame of their own."""
        buffer = self._buffer + data
        frames = []
        start = 0
        for trailer in TRAILER.finditer(buffer):
            message_start = buffer.rfind(MESSAGE_START, start, trailer.end())
            if message_start > start:
                frames.append(buffer[start:message_start])
                start = message_start
            frames.append(buffer[start : trailer.end()])
            start = trailer.end()
        self._buffer = buffer[start:]
        if len(self._buffer) > MAX_MESSAGE_BYTES:
            frames.append(self._buffer)
            self._buffer = b""
        return frames
