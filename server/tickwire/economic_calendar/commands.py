from typing import BinaryIO
from zoneinfo import ZoneInfo, available_timezones

import click
from flask.cli import AppGroup

from tickwire.core.errors import ImportFileError
from tickwire.economic_calendar.importing import import_calendar
from tickwire.economic_calendar.models import FILE_SOURCE
from tickwire.economic_calendar.times import DateOrder
from tickwire.gateways.source_client import MAX_BYTES

calendar_commands = AppGroup("calendar", help="Manage the economic calendar.")


def parse_time_zone(name: str) -> ZoneInfo:
    if name not in available_timezones():
        raise ValueError(f"{name!r} is not an IANA time zone, such as UTC or America/New_York.")
    return ZoneInfo(name)


@calendar_commands.command("import")
@click.argument("file", type=click.File("rb"))
@click.option(
    "--time-zone", type=parse_time_zone, metavar="ZONE", help="The zone of times without an offset."
)
@click.option(
    "--date-order",
    type=click.Choice([order.value for order in DateOrder]),
    help="How to read 01-02-2026 if no date in the file settles it.",
)
@click.option(
    "--source",
    default=FILE_SOURCE,
    show_default=True,
    help="Only events of the same source are moved or cancelled.",
)
def import_file(
    file: BinaryIO, time_zone: ZoneInfo | None, date_order: str | None, source: str
) -> None:
    """Import the events of a JSON, XML or CSV file."""
    order = DateOrder(date_order) if date_order else None
    try:
        result = import_calendar(file.read(MAX_BYTES + 1), source, time_zone, order)
    except ImportFileError as error:
        raise click.ClickException(f"{file.name}: {error}") from error
    click.echo(
        f"{result.record_count} events: {len(result.created)} new, {len(result.updated)} updated, "
        f"{len(result.cancelled)} cancelled."
    )
