import asyncio

from sqlalchemy import text

from tests.support.polling import wait_until

COUNT_BLOCKED_CONNECTIONS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def count_blocked_connections(engine):
    """Return how many connections to the test database wait for a lock."""
    async with engine.connect() as connection:
        return await connection.scalar(COUNT_BLOCKED_CONNECTIONS)


async def run_race(session, operation):
    """Start `operation` while `session` is uncommitted, and commit once it waits for a lock."""
    await session.flush()
    task = asyncio.create_task(operation)

    async def is_blocked_or_done():
        return task.done() or await count_blocked_connections(session.bind) > 0

    await wait_until(is_blocked_or_done)
    await session.commit()
    return await task
