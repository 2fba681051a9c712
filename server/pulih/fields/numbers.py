"""Rules for years and yearly limits."""

import re

from pulih.fields.errors import FieldError
from pulih.fields.text import check_no_exponent, parse_token
from pulih.limits import MAX_AMOUNT_SEN, MAX_YEAR, MIN_YEAR
from pulih.money import format_amount, parse_amount_sen

# A spreadsheet's number format can turn 2027 into "2,027" or "2027.00".
_YEAR_PATTERN = re.compile(r"(\d)[,. ]?(\d{3})(?:[.,]00?)?", re.ASCII)
_THREE_DECIMALS_PATTERN = re.compile(r"\d\.\d{3}$")
_UNROUNDED_PATTERN = re.compile(r"\d\.\d{4,}$")
_CURRENCY_MARK_PATTERN = re.compile(r"^(RM|MYR) ?| ?/[-=]$", re.IGNORECASE)
# Other regional settings save 1,500.00 as "1.500,00" or "1 500,00".
_REGIONAL_GROUPING_PATTERN = re.compile(r"\d{1,3}([. ]\d{3})+,\d\d?")


def parse_year(text: str) -> int:
    match = _YEAR_PATTERN.fullmatch(parse_token(text))
    if match is None or not MIN_YEAR <= (year := int(match[1] + match[2])) <= MAX_YEAR:
        raise FieldError("validation.invalid_year", minimum=str(MIN_YEAR), maximum=str(MAX_YEAR))
    return year


def parse_limit_sen(text: str) -> int:
    """Parse a yearly limit written in ringgit. Zero is valid."""
    amount = _CURRENCY_MARK_PATTERN.sub("", parse_token(text))
    check_no_exponent(amount)
    if _THREE_DECIMALS_PATTERN.search(amount):
        raise FieldError("validation.ambiguous_amount")
    if _UNROUNDED_PATTERN.search(amount):
        raise FieldError("validation.unrounded_amount")
    if _REGIONAL_GROUPING_PATTERN.fullmatch(amount):
        amount = amount.replace(".", "").replace(" ", "")
    try:
        return parse_amount_sen(amount)
    except ValueError as error:
        raise FieldError(
            "validation.invalid_amount", maximum=format_amount(MAX_AMOUNT_SEN)
        ) from error
