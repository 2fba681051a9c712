from fastapi import APIRouter

from pulih.allocations import service
from pulih.allocations.schemas import AllocationResponse
from pulih.auth.dependencies import CurrentUser
from pulih.dependencies import DatabaseSession
from pulih.schemas import Year

router = APIRouter(tags=["allocations"])


@router.get("/allocations", operation_id="listAllocations")
async def list_allocations(
    session: DatabaseSession, user: CurrentUser, year: Year | None = None
) -> list[AllocationResponse]:
    """The caller's balance for `year`, or for every year, newest first."""
    allocations = await service.list_allocations(session, user.member_id, year)
    return [AllocationResponse.model_validate(allocation) for allocation in allocations]
