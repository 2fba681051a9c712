"""Path parameters that the claim and document routes share."""

from typing import Annotated
from uuid import UUID

from fastapi import Path

ClaimId = Annotated[UUID, Path(alias="claimId")]
DocumentId = Annotated[UUID, Path(alias="documentId")]
