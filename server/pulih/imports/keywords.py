"""Cells that hold one word of a fixed English or Malay vocabulary."""

import unicodedata
from collections.abc import Mapping
from typing import Generic, TypeVar

from pulih.fields.errors import FieldError

YES_SPELLINGS = "yes, y, true, 1, ya, benar"
NO_SPELLINGS = "no, n, false, 0, tidak, tak, bukan, palsu"

ValueT = TypeVar("ValueT")


def normalize_keyword(text: str) -> str:
    """Keep only letters and digits, in lower case: "No. Staf" and "no_staf" compare equal."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold()))


class Vocabulary(Generic[ValueT]):
    def __init__(self, spellings_by_value: Mapping[ValueT, str], translation_key: str) -> None:
        """Spellings are separated by commas. `translation_key` explains an unknown word."""
        self._translation_key = translation_key
        self._values_by_spelling = {
            normalize_keyword(spelling): value
            for value, spellings in spellings_by_value.items()
            for spelling in spellings.split(",")
        }

    def parse_keyword(self, text: str) -> ValueT:
        try:
            return self._values_by_spelling[normalize_keyword(text)]
        except KeyError:
            raise FieldError(self._translation_key) from None
