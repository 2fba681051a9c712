"""A staff member: a user together with their member record."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.audit.service import format_staff_subject, record_change
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import Member, User


@dataclass(frozen=True)
class Staff:
    user: User
    member: Member


async def get_staff(session: AsyncSession, user_id: UUID, *, for_update: bool = False) -> Staff:
    """Load the record. Pass `for_update` before changing it, so that audit values are exact."""
    statement = select(User, Member).join(Member).where(User.id == user_id)
    if for_update:
        statement = statement.with_for_update(key_share=True)
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"no staff member has user_id={user_id}")
    return Staff(*row)


def record_staff_change(
    session: AsyncSession,
    staff: Staff,
    action: AuditAction,
    actor_user_id: UUID,
    now: datetime,
    *,
    before: Mapping[str, object] | None = None,
    after: Mapping[str, object] | None = None,
    dependant_name: str | None = None,
) -> None:
    subject = format_staff_subject(staff.user.name, staff.member.member_no)
    record_change(
        session,
        actor_user_id=actor_user_id,
        action=action,
        subject=f"{subject} · {dependant_name}" if dependant_name else subject,
        subject_id=staff.user.id,
        before=before,
        after=after,
        now=now,
    )
