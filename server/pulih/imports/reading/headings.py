"""Matches the cells of a row against the accepted spellings of each column's heading."""

import re
from collections import defaultdict
from collections.abc import Sequence

from pulih.imports.columns import Column
from pulih.imports.keywords import normalize_keyword

_BRACKETED_REMARK = re.compile(r"[(\[][^()\[\]]*[)\]]")
# "Limit (sen)" and "Limit (RM '000)" hold other units than the limit in ringgit.
_UNIT_REMARK = re.compile(r"[(\[].*(\bsen\b|\bcents?\b|\b000\b|ribu|usd|sgd)", re.IGNORECASE)
_BILINGUAL_SEPARATOR = re.compile(r"[/\n]")
_MAX_HEADING_LENGTH = 120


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

    def match_row(self, cells: list[str]) -> dict[str, list[int]]:
        """Return, for each column found in `cells`, the indexes of the cells that name it."""
        specific_matches: dict[str, list[int]] = defaultdict(list)
        generic_matches: dict[str, list[int]] = defaultdict(list)
        for index, cell in enumerate(cells):
            for spelling in _list_spellings(cell):
                if spelling in self._generic_headings:
                    generic_matches[self._generic_headings[spelling]].append(index)
                    break
                if spelling in self._specific_headings:
                    specific_matches[self._specific_headings[spelling]].append(index)
                    break
        return {**generic_matches, **specific_matches}

    def count_headings(self, cells: list[str]) -> int:
        return len(self.match_row(cells))


def _list_spellings(heading: str) -> list[str]:
    """Return the whole heading, then without a remark in brackets, then each language's part."""
    if not heading or len(heading) > _MAX_HEADING_LENGTH or _UNIT_REMARK.search(heading):
        return []
    without_remark = _BRACKETED_REMARK.sub("", heading)
    spellings = (heading, without_remark, *_BILINGUAL_SEPARATOR.split(without_remark))
    return list(filter(None, map(normalize_keyword, spellings)))
