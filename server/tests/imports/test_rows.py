import pytest

from pulih.imports.formats.staff import STAFF_COLUMNS
from pulih.imports.reading.tables import read_table
from pulih.imports.rows import parse_row

NON_ASCII_NAMES = [
    "Renée",
    "Dato\u2019 Ali",
    "Nur \u2018Aisyah",
    "Ali\xa0Abu",
    "Tan \u2013 Lee",
    "JOSÉ SIMÕES",
]


def list_error_keys(name, encoding):
    text = f"member_no,name,email,staff_category\nS1,{name},ali@contoh.example,Sokongan\n"
    [row] = read_table(text.encode(encoding), STAFF_COLUMNS).rows
    _, errors = parse_row(row, STAFF_COLUMNS)
    return [error.cause.translation_key for error in errors]


@pytest.mark.parametrize("name", NON_ASCII_NAMES)
def test_mac_roman_text_is_refused_with_its_cause(name):
    assert list_error_keys(name, "mac_roman") == ["imports.problems.mac_roman_text"]


@pytest.mark.parametrize("name", NON_ASCII_NAMES)
def test_windows_1252_text_is_accepted(name):
    assert list_error_keys(name, "cp1252") == []
