"""The claims that wait for a reviewer's step."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import bindparam, col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser
from pulih.claims import workflow
from pulih.claims.access import build_actor
from pulih.claims.enums import ClaimCategory, ReviewStep
from pulih.claims.models import Claim
from pulih.claims.review.duplicates import HAS_POSSIBLE_DUPLICATE
from pulih.claims.review.schemas import (
    ReviewQueueCountsResponse,
    ReviewQueueItemResponse,
    ReviewQueuePageResponse,
)
from pulih.enums import ClaimStatus, Role
from pulih.errors import DomainError, ErrorCode
from pulih.members.models import Member, User
from pulih.pagination import Cursor, split_page

_ROLE_BY_STEP = {ReviewStep.VERIFY: Role.VERIFIER, ReviewStep.APPROVE: Role.APPROVER}
_STATUS_BY_STEP = {
    ReviewStep.VERIFY: ClaimStatus.SUBMITTED,
    ReviewStep.APPROVE: ClaimStatus.VERIFIED,
}

# The statuses are rendered as literals, so that a prepared statement can use the partial index.
_HAS_QUEUE_STATUS = col(Claim.status).in_(
    bindparam("statuses", expanding=True, literal_execute=True)
)
_QUEUE_ORDER = (col(Claim.submitted_at), col(Claim.id))
_SELECT_QUEUE = (
    select(Claim, User.name, HAS_POSSIBLE_DUPLICATE)
    .select_from(Claim)
    .join(Member)
    .join(User)
    .where(_HAS_QUEUE_STATUS)
    .order_by(*_QUEUE_ORDER)
    .limit(bindparam("row_count"))
)
_COUNT_UNRESTRICTED_CLAIMS = select(
    func.count().filter(col(Claim.status) == ClaimStatus.SUBMITTED),
    func.count().filter(
        col(Claim.status) == ClaimStatus.VERIFIED,
        ~col(Claim.verifier_user_ids).contains(bindparam("user_ids")),
    ),
).where(_HAS_QUEUE_STATUS, Claim.member_id != bindparam("member_id"))


@dataclass(frozen=True)
class QueueFilters:
    review_step: ReviewStep | None
    category: ClaimCategory | None
    treatment_date_from: date | None
    treatment_date_to: date | None


class _QueueCursor(Cursor):
    submitted_at: AwareDatetime
    id: UUID


async def list_review_queue(
    session: AsyncSession,
    user: AuthenticatedUser,
    filters: QueueFilters,
    cursor: str | None,
    limit: int,
) -> ReviewQueuePageResponse:
    statement = _SELECT_QUEUE
    if filters.category is not None:
        statement = statement.where(Claim.category == filters.category)
    if filters.treatment_date_from is not None:
        statement = statement.where(Claim.treatment_date >= filters.treatment_date_from)
    if filters.treatment_date_to is not None:
        statement = statement.where(Claim.treatment_date <= filters.treatment_date_to)
    if cursor is not None:
        key = _QueueCursor.decode(cursor)
        statement = statement.where(tuple_(*_QUEUE_ORDER) > (key.submitted_at, key.id))
    params = {"statuses": _list_queue_statuses(user, filters.review_step), "row_count": limit + 1}
    queue_items = [_build_item(user, *row) for row in await session.exec(statement, params=params)]
    items, next_cursor = split_page(
        queue_items, limit, lambda item: _QueueCursor.model_validate(item, from_attributes=True)
    )
    return ReviewQueuePageResponse(items=list(items), next_cursor=next_cursor)


async def count_review_queue(
    session: AsyncSession, user: AuthenticatedUser
) -> ReviewQueueCountsResponse:
    """Count the waiting claims that separation of duties lets `user` verify or approve."""
    params = {
        "statuses": _list_queue_statuses(user, requested_step=None),
        "user_ids": [user.user_id],
        "member_id": user.member_id,
    }
    result = await session.exec(_COUNT_UNRESTRICTED_CLAIMS, params=params)
    verify_count, approve_count = result.one()
    return ReviewQueueCountsResponse(verify=verify_count, approve=approve_count)


def _list_queue_statuses(
    user: AuthenticatedUser, requested_step: ReviewStep | None
) -> list[ClaimStatus]:
    steps = [requested_step] if requested_step else list(ReviewStep)
    statuses = [_STATUS_BY_STEP[step] for step in steps if _ROLE_BY_STEP[step] in user.roles]
    if not statuses:
        required_roles = " or ".join(_ROLE_BY_STEP[step] for step in steps)
        raise DomainError(ErrorCode.ROLE_REQUIRED, f"the queue requires role={required_roles}")
    return statuses


def _build_item(
    user: AuthenticatedUser, claim: Claim, member_name: str, has_possible_duplicate: bool
) -> ReviewQueueItemResponse:
    actor = build_actor(claim, user)
    return ReviewQueueItemResponse(
        **vars(claim),
        member_name=member_name,
        is_resubmitted=claim.submission_count > 1,
        is_possible_duplicate=has_possible_duplicate and not actor.is_owner,
        review_restriction=workflow.get_review_restriction(claim.status, actor),
    )
