from datetime import datetime
from uuid import UUID

from pulih.claims.enums import DocumentKind
from pulih.schemas import ApiModel


class ClaimDocumentResponse(ApiModel):
    id: UUID
    claim_id: UUID
    kind: DocumentKind
    mime: str
    bytes: int
    page_count: int
    uploaded_at: datetime
