"""The form that sets one staff member's limit for one year."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.admin.concurrent_edits import build_form_values, check_no_conflicts, merge_form_values
from pulih.admin.forms import FormState, FormValues, format_amount_input
from pulih.admin.pages import AdminPage, PageRenderer
from pulih.admin.urls import sanitize_redirect_url
from pulih.allocations.limits import LimitInput, select_locked_allocation, set_limit
from pulih.allocations.models import Allocation
from pulih.allocations.service import list_allocations
from pulih.dependencies import DatabaseSession, Now
from pulih.fields.inputs import InvalidInputError
from pulih.limits import MAX_YEAR, MIN_YEAR
from pulih.money import format_amount
from pulih.staff.records import get_staff

Year = Annotated[int, Path(ge=MIN_YEAR, le=MAX_YEAR)]

router = APIRouter(prefix="/admin/allocations/{year}/{user_id:uuid}")


@router.get("")
async def show_limit_form(
    year: Year, user_id: UUID, page: AdminPage, session: DatabaseSession
) -> Response:
    return await _render_form(page, session, year, user_id)


@router.post("")
async def update_limit(
    year: Year,
    user_id: UUID,
    page: AdminPage,
    values: FormValues,
    session: DatabaseSession,
    now: Now,
) -> Response:
    staff = await get_staff(session, user_id)
    allocation = (await session.exec(select_locked_allocation(staff.member.id, year))).first()
    stored_values = _get_stored_values(allocation)
    merged_values = merge_form_values(values, stored_values)
    try:
        check_no_conflicts(values, stored_values, page.administrator.locale)
        limit = LimitInput.parse_values(merged_values)
        await set_limit(session, staff.user, staff.member, year, limit, page.actor_user_id, now)
    except InvalidInputError as error:
        await session.rollback()
        form = FormState(merged_values, error.errors_by_field)
        return await _render_form(page, session, year, user_id, form)
    await session.commit()
    return page.redirect_to_url(
        _get_back_url(page.request, user_id),
        "allocations.limit.saved",
        name=staff.user.name,
        year=year,
        limit=format_amount(limit.limit_sen),
    )


async def _render_form(
    page: PageRenderer,
    session: AsyncSession,
    year: int,
    user_id: UUID,
    submitted_form: FormState | None = None,
) -> Response:
    staff = await get_staff(session, user_id)
    allocations = await list_allocations(session, staff.member.id, year)
    allocation = allocations[0] if allocations else None
    return page.render_form(
        "admin/allocations/templates/limit_form.html",
        submitted_form or FormState(build_form_values(_get_stored_values(allocation))),
        staff=staff,
        year=year,
        allocation=allocation,
        back_url=_get_back_url(page.request, user_id),
    )


def _get_stored_values(allocation: Allocation | None) -> dict[str, str]:
    return {"limit_sen": format_amount_input(allocation.limit_sen) if allocation else ""}


def _get_back_url(request: Request, user_id: UUID) -> str:
    return sanitize_redirect_url(request.query_params.get("next", f"/admin/staff/{user_id}"))
