import pytest

from tests.support.claims import ClaimsApi


@pytest.fixture
def api(client):
    return ClaimsApi(client)


@pytest.fixture
async def dual_role_reviewer(accounts):
    return await accounts.create_member(roles=["verifier", "approver"])


@pytest.fixture
async def returned_claim(claims, member):
    return await claims.create_claim(member, "returned", claimed_sen=15_000)
