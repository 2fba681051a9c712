from datetime import date, datetime
from uuid import uuid4

from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.models import Allocation
from pulih.auth.authentication import AuthenticatedUser
from pulih.clock import get_malaysia_date
from pulih.enums import Locale, Role
from pulih.members.models import Dependant, Member, Relation, User
from pulih.members.service import find_member
from pulih.schemas import ApiModel


class SampleDependant(ApiModel):
    name: str
    relation: Relation
    birth_date: date


class SampleAccount(ApiModel):
    name: str = "Aminah binti Salleh"
    email: str = Field(default_factory=lambda: f"staff-{uuid4().hex[:10]}@example.org")
    member_no: str = Field(default_factory=lambda: f"T{uuid4().hex[:8].upper()}")
    staff_category: str = "Executive"
    roles: list[Role] = Field(default_factory=list)
    limit_sen: int = 100_000
    locale: Locale = Locale.EN
    is_administrator: bool = False
    is_member: bool = True
    dependants: list[SampleDependant] = Field(default_factory=list)


async def create_account(
    session: AsyncSession, account: SampleAccount, password_hash: str | None, now: datetime
) -> User:
    """Create the user and, for a member, the family and this and last year's allocations."""
    user = User(
        name=account.name,
        email=account.email,
        password_hash=password_hash,
        roles=[role for role in Role if role is Role.MEMBER or role in account.roles],
        locale=account.locale,
        is_administrator=account.is_administrator,
    )
    if not account.is_member:
        user.roles = []
    session.add(user)
    await session.flush()
    if account.is_member:
        await _create_member(session, user, account, get_malaysia_date(now).year)
    return user


async def impersonate_user(session: AsyncSession, user: User) -> AuthenticatedUser:
    """Return the caller that the services expect, without a sign-in session."""
    member = await find_member(session, user.id)
    if member is None:
        raise ValueError(f"user_id={user.id} has no member record")
    return AuthenticatedUser(user.id, member.id, uuid4(), frozenset(user.roles))


async def _create_member(
    session: AsyncSession, user: User, account: SampleAccount, current_year: int
) -> None:
    member = Member(
        user_id=user.id,
        member_no=account.member_no,
        staff_category=account.staff_category,
        card_valid_year=current_year,
    )
    session.add(member)
    await session.flush()
    for year in (current_year - 1, current_year):
        session.add(Allocation(member_id=member.id, year=year, limit_sen=account.limit_sen))
    for dependant in account.dependants:
        session.add(Dependant(member_id=member.id, **dependant.model_dump(by_alias=False)))
