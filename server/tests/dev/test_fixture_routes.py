import pytest
from fastapi import FastAPI

from dev.fixture_routes import router
from pulih.enums import ClaimStatus
from tests.support.accounts import sign_in
from tests.support.clients import create_asgi_client


@pytest.fixture
async def fixture_client(app_context):
    app = FastAPI()
    app.state.context = app_context
    app.include_router(router)
    async with create_asgi_client(app) as client:
        yield client


async def test_account_fixture_can_sign_in(fixture_client, client):
    account = (await fixture_client.post("/dev/accounts", json={})).json()

    response = await sign_in(client, account["memberNo"], account["password"])

    assert response.status_code == 200


@pytest.mark.parametrize("status", ClaimStatus)
async def test_claim_fixture_reaches_status(fixture_client, member, status):
    body = {"userId": str(member.user.id), "status": status}

    response = await fixture_client.post("/dev/claims", json=body)

    assert response.json()["status"] == status


async def test_production_app_has_no_fixture_routes(client):
    response = await client.post("/dev/accounts", json={})

    assert response.status_code == 404


async def test_centre_fixtures_can_be_repeated(fixture_client):
    responses = [await fixture_client.post("/dev/centres") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
