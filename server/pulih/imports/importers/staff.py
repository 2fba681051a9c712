from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID, uuid4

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
        self._non_members_by_email: dict[str, User] = {}
        self._activated_user_ids: set[UUID] = set()
        self._categories_by_key: dict[str, str] = {}
        self._member_numbers = DuplicateDetector("member_no", "imports.problems.repeated_member_no")
        self._emails = DuplicateDetector("email", "imports.problems.repeated_email")

    async def load_records(
        self, session: AsyncSession, rows: Sequence[ParsedRow], *, for_update: bool
    ) -> None:
        categories = select(Member.staff_category).distinct().order_by(Member.staff_category)
        self._categories_by_key = {name.lower(): name for name in await session.exec(categories)}
        select_staff = select(User, Member).join(Member)
        select_accounts = select(User, Member).outerjoin(Member)
        if for_update:
            select_staff = select_staff.with_for_update(key_share=True)
            select_accounts = select_accounts.with_for_update(key_share=True, of=User)
        for batch in split_batches(rows):
            for user, member in await session.exec(select_staff.where(match_member_numbers(batch))):
                self._add_account(user, member)
            emails = {row.values["email"] for row in batch}.difference(self._owners_by_email)
            statement = select_accounts.where(col(User.email).in_(emails))
            for user, member in await session.exec(statement):
                self._add_account(user, member)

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

    def _add_account(self, user: User, member: Member | None) -> None:
        if user.password_hash is not None:
            self._activated_user_ids.add(user.id)
        if member is None:
            self._non_members_by_email[user.email] = user
            self._owners_by_email[user.email] = EmailOwner(user.id, user.name)
            return
        record = StaffRecord(
            user_id=user.id,
            member_id=member.id,
            member_no=member.member_no,
            name=user.name,
            email=user.email,
            staff_category=member.staff_category,
            roles=normalize_roles(user.roles),
            card_valid_year=member.card_valid_year,
            locale=user.locale,
            is_active=user.is_active,
        )
        self._records_by_member_no[record.member_no.lower()] = record
        label = format_staff_subject(user.name, member.member_no)
        self._owners_by_email[user.email] = EmailOwner(user.id, label)

    def _normalize_category(self, category: str) -> str:
        """Return `category` in its stored letter case, or else in that of its first row."""
        return self._categories_by_key.setdefault(category.lower(), category)

    def _build_baseline(self, row: ParsedRow) -> StaffRecord:
        """Return a new staff record with the values that absent optional columns leave."""
        user = self._non_members_by_email.get(row.values["email"])
        record = StaffRecord(
            user_id=user.id if user else uuid4(),
            member_id=uuid4(),
            member_no=row.values["member_no"],
            name=row.values["name"],
            email=row.values["email"],
            staff_category=row.values["staff_category"],
            card_valid_year=self._current_year,
        )
        return replace(record, locale=user.locale, is_active=user.is_active) if user else record

    def _check_email(self, baseline: StaffRecord, after: StaffRecord) -> None:
        # Whoever controls an account's email address controls its medical history.
        if after.email != baseline.email and after.user_id in self._activated_user_ids:
            raise RowError("email", FieldError("imports.problems.activated_email"))
        owner = self._owners_by_email.get(after.email)
        if owner is not None and owner.user_id != after.user_id:
            raise RowError("email", FieldError("staff.errors.duplicate_email", name=owner.label))
