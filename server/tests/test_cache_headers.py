"""The phone's HTTP clients have disk caches, which sign-out does not clear."""

import pytest


@pytest.mark.parametrize(
    "path",
    [
        "/claims/{claim_id}",
        "/documents/{document_id}",
        "/documents/{document_id}/thumbnail",
        "/documents/{document_id}/pages/1",
    ],
)
async def test_claim_content_is_not_cacheable(client, claims, member, path):
    draft = await claims.create_empty_draft(member)
    document = await claims.attach_document(member, draft)

    url = path.format(claim_id=draft.id, document_id=document.id)
    response = await client.get(url, headers=member.headers)

    assert response.raise_for_status().headers["Cache-Control"] == "no-store"
