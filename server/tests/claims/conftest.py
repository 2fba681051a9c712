import pytest

from tests.support.claims import ClaimFactory, ClaimsApi


@pytest.fixture
def claims(app_context, accounts):
    return ClaimFactory(app_context, accounts)


@pytest.fixture
def api(client):
    return ClaimsApi(client)


@pytest.fixture
async def dual_role_reviewer(accounts):
    return await accounts.create_member(roles=["verifier", "approver"])
