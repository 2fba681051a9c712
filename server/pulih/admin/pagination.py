"""Numbered pages and the search parameter of the back office's lists."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar, TypeVarTuple, overload

from fastapi import Query
from pydantic import AfterValidator
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from pulih.fields.text import clean_text
from pulih.limits import MAX_SEARCH_LENGTH

PAGE_SIZE = 50
MAX_PAGE_NUMBER = 10_000

ItemT = TypeVar("ItemT", covariant=True)
ColumnTs = TypeVarTuple("ColumnTs")

PageNumber = Annotated[int, Query(alias="page", ge=1, le=MAX_PAGE_NUMBER)]
SearchQuery = Annotated[
    str, Query(alias="q", max_length=MAX_SEARCH_LENGTH), AfterValidator(clean_text)
]


@dataclass(frozen=True)
class NumberedPage(Generic[ItemT]):
    items: Sequence[ItemT]
    page_number: int
    total_count: int

    @property
    def first_row_number(self) -> int:
        return get_page_offset(self.page_number) + 1

    @property
    def last_row_number(self) -> int:
        return self.first_row_number + len(self.items) - 1

    @property
    def has_next_page(self) -> bool:
        return self.last_row_number < self.total_count


@dataclass(frozen=True)
class UncountedPage(Generic[ItemT]):
    """A page of a list that is too long to count. `rows` is selected with `LIMIT PAGE_SIZE + 1`."""

    rows: Sequence[ItemT]
    page_number: int

    @property
    def items(self) -> Sequence[ItemT]:
        return self.rows[:PAGE_SIZE]

    @property
    def has_next_page(self) -> bool:
        return len(self.rows) > PAGE_SIZE


def get_page_offset(page_number: int) -> int:
    return (page_number - 1) * PAGE_SIZE


@overload
async def load_page(
    session: AsyncSession, statement: SelectOfScalar[ItemT], page_number: int
) -> NumberedPage[ItemT]: ...


@overload
async def load_page(
    session: AsyncSession, statement: Select[ItemT, *ColumnTs], page_number: int
) -> NumberedPage[tuple[ItemT, *ColumnTs]]: ...


async def load_page(
    session: AsyncSession,
    statement: SelectOfScalar[ItemT] | Select[ItemT, *ColumnTs],
    page_number: int,
) -> NumberedPage[object]:
    """Load one page of `statement`. A `page_number` past the end loads the last page."""
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    total_count = (await session.exec(count_statement)).one()
    page_number = _clamp_page_number(page_number, total_count)
    rows = await session.exec(statement.offset(get_page_offset(page_number)).limit(PAGE_SIZE))
    return NumberedPage(rows.all(), page_number, total_count)


def slice_page(items: Sequence[ItemT], page_number: int) -> NumberedPage[ItemT]:
    """Like `load_page`, for `items` that are already in memory."""
    page_number = _clamp_page_number(page_number, len(items))
    offset = get_page_offset(page_number)
    return NumberedPage(items[offset : offset + PAGE_SIZE], page_number, len(items))


def _clamp_page_number(page_number: int, total_count: int) -> int:
    last_page_number = max(total_count - 1, 0) // PAGE_SIZE + 1
    return min(page_number, last_page_number)
