"""Approved amounts by the Malaysian calendar month of their approval."""

from dataclasses import dataclass
from datetime import date, datetime
from itertools import count, pairwise

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.claims.models import Claim
from pulih.clock import MALAYSIA_TIME_ZONE
from pulih.enums import ClaimStatus

MONTH_COUNT = 12
AXIS_INTERVAL_COUNT = 4
AXIS_INTERVAL_BASES = (10, 15, 20, 25, 30, 40, 50, 75)


@dataclass(frozen=True)
class SpendingChart:
    """`approved_sen_by_month` is keyed by each month's first day, oldest first."""

    approved_sen_by_month: dict[date, int]
    axis_ticks_sen: list[int]


async def load_spending_chart(session: AsyncSession, today: date) -> SpendingChart:
    """Return the MONTH_COUNT months that end with the month of `today`."""
    boundaries = [_get_month_start(today, offset) for offset in range(1 - MONTH_COUNT, 2)]
    approved_sen_by_month = {}
    # One index range per month is faster than converting each row's time zone to group it.
    for start, end in pairwise(boundaries):
        statement = select(func.sum(Claim.approved_sen)).where(
            Claim.status == ClaimStatus.APPROVED, Claim.updated_at >= start, Claim.updated_at < end
        )
        approved_sen_by_month[start.date()] = (await session.exec(statement)).one() or 0
    return SpendingChart(
        approved_sen_by_month, compute_axis_ticks(max(approved_sen_by_month.values()))
    )


def compute_axis_ticks(max_value_sen: int) -> list[int]:
    """Return evenly spaced round amounts from 0 to at least `max_value_sen`."""
    round_intervals = (base * 10**exponent for exponent in count(2) for base in AXIS_INTERVAL_BASES)
    interval = next(size for size in round_intervals if size * AXIS_INTERVAL_COUNT >= max_value_sen)
    return [index * interval for index in range(AXIS_INTERVAL_COUNT + 1)]


def _get_month_start(today: date, month_offset: int) -> datetime:
    year_offset, month_index = divmod(today.month - 1 + month_offset, 12)
    return datetime(today.year + year_offset, month_index + 1, 1, tzinfo=MALAYSIA_TIME_ZONE)
