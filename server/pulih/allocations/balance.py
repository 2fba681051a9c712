"""Changes to an allocation's pending and spent amounts. Each holds the row lock until commit."""

from uuid import UUID

from sqlmodel import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.models import Allocation
from pulih.errors import DomainError, ErrorCode

_LOCK_ALLOCATION = (
    select(Allocation)
    .where(Allocation.member_id == bindparam("member_id"), Allocation.year == bindparam("year"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


async def reserve_allocation(
    session: AsyncSession, member_id: UUID, year: int, claimed_sen: int
) -> None:
    allocation = await _lock_allocation(session, member_id, year)
    if claimed_sen > allocation.available_sen:
        raise DomainError(
            ErrorCode.OVER_BALANCE,
            f"claimed_sen={claimed_sen} exceeds available_sen={allocation.available_sen}",
        )
    allocation.pending_sen += claimed_sen


async def release_allocation(
    session: AsyncSession, member_id: UUID, year: int, claimed_sen: int, approved_sen: int
) -> None:
    """Remove `claimed_sen` from the pending amount and add `approved_sen` to the spent amount."""
    allocation = await _lock_allocation(session, member_id, year)
    allocation.pending_sen -= claimed_sen
    allocation.spent_sen += approved_sen


async def _lock_allocation(session: AsyncSession, member_id: UUID, year: int) -> Allocation:
    params = {"member_id": member_id, "year": year}
    allocation = (await session.exec(_LOCK_ALLOCATION, params=params)).one_or_none()
    if allocation is None:
        raise DomainError(ErrorCode.NO_ALLOCATION, f"the member has no allocation for year={year}")
    return allocation
