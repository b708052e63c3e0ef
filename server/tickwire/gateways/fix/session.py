"""The initiator's side of one FIX 4.4 session, without I/O: bytes in, bytes and ticks out.

Sequence numbers restart at each logon. No resend is requested, because its prices would be stale.
"""

import logging
from collections.abc import Mapping

from tickwire.core.database import get_utc_now
from tickwire.gateways.fix.codec import (
    Field,
    FrameSplitter,
    Message,
    MessageType,
    Tag,
    decode_message,
    encode_message,
)
from tickwire.gateways.fix.market_data import INPUT_ERRORS, MarketDataReader
from tickwire.gateways.fix.order_book import BID, OFFER, OrderBookOverflowError
from tickwire.gateways.fix.settings import FixSettings
from tickwire.gateways.fix.subscriptions import Subscription, Subscriptions
from tickwire.gateways.quote_source import TickBatch

logger = logging.getLogger(__name__)

LOGON_TIMEOUT_SECONDS = 10
# The venue's heartbeat may be late by 20% of the interval before a TestRequest is sent.
TEST_REQUEST_INTERVALS = 1.2
SNAPSHOT_AND_UPDATES = 1
EXCHANGE_SYMBOL_SOURCE = 8
QUOTE_ACCEPTED = 0
REJECT_TYPES = {
    MessageType.REJECT,
    MessageType.BUSINESS_MESSAGE_REJECT,
    MessageType.MARKET_DATA_REQUEST_REJECT,
}


