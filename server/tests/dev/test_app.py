import httpx

from dev.app import create_dev_app


async def test_dev_app_serves_api_reference(settings):
    transport = httpx.ASGITransport(create_dev_app(settings))

    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        response = await client.get("/docs")

    assert "/openapi.json" in response.text


async def test_release_app_serves_no_api_reference(client):
    response = await client.get("/docs")

    assert response.status_code == 404
