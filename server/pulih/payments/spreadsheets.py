"""Writes tables as CSV and XLSX so that text never becomes a formula."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from io import BytesIO

from xlsxwriter import Workbook  # type: ignore[import-untyped]  # It has no py.typed marker.

from pulih.spreadsheets import COLUMN_PADDING, serialize_csv

Cell = str | int | Decimal | date | None

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
NUMBER_FORMAT_BY_TYPE = {str: "@", int: "#,##0", Decimal: "#,##0.00", date: "dd/mm/yyyy"}
MAX_COLUMN_WIDTH = 60
A4_PAPER_INDEX = 9


@dataclass(frozen=True)
class Table:
    title: str
    headings: Sequence[str]
    body_rows: Sequence[Sequence[Cell]]
    total_row: Sequence[Cell]

    @property
    def rows(self) -> list[Sequence[Cell]]:
        return [self.headings, *self.body_rows, self.total_row]


def serialize_csv_table(table: Table) -> bytes:
    return serialize_csv(map(_escape_formula, row) for row in table.rows)


def serialize_xlsx_tables(tables: Sequence[Table]) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        for table in tables:
            _write_worksheet(workbook, table)
    return output.getvalue()


def _escape_formula(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def _write_worksheet(workbook: Workbook, table: Table) -> None:
    worksheet = workbook.add_worksheet(table.title)
    formats = {
        (cell_type, is_bold): workbook.add_format({"num_format": number_format, "bold": is_bold})
        for cell_type, number_format in NUMBER_FORMAT_BY_TYPE.items()
        for is_bold in (False, True)
    }
    rows = table.rows
    for row_index, row in enumerate(rows):
        is_bold = row_index in (0, len(rows) - 1)
        for column_index, cell in enumerate(row):
            if cell is not None:
                # The generic method would turn some strings into formulas or links.
                write_cell = worksheet.write_string if isinstance(cell, str) else worksheet.write
                write_cell(row_index, column_index, cell, formats[type(cell), is_bold])
    for column_index, column in enumerate(zip(*rows, strict=True)):
        width = max(len(str(cell)) for cell in column) + COLUMN_PADDING
        worksheet.set_column(column_index, column_index, min(width, MAX_COLUMN_WIDTH))
    worksheet.freeze_panes(1, 0)
    worksheet.repeat_rows(0)
    worksheet.set_paper(A4_PAPER_INDEX)
    worksheet.fit_to_pages(1, 0)
