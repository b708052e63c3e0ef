from typing import BinaryIO

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from tickwire.core.context import get_settings
from tickwire.core.errors import ImportFileError
from tickwire.gateways.source_client import MAX_BYTES
from tickwire.news.importer import import_feed
from tickwire.news.models import ArticleKind, Category
from tickwire.news.settings import NewsSettings, NewsSource

news_commands = AppGroup("news", help="Manage news articles.")


def build_source(name: str, **options: str | None) -> NewsSource:
    """Options that are not given default to those of the configured feed of that name."""
    feed = get_settings(NewsSettings).find_news_feed(name)
    defaults = feed.model_dump(include=set(options)) if feed else {}
    given_options = {option: value for option, value in options.items() if value}
    try:
        return NewsSource.model_validate({"source": name} | defaults | given_options)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint="--source") from error


@news_commands.command("import")
@click.argument("file", type=click.File("rb"))
@click.option("--source", required=True, help="The publisher's name, as readers see it.")
@click.option("--kind", type=click.Choice([kind.value for kind in ArticleKind]))
@click.option(
    "--category",
    type=click.Choice([category.value for category in Category]),
    help="The category of items that no keyword assigns.",
)
def import_file(file: BinaryIO, source: str, kind: str | None, category: str | None) -> None:
    """Import an RSS or Atom file."""
    news_source = build_source(source, kind=kind, category=category)
    try:
        counts = import_feed(file.read(MAX_BYTES + 1), news_source)
    except ImportFileError as error:
        raise click.ClickException(f"{file.name}: {error}") from error
    click.echo(
        f"{sum(counts)} items: {counts.created} created, {counts.updated} updated, "
        f"{counts.unchanged} unchanged"
    )
