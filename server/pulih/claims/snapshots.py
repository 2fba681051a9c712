from uuid import UUID

from pulih.claims.schemas import ClaimFields


class SubmissionSnapshot(ClaimFields):
    """The fields and documents of a claim as they were submitted."""

    patient_name: str | None
    document_ids: list[UUID]
