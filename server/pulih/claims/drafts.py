"""Creating, editing and deleting a claim. Balance, date and receipt rules wait for the submit."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser
from pulih.claims import workflow
from pulih.claims.access import ClaimNotFoundError, check_owner, is_claim_owner, lock_claim
from pulih.claims.documents.service import list_documents
from pulih.claims.models import Claim, ClaimDocument
from pulih.claims.schemas import ClaimFields, CreateClaimRequest, UpdateClaimRequest
from pulih.enums import ClaimStatus
from pulih.errors import DomainError, ErrorCode
from pulih.limits import MAX_DRAFTS_PER_MEMBER
from pulih.members.models import Dependant

# An advisory lock, unlike the member's row lock, does not wait for a running staff import.
_LOCK_MEMBER_DRAFTS = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_name"), 0))
)
_INSERT_CLAIM = insert(Claim).on_conflict_do_nothing(index_elements=["id"]).returning(col(Claim.id))
_COUNT_DRAFTS = select(func.count()).where(
    Claim.member_id == bindparam("member_id"), Claim.status == ClaimStatus.DRAFT
)


async def create_draft(
    session: AsyncSession, user: AuthenticatedUser, request: CreateClaimRequest, now: datetime
) -> None:
    """Store a new draft. A repeat of `request.id` by the same member changes nothing."""
    await _check_patient(session, user, request.patient_id)
    draft = Claim(
        **request.model_dump(by_alias=False),
        member_id=user.member_id,
        year=request.treatment_date.year,
        created_at=now,
        updated_at=now,
    )
    await session.exec(_LOCK_MEMBER_DRAFTS, params={"lock_name": f"drafts:{user.member_id}"})
    inserted_row = (await session.exec(_INSERT_CLAIM, params=draft.model_dump())).one_or_none()
    if inserted_row is None:
        if not is_claim_owner(await lock_claim(session, user, request.id), user):
            raise ClaimNotFoundError
        return
    draft_count = (await session.exec(_COUNT_DRAFTS, params={"member_id": user.member_id})).one()
    if draft_count > MAX_DRAFTS_PER_MEMBER:
        raise DomainError(
            ErrorCode.TOO_MANY_DRAFTS, f"draft_count={draft_count} exceeds {MAX_DRAFTS_PER_MEMBER}"
        )


async def update_claim(
    session: AsyncSession,
    user: AuthenticatedUser,
    claim_id: UUID,
    request: UpdateClaimRequest,
    now: datetime,
) -> None:
    """Edit a draft or returned claim. A request equal to the stored fields is a replay."""
    claim = await lock_claim(session, user, claim_id)
    fields = {name: getattr(request, name) for name in ClaimFields.model_fields}
    is_unchanged = all(getattr(claim, name) == value for name, value in fields.items())
    if is_unchanged and is_claim_owner(claim, user):
        return
    workflow.check_version(request.version, claim.version)
    check_owner(claim, user)
    workflow.check_editable(claim.status)
    await _check_patient(session, user, request.patient_id)
    claim.sqlmodel_update(fields)
    claim.year = request.treatment_date.year
    claim.version += 1
    claim.updated_at = now


async def delete_draft(
    session: AsyncSession, user: AuthenticatedUser, claim_id: UUID, expected_version: int
) -> Sequence[ClaimDocument]:
    """Delete a draft and return its documents, whose files the caller deletes after commit."""
    claim = await lock_claim(session, user, claim_id)
    workflow.check_version(expected_version, claim.version)
    check_owner(claim, user)
    if claim.status is not ClaimStatus.DRAFT:
        raise DomainError(
            ErrorCode.INVALID_TRANSITION, f"a claim in status={claim.status} cannot be deleted"
        )
    documents = await list_documents(session, claim_id)
    await session.delete(claim)
    return documents


async def _check_patient(
    session: AsyncSession, user: AuthenticatedUser, patient_id: UUID | None
) -> None:
    if patient_id is None:
        return
    dependant = await session.get(Dependant, patient_id)
    if dependant is None or dependant.member_id != user.member_id:
        raise DomainError(
            ErrorCode.INVALID_PATIENT, f"patient_id={patient_id} is not a dependant of the member"
        )
