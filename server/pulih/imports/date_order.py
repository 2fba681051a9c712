"""Detects dates written month first, which would otherwise be misread as day first."""

import re
from collections.abc import Sequence

from pulih.fields.errors import FieldError
from pulih.imports.errors import RowError
from pulih.imports.reading.tables import TableRow

_MONTH_COUNT = 12
_MAX_DAY = 31
_NUMERIC_DATE = re.compile(r"\s*(\d{1,2})[-/., ]+(\d{1,2})[-/., ]+\d")


class DateOrderChecker:
    """4/3/2015 is ambiguous in a file that has 4/23/2015 and no date such as 23/4/2015."""

    def __init__(self, rows: Sequence[TableRow], column_names: Sequence[str]) -> None:
        self._column_names = column_names
        self._month_first_row_number = self._find_month_first_row_number(rows)

    def find_errors(self, row: TableRow) -> list[RowError]:
        row_number = self._month_first_row_number
        if row_number is None:
            return []
        cause = FieldError("imports.problems.ambiguous_date", row_number=row_number)
        return [
            RowError(column_name, cause)
            for column_name, first_part, second_part in self._list_numeric_dates(row)
            if first_part != second_part
        ]

    def _find_month_first_row_number(self, rows: Sequence[TableRow]) -> int | None:
        row_number = None
        for row in rows:
            for _, first_part, second_part in self._list_numeric_dates(row):
                if second_part <= _MONTH_COUNT < first_part <= _MAX_DAY:
                    return None
                if first_part <= _MONTH_COUNT < second_part <= _MAX_DAY:
                    row_number = row_number or row.number
        return row_number

    def _list_numeric_dates(self, row: TableRow) -> list[tuple[str, int, int]]:
        return [
            (column_name, int(match[1]), int(match[2]))
            for column_name in self._column_names
            if (match := _NUMERIC_DATE.match(row.cells.get(column_name, "")))
        ]
