from sqlalchemy import text

COUNT_BLOCKED_CONNECTIONS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def count_blocked_connections(engine):
    """Return how many connections to the test database wait for a lock."""
    async with engine.connect() as connection:
        return await connection.scalar(COUNT_BLOCKED_CONNECTIONS)
