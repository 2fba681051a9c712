"""The rules and effects that only the submit action has."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.balance import reserve_allocation
from pulih.claims import workflow
from pulih.claims.documents.service import list_documents
from pulih.claims.enums import DocumentKind
from pulih.claims.models import Claim, ReferenceCounter
from pulih.claims.review.duplicates import add_fingerprints, delete_fingerprints
from pulih.claims.snapshots import SubmissionSnapshot
from pulih.clock import get_malaysia_date
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import Dependant

_INCREMENT_COUNTER = (
    insert(ReferenceCounter)
    .on_conflict_do_update(
        index_elements=["year"], set_={"last_number": ReferenceCounter.last_number + 1}
    )
    .returning(col(ReferenceCounter.last_number))
)


async def prepare_submission(
    session: AsyncSession, claim: Claim, now: datetime
) -> SubmissionSnapshot:
    """Validate the locked `claim`, reserve its amount and assign its reference number."""
    today = get_malaysia_date(now)
    first_submission_date = get_malaysia_date(claim.submitted_at or now)
    workflow.check_treatment_date(claim.treatment_date, today, first_submission_date)
    patient = await _get_covered_patient(session, claim)
    documents = await list_documents(session, claim.id)
    receipts = [document for document in documents if document.kind is DocumentKind.RECEIPT]
    if not receipts:
        raise DomainError(ErrorCode.RECEIPT_REQUIRED, f"claim_id={claim.id} has no receipt")
    await reserve_allocation(session, claim.member_id, claim.year, claim.claimed_sen)

    if claim.reference_no is None:
        claim.reference_no = await _allocate_reference_no(session, today.year)
        claim.submitted_at = now
    else:
        await delete_fingerprints(session, claim.id)
    add_fingerprints(session, claim, patient, receipts)
    claim.submission_count += 1
    return SubmissionSnapshot(
        **claim.model_dump(),
        patient_name=patient.name if patient else None,
        document_ids=[document.id for document in documents],
    )


async def _get_covered_patient(session: AsyncSession, claim: Claim) -> Dependant | None:
    if claim.patient_id is None:
        return None
    patient = await session.get_one(Dependant, claim.patient_id)
    if not patient.is_covered_on(claim.treatment_date):
        raise DomainError(
            ErrorCode.INVALID_PATIENT,
            f"patient_id={patient.id} is not covered on treatment_date={claim.treatment_date}",
        )
    return patient


async def _allocate_reference_no(session: AsyncSession, year: int) -> str:
    result = await session.exec(_INCREMENT_COUNTER, params={"year": year, "last_number": 1})
    return f"MC-{year}-{result.scalar_one():06d}"
