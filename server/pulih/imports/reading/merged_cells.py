"""A cell merged over several rows applies to each, but a workbook stores it only in the first."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

_MERGE_CELL_TAG = re.compile(rb'mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"')
_MAX_TAG_BYTES = 64
_CHUNK_BYTES = 1024 * 1024

# The last row number of each merged range, by its first row number and first column index.
MergedRanges = dict[int, dict[int, int]]


def find_merged_ranges(reader: ExcelReader, sheet_name: str) -> MergedRanges:
    """Scan the sheet's XML: the ranges follow the rows, so openpyxl's streaming mode omits them."""
    paths = {sheet.name: relationship.target for sheet, relationship in reader.parser.find_sheets()}
    ranges: MergedRanges = defaultdict(dict)
    window = b""
    with reader.archive.open(paths[sheet_name]) as stream:
        while chunk := stream.read(_CHUNK_BYTES):
            window = window[-_MAX_TAG_BYTES:] + chunk
            for column_letters, first_row, last_row in _MERGE_CELL_TAG.findall(window):
                column_index = column_index_from_string(column_letters.decode()) - 1
                ranges[int(first_row)][column_index] = int(last_row)
    return ranges


def fill_merged_cells(rows: Iterable[list[str]], ranges: MergedRanges) -> Iterator[list[str]]:
    """Copy each merged cell's text into the non-empty rows that it spans."""
    # The text and last row number of the latest range, by column index.
    open_ranges: dict[int, tuple[str, int]] = {}
    for row_number, cells in enumerate(rows, start=1):
        if any(cells):
            for column_index, (text, last_row_number) in open_ranges.items():
                if row_number <= last_row_number:
                    cells.extend([""] * (column_index + 1 - len(cells)))
                    cells[column_index] = text
        for column_index, last_row_number in ranges.get(row_number, {}).items():
            if column_index < len(cells):
                open_ranges[column_index] = (cells[column_index], last_row_number)
        yield cells
