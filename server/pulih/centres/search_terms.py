"""The search rules: the terms that a centre is indexed under, and those that a query tries.

A term is a plain word, or a whole area with a prefix, such as "locality:shah alam". A word has no
colon, so the two kinds never collide. Stored terms are computed when a centre is written, so a
change to these rules needs a migration that recomputes them.
"""

import re
from dataclasses import dataclass
from typing import Protocol

from pulih.centres.states import find_state_name
from pulih.centres.words import expand_place_aliases, normalize_place_name, split_words

MIN_POSTCODE_PREFIX_LENGTH = 2

_POSTCODE = re.compile(r"[0-9]{5}")
_PARTIAL_POSTCODE = re.compile(r"[0-9]{2,5}")
# In a centre's name or address, "KK" is Klinik Kesihatan and not Kota Kinabalu.
_HEALTH_CLINIC_ABBREVIATION = "kk"


@dataclass(frozen=True)
class SearchCandidate:
    """One interpretation of a query. It matches the centres that have all of `terms`."""

    terms: list[str]
    # The centres of a matched area are listed even when they lie beyond the search radius.
    is_area: bool


class SearchableCentre(Protocol):
    name: str
    address: str | None
    town: str | None
    district: str | None
    postcode: str | None
    state: str | None


def build_search_terms(centre: SearchableCentre) -> list[str]:
    localities = [normalize_place_name(name) for name in (centre.town, centre.district) if name]
    texts = (centre.name, centre.address, *localities, centre.postcode, centre.state)
    words = split_words(" ".join(filter(None, texts)))
    terms = {
        *words,
        *expand_place_aliases([word for word in words if word != _HEALTH_CLINIC_ABBREVIATION]),
        *(f"locality:{locality}" for locality in localities),
        *_list_postcode_terms(centre.postcode or ""),
    }
    if state_name := find_state_name(centre.state or ""):
        terms.add(f"state:{state_name}")
    return sorted(terms)


def list_search_candidates(query: str) -> list[SearchCandidate]:
    """Return the interpretations of `query` by priority. The first with a match is used."""
    typed_words = split_words(query)
    if not typed_words:
        return []
    words = expand_place_aliases(typed_words)
    phrase = " ".join(words)
    if _PARTIAL_POSTCODE.fullmatch(phrase):
        return _build_area_candidates(_list_postcode_terms(phrase))

    # An address line such as "43000 Kajang" is located by its postcode.
    postcode_terms = _list_postcode_terms(next(filter(_POSTCODE.fullmatch, words), ""))
    area_terms = [*postcode_terms[:1], f"locality:{phrase}"]
    if state_name := find_state_name(phrase):
        area_terms.append(f"state:{state_name}")

    candidates = [*_build_area_candidates(area_terms), SearchCandidate(words, is_area=False)]
    if typed_words != words:
        # "KK Kajang" is a clinic's name, which the expanded words do not match.
        candidates.append(SearchCandidate(typed_words, is_area=False))
    return candidates + _build_area_candidates(postcode_terms[1:])


def _list_postcode_terms(postcode: str) -> list[str]:
    """Return a term for `postcode` and for each of its prefixes, longest first."""
    lengths = range(len(postcode), MIN_POSTCODE_PREFIX_LENGTH - 1, -1)
    return [f"postcode:{postcode[:length]}" for length in lengths]


def _build_area_candidates(terms: list[str]) -> list[SearchCandidate]:
    return [SearchCandidate([term], is_area=True) for term in terms]
