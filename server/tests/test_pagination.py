from datetime import datetime

import pytest

from pulih.errors import DomainError
from pulih.pagination import Cursor, split_page
from pulih.schemas import NonNegativeInt32


class IndexCursor(Cursor):
    index: NonNegativeInt32


class TimeCursor(Cursor):
    at: datetime


def build_cursor(index):
    return IndexCursor(index=index)


def test_extra_row_yields_cursor_of_last_returned_row():
    rows, next_cursor = split_page([1, 2, 3], 2, build_cursor)

    assert (rows, IndexCursor.decode(next_cursor).index) == ([1, 2], 2)


@pytest.mark.parametrize("rows", [[], [1, 2]])
def test_last_page_has_no_cursor(rows):
    assert split_page(rows, 2, build_cursor) == (rows, None)


@pytest.mark.parametrize(
    "cursor", ["", "x", "é", "e30=", IndexCursor.model_construct(index=2**31).encode()]
)
def test_invalid_cursor_is_refused(cursor):
    with pytest.raises(DomainError, match="cursor is not"):
        IndexCursor.decode(cursor)


def test_timestamp_that_overflows_in_utc_is_refused():
    cursor = TimeCursor.model_construct(at=datetime.fromisoformat("0001-01-01T00:00+23:00"))

    with pytest.raises(DomainError, match="cursor is not"):
        TimeCursor.decode(cursor.encode())
