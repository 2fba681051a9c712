import pytest

from pulih.centres import fields
from pulih.fields.errors import FieldError


@pytest.mark.parametrize("text", ["09300", "9300", "9300.0"])
def test_postcode_regains_its_leading_zero(text):
    assert fields.parse_postcode(text) == "09300"


@pytest.mark.parametrize("text", ["930", "0930", "430000", "43OOO"])
def test_invalid_postcode_is_refused(text):
    with pytest.raises(FieldError, match="invalid_postcode"):
        fields.parse_postcode(text)


@pytest.mark.parametrize(
    ("text", "expected_state"),
    [
        ("WILAYAH PERSEKUTUAN KUALA LUMPUR", "Kuala Lumpur"),
        ("W.P. Labuan", "Labuan"),
        ("Penang", "Pulau Pinang"),
        ("N. Sembilan", "Negeri Sembilan"),
        ("Selangor Darul Ehsan", "Selangor"),
        ("Kuala Lumpur dan Putrajaya", "Kuala Lumpur dan Putrajaya"),
    ],
)
def test_known_state_gets_its_standard_name(text, expected_state):
    assert fields.parse_state(text) == expected_state


@pytest.mark.parametrize("text", ["3.1579", "3,1579", "3.1579° N", "3.1579e+00"])
def test_latitude_is_read_in_decimal_degrees(text):
    assert fields.parse_latitude(text) == 3.1579


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [("46.2", "outside_malaysia"), ("101.7", "outside_malaysia"), ("nan", "invalid_coordinate")],
)
def test_invalid_latitude_is_refused(text, expected_rule):
    with pytest.raises(FieldError, match=expected_rule):
        fields.parse_latitude(text)


def test_position_between_the_peninsula_and_borneo_is_refused():
    with pytest.raises(FieldError, match="outside_malaysia"):
        fields.check_position(5, 107)


def test_phone_without_digits_is_refused():
    with pytest.raises(FieldError, match="invalid_phone"):
        fields.parse_phone("ask at the counter")


def test_phone_rounded_by_a_spreadsheet_is_refused():
    with pytest.raises(FieldError, match="exponent_notation"):
        fields.parse_phone("6.03874E+10")


@pytest.mark.parametrize(
    "phone", ["0387361234", "047331234", "01112345678", "60387361234", "1300881234"]
)
def test_phone_survives_storage_as_a_number(phone):
    assert fields.parse_phone(str(int(phone))) == phone
