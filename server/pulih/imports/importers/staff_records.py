"""A staff record, and how it is written to the users and members tables."""

from collections.abc import Container, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.accounts import revoke_access
from pulih.enums import Locale, Role
from pulih.imports.bulk import insert_rows, update_rows
from pulih.imports.importers.base import Change
from pulih.members.models import Member, User, generate_auth_subject
from pulih.members.verification_codes import generate_verification_code


@dataclass(frozen=True, kw_only=True)
class StaffRecord:
    user_id: UUID
    member_id: UUID
    member_no: str
    name: str
    email: str
    staff_category: str
    roles: tuple[Role, ...] = (Role.MEMBER,)
    card_valid_year: int
    locale: Locale = Locale.EN
    is_active: bool = True

    def build_user_row(self) -> dict[str, object]:
        return {
            "id": self.user_id,
            "name": self.name,
            "email": self.email,
            "roles": self.roles,
            "locale": self.locale,
            "is_active": self.is_active,
        }

    def build_member_row(self) -> dict[str, object]:
        return {
            "id": self.member_id,
            "user_id": self.user_id,
            "member_no": self.member_no,
            "staff_category": self.staff_category,
            "card_valid_year": self.card_valid_year,
        }


async def write_staff_changes(
    session: AsyncSession, changes: Sequence[Change[StaffRecord]], non_member_emails: Container[str]
) -> None:
    """A new record whose address is in `non_member_emails` already has its user row."""
    new_users, changed_users, new_members, changed_members = [], [], [], []
    for change in changes:
        user_row, member_row = change.after.build_user_row(), change.after.build_member_row()
        if change.before or change.after.email in non_member_emails:
            changed_users.append(user_row)
        else:
            defaults = {"auth_subject": generate_auth_subject(), "push_enabled": True}
            new_users.append({**user_row, **defaults, "is_administrator": False})
        if change.before:
            changed_members.append(member_row)
        else:
            code = generate_verification_code()
            new_members.append({**member_row, "card_verification_code": code})
    await insert_rows(session, User, new_users)
    await update_rows(session, User, changed_users)
    await insert_rows(session, Member, new_members)
    await update_rows(session, Member, changed_members)
    await _revoke_outdated_access(session, changes)


async def _revoke_outdated_access(
    session: AsyncSession, changes: Sequence[Change[StaffRecord]]
) -> None:
    """Sign out leavers and accounts with a replaced address, and withdraw their invitations."""
    updates = [(change.before, change.after) for change in changes if change.before]
    user_ids = [
        new.user_id
        for old, new in updates
        if old.email != new.email or (old.is_active and not new.is_active)
    ]
    if user_ids:
        uninvited_rows = [{"id": user_id, "invited_at": None} for user_id in user_ids]
        await update_rows(session, User, uninvited_rows)
        await revoke_access(session, user_ids)
