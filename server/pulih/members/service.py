from collections.abc import Sequence
from urllib.parse import quote
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.members.models import Dependant, Member, Relation, User


def match_member_no(member_no: str) -> ColumnElement[bool]:
    """Return the case-insensitive condition that the unique index on `member_no` serves."""
    return func.lower(Member.member_no) == func.lower(member_no)


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email.lower()))).one_or_none()


async def find_user_by_username(session: AsyncSession, username: str) -> User | None:
    """Look up an email address or a staff number, in any letter case."""
    if "@" in username:
        return await find_user_by_email(session, username)
    statement = select(User).join(Member).where(match_member_no(username))
    return (await session.exec(statement)).one_or_none()


async def find_member(session: AsyncSession, user_id: UUID) -> Member | None:
    return (await session.exec(select(Member).where(Member.user_id == user_id))).one_or_none()


async def list_active_dependants(session: AsyncSession, member_id: UUID) -> Sequence[Dependant]:
    """Return spouses, then children, each oldest first."""
    statement = (
        select(Dependant)
        .where(Dependant.member_id == member_id, Dependant.is_active)
        .order_by(
            col(Dependant.relation) != Relation.SPOUSE,
            col(Dependant.birth_date),
            col(Dependant.name),
        )
    )
    return (await session.exec(statement)).all()


def build_card_url(public_url: str, member: Member) -> str:
    """Return the address of the card check page, which the card's QR code holds."""
    member_no = quote(member.member_no, safe="")
    return f"{public_url}/cards/{member_no}?verificationCode={member.card_verification_code}"
