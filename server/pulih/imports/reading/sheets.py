"""The rows of one sheet, whatever the file format, and the limits on their number and size."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from pulih.imports.errors import ImportFileError
from pulih.limits import MAX_IMPORT_ROW_COUNT

# The size of an Excel worksheet. These bound the work spent on empty rows and cells.
MAX_SHEET_ROW_COUNT = 1_048_576
MAX_SHEET_COLUMN_COUNT = 16_384
MAX_CELL_COUNT = 20_000_000
MAX_HEADING_ROW_NUMBER = 50

NumberedRow = tuple[int, list[str]]


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    rows: Iterator[NumberedRow]


def check_sheet_row_count(row_count: int) -> None:
    """Refuse a sheet that is too long wherever its heading row is, before its rows are stored."""
    if row_count > MAX_IMPORT_ROW_COUNT + MAX_HEADING_ROW_NUMBER:
        raise ImportFileError("too_many_rows", maximum=MAX_IMPORT_ROW_COUNT)


def enumerate_rows(rows: Iterable[list[str]]) -> Iterator[NumberedRow]:
    """Yield each non-empty row with the row number that a spreadsheet shows for it."""
    cell_count = 0
    for row_number, cells in enumerate(rows, start=1):
        cell_count += len(cells)
        if row_number > MAX_SHEET_ROW_COUNT:
            raise ImportFileError("too_many_rows", maximum=MAX_IMPORT_ROW_COUNT)
        if len(cells) > MAX_SHEET_COLUMN_COUNT or cell_count > MAX_CELL_COUNT:
            raise ImportFileError("too_much_content")
        if "".join(cells).strip():
            yield row_number, cells
