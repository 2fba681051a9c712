"""Previews and applies an import file, for both the back office and the command line."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import Enum, auto
from typing import Any
from uuid import UUID, uuid4

from psycopg.errors import DeadlockDetected, UniqueViolation
from sqlalchemy.exc import DBAPIError
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction, AuditEntry
from pulih.audit.service import record_change
from pulih.clock import get_malaysia_date
from pulih.database import select_advisory_lock
from pulih.imports.bulk import discard_query_plans, insert_rows
from pulih.imports.columns import Column
from pulih.imports.importers.allocations import AllocationImporter
from pulih.imports.importers.base import Change, Importer, RecordT
from pulih.imports.importers.centres import CentreImporter
from pulih.imports.importers.dependants import DependantImporter
from pulih.imports.importers.staff import StaffImporter
from pulih.imports.models import ImportKind
from pulih.imports.planning import ImportPlan, plan_import
from pulih.imports.progress import ImportStage, ProgressCallback, ignore_progress, track_batches
from pulih.imports.report import ImportReport


@dataclass(frozen=True)
class ImportRequest:
    kind: ImportKind
    file_name: str
    content: bytes = field(repr=False)
    # None on the command line.
    actor_user_id: UUID | None
    now: datetime
    on_progress: ProgressCallback = ignore_progress


class ImportOutcome(Enum):
    APPLIED = auto()
    HAS_INVALID_ROWS = auto()
    # Stored records changed since the preview, or during the import.
    CONCURRENT_CHANGE = auto()


@dataclass(frozen=True)
class ImportResult:
    outcome: ImportOutcome
    report: ImportReport


async def preview_import(session: AsyncSession, request: ImportRequest) -> ImportReport:
    """Report what the file would change, without writing or locking. Raises ImportFileError."""
    importer = _create_importer(request.kind, request.actor_user_id, request.now)
    plan = await plan_import(
        session, importer, request.content, request.on_progress, for_update=False
    )
    return plan.report


async def apply_import(
    session: AsyncSession,
    request: ImportRequest,
    *,
    skip_invalid: bool,
    expected_report: ImportReport | None = None,
) -> ImportResult:
    """Write the file in the caller's transaction. Only the APPLIED outcome writes anything.

    `expected_report` is the preview that the administrator confirmed. Raises ImportFileError.
    """
    importer = _create_importer(request.kind, request.actor_user_id, request.now)
    # Row locks cover stored records. This lock stops two imports from adding the same new one.
    await session.exec(select_advisory_lock("pulih.imports"))
    try:
        async with session.begin_nested():
            plan = await plan_import(
                session, importer, request.content, request.on_progress, for_update=True
            )
            if expected_report and plan.report.model_dump() != expected_report.model_dump():
                return ImportResult(ImportOutcome.CONCURRENT_CHANGE, plan.report)
            if plan.report.counts.invalid_count and not skip_invalid:
                return ImportResult(ImportOutcome.HAS_INVALID_ROWS, plan.report)
            await _write_plan(session, importer, plan, request)
    except DBAPIError as error:
        # A back office form can add one of the new records first, or lock in another order.
        if isinstance(error.orig, UniqueViolation | DeadlockDetected):
            report = await preview_import(session, request)
            return ImportResult(ImportOutcome.CONCURRENT_CHANGE, report)
        raise
    return ImportResult(ImportOutcome.APPLIED, plan.report)


def list_columns(kind: ImportKind, now: datetime) -> Sequence[Column]:
    return _create_importer(kind, None, now).columns


def _create_importer(kind: ImportKind, actor_user_id: UUID | None, now: datetime) -> Importer[Any]:
    """The record type depends on `kind`, and callers only pass records back to the importer."""
    today = get_malaysia_date(now)
    match kind:
        case ImportKind.STAFF:
            return StaffImporter(actor_user_id, today.year)
        case ImportKind.DEPENDANTS:
            return DependantImporter(today)
        case ImportKind.ALLOCATIONS:
            return AllocationImporter(actor_user_id)
        case ImportKind.CENTRES:
            return CentreImporter()


async def _write_plan(
    session: AsyncSession,
    importer: Importer[RecordT],
    plan: ImportPlan[RecordT],
    request: ImportRequest,
) -> None:
    if not plan.changes:
        return
    for changes in track_batches(plan.changes, ImportStage.SAVING, request.on_progress):
        await discard_query_plans(session)
        await importer.write_changes(session, changes)
        audit_rows = [_build_audit_row(change, importer, request) for change in changes]
        await insert_rows(session, AuditEntry, audit_rows)
    record_change(
        session,
        actor_user_id=request.actor_user_id,
        action=AuditAction.FILE_IMPORTED,
        subject=request.file_name,
        after={"import_kind": request.kind, **plan.report.counts.model_dump()},
        # Later than the rows' entries, so that the audit log lists the summary above them.
        now=request.now + timedelta(microseconds=1),
    )


def _build_audit_row(
    change: Change[RecordT], importer: Importer[RecordT], request: ImportRequest
) -> dict[str, object]:
    before, after = change.diff_fields()
    return {
        "id": uuid4(),
        "at": request.now,
        "actor_user_id": request.actor_user_id,
        "action": importer.created_action if change.before is None else importer.updated_action,
        "subject": change.subject,
        "subject_id": change.subject_id,
        "before": before,
        "after": after,
    }
