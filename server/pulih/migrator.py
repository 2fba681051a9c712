"""Runs the Alembic migrations and checks that a database is ready for use."""

from collections.abc import Iterator
from contextlib import contextmanager
from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, MetaData, NullPool, create_engine, func, select
from sqlalchemy.exc import DBAPIError
from sqlmodel import SQLModel

from pulih.database import parse_database_url, select_advisory_lock
from pulih.errors import ConfigurationError

_PACKAGE_DIRECTORY = Path(__file__).parent


def load_metadata() -> MetaData:
    """Import every `models.py` of the package and return the tables that they define."""
    for path in sorted(_PACKAGE_DIRECTORY.rglob("models.py")):
        import_module(".".join(path.relative_to(_PACKAGE_DIRECTORY.parent).with_suffix("").parts))
    return SQLModel.metadata


def create_alembic_config(connection: Connection | None = None) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "pulih:migrations")
    return config


def list_revisions() -> list[str]:
    """Return the ids of the packaged migrations, newest first."""
    scripts = ScriptDirectory.from_config(create_alembic_config())
    return [script.revision for script in scripts.walk_revisions()]


@contextmanager
def open_connection(database_url: str) -> Iterator[Connection]:
    """Yield a synchronous connection, or raise a ConfigurationError that gives the reason."""
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    try:
        connection = engine.connect()
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        raise ConfigurationError(
            f"Cannot connect to PostgreSQL ({reason}). "
            "Check that it is running and that DATABASE_URL is correct."
        ) from error
    with connection:
        yield connection


def upgrade_database(database_url: str) -> None:
    """Apply every pending migration in one transaction."""
    with open_connection(database_url) as connection, connection.begin():
        # Hosts that deploy at the same time migrate one after the other.
        connection.execute(select_advisory_lock("pulih.migrate"))
        _check_encoding(connection)
        _get_known_revision(connection)
        command.upgrade(create_alembic_config(connection), "head")


def check_database(database_url: str) -> None:
    """Raise ConfigurationError unless the database is reachable and fully migrated."""
    with open_connection(database_url) as connection:
        revision = _get_known_revision(connection)
    expected_revision = list_revisions()[0]
    if revision != expected_revision:
        raise ConfigurationError(
            f"The database schema is at revision {revision or 'none'}, and this version requires "
            f"{expected_revision}. Run `pulih migrate`."
        )


def _check_encoding(connection: Connection) -> None:
    encoding = connection.scalar(select(func.current_setting("server_encoding")))
    if encoding != "UTF8":
        raise ConfigurationError(
            f"The database has encoding {encoding}, and Pulih requires UTF8. "
            "Create it with `createdb --encoding UTF8 --template template0`."
        )


def _get_known_revision(connection: Connection) -> str | None:
    revision = MigrationContext.configure(connection).get_current_revision()
    if revision is not None and revision not in list_revisions():
        raise ConfigurationError(
            f"The database schema is at revision {revision}, which a newer version of Pulih "
            "created. Install that version, or restore a backup."
        )
    return revision
