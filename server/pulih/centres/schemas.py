from uuid import UUID

from pydantic import Field

from pulih.centres.models import CentreType
from pulih.pagination import PageResponse
from pulih.schemas import ApiModel


class CentreResponse(ApiModel):
    id: UUID
    name: str
    type: CentreType
    is_panel: bool
    lat: float
    lng: float
    address: str | None
    town: str | None
    postcode: str | None
    state: str | None
    phone: str | None = Field(description="As written; may hold several numbers or an extension.")
    hours: str | None
    distance_km: float = Field(description="Great-circle distance from the origin.")


class CentrePageResponse(PageResponse[CentreResponse]):
    total_count: int
    origin_state: str | None = Field(description="The state of the centre that `q` located.")
