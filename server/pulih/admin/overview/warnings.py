"""Conditions that need an administrator or the server's operator, most urgent first."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.admin.claims.reviewers import HAS_NO_ELIGIBLE_REVIEWER
from pulih.allocations.new_year import count_unallocated_staff
from pulih.claims.models import Claim
from pulih.clock import get_malaysia_date
from pulih.heartbeat.service import is_worker_running
from pulih.mail.outbox import count_failing_mail
from pulih.members.models import Member, User
from pulih.settings import Settings

DECEMBER = 12


@dataclass(frozen=True)
class OverviewWarning:
    """`name` selects the text under `overview.warnings`, which can use `count` and `year`."""

    name: str
    tone: Literal["error", "warning", "neutral"] = "warning"
    url: str | None = None
    count: int | None = None
    year: int | None = None


async def list_warnings(
    session: AsyncSession, settings: Settings, now: datetime
) -> list[OverviewWarning]:
    warnings = []
    if not await is_worker_running(session, now):
        warnings.append(OverviewWarning("worker_stopped", "error"))
    if count := await count_failing_mail(session):
        warnings.append(OverviewWarning("mail_failing", "error", count=count))
    if count := await _count_blocked_claims(session):
        url = "/admin/claims?blocked=true"
        warnings.append(OverviewWarning("blocked_claims", "error", url, count))
    return warnings + await _list_year_warnings(session, now) + _list_channel_warnings(settings)


async def _list_year_warnings(session: AsyncSession, now: datetime) -> list[OverviewWarning]:
    today = get_malaysia_date(now)
    warnings = []
    if count := await count_unallocated_staff(session, today.year):
        url = "/admin/allocations?unallocated=true"
        warnings.append(OverviewWarning("unallocated", url=url, count=count, year=today.year))
    if count := await _count_expired_cards(session, today.year):
        url = f"/admin/allocations/new-year/{today.year}"
        warnings.append(OverviewWarning("expired_cards", url=url, count=count, year=today.year))
    next_year = today.year + 1
    if today.month == DECEMBER and (count := await count_unallocated_staff(session, next_year)):
        url = f"/admin/allocations/new-year/{next_year}"
        warnings.append(OverviewWarning("next_year", url=url, count=count, year=next_year))
    return warnings


def _list_channel_warnings(settings: Settings) -> list[OverviewWarning]:
    warnings = []
    if not settings.is_mail_configured:
        warnings.append(OverviewWarning("no_mail"))
    if not (settings.is_apns_configured or settings.is_fcm_configured):
        warnings.append(OverviewWarning("no_push", "neutral"))
    elif not settings.is_apns_configured:
        warnings.append(OverviewWarning("no_apns", "neutral"))
    elif not settings.is_fcm_configured:
        warnings.append(OverviewWarning("no_fcm", "neutral"))
    return warnings


async def _count_blocked_claims(session: AsyncSession) -> int:
    statement = select(func.count()).select_from(Claim).where(HAS_NO_ELIGIBLE_REVIEWER)
    return (await session.exec(statement)).one()


async def _count_expired_cards(session: AsyncSession, year: int) -> int:
    statement = (
        select(func.count())
        .select_from(Member)
        .join(User)
        .where(User.is_active, Member.card_valid_year < year)
    )
    return (await session.exec(statement)).one()
