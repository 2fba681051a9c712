import pytest

from pulih.fields.errors import FieldError
from pulih.fields.text import parse_email, parse_member_no, parse_name


@pytest.mark.parametrize(
    "name", ["Kavitha a/p Raman", "Nur'ain binti Sa'ad", "Ali @ Along bin Abu", "陈美玲"]
)
def test_name_is_kept_whole(name):
    assert parse_name(name) == name


@pytest.mark.parametrize(
    "text",
    [" Renée  Tan ", "Renée\nTan", "Renée\xa0Tan", "Rene\u0301e Tan", "\u200bRenée Tan\x00"],
)
def test_name_is_normalized_to_one_line(text):
    assert parse_name(text) == "Renée Tan"


@pytest.mark.parametrize(("text", "expected_rule"), [(" ", "required"), ("a" * 201, "too_long")])
def test_invalid_name_is_refused(text, expected_rule):
    with pytest.raises(FieldError, match=expected_rule):
        parse_name(text)


@pytest.mark.parametrize("member_no", ["00123", "S10482", "KL/2019-07"])
def test_member_no_is_kept_as_written(member_no):
    assert parse_member_no(member_no) == member_no


@pytest.mark.parametrize(("text", "expected_member_no"), [("'00123", "00123"), ("123.0", "123")])
def test_member_no_loses_its_spreadsheet_formatting(text, expected_member_no):
    assert parse_member_no(text) == expected_member_no


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [("8.50423E+11", "exponent_notation"), ("ali@contoh.example", "invalid_member_no")],
)
def test_invalid_member_no_is_refused(text, expected_rule):
    with pytest.raises(FieldError, match=expected_rule):
        parse_member_no(text)


def test_email_in_a_test_domain_is_accepted():
    assert parse_email("hr@contoh.test") == "hr@contoh.test"


def test_email_is_lowercased():
    assert parse_email(" Faiz@Contoh.Example ") == "faiz@contoh.example"


@pytest.mark.parametrize("text", ["faiz.contoh.example", "faiz@contoh", "a@b.example; c@d.example"])
def test_invalid_email_is_refused(text):
    with pytest.raises(FieldError, match="invalid_email"):
        parse_email(text)
