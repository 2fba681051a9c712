from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.database import match_any_id
from pulih.fields.dates import check_coverage_end_date
from pulih.fields.errors import FieldError
from pulih.imports.bulk import insert_rows, update_rows
from pulih.imports.errors import RowError, assign_errors_to_column
from pulih.imports.formats.dependants import build_dependant_columns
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
from pulih.members.models import Dependant, Relation


@dataclass(frozen=True)
class DependantRecord:
    id: UUID
    member_id: UUID
    name: str
    relation: Relation
    birth_date: date
    coverage_end_date: date | None = None


class DependantImporter(Importer[DependantRecord]):
    """A dependant who was deactivated on the staff page stays deactivated."""

    created_action = AuditAction.DEPENDANT_CREATED
    updated_action = AuditAction.DEPENDANT_UPDATED

    def __init__(self, today: date) -> None:
        super().__init__(build_dependant_columns(today))
        self._staff_lookup = StaffLookup()
        self._records_by_key: dict[tuple[UUID, str], DependantRecord] = {}
        self._keys = DuplicateDetector("name", "imports.problems.repeated_dependant")

    async def load_records(
        self, session: AsyncSession, rows: Sequence[ParsedRow], *, for_update: bool
    ) -> None:
        for batch in split_batches(rows):
            member_ids = await self._staff_lookup.load_staff(session, batch)
            statement = select_record_fields(DependantRecord, Dependant).where(
                match_any_id(col(Dependant.member_id), member_ids)
            )
            if for_update:
                statement = statement.with_for_update(key_share=True)
            for values in await session.exec(statement):
                record = DependantRecord(*values)
                self._records_by_key[record.member_id, record.name.lower()] = record

    def plan_row(self, row: ParsedRow) -> Change[DependantRecord]:
        staff = self._staff_lookup.get_staff(row)
        if row.values["name"].lower() == staff.name.lower():
            raise RowError("name", FieldError("imports.problems.staff_name"))
        key = (staff.member_id, row.values["name"].lower())
        self._keys.register_key(key, row)
        values = {name: value for name, value in row.values.items() if name != "member_no"}
        before = self._records_by_key.get(key)
        if before is None:
            after = DependantRecord(uuid4(), staff.member_id, **values)
        else:
            after = replace(before, **values)
        with assign_errors_to_column("coverage_end_date"):
            check_coverage_end_date(after.coverage_end_date, after.birth_date)
        return Change(before, after, f"{staff.subject} · {after.name}", staff.user_id)

    async def write_changes(
        self, session: AsyncSession, changes: Sequence[Change[DependantRecord]]
    ) -> None:
        new_records, changed_records = partition_records(changes)
        new_rows = [vars(record) | {"is_active": True} for record in new_records]
        await insert_rows(session, Dependant, new_rows)
        await update_rows(session, Dependant, [vars(record) for record in changed_records])
