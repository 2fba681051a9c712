"""Great-circle distance as SQL expressions."""

import math

from sqlalchemy import ColumnElement, Double, and_, func
from sqlmodel import col

from pulih.centres.models import TreatmentCentre

EARTH_RADIUS_KM = 6371.0
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)
# Within 17 degrees of the equator, a degree of longitude is under 5% shorter than one of latitude.
_BOUNDING_BOX_MARGIN = 1.05

_CENTRE_LAT = col(TreatmentCentre.lat)
_CENTRE_LNG = col(TreatmentCentre.lng)


def build_distance_km(lat: ColumnElement[float], lng: ColumnElement[float]) -> ColumnElement[float]:
    """Return the haversine distance from (`lat`, `lng`) to a centre."""
    lat_term = func.pow(func.sind((_CENTRE_LAT - lat) * 0.5), 2)
    lng_term = func.pow(func.sind((_CENTRE_LNG - lng) * 0.5), 2)
    haversine = lat_term + func.cosd(lat) * func.cosd(_CENTRE_LAT) * lng_term
    # At the antipode, rounding can push the haversine above 1, which asin refuses.
    return func.asin(func.sqrt(func.least(haversine, 1.0)), type_=Double) * (2 * EARTH_RADIUS_KM)


def match_radius(
    lat: ColumnElement[float], lng: ColumnElement[float], radius_km: ColumnElement[float]
) -> ColumnElement[bool]:
    """Match the centres within `radius_km`. The bounding box lets the position index serve it."""
    radius_degrees = radius_km * (_BOUNDING_BOX_MARGIN / KM_PER_DEGREE)
    return and_(
        _CENTRE_LAT.between(lat - radius_degrees, lat + radius_degrees),
        _CENTRE_LNG.between(lng - radius_degrees, lng + radius_degrees),
        build_distance_km(lat, lng) <= radius_km,
    )
