"""Lists the centres around an origin, nearest first."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import FiniteFloat
from sqlalchemy import Double, Select, Uuid, and_, bindparam, func, or_, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.centres import distance
from pulih.centres.models import CentreType, TreatmentCentre
from pulih.centres.origin import SearchOrigin
from pulih.centres.schemas import CentrePageResponse, CentreResponse
from pulih.database import list_schema_columns
from pulih.pagination import Cursor, split_page

DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 500


@dataclass(frozen=True)
class CentreFilters:
    radius_km: float
    centre_type: CentreType | None
    is_panel: bool | None


class _CentreCursor(Cursor):
    haversine: FiniteFloat
    id: UUID


_FIRST_PAGE_CURSOR = _CentreCursor(haversine=-1, id=UUID(int=0))


def _build_page_statement() -> Select[*tuple[object, ...]]:
    lat, lng = (bindparam(name, type_=Double[float]()) for name in ("lat", "lng"))
    haversine = distance.build_haversine(lat, lng)
    # The bounding box lets the position index serve the radius.
    is_in_radius = and_(
        col(TreatmentCentre.lat).between(bindparam("south"), bindparam("north")),
        col(TreatmentCentre.lng).between(bindparam("west"), bindparam("east")),
        haversine <= bindparam("max_haversine"),
    )
    is_in_area = col(TreatmentCentre.search_terms).bool_op("&&")(bindparam("area_terms"))
    matches = (
        select(
            col(TreatmentCentre.id),
            haversine.label("haversine"),
            func.count().over().label("total_count"),
        )
        .where(
            or_(is_in_radius, is_in_area),
            # A filter that is null matches every centre.
            (col(TreatmentCentre.type) == bindparam("centre_type")).is_not(False),
            (col(TreatmentCentre.is_panel) == bindparam("is_panel")).is_not(False),
        )
        .subquery()
    )
    after_key = tuple_(
        bindparam("after_haversine", type_=Double), bindparam("after_id", type_=Uuid)
    )
    page = (
        select(matches.c.id, matches.c.haversine, matches.c.total_count)
        .where(tuple_(matches.c.haversine, matches.c.id) > after_key)
        .order_by(matches.c.haversine, matches.c.id)
        .limit(bindparam("row_count"))
        .subquery()
    )
    columns = list_schema_columns(TreatmentCentre, CentreResponse)
    return (
        select(*columns, page.c.haversine, page.c.total_count)
        .join(page, page.c.id == TreatmentCentre.id)
        .order_by(page.c.haversine, page.c.id)
    )


# Built once: constructing the expression takes longer than running it.
_SELECT_PAGE = _build_page_statement()


async def list_centres(
    session: AsyncSession,
    origin: SearchOrigin,
    filters: CentreFilters,
    cursor: str | None,
    limit: int,
) -> CentrePageResponse:
    after = _CentreCursor.decode(cursor) if cursor else _FIRST_PAGE_CURSOR
    params = {
        "lat": origin.lat,
        "lng": origin.lng,
        **distance.build_bounding_box(origin.lat, origin.lng, filters.radius_km)._asdict(),
        "max_haversine": distance.convert_km_to_haversine(filters.radius_km),
        "area_terms": origin.area_terms,
        "centre_type": filters.centre_type,
        "is_panel": filters.is_panel,
        "after_haversine": after.haversine,
        "after_id": after.id,
        "row_count": limit + 1,
    }
    connection = await session.connection()
    result = await connection.execute(_SELECT_PAGE, params)
    rows, next_cursor = split_page(
        result.all(), limit, lambda row: _CentreCursor(haversine=row.haversine, id=row.id)
    )
    centres = [
        CentreResponse(**row._asdict(), distance_km=distance.convert_haversine_to_km(row.haversine))
        for row in rows
    ]
    return CentrePageResponse(
        items=centres,
        next_cursor=next_cursor,
        total_count=rows[0].total_count if rows else 0,
        origin_state=origin.state,
    )
