import pytest

from tests.backoffice.support import ConsoleClient
from tests.funds.support import FundedClient
from tickwire.backoffice.models import Role
from tickwire.backoffice.staff import grant_roles


@pytest.fixture
def browser(app):
    """A console client that is not signed in."""
    return ConsoleClient(app)


@pytest.fixture
def create_console(app):
    """Return a function that grants roles to an address and signs it in."""

    def create(email, roles=tuple(Role)):
        grant_roles(email, roles)
        console = ConsoleClient(app)
        console.sign_in(email)
        return console

    return create


@pytest.fixture
def console(create_console):
    return create_console("staff@example.test")


@pytest.fixture
def trader(app, environment):
    """A verified client whose live USD account has a balance of 100."""
    return FundedClient(app, environment, "trader@example.test", 100)
