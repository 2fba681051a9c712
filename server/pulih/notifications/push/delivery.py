"""Drains the push outbox."""

import asyncio
import logging
from collections import Counter

from pulih.clock import Clock
from pulih.database import SessionFactory
from pulih.notifications.models import PushPlatform
from pulih.notifications.push.outbox import (
    LEASE_DURATION,
    LeasedPush,
    delete_undeliverable_pushes,
    fan_out_notifications,
    lease_due_pushes,
    record_push_result,
)
from pulih.notifications.push.sender import PushResult, PushSender, PushSenders, PushStatus

# Each provider has its own limit, so that an outage of one does not delay the other.
MAX_CONCURRENT_PUSH_COUNT = 50
POLL_INTERVAL_SECONDS = 0.2
# An attempt ends well before its lease does, so two workers never send it at the same time.
SEND_TIMEOUT_SECONDS = LEASE_DURATION.total_seconds() / 2

logger = logging.getLogger(__name__)


async def deliver_pending_pushes(
    session_factory: SessionFactory, senders: PushSenders, clock: Clock
) -> None:
    """Send every due push, including those that become due meanwhile.

    Each push is its own task, and the outbox is polled while any is in progress, so a slow or
    failing device delays no other. No transaction stays open during a request.
    """

    async def deliver_push(push: LeasedPush) -> None:
        result = await _attempt_push(senders[push.platform], push)
        _log_result(push, result)
        async with session_factory.begin() as session:
            await record_push_result(session, push, result, clock.get_current_time())

    async with session_factory.begin() as session:
        await delete_undeliverable_pushes(session, clock.get_current_time())

    active_tasks: dict[asyncio.Task[None], PushPlatform] = {}
    async with asyncio.TaskGroup() as task_group:
        while True:
            now = clock.get_current_time()
            active_counts = Counter(active_tasks.values())
            pushes: list[LeasedPush] = []
            async with session_factory.begin() as session:
                batch_size = await fan_out_notifications(session, list(senders), now)
                for platform in senders:
                    free_slot_count = MAX_CONCURRENT_PUSH_COUNT - active_counts[platform]
                    pushes += await lease_due_pushes(session, platform, free_slot_count, now)
            for push in pushes:
                active_tasks[task_group.create_task(deliver_push(push))] = push.platform
            if active_tasks:
                done_tasks, _ = await asyncio.wait(active_tasks, timeout=POLL_INTERVAL_SECONDS)
                for task in done_tasks:
                    del active_tasks[task]
            elif batch_size == 0:
                return


async def _attempt_push(sender: PushSender, push: LeasedPush) -> PushResult:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            return await sender.send_push(push.device_token, push.message)
    except Exception as error:  # A network error or a malformed response affects one push only.
        # The exception's message is omitted because it can contain the device token.
        return PushResult(PushStatus.RETRYABLE_ERROR, type(error).__name__)


def _log_result(push: LeasedPush, result: PushResult) -> None:
    if result.status != PushStatus.SENT:
        logger.warning(
            "Push failed: platform=%s attempt_count=%d status=%s reason=%s",
            push.platform,
            push.attempt_count,
            result.status,
            result.reason,
        )
