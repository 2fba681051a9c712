from datetime import date, datetime

import pytest

from tests.support.import_files import build_workbook, list_problems, serialize_workbook

HEADINGS = ["member_no", "name", "relation", "birth_date"]
# Excel's short date, which each computer displays in the order of its regional settings.
REGIONAL_FORMAT = "mm-dd-yy"
MARCH_4 = date(2015, 3, 4)
APRIL_23 = date(2012, 4, 23)


def list_causes(report):
    return [(row_number, cause) for row_number, _, cause in list_problems(report)]


@pytest.fixture(autouse=True)
async def parent(accounts):
    return await accounts.create_member(member_no="S1")


@pytest.fixture
def import_csv_dates(import_lines):
    async def import_csv_dates(texts):
        lines = [f"S1,Child {index},child,{text}" for index, text in enumerate(texts)]
        return await import_lines("dependants", ",".join(HEADINGS), *lines)

    return import_csv_dates


@pytest.fixture
def import_workbook_dates(import_content):
    async def import_workbook_dates(values, date_format=REGIONAL_FORMAT, text_format="General"):
        rows = [["S1", f"Child {index}", "child", value] for index, value in enumerate(values)]
        workbook = build_workbook({"Data": [HEADINGS, *rows]})
        for cell in workbook["Data"]["D"]:
            cell.number_format = text_format if isinstance(cell.value, str) else date_format
        return await import_content("dependants", serialize_workbook(workbook))

    return import_workbook_dates


@pytest.mark.parametrize(
    "texts",
    [
        ["4/3/2015", "4/23/1985"],
        ['="4/3/2015"', '="4/23/1985"'],
        ["4/3/2015", "4/23/1985", "5/24/1986", "23/4/2017"],
    ],
)
async def test_month_first_text_makes_other_text_dates_ambiguous(import_csv_dates, texts):
    report = await import_csv_dates(texts)

    assert list_causes(report)[:2] == [(2, "ambiguous_date"), (3, "invalid_date")]


@pytest.mark.parametrize(
    ("pattern", "expected_causes"),
    [("MM/DD/YYYY", [(2, "month_first_heading")]), ("dd/mm/yyyy", []), ("yyyy-mm-dd", [])],
)
async def test_heading_that_puts_the_month_first_makes_text_dates_ambiguous(
    import_lines, pattern, expected_causes
):
    headings = f"member_no,name,relation,DOB ({pattern})"

    report = await import_lines("dependants", headings, "S1,Adam,child,4/3/2015")

    assert list_causes(report) == expected_causes


async def test_one_mistyped_date_does_not_affect_a_day_first_file(import_csv_dates):
    report = await import_csv_dates(["4/3/2015", "23/4/2017", "4/23/1985"])

    assert list_causes(report) == [(4, "invalid_date")]


@pytest.mark.parametrize(
    "values",
    [
        pytest.param([MARCH_4, "23/04/2012"], id="one_date_cell"),
        pytest.param([datetime.fromisoformat("2015-03-04 08:30"), "23-4-12"], id="time_of_day"),
        pytest.param([MARCH_4, "23/04/2012", APRIL_23], id="edited_on_two_computers"),
        pytest.param([MARCH_4, "23/04/2012", "5.6.2010", "05/06/2011"], id="other_text_dates"),
        pytest.param([MARCH_4, "04/23/2012"], id="month_first_source"),
    ],
)
async def test_date_cell_beside_unconverted_text_is_refused(import_workbook_dates, values):
    report = await import_workbook_dates(values)

    assert [number for number, cause in list_causes(report) if cause == "swapped_date"] == [2]


async def test_date_swapped_into_the_future_names_the_swap(import_workbook_dates):
    report = await import_workbook_dates([date(2026, 12, 1), "23/04/2012"])

    assert (2, "swapped_date") in list_causes(report)


@pytest.mark.parametrize("date_format", ["m/d/yyyy", r"mm\/dd\/yy", "[$-409]m/d/yy;@"])
async def test_date_cell_displayed_month_first_is_refused(import_workbook_dates, date_format):
    report = await import_workbook_dates([MARCH_4], date_format)

    assert list_causes(report) == [(2, "month_first_format")]


@pytest.mark.parametrize(
    ("values", "formats"),
    [
        pytest.param([MARCH_4, APRIL_23], {}, id="only_date_cells"),
        pytest.param([date(2015, 5, 5), "23/04/2012"], {}, id="day_equals_month"),
        pytest.param([MARCH_4, "23.04.2012"], {}, id="separator_that_excel_never_converts"),
        pytest.param([MARCH_4, "23/04/2012"], {"text_format": "@"}, id="formatted_as_text"),
        pytest.param([MARCH_4], {"date_format": "dd/mm/yyyy"}, id="displayed_day_first"),
        pytest.param([MARCH_4], {"date_format": "mmm d, yyyy"}, id="displayed_with_month_name"),
        pytest.param([MARCH_4, APRIL_23], {"date_format": "m/d/yyyy"}, id="entered_month_first"),
    ],
)
async def test_unambiguous_workbook_is_accepted(import_workbook_dates, values, formats):
    report = await import_workbook_dates(values, **formats)

    assert report.counts.new_count == len(values)


async def test_report_has_one_example_of_each_kind_of_transposable_date(import_workbook_dates):
    report = await import_workbook_dates([APRIL_23, MARCH_4, "5.5.2010", "5.6.2010", "7.8.2010"])

    assert [tuple(dict(example).values()) for example in report.date_examples] == [
        (3, None, MARCH_4),
        (5, "5.6.2010", date(2010, 6, 5)),
    ]
