import errno
from unittest.mock import AsyncMock

import pytest
from PIL import Image

from tests.support.documents import build_pdf, decode_image, encode_image
from tests.support.responses import get_error

TALL_RECEIPT = encode_image(Image.new("L", (500, 2000), "white"))
TALL_PDF = encode_image(Image.new("L", (10, 160), "white"), "PDF")


@pytest.fixture
async def attach_file(claims, member):
    draft = await claims.create_empty_draft(member)
    return lambda content: claims.attach_document(member, draft, content)


async def test_download_returns_stored_file_as_attachment(api, member, attach_file):
    content = build_pdf()
    document = await attach_file(content)

    response = await api.get_document(member, document.id)

    assert response.content == content
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"] == f'attachment; filename="{document.id}.pdf"'


@pytest.mark.parametrize(
    ("content", "suffix", "expected_size"),
    [
        pytest.param(TALL_RECEIPT, "/thumbnail", (200, 800), id="image-thumbnail"),
        pytest.param(TALL_RECEIPT, "/pages/1", (500, 2000), id="image-page"),
        pytest.param(TALL_PDF, "/thumbnail", (100, 1600), id="pdf-thumbnail"),
        pytest.param(TALL_PDF, "/pages/1", (500, 8000), id="pdf-page"),
    ],
)
async def test_rendition_keeps_aspect_ratio(
    api, member, attach_file, content, suffix, expected_size
):
    document = await attach_file(content)

    response = await api.get_document(member, document.id, suffix)

    assert decode_image(response.content).size == expected_size


async def test_page_number_selects_pdf_page(api, member, attach_file):
    document = await attach_file(build_pdf(["white", "red", "blue"]))

    response = await api.get_document(member, document.id, "/pages/2")

    assert decode_image(response.content).getpixel((750, 1000)) == pytest.approx((255, 0, 0), abs=5)


async def test_page_past_end_is_not_found(api, member, attach_file):
    document = await attach_file(TALL_RECEIPT)

    response = await api.get_document(member, document.id, "/pages/2")

    assert get_error(response) == (404, "not_found")


async def test_rendition_is_cached(api, storage, member, attach_file):
    document = await attach_file(TALL_RECEIPT)
    first_response = await api.get_document(member, document.id, "/thumbnail")
    await storage.delete_file(document.storage_key)

    response = await api.get_document(member, document.id, "/thumbnail")

    assert response.content == first_response.content


async def test_rendition_is_served_when_caching_it_fails(
    api, storage, member, attach_file, monkeypatch
):
    document = await attach_file(TALL_RECEIPT)
    disk_full_error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr(storage, "write_file", AsyncMock(side_effect=disk_full_error))

    response = await api.get_document(member, document.id, "/thumbnail")

    assert decode_image(response.content).size == (200, 800)


@pytest.mark.parametrize(
    ("content", "suffix"),
    [
        pytest.param(TALL_RECEIPT, "", id="file"),
        pytest.param(TALL_RECEIPT, "/thumbnail", id="thumbnail"),
        pytest.param(TALL_RECEIPT, "/pages/1", id="image-page"),
        pytest.param(TALL_PDF, "/pages/1", id="pdf-page"),
    ],
)
async def test_document_deleted_after_the_access_check_is_not_found(
    api, storage, member, attach_file, monkeypatch, content, suffix
):
    document = await attach_file(content)
    open_stream = storage.open_stream

    async def open_stream_after_deletion(key):
        (await api.delete_document(member, document.id)).raise_for_status()
        return await open_stream(key)

    monkeypatch.setattr(storage, "open_stream", open_stream_after_deletion)

    response = await api.get_document(member, document.id, suffix)

    assert get_error(response) == (404, "not_found")


async def test_lost_file_is_not_reported_as_a_deleted_document(api, storage, member, attach_file):
    document = await attach_file(TALL_RECEIPT)
    await storage.delete_file(document.storage_key)

    with pytest.raises(FileNotFoundError):
        await api.get_document(member, document.id)
