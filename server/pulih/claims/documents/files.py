"""Document files and their cached JPEG renditions in the document storage."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from typing import BinaryIO
from uuid import UUID

from pulih.claims.documents import processing
from pulih.claims.documents.storage_keys import (
    generate_storage_key,
    get_page_key,
    get_thumbnail_key,
)
from pulih.claims.enums import DocumentKind
from pulih.claims.models import ClaimDocument
from pulih.errors import DomainError, ErrorCode
from pulih.storage import DocumentStorage

logger = logging.getLogger(__name__)

# A whole file is in memory only while its request holds the semaphore.
MAX_CONCURRENT_CONVERSIONS = 3
_conversion_semaphore = asyncio.Semaphore(MAX_CONCURRENT_CONVERSIONS)
# malloc keeps freed buffers for each thread, and the default executor has up to 32 threads.
_executor = ThreadPoolExecutor(MAX_CONCURRENT_CONVERSIONS, thread_name_prefix="document")


@dataclass(frozen=True)
class Upload:
    document_id: UUID
    claim_id: UUID
    kind: DocumentKind
    file: BinaryIO


async def store_upload(storage: DocumentStorage, upload: Upload, now: datetime) -> ClaimDocument:
    """Validate the file and store it durably. Returns its row, which is not yet inserted."""
    # A new key for each attempt keeps a replay from overwriting an accepted file.
    storage_key = generate_storage_key()
    async with _conversion_semaphore:
        inspected = await asyncio.wrap_future(
            _executor.submit(processing.inspect_document, upload.file)
        )
        try:
            await storage.write_file(storage_key, inspected.content)
        except OSError as error:
            logger.error("Cannot write storage_key=%s: %s", storage_key, error)
            raise DomainError(
                ErrorCode.SERVICE_UNAVAILABLE,
                "the document storage is unavailable; retry the request",
            ) from error
    return ClaimDocument(
        id=upload.document_id,
        claim_id=upload.claim_id,
        kind=upload.kind,
        storage_key=storage_key,
        mime=inspected.mime,
        bytes=len(inspected.content),
        page_count=inspected.page_count,
        sha256=inspected.sha256,
        uploaded_at=now,
    )


async def open_thumbnail(storage: DocumentStorage, document: ClaimDocument) -> AsyncIterator[bytes]:
    thumbnail_key = get_thumbnail_key(document.storage_key)
    render_image = partial(processing.render_thumbnail, mime=document.mime)
    return await _open_rendition(storage, document, thumbnail_key, render_image)


async def open_page(
    storage: DocumentStorage, document: ClaimDocument, page_number: int
) -> AsyncIterator[bytes]:
    if page_number > document.page_count:
        raise DomainError(
            ErrorCode.NOT_FOUND,
            f"page_number={page_number} exceeds page_count={document.page_count}",
        )
    if document.mime == processing.JPEG_MIME:
        return await storage.open_stream(document.storage_key)
    page_key = get_page_key(document.storage_key, page_number)
    render_image = partial(processing.render_page_image, page_number=page_number)
    return await _open_rendition(storage, document, page_key, render_image)


async def delete_document_files(storage: DocumentStorage, document: ClaimDocument) -> None:
    """Delete the file and its renditions. After a failure, the scheduled cleanup deletes them."""
    storage_key = document.storage_key
    page_keys = [get_page_key(storage_key, index + 1) for index in range(document.page_count)]
    try:
        for key in (storage_key, get_thumbnail_key(storage_key), *page_keys):
            await storage.delete_file(key)
    except OSError as error:
        logger.warning("Cannot delete storage_key=%s: %s", storage_key, error)


async def _open_rendition(
    storage: DocumentStorage,
    document: ClaimDocument,
    rendition_key: str,
    render_image: Callable[[bytes], bytes],
) -> AsyncIterator[bytes]:
    with suppress(FileNotFoundError):
        return await storage.open_stream(rendition_key)
    async with _conversion_semaphore:
        content = await storage.read_file(document.storage_key)
        rendition = await asyncio.wrap_future(_executor.submit(render_image, content))
        try:
            await storage.write_file(rendition_key, rendition)
        except OSError as error:
            # A full disk must not keep a reviewer from reading a stored document.
            logger.warning("Cannot cache rendition_key=%s: %s", rendition_key, error)
    return _stream_content(rendition)


async def _stream_content(content: bytes) -> AsyncIterator[bytes]:
    yield content
