"""`pulih import`."""

from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.clock import SystemClock
from pulih.command_support import exit_with_error, run_with_session
from pulih.enums import Locale
from pulih.imports.errors import ImportFileError
from pulih.imports.models import ImportKind
from pulih.imports.progress import ImportStage
from pulih.imports.report import ImportReport
from pulih.imports.service import ImportOutcome, ImportRequest, apply_import, preview_import
from pulih.limits import MAX_IMPORT_BYTES
from pulih.settings import load_settings
from pulih.web.formatting import format_date
from pulih.web.translation import translate_message


class ProgressDisplay:
    """Writes to standard error: a bar on a terminal, and otherwise one line per stage."""

    def __init__(self) -> None:
        console = Console(stderr=True)
        self.bar = Progress(console=console, transient=True, disable=not console.is_terminal)
        self._task_id = self.bar.add_task("Connecting", total=None)
        self._stage: ImportStage | None = None

    def show_progress(
        self, stage: ImportStage, completed_count: int, total_count: int | None
    ) -> None:
        if self.bar.disable and stage is not self._stage:
            typer.echo(f"{stage}...", err=True)
        self._stage = stage
        self.bar.update(
            self._task_id, description=stage, completed=completed_count, total=total_count
        )


def import_file(
    kind: Annotated[ImportKind, typer.Argument(help="What the file lists.")],
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report the result without saving.")
    ] = False,
    skip_invalid: Annotated[
        bool, typer.Option("--skip-invalid", help="Import the valid rows despite invalid ones.")
    ] = False,
) -> None:
    """Import staff, dependants, allocations or centres in one transaction."""
    settings = load_settings()
    with file.open("rb") as stream:
        # One extra byte is enough for the importer to refuse an oversized file.
        content = stream.read(MAX_IMPORT_BYTES + 1)
    display = ProgressDisplay()
    now = SystemClock().get_current_time()
    file_name = typer.format_filename(file.name)
    request = ImportRequest(kind, file_name, content, None, now, display.show_progress)

    async def run_import(session: AsyncSession) -> ImportReport:
        if dry_run:
            return await preview_import(session, request)
        result = await apply_import(session, request, skip_invalid=skip_invalid)
        if result.outcome is ImportOutcome.CONCURRENT_CHANGE:
            raise ImportFileError("concurrent_change")
        await session.commit()
        return result.report

    try:
        with display.bar:
            report = run_with_session(settings, run_import)
    except ImportFileError as error:
        exit_with_error(error.format_message(Locale.EN))

    _print_report(report)
    if report.counts.invalid_count and not skip_invalid:
        exit_with_error("Nothing was saved. Correct the invalid rows, or pass --skip-invalid.")
    typer.echo("Dry run: nothing was saved." if dry_run else "Import complete.")


def _print_report(report: ImportReport) -> None:
    for problem in report.problems:
        cell = f', {problem.heading} "{problem.value}"' if problem.heading else ""
        cause = translate_message(Locale.EN, problem.translation_key, **problem.parameters)
        typer.echo(f"Row {problem.row_number}{cell}: {cause}")
    if unlisted_count := report.problem_count - len(report.problems):
        typer.echo(f"Problems not listed: {unlisted_count}")
    if report.ignored_headings:
        typer.echo(f"Ignored columns: {', '.join(report.ignored_headings)}", err=True)
    if report.ignored_row_numbers:
        typer.echo(f"Ignored rows: {', '.join(map(str, report.ignored_row_numbers))}", err=True)
    for example in report.date_examples:
        parsed_date = format_date(example.parsed_date, Locale.EN)
        typer.echo(f"The date on row {example.row_number} is read as {parsed_date}.", err=True)
    counts = report.counts
    typer.echo(
        f"Rows: {counts.new_count} new, {counts.changed_count} changed, "
        f"{counts.unchanged_count} unchanged, {counts.invalid_count} invalid."
    )
