from marshmallow import fields, validate

from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.market.instruments import SYMBOL_PATTERN
from tickwire.realtime.bus import CALENDAR_ROOM, NEWS_ROOM, SEMINARS_ROOM, get_quotes_room

PUBLIC_ROOM_PATTERNS = [get_quotes_room(SYMBOL_PATTERN), NEWS_ROOM, CALENDAR_ROOM, SEMINARS_ROOM]


class StatusSchema(ApiSchema):
    server_time = TimeField(required=True, attribute="serverTime")
    feed_alive = fields.Boolean(required=True, attribute="feedAlive")
    trading_week = fields.Boolean(required=True, attribute="tradingWeek")
    simulated = fields.Boolean(required=True)
    unavailable_symbols = fields.List(
        fields.String(), required=True, attribute="unavailableSymbols"
    )


class RoomsSchema(ApiSchema):
    """The payload of the socket events `join` and `leave`."""

    rooms = fields.List(
        fields.String(
            validate=validate.Regexp(
                rf"({'|'.join(PUBLIC_ROOM_PATTERNS)})\Z", error="Not a public room."
            )
        ),
        required=True,
    )
