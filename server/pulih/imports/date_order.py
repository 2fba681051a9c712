"""Detects files in which the day and the month of a date may be transposed."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from pulih.fields.errors import FieldError
from pulih.fields.text import clean_text
from pulih.imports.errors import RowError
from pulih.imports.reading.date_cells import DateCell, MonthFirstDateCell, UnconvertedDateCell
from pulih.imports.reading.tables import Table, TableRow
from pulih.imports.report import DateExample
from pulih.imports.rows import ParsedRow

_MONTH_COUNT = 12
_MAX_DAY = 31
_NUMERIC_DATE = re.compile(r"\W*(?P<day>\d{1,2})[-/., ]+(?P<month>\d{1,2})[-/., ]+\d")
_MONTH_FIRST_HEADING = re.compile(r"(?<![/.-])\b(mm?\Wdd?|bb\Whh|month\Wday)\b", re.IGNORECASE)
_ISO_DATE = re.compile(r"\d+-(?P<month>\d\d)-(?P<day>\d\d)")


class _DateParts(NamedTuple):
    """A date as the parser reads it, which is day first unless `cell` is a DateCell."""

    row_number: int
    column_name: str
    cell: str
    day: int
    month: int

    @property
    def is_day_first(self) -> bool:
        return self.month <= _MONTH_COUNT < self.day <= _MAX_DAY

    @property
    def is_month_first(self) -> bool:
        return self.day <= _MONTH_COUNT < self.month <= _MAX_DAY

    @property
    def is_transposable(self) -> bool:
        return self.day != self.month and max(self.day, self.month) <= _MONTH_COUNT


class DateOrderChecker:
    def __init__(self, table: Table, column_names: Sequence[str]) -> None:
        self._column_names = column_names
        dates = [date for row in table.rows for date in self._list_dates(row)]
        headings = [table.headings.get(name, "") for name in column_names]
        self._text_error = _detect_month_first_heading(headings) or _detect_month_first_text(dates)
        self._date_cell_error = _detect_unconverted_text(dates) or _detect_month_first_format(dates)

    def find_errors(self, row: TableRow) -> list[RowError]:
        errors = []
        for date in self._list_dates(row):
            cause = self._date_cell_error if isinstance(date.cell, DateCell) else self._text_error
            if cause and date.is_transposable:
                errors.append(RowError(date.column_name, cause))
        return errors

    def list_examples(self, valid_rows: Sequence[ParsedRow]) -> list[DateExample]:
        """Return the first transposable text date and the first transposable date cell."""
        examples: dict[bool, DateExample] = {}
        for row in valid_rows:
            for date in self._list_dates(row.source):
                is_date_cell = isinstance(date.cell, DateCell)
                if date.is_transposable and is_date_cell not in examples:
                    examples[is_date_cell] = DateExample(
                        row_number=date.row_number,
                        text=None if is_date_cell else clean_text(date.cell),
                        parsed_date=row.values[date.column_name],
                    )
        return list(examples.values())

    def _list_dates(self, row: TableRow) -> list[_DateParts]:
        dates = []
        for name in self._column_names:
            cell = row.cells.get(name, "")
            pattern = _ISO_DATE if isinstance(cell, DateCell) else _NUMERIC_DATE
            if match := pattern.match(cell):
                day, month = int(match["day"]), int(match["month"])
                dates.append(_DateParts(row.number, name, cell, day, month))
        return dates


def _detect_month_first_heading(headings: list[str]) -> FieldError | None:
    if any(map(_MONTH_FIRST_HEADING.search, headings)):
        return FieldError("imports.problems.month_first_heading")
    return None


def _detect_month_first_text(dates: list[_DateParts]) -> FieldError | None:
    """4/23/2015 makes 4/3/2015 ambiguous, unless it is the one typo in a day-first file."""
    text_dates = [date for date in dates if not isinstance(date.cell, DateCell)]
    row_numbers = [date.row_number for date in text_dates if date.is_month_first]
    allowed_count = 1 if any(date.is_day_first for date in text_dates) else 0
    if len(row_numbers) > allowed_count:
        return FieldError("imports.problems.ambiguous_date", row_number=row_numbers[0])
    return None


def _detect_unconverted_text(dates: list[_DateParts]) -> FieldError | None:
    """Excel with US settings stores a typed 3/4/2015 as 4 March, and leaves 23/4/2015 as text.

    With Malaysian settings, it does the same to month-first dates.
    """
    for date in dates:
        has_one_reading = date.is_day_first or date.is_month_first
        if has_one_reading and isinstance(date.cell, UnconvertedDateCell):
            return FieldError("imports.problems.swapped_date", row_number=date.row_number)
    return None


def _detect_month_first_format(dates: list[_DateParts]) -> FieldError | None:
    """4 March displayed as 3/4/2015 looks like 3 April, unless a cell displays 4/23/2015."""
    days = [date.day for date in dates if isinstance(date.cell, MonthFirstDateCell)]
    if days and max(days) <= _MONTH_COUNT:
        return FieldError("imports.problems.month_first_format")
    return None
