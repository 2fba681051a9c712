from uuid import uuid4

import pytest
from sqlalchemy import make_url

from dev.databases import create_scratch_database, drop_scratch_database
from pulih.migrator import check_database, open_connection
from tests.support.commands import run_command

pytestmark = pytest.mark.usefixtures("command_environment")


@pytest.fixture
def empty_database_url(command_environment, monkeypatch):
    with create_scratch_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        yield database_url


@pytest.fixture
def sql_ascii_database_url(database_url):
    """SQL_ASCII is the default encoding of a cluster that was created without a locale."""
    name = f"pulih_test_{uuid4().hex}"
    with open_connection(database_url) as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT").exec_driver_sql(
            f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'SQL_ASCII' "
            "LOCALE_PROVIDER libc LOCALE 'C'"
        )
    url = make_url(database_url).set(database=name).render_as_string(hide_password=False)
    yield url
    drop_scratch_database(url)


def get_error_line(result):
    assert result.exit_code == 1
    [line] = result.output.splitlines()
    return line


@pytest.mark.parametrize("command", ["migrate", "serve", "worker"])
async def test_weak_secret_stops_command(monkeypatch, command):
    monkeypatch.setenv("SECRET_KEY", "secret")

    result = await run_command(command)

    assert result.exit_code == 1
    assert "SECRET_KEY: must be at least 32 random characters" in result.stderr


@pytest.mark.parametrize("command", ["migrate", "serve", "worker", "check-integrity"])
async def test_unreachable_database_gives_one_message(monkeypatch, command, closed_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://me:hunter2@127.0.0.1:{closed_port}/db")

    line = get_error_line(await run_command(command))

    assert line.startswith("Error: Cannot connect to PostgreSQL")
    assert "hunter2" not in line


async def test_unmigrated_database_gives_one_message(empty_database_url):
    result = await run_command("serve")

    assert get_error_line(result).endswith("Run `pulih migrate`.")


async def test_migrate_can_be_repeated(empty_database_url):
    await run_command("migrate")

    result = await run_command("migrate")

    assert result.exit_code == 0
    check_database(empty_database_url)


async def test_database_without_utf8_gives_one_message(sql_ascii_database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", sql_ascii_database_url)

    result = await run_command("migrate")

    assert "has encoding SQL_ASCII" in get_error_line(result)


async def test_schema_of_newer_version_gives_one_message(empty_database_url):
    with open_connection(empty_database_url) as connection, connection.begin():
        connection.exec_driver_sql("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")

    result = await run_command("migrate")

    assert "which a newer version of Pulih created" in get_error_line(result)


async def test_unusable_document_directory_gives_one_message(tmp_path, monkeypatch):
    file_path = tmp_path / "file"
    file_path.touch()
    monkeypatch.setenv("DOCUMENT_DIRECTORY", str(file_path))

    result = await run_command("serve")

    assert get_error_line(result).startswith(f"Error: DOCUMENT_DIRECTORY={file_path} must be")
