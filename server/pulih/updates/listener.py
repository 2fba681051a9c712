"""The LISTEN connection of one API process. It is separate from the request pool."""

import asyncio
import logging
from uuid import UUID

import psycopg

from pulih.database import parse_database_url
from pulih.updates.hints import HINT_CHANNEL, Hint
from pulih.updates.hub import UpdateHub

# Database triggers publish a user id here when a sign-in session is deleted, or when the
# user's roles or active flag change. The notifications migration creates them.
ACCESS_CHANNEL = "access_changes"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def run_listener(database_url: str, hub: UpdateHub) -> None:
    """Pass notifications to `hub` until cancelled, reconnecting after a connection error."""
    while True:
        try:
            await _receive_notifications(database_url, hub)
        except psycopg.Error as error:
            logger.warning("LISTEN connection failed, reconnecting: %s", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _receive_notifications(database_url: str, hub: UpdateHub) -> None:
    libpq_url = parse_database_url(database_url).set(drivername="postgresql")
    connection = await psycopg.AsyncConnection.connect(
        libpq_url.render_as_string(hide_password=False),
        autocommit=True,
        application_name="pulih-listener",
    )
    async with connection:
        await connection.execute(f"LISTEN {HINT_CHANNEL}; LISTEN {ACCESS_CHANNEL}")
        hub.handle_listener_connected()
        async for notification in connection.notifies():
            try:
                _dispatch_notification(notification, hub)
            except ValueError:
                # A process of another version can publish during a rolling upgrade.
                logger.warning("Ignored an invalid payload on channel=%s", notification.channel)


def _dispatch_notification(notification: psycopg.Notify, hub: UpdateHub) -> None:
    if notification.channel == ACCESS_CHANNEL:
        hub.dispatch_access_change(UUID(notification.payload))
    else:
        hub.dispatch_hint(Hint.model_validate_json(notification.payload))
