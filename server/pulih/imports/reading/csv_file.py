"""Reads delimited text in the encodings that Excel saves."""

import csv
import io
from collections.abc import Callable, Iterator
from itertools import islice
from typing import TextIO

import charset_normalizer

from pulih.imports.errors import ImportFileError
from pulih.imports.reading.sheets import (
    MAX_HEADING_ROW_NUMBER,
    MAX_SHEET_COLUMN_COUNT,
    Sheet,
    check_sheet_row_count,
    enumerate_rows,
)

_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ",;\t|"
_MAX_HEADING_LINE_LENGTH = 20_000


def read_csv_sheet(content: bytes, count_headings: Callable[[list[str]], int]) -> Sheet:
    """Split `content` on the delimiter for which `count_headings` finds the most headings."""
    decoded = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS).best()
    if decoded is None:
        raise ImportFileError("unknown_format")
    # StringIO would take four bytes for each character.
    stream = io.TextIOWrapper(io.BytesIO(str(decoded).encode()), encoding="utf-8", newline="")
    first_lines = [
        line[:_MAX_HEADING_LINE_LENGTH] for line in islice(stream, MAX_HEADING_ROW_NUMBER)
    ]

    def score_delimiter(delimiter: str) -> int:
        return max((count_headings(line.split(delimiter)) for line in first_lines), default=0)

    delimiter = max(_DELIMITERS, key=score_delimiter)
    _check_column_count(stream, delimiter)
    check_sheet_row_count(sum(1 for _ in enumerate_rows(_read_rows(stream, delimiter))))
    return Sheet(name=None, rows=enumerate_rows(_read_rows(stream, delimiter)))


def _check_column_count(stream: TextIO, delimiter: str) -> None:
    """Refuse a line before it is split: its cells can take 20 times the memory of its text."""
    stream.seek(0)
    if any(line.count(delimiter) > MAX_SHEET_COLUMN_COUNT for line in stream):
        raise ImportFileError("too_much_content")


def _read_rows(stream: TextIO, delimiter: str) -> Iterator[list[str]]:
    stream.seek(0)
    # Without `strict`, an unclosed quotation mark merges all later rows into one cell.
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_count = 0
    try:
        for cells in reader:
            row_count += 1
            yield cells
    except csv.Error as error:
        raise ImportFileError("malformed_csv", row_number=row_count + 1) from error
