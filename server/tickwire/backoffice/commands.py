from collections.abc import Callable, Collection, Sequence

import click
from flask.cli import AppGroup

from tickwire.backoffice import staff
from tickwire.backoffice.models import Role
from tickwire.core.errors import RefusalError

ROLE_CHOICE = click.Choice(Role, case_sensitive=False)

staff_commands = AppGroup("staff", help="Manage who may use the back office.")


def print_roles(email: str, roles: Sequence[Role]) -> None:
    click.echo(f"{email}: {', '.join(roles) or 'no access'}")


def apply_change(
    change_roles: Callable[[str, Collection[Role]], list[Role]], email: str, roles: Sequence[Role]
) -> None:
    try:
        print_roles(email, change_roles(email, roles))
    except RefusalError as error:
        raise click.ClickException(error.message) from error


@staff_commands.command("grant")
@click.argument("email")
@click.argument("roles", nargs=-1, required=True, type=ROLE_CHOICE)
def grant_roles(email: str, roles: Sequence[Role]) -> None:
    """Grant roles to the Google account EMAIL."""
    apply_change(staff.grant_roles, email, roles)


@staff_commands.command("revoke")
@click.argument("email")
@click.argument("roles", nargs=-1, type=ROLE_CHOICE)
def revoke_roles(email: str, roles: Sequence[Role]) -> None:
    """Revoke the given roles of EMAIL, or all of them if none is given."""
    apply_change(staff.revoke_roles, email, roles or list(Role))


@staff_commands.command("list")
def list_members() -> None:
    """Print each staff member's roles."""
    for member in staff.list_members():
        print_roles(member.email, member.roles)
