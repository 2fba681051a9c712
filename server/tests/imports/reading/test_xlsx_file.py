import io
import zipfile

import pytest

from pulih.imports.errors import ImportFileError
from pulih.imports.formats.allocations import ALLOCATION_COLUMNS
from pulih.imports.reading.tables import read_table
from tests.support.import_files import build_workbook, serialize_workbook

ROWS = [["No. Staf", "Tahun", "Peruntukan"], ["00123", 2027, 1500.1]]
EXPECTED_CELLS = {"member_no": "00123", "year": "2027", "limit_rm": "1500.1"}


def read_workbook(workbook):
    return read_table(serialize_workbook(workbook), ALLOCATION_COLUMNS)


def replace_in_sheet_xml(old, new, compression=zipfile.ZIP_DEFLATED):
    source_stream = io.BytesIO(serialize_workbook(build_workbook({"Data": ROWS})))
    target_stream = io.BytesIO()
    with (
        zipfile.ZipFile(source_stream) as source,
        zipfile.ZipFile(target_stream, "w", compression) as target,
    ):
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old, new))
    return target_stream.getvalue()


def test_sheet_with_the_required_columns_is_selected():
    table = read_workbook(build_workbook({"Nota": [["Sulit"]], "Peruntukan": ROWS}))

    assert (table.sheet_name, table.rows[0].cells) == ("Peruntukan", EXPECTED_CELLS)


def test_hidden_sheet_is_ignored():
    workbook = build_workbook({"2027": ROWS, "2026": ROWS})
    workbook["2026"].sheet_state = "hidden"

    assert read_workbook(workbook).sheet_name == "2027"


def test_several_matching_sheets_are_refused_by_name():
    with pytest.raises(ImportFileError, match=r"several_sheets.*2026, 2027"):
        read_workbook(build_workbook({"2026": ROWS, "2027": ROWS}))


@pytest.mark.parametrize(
    ("number_format", "expected_member_no"),
    [
        ("General", "123"),
        ("00000", "00123"),
        ('"S"00000', "S00123"),
        ('"S"-0000', "S-0123"),
        (r'"EMP"\-0000;@', "EMP-0123"),
        ('"S"General', "S123"),
        ("000-000", "000-123"),
        ("00000_ ", "00123"),
        ("#,##0.00", "123"),
    ],
)
def test_numeric_staff_number_is_read_as_displayed(number_format, expected_member_no):
    workbook = build_workbook({"Data": [ROWS[0], [123, 2027, 1500]]})
    workbook["Data"]["A2"].number_format = number_format

    assert read_workbook(workbook).rows[0].cells["member_no"] == expected_member_no


@pytest.mark.parametrize(
    ("old", "new"),
    [(b'ref="A1:C2"', b'ref="A1"'), (b"<v>1500.1</v>", b"<v>1500.1000000000001</v>")],
    ids=["wrong_dimensions", "binary_rounding"],
)
def test_workbook_artefacts_do_not_change_the_cells(old, new):
    table = read_table(replace_in_sheet_xml(old, new), ALLOCATION_COLUMNS)

    assert table.rows[0].cells == EXPECTED_CELLS


def test_workbook_over_the_expansion_ratio_is_refused():
    content = replace_in_sheet_xml(b"</sheetData>", b" " * 5_000_000 + b"</sheetData>")

    with pytest.raises(ImportFileError, match="too_much_content"):
        read_table(content, ALLOCATION_COLUMNS)


def test_workbook_over_the_row_limit_is_refused():
    rows_xml = b"<row></row>" * 201_000 + b"</sheetData>"
    content = replace_in_sheet_xml(b"</sheetData>", rows_xml, zipfile.ZIP_STORED)

    with pytest.raises(ImportFileError, match="too_many_rows"):
        read_table(content, ALLOCATION_COLUMNS)


def test_malformed_sheet_is_refused():
    with pytest.raises(ImportFileError, match="damaged_workbook"):
        read_table(replace_in_sheet_xml(b"</sheetData>", b""), ALLOCATION_COLUMNS)


def test_merged_cell_applies_to_each_row_it_spans():
    rows = [ROWS[0], ["S1", 2027, 1500], ["S2", None, 1500], ["S3", None, 1500]]
    workbook = build_workbook({"Data": rows})
    workbook["Data"].merge_cells("B2:B3")

    assert [row.cells["year"] for row in read_workbook(workbook).rows] == ["2027", "2027", ""]
