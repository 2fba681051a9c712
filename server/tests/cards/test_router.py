from datetime import date, datetime

import pytest

from pulih.cards.service import CARD_THROTTLE
from pulih.members.service import build_card_url
from tests.support.clients import create_asgi_client
from tests.support.pages import get_texts


def get_card_url(account):
    return build_card_url("http://127.0.0.1", account.member)


async def exhaust_attempts(client, account):
    for _ in range(CARD_THROTTLE.max_attempts):
        await client.get(f"/cards/{account.member.member_no.lower()}?verificationCode=WRONG")


async def test_valid_card_shows_only_member_and_covered_dependants(client, accounts):
    account = await accounts.create_member(name="<b>Dato' Lim</b> @ Lim", member_no="HR/00123")
    await accounts.create_dependant(account, name="Mei", coverage_end_date=date(2026, 6, 15))
    await accounts.create_dependant(account, coverage_end_date=date(2026, 6, 14))
    await accounts.create_dependant(account, is_active=False)

    response = await client.get(get_card_url(account))

    assert get_texts(response, "dd") == [
        account.user.name,
        "HR/00123",
        "Academic",
        "2026",
        "Mei",
    ]


@pytest.mark.parametrize(
    ("current_time", "expected_heading"),
    [
        ("2025-12-01T00:00:00Z", "Valid card"),
        ("2026-12-31T15:59:59Z", "Valid card"),
        ("2026-12-31T16:00:00Z", "Expired card"),
    ],
)
async def test_card_expires_at_malaysian_new_year(
    client, member, clock, current_time, expected_heading
):
    clock.set_time(datetime.fromisoformat(current_time))

    response = await client.get(get_card_url(member))

    assert get_texts(response, "h1") == [expected_heading]


async def test_page_follows_browser_language(client, member):
    response = await client.get(get_card_url(member), headers={"Accept-Language": "ms-MY"})

    assert get_texts(response, "h1") == ["Kad sah"]


async def test_code_is_accepted_in_groups_and_lower_case(client, member):
    code = member.member.card_verification_code.lower()
    params = {"verificationCode": f"{code[:4]}-{code[4:8]} {code[8:]}"}

    response = await client.get(f"/cards/{member.member.member_no}", params=params)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "url_template",
    [
        "/cards/ACTIVE?verificationCode={leaver_code}",
        "/cards/LEAVER?verificationCode={leaver_code}",
        "/cards/ACTIVE",
        "/cards/ACTIVE?verificationCode=%00%C3%A9",
        "/cards/%00?verificationCode={leaver_code}",
    ],
)
async def test_failure_equals_that_of_unknown_number(client, accounts, url_template):
    await accounts.create_member(member_no="ACTIVE")
    leaver = await accounts.create_member(member_no="LEAVER", is_active=False)
    expected_text = (await client.get("/cards/UNKNOWN?verificationCode=WRONG")).text

    response = await client.get(
        url_template.format(leaver_code=leaver.member.card_verification_code)
    )

    assert (response.status_code, response.text) == (404, expected_text)


async def test_throttled_client_cannot_test_further_codes(client, member):
    await exhaust_attempts(client, member)

    response = await client.get(get_card_url(member))

    assert (response.status_code, get_texts(response, "h1")) == (429, ["Too many attempts"])


async def test_throttle_does_not_block_other_clients(app, client, member):
    await exhaust_attempts(client, member)

    async with create_asgi_client(app, client=("127.0.0.2", 50000)) as clinic_client:
        response = await clinic_client.get(get_card_url(member))

    assert response.status_code == 200


async def test_throttle_does_not_block_other_cards(client, member, verifier):
    await exhaust_attempts(client, member)

    response = await client.get(get_card_url(verifier))

    assert response.status_code == 200


async def test_successful_checks_are_not_throttled(client, member):
    check_count = CARD_THROTTLE.max_attempts + 1

    responses = [await client.get(get_card_url(member)) for _ in range(check_count)]

    assert {response.status_code for response in responses} == {200}
