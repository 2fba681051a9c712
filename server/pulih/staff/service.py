"""Adds, edits and deactivates staff. Every rule is checked before anything is modified."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.auth.accounts import change_email, revoke_access
from pulih.database import select_advisory_lock
from pulih.fields.errors import FieldError
from pulih.fields.inputs import InvalidInputError, assign_errors_to_field
from pulih.members.models import Member, User
from pulih.members.service import find_member, find_user_by_email, find_user_by_username
from pulih.members.verification_codes import generate_verification_code
from pulih.staff.inputs import StaffInput
from pulih.staff.records import Staff, record_staff_change
from pulih.staff.rules import check_active_change, check_category_change, check_roles_change

_USER_FIELDS = {"name", "email", "locale", "roles"}
_MEMBER_FIELDS = {"member_no", "staff_category", "card_valid_year"}


async def create_staff(
    session: AsyncSession, values: StaffInput, actor_user_id: UUID, now: datetime
) -> Staff:
    """Add a staff member. An administrator's account with the same email gains the record."""
    await _lock_identifiers(session)
    user = await find_user_by_email(session, values.email)
    if user is None or await find_member(session, user.id):
        user = User(name=values.name, email=values.email)
    await _check_input(session, user, values, actor_user_id)

    staff = Staff(user, Member(user_id=user.id, **values.model_dump(include=_MEMBER_FIELDS)))
    _apply_input(staff, values)
    session.add(staff.user)
    await session.flush()
    session.add(staff.member)
    after = _get_audit_values(staff)
    record_staff_change(session, staff, AuditAction.STAFF_CREATED, actor_user_id, now, after=after)
    return staff


async def update_staff(
    session: AsyncSession, staff: Staff, values: StaffInput, actor_user_id: UUID, now: datetime
) -> None:
    """Apply `values`. A changed email revokes the account's access and can queue a mail."""
    await _lock_identifiers(session)
    await _check_input(session, staff.user, values, actor_user_id)
    _check_update(staff, values, actor_user_id)

    before = _get_audit_values(staff)
    if values.email != staff.user.email:
        await _replace_email(session, staff.user, values.email, now)
    _apply_input(staff, values)
    after = _get_audit_values(staff)
    record_staff_change(
        session, staff, AuditAction.STAFF_UPDATED, actor_user_id, now, before=before, after=after
    )


async def set_staff_active(
    session: AsyncSession, staff: Staff, actor_user_id: UUID, now: datetime, *, is_active: bool
) -> None:
    with assign_errors_to_field("is_active"):
        check_active_change(actor_user_id, staff.user.id, is_active)
    before, after = {"is_active": staff.user.is_active}, {"is_active": is_active}
    staff.user.is_active = is_active
    if not is_active:
        await _revoke_access_and_invitation(session, staff.user)
    action = AuditAction.STAFF_REACTIVATED if is_active else AuditAction.STAFF_DEACTIVATED
    record_staff_change(session, staff, action, actor_user_id, now, before=before, after=after)


def reissue_verification_code(
    session: AsyncSession, staff: Staff, actor_user_id: UUID, now: datetime
) -> None:
    staff.member.card_verification_code = generate_verification_code()
    record_staff_change(session, staff, AuditAction.CARD_CODE_REISSUED, actor_user_id, now)


async def _lock_identifiers(session: AsyncSession) -> None:
    """Serialize the uniqueness checks, so that a race ends in a field error."""
    await session.exec(select_advisory_lock("pulih.staff"))


async def _check_input(
    session: AsyncSession, user: User, values: StaffInput, actor_user_id: UUID
) -> None:
    with assign_errors_to_field("roles"):
        check_roles_change(actor_user_id, user.id, user.roles, values.roles)
    owner_by_field = {
        "email": await find_user_by_email(session, values.email),
        "member_no": await find_user_by_username(session, values.member_no),
    }
    errors_by_field = {
        field_name: FieldError(f"staff.errors.duplicate_{field_name}", name=owner.name)
        for field_name, owner in owner_by_field.items()
        if owner is not None and owner.id != user.id
    }
    if errors_by_field:
        raise InvalidInputError(errors_by_field)


def _check_update(staff: Staff, values: StaffInput, actor_user_id: UUID) -> None:
    user = staff.user
    with assign_errors_to_field("staff_category"):
        old_category = staff.member.staff_category
        check_category_change(actor_user_id, user.id, old_category, values.staff_category)
    # With a second administrator's account, the actor could change their own roles and limit.
    if user.is_administrator and user.id != actor_user_id and values.email != user.email:
        raise InvalidInputError({"email": FieldError("staff.errors.administrator_email")})


async def _replace_email(session: AsyncSession, user: User, email: str, now: datetime) -> None:
    if user.password_hash is not None:
        await change_email(session, user, email, now)
        return
    # Before activation the old address is unconfirmed and may be mistyped, so it gets no mail.
    user.email = email
    await _revoke_access_and_invitation(session, user)


async def _revoke_access_and_invitation(session: AsyncSession, user: User) -> None:
    user.invited_at = None
    await revoke_access(session, [user.id])


def _apply_input(staff: Staff, values: StaffInput) -> None:
    staff.user.name = values.name
    staff.user.locale = values.locale
    staff.user.roles = values.roles
    staff.member.sqlmodel_update(values.model_dump(include=_MEMBER_FIELDS))


def _get_audit_values(staff: Staff) -> dict[str, object]:
    user_values = staff.user.model_dump(include=_USER_FIELDS)
    return user_values | staff.member.model_dump(include=_MEMBER_FIELDS)
