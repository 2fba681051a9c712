"""The claim list and the claim detail. Building a statement is slow, so each is built once."""

from datetime import date
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import select
from sqlmodel import and_, bindparam, col, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from pulih.auth.authentication import AuthenticatedUser
from pulih.claims import workflow
from pulih.claims.access import ClaimNotFoundError, build_actor, can_read_claim
from pulih.claims.documents.service import DOCUMENT_ORDER, IS_CURRENT_DOCUMENT
from pulih.claims.models import Claim, ClaimDocument, ClaimEvent, ClaimPayment
from pulih.claims.review.detail import get_review_fields
from pulih.claims.schemas import ClaimPageResponse, ClaimResponse, ClaimSummaryResponse
from pulih.database import list_schema_columns
from pulih.enums import ClaimStatus
from pulih.members.models import Dependant
from pulih.pagination import Cursor, split_page

# SQLModel's select() has type overloads for at most four entities.
_DetailSelect = Select[
    Claim, Dependant | None, date | None, ClaimEvent | None, ClaimDocument | None
]

_LIST_ORDER = (col(Claim.treatment_date), col(Claim.created_at), col(Claim.id))
_SELECT_SUMMARIES = (
    select(
        *list_schema_columns(Claim, ClaimSummaryResponse),
        col(Dependant.name).label("patient_name"),
        col(ClaimPayment.paid_on),
    )
    .select_from(Claim)
    .outerjoin(Dependant)
    # With `member_id`, the join reads only ix_claim_payments_member_list.
    .outerjoin(
        ClaimPayment,
        and_(ClaimPayment.member_id == Claim.member_id, ClaimPayment.claim_id == Claim.id),
    )
    .where(col(Claim.member_id) == bindparam("member_id"))
    .order_by(*(column.desc() for column in _LIST_ORDER))
    .limit(bindparam("row_count"))
)
# One row for each pair of an event and a document. There are few, and it saves two round trips.
_SELECT_DETAIL = (
    _DetailSelect(Claim, Dependant, col(ClaimPayment.paid_on), ClaimEvent, ClaimDocument)
    .select_from(Claim)
    .outerjoin(Dependant)
    .outerjoin(ClaimPayment)
    .outerjoin(ClaimEvent)
    .outerjoin(ClaimDocument, and_(ClaimDocument.claim_id == Claim.id, IS_CURRENT_DOCUMENT))
    .where(Claim.id == bindparam("claim_id"))
    .order_by(col(ClaimEvent.claim_version), *DOCUMENT_ORDER)
)


class _ClaimCursor(Cursor):
    treatment_date: date
    created_at: AwareDatetime
    id: UUID


async def list_claims(
    session: AsyncSession,
    member_id: UUID,
    *,
    status: ClaimStatus | None,
    year: int | None,
    cursor: str | None,
    limit: int,
) -> ClaimPageResponse:
    statement = _SELECT_SUMMARIES
    if status is not None:
        statement = statement.where(col(Claim.status) == status)
    if year is not None:
        statement = statement.where(
            col(Claim.treatment_date).between(date(year, 1, 1), date(year, 12, 31))
        )
    if cursor is not None:
        key = _ClaimCursor.decode(cursor)
        statement = statement.where(
            tuple_(*_LIST_ORDER) < (key.treatment_date, key.created_at, key.id)
        )
    connection = await session.connection()
    rows = await connection.execute(statement, {"member_id": member_id, "row_count": limit + 1})
    summaries = [row._asdict() for row in rows]
    items, next_cursor = split_page(summaries, limit, _ClaimCursor.model_validate)
    return ClaimPageResponse(items=items, next_cursor=next_cursor)


async def get_claim_detail(
    session: AsyncSession, user: AuthenticatedUser, claim_id: UUID
) -> ClaimResponse:
    rows = (await session.exec(_SELECT_DETAIL, params={"claim_id": claim_id})).all()
    if not rows:
        raise ClaimNotFoundError
    claim, patient, paid_on, _, _ = rows[0]
    if not can_read_claim(claim, user):
        raise ClaimNotFoundError
    events = list({event.id: event for _, _, _, event, _ in rows if event}.values())
    documents = list({document.id: document for _, _, _, _, document in rows if document}.values())
    return ClaimResponse(
        **vars(claim),
        **vars(await get_review_fields(session, user, claim, events)),
        patient=patient,
        patient_name=patient.name if patient else None,
        paid_on=paid_on,
        documents=documents,
        events=events,
        allowed_actions=workflow.list_allowed_actions(claim.status, build_actor(claim, user)),
    )
