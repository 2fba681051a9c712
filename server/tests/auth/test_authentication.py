from base64 import urlsafe_b64encode
from datetime import timedelta

import pytest
from jose import jwt

from pulih.auth.authentication import authenticate_access_token
from pulih.enums import Role
from tests.support.accounts import build_bearer_headers
from tests.support.responses import get_error


async def get_profile(client, access_token):
    return await client.get("/me", headers=build_bearer_headers(access_token))


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
async def test_malformed_authorization_is_refused(client, authorization):
    response = await client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_token")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_15_minutes(client, member, clock, age_seconds, expected_status):
    access_token = member.tokens.access_token
    clock.advance_time(timedelta(seconds=age_seconds))

    response = await get_profile(client, access_token)

    assert response.status_code == expected_status


async def test_refresh_token_is_not_access_token(client, member):
    response = await get_profile(client, member.tokens.refresh_token)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("field_name", ["aud", "exp", "sub", "sid"])
async def test_token_without_required_field_is_refused(client, member, settings, field_name):
    payload = jwt.get_unverified_claims(member.tokens.access_token)
    del payload[field_name]

    response = await get_profile(
        client, jwt.encode(payload, settings.secret_key.get_secret_value())
    )

    assert get_error(response) == (401, "invalid_token")


async def test_token_signed_with_other_key_is_refused(client, member):
    payload = jwt.get_unverified_claims(member.tokens.access_token)

    response = await get_profile(client, jwt.encode(payload, "another signing key"))

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    "header", [b'{"alg":"none"}', b'{"alg":[1]}', b"[" * 5000], ids=["none", "list", "nested"]
)
async def test_unsigned_token_is_refused(client, member, header):
    payload_segment = member.tokens.access_token.split(".")[1]

    response = await get_profile(client, f"{urlsafe_b64encode(header).decode()}.{payload_segment}.")

    assert get_error(response) == (401, "invalid_token")


async def test_deactivation_invalidates_access_token(client, accounts, member):
    access_token = member.tokens.access_token
    await accounts.update_user(member, is_active=False)

    response = await get_profile(client, access_token)

    assert get_error(response) == (401, "invalid_token")


async def test_role_change_applies_to_issued_token(session, accounts, verifier, settings, now):
    access_token = verifier.tokens.access_token
    await accounts.update_user(verifier, roles=[Role.MEMBER])

    user = await authenticate_access_token(session, access_token, settings, now)

    assert user.roles == {Role.MEMBER}
