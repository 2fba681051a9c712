"""The rules for what an administrator types about a batch."""

from datetime import date
from functools import partial
from typing import Annotated

from pydantic import PlainValidator, ValidationInfo

from pulih.fields.errors import FieldError
from pulih.fields.inputs import InputModel, allow_blank
from pulih.fields.text import parse_text, parse_token
from pulih.limits import MAX_COMMENT_LENGTH

MAX_PAYMENT_REFERENCE_LENGTH = 100


def _parse_past_date(text: str, info: ValidationInfo[dict[str, date]]) -> date:
    """Parse the value of a date input, which must not be after `today` in the context."""
    token = parse_token(text)
    try:
        value = date.fromisoformat(token)
    except ValueError as error:
        raise FieldError("payments.errors.invalid_date") from error
    if value > info.context["today"]:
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
