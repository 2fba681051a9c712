from datetime import datetime, timedelta

import pytest

from dev.sample_data.event_times import compute_event_time
from pulih.clock import MALAYSIA_TIME_ZONE

AGES = [timedelta(hours=hour_count) for hour_count in range(72, 0, -1)]


@pytest.fixture(params=[0, 7, 8, 15, 22, 23])
def now(request):
    return datetime(2026, 6, 15, request.param, tzinfo=MALAYSIA_TIME_ZONE)


def test_events_fall_in_daytime(now):
    event_hours = {compute_event_time(now, age).hour for age in AGES}

    assert event_hours <= set(range(8, 22))


def test_events_keep_their_order_before_now(now):
    times = [*(compute_event_time(now, age) for age in AGES), now]

    assert times == sorted(set(times))


def test_age_in_whole_days_is_calendar_days(now):
    assert compute_event_time(now, timedelta(days=3)).day == 12
