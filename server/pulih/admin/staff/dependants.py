"""The form that adds or edits a dependant."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.admin.concurrent_edits import build_form_values, check_no_conflicts, merge_form_values
from pulih.admin.forms import FormState, FormValues
from pulih.admin.pages import AdminPage, PageRenderer
from pulih.clock import get_malaysia_date
from pulih.dependencies import DatabaseSession, Now
from pulih.fields.inputs import InvalidInputError
from pulih.members.models import Dependant
from pulih.staff.dependants import get_dependant, save_dependant
from pulih.staff.inputs import DependantInput
from pulih.staff.records import get_staff

FORM_TEMPLATE = "admin/staff/templates/dependant_form.html"

router = APIRouter(prefix="/admin/staff/{user_id:uuid}/dependants")


@router.get("/new")
async def show_new_dependant_form(
    user_id: UUID, page: AdminPage, session: DatabaseSession
) -> Response:
    staff = await get_staff(session, user_id)
    return page.render_form(FORM_TEMPLATE, FormState(), staff=staff, dependant=None)


@router.post("/new")
async def create_dependant(
    user_id: UUID, page: AdminPage, values: FormValues, session: DatabaseSession, now: Now
) -> Response:
    return await _submit_form(page, session, user_id, None, values | {"is_active": "on"}, now)


@router.get("/{dependant_id:uuid}")
async def show_edit_dependant_form(
    user_id: UUID, dependant_id: UUID, page: AdminPage, session: DatabaseSession
) -> Response:
    staff = await get_staff(session, user_id)
    dependant = await get_dependant(session, staff, dependant_id)
    form = FormState(build_form_values(_get_stored_values(dependant)))
    return page.render_form(FORM_TEMPLATE, form, staff=staff, dependant=dependant)


@router.post("/{dependant_id:uuid}")
async def update_dependant(
    user_id: UUID,
    dependant_id: UUID,
    page: AdminPage,
    values: FormValues,
    session: DatabaseSession,
    now: Now,
) -> Response:
    return await _submit_form(page, session, user_id, dependant_id, values, now)


async def _submit_form(
    page: PageRenderer,
    session: AsyncSession,
    user_id: UUID,
    dependant_id: UUID | None,
    values: dict[str, str],
    now: datetime,
) -> Response:
    staff = await get_staff(session, user_id, for_update=True)
    dependant = await get_dependant(session, staff, dependant_id) if dependant_id else None
    stored_values = _get_stored_values(dependant) if dependant else {}
    merged_values = merge_form_values(values, stored_values)
    try:
        check_no_conflicts(values, stored_values, page.administrator.locale)
        dependant_input = DependantInput.parse_values(merged_values, today=get_malaysia_date(now))
        await save_dependant(session, staff, dependant, dependant_input, page.actor_user_id, now)
    except InvalidInputError as error:
        form = FormState(merged_values, error.errors_by_field)
        return page.render_form(FORM_TEMPLATE, form, staff=staff, dependant=dependant)
    await session.commit()
    return page.redirect_to_url(
        f"/admin/staff/{user_id}", "admin.record_saved", name=dependant_input.name
    )


def _get_stored_values(dependant: Dependant) -> dict[str, object]:
    return dependant.model_dump(include=set(DependantInput.model_fields))
