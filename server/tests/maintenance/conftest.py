import pytest


@pytest.fixture
async def document(claims, member):
    return await claims.attach_document(member, await claims.create_empty_draft(member))
