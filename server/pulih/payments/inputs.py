"""The rules for what an administrator types about a batch."""

from datetime import date
from functools import partial
from typing import Annotated

from pydantic import PlainValidator, ValidationInfo

from pulih.fields.dates import parse_date
from pulih.fields.errors import FieldError
from pulih.fields.inputs import InputModel, allow_blank
from pulih.fields.text import parse_text
from pulih.limits import MAX_COMMENT_LENGTH, MAX_YEAR

MAX_PAYMENT_REFERENCE_LENGTH = 100


def _parse_past_date(text: str, info: ValidationInfo[dict[str, date]]) -> date:
    today = info.context["today"]
    # A two-digit year is in this century, so next year's is refused instead of read as 19xx.
    value = parse_date(text, max_abbreviated_year=MAX_YEAR)
    if value > today:
        raise FieldError("payments.errors.date_in_future")
    return value


PastDate = Annotated[date, PlainValidator(_parse_past_date)]


class NewBatchInput(InputModel):
    cutoff_date: PastDate


class PaymentInput(InputModel):
    paid_on: PastDate
    payment_reference: Annotated[
        str, PlainValidator(lambda text: parse_text(text, MAX_PAYMENT_REFERENCE_LENGTH))
    ]


class DiscardInput(InputModel):
    discard_reason: Annotated[
        str | None, PlainValidator(allow_blank(partial(parse_text, max_length=MAX_COMMENT_LENGTH)))
    ]
