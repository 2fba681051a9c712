"""Compares a file with the database, and lists the changes that would import it."""

import asyncio
from typing import Generic

from pydantic_core import to_jsonable_python
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.fields.text import clean_text
from pulih.imports.date_order import DateOrderChecker
from pulih.imports.errors import RowError
from pulih.imports.importers.base import Change, Importer, RecordT
from pulih.imports.progress import ImportStage, ProgressCallback, track_batches
from pulih.imports.reading.tables import Table, TableRow, read_table
from pulih.imports.report import (
    MAX_LISTED_CHANGE_COUNT,
    MAX_LISTED_PROBLEM_COUNT,
    ImportReport,
    RowChange,
    RowProblem,
)
from pulih.imports.rows import ParsedRow, parse_row

_MAX_QUOTED_VALUE_LENGTH = 100


class ImportPlan(Generic[RecordT]):
    """Collects each row's outcome: the changes to write, and the report that describes them."""

    def __init__(self, table: Table) -> None:
        self._headings = table.headings
        self.changes: list[Change[RecordT]] = []
        self.report = ImportReport(
            sheet_name=table.sheet_name,
            heading_row_number=table.heading_row_number,
            ignored_headings=table.ignored_headings,
            ignored_row_numbers=table.ignored_row_numbers[:MAX_LISTED_PROBLEM_COUNT],
        )

    def add_invalid_row(self, row: TableRow, errors: list[RowError]) -> None:
        self.report.counts.invalid_count += 1
        self.report.problem_count += len(errors)
        for error in errors[: MAX_LISTED_PROBLEM_COUNT - len(self.report.problems)]:
            column_name = error.column_name or ""
            problem = RowProblem(
                row_number=row.number,
                heading=self._headings.get(column_name, column_name),
                value=clean_text(row.cells.get(column_name, ""))[:_MAX_QUOTED_VALUE_LENGTH],
                translation_key=error.cause.translation_key,
                parameters=error.cause.parameters,
            )
            self.report.problems.append(problem)

    def add_valid_row(self, row: TableRow, change: Change[RecordT]) -> None:
        if change.before == change.after:
            self.report.counts.unchanged_count += 1
            return
        self.changes.append(change)
        if change.before is None:
            self.report.counts.new_count += 1
            listed_rows = self.report.new_rows
        else:
            self.report.counts.changed_count += 1
            listed_rows = self.report.changed_rows
        if len(listed_rows) < MAX_LISTED_CHANGE_COUNT:
            before, after = to_jsonable_python(change.diff_fields())
            listed_rows.append(
                RowChange(row_number=row.number, subject=change.subject, before=before, after=after)
            )


async def plan_import(
    session: AsyncSession,
    importer: Importer[RecordT],
    content: bytes,
    on_progress: ProgressCallback,
    *,
    for_update: bool,
) -> ImportPlan[RecordT]:
    """The CPU-bound steps run in a thread, so that the event loop keeps serving requests."""
    on_progress(ImportStage.READING, 0, None)
    table = await asyncio.to_thread(read_table, content, importer.columns)
    plan = ImportPlan[RecordT](table)
    rows = await asyncio.to_thread(_validate_rows, table, importer, plan, on_progress)
    await importer.load_records(session, rows, for_update=for_update)
    await asyncio.to_thread(_compare_rows, rows, importer, plan, on_progress)
    plan.report.problems.sort(key=lambda problem: problem.row_number)
    return plan


def _validate_rows(
    table: Table,
    importer: Importer[RecordT],
    plan: ImportPlan[RecordT],
    on_progress: ProgressCallback,
) -> list[ParsedRow]:
    """Return the rows whose cells are valid, and add the others to `plan`."""
    date_column_names = [column.name for column in importer.columns if column.is_date]
    date_order_checker = DateOrderChecker(table, date_column_names)
    valid_rows = []
    for batch in track_batches(table.rows, ImportStage.VALIDATING, on_progress):
        for row in batch:
            parsed_row, cell_errors = parse_row(row, importer.columns)
            if errors := cell_errors + date_order_checker.find_errors(row):
                plan.add_invalid_row(row, errors)
            else:
                valid_rows.append(parsed_row)
    plan.report.date_examples = date_order_checker.list_examples(valid_rows)
    return valid_rows


def _compare_rows(
    rows: list[ParsedRow],
    importer: Importer[RecordT],
    plan: ImportPlan[RecordT],
    on_progress: ProgressCallback,
) -> None:
    for batch in track_batches(rows, ImportStage.COMPARING, on_progress):
        for row in batch:
            try:
                plan.add_valid_row(row.source, importer.plan_row(row))
            except RowError as error:
                plan.add_invalid_row(row.source, [error])
