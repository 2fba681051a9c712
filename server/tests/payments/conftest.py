import pytest

from tests.support.payments import PaymentFactory


@pytest.fixture
async def payments(app_context, accounts):
    return PaymentFactory(app_context, accounts, await accounts.create_administrator())
