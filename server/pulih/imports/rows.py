"""Parses the cells of a row with their columns' rules."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from pulih.fields.errors import FieldError
from pulih.imports.columns import EXAMPLE_KEYS, KEEP_STORED_VALUE, Column
from pulih.imports.errors import RowError
from pulih.imports.reading.date_cells import DateCell
from pulih.imports.reading.tables import TableRow

# By column name. Each value has the return type of its column's parser.
RowValues = dict[str, Any]

_BLANK_SPELLINGS = frozenset({"", "-", "--", "\u2013", "\u2014", "n/a", "nil", "null", "tiada"})
_SPREADSHEET_ERROR = re.compile(r"#(N/A|NAME\?|[A-Z0/]+!|##+)")
# Exports write ="00123" so that Excel keeps the leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')
# The quotation marks, dashes, spaces and accents of a Mac Roman file, as Windows-1252 shows them.
_MAC_ROMAN_TEXT = re.compile(r"Õ(?!E)|Ô[A-Z][a-z]|Ð[ \d]|[a-z][ÊŽ]|[ƒŸ]")


@dataclass(frozen=True, slots=True)
class ParsedRow:
    source: TableRow
    # Omits a column that is absent or invalid, or whose blank cell keeps the stored value.
    values: RowValues


def parse_row(row: TableRow, columns: Sequence[Column]) -> tuple[ParsedRow, list[RowError]]:
    """Return the row's valid values and an error for each invalid cell."""
    if row.has_split_value:
        return ParsedRow(row, {}), [RowError(None, FieldError("imports.problems.split_value"))]
    values: RowValues = {}
    errors: list[RowError] = []
    for column in columns:
        if column.name not in row.cells:
            continue
        try:
            value = _parse_cell(row.cells[column.name], column)
        except FieldError as error:
            errors.append(RowError(column.name, error))
            continue
        if value is not KEEP_STORED_VALUE:
            values[column.name] = value
    return ParsedRow(row, values), errors


def _parse_cell(cell: str, column: Column) -> object:
    # A spreadsheet converts text such as the opening hours "9-5" to a date.
    if isinstance(cell, DateCell) and not column.is_date:
        raise FieldError("imports.problems.unexpected_date")
    text = cell.strip()
    if match := _TEXT_FORMULA.fullmatch(text):
        text = match[1]
    if text.lower() in _BLANK_SPELLINGS:
        if column.is_required:
            raise FieldError("validation.required")
        return column.blank_value
    if _SPREADSHEET_ERROR.fullmatch(text):
        raise FieldError("imports.problems.spreadsheet_error")
    if not text.isascii() and _MAC_ROMAN_TEXT.search(text):
        raise FieldError("imports.problems.mac_roman_text")
    if text in EXAMPLE_KEYS:
        raise FieldError("imports.problems.example_row")
    return column.parse_cell(text)
