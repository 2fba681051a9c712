"""Compares balances with claims, and document rows with files. Safe while the API is running."""

import hashlib
from collections.abc import AsyncIterator

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.claims.documents.storage_keys import get_directory_key
from pulih.claims.models import ClaimDocument
from pulih.storage import DocumentStorage

_FETCH_SIZE = 5000

# One statement reads one snapshot, so a concurrent action causes no false mismatch.
_SELECT_BALANCE_MISMATCHES = text("""
    WITH totals AS (
        SELECT
            member_id,
            year,
            sum(claimed_sen) FILTER (WHERE status IN ('submitted', 'verified')) AS pending_sen,
            sum(approved_sen) FILTER (WHERE status = 'approved') AS spent_sen
        FROM claims
        GROUP BY member_id, year
    )
    SELECT members.member_no, year, counter.name, counter.stored_sen, counter.expected_sen
    FROM allocations
    FULL JOIN totals USING (member_id, year)
    JOIN members ON members.id = member_id
    CROSS JOIN LATERAL (
        VALUES
            ('pending_sen', coalesce(allocations.pending_sen, 0), coalesce(totals.pending_sen, 0)),
            ('spent_sen', coalesce(allocations.spent_sen, 0), coalesce(totals.spent_sen, 0))
    ) AS counter (name, stored_sen, expected_sen)
    WHERE counter.stored_sen <> counter.expected_sen
    ORDER BY members.member_no, year, counter.name
""")
_SELECT_DOCUMENTS = select(
    ClaimDocument.id, ClaimDocument.storage_key, ClaimDocument.bytes, ClaimDocument.sha256
).order_by(col(ClaimDocument.storage_key))


async def find_mismatches(
    session: AsyncSession, storage: DocumentStorage, *, verify_checksums: bool = False
) -> AsyncIterator[str]:
    """Yield one line for each mismatch."""
    connection = await session.connection()
    for row in await connection.execute(_SELECT_BALANCE_MISMATCHES):
        yield (
            f"member_no={row.member_no} year={row.year}: "
            f"{row.name}={row.stored_sen}, but the claims total {row.expected_sen}"
        )
    async for mismatch in _find_document_mismatches(session, storage, verify_checksums):
        yield mismatch


async def _find_document_mismatches(
    session: AsyncSession, storage: DocumentStorage, verify_checksums: bool
) -> AsyncIterator[str]:
    checker = _FileChecker(storage, verify_checksums)
    result = await session.stream(_SELECT_DOCUMENTS.execution_options(yield_per=_FETCH_SIZE))
    async for rows in result.partitions():
        for document_id, storage_key, byte_count, sha256 in rows:
            defect = await checker.find_defect(storage_key, byte_count, sha256)
            # A member can delete a draft's document while the check runs.
            if defect and await session.get(ClaimDocument, document_id) is not None:
                yield f"document_id={document_id} storage_key={storage_key}: {defect}"


class _FileChecker:
    """Caches one directory's listing, so it expects keys in sorted order."""

    def __init__(self, storage: DocumentStorage, verify_checksums: bool) -> None:
        self._storage = storage
        self._verify_checksums = verify_checksums
        self._directory_key: str | None = None
        self._byte_counts: dict[str, int] = {}

    async def find_defect(self, key: str, expected_byte_count: int, sha256: str) -> str | None:
        byte_count = await self._get_byte_count(key)
        if byte_count is None:
            return "the file is missing"
        if byte_count != expected_byte_count:
            return f"the file has byte_count={byte_count}, expected {expected_byte_count}"
        if self._verify_checksums:
            try:
                content = await self._storage.read_file(key)
            except OSError as error:
                return f"the file is unreadable: {error.strerror}"
            if hashlib.sha256(content).hexdigest() != sha256:
                return f"the file's checksum differs from sha256={sha256}"
        return None

    async def _get_byte_count(self, key: str) -> int | None:
        directory_key = get_directory_key(key)
        if directory_key != self._directory_key:
            files = await self._storage.list_files(directory_key)
            self._byte_counts = {file.key: file.byte_count for file in files}
            self._directory_key = directory_key
        return self._byte_counts.get(key)
