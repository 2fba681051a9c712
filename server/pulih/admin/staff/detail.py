"""One staff member's page and its account actions."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.admin.forms import FormState
from pulih.admin.pages import AdminPage, PageRenderer
from pulih.allocations.service import list_allocations
from pulih.auth.password_links import INVITATION_LINK_LIFETIME
from pulih.clock import get_malaysia_date
from pulih.dependencies import AppSettings, DatabaseSession, Now, Tasks
from pulih.fields.inputs import InvalidInputError
from pulih.staff import invitations, service
from pulih.staff.dependants import list_dependants
from pulih.staff.records import Staff, get_staff
from pulih.task_queue import TaskName

router = APIRouter(prefix="/admin/staff/{user_id:uuid}")


@router.get("")
async def show_staff(
    user_id: UUID, page: AdminPage, session: DatabaseSession, now: Now
) -> Response:
    return await _render_staff(page, session, await get_staff(session, user_id), now)


@router.post("/invitation")
async def invite_staff(
    user_id: UUID,
    page: AdminPage,
    session: DatabaseSession,
    settings: AppSettings,
    tasks: Tasks,
    now: Now,
) -> Response:
    staff = await get_staff(session, user_id, for_update=True)
    await invitations.invite_staff(session, staff, settings, page.actor_user_id, now)
    await session.commit()
    tasks.trigger_task(TaskName.DELIVER_MAIL)
    return page.redirect_to_url(
        f"/admin/staff/{user_id}", "staff.flash.invited", email=staff.user.email
    )


@router.post("/invitation-link")
async def create_invitation_link(
    user_id: UUID, page: AdminPage, session: DatabaseSession, settings: AppSettings, now: Now
) -> Response:
    """Respond with the page itself, because a redirect would have to store the link's token."""
    staff = await get_staff(session, user_id, for_update=True)
    link_url = await invitations.create_invitation_link(
        session, staff, settings, page.actor_user_id, now
    )
    await session.commit()
    return await _render_staff(page, session, staff, now, FormState({"link_url": link_url}))


@router.post("/card-code")
async def reissue_verification_code(
    user_id: UUID, page: AdminPage, session: DatabaseSession, now: Now
) -> Response:
    staff = await get_staff(session, user_id, for_update=True)
    service.reissue_verification_code(session, staff, page.actor_user_id, now)
    await session.commit()
    return page.redirect_to_url(f"/admin/staff/{user_id}", "staff.flash.card_code_reissued")


@router.post("/deactivate")
async def deactivate_staff(
    user_id: UUID, page: AdminPage, session: DatabaseSession, now: Now
) -> Response:
    staff = await get_staff(session, user_id, for_update=True)
    try:
        await service.set_staff_active(session, staff, page.actor_user_id, now, is_active=False)
    except InvalidInputError as error:
        form = FormState(errors=error.errors_by_field)
        return await _render_staff(page, session, staff, now, form)
    await session.commit()
    return page.redirect_to_url(f"/admin/staff/{user_id}", "staff.flash.deactivated")


@router.post("/reactivate")
async def reactivate_staff(
    user_id: UUID, page: AdminPage, session: DatabaseSession, now: Now
) -> Response:
    staff = await get_staff(session, user_id, for_update=True)
    await service.set_staff_active(session, staff, page.actor_user_id, now, is_active=True)
    await session.commit()
    return page.redirect_to_url(f"/admin/staff/{user_id}", "staff.flash.reactivated")


async def _render_staff(
    page: PageRenderer,
    session: AsyncSession,
    staff: Staff,
    now: datetime,
    form: FormState | None = None,
) -> Response:
    return page.render_form(
        "admin/staff/templates/detail.html",
        form or FormState(),
        user=staff.user,
        member=staff.member,
        status=await invitations.get_account_status(session, staff.user.id),
        allocations=await list_allocations(session, staff.member.id),
        dependants=await list_dependants(session, staff),
        today=get_malaysia_date(now),
        is_mail_configured=page.settings.is_mail_configured,
        link_lifetime_days=INVITATION_LINK_LIFETIME.days,
    )
