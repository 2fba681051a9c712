"""The staff list, and the bulk invitation of staff who are not yet invited."""

from typing import Literal

from fastapi import APIRouter, Response
from sqlmodel import col, or_, select

from pulih.admin.pages import AdminPage
from pulih.admin.pagination import PageNumber, SearchQuery, load_page
from pulih.admin.search import match_staff
from pulih.dependencies import AppSettings, DatabaseSession, Now, Tasks
from pulih.enums import Role
from pulih.members.models import Member, User
from pulih.staff import invitations
from pulih.staff.invitations import ACCOUNT_STATUS, AccountStatus
from pulih.task_queue import TaskName

router = APIRouter(prefix="/admin/staff")


@router.get("")
async def show_staff_list(
    page: AdminPage,
    session: DatabaseSession,
    settings: AppSettings,
    query: SearchQuery = "",
    group: AccountStatus | Literal["reviewers"] | None = None,
    page_number: PageNumber = 1,
) -> Response:
    statement = (
        select(User, Member, ACCOUNT_STATUS)
        .join(Member)
        .where(match_staff(query))
        .order_by(col(User.name), col(User.id))
    )
    if group == "reviewers":
        roles = col(User.roles)
        statement = statement.where(
            or_(roles.contains([Role.VERIFIER]), roles.contains([Role.APPROVER]))
        )
    elif group:
        statement = statement.where(ACCOUNT_STATUS.in_([group.value]))
    return page.render_template(
        "admin/staff/templates/list.html",
        rows=await load_page(session, statement, page_number),
        count_by_status=await invitations.count_staff_by_status(session),
        query=query,
        group=group,
        is_mail_configured=settings.is_mail_configured,
    )


@router.post("/invitations")
async def invite_remaining_staff(
    page: AdminPage, session: DatabaseSession, settings: AppSettings, tasks: Tasks, now: Now
) -> Response:
    invitation_count = await invitations.invite_remaining_staff(
        session, settings, page.actor_user_id, now
    )
    await session.commit()
    tasks.trigger_task(TaskName.DELIVER_MAIL)
    return page.redirect_to_url(
        "/admin/staff", "staff.flash.everyone_invited", count=invitation_count
    )
