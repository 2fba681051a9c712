from datetime import timedelta

import pytest

from tests.support.responses import get_error


def get_values(response, field):
    return [item[field] for item in response.json()["items"]]


@pytest.mark.parametrize(
    ("roles", "params", "expected_statuses"),
    [
        (["verifier"], {}, ["submitted"]),
        (["approver"], {}, ["verified"]),
        (["verifier", "approver"], {}, ["verified", "submitted"]),
        (["verifier", "approver"], {"reviewStep": "verify"}, ["submitted"]),
    ],
)
async def test_queue_holds_callers_steps_oldest_first(
    api, claims, accounts, clock, member, roles, params, expected_statuses
):
    for status in ("verified", "submitted", "returned"):
        await claims.create_claim(member, status)
        clock.advance_time(timedelta(minutes=1))

    response = await api.list_queue(await accounts.create_member(roles=roles), **params)

    assert get_values(response, "status") == expected_statuses


@pytest.mark.parametrize(("roles", "params"), [([], {}), (["approver"], {"reviewStep": "verify"})])
async def test_queue_requires_role_of_step(api, accounts, roles, params):
    response = await api.list_queue(await accounts.create_member(roles=roles), **params)

    assert get_error(response) == (403, "role_required")


@pytest.mark.parametrize(
    ("params", "expected_category"),
    [
        ({"category": "dental"}, "dental"),
        ({"treatmentDateFrom": "2026-06-02"}, "optical"),
        ({"treatmentDateTo": "2026-06-01"}, "dental"),
    ],
)
async def test_queue_applies_filter(api, claims, member, verifier, params, expected_category):
    await claims.create_claim(member, "submitted", category="dental", treatment_date="2026-06-01")
    await claims.create_claim(member, "submitted", category="optical", treatment_date="2026-06-02")

    response = await api.list_queue(verifier, **params)

    assert get_values(response, "category") == [expected_category]


async def test_paging_skips_nothing_after_a_decision(api, claims, member, verifier):
    queued_claims = [await claims.create_claim(member, "submitted") for _ in range(3)]
    first_claim, *remaining_claims = sorted(queued_claims, key=lambda claim: claim.id)
    cursor = (await api.list_queue(verifier, limit=1)).json()["nextCursor"]
    await claims.apply_action(verifier, first_claim, "verify")

    response = await api.list_queue(verifier, cursor=cursor)

    assert get_values(response, "id") == [str(claim.id) for claim in remaining_claims]


async def test_resubmitted_claim_keeps_queue_position(api, claims, clock, member, verifier):
    returned_claim = await claims.create_claim(member, "returned")
    clock.advance_time(timedelta(hours=1))
    await claims.create_claim(member, "submitted")
    clock.advance_time(timedelta(hours=1))
    await claims.apply_action(member, returned_claim, "submit")

    response = await api.list_queue(verifier)

    assert get_values(response, "isResubmitted") == [True, False]


@pytest.fixture
async def restricted_claims(claims, clock, member, dual_role_reviewer):
    await claims.create_claim(dual_role_reviewer, "submitted")
    clock.advance_time(timedelta(minutes=1))
    await claims.create_claim(member, "verified", verifier=dual_role_reviewer)


@pytest.mark.usefixtures("restricted_claims")
async def test_restricted_claims_stay_in_queue_with_reason(api, dual_role_reviewer):
    response = await api.list_queue(dual_role_reviewer)

    assert get_values(response, "reviewRestriction") == ["own_claim", "verified_by_caller"]


@pytest.mark.usefixtures("restricted_claims")
async def test_counts_exclude_restricted_claims(client, dual_role_reviewer):
    response = await client.get("/review-queue/counts", headers=dual_role_reviewer.headers)

    assert response.json() == {"verify": 0, "approve": 0}


@pytest.mark.usefixtures("restricted_claims")
@pytest.mark.parametrize(
    ("role", "expected_counts"),
    [("verifier", {"verify": 1, "approve": 0}), ("approver", {"verify": 0, "approve": 1})],
)
async def test_counts_cover_only_callers_steps(client, accounts, role, expected_counts):
    reviewer = await accounts.create_member(roles=[role])

    response = await client.get("/review-queue/counts", headers=reviewer.headers)

    assert response.json() == expected_counts
