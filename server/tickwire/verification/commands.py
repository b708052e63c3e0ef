import click
from flask.cli import AppGroup

from tickwire.core.errors import GatewayUnavailableError
from tickwire.verification.storage import list_document_ids, reencrypt_file

document_commands = AppGroup("documents", help="Manage the stored verification documents.")


@document_commands.command("reencrypt")
def reencrypt_documents() -> None:
    """Encrypt every document with the first key of DOCUMENT_ENCRYPTION_KEYS."""
    document_ids = list_document_ids()
    reencrypted_count = failure_count = 0
    for document_id in document_ids:
        try:
            reencrypted_count += reencrypt_file(document_id)
        except GatewayUnavailableError as error:
            failure_count += 1
            click.echo(f"{document_id}: {error}", err=True)
    click.echo(f"{len(document_ids)} documents: {reencrypted_count} encrypted again.")
    if failure_count:
        raise click.ClickException(f"{failure_count} failed. Keep the other keys and repeat.")
    click.echo("The other keys can be removed.")
