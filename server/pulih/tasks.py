"""Runs tasks on Celery triggers and on a schedule. `pulih.worker` defines what they do."""

import logging
import time
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import timedelta
from threading import Event, Lock

from celery import Celery, bootsteps
from celery.worker.consumer import Consumer

from pulih.task_queue import build_transport_options

# One thread for a task's current run, and one for the run that waits behind it.
THREADS_PER_TASK = 2
RECONNECT_DELAY_SECONDS = 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    """A task that runs at start-up, after every `interval`, and whenever it is triggered."""

    name: str
    interval: timedelta
    function: Callable[[], object]


class ReconnectDelayStep(bootsteps.StartStopStep):
    """Celery waits between refused connections, but not between refused commands."""

    def stop(self, parent: Consumer) -> None:
        is_reconnecting = parent.blueprint.human_state() == "running"
        if is_reconnecting:
            time.sleep(RECONNECT_DELAY_SECONDS)


def run_celery_worker(broker_url: str, tasks: Sequence[PeriodicTask]) -> None:
    """Run `tasks` on their triggers and on their schedule, until SIGTERM or SIGINT."""
    tasks = [replace(task, function=coalesce_calls(task.function)) for task in tasks]
    # At INFO, Celery logs two lines for every trigger.
    logging.getLogger("celery").setLevel(logging.WARNING)
    worker = _create_celery_app(broker_url, tasks).Worker(
        pool_cls="threads",
        concurrency=THREADS_PER_TASK * len(tasks),
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    with run_schedule(tasks):
        worker.start()
    raise SystemExit(worker.exitcode)


@contextmanager
def run_schedule(tasks: Sequence[PeriodicTask]) -> Iterator[None]:
    """Repeat each task in its own thread until the block exits.

    Celery beat is not used because it publishes through the broker, and the schedule exists to
    drain the outboxes when the broker fails.
    """
    stop_event = Event()

    def repeat_task(task: PeriodicTask) -> None:
        while not stop_event.is_set():
            try:
                task.function()
            except Exception:
                logger.exception("Scheduled task=%s failed", task.name)
            stop_event.wait(task.interval.total_seconds())

    with ThreadPoolExecutor(max_workers=len(tasks)) as executor:
        try:
            for task in tasks:
                executor.submit(repeat_task, task)
            yield
        finally:
            stop_event.set()


def coalesce_calls(function: Callable[[], object]) -> Callable[[], None]:
    """Let one call of `function` run and one wait; any further call returns at once.

    The waiting call sees all the work of the dropped ones, and a slow task, such as a large
    mailing, cannot occupy the threads of the others.
    """
    running_lock = Lock()
    waiting_lock = Lock()

    def run_function() -> None:
        if waiting_lock.acquire(blocking=False):
            with running_lock:
                waiting_lock.release()
                function()

    return run_function


def _create_celery_app(broker_url: str, tasks: Sequence[PeriodicTask]) -> Celery:
    celery = Celery("pulih", broker=broker_url)
    celery.conf.update(
        # A full or read-only Redis refuses commands, which by default stops the worker.
        broker_channel_error_retry=True,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options=build_transport_options(broker_url),
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    celery.steps["consumer"].add(ReconnectDelayStep)
    for task in tasks:
        celery.task(name=task.name, shared=False)(task.function)
    return celery
