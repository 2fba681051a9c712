import asyncio

import pytest

from pulih.auth.credentials import PASSWORD_THROTTLE
from tests.support.accounts import NEW_PASSWORD, sign_in
from tests.support.pages import get_texts, parse_page


@pytest.fixture
async def link(accounts, member):
    return await accounts.create_password_link(member)


async def submit_password(client, link, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    return await client.post(link, data={"password": password, "confirmation": confirmation})


@pytest.mark.parametrize(
    ("user_fields", "expected_heading"),
    [
        ({"password_hash": None}, "Choose your password"),
        ({}, "Choose a new password"),
        ({"locale": "ms"}, "Tetapkan kata laluan baharu"),
    ],
)
async def test_form_matches_language_and_activation(
    client, accounts, user_fields, expected_heading
):
    link = await accounts.create_password_link(await accounts.create_member(**user_fields))

    response = await client.get(link)

    assert get_texts(response, "h1") == [expected_heading]


async def test_language_link_keeps_token(client, link):
    query = parse_page(await client.get(link)).select_one(".language-link")["href"]

    response = await client.get(f"/set-password{query}")

    assert get_texts(response, "h1") == ["Tetapkan kata laluan baharu"]


async def test_opening_link_does_not_consume_it(client, link):
    await client.get(link)

    response = await submit_password(client, link)

    assert get_texts(response, "h1") == ["Your password is saved"]


async def test_parallel_submissions_consume_link_once(client, link):
    responses = await asyncio.gather(*(submit_password(client, link) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


async def test_new_password_invalidates_other_links(client, accounts, member, link):
    other_link = await accounts.create_password_link(member)

    await submit_password(client, link)

    assert (await client.get(other_link)).status_code == 404


async def test_new_password_revokes_sessions(client, member, link):
    await submit_password(client, link)

    assert (await client.get("/me", headers=member.headers)).status_code == 401


async def test_new_password_resets_sign_in_throttle(client, member, link):
    for _ in range(PASSWORD_THROTTLE.max_attempts):
        await sign_in(client, member.user.email, "wrong password")

    await submit_password(client, link)

    assert (await sign_in(client, member.user.email, NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_field"),
    [
        ("", "", "password"),
        ("a" * 9, "a" * 9, "password"),
        ("a" * 129, "a" * 129, "password"),
        (NEW_PASSWORD, "something else", "confirmation"),
    ],
    ids=["empty", "short", "long", "mismatch"],
)
async def test_invalid_password_marks_field_and_keeps_link(
    client, link, password, confirmation, expected_field
):
    response = await submit_password(client, link, password, confirmation)

    assert parse_page(response).select_one("[aria-invalid]")["name"] == expected_field
    assert (await client.get(link)).status_code == 200


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("query", ["", "?token=unknown", "?token=%00%ff"])
async def test_invalid_token_shows_explanation(client, method, query):
    response = await client.request(method, f"/set-password{query}")

    assert response.status_code == 404
    assert get_texts(response, "h1") == ["This link no longer works"]
