from typing import BinaryIO

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db
from tickwire.core.errors import ImportFileError
from tickwire.core.languages import Language
from tickwire.gateways.source_client import MAX_BYTES
from tickwire.news.importer import import_feed
from tickwire.news.models import ArticleKind, Category
from tickwire.news.retagging import retag_articles
from tickwire.news.settings import NewsSettings, NewsSource

news_commands = AppGroup("news", help="Manage news articles.")


def build_news_source(name: str, options: dict[str, str | None]) -> NewsSource:
    """Return the configured source of that `name`, if any, with the given `options` applied."""
    configured = get_settings(NewsSettings).find_news_source(name)
    defaults = configured.model_dump(include=set(options)) if configured else {}
    given_options = {option: value for option, value in options.items() if value}
    try:
        return NewsSource.model_validate({"source": name} | defaults | given_options)
    except ValidationError as error:
        cause = error.errors()[0]
        option_name = f"--{cause['loc'][0]}".replace("_", "-")
        raise click.BadParameter(cause["msg"], param_hint=option_name) from error


@news_commands.command("import")
@click.argument("file", type=click.File("rb"))
@click.option("--source", required=True, help="The publisher's name, as readers see it.")
@click.option("--kind", type=click.Choice([kind.value for kind in ArticleKind]))
@click.option(
    "--category",
    type=click.Choice([category.value for category in Category]),
    help="The category of items that no keyword assigns.",
)
@click.option(
    "--language",
    type=click.Choice([language.value for language in Language]),
    help="Overrides the language that the file states.",
)
@click.option("--time-zone", help="The IANA zone of dates with no zone or an ambiguous one.")
def import_file(file: BinaryIO, source: str, **options: str | None) -> None:
    """Import an RSS or Atom file."""
    news_source = build_news_source(source, options)
    try:
        created, updated, unchanged, warnings = import_feed(file.read(MAX_BYTES + 1), news_source)
    except ImportFileError as error:
        raise click.ClickException(f"{file.name}: {error}") from error
    for warning in warnings:
        click.echo(f"Warning: {file.name}: {warning}", err=True)
    item_count = created + updated + unchanged
    click.echo(f"{item_count} items: {created} created, {updated} updated, {unchanged} unchanged")


@news_commands.command("retag")
def retag_stored_articles() -> None:
    """Tag the stored articles again, as after a change of a source's language."""
    with atomic():
        article_count = retag_articles(db.session.connection())
    click.echo(f"{article_count} articles tagged")
