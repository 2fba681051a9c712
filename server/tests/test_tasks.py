from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import timedelta
from threading import Event
from unittest.mock import Mock

import pytest
from celery.bootsteps import Blueprint

from pulih.tasks import PeriodicTask, ReconnectDelayStep, coalesce_calls, run_schedule
from tests.support.polling import wait_until

TIMEOUT_SECONDS = 30


def test_calls_during_a_run_are_coalesced_into_one_more_run():
    run_started, run_released = Event(), Event()

    def block_until_released():
        run_started.set()
        run_released.wait(TIMEOUT_SECONDS)

    function = Mock(side_effect=block_until_released)
    run_function = coalesce_calls(function)

    with ThreadPoolExecutor(max_workers=3) as executor:
        executor.submit(run_function)
        run_started.wait(TIMEOUT_SECONDS)
        overlapping_calls = [executor.submit(run_function) for _ in range(2)]
        next(as_completed(overlapping_calls, TIMEOUT_SECONDS))
        run_released.set()

    assert function.call_count == 2


async def test_schedule_repeats_a_task_after_it_fails():
    function = Mock(side_effect=ConnectionError)

    with run_schedule([PeriodicTask("task", timedelta(milliseconds=1), function)]):
        assert await wait_until(lambda: function.call_count > 1)


@pytest.mark.parametrize(("method_name", "expected_delay_count"), [("restart", 1), ("stop", 0)])
def test_consumer_is_delayed_only_before_reconnecting(
    monkeypatch, method_name, expected_delay_count
):
    time = Mock()
    monkeypatch.setattr("pulih.tasks.time", time)
    consumer = Mock(blueprint=Blueprint())
    consumer.steps = [ReconnectDelayStep(consumer)]
    consumer.blueprint.start(consumer)

    getattr(consumer.blueprint, method_name)(consumer)

    assert time.sleep.call_count == expected_delay_count
