import errno
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from pulih.limits import MAX_DOCUMENT_BYTES, MAX_DOCUMENTS_PER_CLAIM
from tests.support.documents import build_password_protected_pdf, build_pdf, build_receipt
from tests.support.responses import get_error

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
async def draft(claims, member):
    return await claims.create_empty_draft(member)


async def test_upload_adds_document_without_changing_version(api, member, draft):
    response = await api.upload_document(member, draft)

    detail = await api.get_detail(member, draft)
    assert (detail["documents"], detail["version"]) == ([response.json()], draft.version)


async def test_file_type_comes_from_content_not_file_name(api, member, draft):
    response = await api.upload_document(member, draft, build_pdf())

    assert response.json()["mime"] == "application/pdf"


async def test_repeated_upload_stores_one_document(api, storage, member, draft):
    document_id = uuid4()
    first_response = await api.upload_document(member, draft, document_id=document_id)

    response = await api.upload_document(member, draft, document_id=document_id)

    assert response.json() == first_response.json()
    assert len(storage.files) == 1


async def test_upload_repeated_after_submit_returns_stored_document(api, claims, member, draft):
    document = await claims.attach_document(member, draft)
    await claims.apply_action(member, draft, "submit")

    response = await api.upload_document(member, draft, document_id=document.id)

    assert response.json()["id"] == str(document.id)


async def test_id_of_another_claims_document_is_refused(api, claims, storage, member, draft):
    document = await claims.attach_document(member, await claims.create_empty_draft(member))

    response = await api.upload_document(member, draft, document_id=document.id)

    assert get_error(response) == (422, "validation_failed")
    assert list(storage.files) == [document.storage_key]


@pytest.mark.parametrize("status", ["draft", "returned"])
@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        pytest.param(b"", "empty", id="empty"),
        pytest.param(build_pdf()[:-100], "corrupt", id="truncated"),
        pytest.param(build_password_protected_pdf(), "password_protected", id="encrypted"),
    ],
)
async def test_unreadable_pdf_is_refused_with_reason(
    api, claims, member, status, content, expected_reason
):
    claim = await claims.create_claim(member, status)

    response = await api.upload_document(member, claim, content)

    assert get_error(response) == (422, "invalid_document")
    assert response.json()["reason"] == expected_reason


@pytest.mark.parametrize(
    ("byte_count", "expected_result"),
    [
        (MAX_DOCUMENT_BYTES, (200, None)),
        (MAX_DOCUMENT_BYTES + 1, (413, "payload_too_large")),
    ],
)
async def test_file_size_limit_is_exact(api, member, draft, byte_count, expected_result):
    response = await api.upload_document(member, draft, build_receipt().ljust(byte_count))

    assert get_error(response) == expected_result


async def test_document_over_count_limit_is_refused(api, claims, member, draft):
    for _ in range(MAX_DOCUMENTS_PER_CLAIM):
        await claims.attach_document(member, draft)

    response = await api.upload_document(member, draft)

    assert get_error(response) == (422, "too_many_documents")


async def test_upload_to_submitted_claim_is_refused(api, claims, member):
    claim = await claims.create_claim(member, "submitted")

    response = await api.upload_document(member, claim)

    assert get_error(response) == (422, "invalid_transition")


async def test_reviewer_cannot_upload_to_returned_claim(api, claims, member, verifier):
    claim = await claims.create_claim(member, "returned")

    response = await api.upload_document(verifier, claim)

    assert get_error(response) == (403, "role_required")


async def test_failed_write_stores_no_row(api, monkeypatch, storage, member, draft):
    monkeypatch.setattr(storage, "write_file", AsyncMock(side_effect=DISK_FULL_ERROR))

    response = await api.upload_document(member, draft)

    assert get_error(response) == (503, "service_unavailable")
    assert (await api.get_detail(member, draft))["documents"] == []


async def test_retry_after_failed_write_stores_file(api, monkeypatch, storage, member, draft):
    document_id = uuid4()
    with monkeypatch.context() as patch:
        patch.setattr(storage, "write_file", AsyncMock(side_effect=DISK_FULL_ERROR))
        await api.upload_document(member, draft, document_id=document_id)

    await api.upload_document(member, draft, document_id=document_id)

    assert (await api.get_document(member, document_id)).status_code == 200


async def test_upload_holds_no_connection_while_storing(
    api, monkeypatch, engine, storage, member, draft
):
    connection_counts = []

    async def record_connection_count(key, content):
        connection_counts.append(engine.pool.checkedout())

    monkeypatch.setattr(storage, "write_file", record_connection_count)

    await api.upload_document(member, draft)

    assert connection_counts == [0]
