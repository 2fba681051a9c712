"""Malaysia's states and federal territories."""

import re

from pulih.centres.words import normalize_place_name

STATE_NAMES = (
    "Johor",
    "Kedah",
    "Kelantan",
    "Kuala Lumpur",
    "Labuan",
    "Melaka",
    "Negeri Sembilan",
    "Pahang",
    "Perak",
    "Perlis",
    "Pulau Pinang",
    "Putrajaya",
    "Sabah",
    "Sarawak",
    "Selangor",
    "Terengganu",
)

_STATES_BY_SPELLING = {name.lower(): name for name in STATE_NAMES} | {
    "n sembilan": "Negeri Sembilan",
    "n9": "Negeri Sembilan",
    "negri sembilan": "Negeri Sembilan",
    "p pinang": "Pulau Pinang",
    "trengganu": "Terengganu",
}
_FEDERAL_PREFIX_OR_HONORIFIC = re.compile(r"^(wilayah persekutuan|wp) | darul \w+$")


def find_state_name(text: str) -> str | None:
    """Return the entry of STATE_NAMES that `text` spells, as in "W.P. Labuan" or "Penang"."""
    return _STATES_BY_SPELLING.get(_FEDERAL_PREFIX_OR_HONORIFIC.sub("", normalize_place_name(text)))
