"""Assembles the background worker."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from datetime import timedelta
from functools import partial

from anyio.from_thread import start_blocking_portal

from pulih.admin.drafts import delete_expired_drafts
from pulih.auth.account_mail import deliver_pending_mail
from pulih.clock import Clock, SystemClock
from pulih.command_support import prepare_service
from pulih.database import (
    SessionFactory,
    create_pooled_engine,
    create_session_factory,
    open_session_factory,
)
from pulih.heartbeat.service import HEARTBEAT_INTERVAL, record_worker_heartbeat
from pulih.imports.uploads import delete_expired_uploads
from pulih.mail.sender import MailSender, create_mail_sender
from pulih.maintenance.cleanup import run_cleanup
from pulih.notifications.push.delivery import deliver_pending_pushes
from pulih.notifications.push.providers import open_push_senders
from pulih.notifications.push.sender import PushSenders
from pulih.settings import Settings
from pulih.storage import DirectoryDocumentStorage, DocumentStorage
from pulih.task_queue import TaskName
from pulih.tasks import PeriodicTask, run_celery_worker

OUTBOX_POLL_INTERVAL = timedelta(seconds=10)
CLEANUP_INTERVAL = timedelta(hours=3)
PUSH_DATABASE_POOL_SIZE = 2

logger = logging.getLogger(__name__)


def run_production_worker() -> None:
    """Deliver pushes and mail, and run the scheduled tasks."""
    settings = prepare_service()
    clock = SystemClock()
    run_worker(
        settings,
        clock=clock,
        storage=DirectoryDocumentStorage(settings.document_directory),
        push_senders=open_push_senders(settings, clock),
        mail_sender=create_mail_sender(settings),
    )


def run_worker(
    settings: Settings,
    *,
    clock: Clock,
    storage: DocumentStorage,
    push_senders: AbstractAsyncContextManager[PushSenders],
    mail_sender: MailSender | None,
) -> None:
    async def deliver_mail(session_factory: SessionFactory) -> None:
        if mail_sender is not None:
            await deliver_pending_mail(session_factory, mail_sender, settings, clock)

    async def record_heartbeat(session_factory: SessionFactory) -> None:
        async with session_factory.begin() as session:
            await record_worker_heartbeat(session, clock.get_current_time())

    async def delete_expired_data(session_factory: SessionFactory) -> None:
        async with session_factory.begin() as session:
            await delete_expired_drafts(session, clock.get_current_time())
            await delete_expired_uploads(session, clock.get_current_time())
        await run_cleanup(session_factory, storage, clock.get_current_time())

    create_task = partial(_create_isolated_task, settings.database_url)
    # Pushes share one long-lived event loop, because Apple asks that connections be reused.
    with (
        start_blocking_portal() as portal,
        portal.wrap_async_context_manager(push_senders) as senders,
        portal.wrap_async_context_manager(_open_pooled_sessions(settings)) as session_factory,
    ):
        deliver_pushes = partial(
            portal.call, deliver_pending_pushes, session_factory, senders, clock
        )
        tasks = [
            PeriodicTask(TaskName.DELIVER_PUSHES.value, OUTBOX_POLL_INTERVAL, deliver_pushes),
            create_task(TaskName.DELIVER_MAIL.value, OUTBOX_POLL_INTERVAL, deliver_mail),
            create_task("pulih.record_heartbeat", HEARTBEAT_INTERVAL, record_heartbeat),
            create_task("pulih.delete_expired_data", CLEANUP_INTERVAL, delete_expired_data),
        ]
        logger.info("Worker started")
        run_celery_worker(settings.celery_broker_url, tasks)


def _create_isolated_task(
    database_url: str,
    name: str,
    interval: timedelta,
    operation: Callable[[SessionFactory], Awaitable[None]],
) -> PeriodicTask:
    """Each run of the task has its own event loop and database connections."""

    async def run_operation() -> None:
        async with open_session_factory(database_url) as session_factory:
            await operation(session_factory)

    return PeriodicTask(name, interval, lambda: asyncio.run(run_operation()))


@asynccontextmanager
async def _open_pooled_sessions(settings: Settings) -> AsyncIterator[SessionFactory]:
    engine = create_pooled_engine(settings.database_url, PUSH_DATABASE_POOL_SIZE)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()
