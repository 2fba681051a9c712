from datetime import date

import pytest

from pulih.imports.errors import ImportFileError
from pulih.imports.formats.allocations import ALLOCATION_COLUMNS
from pulih.imports.formats.centres import CENTRE_COLUMNS
from pulih.imports.formats.dependants import build_dependant_columns
from pulih.imports.formats.staff import STAFF_COLUMNS
from pulih.imports.reading.tables import read_table
from pulih.limits import MAX_IMPORT_BYTES
from tests.support.import_files import build_csv

HEADINGS = "member_no,year,limit_rm"
DEPENDANT_COLUMNS = build_dependant_columns(date(2027, 1, 1))

CSV_VARIATIONS = {
    "plain": f"{HEADINGS}\n00123,2027,1500\n",
    "crlf": f"{HEADINGS}\r\n00123,2027,1500\r\n",
    "cr": f"{HEADINGS}\r00123,2027,1500\r",
    "bom_and_quotes": '\ufeff"member_no","year","limit_rm"\n"00123","2027","1500"',
    "semicolons": "sep=;\nmember_no;year;limit_rm\n00123;2027;1500",
    "tabs": "member_no\tyear\tlimit_rm\n00123\t2027\t1500",
    "spaces_after_delimiter": 'member_no, year, limit_rm\n00123, 2027, "1500"',
    "title_rows": f"Senarai Peruntukan\nTahun,2027\n\n{HEADINGS}\n00123,2027,1500",
    "empty_rows": f"{HEADINGS}\n\n  \n00123,2027,1500\n,,\n",
    "repeated_headings": f"{HEADINGS}\n00123,2027,1500\n{HEADINGS}",
    "trailing_delimiter": f"{HEADINGS}\n00123,2027,1500,",
    "unnamed_remark_column": f"{HEADINGS},\n00123,2027,1500,Staf baharu",
    "reordered_and_extra_columns": "Bil,limit_rm,Nama,year,member_no\n1,1500,Ali,2027,00123",
    "english_headings": "STAFF NO.,Year ,Annual Limit (RM)\n00123,2027,1500",
    "malay_headings": "No. Pekerja,TAHUN,Kelayakan (RM)\n00123,2027,1500",
    "bilingual_headings": "No. Staf / Staff No,Tahun / Year,Had / Limit\n00123,2027,1500",
}

REFUSED_FILES = {
    "empty": b"",
    "no_rows": build_csv(HEADINGS),
    "no_headings": build_csv("00123,2027,1500"),
    "missing_columns": build_csv("member_no,year,Limit (sen)", "00123,2027,150000"),
    "duplicate_column": build_csv(f"{HEADINGS},Peruntukan", "00123,2027,1500,1800"),
    "split_column": build_csv(f"{HEADINGS},", ",,Pergigian,Optik", "00123,2027,300,500"),
    "several_tables": build_csv(
        f"{HEADINGS},Baki", "S1,2027,1500,200", "member_no,year,Baki,limit_rm", "S2,2027,100,900"
    ),
    "malformed_csv": build_csv(HEADINGS, '"00123,2027,1500', "00124,2027,1500"),
    "unknown_format": bytes(range(255, 0, -1)),
    "legacy_or_encrypted_workbook": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    "damaged_workbook": b"PK\x03\x04 truncated",
    "too_much_content": build_csv(HEADINGS, "," * 20_000),
}


@pytest.mark.parametrize("variation", CSV_VARIATIONS)
def test_csv_variation_gives_the_same_cells(variation):
    table = read_table(CSV_VARIATIONS[variation].encode(), ALLOCATION_COLUMNS)

    assert [(row.cells, row.has_split_value) for row in table.rows] == [
        ({"member_no": "00123", "year": "2027", "limit_rm": "1500"}, False)
    ]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize(
    "name", ["Renée", "D\u2019CRUZ", "Nur \u2018Aisyah", "Ali\xa0Abu", "JOSÉ SIMÕES"]
)
def test_excel_encodings_are_decoded(encoding, name):
    text = f"member_no,name,email,staff_category\nS1,{name},renee@contoh.example,Sokongan\n"

    table = read_table(text.encode(encoding), STAFF_COLUMNS)

    assert table.rows[0].cells["name"] == name


def test_carriage_return_ends_a_row():
    text = "member_no,name,email,staff_category\rS1,Zoë,zoe@contoh.example,Sokongan\r"

    assert read_table(text.encode(), STAFF_COLUMNS).rows[0].cells["name"] == "Zoë"


