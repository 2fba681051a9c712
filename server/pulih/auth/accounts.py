"""Invitations, password changes and the revocation that they cause.

After committing a call that queues mail, the caller triggers `TaskName.DELIVER_MAIL`.
"""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser, SessionEndedError
from pulih.auth.credentials import PASSWORD_THROTTLE, get_throttle_subject
from pulih.auth.models import PasswordLink, SignInSession, ThrottleCounter
from pulih.auth.password_links import find_link_user
from pulih.auth.throttle import Throttle
from pulih.database import match_any_id
from pulih.mail.models import MailKind
from pulih.mail.outbox import cancel_mail, enqueue_mail
from pulih.members.models import User
from pulih.members.service import find_user_by_username

RESET_MAIL_THROTTLE = Throttle("reset_mail", max_attempts=3, window=timedelta(hours=1))


async def invite_users(session: AsyncSession, user_ids: Collection[UUID], now: datetime) -> int:
    """Queue an invitation for each active user without a password, and return their count."""
    statement = (
        update(User)
        .where(
            match_any_id(col(User.id), user_ids),
            col(User.is_active),
            col(User.password_hash).is_(None),
        )
        .values(invited_at=now)
        .returning(col(User.id), col(User.email))
    )
    recipients = {row.id: row.email for row in await session.exec(statement)}
    await enqueue_mail(session, MailKind.INVITATION, recipients, now)
    return len(recipients)


async def request_password_reset(session: AsyncSession, username: str, now: datetime) -> None:
    """Queue a link for the account, if it exists. The result never reveals whether it does."""
    user = await find_user_by_username(session, username)
    # An unknown username is counted too, so that both cases wait for a write to commit.
    subject = get_throttle_subject(user, username)
    is_allowed = await RESET_MAIL_THROTTLE.record_attempt(session, subject, now)
    if user and user.is_active and is_allowed:
        kind = MailKind.PASSWORD_RESET if user.password_hash else MailKind.INVITATION
        await enqueue_mail(session, kind, {user.id: user.email}, now)


async def set_password_hash(
    session: AsyncSession, user_id: UUID, password_hash: str, *, keep_session_id: UUID | None = None
) -> None:
    """Replace the password, revoke the user's access and reset their sign-in throttle."""
    await session.exec(
        update(User).where(col(User.id) == user_id).values(password_hash=password_hash)
    )
    await revoke_access(session, [user_id], keep_session_id=keep_session_id)
    await PASSWORD_THROTTLE.reset_attempts(session, str(user_id))


async def change_password_hash(
    session: AsyncSession, user: AuthenticatedUser, password_hash: str
) -> None:
    """Replace the caller's password, and end every sign-in session but the caller's."""
    # A reset that committed during hashing has ended the caller's session, and must stand.
    await _lock_user(session, user.user_id)
    if await session.get(SignInSession, user.session_id) is None:
        raise SessionEndedError
    await set_password_hash(session, user.user_id, password_hash, keep_session_id=user.session_id)


async def redeem_password_link(
    session: AsyncSession, token: str, password_hash: str, now: datetime
) -> bool:
    """Set the password of the link's user. Returns False if the link is not valid."""
    user = await find_link_user(session, token, now)
    if user is None:
        return False
    # A concurrent request holds this lock until it has deleted the link.
    await _lock_user(session, user.id)
    if await find_link_user(session, token, now) is None:
        return False
    await set_password_hash(session, user.id, password_hash)
    return True


async def change_email(session: AsyncSession, user: User, new_email: str, now: datetime) -> None:
    """Move the account to `new_email`, revoke its access and notify the old address."""
    old_email = user.email
    user.email = new_email.lower()
    await revoke_access(session, [user.id])
    await enqueue_mail(session, MailKind.EMAIL_CHANGED, {user.id: old_email}, now)


async def revoke_access(
    session: AsyncSession, user_ids: Collection[UUID], *, keep_session_id: UUID | None = None
) -> None:
    """End the users' sign-in sessions, and invalidate their sent and queued password links."""
    # Cancelling first waits for a worker that is creating a link, so that link is deleted too.
    await cancel_mail(session, user_ids, [MailKind.INVITATION, MailKind.PASSWORD_RESET])
    await session.exec(
        delete(PasswordLink).where(match_any_id(col(PasswordLink.user_id), user_ids))
    )
    await session.exec(
        delete(SignInSession).where(
            match_any_id(col(SignInSession.user_id), user_ids),
            col(SignInSession.id).is_distinct_from(keep_session_id),
        )
    )


async def delete_expired_records(session: AsyncSession, now: datetime) -> int:
    """Delete expired sessions, password links and throttle counters, and return their count."""
    row_count = 0
    for model in (SignInSession, PasswordLink, ThrottleCounter):
        result = await session.exec(delete(model).where(col(model.expires_at) <= now))
        row_count += result.rowcount
    return row_count


async def _lock_user(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
