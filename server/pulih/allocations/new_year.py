"""Gives every active staff member an allocation and a valid card for a year."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, exists, func, literal, or_, select, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.models import Allocation
from pulih.audit.models import AuditAction
from pulih.audit.service import record_change
from pulih.members.models import Member, User

# Spreadsheets spell one category in several letter cases.
_CATEGORY_KEY = func.lower(Member.staff_category)


@dataclass(frozen=True)
class UnallocatedCategory:
    """A staff category in which `staff_count` active members have no allocation for the year."""

    name: str
    staff_count: int
    suggested_limit_sen: int | None


@dataclass(frozen=True)
class NewYearResult:
    allocation_count: int
    renewed_card_count: int
    is_actor_skipped: bool


async def count_unallocated_staff(session: AsyncSession, year: int) -> int:
    statement = select(func.count()).select_from(Member).join(User).where(_is_unallocated(year))
    return (await session.exec(statement)).one()


async def list_unallocated_categories(
    session: AsyncSession, year: int
) -> list[UnallocatedCategory]:
    most_frequent_limits = await _load_most_frequent_limits(session, year)
    staff_counts = await session.exec(
        select(_CATEGORY_KEY, func.mode().within_group(col(Member.staff_category)), func.count())
        .join_from(Member, User)
        .where(_is_unallocated(year))
        .group_by(_CATEGORY_KEY)
        .order_by(_CATEGORY_KEY)
    )
    return [
        UnallocatedCategory(name, staff_count, most_frequent_limits.get(key))
        for key, name, staff_count in staff_counts
    ]


async def start_year(
    session: AsyncSession,
    year: int,
    limit_sen_by_category: Mapping[str, int],
    actor_user_id: UUID,
    now: datetime,
) -> NewYearResult:
    """Create the missing allocations and renew cards. Existing allocations are not changed."""
    allocation_count = await _insert_allocations(
        session, year, limit_sen_by_category, actor_user_id
    )
    renewal = await session.exec(
        update(Member)
        .where(col(Member.user_id) == User.id, col(User.is_active))
        .where(col(Member.card_valid_year) < year)
        .values(card_valid_year=year)
        .execution_options(synchronize_session=False)
    )
    if allocation_count or renewal.rowcount:
        record_change(
            session,
            actor_user_id=actor_user_id,
            action=AuditAction.YEAR_STARTED,
            subject=str(year),
            after={
                "limit_sen": dict(limit_sen_by_category) or None,
                "allocation_count": allocation_count,
                "renewed_card_count": renewal.rowcount,
            },
            now=now,
        )
    skipped_actor = await session.exec(
        select(Member.id).join(User).where(User.id == actor_user_id, _is_unallocated(year))
    )
    return NewYearResult(allocation_count, renewal.rowcount, skipped_actor.first() is not None)


async def _load_most_frequent_limits(session: AsyncSession, year: int) -> dict[str, int]:
    """Return the most frequent limit by category key.

    It is taken from `year` or the year before, whichever has more of the category's allocations.
    """
    rows = await session.exec(
        select(_CATEGORY_KEY, func.mode().within_group(col(Allocation.limit_sen)))
        .join_from(Member, Allocation)
        .where(col(Allocation.year).between(year - 1, year))
        .group_by(_CATEGORY_KEY, col(Allocation.year))
        .order_by(func.count(), col(Allocation.year))
    )
    return dict(rows.all())


async def _insert_allocations(
    session: AsyncSession, year: int, limit_sen_by_category: Mapping[str, int], actor_user_id: UUID
) -> int:
    if not limit_sen_by_category:
        return 0
    limit_sen = case(
        *((func.lower(name), amount_sen) for name, amount_sen in limit_sen_by_category.items()),
        value=_CATEGORY_KEY,
    )
    # Administrators cannot choose their own limit. It is carried over only if it is unchanged,
    # and is the category's most frequent limit rather than an exception made for one year.
    most_frequent_limits = await _load_most_frequent_limits(session, year)
    is_most_frequent_limit = tuple_(_CATEGORY_KEY, limit_sen).in_(most_frequent_limits.items())
    is_limit_unchanged = exists().where(
        col(Allocation.member_id) == Member.id,
        col(Allocation.year) == year - 1,
        col(Allocation.limit_sen) == limit_sen,
    )
    rows = (
        select(func.gen_random_uuid(), Member.id, literal(year), limit_sen)
        .join(User)
        .where(
            User.is_active,
            limit_sen.is_not(None),
            or_(col(User.id) != actor_user_id, is_limit_unchanged & is_most_frequent_limit),
        )
        # Concurrent calls insert in the same order and therefore cannot deadlock.
        .order_by(col(Member.id))
    )
    result = await session.exec(
        insert(Allocation)
        .from_select(["id", "member_id", "year", "limit_sen"], rows)
        .on_conflict_do_nothing()
        .execution_options(preserve_rowcount=True)
    )
    return result.rowcount


def _is_unallocated(year: int) -> ColumnElement[bool]:
    has_allocation = exists().where(
        col(Allocation.member_id) == Member.id, col(Allocation.year) == year
    )
    return col(User.is_active) & ~has_allocation
