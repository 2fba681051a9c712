import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.throttle import Throttle
from pulih.clock import get_malaysia_date
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import Dependant, Member, User
from pulih.members.service import list_active_dependants, match_member_no
from pulih.members.verification_codes import normalize_verification_code

CARD_THROTTLE = Throttle("card_check", max_attempts=10, window=timedelta(minutes=15))


@dataclass(frozen=True)
class MemberCard:
    name: str
    member_no: str
    staff_category: str
    valid_year: int
    is_expired: bool
    covered_dependants: Sequence[Dependant]


async def check_card(
    session: AsyncSession,
    member_no: str,
    verification_code: str,
    client_address: str,
    now: datetime,
) -> MemberCard | None:
    """Return the card, or None alike for a wrong code, an unknown number and a leaver.

    Failures are counted per client and card, so guesses from elsewhere cannot block a clinic's
    scan. Raises `rate_limited` for a client that has used up its attempts on this card.
    """
    subject = f"{client_address} {member_no.lower()}"
    if await CARD_THROTTLE.is_exhausted(session, subject, now):
        message = f"{CARD_THROTTLE.max_attempts} failed card checks from this client"
        raise DomainError(ErrorCode.RATE_LIMITED, message)
    card = await _find_card(session, member_no, verification_code, now)
    if card is None:
        await CARD_THROTTLE.record_attempt(session, subject, now)
    return card


async def _find_card(
    session: AsyncSession, member_no: str, verification_code: str, now: datetime
) -> MemberCard | None:
    if "\0" in member_no:
        return None
    statement = select(User, Member).join(Member).where(match_member_no(member_no), User.is_active)
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        return None
    user, member = row
    presented_code = normalize_verification_code(verification_code)
    if not secrets.compare_digest(presented_code.encode(), member.card_verification_code.encode()):
        return None
    today = get_malaysia_date(now)
    dependants = await list_active_dependants(session, member.id)
    return MemberCard(
        name=user.name,
        member_no=member.member_no,
        staff_category=member.staff_category,
        valid_year=member.card_valid_year,
        is_expired=member.card_valid_year < today.year,
        covered_dependants=[
            dependant for dependant in dependants if dependant.is_covered_on(today)
        ],
    )
