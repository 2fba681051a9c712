import pytest

from tests.support.payments import PaymentFactory


@pytest.fixture
async def payments(app_context, claims, accounts):
    return PaymentFactory(app_context, claims, await accounts.create_administrator())
