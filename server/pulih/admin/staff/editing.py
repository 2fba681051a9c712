"""The form that adds or edits a staff member."""

from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.admin.concurrent_edits import build_form_values, check_no_conflicts, merge_form_values
from pulih.admin.forms import FormState, FormValues
from pulih.admin.pages import AdminPage, PageRenderer
from pulih.clock import get_malaysia_date
from pulih.dependencies import DatabaseSession, Now, Tasks
from pulih.enums import Role
from pulih.fields.inputs import InvalidInputError
from pulih.members.models import Member
from pulih.staff import service
from pulih.staff.inputs import StaffInput
from pulih.staff.records import Staff, get_staff
from pulih.task_queue import TaskName

MAX_SUGGESTED_CATEGORIES = 200

router = APIRouter(prefix="/admin/staff")


@router.get("/new")
async def show_new_staff_form(page: AdminPage, session: DatabaseSession, now: Now) -> Response:
    defaults = {"card_valid_year": get_malaysia_date(now).year, "locale": page.administrator.locale}
    return await _render_form(page, session, FormState(defaults), staff=None)


@router.post("/new")
async def create_staff(
    page: AdminPage, values: FormValues, session: DatabaseSession, now: Now
) -> Response:
    try:
        staff_input = StaffInput.parse_values(values)
        staff = await service.create_staff(session, staff_input, page.actor_user_id, now)
    except InvalidInputError as error:
        form = FormState(values, error.errors_by_field)
        return await _render_form(page, session, form, staff=None)
    await session.commit()
    return page.redirect_to_url(f"/admin/staff/{staff.user.id}", "staff.flash.created")


@router.get("/{user_id:uuid}/edit")
async def show_edit_staff_form(
    user_id: UUID, page: AdminPage, session: DatabaseSession
) -> Response:
    staff = await get_staff(session, user_id)
    values = build_form_values(_get_stored_values(staff))
    return await _render_form(page, session, FormState(values), staff)


@router.post("/{user_id:uuid}/edit")
async def update_staff(
    user_id: UUID,
    page: AdminPage,
    values: FormValues,
    session: DatabaseSession,
    tasks: Tasks,
    now: Now,
) -> Response:
    staff = await get_staff(session, user_id, for_update=True)
    stored_values = _get_stored_values(staff)
    merged_values = merge_form_values(values, stored_values)
    try:
        check_no_conflicts(values, stored_values, page.administrator.locale)
        staff_input = StaffInput.parse_values(merged_values)
        await service.update_staff(session, staff, staff_input, page.actor_user_id, now)
    except InvalidInputError as error:
        form = FormState(merged_values, error.errors_by_field)
        return await _render_form(page, session, form, staff)
    await session.commit()
    tasks.trigger_task(TaskName.DELIVER_MAIL)
    return page.redirect_to_url(f"/admin/staff/{user_id}", "admin.saved")


def _get_stored_values(staff: Staff) -> dict[str, object]:
    field_names = set(StaffInput.model_fields)
    return {
        **staff.user.model_dump(include=field_names),
        **staff.member.model_dump(include=field_names),
        "is_verifier": Role.VERIFIER in staff.user.roles,
        "is_approver": Role.APPROVER in staff.user.roles,
    }


async def _render_form(
    page: PageRenderer, session: AsyncSession, form: FormState, staff: Staff | None
) -> Response:
    category = col(Member.staff_category)
    statement = select(category).distinct().order_by(category).limit(MAX_SUGGESTED_CATEGORIES)
    categories = (await session.exec(statement)).all()
    return page.render_form(
        "admin/staff/templates/form.html", form, staff=staff, categories=categories
    )
