from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from mimetypes import guess_extension
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, UploadFile
from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser
from pulih.auth.dependencies import CurrentUser
from pulih.claims.documents import files, service
from pulih.claims.documents.processing import JPEG_MIME, PDF_MIME
from pulih.claims.documents.schemas import ClaimDocumentResponse
from pulih.claims.enums import DocumentKind
from pulih.claims.models import ClaimDocument
from pulih.claims.parameters import ClaimId, DocumentId
from pulih.dependencies import DatabaseSession, Now, Storage
from pulih.error_responses import describe_errors
from pulih.errors import DomainError, ErrorCode
from pulih.limits import MAX_DOCUMENT_BYTES, MAX_REQUEST_BODY_BYTES

router = APIRouter(tags=["documents"], responses=describe_errors(ErrorCode.NOT_FOUND))


def _describe_content(*mimes: str) -> dict[int | str, dict[str, object]]:
    return {HTTPStatus.OK.value: {"content": {mime: {} for mime in mimes}}}


@router.post(
    "/claims/{claimId}/documents",
    operation_id="uploadDocument",
    max_body_size=MAX_DOCUMENT_BYTES + MAX_REQUEST_BODY_BYTES,
)
async def upload_document(
    claim_id: ClaimId,
    document_id: Annotated[UUID, Form(alias="id")],
    kind: Annotated[DocumentKind, Form()],
    file: UploadFile,
    session: DatabaseSession,
    user: CurrentUser,
    storage: Storage,
    now: Now,
) -> ClaimDocumentResponse:
    """Attach a JPEG, PNG, WebP or PDF file. A repeat of `id` returns the stored document."""
    if stored_document := await service.check_upload(session, user, claim_id, document_id):
        return ClaimDocumentResponse.model_validate(stored_document)
    # Processing can take seconds, so the connection returns to the pool first. Closing alone would
    # roll back, which discards the connection's prepared statements.
    await session.commit()
    await session.close()
    upload = files.Upload(document_id, claim_id, kind, file.file)
    document = await files.store_upload(storage, upload, now)
    try:
        stored_document = await service.add_document(session, user, document)
    except DomainError:
        await files.delete_document_files(storage, document)
        raise
    await session.commit()
    if stored_document is not document:
        await files.delete_document_files(storage, document)
    return ClaimDocumentResponse.model_validate(stored_document)


@router.get(
    "/documents/{documentId}",
    operation_id="getDocument",
    response_class=StreamingResponse,
    responses=_describe_content(JPEG_MIME, PDF_MIME),
)
async def get_document(
    document_id: DocumentId, session: DatabaseSession, user: CurrentUser, storage: Storage
) -> StreamingResponse:
    """The stored file."""
    async with _load_document(session, user, document_id) as document:
        content = await storage.open_stream(document.storage_key)
    file_name = f"{document.id}{guess_extension(document.mime)}"
    return StreamingResponse(
        content,
        media_type=document.mime,
        headers={
            "Content-Length": str(document.bytes),
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )


@router.delete(
    "/documents/{documentId}", operation_id="deleteDocument", status_code=HTTPStatus.NO_CONTENT
)
async def delete_document(
    document_id: DocumentId, session: DatabaseSession, user: CurrentUser, storage: Storage, now: Now
) -> None:
    """Remove a document from a draft or returned claim. A submitted file stays in the history."""
    deleted_document = await service.remove_document(session, user, document_id, now)
    await session.commit()
    if deleted_document is not None:
        await files.delete_document_files(storage, deleted_document)


@router.get(
    "/documents/{documentId}/thumbnail",
    operation_id="getDocumentThumbnail",
    response_class=StreamingResponse,
    responses=_describe_content(JPEG_MIME),
)
async def get_document_thumbnail(
    document_id: DocumentId, session: DatabaseSession, user: CurrentUser, storage: Storage
) -> StreamingResponse:
    """A small JPEG of the image or of the PDF's first page."""
    async with _load_document(session, user, document_id) as document:
        content = await files.open_thumbnail(storage, document)
    return StreamingResponse(content, media_type=JPEG_MIME)


@router.get(
    "/documents/{documentId}/pages/{pageNumber}",
    operation_id="getDocumentPage",
    response_class=StreamingResponse,
    responses=_describe_content(JPEG_MIME),
)
async def get_document_page(
    document_id: DocumentId,
    page_number: Annotated[int, Path(alias="pageNumber", ge=1)],
    session: DatabaseSession,
    user: CurrentUser,
    storage: Storage,
) -> StreamingResponse:
    """One page as a JPEG. An image has one page."""
    async with _load_document(session, user, document_id) as document:
        content = await files.open_page(storage, document, page_number)
    return StreamingResponse(content, media_type=JPEG_MIME)


@asynccontextmanager
async def _load_document(
    session: AsyncSession, user: AuthenticatedUser, document_id: UUID
) -> AsyncIterator[ClaimDocument]:
    """Yield the document to a block that opens its files. A concurrent deletion gives 404."""
    document = await service.get_document(session, user, document_id)
    # Rendering can take seconds, so the connection returns to the pool first.
    await session.commit()
    try:
        yield document
    except FileNotFoundError:
        # A row is deleted before its files. If it still exists, the storage has lost a file.
        await service.get_document(session, user, document_id)
        raise
