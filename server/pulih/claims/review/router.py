from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from pulih.auth.dependencies import CurrentUser
from pulih.claims.enums import ClaimCategory, ReviewStep
from pulih.claims.review import queue
from pulih.claims.review.schemas import ReviewQueueCountsResponse, ReviewQueuePageResponse
from pulih.dependencies import DatabaseSession, PageCursor, PageLimit
from pulih.limits import DEFAULT_PAGE_SIZE

router = APIRouter(prefix="/review-queue", tags=["review"])


@router.get("", operation_id="listReviewQueue")
async def list_review_queue(
    session: DatabaseSession,
    user: CurrentUser,
    review_step: Annotated[ReviewStep | None, Query(alias="reviewStep")] = None,
    category: ClaimCategory | None = None,
    treatment_date_from: Annotated[date | None, Query(alias="treatmentDateFrom")] = None,
    treatment_date_to: Annotated[date | None, Query(alias="treatmentDateTo")] = None,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
) -> ReviewQueuePageResponse:
    """The claims at `reviewStep`, or at every step of the caller, oldest submission first."""
    filters = queue.QueueFilters(review_step, category, treatment_date_from, treatment_date_to)
    return await queue.list_review_queue(session, user, filters, cursor, limit)


@router.get("/counts", operation_id="getReviewQueueCounts")
async def get_review_queue_counts(
    session: DatabaseSession, user: CurrentUser
) -> ReviewQueueCountsResponse:
    """The number of claims that the caller may verify and may approve."""
    return await queue.count_review_queue(session, user)
