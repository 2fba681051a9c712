"""Resolves the staff numbers in a file."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, any_, literal
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.service import format_staff_subject
from pulih.fields.errors import FieldError
from pulih.imports.errors import RowError
from pulih.imports.rows import ParsedRow
from pulih.members.models import Member, User


@dataclass(frozen=True, slots=True)
class StaffReference:
    member_id: UUID
    user_id: UUID
    name: str
    subject: str


def match_member_numbers(rows: Sequence[ParsedRow]) -> ColumnElement[bool]:
    """Match the members that `rows` name, in any letter case."""
    member_numbers = [row.values["member_no"].lower() for row in rows]
    return func.lower(Member.member_no) == any_(literal(member_numbers, ARRAY(Text)))


class StaffLookup:
    def __init__(self) -> None:
        self._staff_by_member_no: dict[str, StaffReference] = {}

    async def load_staff(self, session: AsyncSession, rows: Sequence[ParsedRow]) -> list[UUID]:
        """Load the staff that `rows` name, and return their member ids."""
        statement = (
            select(Member.id, Member.member_no, User.id, User.name)
            .join(User)
            .where(match_member_numbers(rows))
        )
        member_ids = []
        for member_id, member_no, user_id, name in await session.exec(statement):
            staff = StaffReference(member_id, user_id, name, format_staff_subject(name, member_no))
            self._staff_by_member_no[member_no.lower()] = staff
            member_ids.append(member_id)
        return member_ids

    def get_staff(self, row: ParsedRow) -> StaffReference:
        staff = self._staff_by_member_no.get(row.values["member_no"].lower())
        if staff is None:
            raise RowError("member_no", FieldError("imports.problems.unknown_member"))
        return staff
