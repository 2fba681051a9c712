"""Lists the centres around an origin, nearest first."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import FiniteFloat
from sqlalchemy import Double, Uuid, bindparam, func, or_, tuple_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from pulih.centres.distance import build_distance_km, match_radius
from pulih.centres.models import CentreType, TreatmentCentre
from pulih.centres.origin import SearchOrigin
from pulih.centres.schemas import CentrePageResponse, CentreResponse
from pulih.pagination import Cursor, split_page

DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 500


@dataclass(frozen=True)
class CentreFilters:
    radius_km: float
    centre_type: CentreType | None
    is_panel: bool | None


class _CentreCursor(Cursor):
    distance_km: FiniteFloat
    id: UUID


_FIRST_PAGE_CURSOR = _CentreCursor(distance_km=-1, id=UUID(int=0))


def _build_page_statement() -> Select[TreatmentCentre, float, int]:
    lat, lng, radius_km, after_distance_km = (
        bindparam(name, type_=Double[float]())
        for name in ("lat", "lng", "radius_km", "after_distance_km")
    )
    matches = (
        select(
            col(TreatmentCentre.id),
            build_distance_km(lat, lng).label("distance_km"),
            func.count().over().label("total_count"),
        )
        .where(
            or_(
                match_radius(lat, lng, radius_km),
                col(TreatmentCentre.search_terms).bool_op("&&")(bindparam("area_terms")),
            ),
            col(TreatmentCentre.type).in_(bindparam("centre_types")),
            col(TreatmentCentre.is_panel).in_(bindparam("panel_flags")),
        )
        .subquery()
    )
    after_key = tuple_(after_distance_km, bindparam("after_id", type_=Uuid))
    page = (
        select(matches.c.id, matches.c.distance_km, matches.c.total_count)
        .where(tuple_(matches.c.distance_km, matches.c.id) > after_key)
        .order_by(matches.c.distance_km, matches.c.id)
        .limit(bindparam("row_count"))
        .subquery()
    )
    return (
        select(TreatmentCentre, page.c.distance_km, page.c.total_count)
        .join(page, page.c.id == TreatmentCentre.id)
        .order_by(page.c.distance_km, page.c.id)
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
        "area_terms": origin.area_terms,
        "radius_km": filters.radius_km,
        "centre_types": list(CentreType) if filters.centre_type is None else [filters.centre_type],
        "panel_flags": [True, False] if filters.is_panel is None else [filters.is_panel],
        "after_distance_km": after.distance_km,
        "after_id": after.id,
        "row_count": limit + 1,
    }
    rows = (await session.exec(_SELECT_PAGE, params=params)).all()
    centres = [
        CentreResponse(**centre.model_dump(), distance_km=distance_km)
        for centre, distance_km, _ in rows
    ]
    items, next_cursor = split_page(
        centres, limit, lambda centre: _CentreCursor(distance_km=centre.distance_km, id=centre.id)
    )
    return CentrePageResponse(
        items=list(items),
        next_cursor=next_cursor,
        total_count=next((total_count for _, _, total_count in rows), 0),
        origin_state=origin.state,
    )
