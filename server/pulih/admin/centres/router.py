from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlmodel import col, select

from pulih.admin.concurrent_edits import build_form_values, check_no_conflicts, merge_form_values
from pulih.admin.forms import FormState, FormValues
from pulih.admin.pages import AdminPage, PageRenderer
from pulih.admin.pagination import PageNumber, SearchQuery, load_page
from pulih.admin.search import match_every_word
from pulih.centres import editing
from pulih.centres.editing import CentreInput
from pulih.centres.models import CentreType, TreatmentCentre
from pulih.centres.states import STATE_NAMES
from pulih.dependencies import DatabaseSession, Now
from pulih.fields.inputs import InvalidInputError

_SEARCH_COLUMNS = (
    col(TreatmentCentre.name),
    col(TreatmentCentre.centre_code),
    col(TreatmentCentre.address),
    col(TreatmentCentre.town),
    col(TreatmentCentre.district),
    col(TreatmentCentre.postcode),
    col(TreatmentCentre.state),
)

router = APIRouter(prefix="/admin/centres")


@router.get("")
async def show_centre_list(
    page: AdminPage,
    session: DatabaseSession,
    query: SearchQuery = "",
    centre_type: Annotated[CentreType | None, Query(alias="type")] = None,
    is_panel_only: Annotated[bool, Query(alias="panel")] = False,
    page_number: PageNumber = 1,
) -> Response:
    statement = (
        select(TreatmentCentre)
        .where(match_every_word(query, *_SEARCH_COLUMNS))
        .order_by(col(TreatmentCentre.name), col(TreatmentCentre.id))
    )
    if centre_type:
        statement = statement.where(TreatmentCentre.type == centre_type)
    if is_panel_only:
        statement = statement.where(TreatmentCentre.is_panel)
    return page.render_template(
        "admin/centres/templates/list.html",
        rows=await load_page(session, statement, page_number),
        query=query,
        centre_types=list(CentreType),
        centre_type=centre_type,
        is_panel_only=is_panel_only,
    )


@router.get("/new")
async def show_new_centre_form(page: AdminPage) -> Response:
    return _render_form(page, FormState(), centre=None)


@router.post("/new")
async def create_centre(
    page: AdminPage, values: FormValues, session: DatabaseSession, now: Now
) -> Response:
    try:
        centre_input = CentreInput.parse_values(values)
        centre = await editing.create_centre(session, centre_input, page.actor_user_id, now)
    except InvalidInputError as error:
        return _render_form(page, FormState(values, error.errors_by_field), centre=None)
    await session.commit()
    return _redirect_to_saved_centre(page, centre)


@router.get("/{centre_id:uuid}")
async def show_edit_centre_form(
    centre_id: UUID, page: AdminPage, session: DatabaseSession
) -> Response:
    centre = await editing.get_centre(session, centre_id)
    values = build_form_values(editing.get_editable_values(centre))
    return _render_form(page, FormState(values), centre)


@router.post("/{centre_id:uuid}")
async def update_centre(
    centre_id: UUID, page: AdminPage, values: FormValues, session: DatabaseSession, now: Now
) -> Response:
    centre = await editing.get_centre(session, centre_id, for_update=True)
    stored_values = editing.get_editable_values(centre)
    merged_values = merge_form_values(values, stored_values)
    try:
        check_no_conflicts(values, stored_values, page.administrator.locale)
        centre_input = CentreInput.parse_values(merged_values)
        await editing.update_centre(session, centre, centre_input, page.actor_user_id, now)
    except InvalidInputError as error:
        return _render_form(page, FormState(merged_values, error.errors_by_field), centre)
    await session.commit()
    return _redirect_to_saved_centre(page, centre)


@router.post("/{centre_id:uuid}/delete")
async def delete_centre(
    centre_id: UUID, page: AdminPage, session: DatabaseSession, now: Now
) -> Response:
    centre = await editing.get_centre(session, centre_id, for_update=True)
    await editing.delete_centre(session, centre, page.actor_user_id, now)
    await session.commit()
    return page.redirect_to_url(router.prefix, "centres.deleted", name=centre.name)


def _render_form(page: PageRenderer, form: FormState, centre: TreatmentCentre | None) -> Response:
    return page.render_form(
        "admin/centres/templates/form.html",
        form,
        centre=centre,
        centre_types=list(CentreType),
        state_names=STATE_NAMES,
    )


def _redirect_to_saved_centre(page: PageRenderer, centre: TreatmentCentre) -> Response:
    list_url = f"{router.prefix}?{urlencode({'q': centre.name})}"
    return page.redirect_to_url(list_url, "admin.record_saved", name=centre.name)
