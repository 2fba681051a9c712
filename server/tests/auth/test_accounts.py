from datetime import timedelta
from uuid import uuid4

import pytest

from pulih.auth.accounts import change_email, delete_expired_records, invite_users, revoke_access
from pulih.members.models import User
from tests.support.accounts import sign_in
from tests.support.smtp import find_link


async def test_only_active_users_without_password_are_invited(
    session, accounts, member, now, deliver_mail, smtp_inbox
):
    new_member = await accounts.create_member(password_hash=None)
    leaver = await accounts.create_member(password_hash=None, is_active=False)
    user_ids = [account.user.id for account in (member, new_member, leaver)]

    invited_count = await invite_users(session, user_ids, now)

    await session.commit()
    await deliver_mail()
    assert invited_count == 1
    assert [message["To"] for message in smtp_inbox.messages] == [new_member.user.email]


async def test_invitation_records_its_time(session, accounts, now):
    account = await accounts.create_member(password_hash=None)

    await invite_users(session, [account.user.id], now)

    assert (await session.get_one(User, account.user.id)).invited_at == now


async def test_repeated_invitation_queues_one_mail(
    session, accounts, now, deliver_mail, smtp_inbox
):
    user_ids = [(await accounts.create_member(password_hash=None)).user.id for _ in range(2)]
    await invite_users(session, user_ids, now)

    await invite_users(session, user_ids, now)

    await session.commit()
    await deliver_mail()
    assert len(smtp_inbox.messages) == len(user_ids)


async def test_invitation_accepts_more_ids_than_statement_parameters(session, now):
    assert await invite_users(session, [uuid4()] * 70_000, now) == 0


async def test_email_change_mails_old_address_without_link(
    session, accounts, now, deliver_mail, smtp_inbox
):
    account = await accounts.create_member(email="old@example.org", password_hash=None)
    await invite_users(session, [account.user.id], now)
    user = await session.get_one(User, account.user.id)

    await change_email(session, user, "New@example.org", now)

    await session.commit()
    await deliver_mail()
    [message] = smtp_inbox.messages
    assert message["To"] == "old@example.org"
    assert message["Subject"] == "Your Pulih email address was changed"
    assert find_link(message) is None


async def test_revoke_access_ends_only_listed_users_sessions(client, session, member, verifier):
    await revoke_access(session, [member.user.id])

    await session.commit()
    assert (await client.get("/me", headers=member.headers)).status_code == 401
    assert (await client.get("/me", headers=verifier.headers)).status_code == 200


async def test_revoke_access_invalidates_password_links(client, session, accounts, member):
    link = await accounts.create_password_link(member)

    await revoke_access(session, [member.user.id])

    await session.commit()
    assert (await client.get(link)).status_code == 404


@pytest.mark.parametrize(("age_days", "expected_count"), [(0, 0), (1, 1), (7, 2), (30, 3)])
async def test_throttle_link_and_session_are_deleted_once_expired(
    client, session, accounts, member, now, age_days, expected_count
):
    await sign_in(client, member.user.email)
    await sign_in(client, member.user.email, "wrong password")
    await accounts.create_password_link(member)

    row_count = await delete_expired_records(session, now + timedelta(days=age_days))

    assert row_count == expected_count
