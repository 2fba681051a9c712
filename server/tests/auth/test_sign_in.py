import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from pulih.auth.credentials import PASSWORD_THROTTLE
from pulih.auth.passwords import hash_password
from pulih.auth.sessions import create_sign_in_session
from pulih.errors import DomainError
from tests.support.accounts import PASSWORD, build_bearer_headers, sign_in
from tests.support.responses import get_error, list_invalid_fields

MAX_ATTEMPTS = PASSWORD_THROTTLE.max_attempts


async def send_wrong_passwords(client, username, attempt_count):
    for _ in range(attempt_count):
        await sign_in(client, username, "wrong password")


@pytest.mark.parametrize("username", ["aina@example.org", " AINA@Example.org ", "K00123", "k00123"])
async def test_email_or_staff_number_signs_in(client, accounts, username):
    account = await accounts.create_member(email="aina@example.org", member_no="K00123")

    tokens = (await sign_in(client, username)).json()

    profile = await client.get("/me", headers=build_bearer_headers(tokens["access_token"]))
    assert profile.json()["id"] == str(account.user.id)


async def test_token_response_follows_oauth(client, member):
    response = await sign_in(client, member.user.email)

    body = response.json()
    assert body.keys() == {"access_token", "refresh_token", "token_type", "expires_in"}
    assert (body["token_type"], body["expires_in"]) == ("bearer", 900)
    assert response.headers["Cache-Control"] == "no-store"


async def test_password_matches_in_either_unicode_form(client, accounts):
    account = await accounts.create_member(password_hash=await hash_password("caf\u00e9 au lait"))

    response = await sign_in(client, account.user.email, "cafe\u0301 au lait")

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("user_fields", "password"),
    [
        ({}, "wrong password"),
        ({}, f"{PASSWORD}\0"),
        ({"is_active": False}, PASSWORD),
        ({"password_hash": None}, PASSWORD),
    ],
)
async def test_refusal_equals_that_of_unknown_username(client, accounts, user_fields, password):
    account = await accounts.create_member(**user_fields)
    expected_body = (await sign_in(client, "nobody@example.org")).json()

    response = await sign_in(client, account.user.email, password)

    assert get_error(response) == (401, "invalid_credentials")
    assert response.json() == expected_body


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [(PASSWORD, (403, "not_registered")), ("wrong password", (401, "invalid_credentials"))],
)
async def test_missing_member_record_is_revealed_only_with_password(
    client, accounts, password, expected_error
):
    account = await accounts.create_user()

    response = await sign_in(client, account.user.email, password)

    assert get_error(response) == expected_error


@pytest.mark.parametrize("username", ["", "a\0b", "a" * 255])
async def test_malformed_username_is_field_error(client, username):
    response = await sign_in(client, username)

    assert list_invalid_fields(response) == ["username"]


@pytest.mark.parametrize("user_fields", [{"password_hash": "replaced"}, {"is_active": False}])
async def test_account_change_during_sign_in_prevents_session(
    session, accounts, member, now, user_fields
):
    verified_user = member.user
    await accounts.update_user(member, **user_fields)

    with pytest.raises(DomainError, match="changed during sign-in"):
        await create_sign_in_session(session, verified_user, timedelta(days=1), now)


async def test_throttle_counts_email_and_staff_number_together(client, member):
    await send_wrong_passwords(client, member.user.email, MAX_ATTEMPTS)

    response = await sign_in(client, member.member.member_no)

    assert get_error(response) == (429, "rate_limited")


async def test_unknown_username_is_throttled(client):
    await send_wrong_passwords(client, "nobody@example.org", MAX_ATTEMPTS)

    response = await sign_in(client, "NOBODY@example.org")

    assert get_error(response) == (429, "rate_limited")


async def test_throttle_does_not_affect_other_accounts(client, member, verifier):
    await send_wrong_passwords(client, member.user.email, MAX_ATTEMPTS)

    response = await sign_in(client, verifier.user.email)

    assert response.status_code == 200


async def test_attempt_count_restarts_after_window(client, member, clock):
    await send_wrong_passwords(client, member.user.email, MAX_ATTEMPTS)
    clock.advance_time(PASSWORD_THROTTLE.window)
    await send_wrong_passwords(client, member.user.email, 1)

    response = await sign_in(client, member.user.email)

    assert response.status_code == 200


async def test_successful_sign_in_resets_attempt_count(client, member):
    await send_wrong_passwords(client, member.user.email, MAX_ATTEMPTS - 1)
    await sign_in(client, member.user.email)
    await send_wrong_passwords(client, member.user.email, 1)

    response = await sign_in(client, member.user.email)

    assert response.status_code == 200


async def test_guess_in_progress_is_refused_once_throttled(
    client, member, session_factory, now, monkeypatch
):
    async def verify_during_other_guesses(password, password_hash):
        async with session_factory.begin() as session:
            for _ in range(MAX_ATTEMPTS):
                await PASSWORD_THROTTLE.record_attempt(session, str(member.user.id), now)
        return True

    monkeypatch.setattr("pulih.auth.credentials.verify_password", verify_during_other_guesses)

    response = await sign_in(client, member.user.email)

    assert get_error(response) == (429, "rate_limited")


async def test_more_parallel_sign_ins_than_pool_connections_succeed(client, member):
    responses = await asyncio.gather(*(sign_in(client, member.user.email) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {200: 20}
