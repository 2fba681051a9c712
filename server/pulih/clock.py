"""The source of the current time, and the calendar that business rules use."""

from datetime import UTC, date, datetime, timedelta, timezone
from typing import Protocol

# Asia/Kuala_Lumpur has no daylight saving, so a fixed offset needs no time zone database.
MALAYSIA_TIME_ZONE = timezone(timedelta(hours=8), "MYT")


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return the current instant as an aware datetime."""


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_malaysia_date(now: datetime) -> date:
    return now.astimezone(MALAYSIA_TIME_ZONE).date()
