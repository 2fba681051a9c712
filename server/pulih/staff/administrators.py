"""Account changes that only the server's operator can make."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.audit.service import record_change
from pulih.auth.accounts import set_password_hash
from pulih.auth.passwords import hash_password
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import User
from pulih.members.service import find_user_by_email


async def create_administrator(
    session: AsyncSession, email: str, password: str, now: datetime
) -> None:
    """Create the account, or promote the staff account that has `email`, and set its password."""
    user = await find_user_by_email(session, email) or User(name=email, email=email)
    if user.is_administrator:
        message = f"email={email} is already an administrator; use `pulih set-password`"
        raise DomainError(ErrorCode.VALIDATION_FAILED, message)
    _check_active(user)
    user.is_administrator = True
    session.add(user)
    await set_password_hash(session, user.id, await hash_password(password))
    _record_command(session, user, AuditAction.ADMINISTRATOR_CREATED, now)


async def remove_administrator(session: AsyncSession, email: str, now: datetime) -> None:
    """Withdraw back-office access. A staff record and its access to the app are unaffected."""
    user = await _get_user(session, email)
    if not user.is_administrator:
        raise DomainError(ErrorCode.VALIDATION_FAILED, f"email={email} is not an administrator")
    user.is_administrator = False
    _record_command(session, user, AuditAction.ADMINISTRATOR_REMOVED, now)


async def set_password(session: AsyncSession, email: str, password: str, now: datetime) -> None:
    user = await _get_user(session, email)
    _check_active(user)
    await set_password_hash(session, user.id, await hash_password(password))
    _record_command(session, user, AuditAction.PASSWORD_SET, now)


async def _get_user(session: AsyncSession, email: str) -> User:
    user = await find_user_by_email(session, email)
    if user is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"no account has email={email}")
    return user


def _check_active(user: User) -> None:
    if not user.is_active:
        message = f"the account with email={user.email} is deactivated"
        raise DomainError(ErrorCode.VALIDATION_FAILED, message)


def _record_command(session: AsyncSession, user: User, action: AuditAction, now: datetime) -> None:
    record_change(
        session, actor_user_id=None, action=action, subject=user.email, subject_id=user.id, now=now
    )
