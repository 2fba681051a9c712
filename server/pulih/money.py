"""Conversion between ringgit text and integer sen, without floating point."""

import re

from pulih.limits import MAX_AMOUNT_SEN

_CURRENCY_PREFIX = re.compile(r"^RM\s*", re.IGNORECASE)
# A comma is a decimal separator before one or two digits, and a group separator before three.
_UNGROUPED_AMOUNT = re.compile(r"([0-9]{1,15})(?:[.,]([0-9]{1,2}))?")
_GROUPED_AMOUNT = re.compile(r"([1-9][0-9]{0,2}(?:,[0-9]{3}){1,4})(?:\.([0-9]{1,2}))?")


def parse_amount_sen(text: str) -> int:
    """Parse text such as `1,200.50`, `RM 150` or `150,50`.

    Raises ValueError unless `text` is an amount from 0 to MAX_AMOUNT_SEN.
    """
    number = _CURRENCY_PREFIX.sub("", text.strip())
    match = _UNGROUPED_AMOUNT.fullmatch(number) or _GROUPED_AMOUNT.fullmatch(number)
    if match is None:
        raise ValueError(f"text={text!r} is not a ringgit amount with at most two decimals")
    ringgit, fraction = match.groups(default="")
    amount_sen = int(ringgit.replace(",", "")) * 100 + int(fraction.ljust(2, "0"))
    if amount_sen > MAX_AMOUNT_SEN:
        raise ValueError(f"amount_sen={amount_sen} exceeds the maximum of {MAX_AMOUNT_SEN}")
    return amount_sen


def format_amount(amount_sen: int) -> str:
    """Format as `RM1,000.00`, which both languages use."""
    ringgit, sen = divmod(abs(amount_sen), 100)
    sign = "-" if amount_sen < 0 else ""
    return f"{sign}RM{ringgit:,}.{sen:02d}"
