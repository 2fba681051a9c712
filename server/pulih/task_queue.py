"""Triggers for background tasks.

The work itself is in outbox tables, which the worker also polls. A lost trigger therefore
delays a delivery and never loses it.
"""

import logging
from enum import StrEnum
from queue import SimpleQueue
from threading import Thread
from typing import Protocol

from celery import Celery

logger = logging.getLogger(__name__)

TRIGGER_EXPIRY_SECONDS = 60
REDIS_TIMEOUT_SECONDS = 5.0


class TaskName(StrEnum):
    DELIVER_PUSHES = "pulih.deliver_pushes"
    DELIVER_MAIL = "pulih.deliver_mail"


class TaskQueue(Protocol):
    def trigger_task(self, task_name: TaskName) -> None:
        """Ask the worker to run a task. Call it after commit. It never blocks or raises."""


class CeleryTaskQueue:
    """Publishes from a daemon thread, so a slow broker delays neither requests nor shutdown."""

    def __init__(self, broker_url: str) -> None:
        self._celery = Celery(broker=broker_url, set_as_current=False)
        self._celery.conf.broker_transport_options = build_transport_options(broker_url)
        self._queue: SimpleQueue[TaskName] = SimpleQueue()
        self._queued_names: set[TaskName] = set()
        Thread(target=self._publish_triggers, name="task-publisher", daemon=True).start()

    def trigger_task(self, task_name: TaskName) -> None:
        # One run drains the whole outbox, so a second queued trigger adds nothing.
        if task_name not in self._queued_names:
            self._queued_names.add(task_name)
            self._queue.put(task_name)

    def _publish_triggers(self) -> None:
        while True:
            task_name = self._queue.get()
            self._queued_names.discard(task_name)
            try:
                self._celery.send_task(task_name.value, expires=TRIGGER_EXPIRY_SECONDS, retry=False)
            except Exception as error:  # Each broker transport raises its own exception types.
                logger.warning("Cannot publish task=%s: %s", task_name, type(error).__name__)


def build_transport_options(broker_url: str) -> dict[str, object]:
    if not broker_url.startswith("redis"):
        return {}
    # Triggers need no redelivery. Emulating it writes to Redis while connecting, and Celery leaks
    # the sockets whenever Redis refuses that write.
    return {"ack_emulation": False, "socket_timeout": REDIS_TIMEOUT_SECONDS}
