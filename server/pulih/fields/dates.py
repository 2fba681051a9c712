"""Rules for dates written year first or, as in Malaysia, day first."""

import re
from datetime import date

from pulih.fields.errors import FieldError
from pulih.fields.text import parse_token

MIN_BIRTH_YEAR = 1900

_MONTH_NAMES = (
    "jan january januari",
    "feb february februari",
    "mar march mac",
    "apr april",
    "may mei",
    "jun june",
    "jul july julai",
    "aug august ogo ogos",
    "sep sept september",
    "oct october okt oktober",
    "nov november",
    "dec december dis disember",
)
_MONTHS_BY_NAME = {
    name: month for month, names in enumerate(_MONTH_NAMES, start=1) for name in names.split()
}

_DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th|hb)?"
_MONTH = r"(?P<month>\d{1,2}|[a-z]+)"
_SEPARATOR = r"[-/., ]+"
_OPTIONAL_TIME = r"(?:[ t]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?)?"
_DATE_PATTERNS = [
    re.compile(_SEPARATOR.join(parts) + _OPTIONAL_TIME, re.ASCII)
    for parts in (
        (r"(?P<year>\d{4})", _MONTH, _DAY),
        (_DAY, _MONTH, r"(?P<year>\d{4}|\d{2})"),
        (r"(?P<month>[a-z]+)", _DAY, r"(?P<year>\d{4})"),
    )
]


def parse_birth_date(text: str, today: date) -> date:
    """Parse a past date. A two-digit year is the latest one that is not after this year."""
    birth_date = parse_date(text, max_abbreviated_year=today.year)
    if birth_date > today:
        raise FieldError("validation.birth_date_in_future")
    if birth_date.year < MIN_BIRTH_YEAR:
        raise FieldError("validation.invalid_date")
    return birth_date


def parse_coverage_end_date(text: str, today: date) -> date:
    """Parse a past or future date. A two-digit year is the one nearest to this year."""
    return parse_date(text, max_abbreviated_year=today.year + 50)


def check_coverage_end_date(coverage_end_date: date | None, birth_date: date) -> None:
    if coverage_end_date is not None and coverage_end_date < birth_date:
        raise FieldError("validation.coverage_ends_before_birth")


def parse_date(text: str, max_abbreviated_year: int) -> date:
    """A two-digit year is the latest one that is not after `max_abbreviated_year`."""
    value = parse_token(text).lower()
    if value.isdigit():
        raise FieldError("validation.date_is_number")
    match = next(filter(None, (pattern.fullmatch(value) for pattern in _DATE_PATTERNS)), None)
    if match is None:
        raise FieldError("validation.invalid_date")

    year = int(match["year"])
    if len(match["year"]) == 2:
        year = max_abbreviated_year - (max_abbreviated_year - year) % 100
    try:
        month = _MONTHS_BY_NAME.get(match["month"]) or int(match["month"])
        return date(year, month, int(match["day"]))
    except ValueError as error:
        raise FieldError("validation.invalid_date") from error
