"""Resolves an access token to its user."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.models import SignInSession
from pulih.auth.tokens import TokenAudience, decode_token
from pulih.enums import Role
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import Member, User
from pulih.settings import Settings

# Every request runs this statement, so it is built once.
_SELECT_SESSION_USER = (
    select(User.id, Member.id, User.roles)
    .select_from(SignInSession)
    .join(User)
    .outerjoin(Member)
    .where(
        SignInSession.id == bindparam("session_id"),
        SignInSession.expires_at > bindparam("now"),
        User.auth_subject == bindparam("auth_subject"),
        User.is_active,
    )
)


class SessionEndedError(DomainError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, "the token's sign-in session has ended")


@dataclass(frozen=True, slots=True)
class AuthenticatedUser:
    user_id: UUID
    member_id: UUID
    session_id: UUID
    roles: frozenset[Role]


async def authenticate_access_token(
    session: AsyncSession, access_token: str, settings: Settings, now: datetime
) -> AuthenticatedUser:
    """Check the token, its session and the active flag, and load the current roles."""
    payload = decode_token(access_token, TokenAudience.ACCESS, settings.secret_key, now)
    params = {"session_id": payload.session_id, "auth_subject": payload.auth_subject, "now": now}
    row = (await session.exec(_SELECT_SESSION_USER, params=params)).one_or_none()
    if row is None:
        raise SessionEndedError
    user_id, member_id, roles = row
    if member_id is None:
        raise DomainError(ErrorCode.NOT_REGISTERED, f"user_id={user_id} has no member record")
    return AuthenticatedUser(user_id, member_id, payload.session_id, frozenset(roles))
