from tickwire.backoffice.models import Role
from tickwire.backoffice.staff import grant_roles
from tickwire_dev.environment import DevEnvironment


def seed_data(environment: DevEnvironment) -> None:
    grant_roles("staff@example.test", list(Role))
