import httpx
import pytest
from sqlmodel import select

from pulih.auth.password_links import find_link_user
from pulih.mail.models import PendingMail
from pulih.members.models import Member, User
from tests.support.admin import sign_in_administrator
from tests.support.audit import list_audit_entries
from tests.support.pages import get_texts, parse_page


@pytest.fixture
async def new_member(accounts, settings):
    settings.mail_server = "127.0.0.1"
    return await accounts.create_member(password_hash=None)


async def post_action(admin_client, account, action):
    return await admin_client.post(f"/admin/staff/{account.user.id}/{action}")


async def create_link_token(admin_client, account):
    response = await post_action(admin_client, account, "invitation-link")
    return httpx.URL(parse_page(response).select_one("#link_url")["value"]).params["token"]


async def test_invitation_is_queued(admin_client, new_member, session):
    await post_action(admin_client, new_member, "invitation")

    assert (await session.exec(select(PendingMail.recipient))).all() == [new_member.user.email]


async def test_only_newest_link_is_valid(admin_client, new_member, session, now):
    old_token = await create_link_token(admin_client, new_member)

    new_token = await create_link_token(admin_client, new_member)

    assert await find_link_user(session, old_token, now) is None
    assert (await find_link_user(session, new_token, now)).id == new_member.user.id


@pytest.mark.parametrize("user_fields", [{}, {"password_hash": None, "is_active": False}])
async def test_link_is_refused_for_activated_or_deactivated_account(
    admin_client, accounts, user_fields
):
    account = await accounts.create_member(**user_fields)

    response = await post_action(admin_client, account, "invitation-link")

    assert response.status_code == 422


async def test_reissue_replaces_card_code(admin_client, member, session):
    await post_action(admin_client, member, "card-code")

    stored_member = await session.get_one(Member, member.member.id)
    assert stored_member.card_verification_code != member.member.card_verification_code


async def test_reactivation_does_not_restore_sessions(admin_client, client, member, session):
    await post_action(admin_client, member, "deactivate")

    await post_action(admin_client, member, "reactivate")

    assert (await session.get_one(User, member.user.id)).is_active
    assert (await client.get("/me", headers=member.headers)).status_code == 401


async def test_administrator_cannot_deactivate_self(client, accounts):
    account = await accounts.create_member(is_administrator=True)
    admin_client = await sign_in_administrator(client, account)

    response = await post_action(admin_client, account, "deactivate")

    assert get_texts(response, "[role=alert]") == [
        "You cannot deactivate your own account. Ask another administrator."
    ]


@pytest.mark.parametrize(
    ("action", "expected_audit_action", "expected_fields"),
    [
        ("invitation", "staff_invited", ["email"]),
        ("invitation-link", "invitation_link_created", []),
        ("card-code", "card_code_reissued", []),
        ("deactivate", "staff_deactivated", ["is_active"]),
    ],
)
async def test_action_is_audited_without_secrets(
    admin_client, new_member, session, action, expected_audit_action, expected_fields
):
    await post_action(admin_client, new_member, action)

    [entry] = await list_audit_entries(session)
    assert (entry.action, list(entry.after)) == (expected_audit_action, expected_fields)
