import pytest

from tests.support.admin import sign_in_administrator
from tests.support.claims import ClaimFactory


@pytest.fixture
async def administrator(accounts):
    return await accounts.create_administrator()


@pytest.fixture
async def admin_client(client, administrator):
    return await sign_in_administrator(client, administrator)


@pytest.fixture
def claims(app_context, accounts):
    return ClaimFactory(app_context, accounts)
