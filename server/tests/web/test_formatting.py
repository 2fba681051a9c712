from datetime import UTC, date, datetime

import pytest

from pulih.enums import Locale
from pulih.web.formatting import format_date, format_datetime


@pytest.mark.parametrize(
    ("locale", "expected_text"), [(Locale.EN, "3 Aug 2026"), (Locale.MS, "3 Ogo 2026")]
)
def test_date_is_day_first_with_translated_month(locale, expected_text):
    assert format_date(date(2026, 8, 3), locale) == expected_text


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (datetime(2026, 12, 31, 16, 5, tzinfo=UTC), "1 Jan 2027, 12:05 am"),
        (datetime(2027, 1, 1, 4, 0, tzinfo=UTC), "1 Jan 2027, 12:00 pm"),
        (datetime(2027, 1, 1, 13, 41, tzinfo=UTC), "1 Jan 2027, 9:41 pm"),
    ],
)
def test_datetime_is_in_malaysian_time(value, expected_text):
    assert format_datetime(value, Locale.EN) == expected_text
