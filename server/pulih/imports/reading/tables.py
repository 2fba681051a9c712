"""Finds the table in a file: its sheet, its heading row and the cells of the known columns."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import zip_longest

from pulih.fields.text import clean_text
from pulih.imports.columns import Column
from pulih.imports.errors import ImportFileError
from pulih.imports.reading.csv_file import read_csv_sheet
from pulih.imports.reading.headings import HeadingMatcher
from pulih.imports.reading.sheets import MAX_HEADING_ROW_NUMBER, Sheet
from pulih.imports.reading.xlsx_file import read_xlsx_sheets
from pulih.limits import MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT

MAX_IMPORT_MEGABYTES = MAX_IMPORT_BYTES // (1024 * 1024)

# Every kind of file has at least this many required columns.
_MIN_HEADING_COUNT = 3
# At most two digits, because the cells 500 and 120.00 are plausible as two amounts.
_THOUSANDS = re.compile(r"\D*[1-9]\d?")
_DIGIT_GROUP = re.compile(r"\d{3}(\.\d+)?\s*")
_ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both .xls files and password-protected .xlsx files.
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True, slots=True)
class TableRow:
    number: int
    # Text by column name, for the columns that the file has.
    cells: dict[str, str]
    # An unquoted delimiter seems to have split one value of a CSV row into two cells.
    has_split_value: bool


@dataclass(frozen=True)
class Table:
    sheet_name: str | None
    heading_row_number: int
    # Each heading as the file spells it, by column name.
    headings: dict[str, str]
    ignored_headings: list[str]
    ignored_row_numbers: list[int]
    rows: list[TableRow]


@dataclass(frozen=True)
class _HeadingRow:
    sheet: Sheet
    number: int
    cells: list[str]
    indexes_by_column: dict[str, list[int]]
    missing_column_names: list[str]


def read_table(content: bytes, columns: Sequence[Column]) -> Table:
    """Read the one table in `content` that has every required column."""
    matcher = HeadingMatcher(columns)
    heading_rows = [
        _find_heading_row(sheet, columns, matcher) for sheet in _open_sheets(content, matcher)
    ]
    heading_row = _select_heading_row([row for row in heading_rows if row is not None])
    headings = [clean_text(cell) for cell in heading_row.cells]

    indexes: dict[str, int] = {}
    for column_name, (index, *other_indexes) in heading_row.indexes_by_column.items():
        if other_indexes:
            raise ImportFileError(
                "duplicate_column", first=headings[index], second=headings[other_indexes[0]]
            )
        indexes[column_name] = index

    amount_indexes = [
        indexes[column.name] for column in columns if column.is_amount and column.name in indexes
    ]
    rows, ignored_row_numbers = _read_data_rows(heading_row, indexes, amount_indexes, matcher)
    return Table(
        sheet_name=heading_row.sheet.name,
        heading_row_number=heading_row.number,
        headings={column_name: headings[index] for column_name, index in indexes.items()},
        ignored_headings=[
            heading
            for index, heading in enumerate(headings)
            if heading and index not in indexes.values()
        ],
        ignored_row_numbers=ignored_row_numbers,
        rows=rows,
    )


def _open_sheets(content: bytes, matcher: HeadingMatcher) -> list[Sheet]:
    if len(content) > MAX_IMPORT_BYTES:
        raise ImportFileError("too_large", megabytes=MAX_IMPORT_MEGABYTES)
    if content.startswith(_COMPOUND_FILE_SIGNATURE):
        raise ImportFileError("legacy_or_encrypted_workbook")
    if content.startswith(_ZIP_SIGNATURE):
        return read_xlsx_sheets(content)
    return [read_csv_sheet(content, matcher.count_headings)]


def _find_heading_row(
    sheet: Sheet, columns: Sequence[Column], matcher: HeadingMatcher
) -> _HeadingRow | None:
    """Advance `sheet` to its first row with every required column, else return the best row."""
    required_names = [column.name for column in columns if column.is_required]
    candidates: list[_HeadingRow] = []
    for row_number, cells in sheet.rows:
        matches = matcher.match_row(cells)
        missing_names = [name for name in required_names if name not in matches]
        candidates.append(_HeadingRow(sheet, row_number, cells, matches, missing_names))
        if not missing_names or row_number >= MAX_HEADING_ROW_NUMBER:
            break
    return min(candidates, key=_count_missing_columns, default=None)


def _select_heading_row(heading_rows: list[_HeadingRow]) -> _HeadingRow:
    if not heading_rows:
        raise ImportFileError("empty")
    complete_rows = [row for row in heading_rows if not row.missing_column_names]
    if len(complete_rows) > 1:
        sheet_names = ", ".join(str(row.sheet.name) for row in complete_rows)
        raise ImportFileError("several_sheets", sheets=sheet_names)
    if complete_rows:
        return complete_rows[0]

    best_row = min(heading_rows, key=_count_missing_columns)
    code = "missing_columns" if best_row.indexes_by_column else "no_headings"
    raise ImportFileError(code, best_row.missing_column_names, row_number=best_row.number)


def _count_missing_columns(heading_row: _HeadingRow) -> int:
    return len(heading_row.missing_column_names)


def _read_data_rows(
    heading_row: _HeadingRow,
    indexes: dict[str, int],
    amount_indexes: list[int],
    matcher: HeadingMatcher,
) -> tuple[list[TableRow], list[int]]:
    """Return the rows that have data in the known columns, and the numbers of the others."""
    is_csv = heading_row.sheet.name is None
    heading_count = len(heading_row.cells)
    used_cell_count = max(indexes.values()) + 1
    used_headings = {heading_row.cells[index] for index in indexes.values()}
    rows: list[TableRow] = []
    ignored_row_numbers = []
    for row_number, cells in heading_row.sheet.rows:
        cells.extend([""] * (used_cell_count - len(cells)))
        # Section titles, signatures, pre-numbered rows, and headings repeated on each page.
        if all(cells[index] in ("", heading_row.cells[index]) for index in indexes.values()):
            ignored_row_numbers.append(row_number)
            continue
        if not used_headings.isdisjoint(cells):
            _check_repeated_headings(heading_row, row_number, matcher.match_row(cells))
        if not rows:
            _check_sub_headings(heading_row.cells, cells, list(indexes.values()))
        if len(rows) == MAX_IMPORT_ROW_COUNT:
            raise ImportFileError("too_many_rows", maximum=MAX_IMPORT_ROW_COUNT)
        is_too_long = len(cells) > heading_count and any(map(str.strip, cells[used_cell_count:]))
        has_split_value = is_csv and (is_too_long or _has_split_amount(cells, amount_indexes))
        cells_by_column = {column_name: cells[index] for column_name, index in indexes.items()}
        rows.append(TableRow(row_number, cells_by_column, has_split_value))
    if not rows:
        raise ImportFileError("no_rows", row_number=heading_row.number)
    return rows, ignored_row_numbers


def _has_split_amount(cells: list[str], amount_indexes: list[int]) -> bool:
    """An unquoted RM1,500.00 adds no excess cell to a row that omits its last, empty one."""
    return any(
        _THOUSANDS.fullmatch(cells[index]) and _DIGIT_GROUP.fullmatch(cells[index + 1])
        for index in amount_indexes
        if index + 1 < len(cells)
    )


def _check_repeated_headings(
    heading_row: _HeadingRow, row_number: int, indexes_by_column: dict[str, list[int]]
) -> None:
    """Refuse a second table whose columns are arranged differently from the first one's."""
    is_heading_row = len(indexes_by_column) >= _MIN_HEADING_COUNT
    if is_heading_row and indexes_by_column != heading_row.indexes_by_column:
        raise ImportFileError("several_tables", row_number=row_number)


def _check_sub_headings(headings: list[str], cells: list[str], indexes: list[int]) -> None:
    """Refuse a first row that only splits headings into sub-columns.

    Skipping it as an invalid row would import the first sub-column as the whole value.
    """
    unnamed_indexes = {
        index
        for index, (heading, cell) in enumerate(zip_longest(headings, cells))
        if cell and not heading
    }
    filled_indexes = [index for index in indexes if cells[index] not in ("", headings[index])]
    if filled_indexes != indexes and all(index + 1 in unnamed_indexes for index in filled_indexes):
        raise ImportFileError("split_column", heading=clean_text(headings[filled_indexes[0]]))
