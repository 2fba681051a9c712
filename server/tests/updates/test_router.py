"""Changes are committed outside the live server, so each hint travels through PostgreSQL."""

import asyncio
import json
from contextlib import AsyncExitStack
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from pulih.auth.authentication import authenticate_access_token
from pulih.auth.sessions import ACCESS_TOKEN_LIFETIME
from pulih.enums import Role
from pulih.notifications.service import notify_claim_transition
from pulih.updates import listener, router
from tests.support.notifications import build_transition, commit_transition

TIMEOUT_SECONDS = 30
TERMINATE_LISTENER = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'pulih-listener'
""")


@pytest.fixture
async def open_socket(live_server_url):
    async with AsyncExitStack() as stack:
        url = f"{live_server_url.replace('http', 'ws')}/updates"
        yield lambda: stack.enter_async_context(connect(url, proxy=None))


@pytest.fixture
def subscribe_account(open_socket):
    async def subscribe_account(account):
        socket = await open_socket()
        await socket.send(json.dumps({"accessToken": account.tokens.access_token}))
        assert await receive_message(socket) == {"type": "ready"}
        return socket

    return subscribe_account


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


async def test_owner_receives_a_hint_with_the_claim_id(subscribe_account, member):
    socket = await subscribe_account(member)

    transition = await commit_transition(member)

    assert await receive_message(socket) == {
        "type": "refetch",
        "topics": ["claims", "allocations", "notifications"],
        "claimId": str(transition.claim_id),
    }


@pytest.mark.parametrize(
    ("role", "expected_topics"),
    [("verifier", ["reviewQueue"]), ("approver", ["reviewQueue", "notifications"])],
)
async def test_reviewer_receives_a_hint_without_the_claim_id(
    subscribe_account, accounts, member, role, expected_topics
):
    socket = await subscribe_account(await accounts.create_member(roles=[role]))

    await commit_transition(member, "submitted", "verified")

    message = await receive_message(socket)
    assert message == {"type": "refetch", "topics": expected_topics, "claimId": None}


@pytest.mark.parametrize("role", ["member", "approver"])
async def test_user_who_may_not_read_the_claim_receives_nothing(
    subscribe_account, accounts, member, role
):
    other_account = await accounts.create_member(roles=[role])
    socket = await subscribe_account(other_account)

    await commit_transition(member, "draft", "submitted")

    # Hints arrive in commit order, so a leaked one would precede this sentinel.
    sentinel = await commit_transition(other_account)
    assert (await receive_message(socket))["claimId"] == str(sentinel.claim_id)


async def test_rolled_back_transition_sends_nothing(subscribe_account, session, member, now):
    socket = await subscribe_account(member)
    await notify_claim_transition(session, build_transition(member), now)

    await session.rollback()

    sentinel = await commit_transition(member)
    assert (await receive_message(socket))["claimId"] == str(sentinel.claim_id)


@pytest.mark.parametrize("first_message", ['{"accessToken": "invalid"}', "{}", "text", b"binary"])
async def test_invalid_first_message_closes_the_socket(open_socket, first_message):
    socket = await open_socket()

    await socket.send(first_message)

    assert await wait_for_close_code(socket) == 4401


async def test_socket_without_a_first_message_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await wait_for_close_code(socket) == 4401


async def test_sign_out_closes_the_socket(subscribe_account, client, member):
    socket = await subscribe_account(member)

    await client.post("/auth/revoke", json={"refreshToken": member.tokens.refresh_token})

    assert await wait_for_close_code(socket) == 4401


async def test_sign_out_during_authentication_closes_the_socket(
    open_socket, subscribe_account, client, member, monkeypatch
):
    earlier_socket = await subscribe_account(member)

    async def authenticate_then_sign_out(*arguments):
        user = await authenticate_access_token(*arguments)
        await client.post("/auth/revoke", json={"refreshToken": member.tokens.refresh_token})
        # The close proves that the revocation was dispatched before the new socket subscribes.
        await wait_for_close_code(earlier_socket)
        return user

    monkeypatch.setattr(router, "authenticate_access_token", authenticate_then_sign_out)
    socket = await open_socket()

    await socket.send(json.dumps({"accessToken": member.tokens.access_token}))

    assert await wait_for_close_code(socket) == 4401


@pytest.fixture
def disable_listener(monkeypatch):
    monkeypatch.setattr(router, "run_listener", AsyncMock())
    monkeypatch.setattr(router, "LISTENER_TIMEOUT_SECONDS", 0.01)


@pytest.mark.usefixtures("disable_listener")
async def test_socket_closes_when_the_listener_cannot_connect(open_socket, member):
    socket = await open_socket()

    await socket.send(json.dumps({"accessToken": member.tokens.access_token}))

    assert await wait_for_close_code(socket) == 1013


@pytest.mark.parametrize(
    ("changes", "expected_code"), [({"is_active": False}, 4401), ({"roles": [Role.MEMBER]}, 1012)]
)
async def test_access_change_closes_the_socket(
    subscribe_account, accounts, verifier, changes, expected_code
):
    socket = await subscribe_account(verifier)

    await accounts.update_user(verifier, **changes)

    assert await wait_for_close_code(socket) == expected_code


async def test_token_expiry_closes_the_socket(subscribe_account, member, clock, monkeypatch):
    monkeypatch.setattr(router, "ACCESS_CHECK_INTERVAL_SECONDS", 0.01)
    socket = await subscribe_account(member)

    clock.advance_time(2 * ACCESS_TOKEN_LIFETIME)

    assert await wait_for_close_code(socket) == 4401


async def test_open_socket_holds_no_pooled_connection(subscribe_account, member, engine):
    await subscribe_account(member)

    assert engine.pool.checkedout() == 0


@pytest.fixture
async def socket_after_listener_loss(subscribe_account, session, member, monkeypatch):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0)
    socket = await subscribe_account(member)
    await session.exec(TERMINATE_LISTENER)
    return socket


async def test_reconnected_listener_requests_every_topic(socket_after_listener_loss):
    message = await receive_message(socket_after_listener_loss)

    assert message["topics"] == ["claims", "allocations", "notifications", "reviewQueue"]


async def test_reconnected_listener_delivers_later_hints(socket_after_listener_loss, member):
    await receive_message(socket_after_listener_loss)

    transition = await commit_transition(member)

    message = await receive_message(socket_after_listener_loss)
    assert message["claimId"] == str(transition.claim_id)
