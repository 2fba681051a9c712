from io import BytesIO

import pytest
from openpyxl import load_workbook

from pulih.payments.spreadsheets import Table, serialize_csv_table, serialize_xlsx_tables

FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)"]


def build_table(text):
    return Table("Title", ["Heading"], [[text]], ["Total"])


@pytest.mark.parametrize("text", FORMULAS)
def test_csv_prefixes_a_formula_with_an_apostrophe(text):
    content = serialize_csv_table(build_table(text))

    assert content.decode().splitlines()[1] == f"'{text}"


@pytest.mark.parametrize("text", [*FORMULAS, "{=1+1}", "http://127.0.0.1", "<r>&</r>", "00123"])
def test_xlsx_keeps_text_as_text(text):
    content = serialize_xlsx_tables([build_table(text)])

    cell = load_workbook(BytesIO(content)).active["A2"]
    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)
