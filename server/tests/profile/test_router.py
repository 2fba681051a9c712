from datetime import date

import pytest

from pulih.auth.accounts import set_password_hash
from pulih.auth.credentials import PASSWORD_THROTTLE
from pulih.auth.passwords import hash_password
from tests.support.accounts import NEW_PASSWORD, PASSWORD, build_bearer_headers, sign_in
from tests.support.responses import get_error, list_invalid_fields


async def change_password(client, account, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.put("/me/password", json=body, headers=account.headers)


async def test_profile_holds_account_card_and_dependants(client, accounts):
    account = await accounts.create_verifier(name="Kavitha a/p Raju", member_no="HR/00123")
    dependant = await accounts.create_dependant(account, name="Arjun")
    verification_code = account.member.card_verification_code

    response = await client.get("/me", headers=account.headers)

    assert response.json() == {
        "id": str(account.user.id),
        "name": "Kavitha a/p Raju",
        "email": account.user.email,
        "roles": ["member", "verifier"],
        "locale": "en",
        "pushEnabled": True,
        "organisationName": "Universiti Contoh",
        "member": {
            "id": str(account.member.id),
            "memberNo": "HR/00123",
            "staffCategory": "Academic",
            "cardValidYear": 2026,
            "cardVerificationCode": verification_code,
            "cardUrl": f"http://127.0.0.1/cards/HR%2F00123?verificationCode={verification_code}",
        },
        "dependants": [
            {
                "id": str(dependant.id),
                "name": "Arjun",
                "relation": "child",
                "birthDate": "2015-04-03",
                "coverageEndDate": None,
            }
        ],
    }


async def test_dependants_are_ordered_by_relation_then_age(client, accounts, member):
    await accounts.create_dependant(member, name="Adam", birth_date=date(2020, 1, 1))
    await accounts.create_dependant(member, name="Balqis", birth_date=date(2010, 1, 1))
    await accounts.create_dependant(member, name="Zul", relation="spouse")

    profile = (await client.get("/me", headers=member.headers)).json()

    assert [dependant["name"] for dependant in profile["dependants"]] == ["Zul", "Balqis", "Adam"]


async def test_deactivated_and_other_members_dependants_are_excluded(
    client, accounts, member, verifier
):
    await accounts.create_dependant(member, is_active=False)
    await accounts.create_dependant(verifier)

    profile = (await client.get("/me", headers=member.headers)).json()

    assert profile["dependants"] == []


@pytest.mark.parametrize(
    ("body", "expected_changes"),
    [
        ({"locale": "ms"}, {"locale": "ms"}),
        ({"pushEnabled": False}, {"pushEnabled": False}),
        ({"locale": None, "pushEnabled": None}, {}),
        ({"roles": ["approver"], "email": "other@example.org"}, {}),
    ],
)
async def test_update_changes_only_given_preferences(client, member, body, expected_changes):
    original_profile = (await client.get("/me", headers=member.headers)).json()

    response = await client.patch("/me", json=body, headers=member.headers)

    stored_profile = (await client.get("/me", headers=member.headers)).json()
    assert response.json() == stored_profile == original_profile | expected_changes


async def test_changed_password_signs_in(client, member):
    response = await change_password(client, member)

    assert response.status_code == 204
    assert (await sign_in(client, member.user.email, NEW_PASSWORD)).status_code == 200


async def test_password_change_ends_only_other_sessions(client, member):
    other_token = (await sign_in(client, member.user.email)).json()["access_token"]

    await change_password(client, member)

    assert (await client.get("/me", headers=member.headers)).status_code == 200
    assert (await client.get("/me", headers=build_bearer_headers(other_token))).status_code == 401


@pytest.mark.parametrize(
    ("passwords", "expected_field"),
    [
        ({"current_password": "wrong"}, "currentPassword"),
        ({"new_password": "short"}, "newPassword"),
    ],
)
async def test_refused_change_keeps_password(client, member, passwords, expected_field):
    response = await change_password(client, member, **passwords)

    assert get_error(response) == (422, "validation_failed")
    assert list_invalid_fields(response) == [expected_field]
    assert (await sign_in(client, member.user.email)).status_code == 200


async def test_current_password_guesses_are_throttled(client, member):
    for _ in range(PASSWORD_THROTTLE.max_attempts):
        await change_password(client, member, current_password="wrong")

    response = await change_password(client, member)

    assert get_error(response) == (429, "rate_limited")


async def test_change_in_progress_does_not_undo_reset(client, member, session_factory, monkeypatch):
    reset_password = "chosen through the link"

    async def hash_during_reset(password):
        async with session_factory.begin() as session:
            await set_password_hash(session, member.user.id, await hash_password(reset_password))
        return await hash_password(password)

    monkeypatch.setattr("pulih.profile.router.hash_password", hash_during_reset)

    response = await change_password(client, member)

    assert (await sign_in(client, member.user.email, reset_password)).status_code == 200
    assert get_error(response) == (401, "invalid_token")
