from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from pulih import limits
from pulih.claims.documents.schemas import ClaimDocumentResponse
from pulih.claims.enums import ClaimAction, ClaimCategory
from pulih.claims.review.schemas import ReviewFields
from pulih.enums import ClaimStatus, Role
from pulih.members.models import Relation
from pulih.pagination import PageResponse
from pulih.schemas import AmountSen, ApiModel, NonNegativeInt32, Text

# An entry of ix_claims_member_list holds the address, and PostgreSQL limits it to 2,704 bytes.
# The app counts UTF-16 code units, each at most three bytes, so it cannot exceed this.
MAX_PROVIDER_ADDRESS_BYTES = 3 * limits.MAX_PROVIDER_ADDRESS_LENGTH


def _check_address_size(address: str) -> str:
    byte_count = len(address.encode())
    if byte_count > MAX_PROVIDER_ADDRESS_BYTES:
        raise ValueError(f"byte_count={byte_count} exceeds {MAX_PROVIDER_ADDRESS_BYTES}")
    return address


_EmptyAsNone = AfterValidator(lambda text: text or None)

TreatmentDate = Annotated[
    date, Field(ge=date(limits.MIN_YEAR, 1, 1), le=date(limits.MAX_YEAR, 12, 31))
]
ProviderName = Annotated[Text, Field(min_length=1, max_length=limits.MAX_PROVIDER_NAME_LENGTH)]
ProviderAddress = Annotated[
    Text, Field(max_length=limits.MAX_PROVIDER_ADDRESS_LENGTH), AfterValidator(_check_address_size)
]
Notes = Annotated[Text, Field(max_length=limits.MAX_NOTES_LENGTH)]
Comment = Annotated[Text, Field(max_length=limits.MAX_COMMENT_LENGTH)]


class ClaimFields(ApiModel):
    """The fields that a member edits. A null `patientId` means the member."""

    patient_id: UUID | None = None
    treatment_date: TreatmentDate
    provider_name: ProviderName
    provider_address: ProviderAddress
    category: ClaimCategory
    claimed_sen: AmountSen
    notes: Annotated[Notes | None, _EmptyAsNone] = None


class CreateClaimRequest(ClaimFields):
    id: UUID


class UpdateClaimRequest(ClaimFields):
    version: NonNegativeInt32


class ClaimActionRequest(ApiModel):
    """`approvedSen` applies to `approve` only, and defaults to the claimed amount."""

    action: ClaimAction
    version: NonNegativeInt32
    comment: Annotated[Comment | None, _EmptyAsNone] = None
    approved_sen: Annotated[int, Field(strict=True)] | None = None


class ClaimSummaryResponse(ApiModel):
    id: UUID
    reference_no: str | None
    status: ClaimStatus
    version: int
    year: int
    patient_id: UUID | None
    patient_name: str | None
    treatment_date: date
    provider_name: str
    provider_address: str
    category: ClaimCategory
    claimed_sen: int
    approved_sen: int | None
    created_at: datetime
    submitted_at: datetime | None
    updated_at: datetime
    paid_on: date | None


class ClaimPageResponse(PageResponse[ClaimSummaryResponse]):
    pass


class PatientResponse(ApiModel):
    name: str
    relation: Relation
    birth_date: date


class ClaimEventResponse(ApiModel):
    id: UUID
    from_status: ClaimStatus
    to_status: ClaimStatus
    actor_role: Role
    comment: str | None
    at: datetime


class ClaimResponse(ReviewFields, ClaimSummaryResponse):
    member_id: UUID
    notes: str | None
    patient: PatientResponse | None
    documents: list[ClaimDocumentResponse]
    events: list[ClaimEventResponse]
    allowed_actions: list[ClaimAction]
