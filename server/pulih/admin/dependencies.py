"""Resolves the session cookie to an administrator."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlmodel import select

from pulih.admin.cookies import SESSION_COOKIE, read_locale
from pulih.auth.models import SignInSession
from pulih.auth.tokens import TokenAudience, decode_token
from pulih.dependencies import AppSettings, DatabaseSessionFactory, Now
from pulih.enums import Locale
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import User


@dataclass(frozen=True)
class Administrator:
    user_id: UUID
    email: str
    locale: Locale


async def find_current_administrator(
    request: Request, session_factory: DatabaseSessionFactory, settings: AppSettings, now: Now
) -> Administrator | None:
    """Check the cookie, its sign-in session and both of the user's flags on every request."""
    token = request.cookies.get(SESSION_COOKIE, "")
    try:
        payload = decode_token(token, TokenAudience.BACK_OFFICE, settings.secret_key, now)
    except DomainError:
        return None
    statement = (
        select(User)
        .join(SignInSession)
        .where(
            SignInSession.id == payload.session_id,
            User.auth_subject == payload.auth_subject,
            User.is_active,
            User.is_administrator,
        )
    )
    # A separate session releases its connection before an upload's body is read.
    async with session_factory() as session:
        user = (await session.exec(statement)).one_or_none()
    return Administrator(user.id, user.email, read_locale(request)) if user else None


OptionalAdministrator = Annotated[Administrator | None, Depends(find_current_administrator)]


async def get_current_administrator(administrator: OptionalAdministrator) -> Administrator:
    if administrator is None:
        raise DomainError(ErrorCode.INVALID_TOKEN, f"{SESSION_COOKIE} names no current session")
    return administrator


CurrentAdministrator = Annotated[Administrator, Depends(get_current_administrator)]
