"""Starts, refreshes and revokes sign-in sessions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.models import SignInSession
from pulih.auth.tokens import TokenAudience, TokenPayload, decode_token, encode_token
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import User
from pulih.members.service import find_member
from pulih.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


async def create_sign_in_session(
    session: AsyncSession, user: User, lifetime: timedelta, now: datetime
) -> SignInSession:
    """Start a session for a `user` that `verify_credentials` returned."""
    # The share lock orders this insert against a concurrent password change or deactivation,
    # which would otherwise miss the new session when it revokes the others.
    statement = (
        select(User.id)
        .where(User.id == user.id, User.password_hash == user.password_hash, User.is_active)
        .with_for_update(read=True)
    )
    if (await session.exec(statement)).one_or_none() is None:
        raise DomainError(ErrorCode.INVALID_CREDENTIALS, "the account changed during sign-in")
    sign_in_session = SignInSession(user_id=user.id, created_at=now, expires_at=now + lifetime)
    session.add(sign_in_session)
    return sign_in_session


async def start_app_session(
    session: AsyncSession, user: User, settings: Settings, now: datetime
) -> TokenPair:
    """Sign `user` in to the phone app, or raise `not_registered`."""
    if await find_member(session, user.id) is None:
        raise DomainError(ErrorCode.NOT_REGISTERED, f"user_id={user.id} has no member record")
    sign_in_session = await create_sign_in_session(session, user, REFRESH_TOKEN_LIFETIME, now)
    return issue_token_pair(user.auth_subject, sign_in_session, settings, now)


async def rotate_refresh_token(
    session: AsyncSession, refresh_token: str, settings: Settings, now: datetime
) -> TokenPair | None:
    """Exchange `refresh_token` for its successor. Returns None if the session has ended.

    The previous token stays valid until its successor is used, so a lost response signs nobody
    out. An older token proves that a copy exists and revokes the session, so the caller commits
    for None too.
    """
    payload = decode_token(refresh_token, TokenAudience.REFRESH, settings.secret_key, now)
    statement = (
        select(SignInSession)
        .join(User)
        .where(
            SignInSession.id == payload.session_id,
            User.auth_subject == payload.auth_subject,
            User.is_active,
        )
        .with_for_update(of=SignInSession)
    )
    sign_in_session = (await session.exec(statement)).one_or_none()
    if sign_in_session is None:
        return None
    if payload.refresh_generation < sign_in_session.refresh_generation - 1:
        await revoke_session(session, sign_in_session.id)
        return None
    sign_in_session.refresh_generation = payload.refresh_generation + 1
    sign_in_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    return issue_token_pair(payload.auth_subject, sign_in_session, settings, now)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(SignInSession).where(col(SignInSession.id) == session_id))


async def revoke_refresh_token(
    session: AsyncSession, refresh_token: str, settings: Settings, now: datetime
) -> None:
    """End the token's session. As in RFC 7009, an invalid token is not an error."""
    try:
        payload = decode_token(refresh_token, TokenAudience.REFRESH, settings.secret_key, now)
    except DomainError:
        return
    await revoke_session(session, payload.session_id)


def issue_token_pair(
    auth_subject: str, sign_in_session: SignInSession, settings: Settings, now: datetime
) -> TokenPair:
    def issue_token(audience: TokenAudience, lifetime: timedelta) -> str:
        payload = TokenPayload(
            audience=audience,
            auth_subject=auth_subject,
            session_id=sign_in_session.id,
            refresh_generation=sign_in_session.refresh_generation,
            expires_at=now + lifetime,
        )
        return encode_token(payload, settings.secret_key)

    return TokenPair(
        access_token=issue_token(TokenAudience.ACCESS, ACCESS_TOKEN_LIFETIME),
        refresh_token=issue_token(TokenAudience.REFRESH, REFRESH_TOKEN_LIFETIME),
    )
