"""The claim list and the claim detail. Building a statement is slow, so each is built once."""

from datetime import date
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import bindparam, col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser
from pulih.claims import workflow
from pulih.claims.access import ClaimNotFoundError, build_actor, can_read_claim
from pulih.claims.documents.service import list_documents
from pulih.claims.models import Claim, ClaimEvent, ClaimPayment
from pulih.claims.review.detail import get_review_fields
from pulih.claims.schemas import ClaimPageResponse, ClaimResponse, ClaimSummaryResponse
from pulih.enums import ClaimStatus
from pulih.members.models import Dependant
from pulih.pagination import Cursor, split_page

_LIST_ORDER = (col(Claim.treatment_date), col(Claim.created_at), col(Claim.id))
_SELECT_SUMMARIES = (
    select(Claim, Dependant.name, col(ClaimPayment.paid_on))
    .select_from(Claim)
    .outerjoin(Dependant)
    .outerjoin(ClaimPayment)
    .where(Claim.member_id == bindparam("member_id"))
    .order_by(*(column.desc() for column in _LIST_ORDER))
    .limit(bindparam("row_count"))
)
_SELECT_DETAIL = (
    select(Claim, Dependant, col(ClaimPayment.paid_on))
    .select_from(Claim)
    .outerjoin(Dependant)
    .outerjoin(ClaimPayment)
    .where(Claim.id == bindparam("claim_id"))
)
_SELECT_EVENTS = (
    select(ClaimEvent)
    .where(ClaimEvent.claim_id == bindparam("claim_id"))
    .order_by(col(ClaimEvent.claim_version))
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
        statement = statement.where(Claim.status == status)
    if year is not None:
        statement = statement.where(
            col(Claim.treatment_date).between(date(year, 1, 1), date(year, 12, 31))
        )
    if cursor is not None:
        key = _ClaimCursor.decode(cursor)
        statement = statement.where(
            tuple_(*_LIST_ORDER) < (key.treatment_date, key.created_at, key.id)
        )
    rows = await session.exec(statement, params={"member_id": member_id, "row_count": limit + 1})
    # vars() holds every column of a loaded row, and is cheaper than model_dump().
    summaries = [
        ClaimSummaryResponse(**vars(claim), patient_name=patient_name, paid_on=paid_on)
        for claim, patient_name, paid_on in rows
    ]
    items, next_cursor = split_page(
        summaries, limit, lambda item: _ClaimCursor.model_validate(item, from_attributes=True)
    )
    return ClaimPageResponse(items=list(items), next_cursor=next_cursor)


async def get_claim_detail(
    session: AsyncSession, user: AuthenticatedUser, claim_id: UUID
) -> ClaimResponse:
    params = {"claim_id": claim_id}
    row = (await session.exec(_SELECT_DETAIL, params=params)).one_or_none()
    if row is None:
        raise ClaimNotFoundError
    claim, patient, paid_on = row
    if not can_read_claim(claim, user):
        raise ClaimNotFoundError
    is_draft = claim.status is ClaimStatus.DRAFT
    events = [] if is_draft else (await session.exec(_SELECT_EVENTS, params=params)).all()
    return ClaimResponse(
        **vars(claim),
        **vars(await get_review_fields(session, user, claim, events)),
        patient=patient,
        patient_name=patient.name if patient else None,
        paid_on=paid_on,
        documents=await list_documents(session, claim_id),
        events=events,
        allowed_actions=workflow.list_allowed_actions(claim.status, build_actor(claim, user)),
    )
