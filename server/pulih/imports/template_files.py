"""The files that HR downloads and fills in: every column, with two example rows."""

import io
from collections.abc import Sequence

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from pulih.imports.columns import EXAMPLE_KEYS, Column
from pulih.imports.models import ImportKind
from pulih.spreadsheets import COLUMN_PADDING

_EXAMPLES = {
    ImportKind.STAFF: {
        "member_no": EXAMPLE_KEYS,
        "name": ("Aminah binti Contoh", "Ravi a/l Contoh"),
        "email": ("aminah@contoh.example", "ravi@contoh.example"),
        "staff_category": ("Sokongan", "Pengurusan"),
        "roles": ("member", "verifier"),
        "card_valid_year": ("{year}", "{year}"),
        "locale": ("ms", "en"),
        "is_active": ("yes", "yes"),
    },
    ImportKind.DEPENDANTS: {
        "member_no": EXAMPLE_KEYS,
        "name": ("Hakim bin Contoh", "Sofia binti Hakim"),
        "relation": ("spouse", "child"),
        "birth_date": ("1985-04-23", "2015-04-03"),
        "coverage_end_date": ("", "2036-04-02"),
    },
    ImportKind.ALLOCATIONS: {
        "member_no": EXAMPLE_KEYS,
        "year": ("{year}", "{year}"),
        "limit_rm": ("1500.00", "2500.00"),
    },
    ImportKind.CENTRES: {
        "name": EXAMPLE_KEYS,
        "type": ("clinic", "dental"),
        "lat": ("2.9931", "6.1248"),
        "lng": ("101.7889", "100.3678"),
        "centre_code": ("K001", "K002"),
        "address": ("1, Jalan Contoh", "2, Lorong Contoh"),
        "town": ("Kajang", "Alor Setar"),
        "district": ("Hulu Langat", "Kota Setar"),
        "postcode": ("43000", "05100"),
        "state": ("Selangor", "Kedah"),
        "is_panel": ("yes", "no"),
        "phone": ("03-0000 0001", ""),
        "hours": ("8:00-22:00", ""),
    },
}


def build_template_rows(kind: ImportKind, columns: Sequence[Column], year: int) -> list[list[str]]:
    """Return the heading row, then the example rows."""
    cells_by_column = [(column.name, *_EXAMPLES[kind][column.name]) for column in columns]
    return [[cell.format(year=year) for cell in row] for row in zip(*cells_by_column, strict=True)]


def serialize_xlsx(rows: list[list[str]], sheet_name: str) -> bytes:
    """Format each column as text, so that Excel keeps leading zeros and the order of a date."""
    workbook = Workbook()
    worksheet = workbook.worksheets[0]
    worksheet.title = sheet_name
    worksheet.freeze_panes = "A2"
    for column_number, cells in enumerate(zip(*rows, strict=True), start=1):
        dimension = worksheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = max(map(len, cells)) + COLUMN_PADDING
        dimension.number_format = FORMAT_TEXT
        for row_number, text in enumerate(cells, start=1):
            worksheet.cell(row_number, column_number, text or None).number_format = FORMAT_TEXT
        worksheet.cell(1, column_number).font = Font(name="Calibri", size=11, bold=True)
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()
