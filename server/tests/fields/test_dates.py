from datetime import date

import pytest

from pulih.fields.dates import check_coverage_end_date, parse_birth_date, parse_coverage_end_date
from pulih.fields.errors import FieldError

TODAY = date(2027, 1, 8)


@pytest.mark.parametrize(
    "text",
    [
        "03/04/2015",
        "3.4.2015",
        "3-4-15",
        "2015-04-03",
        "2015/4/3",
        "2015-04-03 00:00:00",
        "3/4/2015 12:00 AM",
        "03-Apr-15",
        "3hb April 2015",
        "April 3, 2015",
    ],
)
def test_birth_date_is_read_day_first_or_year_first(text):
    assert parse_birth_date(text, TODAY) == date(2015, 4, 3)


@pytest.mark.parametrize(
    ("month_name", "expected_month"),
    [("Mac", 3), ("MEI", 5), ("Julai", 7), ("Ogo", 8), ("Ogos", 8), ("Okt", 10), ("Disember", 12)],
)
def test_malay_month_names_are_read(month_name, expected_month):
    assert parse_birth_date(f"1 {month_name} 2010", TODAY).month == expected_month


def test_two_digit_birth_year_is_in_the_past():
    assert parse_birth_date("05/06/65", TODAY) == date(1965, 6, 5)


def test_two_digit_coverage_end_year_may_be_in_the_future():
    assert parse_coverage_end_date("31/12/45", TODAY) == date(2045, 12, 31)


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [
        ("31/02/2015", "invalid_date"),
        ("4/23/2015", "invalid_date"),
        ("3 Smarch 2015", "invalid_date"),
        ("03/04/0215", "invalid_date"),
        ("42097", "date_is_number"),
        ("09/01/2027", "birth_date_in_future"),
    ],
)
def test_invalid_birth_date_is_refused(text, expected_rule):
    with pytest.raises(FieldError, match=expected_rule):
        parse_birth_date(text, TODAY)


def test_coverage_cannot_end_before_birth():
    with pytest.raises(FieldError, match="coverage_ends_before_birth"):
        check_coverage_end_date(date(2015, 4, 2), birth_date=date(2015, 4, 3))
