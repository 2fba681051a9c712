"""What every command-line command shares."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from functools import wraps
from typing import NoReturn, TypeVar

import typer
from sqlalchemy.exc import DBAPIError
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.database import open_session_factory
from pulih.errors import ConfigurationError, DomainError
from pulih.logs import configure_logging
from pulih.migrator import check_database
from pulih.settings import Settings, load_settings
from pulih.storage import prepare_document_directory

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")


def create_cli(help_text: str, commands: dict[str, Callable[..., None]]) -> typer.Typer:
    """Build a CLI that reports an expected failure as one message and exit status 1."""
    cli = typer.Typer(
        help=help_text, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
    )
    for name, command in commands.items():
        cli.command(name)(_report_errors(command))
    return cli


def prepare_service() -> Settings:
    """Check what the API and the worker depend on, then start logging."""
    settings = load_settings()
    check_database(settings.database_url)
    prepare_document_directory(settings.document_directory)
    configure_logging()
    for channel in settings.unconfigured_channels:
        logger.warning("channel=%s is not configured and delivers nothing", channel)
    return settings


def run_with_session(
    settings: Settings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    """Check the database, then run `operation`. Whatever it does not commit is rolled back."""

    async def run_operation() -> ResultT:
        async with (
            open_session_factory(settings.database_url) as session_factory,
            session_factory() as session,
        ):
            return await operation(session)

    check_database(settings.database_url)
    return asyncio.run(run_operation())


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def _report_errors(command: Callable[..., None]) -> Callable[..., None]:
    @wraps(command)
    def run_command(**arguments: object) -> None:
        try:
            command(**arguments)
        except (ConfigurationError, DomainError) as error:
            exit_with_error(str(error))
        except DBAPIError as error:
            # The lines after the first quote the statement and the row.
            reason = str(error.orig).partition("\n")[0]
            exit_with_error(f"A PostgreSQL statement failed: {reason}")

    return run_command
