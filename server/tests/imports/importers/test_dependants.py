from datetime import date

import pytest

from pulih.members.models import Dependant
from tests.support.import_files import build_workbook, list_problems, serialize_workbook

HEADINGS = "member_no,name,relation,birth_date"


@pytest.fixture(autouse=True)
async def parent(accounts):
    return await accounts.create_member(member_no="00123", name="Ali")


async def test_malay_file_is_read_day_first(import_lines, select_rows):
    await import_lines(
        "dependants",
        "No. Staf,Nama,Nama Tanggungan,Hubungan,Tarikh Lahir",
        "00123,Ali,Adam,Anak,03/04/2015",
        '="00123",Ali,Siti,ISTERI KEDUA,05/06/65',
    )

    assert await select_rows(Dependant.name, Dependant.relation, Dependant.birth_date) == [
        ("Adam", "child", date(2015, 4, 3)),
        ("Siti", "spouse", date(1965, 6, 5)),
    ]


async def test_date_cell_of_a_workbook_is_read(import_content, select_rows):
    rows = [HEADINGS.split(","), ["00123", "Adam", "child", date(2015, 4, 3)]]

    await import_content("dependants", serialize_workbook(build_workbook({"Data": rows})))

    assert await select_rows(Dependant.birth_date) == [date(2015, 4, 3)]


async def test_date_cell_outside_a_date_column_is_refused(import_content):
    rows = [HEADINGS.split(","), [date(2019, 12, 1), "Adam", "child", date(2015, 4, 3)]]

    report = await import_content("dependants", serialize_workbook(build_workbook({"Data": rows})))

    assert list_problems(report) == [(2, "member_no", "unexpected_date")]


@pytest.mark.parametrize(
    ("extra_heading", "expected_end_date"), [("", date(2030, 1, 1)), (",coverage_end_date", None)]
)
async def test_coverage_end_is_cleared_only_by_a_blank_cell(
    accounts, parent, import_lines, select_rows, extra_heading, expected_end_date
):
    await accounts.create_dependant(parent, name="ADAM", coverage_end_date=date(2030, 1, 1))

    await import_lines("dependants", HEADINGS + extra_heading, "00123,Adam,child,2015-04-03")

    assert await select_rows(Dependant.name, Dependant.coverage_end_date) == [
        ("Adam", expected_end_date)
    ]


async def test_deactivated_dependant_stays_deactivated(accounts, parent, import_lines, select_rows):
    await accounts.create_dependant(parent, name="Adam", is_active=False)

    await import_lines("dependants", HEADINGS, "00123,Adam,child,2016-01-01")

    assert await select_rows(Dependant.is_active) == [False]


@pytest.mark.parametrize(
    ("line", "expected_heading", "expected_cause"),
    [
        ("123,Siti,spouse,1985-04-23", "member_no", "unknown_member"),
        ("00123,ADAM,child,2016-01-01", "name", "repeated_dependant"),
        ("00123,ALI,child,2016-01-01", "name", "staff_name"),
        ("00123,Minah,ibu,1955-01-01", "relation", "invalid_relation"),
        ("00123,Hawa,anak,1/1/2017,1/1/2016", "coverage_end_date", "coverage_ends_before_birth"),
    ],
)
async def test_invalid_row_is_reported(import_lines, line, expected_heading, expected_cause):
    report = await import_lines(
        "dependants", f"{HEADINGS},coverage_end_date", "00123,Adam,child,2015-04-03", line
    )

    assert list_problems(report) == [(3, expected_heading, expected_cause)]
