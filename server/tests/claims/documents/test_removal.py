import pytest

from pulih.limits import MAX_DOCUMENTS_PER_CLAIM
from tests.support.responses import get_error


@pytest.fixture
async def removed_receipt_id(api, member, returned_claim):
    [receipt] = (await api.get_detail(member, returned_claim))["documents"]
    (await api.delete_document(member, receipt["id"])).raise_for_status()
    return receipt["id"]


@pytest.mark.parametrize("status", ["draft", "returned"])
async def test_unsubmitted_document_is_deleted_with_renditions(
    api, claims, storage, member, status
):
    claim = await claims.create_claim(member, status)
    expected_keys = set(storage.files)
    document = await claims.attach_document(member, claim)
    await api.get_document(member, document.id, "/thumbnail")

    await api.delete_document(member, document.id)

    assert (await api.get_document(member, document.id)).status_code == 404
    assert set(storage.files) == expected_keys


@pytest.mark.parametrize("status", ["submitted", "approved"])
async def test_receipt_of_uneditable_claim_stays(api, claims, member, status):
    claim = await claims.create_claim(member, status)
    [receipt] = (await api.get_detail(member, claim))["documents"]

    response = await api.delete_document(member, receipt["id"])

    assert get_error(response) == (422, "invalid_transition")
    assert (await api.get_detail(member, claim))["documents"] == [receipt]


async def test_reviewer_cannot_remove_document(api, verifier, returned_claim):
    [receipt] = (await api.get_detail(verifier, returned_claim))["documents"]

    response = await api.delete_document(verifier, receipt["id"])

    assert get_error(response) == (403, "role_required")


async def test_removed_receipt_stays_readable(api, verifier, removed_receipt_id):
    response = await api.get_document(verifier, removed_receipt_id)

    assert response.status_code == 200


async def test_repeated_removal_is_not_found(api, member, removed_receipt_id):
    response = await api.delete_document(member, removed_receipt_id)

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("removed_receipt_id")
async def test_removed_receipt_does_not_satisfy_submit(api, member, returned_claim):
    response = await api.apply_action(member, returned_claim, "submit")

    assert get_error(response) == (422, "receipt_required")


@pytest.mark.usefixtures("removed_receipt_id")
async def test_removed_receipt_does_not_count_toward_limit(api, claims, member, returned_claim):
    for _ in range(MAX_DOCUMENTS_PER_CLAIM - 1):
        await claims.attach_document(member, returned_claim)

    response = await api.upload_document(member, returned_claim)

    assert response.status_code == 200
