"""Renders a stored upload: its preview with tabs, or its result."""

from collections.abc import Sequence
from enum import StrEnum

from fastapi import Response

from pulih.admin.audit.changes import describe_changes
from pulih.admin.pages import PageRenderer
from pulih.admin.pagination import slice_page
from pulih.imports.models import ImportUpload
from pulih.imports.report import ImportReport, RowChange, RowProblem


class PreviewTab(StrEnum):
    INVALID = "invalid"
    NEW = "new"
    CHANGED = "changed"


def render_upload(
    page: PageRenderer,
    upload: ImportUpload,
    *,
    tab: PreviewTab | None = None,
    page_number: int = 1,
    is_outdated: bool = False,
) -> Response:
    report = ImportReport.model_validate(upload.report)
    if upload.is_applied:
        return page.render_template(
            "admin/imports/templates/result.html", upload=upload, report=report
        )

    lists_by_tab: dict[PreviewTab, tuple[Sequence[RowProblem | RowChange], int]] = {
        PreviewTab.INVALID: (report.problems, report.problem_count),
        PreviewTab.NEW: (report.new_rows, report.counts.new_count),
        PreviewTab.CHANGED: (report.changed_rows, report.counts.changed_count),
    }
    tabs = [name for name, (_, total_count) in lists_by_tab.items() if total_count]
    selected_tab = tab if tab in tabs else next(iter(tabs), PreviewTab.NEW)
    items, total_count = lists_by_tab[selected_tab]
    return page.render_template(
        "admin/imports/templates/preview.html",
        upload=upload,
        report=report,
        tabs=tabs,
        selected_tab=selected_tab,
        rows=slice_page(items, page_number),
        unlisted_count=total_count - len(items),
        is_outdated=is_outdated,
        describe_changes=describe_changes,
    )
