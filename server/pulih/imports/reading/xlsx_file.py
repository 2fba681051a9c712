"""Streams the visible sheets of an XLSX workbook as text."""

import io
import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from typing import IO
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader

from pulih.imports.errors import ImportFileError
from pulih.imports.reading.date_cells import format_date_cell, mark_unconverted_date
from pulih.imports.reading.merged_cells import fill_merged_cells, find_merged_ranges
from pulih.imports.reading.number_formats import apply_number_format
from pulih.imports.reading.sheets import (
    Sheet,
    check_sheet_row_count,
    enumerate_rows,
)

_MEBIBYTE = 1024 * 1024
MAX_EXPANDED_BYTES = 200 * _MEBIBYTE
# A workbook that a spreadsheet saves expands 5 to 25 times.
MAX_EXPANSION_RATIO = 100
MAX_SHARED_STRING_COUNT = 2_000_000
# openpyxl streams rows and shared strings one by one, and keeps all other XML in memory.
MAX_BUFFERED_TAG_COUNT = 300_000

_PARSED_PART_PREFIXES = ("xl/worksheets/", "xl/sharedStrings", "xl/styles", "xl/workbook")
_STREAMED_TAG = re.compile(rb"<(\w+:)?(row|si)\b")
_SCAN_CHUNK_BYTES = 256 * 1024


def read_xlsx_sheets(content: bytes) -> list[Sheet]:
    with _translate_parser_errors():
        _check_expanded_size(content)
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
    return [
        Sheet(name=worksheet.title, rows=enumerate_rows(_read_rows(reader, worksheet.title)))
        for worksheet in reader.wb.worksheets
        if worksheet.sheet_state == "visible"
    ]


@contextmanager
def _translate_parser_errors() -> Iterator[None]:
    try:
        yield
    except ImportFileError:
        raise
    except Exception as error:
        # A damaged workbook raises unrelated exception types from zipfile, zlib, XML and openpyxl.
        raise ImportFileError("damaged_workbook") from error


def _check_expanded_size(content: bytes) -> None:
    """Refuse an oversized workbook before any of its XML is parsed."""
    with ZipFile(io.BytesIO(content)) as archive:
        # zipfile never returns more than the size that an entry declares.
        expanded_bytes = sum(entry.file_size for entry in archive.infolist())
        if expanded_bytes > min(MAX_EXPANDED_BYTES, MAX_EXPANSION_RATIO * len(content)):
            raise ImportFileError("too_much_content")
        for entry in archive.infolist():
            if entry.filename.startswith(_PARSED_PART_PREFIXES):
                with archive.open(entry) as stream:
                    _check_tag_counts(stream)


def _check_tag_counts(stream: IO[bytes]) -> None:
    """Each count is a lower bound: a tag that spans two chunks is not counted."""
    row_count = string_count = buffered_tag_count = 0
    while chunk := stream.read(_SCAN_CHUNK_BYTES):
        row_count += chunk.count(b"</row>")
        string_count += chunk.count(b"</si>")
        if not _STREAMED_TAG.search(chunk):
            buffered_tag_count += chunk.count(b"<")
        check_sheet_row_count(row_count)
        if string_count > MAX_SHARED_STRING_COUNT or buffered_tag_count > MAX_BUFFERED_TAG_COUNT:
            raise ImportFileError("too_much_content")


def _read_rows(reader: ExcelReader, sheet_name: str) -> Iterator[list[str]]:
    worksheet = reader.wb[sheet_name]
    # Some programs record the wrong dimensions, and openpyxl would drop the cells outside them.
    worksheet.reset_dimensions()
    with _translate_parser_errors():
        rows = (
            [_format_cell(cell.value, cell.number_format or "") for cell in cells]
            for cells in worksheet.iter_rows()
        )
        yield from fill_merged_cells(rows, find_merged_ranges(reader, sheet_name))


def _format_cell(value: object, number_format: str) -> str:
    if value is None:
        return ""
    if isinstance(value, str):
        return mark_unconverted_date(value, number_format)
    if isinstance(value, date):
        return format_date_cell(value, number_format)
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value)
    # Excel shows 15 significant digits, which hides binary rounding as in 1500.1000000000001.
    number = f"{value:.15g}"
    return apply_number_format(number, number_format) if number.isdigit() else number
