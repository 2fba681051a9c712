"""Keeps sample events between 08:00 and 22:00 in Malaysia, whenever the seed runs."""

from datetime import datetime, time, timedelta

from pulih.clock import MALAYSIA_TIME_ZONE, get_malaysia_date

_DAYTIME_START = time(8)
_DAYTIME_DURATION = timedelta(hours=14)


def compute_event_time(now: datetime, age: timedelta) -> datetime:
    """Subtract `age` from `now` on a clock that skips the nights, which keeps events in order."""
    start_time = datetime.combine(get_malaysia_date(now), _DAYTIME_START, MALAYSIA_TIME_ZONE)
    elapsed_time = min(max(now - start_time, timedelta()), _DAYTIME_DURATION - timedelta(minutes=1))
    daytime_age = _DAYTIME_DURATION * (age / timedelta(days=1))
    day_offset, time_offset = divmod(elapsed_time - daytime_age, _DAYTIME_DURATION)
    return start_time + timedelta(days=day_offset) + time_offset
