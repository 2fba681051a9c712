from datetime import timedelta

import pytest

from pulih.heartbeat.service import is_worker_running, record_worker_heartbeat


async def test_worker_without_heartbeat_is_not_running(session, now):
    assert not await is_worker_running(session, now)


@pytest.mark.parametrize(("age_seconds", "is_running"), [(0, True), (120, True), (121, False)])
async def test_latest_heartbeat_counts_for_two_minutes(session, now, age_seconds, is_running):
    await record_worker_heartbeat(session, now - timedelta(days=1))

    await record_worker_heartbeat(session, now - timedelta(seconds=age_seconds))

    assert await is_worker_running(session, now) is is_running
