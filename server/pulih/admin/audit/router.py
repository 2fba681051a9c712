from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col, select

from pulih.admin.audit.changes import describe_changes
from pulih.admin.pages import AdminPage
from pulih.admin.paging import PageNumber, SearchQuery, load_page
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
        .where(match_every_word(query, col(AuditEntry.subject), col(User.email)))
        .order_by(col(AuditEntry.at).desc(), col(AuditEntry.id).desc())
    )
    if subject_id:
        statement = statement.where(AuditEntry.subject_id == subject_id)
    return page.render(
        "admin/audit/templates/list.html",
        rows=await load_page(session, statement, page_number),
        query=query,
        subject_id=subject_id,
        describe_changes=describe_changes,
    )
