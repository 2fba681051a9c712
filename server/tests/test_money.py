import pytest
from hypothesis import given, settings, strategies

from pulih.limits import MAX_AMOUNT_SEN
from pulih.money import format_amount, parse_amount_sen


@pytest.mark.parametrize(
    ("text", "expected_sen"),
    [
        ("0", 0),
        ("39.80", 3980),
        ("43.7", 4370),
        ("12,50", 1250),
        (" rm 150 ", 15_000),
        ("1,200", 120_000),
        ("1,007.50", 100_750),
        ("RM10,000,000.00", MAX_AMOUNT_SEN),
    ],
)
def test_amount_is_parsed(text, expected_sen):
    assert parse_amount_sen(text) == expected_sen


@pytest.mark.parametrize(
    "text", ["", "RM", "1.200", "12.345", "0,500", "1,20,000", "1,200,50", "-5", "+5", "1e3", "١٢"]
)
def test_malformed_amount_is_refused(text):
    with pytest.raises(ValueError, match="is not a ringgit amount"):
        parse_amount_sen(text)


def test_amount_above_maximum_is_refused():
    with pytest.raises(ValueError, match="exceeds the maximum"):
        parse_amount_sen("10,000,000.01")


@pytest.mark.parametrize(
    ("amount_sen", "expected_text"), [(5, "RM0.05"), (100_000, "RM1,000.00"), (-150, "-RM1.50")]
)
def test_amount_is_formatted(amount_sen, expected_text):
    assert format_amount(amount_sen) == expected_text


@settings(derandomize=True, deadline=None)
@given(strategies.integers(0, MAX_AMOUNT_SEN))
def test_formatted_amount_parses_to_same_value(amount_sen):
    assert parse_amount_sen(format_amount(amount_sen)) == amount_sen
