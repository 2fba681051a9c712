import pytest
from sqlmodel import select

from pulih.admin.claims.reviewers import HAS_NO_ELIGIBLE_REVIEWER
from pulih.claims.models import Claim


async def list_blocked_claim_ids(session):
    return (await session.exec(select(Claim.id).where(HAS_NO_ELIGIBLE_REVIEWER))).all()


async def test_claim_of_only_active_verifier_is_blocked(session, accounts, claims, verifier):
    await accounts.create_verifier(is_active=False)
    claim = await claims.create_claim(verifier, "submitted")

    assert await list_blocked_claim_ids(session) == [claim.id]


async def test_claim_of_only_approver_is_blocked(session, claims, approver):
    claim = await claims.create_claim(approver, "verified")

    assert await list_blocked_claim_ids(session) == [claim.id]


async def test_claim_verified_by_only_approver_is_blocked(session, accounts, claims, member):
    reviewer = await accounts.create_member(roles=["verifier", "approver"])
    claim = await claims.create_claim(member, "verified", verifier=reviewer)

    assert await list_blocked_claim_ids(session) == [claim.id]


@pytest.mark.parametrize("status", ["submitted", "verified"])
@pytest.mark.usefixtures("verifier", "approver")
async def test_claim_with_eligible_reviewer_is_not_blocked(session, claims, member, status):
    await claims.create_claim(member, status)

    assert await list_blocked_claim_ids(session) == []
