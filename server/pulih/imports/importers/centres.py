from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.centres.fields import check_position
from pulih.centres.models import CentreType, TreatmentCentre
from pulih.centres.search_terms import build_search_terms
from pulih.fields.errors import FieldError
from pulih.imports.bulk import insert_rows, update_rows
from pulih.imports.errors import RowError, assign_errors_to_column
from pulih.imports.formats.centres import CENTRE_COLUMNS
from pulih.imports.importers.base import (
    Change,
    DuplicateDetector,
    Importer,
    partition_records,
    select_record_fields,
)
from pulih.imports.progress import BATCH_SIZE
from pulih.imports.rows import ParsedRow, RowValues


@dataclass(kw_only=True)
class CentreRecord:
    id: UUID
    centre_code: str | None = None
    name: str
    type: CentreType
    is_panel: bool = False
    lat: float
    lng: float
    address: str | None = None
    town: str | None = None
    district: str | None = None
    postcode: str | None = None
    state: str | None = None
    phone: str | None = None
    hours: str | None = None


class CentreImporter(Importer[CentreRecord]):
    created_action = AuditAction.CENTRE_CREATED
    updated_action = AuditAction.CENTRE_UPDATED

    def __init__(self) -> None:
        super().__init__(CENTRE_COLUMNS)
        self._records_by_code: dict[str, CentreRecord] = {}
        self._records_by_name: dict[str, list[CentreRecord]] = defaultdict(list)
        self._keys = DuplicateDetector("name", "imports.problems.repeated_centre")
        self._codes = DuplicateDetector("centre_code", "imports.problems.repeated_centre_code")

    async def load_records(
        self, session: AsyncSession, rows: Sequence[ParsedRow], *, for_update: bool
    ) -> None:
        statement = select_record_fields(CentreRecord, TreatmentCentre)
        if for_update:
            statement = statement.with_for_update()
        async for values in await session.stream(statement.execution_options(yield_per=BATCH_SIZE)):
            record = CentreRecord(**values._asdict())
            self._records_by_name[record.name.casefold()].append(record)
            if record.centre_code is not None:
                self._records_by_code[record.centre_code] = record

    def plan_row(self, row: ParsedRow) -> Change[CentreRecord]:
        with assign_errors_to_column("lng"):
            check_position(row.values["lat"], row.values["lng"])
        if "centre_code" in row.values:
            self._codes.register_key(row.values["centre_code"], row)
        before = self._find_record(row.values)
        if before is None:
            after = CentreRecord(id=uuid4(), **row.values)
            if after.centre_code is None:
                self._keys.register_key((after.name.casefold(), after.postcode), row)
        else:
            after = replace(before, **row.values)
            self._keys.register_key(after.id, row)
        return Change(before, after, after.name, after.id)

    async def write_changes(
        self, session: AsyncSession, changes: Sequence[Change[CentreRecord]]
    ) -> None:
        new_records, changed_records = partition_records(changes)
        await insert_rows(session, TreatmentCentre, list(map(_build_row, new_records)))
        await update_rows(session, TreatmentCentre, list(map(_build_row, changed_records)))

    def _find_record(self, values: RowValues) -> CentreRecord | None:
        """Match by code, else by name and, if the file has that column, postcode."""
        code = values.get("centre_code")
        if code in self._records_by_code:
            return self._records_by_code[code]
        name_matches = [
            record
            for record in self._records_by_name.get(values["name"].casefold(), [])
            if record.postcode == values.get("postcode", record.postcode)
        ]
        # A row with a new code can only be a centre that has none yet.
        candidates = [record for record in name_matches if record.centre_code is None]
        if not candidates and code is None:
            candidates = name_matches
        if len(candidates) > 1:
            raise RowError("name", FieldError("imports.problems.ambiguous_centre"))
        return candidates[0] if candidates else None


def _build_row(record: CentreRecord) -> dict[str, object]:
    return vars(record) | {"search_terms": build_search_terms(record)}
