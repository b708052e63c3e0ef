from datetime import UTC, datetime, time, timedelta

import sqlalchemy as sa
from flask import request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import StringField
from wtforms.validators import DataRequired, Length, Optional, Regexp

from tickwire.backoffice import audit
from tickwire.backoffice.formatting import format_time
from tickwire.backoffice.forms import ConsoleForm
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import ConsoleView
from tickwire.backoffice.views.events import parse_day
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.database import atomic, get_utc_now
from tickwire.core.errors import NotFoundError
from tickwire.market import corrections
from tickwire.market.instruments import get_instrument, list_symbols, normalize_symbol
from tickwire.market.models import Candle
from tickwire.market.trading_clock import Frame

KEY_TIME_FORMAT = "%Y%m%dT%H%M%z"
MAX_REASON_LENGTH = 500
PRICE_VALIDATORS = [
    Optional(),
    Regexp(r"[0-9]{1,9}(\.[0-9]{1,9})?\Z", message="Enter a price such as 1.08412."),
]


class CandleForm(ConsoleForm):
    o = StringField("Open", PRICE_VALIDATORS)
    h = StringField("High", PRICE_VALIDATORS)
    l = StringField("Low", PRICE_VALIDATORS)  # noqa: E741
    c = StringField("Close", PRICE_VALIDATORS)
    reason = StringField(
        "Reason",
        [DataRequired(), Length(max=MAX_REASON_LENGTH)],
        description="Kept in the audit log. Clients do not see it.",
    )

    def get_changes(self) -> dict[str, float]:
        """Return the prices that were entered. The feed may have moved the others meanwhile."""
        return {
            name: float(self[name].data) for name in corrections.Prices._fields if self[name].data
        }


def build_candle_url(candle: Candle) -> str:
    key = f"{candle.symbol.replace('/', '')}-{candle.frame}-{candle.t:%Y%m%dT%H%M}Z"
    return url_for(".correct_candle", key=key)


def get_candle_by_key(key: str) -> Candle:
    try:
        symbol, frame, time_text = key.split("-")
        start_time = datetime.strptime(time_text, KEY_TIME_FORMAT)
        return corrections.get_candle(normalize_symbol(symbol), Frame(frame), start_time)
    except ValueError as error:
        raise NotFoundError("Candle", key) from error


class CandleView(ConsoleView):
    slug = "candles"
    title = "Candles"
    icon = "candle"
    description = (
        "Remove a wrong price from the charts. Open a candle to find the minute that holds it."
    )
    roles = (Role.EDITOR,)

    @expose("/")
    def list_candles(self) -> ResponseReturnValue:
        symbols = list_symbols()
        instrument = get_instrument(request.args.get("symbol", symbols[0]))
        frame = request.args.get("frame", Frame.D1, type=Frame)
        day = request.args.get("date", get_utc_now().date(), type=parse_day)
        statement = sa.select(Candle).filter_by(symbol=instrument.symbol, frame=frame)
        statement = statement.where(
            Candle.t < datetime.combine(day, time.min, UTC) + timedelta(days=1)
        )
        cursor = request.args.get("cursor")
        page = fetch_page(
            statement, [Candle.t], limit=DEFAULT_PAGE_SIZE, cursor=cursor, descending=True
        )
        return self.render_page(
            "candles",
            page=page,
            symbols=symbols,
            instrument=instrument,
            frames=Frame,
            frame=frame,
            day=day,
            build_candle_url=build_candle_url,
        )

    @expose("/<key>", methods=("GET", "POST"))
    def correct_candle(self, key: str) -> ResponseReturnValue:
        candle = get_candle_by_key(key)
        form = CandleForm()
        if form.validate_on_submit():
            changes = form.get_changes()
            if not changes:
                return self.confirm_change("Nothing was changed.", request.path)
            with form.catch_refusal(), atomic():
                previous = corrections.correct_candle(
                    candle.symbol, candle.frame, candle.t, changes
                )
                described_changes = [
                    f"{form[name].label.text}: {getattr(previous, name)} → {price}"
                    for name, price in changes.items()
                ]
                audit.add_entry(
                    get_current_member(),
                    AuditAction.CANDLE_CORRECTED,
                    f"{candle.symbol} {candle.frame}, {format_time(candle.t)}",
                    subject_id=key,
                    note="; ".join([*described_changes, form.reason.data or ""]),
                )
                message = "The candle and the larger ones that contain it are corrected."
                return self.confirm_change(message, request.path)
        return self.render_page(
            "candle",
            form=form,
            candle=candle,
            parts=corrections.list_parts(candle),
            instrument=get_instrument(candle.symbol),
            build_candle_url=build_candle_url,
        )
