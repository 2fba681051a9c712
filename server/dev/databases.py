"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, make_url, text

from dev.settings import load_dev_settings
from pulih.errors import ConfigurationError
from pulih.migrator import open_connection

SCRATCH_DATABASE_PREFIXES = ("pulih_test_", "pulih_benchmark_")


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _open_maintenance_connection(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(statement, {"name": name}) is None:
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'"
            )


def drop_scratch_database(database_url: str) -> None:
    name = _get_database_name(database_url)
    if not name.startswith(SCRATCH_DATABASE_PREFIXES):
        raise ConfigurationError(
            f"database={name} is not dropped, because its name does not start with one of "
            f"{', '.join(SCRATCH_DATABASE_PREFIXES)}."
        )
    with _open_maintenance_connection(database_url) as connection:
        identifier = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")


@contextmanager
def create_scratch_database(prefix: str = "pulih_test_") -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    database_url = _replace_database_name(load_dev_settings().database_url, prefix + uuid4().hex)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_scratch_database(database_url)


@contextmanager
def _open_maintenance_connection(database_url: str) -> Iterator[Connection]:
    with open_connection(_replace_database_name(database_url, "postgres")) as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ConfigurationError("DATABASE_URL must end with a database name, such as /pulih_dev.")
    return name


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)
