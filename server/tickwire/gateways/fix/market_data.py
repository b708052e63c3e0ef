"""Turns snapshots, incremental refreshes and mass quotes into ticks."""

from collections.abc import Collection
from datetime import datetime

from tickwire.gateways.fix.codec import Message, MessageType, Tag, parse_timestamp
from tickwire.gateways.fix.order_book import BID, OFFER, OrderBook, parse_price
from tickwire.gateways.fix.subscriptions import Subscription
from tickwire.gateways.quote_source import Rejection, RejectionCause, Tick

NEW_ACTION = "0"
DELETE_ACTION = "2"
CANCELLED_SIZE = "-1"
CLOSED_CONDITION = "B"
MASS_QUOTE_SIDES = [
    (BID, Tag.BID_PX, Tag.BID_SPOT_RATE, Tag.BID_SIZE),
    (OFFER, Tag.OFFER_PX, Tag.OFFER_SPOT_RATE, Tag.OFFER_SIZE),
]

Entry = dict[str, str]


class UnknownSymbolError(Exception):
    """The message names no subscribed instrument."""


INPUT_ERRORS = (UnknownSymbolError, KeyError, ValueError)


def split_group(message: Message, *first_tags: str) -> tuple[Entry, list[Entry]]:
    """Return the fields before a repeating group, and its entries, which start at `first_tags`."""
    header: Entry = {}
    entries: list[Entry] = []
    current = header
    for tag, value in message.fields:
        if tag in first_tags:
            current = {}
            entries.append(current)
        current[tag] = value
    return header, entries


def is_closed(entry: Entry) -> bool:
    """Return whether QuoteCondition, a space-separated list, marks `entry` as closed."""
    return Tag.QUOTE_CONDITION in entry and CLOSED_CONDITION in entry[Tag.QUOTE_CONDITION].split()


def parse_entry_times(entries: list[Entry]) -> list[datetime]:
    return [
        parse_timestamp(f"{entry[Tag.MD_ENTRY_DATE]}-{entry[Tag.MD_ENTRY_TIME]}")
        for entry in entries
        if Tag.MD_ENTRY_DATE in entry and Tag.MD_ENTRY_TIME in entry
    ]


def apply_top_entry(book: OrderBook, side: str, entry: Entry) -> None:
    """Apply an incremental entry without MDEntryID, which is the top of the book."""
    action = entry[Tag.MD_UPDATE_ACTION]
    if action == DELETE_ACTION:
        price = parse_price(entry[Tag.MD_ENTRY_PX]) if Tag.MD_ENTRY_PX in entry else None
        book.delete_top_price(side, price)
    elif is_closed(entry):
        book.clear_side(side)
    elif action == NEW_ACTION or Tag.MD_ENTRY_PX in entry:
        book.set_top_price(side, parse_price(entry[Tag.MD_ENTRY_PX]), is_new=action == NEW_ACTION)


def apply_level_entry(book: OrderBook, side: str, entry: Entry) -> None:
    entry_id, action = entry[Tag.MD_ENTRY_ID], entry[Tag.MD_UPDATE_ACTION]
    previous_id = entry.get(Tag.MD_ENTRY_REF_ID, entry_id)
    if action == DELETE_ACTION or is_closed(entry):
        book.delete_level(side, previous_id)
    elif action == NEW_ACTION or Tag.MD_ENTRY_PX in entry:
        price = parse_price(entry[Tag.MD_ENTRY_PX])
        book.delete_level(side, previous_id)
        book.set_level(side, entry_id, price)


def apply_quote_entries(book: OrderBook, entries: list[Entry]) -> None:
    """Apply one book's entries of a mass quote.

    Standard prices (132, 133) replace their side, since entry ids may differ in each message.
    Spot rates (188, 190) change one level each.
    """
    for side, price_tag, spot_rate_tag, size_tag in MASS_QUOTE_SIDES:
        if any(price_tag in entry for entry in entries):
            book.clear_side(side)
        for entry in entries:
            if entry.get(size_tag) == CANCELLED_SIZE or is_closed(entry):
                book.delete_level(side, entry[Tag.QUOTE_ENTRY_ID])
            elif price := entry.get(price_tag, entry.get(spot_rate_tag)):
                book.set_level(side, entry[Tag.QUOTE_ENTRY_ID], parse_price(price))


