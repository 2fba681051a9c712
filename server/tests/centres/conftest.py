import pytest


@pytest.fixture
def add_centres(session):
    async def add_centres(*centres):
        session.add_all(centres)
        await session.commit()

    return add_centres


@pytest.fixture
def fetch_page(client, member):
    async def fetch_page(**parameters):
        response = await client.get("/centres", params=parameters, headers=member.headers)
        return response.raise_for_status().json()

    return fetch_page
