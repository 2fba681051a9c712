import pytest

from tests.support.admin import submit_sign_in_form
from tests.support.audit import list_audit_entries
from tests.support.commands import run_command

pytestmark = pytest.mark.usefixtures("command_environment")

NEW_PASSWORD = " a new passphrase "


@pytest.fixture
async def administrator(accounts):
    return await accounts.create_administrator(email="hr@example.org")


async def run_with_password(command, email, password=NEW_PASSWORD):
    return await run_command(command, email, "--password-stdin", stdin=f"{password}\n")


async def can_sign_in(client, email):
    return (await submit_sign_in_form(client, email, NEW_PASSWORD)).is_redirect


async def test_create_admin_prompts_for_password(client):
    await run_command("create-admin", "HR@example.org", stdin=f"{NEW_PASSWORD}\n" * 2)

    assert await can_sign_in(client, "hr@example.org")


async def test_create_admin_promotes_staff_member(client, member):
    await run_with_password("create-admin", member.user.email)

    assert await can_sign_in(client, member.user.email)


async def test_create_admin_is_audited_without_actor(session):
    await run_with_password("create-admin", "hr@example.org")

    [entry] = await list_audit_entries(session)
    assert (entry.action, entry.actor_user_id) == ("administrator_created", None)


async def test_set_password_replaces_password(client, administrator):
    await run_with_password("set-password", "hr@example.org")

    assert await can_sign_in(client, "hr@example.org")


async def test_set_password_revokes_sessions(admin_client):
    await run_with_password("set-password", "hr@example.org")

    assert (await admin_client.get("/admin")).url.path == "/admin/sign-in"


async def test_remove_admin_ends_back_office_access(admin_client):
    await run_command("remove-admin", "hr@example.org")

    assert (await admin_client.get("/admin")).url.path == "/admin/sign-in"


@pytest.mark.parametrize(
    ("command", "email", "password", "expected_message"),
    [
        ("create-admin", "hr@example.org", NEW_PASSWORD, "already an administrator"),
        ("create-admin", "new@example.org", "short", "10 to 128 characters"),
        ("create-admin", "hr", NEW_PASSWORD, "not an email address"),
        ("set-password", "unknown@example.org", NEW_PASSWORD, "no account has email"),
    ],
)
async def test_invalid_command_fails_with_reason(
    administrator, command, email, password, expected_message
):
    result = await run_with_password(command, email, password)

    assert result.exit_code != 0
    assert expected_message in result.output
