from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.models import SignInSession
from pulih.database import select_advisory_lock
from pulih.errors import DomainError, ErrorCode
from pulih.notifications.models import PushPlatform, PushToken


async def register_push_token(
    session: AsyncSession, session_id: UUID, token: str, platform: PushPlatform
) -> None:
    """Make `token` the session's only token, and the session the token's only owner."""
    # The two locks serialize this call with another registration of `token`, and with sign-out.
    await session.exec(select_advisory_lock(token))
    if await session.get(SignInSession, session_id, with_for_update=True) is None:
        raise DomainError(ErrorCode.INVALID_TOKEN, f"session_id={session_id} has ended")
    # The cascade drops the unsent pushes of whoever used the device before.
    await session.exec(
        delete(PushToken).where(
            col(PushToken.token) == token, col(PushToken.session_id) != session_id
        )
    )
    values = {"token": token, "platform": platform}
    await session.exec(
        insert(PushToken)
        .values(session_id=session_id, **values)
        .on_conflict_do_update(index_elements=["session_id"], set_=values)
    )


async def delete_push_token(session: AsyncSession, token: str) -> None:
    await session.exec(delete(PushToken).where(col(PushToken.token) == token))
