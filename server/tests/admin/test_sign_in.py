from uuid import UUID

import pytest
from sqlmodel import update

from pulih.admin.cookies import SESSION_COOKIE
from pulih.admin.sign_in import SESSION_LIFETIME
from pulih.auth.credentials import PASSWORD_THROTTLE
from pulih.members.models import User
from tests.support.accounts import PASSWORD
from tests.support.admin import submit_sign_in_form
from tests.support.pages import get_texts, parse_page

PAGE_URL = "/admin/audit"
SIGN_IN_URL = "/admin/sign-in?next=%2Fadmin%2Faudit"
RECORD_ID = UUID(int=1)


async def test_anonymous_request_redirects_to_sign_in(client):
    response = await client.get(PAGE_URL)

    assert (response.status_code, response.headers["location"]) == (303, SIGN_IN_URL)


@pytest.mark.parametrize(
    ("next_url", "expected_location"),
    [
        ("/admin/staff?q=ali", "/admin/staff?q=ali"),
        ("https://example.org/admin", "/admin"),
        ("//example.org", "/admin"),
        ("/administrator", "/admin"),
    ],
)
async def test_sign_in_redirects_only_inside_back_office(
    client, administrator, next_url, expected_location
):
    response = await submit_sign_in_form(client, administrator.user.email.upper(), next=next_url)

    assert response.headers["location"] == expected_location


async def test_session_cookie_is_restricted(client, administrator, settings):
    settings.public_url = client.base_url = "https://127.0.0.1"

    response = await submit_sign_in_form(client, administrator.user.email)

    value, *attributes = response.headers.get_list("set-cookie")[0].split("; ")
    assert value.startswith(SESSION_COOKIE)
    assert set(attributes) == {"HttpOnly", "Path=/admin", "SameSite=lax", "Secure"}


@pytest.mark.parametrize("password", ["incorrect", "", "a\x00b", "x" * 5000])
async def test_incorrect_password_keeps_only_email(client, administrator, password):
    response = await submit_sign_in_form(client, administrator.user.email, password)

    inputs = parse_page(response).select("#email, #password")
    assert [field.get("value") for field in inputs] == [administrator.user.email, None]
    assert get_texts(response, "[role=alert]") == ["The email or password is not correct."]


async def test_member_cannot_sign_in(client, member):
    response = await submit_sign_in_form(client, member.user.email)

    assert response.status_code == 403
    assert (await client.get(PAGE_URL)).status_code == 303


async def test_repeated_failures_are_throttled(client, administrator):
    for _ in range(PASSWORD_THROTTLE.max_attempts):
        await submit_sign_in_form(client, administrator.user.email, "incorrect")

    response = await submit_sign_in_form(client, administrator.user.email)

    assert response.status_code == 429


async def test_sign_in_requires_csrf_token(client, administrator):
    data = {"email": administrator.user.email, "password": PASSWORD}

    response = await client.post("/admin/sign-in", data=data)

    assert response.status_code == 403


async def test_app_access_token_is_not_a_session_cookie(client, administrator):
    cookie = f"{SESSION_COOKIE}={administrator.tokens.access_token}"

    response = await client.get(PAGE_URL, headers={"Cookie": cookie})

    assert response.headers["location"] == SIGN_IN_URL


async def test_sign_out_revokes_session(client, admin_client):
    cookie = f"{SESSION_COOKIE}={client.cookies[SESSION_COOKIE]}"

    await admin_client.post("/admin/sign-out")

    response = await client.get(PAGE_URL, headers={"Cookie": cookie})
    assert response.headers["location"] == SIGN_IN_URL


async def test_session_expires(admin_client, clock):
    clock.advance_time(SESSION_LIFETIME)

    response = await admin_client.get(PAGE_URL)

    assert response.url.path == "/admin/sign-in"


@pytest.mark.parametrize("flag_name", ["is_active", "is_administrator"])
async def test_flags_are_checked_on_every_request(admin_client, session, flag_name):
    await session.exec(update(User).values({flag_name: False}))
    await session.commit()

    response = await admin_client.get(PAGE_URL)

    assert response.url.path == "/admin/sign-in"


async def test_language_switch_reloads_page_in_malay(admin_client):
    response = await admin_client.post("/admin/language", {"locale": "ms", "next": PAGE_URL})

    assert get_texts(response, "h1") == ["Log audit"]


async def test_sign_in_language_is_kept(client, administrator):
    await submit_sign_in_form(client, administrator.user.email, lang="ms")

    assert get_texts(await client.get(PAGE_URL), "h1") == ["Log audit"]


@pytest.mark.parametrize(
    ("url", "expected_next_url"),
    [
        (f"/admin/staff/{RECORD_ID}/deactivate", f"/admin/staff/{RECORD_ID}"),
        (f"/admin/payments/{RECORD_ID}/exports/payroll", f"/admin/payments/{RECORD_ID}"),
        (f"/admin/imports/{RECORD_ID}", f"/admin/imports/{RECORD_ID}"),
        ("/admin/imports?kind=centres", "/admin/imports?kind=centres"),
    ],
)
async def test_action_after_expiry_returns_to_its_page(admin_client, clock, url, expected_next_url):
    clock.advance_time(SESSION_LIFETIME)

    response = await admin_client.post(url)

    assert response.url.params["next"] == expected_next_url
