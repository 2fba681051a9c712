"""Deletes expired sign-in records, and files that no document row refers to."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import ARRAY, String
from sqlmodel import any_, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.accounts import delete_expired_records
from pulih.claims.documents.storage_keys import DIRECTORY_KEYS, parse_storage_key
from pulih.claims.models import ClaimDocument
from pulih.database import SessionFactory
from pulih.storage import DocumentStorage

logger = logging.getLogger(__name__)

# An upload stores its file before it commits its row, so a recent file is never an orphan.
MIN_ORPHAN_AGE = timedelta(days=1)


async def run_cleanup(
    session_factory: SessionFactory, storage: DocumentStorage, now: datetime
) -> None:
    async with session_factory.begin() as session:
        record_count = await delete_expired_records(session, now)
    async with session_factory() as session:
        file_count = await _delete_orphan_files(session, storage, now - MIN_ORPHAN_AGE)
    logger.info("Deleted expired_record_count=%d orphan_file_count=%d", record_count, file_count)


async def _delete_orphan_files(
    session: AsyncSession, storage: DocumentStorage, modified_before: datetime
) -> int:
    orphan_keys = []
    for directory_key in DIRECTORY_KEYS:
        files = await storage.list_files(directory_key)
        file_keys = [file.key for file in files if file.modified_at < modified_before]
        orphan_keys += await _filter_orphan_keys(session, file_keys)
    document_count = (await session.exec(select(func.count()).select_from(ClaimDocument))).one()
    # Against an empty or wrong database, as during a restore, every receipt looks like an orphan.
    if len(orphan_keys) > document_count:
        logger.warning(
            "Deleted no file: orphan_file_count=%d exceeds document_count=%d. "
            "Check that DATABASE_URL and DOCUMENT_DIRECTORY belong to one installation.",
            len(orphan_keys),
            document_count,
        )
        return 0
    for key in orphan_keys:
        await storage.delete_file(key)
    return len(orphan_keys)


async def _filter_orphan_keys(session: AsyncSession, file_keys: list[str]) -> list[str]:
    storage_keys = {
        key: storage_key for key in file_keys if (storage_key := parse_storage_key(key))
    }
    if not storage_keys:
        return []
    statement = select(ClaimDocument.storage_key).where(
        ClaimDocument.storage_key == any_(literal(list(storage_keys.values()), ARRAY(String)))
    )
    referenced_keys = set(await session.exec(statement))
    return [key for key, storage_key in storage_keys.items() if storage_key not in referenced_keys]
