"""Keeps an uploaded file between its preview and its confirmation, which any process may serve."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.imports.models import ImportKind, ImportUpload, ImportUploadContent
from pulih.imports.report import ImportReport
from pulih.imports.service import ImportOutcome, ImportRequest, apply_import, preview_import

UPLOAD_LIFETIME = timedelta(hours=24)


async def create_upload(
    session: AsyncSession,
    kind: ImportKind,
    file_name: str,
    content: bytes,
    user_id: UUID,
    now: datetime,
) -> ImportUpload:
    """Store the file with its preview. Raises ImportFileError."""
    report = await preview_import(session, ImportRequest(kind, file_name, content, user_id, now))
    upload = ImportUpload(
        user_id=user_id,
        kind=kind,
        file_name=file_name,
        report=report.model_dump(mode="json"),
        expires_at=now + UPLOAD_LIFETIME,
    )
    session.add(upload)
    await session.flush()
    session.add(ImportUploadContent(upload_id=upload.id, content=content))
    return upload


async def find_upload(
    session: AsyncSession,
    upload_id: UUID,
    user_id: UUID,
    now: datetime,
    *,
    for_update: bool = False,
) -> ImportUpload | None:
    """Return the upload if it belongs to `user_id` and has not expired."""
    statement = select(ImportUpload).where(
        ImportUpload.id == upload_id, ImportUpload.user_id == user_id, ImportUpload.expires_at > now
    )
    return (
        await session.exec(statement.with_for_update() if for_update else statement)
    ).one_or_none()


async def apply_upload(
    session: AsyncSession, upload: ImportUpload, now: datetime, *, skip_invalid: bool
) -> ImportOutcome:
    """Apply a locked upload once. If the data changed since its preview, renew the preview."""
    if upload.is_applied:
        return ImportOutcome.APPLIED
    stored_file = await session.get_one(ImportUploadContent, upload.id)
    result = await apply_import(
        session,
        ImportRequest(upload.kind, upload.file_name, stored_file.content, upload.user_id, now),
        skip_invalid=skip_invalid,
        expected_report=ImportReport.model_validate(upload.report),
    )
    upload.report = result.report.model_dump(mode="json")
    if result.outcome is ImportOutcome.APPLIED:
        upload.is_applied = True
        await session.delete(stored_file)
    return result.outcome


async def delete_expired_uploads(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(ImportUpload).where(col(ImportUpload.expires_at) <= now))
