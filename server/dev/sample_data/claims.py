from datetime import datetime
from io import BytesIO
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_documents.bill import Bill
from pulih.auth.authentication import AuthenticatedUser
from pulih.claims.documents.files import Upload, store_upload
from pulih.claims.documents.service import add_document
from pulih.claims.enums import ClaimAction, DocumentKind
from pulih.claims.models import Claim
from pulih.enums import ClaimStatus
from pulih.storage import DocumentStorage

# The shortest sequence of actions that takes a draft to each status.
ACTIONS_BY_STATUS = {
    ClaimStatus.DRAFT: [],
    ClaimStatus.SUBMITTED: [ClaimAction.SUBMIT],
    ClaimStatus.CANCELLED: [ClaimAction.SUBMIT, ClaimAction.CANCEL],
    ClaimStatus.RETURNED: [ClaimAction.SUBMIT, ClaimAction.RETURN],
    ClaimStatus.REJECTED: [ClaimAction.SUBMIT, ClaimAction.REJECT],
    ClaimStatus.VERIFIED: [ClaimAction.SUBMIT, ClaimAction.VERIFY],
    ClaimStatus.APPROVED: [ClaimAction.SUBMIT, ClaimAction.VERIFY, ClaimAction.APPROVE],
}


def build_bill(claim: Claim, patient_name: str) -> Bill:
    return Bill(
        number=f"{claim.id.int % 1_000_000:06d}",
        provider_name=claim.provider_name,
        provider_address=claim.provider_address,
        patient_name=patient_name,
        treatment_date=claim.treatment_date,
        category=claim.category,
        total_sen=claim.claimed_sen,
    )


async def attach_document(
    session: AsyncSession,
    storage: DocumentStorage,
    owner: AuthenticatedUser,
    claim_id: UUID,
    kind: DocumentKind,
    content: bytes,
    now: datetime,
) -> None:
    document = await store_upload(storage, Upload(uuid4(), claim_id, kind, BytesIO(content)), now)
    await add_document(session, owner, document)
