"""Lets the back office warn of a stopped worker."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.heartbeat.models import Heartbeat

WORKER_PROCESS_NAME = "worker"
HEARTBEAT_INTERVAL = timedelta(seconds=30)
HEARTBEAT_TIMEOUT = 4 * HEARTBEAT_INTERVAL


async def record_worker_heartbeat(session: AsyncSession, now: datetime) -> None:
    await session.exec(
        insert(Heartbeat)
        .values(process_name=WORKER_PROCESS_NAME, recorded_at=now)
        .on_conflict_do_update(index_elements=["process_name"], set_={"recorded_at": now})
    )


async def is_worker_running(session: AsyncSession, now: datetime) -> bool:
    heartbeat = await session.get(Heartbeat, WORKER_PROCESS_NAME)
    return heartbeat is not None and now - heartbeat.recorded_at <= HEARTBEAT_TIMEOUT
