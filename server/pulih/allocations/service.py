from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.models import Allocation


async def list_allocations(
    session: AsyncSession, member_id: UUID, year: int | None = None
) -> Sequence[Allocation]:
    """Return the member's allocation for `year`, or for every year, newest first."""
    statement = select(Allocation).where(Allocation.member_id == member_id)
    if year is not None:
        statement = statement.where(Allocation.year == year)
    return (await session.exec(statement.order_by(col(Allocation.year).desc()))).all()
