from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from pulih.admin.claims import queries
from pulih.admin.pages import AdminPage
from pulih.admin.pagination import (
    PAGE_SIZE,
    PageNumber,
    SearchQuery,
    UncountedPage,
    get_page_offset,
)
from pulih.dependencies import DatabaseSession
from pulih.enums import ClaimStatus
from pulih.staff.records import get_staff

router = APIRouter(prefix="/admin/claims")


@router.get("")
async def show_claim_list(
    page: AdminPage,
    session: DatabaseSession,
    query: SearchQuery = "",
    status: ClaimStatus | None = None,
    user_id: UUID | None = None,
    is_blocked: Annotated[bool, Query(alias="blocked")] = False,
    page_number: PageNumber = 1,
) -> Response:
    staff = await get_staff(session, user_id) if user_id else None
    filters = queries.ClaimFilters(query, status, staff.member.id if staff else None, is_blocked)
    claims = await queries.list_claim_summaries(
        session, filters, offset=get_page_offset(page_number), limit=PAGE_SIZE + 1
    )
    return page.render_template(
        "admin/claims/templates/list.html",
        rows=UncountedPage(claims, page_number),
        filters=filters,
        staff=staff,
    )


@router.get("/{claim_id:uuid}")
async def show_claim(claim_id: UUID, page: AdminPage, session: DatabaseSession) -> Response:
    return page.render_template(
        "admin/claims/templates/detail.html",
        claim=await queries.get_claim_summary(session, claim_id),
        status_changes=await queries.list_status_changes(session, claim_id),
    )
