"""Splits place names into comparable words, so that "Sg. Buloh" equals "SUNGAI BULOH"."""

import re
import unicodedata

_STANDARD_SPELLINGS = {
    "baharu": "baru",
    "bahru": "baru",
    "bdr": "bandar",
    "bharu": "baru",
    "bkt": "bukit",
    "jln": "jalan",
    "kampong": "kampung",
    "kg": "kampung",
    "kpg": "kampung",
    "sg": "sungai",
    "sri": "seri",
    "sungei": "sungai",
    "tanjong": "tanjung",
    "tg": "tanjung",
    "tmn": "taman",
    "ulu": "hulu",
}
_PLACE_ALIASES = {
    "georgetown": "george town",
    "jb": "johor baru",
    "johore": "johor",
    "kk": "kota kinabalu",
    "kl": "kuala lumpur",
    "malacca": "melaka",
    "penang": "pulau pinang",
    "pj": "petaling jaya",
}

_APOSTROPHES_AND_ACCENTS = re.compile("['`\u2018\u2019\u0300-\u036f]")
_PERIOD_BETWEEN_INITIALS = re.compile(r"(?<=\b[a-z])\. ?(?=[a-z]\b)")
_WORD = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case and standard spelling, without punctuation."""
    folded = _APOSTROPHES_AND_ACCENTS.sub("", unicodedata.normalize("NFKD", text).casefold())
    words = _WORD.findall(_PERIOD_BETWEEN_INITIALS.sub("", folded))
    return [_STANDARD_SPELLINGS.get(word, word) for word in words]


def expand_place_aliases(words: list[str]) -> list[str]:
    return " ".join(_PLACE_ALIASES.get(word, word) for word in words).split()


def normalize_place_name(text: str) -> str:
    return " ".join(expand_place_aliases(split_words(text)))
