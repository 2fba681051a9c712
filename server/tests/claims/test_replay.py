import pytest

from tests.support.responses import get_error


async def test_repeated_submit_changes_nothing(api, claims, member):
    claim = await claims.create_claim(member, claimed_sen=15_000)
    first_response = await api.apply_action(member, claim, "submit")

    response = await api.apply_action(member, claim, "submit")

    assert response.json() == first_response.json()
    assert await api.get_balance(member) == {"pending": 15_000, "spent": 0}


async def test_submit_repeated_after_return_leaves_claim_returned(api, claims, member, verifier):
    draft = await claims.create_claim(member)
    submitted_claim = await claims.apply_action(member, draft, "submit")
    await claims.apply_action(verifier, submitted_claim, "return")

    response = await api.apply_action(member, draft, "submit")

    assert response.json()["status"] == "returned"


@pytest.mark.parametrize("approved_sen", [None, 12_000])
async def test_repeated_approval_returns_same_claim(api, claims, member, approver, approved_sen):
    claim = await claims.create_claim(member, "verified")
    first_response = await api.apply_action(approver, claim, "approve", approvedSen=approved_sen)

    response = await api.apply_action(approver, claim, "approve", approvedSen=approved_sen)

    assert (response.status_code, response.json()) == (200, first_response.json())


@pytest.mark.parametrize(
    ("action", "body"),
    [
        ("approve", {"approvedSen": 11_000}),
        ("approve", {"approvedSen": None}),
        ("approve", {"approvedSen": 12_000, "comment": "Vitamins are not covered."}),
        ("reject", {}),
    ],
)
async def test_different_payload_at_applied_version_is_stale(
    api, claims, member, approver, action, body
):
    claim = await claims.create_claim(member, "verified")
    await claims.apply_action(approver, claim, "approve", approvedSen=12_000)

    response = await api.apply_action(approver, claim, action, **body)

    assert get_error(response) == (409, "stale_version")


@pytest.mark.parametrize("action", ["verify", "reject"])
async def test_second_reviewer_gets_stale_version(api, claims, accounts, member, verifier, action):
    claim = await claims.create_claim(member, "submitted")
    await claims.apply_action(await accounts.create_verifier(), claim, "verify")

    response = await api.apply_action(verifier, claim, action)

    assert get_error(response) == (409, "stale_version")


async def test_version_ahead_of_claim_is_stale(api, claims, member):
    claim = await claims.create_claim(member)

    response = await api.apply_action(member, claim, "submit", version=claim.version + 1)

    assert get_error(response) == (409, "stale_version")


async def test_repeated_create_returns_stored_claim(api, claims, member):
    claim = await claims.create_claim(member, "submitted", claimed_sen=15_000)

    response = await api.create_claim(member, claims.build_request(id=claim.id, claimed_sen=1))

    assert response.json() == await api.get_detail(member, claim)
    assert response.json()["claimedSen"] == 15_000


async def test_update_equal_to_stored_fields_ignores_version(api, claims, member):
    claim = await claims.create_claim(member, "submitted")

    response = await api.update_claim(member, claim, version=0)

    assert response.json()["version"] == claim.version
