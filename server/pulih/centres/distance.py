"""Great-circle distance. Queries compare haversines, which rank alike and are cheaper."""

import math

from sqlalchemy import ColumnElement, Double, func
from sqlmodel import col

from pulih.centres.fields import BoundingBox
from pulih.centres.models import TreatmentCentre

EARTH_RADIUS_KM = 6371.0
# Within 17 degrees of the equator, a degree of longitude is under 5% shorter than one of latitude.
_BOUNDING_BOX_MARGIN = 1.05


def build_haversine(lat: ColumnElement[float], lng: ColumnElement[float]) -> ColumnElement[float]:
    """Return the haversine of the angle between (`lat`, `lng`) and a centre."""
    centre_lat, centre_lng = col(TreatmentCentre.lat), col(TreatmentCentre.lng)
    lat_term, lng_term = (
        func.pow(func.sin(degrees * math.radians(0.5)), 2.0, type_=Double)
        for degrees in (centre_lat - lat, centre_lng - lng)
    )
    return lat_term + func.cos(func.radians(lat)) * func.cos(func.radians(centre_lat)) * lng_term


def convert_km_to_haversine(distance_km: float) -> float:
    return math.sin(distance_km / (2 * EARTH_RADIUS_KM)) ** 2


def convert_haversine_to_km(haversine: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def build_bounding_box(lat: float, lng: float, radius_km: float) -> BoundingBox:
    """Return a box that holds every centre within `radius_km` of (`lat`, `lng`)."""
    degrees = math.degrees(radius_km / EARTH_RADIUS_KM) * _BOUNDING_BOX_MARGIN
    return BoundingBox(
        south=lat - degrees, north=lat + degrees, west=lng - degrees, east=lng + degrees
    )
