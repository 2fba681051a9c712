"""The size and age of the two review queues."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.claims.models import Claim
from pulih.claims.workflow import PENDING_STATUSES
from pulih.enums import ClaimStatus

OVERDUE_AGE = timedelta(days=7)


@dataclass(frozen=True)
class QueueSummary:
    """An age is the time since the claim entered `status`."""

    status: ClaimStatus
    claim_count: int = 0
    overdue_count: int = 0
    oldest_age_days: int = 0


async def list_queue_summaries(session: AsyncSession, now: datetime) -> list[QueueSummary]:
    rows = await session.exec(
        select(
            col(Claim.status),
            func.count(),
            func.count().filter(col(Claim.updated_at) < now - OVERDUE_AGE),
            func.min(col(Claim.updated_at)),
        )
        .where(col(Claim.status).in_(PENDING_STATUSES))
        .group_by(col(Claim.status))
    )
    summaries = {
        status: QueueSummary(status, claim_count, overdue_count, (now - oldest_time).days)
        for status, claim_count, overdue_count, oldest_time in rows
    }
    return [summaries.get(status, QueueSummary(status)) for status in PENDING_STATUSES]
