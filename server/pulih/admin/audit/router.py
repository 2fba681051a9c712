from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col, select

from pulih.admin.audit.changes import describe_changes
from pulih.admin.pages import AdminPage
from pulih.admin.pagination import (
    PAGE_SIZE,
    PageNumber,
    SearchQuery,
    UncountedPage,
    get_page_offset,
)
from pulih.admin.search import match_every_word
from pulih.audit.models import AuditEntry
from pulih.dependencies import DatabaseSession
from pulih.members.models import User

router = APIRouter(prefix="/admin/audit")


@router.get("")
async def show_audit_log(
    page: AdminPage,
    session: DatabaseSession,
    query: SearchQuery = "",
    subject_id: UUID | None = None,
    page_number: PageNumber = 1,
) -> Response:
    statement = (
        select(AuditEntry, User.email)
        .outerjoin(User)
        .order_by(col(AuditEntry.at).desc(), col(AuditEntry.id).desc())
    )
    if query:
        actor_ids = select(User.id).where(match_every_word(query, col(User.email))).correlate(None)
        statement = statement.where(
            match_every_word(query, col(AuditEntry.subject))
            | col(AuditEntry.actor_user_id).in_(actor_ids)
        )
    if subject_id:
        statement = statement.where(AuditEntry.subject_id == subject_id)
    rows = await session.exec(statement.offset(get_page_offset(page_number)).limit(PAGE_SIZE + 1))
    return page.render_template(
        "admin/audit/templates/list.html",
        rows=UncountedPage(rows.all(), page_number),
        query=query,
        subject_id=subject_id,
        describe_changes=describe_changes,
    )
