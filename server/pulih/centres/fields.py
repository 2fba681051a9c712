"""Field rules for a centre, shared by the back office form and the importer."""

import re
from typing import NamedTuple

from pulih.centres.states import find_state_name
from pulih.fields.errors import FieldError
from pulih.fields.text import check_no_exponent, parse_text, parse_token

MAX_CENTRE_NAME_LENGTH = 200
MAX_CENTRE_CODE_LENGTH = 50
MAX_ADDRESS_LENGTH = 500
MAX_LOCALITY_LENGTH = 100
MAX_PHONE_LENGTH = 100
MAX_HOURS_LENGTH = 200
MIN_PHONE_DIGIT_COUNT = 3
# About 1 cm. A spreadsheet keeps 15 digits, so rounding makes a re-saved file compare equal.
COORDINATE_DECIMAL_PLACES = 7


class BoundingBox(NamedTuple):
    south: float
    north: float
    west: float
    east: float


# Each box includes the outlying islands.
PENINSULAR_MALAYSIA = BoundingBox(south=1.2, north=6.8, west=99.5, east=104.7)
EAST_MALAYSIA = BoundingBox(south=0.8, north=7.5, west=109.4, east=119.4)

_DEGREES_PATTERN = re.compile(r"([-+]?\d+(?:[.,]\d+)?(?:[eE][-+]?\d+)?) ?°? ?[NE]?", re.ASCII)
# A spreadsheet stores 09300 as the number 9300, and may save it as "9300.0".
_POSTCODE_PATTERN = re.compile(r"(\d{5}|[1-9]\d{3})(?:\.00?)?", re.ASCII)
# It also stores 0387361234 as 387361234. The country code 60 and 1-300 lines have no leading zero.
_PHONE_WITHOUT_ZERO_PATTERN = re.compile(r"(?!60|1[3678]00\d{6})[1-9]\d{7,9}", re.ASCII)


def parse_centre_name(text: str) -> str:
    return parse_text(text, MAX_CENTRE_NAME_LENGTH)


def parse_centre_code(text: str) -> str:
    """Return the code in upper case, so that codes compare without regard to case."""
    return parse_token(text.upper(), MAX_CENTRE_CODE_LENGTH)


def parse_address(text: str) -> str:
    return parse_text(text, MAX_ADDRESS_LENGTH)


def parse_locality(text: str) -> str:
    return parse_text(text, MAX_LOCALITY_LENGTH)


def parse_state(text: str) -> str:
    """Return the state's standard name, or the text as written if it names no single state."""
    state = parse_locality(text)
    return find_state_name(state) or state


def parse_hours(text: str) -> str:
    return parse_text(text, MAX_HOURS_LENGTH)


def parse_phone(text: str) -> str:
    """Keep the text as written: it may hold several numbers or an extension."""
    phone = parse_token(text, MAX_PHONE_LENGTH)
    check_no_exponent(phone)
    if sum(map(str.isdigit, phone)) < MIN_PHONE_DIGIT_COUNT:
        raise FieldError("validation.invalid_phone")
    return f"0{phone}" if _PHONE_WITHOUT_ZERO_PATTERN.fullmatch(phone) else phone


def parse_postcode(text: str) -> str:
    match = _POSTCODE_PATTERN.fullmatch(parse_token(text))
    if match is None:
        raise FieldError("validation.invalid_postcode")
    return match[1].zfill(5)


def parse_latitude(text: str) -> float:
    return _parse_degrees(text, EAST_MALAYSIA.south, EAST_MALAYSIA.north)


def parse_longitude(text: str) -> float:
    return _parse_degrees(text, PENINSULAR_MALAYSIA.west, EAST_MALAYSIA.east)


def check_position(lat: float, lng: float) -> None:
    if not any(
        box.south <= lat <= box.north and box.west <= lng <= box.east
        for box in (PENINSULAR_MALAYSIA, EAST_MALAYSIA)
    ):
        raise FieldError("validation.outside_malaysia")


def _parse_degrees(text: str, minimum: float, maximum: float) -> float:
    match = _DEGREES_PATTERN.fullmatch(parse_token(text))
    if match is None:
        raise FieldError("validation.invalid_coordinate")
    degrees = float(match[1].replace(",", "."))
    if not minimum <= degrees <= maximum:
        raise FieldError("validation.outside_malaysia")
    return round(degrees, COORDINATE_DECIMAL_PLACES)
