"""Rules for years and yearly limits."""

import re

from pulih.fields.errors import FieldError
from pulih.fields.text import parse_token
from pulih.limits import MAX_AMOUNT_SEN, MAX_YEAR, MIN_YEAR
from pulih.money import format_amount, parse_amount_sen

# A spreadsheet's number format can turn 2027 into "2,027" or "2027.00".
_YEAR_PATTERN = re.compile(r"(\d),?(\d{3})(?:[.,]00?)?", re.ASCII)
_THREE_DECIMALS_PATTERN = re.compile(r"\d\.\d{3}$")


def parse_year(text: str) -> int:
    match = _YEAR_PATTERN.fullmatch(parse_token(text))
    if match is None or not MIN_YEAR <= (year := int(match[1] + match[2])) <= MAX_YEAR:
        raise FieldError("validation.invalid_year", minimum=str(MIN_YEAR), maximum=str(MAX_YEAR))
    return year


def parse_limit_sen(text: str) -> int:
    """Parse a yearly limit written in ringgit. Zero is valid."""
    amount = parse_token(text)
    if _THREE_DECIMALS_PATTERN.search(amount):
        raise FieldError("validation.ambiguous_amount")
    try:
        return parse_amount_sen(amount)
    except ValueError as error:
        raise FieldError(
            "validation.invalid_amount", maximum=format_amount(MAX_AMOUNT_SEN)
        ) from error
