"""Matches the cells of a row against the accepted spellings of each column's heading."""

import re
from collections import defaultdict
from collections.abc import Sequence

from pulih.imports.columns import Column
from pulih.imports.keywords import normalize_keyword

_BRACKETED_REMARK = re.compile(r"[(\[][^()\[\]]*[)\]]")
_WORD = re.compile(r"[^\W_]+")
_BILINGUAL_SEPARATOR = re.compile(r"[/\n]")
_MAX_HEADING_LENGTH = 120
_COMMON_QUALIFIERS = "required, optional, if any, format, wajib, pilihan, jika ada"


class HeadingMatcher:
    def __init__(self, columns: Sequence[Column]) -> None:
        self._specific_headings = {
            normalize_keyword(heading): column.name
            for column in columns
            for heading in (column.name, *column.headings.split(","))
        }
        self._generic_headings = {
            normalize_keyword(heading): column.name
            for column in columns
            for heading in column.generic_headings.split(",")
        }
        self._allowed_words_by_column = {
            column.name: _split_words(
                column.name,
                column.headings,
                column.generic_headings,
                qualifiers,
                _COMMON_QUALIFIERS,
            )
            for column in columns
            if (qualifiers := column.heading_qualifiers)
        }

    def match_row(self, cells: list[str]) -> dict[str, list[int]]:
        """Return, for each column found in `cells`, the indexes of the cells that name it."""
        specific_matches: dict[str, list[int]] = defaultdict(list)
        generic_matches: dict[str, list[int]] = defaultdict(list)
        for index, cell in enumerate(cells):
            spelling = self._find_spelling(cell)
            if spelling in self._generic_headings:
                generic_matches[self._generic_headings[spelling]].append(index)
            elif spelling in self._specific_headings:
                specific_matches[self._specific_headings[spelling]].append(index)
        return {**generic_matches, **specific_matches}

    def count_headings(self, cells: list[str]) -> int:
        return len(self.match_row(cells))

    def _find_spelling(self, heading: str) -> str | None:
        """Return the first accepted spelling of `heading` that omits no significant word."""
        for spelling in _list_spellings(heading):
            name = self._generic_headings.get(spelling) or self._specific_headings.get(spelling)
            if name is None:
                continue
            allowed_words = self._allowed_words_by_column.get(name)
            is_whole = spelling == normalize_keyword(heading)
            if is_whole or allowed_words is None or _split_words(heading) <= allowed_words:
                return spelling
        return None


def _split_words(*texts: str) -> set[str]:
    return set(_WORD.findall(" ".join(texts).casefold()))


def _list_spellings(heading: str) -> list[str]:
    """Return the whole heading, then without a remark in brackets, then each language's part."""
    if not heading or len(heading) > _MAX_HEADING_LENGTH:
        return []
    without_remark = _BRACKETED_REMARK.sub("", heading)
    spellings = (heading, without_remark, *_BILINGUAL_SEPARATOR.split(without_remark))
    return list(filter(None, map(normalize_keyword, spellings)))
