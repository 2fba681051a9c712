"""Changes to one member's yearly limit."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import PlainValidator
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from pulih.allocations.models import Allocation
from pulih.audit.models import AuditAction
from pulih.audit.service import format_staff_subject, record_change
from pulih.fields.errors import FieldError
from pulih.fields.inputs import InputModel, assign_errors_to_field
from pulih.fields.numbers import parse_limit_sen
from pulih.fields.text import parse_text
from pulih.members.models import Member, User
from pulih.money import format_amount

MAX_REASON_LENGTH = 500


def _parse_reason(text: str) -> str:
    return parse_text(text, MAX_REASON_LENGTH)


class LimitInput(InputModel):
    limit_sen: Annotated[int, PlainValidator(parse_limit_sen)]
    change_reason: Annotated[str, PlainValidator(_parse_reason)]


def check_limit_change(
    is_own: bool, old_limit_sen: int | None, new_limit_sen: int, committed_sen: int
) -> None:
    """`is_own` marks the acting administrator's limit; `committed_sen` is spent plus pending."""
    if is_own and new_limit_sen != old_limit_sen:
        raise FieldError("allocations.errors.own_limit")
    if new_limit_sen < committed_sen:
        raise FieldError("allocations.errors.below_minimum", minimum=format_amount(committed_sen))


def select_locked_allocation(member_id: UUID, year: int) -> SelectOfScalar[Allocation]:
    return (
        select(Allocation)
        .where(Allocation.member_id == member_id, Allocation.year == year)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


async def set_limit(
    session: AsyncSession,
    user: User,
    member: Member,
    year: int,
    limit: LimitInput,
    actor_user_id: UUID,
    now: datetime,
) -> None:
    """Create or change the allocation. The caller does not commit after InvalidInputError."""
    # Inserting first gives the lock below a row, whichever transaction created it.
    insertion = await session.exec(
        insert(Allocation)
        .values(member_id=member.id, year=year, limit_sen=limit.limit_sen)
        .on_conflict_do_nothing()
        .returning(col(Allocation.id))
    )
    is_new = insertion.first() is not None
    allocation = (await session.exec(select_locked_allocation(member.id, year))).one()
    old_limit_sen = None if is_new else allocation.limit_sen
    if limit.limit_sen == old_limit_sen:
        return

    committed_sen = allocation.spent_sen + allocation.pending_sen
    with assign_errors_to_field("limit_sen"):
        check_limit_change(user.id == actor_user_id, old_limit_sen, limit.limit_sen, committed_sen)
    allocation.limit_sen = limit.limit_sen
    record_change(
        session,
        actor_user_id=actor_user_id,
        action=AuditAction.ALLOCATION_CREATED if is_new else AuditAction.ALLOCATION_UPDATED,
        subject=f"{format_staff_subject(user.name, member.member_no)} · {year}",
        subject_id=user.id,
        before={"limit_sen": old_limit_sen},
        after=limit.model_dump(),
        now=now,
    )
