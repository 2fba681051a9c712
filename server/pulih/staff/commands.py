"""`pulih create-admin`, `pulih remove-admin` and `pulih set-password`."""

import sys
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Annotated

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.clock import SystemClock
from pulih.command_support import run_with_session
from pulih.errors import DomainError, ErrorCode
from pulih.fields.errors import FieldError
from pulih.fields.text import parse_email
from pulih.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from pulih.settings import Settings, load_settings
from pulih.staff import administrators


def _parse_email_argument(text: str) -> str:
    try:
        return parse_email(text)
    except FieldError as error:
        raise typer.BadParameter(f"{text!r} is not an email address") from error


EmailArgument = Annotated[
    str, typer.Argument(help="The account's email address.", callback=_parse_email_argument)
]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


def create_administrator(email: EmailArgument, password_stdin: PasswordStdinOption = False) -> None:
    """Create an administrator, or make a staff member one and replace their password."""
    settings = load_settings()
    password = _read_password(password_stdin)
    _run_transaction(
        settings,
        lambda session, now: administrators.create_administrator(session, email, password, now),
    )
    typer.echo(f"{email} can now sign in at {settings.public_url}/admin")


def remove_administrator(email: EmailArgument) -> None:
    """Withdraw an account's access to the back office."""
    _run_transaction(
        load_settings(),
        lambda session, now: administrators.remove_administrator(session, email, now),
    )
    typer.echo(f"{email} is no longer an administrator.")


def set_password(email: EmailArgument, password_stdin: PasswordStdinOption = False) -> None:
    """Set any account's password and revoke its sign-in sessions."""
    settings = load_settings()
    password = _read_password(password_stdin)
    _run_transaction(
        settings, lambda session, now: administrators.set_password(session, email, password, now)
    )
    typer.echo(f"The password of {email} is set, and its sign-in sessions are revoked.")


def _read_password(from_stdin: bool) -> str:
    password: str = (
        sys.stdin.readline().rstrip("\r\n")
        if from_stdin
        else typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    )
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        message = f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        raise DomainError(ErrorCode.VALIDATION_FAILED, message)
    return password


def _run_transaction(
    settings: Settings, operation: Callable[[AsyncSession, datetime], Awaitable[None]]
) -> None:
    async def run_and_commit(session: AsyncSession) -> None:
        await operation(session, SystemClock().get_current_time())
        await session.commit()

    run_with_session(settings, run_and_commit)
