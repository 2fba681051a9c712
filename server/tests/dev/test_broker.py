from sqlalchemy import text

from dev.broker import build_broker_url, prepare_broker
from dev.databases import create_scratch_database
from pulih.migrator import open_connection


def test_prepare_broker_creates_the_queue_before_any_process_uses_it():
    with create_scratch_database() as database_url:
        prepare_broker(build_broker_url(database_url))

        with open_connection(database_url) as connection:
            queue_names = connection.scalars(text("SELECT name FROM kombu_queue")).all()

    assert queue_names == ["celery"]
