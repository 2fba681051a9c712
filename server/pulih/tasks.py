"""Runs periodic tasks on Celery. `pulih.worker` defines what they do."""

import logging
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from threading import Lock, Thread

from celery import Celery, beat, signals

# One thread for a task's current run, and one for the run that waits behind it.
THREADS_PER_TASK = 2


@dataclass(frozen=True)
class PeriodicTask:
    """A task that runs at start-up, after every `interval`, and whenever it is triggered."""

    name: str
    interval: timedelta
    function: Callable[[], object]


def run_celery_worker(broker_url: str, tasks: Sequence[PeriodicTask]) -> None:
    """Run the worker and its scheduler in this process until SIGTERM or SIGINT."""
    celery = _create_celery_app(broker_url, tasks)
    # At INFO, Celery logs three lines for every run of every task.
    logging.getLogger("celery").setLevel(logging.WARNING)

    def start_scheduler(**_: object) -> None:
        # The `--beat` option forks a process, which would outlive a killed worker.
        scheduler = beat.Service(celery, scheduler_cls=beat.Scheduler)
        Thread(target=scheduler.start, name="scheduler", daemon=True).start()
        for task in tasks:
            celery.send_task(task.name)

    signals.worker_ready.connect(start_scheduler)
    worker = celery.Worker(
        pool_cls="threads",
        concurrency=THREADS_PER_TASK * len(tasks),
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    worker.start()
    raise SystemExit(worker.exitcode)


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
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    for task in tasks:
        celery_task = celery.task(name=task.name, shared=False)(coalesce_calls(task.function))
        celery.add_periodic_task(task.interval.total_seconds(), celery_task.s(), name=task.name)
    return celery
