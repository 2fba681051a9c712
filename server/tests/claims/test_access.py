from uuid import uuid4

import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("roles", "status", "expected_status_code"),
    [
        ([], "approved", 404),
        (["verifier", "approver"], "draft", 404),
        (["verifier"], "cancelled", 200),
        (["verifier"], "approved", 200),
        (["approver"], "submitted", 404),
        (["approver"], "rejected", 404),
        (["approver"], "verified", 200),
    ],
)
async def test_read_access_follows_role_and_history(
    api, claims, accounts, member, roles, status, expected_status_code
):
    claim = await claims.create_claim(member, status)
    [document] = (await api.get_detail(member, claim))["documents"]
    reader = await accounts.create_member(roles=roles)

    responses = [await api.get_claim(reader, claim), await api.get_document(reader, document["id"])]

    assert [response.status_code for response in responses] == [expected_status_code] * 2


async def test_approver_keeps_access_after_returning_claim(api, claims, member, approver):
    claim = await claims.create_claim(member, "verified")
    await claims.apply_action(approver, claim, "return")

    response = await api.get_claim(approver, claim)

    assert response.status_code == 200


async def test_administrator_cannot_read_claim(api, claims, accounts, member):
    claim = await claims.create_claim(member, "submitted")

    response = await api.get_claim(await accounts.create_member(is_administrator=True), claim)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("operation", "arguments"),
    [
        ("get_claim", []),
        ("update_claim", []),
        ("delete_claim", []),
        ("upload_document", []),
        ("apply_action", ["submit"]),
    ],
)
async def test_unreadable_claim_is_identical_to_missing_claim(
    api, claims, member, verifier, operation, arguments
):
    claim = await claims.create_claim(member)
    send_request = getattr(api, operation)

    response = await send_request(verifier, claim, *arguments)

    await api.delete_claim(member, claim)
    expected_response = await send_request(verifier, claim, *arguments)
    assert (response.status_code, response.content) == (404, expected_response.content)


@pytest.mark.parametrize(
    ("operation", "arguments"),
    [
        ("get_document", []),
        ("get_document", ["/thumbnail"]),
        ("get_document", ["/pages/1"]),
        ("delete_document", []),
    ],
)
async def test_unreadable_document_is_identical_to_missing_document(
    api, claims, accounts, member, operation, arguments
):
    document = await claims.attach_document(member, await claims.create_empty_draft(member))
    other_member = await accounts.create_member()
    send_request = getattr(api, operation)

    response = await send_request(other_member, document.id, *arguments)

    expected_response = await send_request(other_member, uuid4(), *arguments)
    assert (response.status_code, response.content) == (404, expected_response.content)


async def test_create_with_another_members_claim_id_is_refused(api, claims, member, verifier):
    claim = await claims.create_claim(member, "submitted")

    response = await api.create_claim(verifier, claims.build_request(id=claim.id))

    assert get_error(response) == (404, "not_found")