class MarketDataReader:
    """Holds the order books of one session."""

    def __init__(self, subscriptions: Collection[Subscription], *, use_entry_time: bool) -> None:
        self.depends_on_every_message = False
        """Whether a book is built from changes, so that a lost message invalidates it."""
        self._use_entry_time = use_entry_time
        self._books = {item.provider_symbol: OrderBook(item.symbol) for item in subscriptions}
        self._names_by_request_id = {
            item.request_id: item.provider_symbol for item in subscriptions
        }
        self._ticks: list[Tick] = []
        self._rejections: list[Rejection] = []

    def read_message(self, message: Message) -> list[Tick]:
        """Return the ticks that `message` adds, or raise one of INPUT_ERRORS if it is unusable."""
        first_index = len(self._ticks)
        match message.values[Tag.MSG_TYPE]:
            case MessageType.SNAPSHOT:
                self._read_snapshot(message)
            case MessageType.INCREMENTAL_REFRESH:
                self._read_incremental_refresh(message)
            case MessageType.MASS_QUOTE:
                self._read_mass_quote(message)
        return self._ticks[first_index:]

    def reject_input(self, error: Exception) -> None:
        is_unknown = isinstance(error, UnknownSymbolError)
        cause = RejectionCause.UNKNOWN_SYMBOL if is_unknown else RejectionCause.MALFORMED
        detail = f"tag {error} is missing" if isinstance(error, KeyError) else str(error)
        self._rejections.append(Rejection(cause, detail))

    def pop_results(self) -> tuple[list[Tick], list[Rejection]]:
        results = self._ticks, self._rejections
        self._ticks, self._rejections = [], []
        return results

    def _read_snapshot(self, message: Message) -> None:
        header, entries = split_group(message, Tag.MD_ENTRY_TYPE)
        if int(header[Tag.NO_MD_ENTRIES]) != len(entries):
            raise ValueError(f"NoMDEntries is {header[Tag.NO_MD_ENTRIES]}, not {len(entries)}")
        book = self._get_book(message.values)
        price_entries, levels = [], []
        for entry in entries:
            if (side := entry[Tag.MD_ENTRY_TYPE]) in (BID, OFFER):
                price_entries.append(entry)
                if not is_closed(entry):
                    price = parse_price(entry[Tag.MD_ENTRY_PX])
                    levels.append((side, entry.get(Tag.MD_ENTRY_ID), price))
        time = self._get_time(header, price_entries)
        book.replace_levels(levels)
        self._add_tick(book, time)

    def _read_incremental_refresh(self, message: Message) -> None:
        """Apply every valid entry, since discarding one would invalidate its book."""
        header, entries = split_group(message, Tag.MD_UPDATE_ACTION)
        entries_by_book: dict[OrderBook, list[Entry]] = {}
        instrument_fields = header
        for entry in entries:
            # An entry that names no instrument belongs to that of the entry before it.
            if Tag.SYMBOL in entry or Tag.SECURITY_ID in entry:
                instrument_fields = entry
            try:
                book = self._get_entry_book(entry, instrument_fields)
                if self._apply_entry(book, entry):
                    entries_by_book.setdefault(book, []).append(entry)
            except INPUT_ERRORS as error:
                self.reject_input(error)
        for book, book_entries in entries_by_book.items():
            self._add_tick(book, self._get_time(header, book_entries))

    def _apply_entry(self, book: OrderBook, entry: Entry) -> bool:
        """Apply `entry` if it is a bid or an offer, and return whether it is."""
        entry_id = entry.get(Tag.MD_ENTRY_REF_ID) or entry.get(Tag.MD_ENTRY_ID)
        side = entry.get(Tag.MD_ENTRY_TYPE) or book.find_side(entry_id)
        if side is None or side not in (BID, OFFER):
            return False
        if Tag.MD_ENTRY_ID in entry:
            self.depends_on_every_message = True
            apply_level_entry(book, side, entry)
        else:
            apply_top_entry(book, side, entry)
        return True

    def _read_mass_quote(self, message: Message) -> None:
        """Apply each entry to the instrument that it names, or that its QuoteSetID requested."""
        header, entries = split_group(message, Tag.QUOTE_SET_ID, Tag.QUOTE_ENTRY_ID)
        self.depends_on_every_message = True
        entries_by_book: dict[OrderBook, list[Entry]] = {}
        request_id = ""
        for entry in entries:
            if Tag.QUOTE_SET_ID in entry:
                request_id = entry[Tag.QUOTE_SET_ID]
                continue
            try:
                book = self._get_book(entry | {Tag.MD_REQ_ID: request_id})
                entries_by_book.setdefault(book, []).append(entry)
            except UnknownSymbolError as error:
                self.reject_input(error)
        for book, book_entries in entries_by_book.items():
            try:
                apply_quote_entries(book, book_entries)
                self._add_tick(book, self._get_time(header, []))
            except INPUT_ERRORS as error:
                self.reject_input(error)

    def _get_book(self, fields: Entry) -> OrderBook:
        if book := self._books.get(fields.get(Tag.SYMBOL, "")):
            return book
        names = [fields[tag] for tag in (Tag.SYMBOL, Tag.SECURITY_ID) if tag in fields]
        request_id = fields.get(Tag.MD_REQ_ID, "")
        for name in names or [self._names_by_request_id.get(request_id, "")]:
            if name in self._books:
                return self._books[name]
        raise UnknownSymbolError(f"no subscription for symbols {names} or MDReqID {request_id!r}")

    def _get_entry_book(self, entry: Entry, instrument_fields: Entry) -> OrderBook:
        """Find the book of `entry`, by its id if it is a change or delete without a symbol."""
        entry_id = entry.get(Tag.MD_ENTRY_REF_ID) or entry.get(Tag.MD_ENTRY_ID)
        if entry is not instrument_fields and entry[Tag.MD_UPDATE_ACTION] != NEW_ACTION:
            books = [book for book in self._books.values() if book.find_side(entry_id)]
            if len(books) == 1:
                return books[0]
        return self._get_book(instrument_fields)

    def _get_time(self, header: Entry, entries: list[Entry]) -> datetime:
        if self._use_entry_time and (entry_times := parse_entry_times(entries)):
            return max(entry_times)
        return parse_timestamp(header[Tag.SENDING_TIME])

    def _add_tick(self, book: OrderBook, time: datetime) -> None:
        if best_prices := book.get_best_prices():
            self._ticks.append(Tick(book.symbol, time, *best_prices))
