"""Locates a text query with the directory alone, since there is no geocoder."""

from dataclasses import dataclass, field

from sqlalchemy import Double, bindparam, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from pulih.centres.distance import build_haversine
from pulih.centres.models import TreatmentCentre
from pulih.centres.search_terms import list_search_candidates


@dataclass(frozen=True)
class SearchOrigin:
    """The point that distances are measured from."""

    lat: float
    lng: float
    state: str | None = None
    # Centres with one of these search terms are listed at any distance.
    area_terms: list[str] = field(default_factory=list)


def _build_origin_statement() -> Select[float, float, str | None]:
    """Select the centre nearest to the median position of those that have all of `:terms`."""
    lat, lng = col(TreatmentCentre.lat), col(TreatmentCentre.lng)
    is_match = col(TreatmentCentre.search_terms).contains(bindparam("terms"))
    median = (
        select(
            func.percentile_cont(0.5).within_group(lat).cast(Double).label("lat"),
            func.percentile_cont(0.5).within_group(lng).cast(Double).label("lng"),
        )
        .where(is_match)
        .cte("median")
        # Otherwise a planner that expects one match computes the median again for every match.
        .prefix_with("MATERIALIZED")
    )
    return (
        select(lat, lng, col(TreatmentCentre.state))
        .join(median, true())
        .where(is_match)
        .order_by(build_haversine(median.c.lat, median.c.lng), col(TreatmentCentre.id))
        .limit(1)
    )


# Built once: constructing the expression takes longer than running it.
_SELECT_ORIGIN = _build_origin_statement()


async def find_search_origin(session: AsyncSession, query: str) -> SearchOrigin | None:
    for candidate in list_search_candidates(query):
        centre = (await session.exec(_SELECT_ORIGIN, params={"terms": candidate.terms})).first()
        if centre is not None:
            lat, lng, state = centre
            return SearchOrigin(lat, lng, state, candidate.terms if candidate.is_area else [])
    return None
