from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, Select
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.audit.service import format_staff_subject
from pulih.fields.errors import FieldError
from pulih.imports.errors import RowError, assign_errors_to_column
from pulih.imports.formats.staff import STAFF_COLUMNS, normalize_roles
from pulih.imports.importers.base import Change, DuplicateDetector, Importer
from pulih.imports.importers.staff_lookup import match_member_numbers
from pulih.imports.importers.staff_records import StaffRecord, write_staff_changes
from pulih.imports.progress import split_batches
from pulih.imports.rows import ParsedRow
from pulih.members.models import Member, User
from pulih.staff.rules import check_active_change, check_category_change, check_roles_change

# The member columns are NULL for an account without a staff record.
_SELECT_ACCOUNTS: Select[*tuple[Any, ...]] = Select(
    col(User.id).label("user_id"),
    col(User.name),
    col(User.email),
    col(User.roles),
    col(User.locale),
    col(User.is_active),
    col(User.password_hash).is_not(None).label("is_activated"),
    col(Member.id).label("member_id"),
    col(Member.member_no),
    col(Member.staff_category),
    col(Member.card_valid_year),
)
_AccountRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True, slots=True)
class EmailOwner:
    user_id: UUID
    label: str


class StaffImporter(Importer[StaffRecord]):
    created_action = AuditAction.STAFF_CREATED
    updated_action = AuditAction.STAFF_UPDATED

    def __init__(self, actor_user_id: UUID | None, current_year: int) -> None:
        super().__init__(STAFF_COLUMNS)
        self._actor_user_id = actor_user_id
        self._current_year = current_year
        self._records_by_member_no: dict[str, StaffRecord] = {}
        self._owners_by_email: dict[str, EmailOwner] = {}
        # Accounts without a staff record, such as an administrator's. A row can give them one.
        self._non_members_by_email: dict[str, _AccountRow] = {}
        self._activated_user_ids: set[UUID] = set()
        self._categories_by_key: dict[str, str] = {}
        self._member_numbers = DuplicateDetector("member_no", "imports.problems.repeated_member_no")
        self._emails = DuplicateDetector("email", "imports.problems.repeated_email")

    async def load_records(
        self, session: AsyncSession, rows: Sequence[ParsedRow], *, for_update: bool
    ) -> None:
        categories = select(Member.staff_category).distinct().order_by(Member.staff_category)
        self._categories_by_key = {name.lower(): name for name in await session.exec(categories)}
        select_staff = _SELECT_ACCOUNTS.join_from(User, Member)
        select_accounts = _SELECT_ACCOUNTS.outerjoin_from(User, Member)
        if for_update:
            select_staff = select_staff.with_for_update(key_share=True)
            select_accounts = select_accounts.with_for_update(key_share=True, of=User)
        connection = await session.connection()
        for batch in split_batches(rows):
            for account in await connection.execute(
                select_staff.where(match_member_numbers(batch))
            ):
                self._add_account(account)
            emails = {row.values["email"] for row in batch}.difference(self._owners_by_email)
            if not emails:
                continue
            statement = select_accounts.where(col(User.email).in_(emails))
            for account in await connection.execute(statement):
                self._add_account(account)

    def plan_row(self, row: ParsedRow) -> Change[StaffRecord]:
        member_no_key = row.values["member_no"].lower()
        self._member_numbers.register_key(member_no_key, row)
        self._emails.register_key(row.values["email"], row)
        before = self._records_by_member_no.get(member_no_key)
        baseline = before or self._build_baseline(row)
        # The key matches in any letter case, and keeps the case that is printed on the card.
        values = {name: value for name, value in row.values.items() if name != "member_no"}
        values["staff_category"] = self._normalize_category(values["staff_category"])
        after = replace(baseline, **values)

        self._check_email(baseline, after)
        with assign_errors_to_column("roles"):
            check_roles_change(self._actor_user_id, after.user_id, baseline.roles, after.roles)
        with assign_errors_to_column("staff_category"):
            check_category_change(
                self._actor_user_id, after.user_id, baseline.staff_category, after.staff_category
            )
        with assign_errors_to_column("is_active"):
            check_active_change(self._actor_user_id, after.user_id, after.is_active)
        subject = format_staff_subject(after.name, after.member_no)
        return Change(before, after, subject, after.user_id)

    async def write_changes(
        self, session: AsyncSession, changes: Sequence[Change[StaffRecord]]
    ) -> None:
        await write_staff_changes(session, changes, self._non_members_by_email)

    def _add_account(self, account: _AccountRow) -> None:
        if account.is_activated:
            self._activated_user_ids.add(account.user_id)
        if account.member_id is None:
            self._non_members_by_email[account.email] = account
            self._owners_by_email[account.email] = EmailOwner(account.user_id, account.name)
            return
        record = StaffRecord(
            user_id=account.user_id,
            member_id=account.member_id,
            member_no=account.member_no,
            name=account.name,
            email=account.email,
            staff_category=account.staff_category,
            roles=normalize_roles(account.roles),
            card_valid_year=account.card_valid_year,
            locale=account.locale,
            is_active=account.is_active,
        )
        self._records_by_member_no[record.member_no.lower()] = record
        label = format_staff_subject(account.name, account.member_no)
        self._owners_by_email[account.email] = EmailOwner(account.user_id, label)

    def _normalize_category(self, category: str) -> str:
        """Return `category` in its stored letter case, or else in that of its first row."""
        return self._categories_by_key.setdefault(category.lower(), category)

    def _build_baseline(self, row: ParsedRow) -> StaffRecord:
        """Return a new staff record with the values that absent optional columns leave."""
        account = self._non_members_by_email.get(row.values["email"])
        record = StaffRecord(
            user_id=account.user_id if account else uuid4(),
            member_id=uuid4(),
            member_no=row.values["member_no"],
            name=row.values["name"],
            email=row.values["email"],
            staff_category=row.values["staff_category"],
            card_valid_year=self._current_year,
        )
        if account is None:
            return record
        return replace(record, locale=account.locale, is_active=account.is_active)

    def _check_email(self, baseline: StaffRecord, after: StaffRecord) -> None:
        # Whoever controls an account's email address controls its medical history.
        if after.email != baseline.email and after.user_id in self._activated_user_ids:
            raise RowError("email", FieldError("imports.problems.activated_email"))
        owner = self._owners_by_email.get(after.email)
        if owner is not None and owner.user_id != after.user_id:
            raise RowError("email", FieldError("staff.errors.duplicate_email", name=owner.label))
