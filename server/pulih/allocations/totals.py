"""The organisation's allocations for a year, summed."""

from dataclasses import dataclass

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.models import Allocation


@dataclass(frozen=True)
class YearTotals:
    allocation_count: int
    limit_sen: int
    spent_sen: int
    pending_sen: int


async def get_year_totals(session: AsyncSession, year: int) -> YearTotals:
    statement = select(
        func.count(),
        func.coalesce(func.sum(Allocation.limit_sen), 0),
        func.coalesce(func.sum(Allocation.spent_sen), 0),
        func.coalesce(func.sum(Allocation.pending_sen), 0),
    ).where(Allocation.year == year)
    return YearTotals(*(await session.exec(statement)).one())
