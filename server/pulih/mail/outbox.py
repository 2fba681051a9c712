"""Queues mail in the transaction of the change that causes it."""

from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.database import match_any_id
from pulih.mail.models import MailKind, PendingMail


async def enqueue_mail(
    session: AsyncSession, kind: MailKind, recipient_by_user_id: Mapping[UUID, str], now: datetime
) -> None:
    """Queue one mail per user. An identical mail that is still queued becomes due again."""
    if not recipient_by_user_id:
        return
    schedule = {"created_at": now, "next_attempt_at": now, "attempt_count": 0}
    statement = insert(PendingMail).on_conflict_do_update(
        index_elements=["user_id", "kind", "recipient"], set_=schedule
    )
    rows = [
        {"user_id": user_id, "kind": kind, "recipient": recipient, **schedule}
        for user_id, recipient in recipient_by_user_id.items()
    ]
    await session.exec(statement, params=rows)


async def cancel_mail(
    session: AsyncSession, user_ids: Collection[UUID], kinds: Collection[MailKind]
) -> None:
    await session.exec(
        delete(PendingMail).where(
            match_any_id(col(PendingMail.user_id), user_ids), col(PendingMail.kind).in_(kinds)
        )
    )


async def count_failing_mail(session: AsyncSession) -> int:
    """Return how many queued mails the mail server has failed to accept."""
    return (await session.exec(select(func.count()).where(PendingMail.has_failed))).one()