def test_row_numbers_match_a_spreadsheet():
    content = build_csv("Title", "", f"{HEADINGS},Note", 'S1,2027,1,"two\nlines"', "", "S2,2027,1")

    table = read_table(content, ALLOCATION_COLUMNS)

    assert (table.heading_row_number, [row.number for row in table.rows]) == (3, [4, 6])


def test_rows_without_data_in_known_columns_are_reported_as_ignored():
    content = build_csv(f"Bil,{HEADINGS}", "KEWANGAN", "1,S1,2027,1", "2,,,", "Disediakan oleh")

    table = read_table(content, ALLOCATION_COLUMNS)

    assert ([row.number for row in table.rows], table.ignored_row_numbers) == ([3], [2, 4, 5])


@pytest.mark.parametrize(
    "heading", ["Had (Bulanan)", "Limit / Visit", "Jumlah (Dituntut)", "Limit (RM '000)"]
)
def test_other_amount_is_not_read_as_the_yearly_limit(heading):
    with pytest.raises(ImportFileError, match="missing_columns"):
        read_table(build_csv(f"member_no,year,{heading}", "S1,2027,100"), ALLOCATION_COLUMNS)


@pytest.mark.parametrize(
    ("columns", "headings"),
    [
        (STAFF_COLUMNS, "member_no,name,staff_category,Email (Supervisor)"),
        (DEPENDANT_COLUMNS, "member_no,name,relation,Tarikh Lahir (Staf)"),
        (ALLOCATION_COLUMNS, "member_no,limit_rm,Tahun (Lantikan)"),
    ],
)
def test_remark_that_changes_a_headings_meaning_is_not_ignored(columns, headings):
    with pytest.raises(ImportFileError, match="missing_columns"):
        read_table(build_csv(headings, "a,b,c,d"), columns)


@pytest.mark.parametrize(
    "date_headings",
    [
        "Umur,Tarikh Lahir (hh/bb/tttt)",
        "Umur,Tarikh Lahir / Date of Birth (required)",
        "Tarikh Lahir,Tarikh Lahir Tanggungan",
        "Birth Date,Dependant Birth Date",
        "DOB (Staff),DOB (Dependant)",
    ],
)
def test_dependants_birth_date_column_is_selected(date_headings):
    content = build_csv(f"member_no,name,relation,{date_headings}", "S1,Adam,child,41,13/1/2015")

    assert read_table(content, DEPENDANT_COLUMNS).rows[0].cells["birth_date"] == "13/1/2015"


def test_specific_heading_has_priority_over_a_generic_one():
    content = build_csv(
        "JENIS_FASILITI,KATEGORI_FASILITI,NAMA,LATITUD,LONGITUD", "KLINIK DESA,KLINIK,KD A,3,101"
    )

    table = read_table(content, CENTRE_COLUMNS)

    assert (table.rows[0].cells["type"], table.ignored_headings) == ("KLINIK", ["JENIS_FASILITI"])


@pytest.mark.parametrize(
    "lines",
    [
        (HEADINGS, "S1,2027,RM 1,500.00"),
        (f"{HEADINGS},Note", "S1,2027,RM 1,500.00,"),
        (f"{HEADINGS},Note", "S1,2027,RM 1,500.00"),
        (f"{HEADINGS},Note", "S1,2027,12,000"),
    ],
)
def test_unquoted_delimiter_marks_the_row(lines):
    table = read_table(build_csv(*lines), ALLOCATION_COLUMNS)

    assert table.rows[0].has_split_value


@pytest.mark.parametrize(
    "line", ["S1,2027,500,120.00", "S1,2027,0,120.00", "S1,2027,50,12.00", 'S1,2027,"1,500.00"']
)
def test_complete_amount_does_not_mark_the_row(line):
    table = read_table(build_csv(f"{HEADINGS},Spent", line), ALLOCATION_COLUMNS)

    assert not table.rows[0].has_split_value


@pytest.mark.parametrize("expected_code", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(expected_code):
    with pytest.raises(ImportFileError, match=f"code={expected_code},"):
        read_table(REFUSED_FILES[expected_code], ALLOCATION_COLUMNS)


def test_file_over_the_size_limit_is_refused():
    with pytest.raises(ImportFileError, match="too_large"):
        read_table(bytes(MAX_IMPORT_BYTES + 1), ALLOCATION_COLUMNS)


def test_file_over_the_row_limit_is_refused(monkeypatch):
    monkeypatch.setattr("pulih.imports.reading.tables.MAX_IMPORT_ROW_COUNT", 3)
    content = build_csv(HEADINGS, *["S1,2027,1"] * 4)

    with pytest.raises(ImportFileError, match="too_many_rows"):
        read_table(content, ALLOCATION_COLUMNS)