class FixSession:
    """Logs on, subscribes and keeps the session alive. `now` is a monotonic time in seconds."""

    def __init__(
        self, settings: FixSettings, provider_symbols: Mapping[str, str], now: float
    ) -> None:
        self.is_logged_on = False
        self.end_reason: str | None = None
        """Once set, the caller sends the remaining output and disconnects."""
        self._settings = settings
        self._splitter = FrameSplitter()
        self._subscriptions = Subscriptions(provider_symbols, settings.fix_requests_per_second)
        self._reader = MarketDataReader(
            self._subscriptions.by_request_id.values(),
            use_entry_time=settings.fix_tick_time == "entry",
        )
        self._output = bytearray()
        self._next_outgoing_number = 1
        self._next_incoming_number = 1
        self._now = self._started_at = self._sent_at = self._received_at = now
        self._test_request_sent_at: float | None = None
        self._send_logon()

    def process_input(self, data: bytes, now: float) -> TickBatch:
        """Handle `data`, which may be empty, and then the timers."""
        self._now = now
        for frame in self._splitter.split_frames(data):
            if self.end_reason is None:
                self._process_frame(frame)
        if self.end_reason is None:
            self._check_timers()
        rejected_symbols = self._subscriptions.rejected_symbols
        has_subscription = len(rejected_symbols) < len(self._subscriptions.by_request_id)
        is_connected = self.is_logged_on and has_subscription
        return TickBatch(*self._reader.pop_results(), is_connected, rejected_symbols)

    def pop_output(self) -> bytes:
        output, self._output = self._output, bytearray()
        return bytes(output)

    def end_session(self, reason: str) -> None:
        if self.is_logged_on:
            self._send_message(MessageType.LOGOUT)
        self.is_logged_on = False
        self.end_reason = reason

    def _process_frame(self, frame: bytes) -> None:
        try:
            message = decode_message(frame)
            self._received_at = self._now
            self._test_request_sent_at = None
            if self._accept_sequence_number(message.values):
                self._dispatch_message(message)
        except INPUT_ERRORS as error:
            self._reader.reject_input(error)
        except OrderBookOverflowError as error:
            self.end_session(str(error))

    def _accept_sequence_number(self, values: dict[str, str]) -> bool:
        """Return whether the message is to be handled."""
        message_type = values[Tag.MSG_TYPE]
        number, expected_number = int(values[Tag.MSG_SEQ_NUM]), self._next_incoming_number
        if number == expected_number and message_type != MessageType.SEQUENCE_RESET:
            self._next_incoming_number += 1
            return True
        if message_type == MessageType.LOGOUT:
            return True
        if number < expected_number and values.get(Tag.POSS_DUP_FLAG) == "Y":
            return False
        if message_type == MessageType.SEQUENCE_RESET:
            number = int(values[Tag.NEW_SEQ_NO])
        if number != expected_number:
            problem = f"MsgSeqNum is {number}, expected {expected_number}"
            if number < expected_number or self._reader.depends_on_every_message:
                self.end_session(problem)
                return False
        is_reset = message_type == MessageType.SEQUENCE_RESET
        self._next_incoming_number = number if is_reset else number + 1
        return True

    def _dispatch_message(self, message: Message) -> None:
        values = message.values
        match values[Tag.MSG_TYPE]:
            case MessageType.SNAPSHOT | MessageType.INCREMENTAL_REFRESH if self.is_logged_on:
                self._subscriptions.confirm_ticks(self._reader.read_message(message))
            case MessageType.LOGOUT:
                self.end_session(f"the venue logged out: {values.get(Tag.TEXT, '')!r}")
            case MessageType.LOGON if not self.is_logged_on:
                self.is_logged_on = True
                logger.info("Logged on to %s.", self._settings.fix_target_comp_id)
            case message_type if not self.is_logged_on:
                text = values.get(Tag.TEXT, "")
                self.end_session(f"MsgType {message_type!r} came before Logon: {text!r}")
            case MessageType.MASS_QUOTE:
                self._acknowledge_mass_quote(values.get(Tag.QUOTE_ID))
                self._subscriptions.confirm_ticks(self._reader.read_message(message))
            case MessageType.TEST_REQUEST:
                test_request_id = values.get(Tag.TEST_REQ_ID) or None
                self._send_message(MessageType.HEARTBEAT, (Tag.TEST_REQ_ID, test_request_id))
            case MessageType.RESEND_REQUEST:
                self._send_gap_fill(int(values[Tag.BEGIN_SEQ_NO]))
            case message_type if message_type in REJECT_TYPES:
                self._subscriptions.handle_reject(values, self._now)

    def _check_timers(self) -> None:
        if not self.is_logged_on:
            if self._now - self._started_at >= LOGON_TIMEOUT_SECONDS:
                self.end_session(f"no reply to Logon within {LOGON_TIMEOUT_SECONDS} s")
            return
        interval = self._settings.fix_heartbeat_seconds
        if self._test_request_sent_at is not None:
            if self._now - self._test_request_sent_at >= interval:
                self.end_session(f"no reply to TestRequest within {interval} s")
                return
        elif self._now - self._received_at >= interval * TEST_REQUEST_INTERVALS:
            self._test_request_sent_at = self._now
            test_request_id = self._next_outgoing_number
            self._send_message(MessageType.TEST_REQUEST, (Tag.TEST_REQ_ID, test_request_id))
        while subscription := self._subscriptions.pop_due_request(self._now):
            self._send_subscription(subscription)
        if self._now - self._sent_at >= interval:
            self._send_message(MessageType.HEARTBEAT)

    def _send_logon(self) -> None:
        self._send_message(
            MessageType.LOGON,
            (Tag.ENCRYPT_METHOD, 0),
            (Tag.HEART_BT_INT, self._settings.fix_heartbeat_seconds),
            (Tag.RESET_SEQ_NUM_FLAG, "Y"),
            (Tag.USERNAME, self._settings.fix_username),
            (Tag.PASSWORD, self._settings.fix_password.get_secret_value()),
        )

    def _send_subscription(self, subscription: Subscription) -> None:
        """Request one symbol, so that a reject affects no other."""
        subscription.sequence_number = self._next_outgoing_number
        name = subscription.provider_symbol
        instrument: list[Field] = [(Tag.SYMBOL, name)]
        if self._settings.fix_symbol_field == "security_id":
            instrument = [(Tag.SECURITY_ID, name), (Tag.SECURITY_ID_SOURCE, EXCHANGE_SYMBOL_SOURCE)]
        self._send_message(
            MessageType.MARKET_DATA_REQUEST,
            (Tag.MD_REQ_ID, subscription.request_id),
            (Tag.SUBSCRIPTION_REQUEST_TYPE, SNAPSHOT_AND_UPDATES),
            (Tag.MARKET_DEPTH, self._settings.fix_market_depth),
            (Tag.MD_UPDATE_TYPE, int(self._settings.fix_update_type == "incremental")),
            (Tag.NO_MD_ENTRY_TYPES, 2),
            (Tag.MD_ENTRY_TYPE, BID),
            (Tag.MD_ENTRY_TYPE, OFFER),
            (Tag.NO_RELATED_SYM, 1),
            *instrument,
            *self._settings.fix_request_fields.items(),
        )

    def _acknowledge_mass_quote(self, quote_id: str | None) -> None:
        if quote_id:
            self._send_message(
                MessageType.MASS_QUOTE_ACKNOWLEDGEMENT,
                (Tag.QUOTE_ID, quote_id),
                (Tag.QUOTE_STATUS, QUOTE_ACCEPTED),
            )

    def _send_gap_fill(self, first_number: int) -> None:
        if 1 <= first_number < self._next_outgoing_number:
            fields: list[Field] = [
                (Tag.POSS_DUP_FLAG, "Y"),
                (Tag.ORIG_SENDING_TIME, get_utc_now()),
                (Tag.GAP_FILL_FLAG, "Y"),
                (Tag.NEW_SEQ_NO, self._next_outgoing_number),
            ]
            self._write_message(MessageType.SEQUENCE_RESET, first_number, fields)
            self._subscriptions.repeat_requests(first_number, self._now)

    def _send_message(self, message_type: MessageType, *fields: Field) -> None:
        self._write_message(message_type, self._next_outgoing_number, list(fields))
        self._next_outgoing_number += 1

    def _write_message(self, message_type: MessageType, number: int, fields: list[Field]) -> None:
        header: list[Field] = [
            (Tag.SENDER_COMP_ID, self._settings.fix_sender_comp_id),
            (Tag.TARGET_COMP_ID, self._settings.fix_target_comp_id),
            (Tag.MSG_SEQ_NUM, number),
            (Tag.SENDER_SUB_ID, self._settings.fix_sender_sub_id),
            (Tag.TARGET_SUB_ID, self._settings.fix_target_sub_id),
            (Tag.SENDING_TIME, get_utc_now()),
        ]
        self._output += encode_message(message_type, header + fields)
        self._sent_at = self._now
