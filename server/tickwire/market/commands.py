import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from flask.cli import AppGroup

from tickwire.core.database import atomic
from tickwire.core.errors import ImportFileError, RefusalError
from tickwire.core.tabular import read_lines
from tickwire.market.candle_import import CandleImport
from tickwire.market.catalogue_import import import_catalogue
from tickwire.market.history_file import read_history
from tickwire.market.history_times import FileTimeZone, parse_file_time_zone
from tickwire.market.instruments import get_instrument, normalize_symbol
from tickwire.market.trading_clock import Frame

instrument_commands = AppGroup("instruments", help="Manage the instrument catalogue.")
candle_commands = AppGroup("candles", help="Manage price history.")

ROWS_PER_PROGRESS_UPDATE = 5000


file_argument = click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))


@contextmanager
def report_import_errors(file: Path) -> Iterator[None]:
    try:
        yield
    except ImportFileError as error:
        raise click.ClickException(f"{file}: {error}") from error
    except RefusalError as error:
        raise click.ClickException(error.message) from error


@instrument_commands.command("import")
@file_argument
def import_instruments(file: Path) -> None:
    """Replace the catalogue with FILE.

    Columns: symbol, group, pipSize, contractSize, digits; optionally providerSymbol and
    platformSymbol.
    """
    with report_import_errors(file):
        counts = import_catalogue(read_lines(file))
    click.echo(
        f"{counts.listed_count} instruments: "
        f"{counts.added_count} added, {counts.removed_count} removed."
    )


@candle_commands.command("import")
@file_argument
@click.option("--symbol", required=True, type=normalize_symbol, metavar="EUR/USD")
@click.option("--frame", required=True, type=click.Choice(Frame, case_sensitive=False))
@click.option(
    "--time-zone",
    type=parse_file_time_zone,
    metavar="ZONE",
    help="`server`, `histdata` or an IANA name. Required for an intraday file that states no zone.",
)
@click.option(
    "--replace",
    is_flag=True,
    help="Overwrite stored candles even if their prices are far from the file's.",
)
def import_candles(
    file: Path, symbol: str, frame: Frame, time_zone: FileTimeZone | None, replace: bool
) -> None:
    """Import FILE and fill the larger frames.

    FILE is an export of MetaTrader, Dukascopy, HistData, TradingView or Investing.com.
    """
    with report_import_errors(file), atomic():
        instrument = get_instrument(symbol)
        with click.progressbar(
            read_history(file, frame, time_zone),
            length=sum(1 for _ in read_lines(file)),
            label="Reading",
            file=sys.stderr,
            update_min_steps=ROWS_PER_PROGRESS_UPDATE,
        ) as rows:
            candle_import = CandleImport(instrument, frame, rows, replace=replace)
        counts = candle_import.counts
        with click.progressbar(length=counts.row_count, label="Storing", file=sys.stderr) as bar:
            candle_import.store_candles(bar.update)
    click.echo(f"{symbol}: {counts.row_count} rows read, {counts.filler_count} skipped as filler.")
    if counts.weekend_count:
        click.echo(f"{counts.weekend_count} weekend rows skipped.")
    for stored_frame, added_count in counts.added.items():
        click.echo(f"{stored_frame}: {added_count} added, {counts.changed[stored_frame]} changed.")
