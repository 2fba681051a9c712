"""Single-use links to the set-password page. Only a hash of each token is stored."""

import secrets
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.models import PasswordLink
from pulih.members.models import User
from pulih.settings import Settings

SET_PASSWORD_PATH = "/set-password"
INVITATION_LINK_LIFETIME = timedelta(days=7)
RESET_LINK_LIFETIME = timedelta(minutes=60)


async def create_password_link(
    session: AsyncSession,
    user_id: UUID,
    settings: Settings,
    now: datetime,
    lifetime: timedelta = INVITATION_LINK_LIFETIME,
) -> str:
    """Return the URL of a new link. It cannot be retrieved later."""
    token = secrets.token_urlsafe(32)
    session.add(
        PasswordLink(token_hash=_hash_token(token), user_id=user_id, expires_at=now + lifetime)
    )
    return f"{settings.public_url}{SET_PASSWORD_PATH}?token={token}"


async def find_link_user(session: AsyncSession, token: str, now: datetime) -> User | None:
    """Return the active user whose unused, unexpired link holds `token`."""
    statement = (
        select(User)
        .join(PasswordLink)
        .where(
            PasswordLink.token_hash == _hash_token(token),
            PasswordLink.expires_at > now,
            User.is_active,
        )
    )
    return (await session.exec(statement)).one_or_none()


def _hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
