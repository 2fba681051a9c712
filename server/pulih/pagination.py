"""Keyset pagination: a cursor holds the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Generic, Self, TypeVar

from pydantic import BaseModel, field_validator

from pulih.errors import DomainError, ErrorCode
from pulih.limits import MAX_YEAR, MIN_YEAR
from pulih.schemas import ApiModel

ItemT = TypeVar("ItemT")


class PageResponse(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Cursor(BaseModel):
    """A subclass declares one field per sort column. Clients can edit it, so bound each field."""

    @field_validator("*")
    @classmethod
    def validate_timestamp_range(cls, value: object) -> object:
        # Converting a timestamp of year 1 or 9999 to UTC can overflow.
        if isinstance(value, datetime) and not MIN_YEAR <= value.year <= MAX_YEAR:
            raise ValueError(f"year={value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
        return value

    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            message = "cursor is not a nextCursor value of this list"
            raise DomainError(ErrorCode.VALIDATION_FAILED, message, {"cursor": message}) from error


def split_page(
    rows: Sequence[ItemT], limit: int, build_cursor: Callable[[ItemT], Cursor]
) -> tuple[Sequence[ItemT], str | None]:
    """Split `rows`, selected with `LIMIT limit + 1`, into one page and its next cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], build_cursor(rows[limit - 1]).encode()
