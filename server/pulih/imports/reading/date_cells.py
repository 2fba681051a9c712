"""Workbook cells whose type or format says something about the order of day and month."""

import re
from datetime import date

from openpyxl.styles.numbers import FORMAT_TEXT, is_builtin

_CONVERTIBLE_DATE = re.compile(r"\d{1,2}[-/]\d{1,2}[-/]\d")
_MONTH_FIRST_FORMAT = re.compile(r"(\[.*?\])?mm?\W+d", re.IGNORECASE)


class DateCell(str):
    """A cell that holds a date value, as ISO text."""


class MonthFirstDateCell(DateCell):
    """A date cell that every computer displays with the month's number first."""


class UnconvertedDateCell(str):
    """Text that a spreadsheet would have stored as a date, had it recognised it."""


def format_date_cell(value: date, number_format: str) -> DateCell:
    # A built-in format follows the regional settings of the computer that displays it.
    is_month_first = _MONTH_FIRST_FORMAT.match(number_format) and not is_builtin(number_format)
    cell_class = MonthFirstDateCell if is_month_first else DateCell
    return cell_class(f"{value:%Y-%m-%d}")


def mark_unconverted_date(text: str, number_format: str) -> str:
    is_unconverted = number_format != FORMAT_TEXT and _CONVERTIBLE_DATE.match(text)
    return UnconvertedDateCell(text) if is_unconverted else text
