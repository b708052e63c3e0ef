import pytest

from tickwire.backoffice.audit import list_entries


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["staff", *arguments])


def test_grant_adds_to_the_existing_roles(run_command):
    run_command("grant", " Staff@Example.test", "reviewer")
    run_command("grant", "staff@example.test", "Finance", "reviewer")

    assert run_command("list").output == "staff@example.test: finance, reviewer\n"


def test_revoke_removes_the_named_role(run_command):
    run_command("grant", "staff@example.test", "reviewer", "finance")

    result = run_command("revoke", "staff@example.test", "finance")

    assert result.output == "staff@example.test: reviewer\n"


def test_revoke_without_roles_removes_the_member(run_command):
    run_command("grant", "staff@example.test", "reviewer", "finance")

    run_command("revoke", "staff@example.test")

    assert run_command("list").output == ""


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["grant", "staff", "editor"], "is not an email address"),
        (["grant", "staff@example.test", "owner"], "'owner' is not one of"),
        (["revoke", "unknown@example.test"], "does not exist"),
    ],
)
def test_invalid_arguments_are_named(run_command, arguments, expected_message):
    result = run_command(*arguments)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_each_effective_change_is_audited_once(run_command):
    run_command("grant", "staff@example.test", "editor")
    run_command("grant", "staff@example.test", "editor")
    run_command("revoke", "staff@example.test")

    assert [entry.action for entry in list_entries().items] == ["role_revoked", "role_granted"]
