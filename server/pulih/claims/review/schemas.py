from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pulih.claims.documents.schemas import ClaimDocumentResponse
from pulih.claims.enums import ClaimCategory, DuplicateReason, ReviewRestriction
from pulih.enums import ClaimStatus, Locale
from pulih.pagination import PageResponse
from pulih.schemas import ApiModel


class ClaimField(StrEnum):
    PATIENT = "patient"
    TREATMENT_DATE = "treatmentDate"
    PROVIDER_NAME = "providerName"
    PROVIDER_ADDRESS = "providerAddress"
    CATEGORY = "category"
    CLAIMED_SEN = "claimedSen"
    NOTES = "notes"


class ClaimMemberResponse(ApiModel):
    name: str
    member_no: str
    staff_category: str
    locale: Locale


class PossibleDuplicateResponse(ApiModel):
    """`claimId` and `referenceNo` are null when the caller may not read the other claim."""

    reason: DuplicateReason
    claim_id: UUID | None = None
    reference_no: str | None = None


class FieldChangeResponse(ApiModel):
    """The value of `patient` is a name, or null for the member."""

    field: ClaimField
    old_value: str | None
    new_value: str | None


class ResubmissionResponse(ApiModel):
    """The difference between the last two submissions."""

    return_comment: str
    field_changes: list[FieldChangeResponse]
    added_documents: list[ClaimDocumentResponse]
    removed_documents: list[ClaimDocumentResponse]


class ReviewFields(ApiModel):
    """The fields of a claim that are null or empty unless the caller reads it as a reviewer."""

    member: ClaimMemberResponse | None
    available_sen: int | None
    review_restriction: ReviewRestriction | None
    possible_duplicates: list[PossibleDuplicateResponse]
    resubmission: ResubmissionResponse | None


class ReviewQueueItemResponse(ApiModel):
    id: UUID
    reference_no: str
    status: ClaimStatus
    member_name: str
    category: ClaimCategory
    treatment_date: date
    claimed_sen: int
    submitted_at: datetime
    is_resubmitted: bool
    is_possible_duplicate: bool
    review_restriction: ReviewRestriction | None


class ReviewQueuePageResponse(PageResponse[ReviewQueueItemResponse]):
    pass


class ReviewQueueCountsResponse(ApiModel):
    verify: int
    approve: int
