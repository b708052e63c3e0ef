from datetime import UTC, datetime, time, timedelta
from http import HTTPStatus

import sqlalchemy as sa
from flask import request, url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import StringField
from wtforms.validators import DataRequired, Length, Optional, Regexp

from tickwire.backoffice import audit
from tickwire.backoffice.edit_forms import STALE_FORM_TEXT, NoChangeError
from tickwire.backoffice.formatting import format_time
from tickwire.backoffice.forms import ConsoleForm
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.base import ConsoleView
from tickwire.backoffice.views.events import parse_day
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, fetch_page
from tickwire.core.database import atomic, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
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

    def __init__(self, candle: Candle) -> None:
        super().__init__()
        self.initial_prices = {
            name: request.form.get(f"initial_{name}", price, type=float)
            for name, price in corrections.get_prices(candle)._asdict().items()
        }
        """The prices that the page was opened with."""

    def get_changes(self) -> dict[str, float]:
        """Return the prices that were entered. The feed may have moved the others meanwhile."""
        return {
            name: float(self[name].data) for name in corrections.Prices._fields if self[name].data
        }

    def check_replaced_prices(self, replaced: corrections.Prices, digits: int) -> None:
        """Refuse a save that changes nothing, or replaces a price that the page did not show."""
        stored_prices = replaced._asdict()
        names = [name for name, price in self.get_changes().items() if price != stored_prices[name]]
        if not names:
            raise NoChangeError
        outdated_names = [
            name for name in names if stored_prices[name] != self.initial_prices[name]
        ]
        for name in outdated_names:
            self[name].errors = [f"Saving again replaces: {stored_prices[name]:.{digits}f}"]
        if outdated_names:
            self.initial_prices = stored_prices
            raise RefusalError("stale_form", STALE_FORM_TEXT, status=HTTPStatus.CONFLICT)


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


def save_correction(form: CandleForm, candle: Candle, key: str) -> None:
    """Correct and audit. Requires `atomic()`, which rolls back the correction of a stale form."""
    changes = form.get_changes()
    previous = corrections.correct_candle(candle.symbol, candle.frame, candle.t, changes)
    form.check_replaced_prices(previous, get_instrument(candle.symbol).digits)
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
        form = CandleForm(candle)
        if form.validate_on_submit():
            if not form.get_changes():
                return self.confirm_change("Nothing was changed.", request.path)
            try:
                with form.catch_refusal(), atomic():
                    save_correction(form, candle, key)
                    message = "The candle and the larger ones that contain it are corrected."
                    return self.confirm_change(message, request.path)
            except NoChangeError:
                message = "This is already saved. Nothing was changed."
                return self.confirm_change(message, request.path)
        return self.render_page(
            "candle",
            form=form,
            candle=candle,
            parts=corrections.list_parts(candle),
            instrument=get_instrument(candle.symbol),
            build_candle_url=build_candle_url,
        )
