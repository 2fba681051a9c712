from typing import Annotated

from fastapi import APIRouter, Query

from pulih.auth.dependencies import CurrentUser
from pulih.centres import service
from pulih.centres.models import CentreType
from pulih.centres.origin import SearchOrigin, find_search_origin
from pulih.centres.schemas import CentrePageResponse
from pulih.dependencies import DatabaseSession, PageCursor, PageLimit
from pulih.errors import DomainError, ErrorCode
from pulih.limits import DEFAULT_PAGE_SIZE, MAX_SEARCH_LENGTH

router = APIRouter(tags=["centres"])


@router.get("/centres", operation_id="listCentres")
async def list_centres(
    session: DatabaseSession,
    user: CurrentUser,
    lat: Annotated[float | None, Query(ge=-90, le=90)] = None,
    lng: Annotated[float | None, Query(ge=-180, le=180)] = None,
    query: Annotated[str | None, Query(alias="q", max_length=MAX_SEARCH_LENGTH)] = None,
    radius_km: Annotated[
        float, Query(alias="radius", ge=0.1, le=service.MAX_RADIUS_KM)
    ] = service.DEFAULT_RADIUS_KM,
    centre_type: Annotated[CentreType | None, Query(alias="type")] = None,
    is_panel: Annotated[bool | None, Query(alias="isPanel")] = None,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
) -> CentrePageResponse:
    """Centres within `radius` km of either `lat` and `lng` or the place `q`, nearest first.

    When `q` is a postcode, town, district or state, its farther centres are listed too.
    """
    origin: SearchOrigin | None
    if query is None and lat is not None and lng is not None:
        origin = SearchOrigin(lat, lng)
    elif query is not None and lat is None and lng is None:
        origin = await find_search_origin(session, query)
    else:
        message = "pass either q, or both lat and lng"
        raise DomainError(ErrorCode.VALIDATION_FAILED, message, {"q": message})

    if origin is None:
        return CentrePageResponse(items=[], next_cursor=None, total_count=0, origin_state=None)
    filters = service.CentreFilters(radius_km, centre_type, is_panel)
    return await service.list_centres(session, origin, filters, cursor, limit)
