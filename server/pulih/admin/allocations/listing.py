"""Every staff member's allocation for one year."""

from typing import Annotated

from fastapi import APIRouter, Query, Response
from sqlmodel import and_, col, or_, select

from pulih.admin.pages import AdminPage
from pulih.admin.pagination import PageNumber, SearchQuery, load_page
from pulih.admin.search import match_staff
from pulih.allocations.models import Allocation
from pulih.allocations.new_year import count_unallocated_staff
from pulih.allocations.totals import get_year_totals
from pulih.clock import get_malaysia_date
from pulih.dependencies import DatabaseSession, Now
from pulih.limits import MAX_YEAR, MIN_YEAR
from pulih.members.models import Member, User

router = APIRouter(prefix="/admin/allocations")


@router.get("")
async def show_allocation_list(
    page: AdminPage,
    session: DatabaseSession,
    now: Now,
    year: Annotated[int | None, Query(ge=MIN_YEAR, le=MAX_YEAR)] = None,
    query: SearchQuery = "",
    unallocated: bool = False,
    page_number: PageNumber = 1,
) -> Response:
    current_year = get_malaysia_date(now).year
    year = year or current_year
    statement = (
        select(User, Member, Allocation)
        .select_from(User)
        .join(Member)
        .outerjoin(Allocation, and_(Allocation.member_id == Member.id, Allocation.year == year))
        .where(or_(col(User.is_active), col(Allocation.id).is_not(None)), match_staff(query))
        .order_by(col(User.name), col(User.id))
    )
    if unallocated:
        statement = statement.where(col(Allocation.id).is_(None))
    allocated_years = await session.exec(select(Allocation.year).distinct())
    return page.render_template(
        "admin/allocations/templates/list.html",
        rows=await load_page(session, statement, page_number),
        totals=await get_year_totals(session, year),
        unallocated_count=await count_unallocated_staff(session, year),
        years=sorted({*allocated_years, current_year, year}, reverse=True),
        year=year,
        current_year=current_year,
        query=query,
        unallocated=unallocated,
    )
