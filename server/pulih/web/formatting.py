"""Dates and numbers as users in Malaysia read them."""

from datetime import date, datetime

from pulih.clock import MALAYSIA_TIME_ZONE, get_malaysia_date
from pulih.enums import Locale
from pulih.web.translation import translate_message


def format_number(value: int) -> str:
    return f"{value:,}"


def format_month(month: int, locale: Locale) -> str:
    return translate_message(locale, f"common.months.{month}")


def format_date(value: date, locale: Locale) -> str:
    """Format as `8 Jan 2027`. A datetime is converted to its date in Malaysia first."""
    if isinstance(value, datetime):
        value = get_malaysia_date(value)
    return f"{value.day} {format_month(value.month, locale)} {value.year}"


def format_datetime(value: datetime, locale: Locale) -> str:
    """Format as `8 Jan 2027, 9:41 am` in Malaysian time."""
    local_time = value.astimezone(MALAYSIA_TIME_ZONE)
    day_period = translate_message(locale, "common.am" if local_time.hour < 12 else "common.pm")
    hour = local_time.hour % 12 or 12
    return f"{format_date(value, locale)}, {hour}:{local_time.minute:02} {day_period}"
