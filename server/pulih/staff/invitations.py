"""Invitations by mail and by a link that the administrator passes on."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import case, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.audit.service import record_change
from pulih.auth.accounts import invite_users, revoke_access
from pulih.auth.password_links import create_password_link
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import Member, User
from pulih.settings import Settings
from pulih.staff.records import Staff, record_staff_change


class AccountStatus(StrEnum):
    ACTIVE = auto()
    INVITED = auto()
    NOT_INVITED = auto()
    DEACTIVATED = auto()


ACCOUNT_STATUS = case(
    (~col(User.is_active), AccountStatus.DEACTIVATED.value),
    (col(User.password_hash).is_not(None), AccountStatus.ACTIVE.value),
    (col(User.invited_at).is_not(None), AccountStatus.INVITED.value),
    else_=AccountStatus.NOT_INVITED.value,
)


async def get_account_status(session: AsyncSession, user_id: UUID) -> AccountStatus:
    statement = select(ACCOUNT_STATUS).where(User.id == user_id)
    return AccountStatus((await session.exec(statement)).one())


async def count_staff_by_status(session: AsyncSession) -> dict[AccountStatus, int]:
    status = ACCOUNT_STATUS.label("status")
    statement = select(status, func.count()).select_from(User).join(Member).group_by(status)
    counts = dict((await session.exec(statement)).all())
    return {account_status: counts.get(account_status, 0) for account_status in AccountStatus}


async def invite_staff(
    session: AsyncSession, staff: Staff, settings: Settings, actor_user_id: UUID, now: datetime
) -> None:
    _check_mail_configured(settings)
    _check_awaiting_activation(staff.user)
    await invite_users(session, [staff.user.id], now)
    after = {"email": staff.user.email}
    record_staff_change(session, staff, AuditAction.STAFF_INVITED, actor_user_id, now, after=after)


async def invite_remaining_staff(
    session: AsyncSession, settings: Settings, actor_user_id: UUID, now: datetime
) -> int:
    """Invite every staff member who was not yet invited, and return their count."""
    _check_mail_configured(settings)
    # A concurrent call waits for these locks and then finds the rows already invited.
    statement = (
        select(User.id)
        .join(Member)
        .where(ACCOUNT_STATUS == AccountStatus.NOT_INVITED)
        .order_by(col(User.id))
        .with_for_update(of=User, key_share=True)
    )
    invitation_count = await invite_users(session, (await session.exec(statement)).all(), now)
    if invitation_count:
        record_change(
            session,
            actor_user_id=actor_user_id,
            action=AuditAction.STAFF_INVITED,
            subject=settings.organisation_name,
            after={"invitation_count": invitation_count},
            now=now,
        )
    return invitation_count


async def create_invitation_link(
    session: AsyncSession, staff: Staff, settings: Settings, actor_user_id: UUID, now: datetime
) -> str:
    """Return a single-use set-password URL, and invalidate every earlier one."""
    _check_awaiting_activation(staff.user)
    await revoke_access(session, [staff.user.id])
    staff.user.invited_at = now
    record_staff_change(session, staff, AuditAction.INVITATION_LINK_CREATED, actor_user_id, now)
    return await create_password_link(session, staff.user.id, settings, now)


def _check_awaiting_activation(user: User) -> None:
    # A link to an activated account would let an administrator read its medical history.
    if user.password_hash is not None or not user.is_active:
        message = f"user_id={user.id} is already activated or is deactivated"
        raise DomainError(ErrorCode.INVALID_TRANSITION, message)


def _check_mail_configured(settings: Settings) -> None:
    if not settings.is_mail_configured:
        raise DomainError(ErrorCode.VALIDATION_FAILED, "MAIL_SERVER is not set")
