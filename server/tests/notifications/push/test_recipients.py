"""Which devices receive a push."""

from datetime import timedelta

import pytest

from pulih.enums import Role
from tests.support.accounts import SESSION_LIFETIME
from tests.support.notifications import commit_transition, register_push_token

pytestmark = pytest.mark.usefixtures("register_member_device")


async def disable_pushes(client, account):
    response = await client.patch("/me", headers=account.headers, json={"pushEnabled": False})
    response.raise_for_status()


async def test_disabled_preference_stops_pushes(client, member, fake_sender, deliver_pushes):
    await disable_pushes(client, member)
    await commit_transition(member)

    await deliver_pushes()

    assert fake_sender.attempts == []


async def test_retries_end_when_the_session_expires(member, fake_sender, deliver_pushes, clock):
    fake_sender.outcomes["member"] = ConnectionError()
    clock.advance_time(SESSION_LIFETIME - timedelta(minutes=1))
    await commit_transition(member)
    await deliver_pushes()
    clock.advance_time(timedelta(minutes=1))

    await deliver_pushes()

    assert len(fake_sender.attempts) == 1


async def test_reviewer_who_lost_the_role_receives_no_push(
    client, accounts, member, approver, fake_sender, deliver_pushes
):
    await register_push_token(client, approver, "approver")
    await commit_transition(member, "submitted", "verified")
    await accounts.update_user(approver, roles=[Role.MEMBER, Role.VERIFIER])

    await deliver_pushes()

    assert fake_sender.completed_tokens == ["member"]


async def test_unconfigured_platform_is_skipped(client, member, fake_sender, deliver_pushes):
    await register_push_token(client, member, "member", platform="android")
    await commit_transition(member)

    await deliver_pushes()

    assert fake_sender.attempts == []


async def test_sign_out_ends_the_token(client, member, fake_sender, deliver_pushes):
    await client.post("/auth/revoke", json={"refreshToken": member.tokens.refresh_token})
    await commit_transition(member)

    await deliver_pushes()

    assert fake_sender.attempts == []


async def test_expired_session_receives_no_push(member, fake_sender, deliver_pushes, clock):
    clock.advance_time(SESSION_LIFETIME)
    await commit_transition(member)

    await deliver_pushes()

    assert fake_sender.attempts == []


async def test_new_token_replaces_the_sessions_token(client, member, fake_sender, deliver_pushes):
    await register_push_token(client, member, "renewed")
    await commit_transition(member)

    await deliver_pushes()

    assert fake_sender.completed_tokens == ["renewed"]


async def test_next_user_of_a_device_receives_no_push_of_the_previous_user(
    client, member, verifier, fake_sender, deliver_pushes, clock
):
    fake_sender.outcomes["member"] = ConnectionError()
    await commit_transition(member)
    await deliver_pushes()
    await register_push_token(client, verifier, "member")
    await commit_transition(member)
    clock.advance_time(timedelta(hours=1))

    await deliver_pushes()

    assert len(fake_sender.attempts) == 1
