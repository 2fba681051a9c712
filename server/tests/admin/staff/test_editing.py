import asyncio
from unittest.mock import ANY

import pytest
from sqlmodel import select

from pulih.mail.models import PendingMail
from pulih.members.models import User
from tests.support.admin import sign_in_administrator
from tests.support.audit import list_audit_entries
from tests.support.pages import get_field_errors, get_form_values, get_texts

NEW_URL = "/admin/staff/new"
STAFF_VALUES = {
    "name": "Devi a/p D'Cruz @ <b>Dewi</b>",
    "email": "Devi@Example.org",
    "member_no": "00123",
    "staff_category": "Academic",
    "card_valid_year": "2026",
    "locale": "ms",
    "is_verifier": "on",
}


def build_edit_url(account):
    return f"/admin/staff/{account.user.id}/edit"


async def list_pending_mail(session):
    return (await session.exec(select(PendingMail.kind, PendingMail.recipient))).all()


async def test_created_staff_is_shown_verbatim(admin_client):
    response = await admin_client.post(NEW_URL, STAFF_VALUES)

    assert get_texts(response, "h1, .subtitle") == [STAFF_VALUES["name"], "00123 · Academic"]


async def test_invalid_form_keeps_values_and_marks_each_field(admin_client):
    values = STAFF_VALUES | {"email": "devi.example.org", "member_no": "", "card_valid_year": "26"}

    response = await admin_client.post(NEW_URL, values)

    assert get_form_values(response) == values | {"draft_token": ANY}
    assert list(get_field_errors(response)) == ["email", "member_no", "card_valid_year"]


async def test_duplicate_identifiers_name_their_owner(admin_client, accounts):
    await accounts.create_member(name="Aminah", email="devi@example.org", member_no="S1")

    response = await admin_client.post(NEW_URL, STAFF_VALUES | {"member_no": "s1"})

    assert get_field_errors(response) == {
        "email": "Aminah already uses this email address.",
        "member_no": "Aminah already has this staff number.",
    }


async def test_concurrent_duplicate_is_a_field_error(admin_client):
    responses = await asyncio.gather(*(admin_client.post(NEW_URL, STAFF_VALUES) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_edit_audits_only_changed_fields(admin_client, administrator, member, session):
    await admin_client.submit_form(build_edit_url(member), is_approver="on")

    [entry] = await list_audit_entries(session)
    assert entry.actor_user_id == administrator.user.id
    assert (entry.before, entry.after) == ({"roles": ["member"]}, {"roles": ["member", "approver"]})


async def test_unchanged_form_is_not_audited(admin_client, verifier, session):
    await admin_client.submit_form(build_edit_url(verifier))

    assert await list_audit_entries(session) == []


async def test_email_change_revokes_sessions(admin_client, client, member):
    await admin_client.submit_form(build_edit_url(member), email="new@example.org")

    assert (await client.get("/me", headers=member.headers)).status_code == 401


async def test_email_change_mails_old_address(admin_client, member, session):
    await admin_client.submit_form(build_edit_url(member), email="new@example.org")

    assert await list_pending_mail(session) == [("email_changed", member.user.email)]


async def test_email_change_before_activation_cancels_invitation(
    admin_client, accounts, session, settings
):
    settings.mail_server = "127.0.0.1"
    account = await accounts.create_member(password_hash=None)
    await admin_client.post("/admin/staff/invitations")

    response = await admin_client.submit_form(build_edit_url(account), email="new@example.org")

    assert await list_pending_mail(session) == []
    assert "Not invited" in get_texts(response, ".chip")


@pytest.mark.parametrize("changes", [{"is_approver": "on"}, {"is_verifier": None}])
async def test_administrator_cannot_change_own_roles(client, accounts, changes):
    account = await accounts.create_verifier(is_administrator=True)
    admin_client = await sign_in_administrator(client, account)

    response = await admin_client.submit_form(build_edit_url(account), **changes)

    assert list(get_field_errors(response)) == ["roles"]


async def test_administrator_cannot_change_own_category(client, accounts):
    account = await accounts.create_member(is_administrator=True)
    admin_client = await sign_in_administrator(client, account)

    response = await admin_client.submit_form(build_edit_url(account), staff_category="Director")

    assert list(get_field_errors(response)) == ["staff_category"]


async def test_email_of_another_administrator_cannot_be_changed(admin_client, accounts):
    account = await accounts.create_member(is_administrator=True)

    response = await admin_client.submit_form(build_edit_url(account), email="new@example.org")

    assert list(get_field_errors(response)) == ["email"]


async def test_administrator_keeps_roles_when_editing_own_name(client, accounts, session):
    account = await accounts.create_verifier(is_administrator=True)
    admin_client = await sign_in_administrator(client, account)

    await admin_client.submit_form(build_edit_url(account), name="Aminah")

    user = await session.get_one(User, account.user.id)
    assert (user.name, user.roles) == ("Aminah", ["member", "verifier"])


async def test_administrator_account_gains_staff_record(admin_client, administrator):
    values = STAFF_VALUES | {"email": administrator.user.email, "is_verifier": ""}

    response = await admin_client.post(NEW_URL, values)

    assert response.url.path == f"/admin/staff/{administrator.user.id}"


async def test_administrator_cannot_add_self_as_reviewer(admin_client, administrator):
    response = await admin_client.post(NEW_URL, STAFF_VALUES | {"email": administrator.user.email})

    assert list(get_field_errors(response)) == ["roles"]
