import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import build_bearer_headers, sign_in
from tests.support.responses import get_error


async def refresh_session(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def rotate_token(client, refresh_token):
    return (await refresh_session(client, refresh_token)).json()["refresh_token"]


async def revoke_session(client, refresh_token):
    return await client.post("/auth/revoke", json={"refreshToken": refresh_token})


async def test_refresh_replaces_expired_access_token(client, member, clock):
    refresh_token = member.tokens.refresh_token
    clock.advance_time(timedelta(days=1))

    tokens = (await refresh_session(client, refresh_token)).json()

    response = await client.get("/me", headers=build_bearer_headers(tokens["access_token"]))
    assert response.status_code == 200


async def test_refresh_can_be_repeated_after_lost_responses(client, member):
    await refresh_session(client, member.tokens.refresh_token)
    await refresh_session(client, member.tokens.refresh_token)

    successor = await rotate_token(client, member.tokens.refresh_token)

    assert (await refresh_session(client, successor)).status_code == 200


async def test_parallel_refreshes_return_one_successor(client, member):
    successors = await asyncio.gather(
        *(rotate_token(client, member.tokens.refresh_token) for _ in range(5))
    )

    assert len(set(successors)) == 1


async def test_reuse_after_successor_was_used_revokes_session(client, member):
    first_token = member.tokens.refresh_token
    newest_token = await rotate_token(client, await rotate_token(client, first_token))

    response = await refresh_session(client, first_token)

    assert get_error(response) == (401, "invalid_token")
    assert get_error(await refresh_session(client, newest_token)) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=30, seconds=-1), 200), (timedelta(days=30), 401)]
)
async def test_refresh_token_lasts_30_days(client, member, clock, age, expected_status):
    refresh_token = member.tokens.refresh_token
    clock.advance_time(age)

    response = await refresh_session(client, refresh_token)

    assert response.status_code == expected_status


async def test_refresh_extends_session(client, member, clock):
    tokens = (await sign_in(client, member.user.email)).json()
    clock.advance_time(timedelta(days=30, minutes=-1))

    tokens = (await refresh_session(client, tokens["refresh_token"])).json()

    clock.advance_time(timedelta(minutes=2))
    response = await client.get("/me", headers=build_bearer_headers(tokens["access_token"]))
    assert response.status_code == 200


async def test_access_token_cannot_refresh(client, member):
    response = await refresh_session(client, member.tokens.access_token)

    assert get_error(response) == (401, "invalid_token")


async def test_deactivated_user_cannot_refresh(client, accounts):
    account = await accounts.create_member(is_active=False)

    response = await refresh_session(client, account.tokens.refresh_token)

    assert get_error(response) == (401, "invalid_token")


async def test_revoke_invalidates_both_tokens(client, member):
    await revoke_session(client, member.tokens.refresh_token)

    assert (await client.get("/me", headers=member.headers)).status_code == 401
    assert (await refresh_session(client, member.tokens.refresh_token)).status_code == 401


async def test_revoke_keeps_other_sessions(client, member):
    other_tokens = (await sign_in(client, member.user.email)).json()

    await revoke_session(client, other_tokens["refresh_token"])

    assert (await client.get("/me", headers=member.headers)).status_code == 200


async def test_revoke_accepts_invalid_token(client):
    response = await revoke_session(client, "not-a-token")

    assert response.status_code == 204
