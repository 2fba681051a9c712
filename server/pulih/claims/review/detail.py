"""The part of the claim detail that only a reviewer receives."""

from collections.abc import Sequence

from sqlmodel import and_, bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.models import Allocation
from pulih.auth.authentication import AuthenticatedUser
from pulih.claims import workflow
from pulih.claims.access import build_actor, can_review_claim
from pulih.claims.models import Claim, ClaimEvent
from pulih.claims.review.duplicates import list_possible_duplicates
from pulih.claims.review.resubmission import describe_resubmission
from pulih.claims.review.schemas import ClaimMemberResponse, ReviewFields
from pulih.members.models import Member, User

_EMPTY_REVIEW_FIELDS = ReviewFields(
    member=None,
    available_sen=None,
    review_restriction=None,
    possible_duplicates=[],
    resubmission=None,
)
# A returned claim can be edited into a year that has no allocation.
_SELECT_OWNER = (
    select(Member, User.name, User.locale, Allocation)
    .select_from(Member)
    .join(User)
    .outerjoin(
        Allocation, and_(Allocation.member_id == Member.id, Allocation.year == bindparam("year"))
    )
    .where(Member.id == bindparam("member_id"))
)


async def get_review_fields(
    session: AsyncSession, user: AuthenticatedUser, claim: Claim, events: Sequence[ClaimEvent]
) -> ReviewFields:
    if not can_review_claim(claim, user):
        return _EMPTY_REVIEW_FIELDS
    params = {"member_id": claim.member_id, "year": claim.year}
    member, name, locale, allocation = (await session.exec(_SELECT_OWNER, params=params)).one()
    return ReviewFields(
        member=ClaimMemberResponse(
            name=name,
            member_no=member.member_no,
            staff_category=member.staff_category,
            locale=locale,
        ),
        available_sen=allocation.available_sen if allocation else None,
        review_restriction=workflow.get_review_restriction(claim.status, build_actor(claim, user)),
        possible_duplicates=await list_possible_duplicates(session, user, claim),
        resubmission=await describe_resubmission(session, events),
    )
