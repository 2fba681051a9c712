from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.limits import check_limit_change
from pulih.allocations.models import Allocation
from pulih.audit.models import AuditAction
from pulih.database import match_any_id
from pulih.imports.bulk import insert_rows, update_rows
from pulih.imports.errors import assign_errors_to_column
from pulih.imports.formats.allocations import ALLOCATION_COLUMNS
from pulih.imports.importers.base import (
    Change,
    DuplicateDetector,
    Importer,
    partition_records,
    select_record_fields,
)
from pulih.imports.importers.staff_lookup import StaffLookup
from pulih.imports.progress import split_batches
from pulih.imports.rows import ParsedRow


@dataclass(frozen=True)
class AllocationRecord:
    """Has no spent or pending amount, which only claim actions write."""

    id: UUID
    member_id: UUID
    year: int
    limit_sen: int


class AllocationImporter(Importer[AllocationRecord]):
    created_action = AuditAction.ALLOCATION_CREATED
    updated_action = AuditAction.ALLOCATION_UPDATED

    def __init__(self, actor_user_id: UUID | None) -> None:
        super().__init__(ALLOCATION_COLUMNS)
        self._actor_user_id = actor_user_id
        self._staff_lookup = StaffLookup()
        self._records_by_key: dict[tuple[UUID, int], AllocationRecord] = {}
        self._committed_sen_by_id: dict[UUID, int] = {}
        self._keys = DuplicateDetector("member_no", "imports.problems.repeated_allocation")

    async def load_records(
        self, session: AsyncSession, rows: Sequence[ParsedRow], *, for_update: bool
    ) -> None:
        select_allocations = select_record_fields(AllocationRecord, Allocation).add_columns(
            col(Allocation.spent_sen) + Allocation.pending_sen
        )
        connection = await session.connection()
        for batch in split_batches(rows):
            member_ids = await self._staff_lookup.load_staff(session, batch)
            statement = select_allocations.where(
                match_any_id(col(Allocation.member_id), member_ids),
                col(Allocation.year).in_({row.values["year"] for row in batch}),
            )
            if for_update:
                statement = statement.with_for_update(key_share=True)
            for *values, committed_sen in await connection.execute(statement):
                record = AllocationRecord(*values)
                self._records_by_key[record.member_id, record.year] = record
                self._committed_sen_by_id[record.id] = committed_sen

    def plan_row(self, row: ParsedRow) -> Change[AllocationRecord]:
        staff = self._staff_lookup.get_staff(row)
        year = row.values["year"]
        self._keys.register_key((staff.member_id, year), row)
        before = self._records_by_key.get((staff.member_id, year))
        record_id = before.id if before else uuid4()
        after = AllocationRecord(record_id, staff.member_id, year, row.values["limit_rm"])
        if after != before:
            with assign_errors_to_column("limit_rm"):
                check_limit_change(
                    is_own=staff.user_id == self._actor_user_id,
                    old_limit_sen=before.limit_sen if before else None,
                    new_limit_sen=after.limit_sen,
                    committed_sen=self._committed_sen_by_id.get(record_id, 0),
                )
        return Change(before, after, f"{staff.subject} · {year}", staff.user_id)

    async def write_changes(
        self, session: AsyncSession, changes: Sequence[Change[AllocationRecord]]
    ) -> None:
        new_records, changed_records = partition_records(changes)
        new_rows = [vars(record) | {"spent_sen": 0, "pending_sen": 0} for record in new_records]
        await insert_rows(session, Allocation, new_rows)
        await update_rows(session, Allocation, [vars(record) for record in changed_records])
