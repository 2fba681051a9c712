"""Celery's SQLAlchemy transport, a broker that needs no service but PostgreSQL."""

from celery import Celery

from pulih.database import parse_database_url


def build_broker_url(database_url: str) -> str:
    return f"sqla+{parse_database_url(database_url).render_as_string(hide_password=False)}"


def prepare_broker(broker_url: str) -> None:
    """Create the task queue, or empty it. Call it before the API and the worker start.

    The transport creates its tables and the queue's row on first use, without a database lock, so
    the second of two concurrent processes fails with IntegrityError. It also keeps every consumed
    message until the queue is purged.
    """
    with (
        Celery(set_as_current=False) as celery,
        celery.connection_for_write(broker_url) as connection,
    ):
        celery.control.purge(connection)
