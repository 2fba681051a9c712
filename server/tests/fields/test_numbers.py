import pytest

from pulih.fields.errors import FieldError
from pulih.fields.numbers import parse_limit_sen, parse_year


@pytest.mark.parametrize(
    ("text", "expected_sen"),
    [
        ("RM 1,500.00", 150_000),
        ("RM\xa01500", 150_000),
        ("MYR 1,500", 150_000),
        ("RM1,500/-", 150_000),
        ("1500,5", 150_050),
        ("1.500,50", 150_050),
        ("1\xa0500,50", 150_050),
        ("0", 0),
    ],
)
def test_limit_is_parsed_to_sen(text, expected_sen):
    assert parse_limit_sen(text) == expected_sen


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [
        ("1.500", "ambiguous_amount"),
        ("583.333333333333", "unrounded_amount"),
        ("1.5E+03", "exponent_notation"),
        ("-100", "invalid_amount"),
        ("NaN", "invalid_amount"),
        ("10,000,000.01", "invalid_amount"),
    ],
)
def test_invalid_limit_is_refused(text, expected_rule):
    with pytest.raises(FieldError, match=expected_rule):
        parse_limit_sen(text)


@pytest.mark.parametrize("text", ["2027", "2027.0", "2,027", "2 027"])
def test_year_is_read_in_any_number_format(text):
    assert parse_year(text) == 2027


@pytest.mark.parametrize("text", ["27", "1999", "2027.5", "2026/2027"])
def test_invalid_year_is_refused(text):
    with pytest.raises(FieldError, match="invalid_year"):
        parse_year(text)
