"""Throttled password checks.

These functions run their own short transactions: a failed attempt must be recorded although
the request fails, and no pooled connection may be held while a hash is computed.
"""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.passwords import verify_password
from pulih.auth.throttle import Throttle
from pulih.database import SessionFactory
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import User
from pulih.members.service import find_user_by_username

PASSWORD_THROTTLE = Throttle("password", max_attempts=10, window=timedelta(minutes=15))


def get_throttle_subject(user: User | None, username: str) -> str:
    """Return one subject per account, whether `username` is its email or its staff number."""
    return str(user.id) if user else f"unknown:{username.lower()}"


async def verify_credentials(
    session_factory: SessionFactory, username: str, password: str, now: datetime
) -> User:
    """Return the active user, or raise `invalid_credentials` or `rate_limited`."""
    async with session_factory() as session:
        user = await find_user_by_username(session, username)
    # An unknown username is hashed and throttled too, so that it looks like a wrong password.
    subject = get_throttle_subject(user, username)
    password_hash = user.password_hash if user and user.is_active else None
    is_correct = await _attempt_password(session_factory, subject, password, password_hash, now)
    if user is None or not is_correct:
        raise DomainError(ErrorCode.INVALID_CREDENTIALS, "username or password is incorrect")
    return user


async def verify_current_password(
    session_factory: SessionFactory, user: User, password: str, now: datetime
) -> None:
    """Raise `validation_failed` or `rate_limited` unless `password` is the user's."""
    subject = str(user.id)
    if not await _attempt_password(session_factory, subject, password, user.password_hash, now):
        message = "currentPassword is incorrect"
        raise DomainError(ErrorCode.VALIDATION_FAILED, message, {"currentPassword": message})


async def _attempt_password(
    session_factory: SessionFactory,
    subject: str,
    password: str,
    password_hash: str | None,
    now: datetime,
) -> bool:
    async with session_factory() as session:
        await _check_throttle(session, subject, now)
    is_correct = await verify_password(password, password_hash)
    async with session_factory.begin() as session:
        # Parallel guesses all pass the first check; this one withholds their results.
        await _check_throttle(session, subject, now)
        if is_correct:
            await PASSWORD_THROTTLE.reset_attempts(session, subject)
        else:
            await PASSWORD_THROTTLE.record_attempt(session, subject, now)
    return is_correct


async def _check_throttle(session: AsyncSession, subject: str, now: datetime) -> None:
    if await PASSWORD_THROTTLE.is_exhausted(session, subject, now):
        raise DomainError(
            ErrorCode.RATE_LIMITED,
            f"{PASSWORD_THROTTLE.max_attempts} failed password attempts "
            f"within {PASSWORD_THROTTLE.window.total_seconds():.0f} seconds",
        )
