"""Adds and edits dependants. The caller locks the staff record, which serializes name checks."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.errors import DomainError, ErrorCode
from pulih.fields.errors import FieldError
from pulih.fields.inputs import InvalidInputError
from pulih.members.models import Dependant
from pulih.staff.inputs import DependantInput
from pulih.staff.records import Staff, record_staff_change


async def list_dependants(session: AsyncSession, staff: Staff) -> Sequence[Dependant]:
    """Return active dependants, then deactivated ones, each oldest first."""
    statement = (
        select(Dependant)
        .where(Dependant.member_id == staff.member.id)
        .order_by(col(Dependant.is_active).desc(), col(Dependant.birth_date), col(Dependant.name))
    )
    return (await session.exec(statement)).all()


async def get_dependant(session: AsyncSession, staff: Staff, dependant_id: UUID) -> Dependant:
    dependant = await session.get(Dependant, dependant_id)
    if dependant is None or dependant.member_id != staff.member.id:
        message = f"member_id={staff.member.id} has no dependant_id={dependant_id}"
        raise DomainError(ErrorCode.NOT_FOUND, message)
    return dependant


async def save_dependant(
    session: AsyncSession,
    staff: Staff,
    dependant: Dependant | None,
    values: DependantInput,
    actor_user_id: UUID,
    now: datetime,
) -> None:
    """Update `dependant`, or add a new one if it is None."""
    await _check_unique_name(session, staff, dependant, values.name)
    after = values.model_dump()
    record_staff_change(
        session,
        staff,
        AuditAction.DEPENDANT_UPDATED if dependant else AuditAction.DEPENDANT_CREATED,
        actor_user_id,
        now,
        before=dependant.model_dump(include=set(after)) if dependant else None,
        after=after,
        dependant_name=values.name,
    )
    if dependant:
        dependant.sqlmodel_update(after)
    else:
        session.add(Dependant(member_id=staff.member.id, **after))


async def _check_unique_name(
    session: AsyncSession, staff: Staff, dependant: Dependant | None, name: str
) -> None:
    statement = select(Dependant.id).where(
        Dependant.member_id == staff.member.id, func.lower(Dependant.name) == func.lower(name)
    )
    if dependant:
        statement = statement.where(Dependant.id != dependant.id)
    if (await session.exec(statement)).first():
        raise InvalidInputError({"name": FieldError("staff.errors.duplicate_dependant")})
