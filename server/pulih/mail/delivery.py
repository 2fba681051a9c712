"""Drains the mail outbox. Delivery is at least once, and several workers can run it together."""

import logging
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.clock import Clock
from pulih.database import SessionFactory
from pulih.mail.models import MailKind, PendingMail
from pulih.mail.sender import MailMessage, MailSender, MailServerUnavailableError
from pulih.members.models import User

logger = logging.getLogger(__name__)

INITIAL_RETRY_DELAY = timedelta(minutes=2)
MAX_BACKOFF_EXPONENT = 5
MAX_MAIL_AGE = timedelta(days=3)

MailComposer = Callable[[AsyncSession, PendingMail, datetime], Awaitable[MailMessage]]


async def drain_outbox(
    session_factory: SessionFactory, sender: MailSender, compose_mail: MailComposer, clock: Clock
) -> None:
    """Send each due mail, until none is left or the mail server is unavailable."""
    async with session_factory.begin() as session:
        await _discard_expired_mail(session, clock.get_current_time())
    while True:
        # This commits before the send, so a link in the mail works as soon as the mail arrives.
        async with session_factory.begin() as session:
            now = clock.get_current_time()
            mail = await _lease_next_mail(session, now)
            if mail is None:
                return
            message = await compose_mail(session, mail, now)
        is_this_mail = col(PendingMail.id) == mail.id
        try:
            await sender.send_mail(message)
        except Exception as error:  # Whatever is wrong with one mail must not block the others.
            logger.exception("Cannot send mail_id=%s attempt=%d", mail.id, mail.attempt_count)
            async with session_factory.begin() as session:
                await session.exec(update(PendingMail).where(is_this_mail).values(has_failed=True))
            if isinstance(error, MailServerUnavailableError):
                return
        else:
            async with session_factory.begin() as session:
                await session.exec(delete(PendingMail).where(is_this_mail))


async def _lease_next_mail(session: AsyncSession, now: datetime) -> PendingMail | None:
    """Schedule a due mail's retry in advance, which also hides it from other workers."""
    # Newest first, so that a password reset does not wait behind thousands of invitations.
    statement = (
        select(PendingMail)
        .where(PendingMail.next_attempt_at <= now)
        .order_by(col(PendingMail.created_at).desc())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    mail = (await session.exec(statement)).one_or_none()
    if mail is not None:
        backoff_factor = 2 ** min(mail.attempt_count, MAX_BACKOFF_EXPONENT)
        mail.next_attempt_at = now + INITIAL_RETRY_DELAY * backoff_factor
        mail.attempt_count += 1
    return mail


async def _discard_expired_mail(session: AsyncSession, now: datetime) -> None:
    is_expired = col(PendingMail.created_at) < now - MAX_MAIL_AGE
    # The back office's bulk invitation skips users with an `invited_at`.
    invited_user_ids = select(PendingMail.user_id).where(
        is_expired, PendingMail.kind == MailKind.INVITATION
    )
    await session.exec(
        update(User).where(col(User.id).in_(invited_user_ids)).values(invited_at=None)
    )
    result = await session.exec(delete(PendingMail).where(is_expired))
    if result.rowcount:
        logger.warning("Discarded mail_count=%d older than %s", result.rowcount, MAX_MAIL_AGE)
