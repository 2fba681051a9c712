from dev.app import create_dev_app
from tests.support.clients import create_asgi_client


async def test_dev_app_serves_api_reference(settings):
    async with create_asgi_client(create_dev_app(settings)) as client:
        response = await client.get("/docs")

    assert "/openapi.json" in response.text


async def test_release_app_serves_no_api_reference(client):
    response = await client.get("/docs")

    assert response.status_code == 404
