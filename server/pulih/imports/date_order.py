"""Detects files in which the day and the month of a date may be transposed."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from pulih.fields.errors import FieldError
from pulih.imports.errors import RowError
from pulih.imports.reading.tables import TableRow

_MONTH_COUNT = 12
_MAX_DAY = 31
# With fewer date cells, it is no evidence that all of them fall on the 12th or earlier.
_MIN_DATE_CELL_COUNT = 3
_NUMERIC_DATE = re.compile(r"\s*(\d{1,2})[-/., ]+(\d{1,2})[-/., ]+\d")
_DATE_CELL = re.compile(r"\d{4}-(\d\d)-(\d\d) 00:00:00")


class _DateParts(NamedTuple):
    """A date as the parser reads it, which is day first unless it is a workbook's date cell."""

    row_number: int
    column_name: str
    day: int
    month: int
    is_date_cell: bool


class DateOrderChecker:
    def __init__(self, rows: Sequence[TableRow], column_names: Sequence[str]) -> None:
        self._column_names = column_names
        dates = [date for row in rows for date in self._list_dates(row)]
        text_dates = [date for date in dates if not date.is_date_cell]
        date_cells = [date for date in dates if date.is_date_cell]
        self._text_error = _detect_month_first_text(text_dates)
        self._date_cell_error = _detect_swapped_date_cells(text_dates, date_cells)

    def find_errors(self, row: TableRow) -> list[RowError]:
        errors = []
        for date in self._list_dates(row):
            cause = self._date_cell_error if date.is_date_cell else self._text_error
            if cause and date.day != date.month:
                errors.append(RowError(date.column_name, cause))
        return errors

    def _list_dates(self, row: TableRow) -> list[_DateParts]:
        dates = []
        for name in self._column_names:
            text = row.cells.get(name, "")
            if match := _DATE_CELL.match(text):
                month, day = map(int, match.groups())
                dates.append(_DateParts(row.number, name, day, month, is_date_cell=True))
            elif match := _NUMERIC_DATE.match(text):
                day, month = map(int, match.groups())
                dates.append(_DateParts(row.number, name, day, month, is_date_cell=False))
        return dates


def _detect_month_first_text(text_dates: list[_DateParts]) -> FieldError | None:
    """4/3/2015 is ambiguous in a file that has 4/23/2015 and no date such as 23/4/2015."""
    if any(date.month <= _MONTH_COUNT < date.day <= _MAX_DAY for date in text_dates):
        return None
    for date in text_dates:
        if date.day <= _MONTH_COUNT < date.month <= _MAX_DAY:
            return FieldError("imports.problems.ambiguous_date", row_number=date.row_number)
    return None


def _detect_swapped_date_cells(
    text_dates: list[_DateParts], date_cells: list[_DateParts]
) -> FieldError | None:
    """Excel with US settings stores a typed 3/4/2015 as 4 March, and leaves 23/4/2015 as text."""
    if (
        text_dates
        and len(date_cells) >= _MIN_DATE_CELL_COUNT
        and all(date.day > _MONTH_COUNT for date in text_dates)
        and all(date.day <= _MONTH_COUNT for date in date_cells)
    ):
        return FieldError("imports.problems.swapped_date", row_number=text_dates[0].row_number)
    return None
