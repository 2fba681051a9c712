"""Test doubles for the clock and the task queue."""

from datetime import UTC, datetime, timedelta

# 12:00 on 15 June in Malaysia: the whole 90-day claim window lies in one year.
DEFAULT_TIME = datetime(2026, 6, 15, 4, 0, tzinfo=UTC)
# 00:30 on 1 January 2027 in Malaysia.
NEW_YEAR_IN_MALAYSIA = datetime(2026, 12, 31, 16, 30, tzinfo=UTC)


class FakeClock:
    """Changes only when a test changes it."""

    def __init__(self):
        self._current_time = DEFAULT_TIME

    def get_current_time(self) -> datetime:
        return self._current_time

    def set_time(self, current_time: datetime):
        self._current_time = current_time

    def advance_time(self, duration: timedelta):
        self._current_time += duration


class FakeTaskQueue:
    def __init__(self):
        self.triggered_tasks = []

    def trigger_task(self, task_name):
        self.triggered_tasks.append(task_name)
