from http import HTTPStatus

from fastapi import APIRouter

from pulih.auth.dependencies import CurrentUser
from pulih.claims import actions, drafts, queries
from pulih.claims.documents.files import delete_document_files
from pulih.claims.documents.router import router as documents_router
from pulih.claims.parameters import ClaimId
from pulih.claims.review.router import router as review_router
from pulih.claims.schemas import (
    ClaimActionRequest,
    ClaimPageResponse,
    ClaimResponse,
    CreateClaimRequest,
    UpdateClaimRequest,
)
from pulih.dependencies import DatabaseSession, Now, PageCursor, PageLimit, Storage, Tasks
from pulih.enums import ClaimStatus
from pulih.error_responses import describe_errors
from pulih.errors import ErrorCode
from pulih.limits import DEFAULT_PAGE_SIZE
from pulih.schemas import NonNegativeInt32, Year
from pulih.task_queue import TaskName

_READ_ERRORS = describe_errors(ErrorCode.NOT_FOUND)
_WRITE_ERRORS = describe_errors(ErrorCode.NOT_FOUND, ErrorCode.STALE_VERSION)

claims_router = APIRouter(prefix="/claims", tags=["claims"])


@claims_router.get("", operation_id="listClaims")
async def list_claims(
    session: DatabaseSession,
    user: CurrentUser,
    status: ClaimStatus | None = None,
    year: Year | None = None,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
) -> ClaimPageResponse:
    """The caller's claims, by treatment date and then creation time, newest first."""
    return await queries.list_claims(
        session, user.member_id, status=status, year=year, cursor=cursor, limit=limit
    )


@claims_router.post("", operation_id="createClaim", responses=_READ_ERRORS)
async def create_claim(
    body: CreateClaimRequest, session: DatabaseSession, user: CurrentUser, now: Now
) -> ClaimResponse:
    """Create a draft with the client's `id`. A repeat returns the stored claim."""
    await drafts.create_draft(session, user, body, now)
    response = await queries.get_claim_detail(session, user, body.id)
    await session.commit()
    return response


@claims_router.get("/{claimId}", operation_id="getClaim", responses=_READ_ERRORS)
async def get_claim(
    claim_id: ClaimId, session: DatabaseSession, user: CurrentUser
) -> ClaimResponse:
    """One claim with its documents, its events and the caller's allowed actions."""
    return await queries.get_claim_detail(session, user, claim_id)


@claims_router.put("/{claimId}", operation_id="updateClaim", responses=_WRITE_ERRORS)
async def update_claim(
    claim_id: ClaimId,
    body: UpdateClaimRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: Now,
) -> ClaimResponse:
    """Edit a draft or returned claim. Unchanged fields are accepted with any `version`."""
    await drafts.update_claim(session, user, claim_id, body, now)
    response = await queries.get_claim_detail(session, user, claim_id)
    await session.commit()
    return response


@claims_router.delete(
    "/{claimId}",
    operation_id="deleteClaim",
    status_code=HTTPStatus.NO_CONTENT,
    responses=_WRITE_ERRORS,
)
async def delete_claim(
    claim_id: ClaimId,
    version: NonNegativeInt32,
    session: DatabaseSession,
    user: CurrentUser,
    storage: Storage,
) -> None:
    """Delete a draft and its documents."""
    documents = await drafts.delete_draft(session, user, claim_id, version)
    await session.commit()
    for document in documents:
        await delete_document_files(storage, document)


@claims_router.post("/{claimId}/actions", operation_id="applyClaimAction", responses=_WRITE_ERRORS)
async def apply_claim_action(
    claim_id: ClaimId,
    body: ClaimActionRequest,
    session: DatabaseSession,
    user: CurrentUser,
    tasks: Tasks,
    now: Now,
) -> ClaimResponse:
    """Change the claim's status. A repeat of an applied action returns the current claim."""
    await actions.apply_claim_action(session, user, claim_id, body, now)
    response = await queries.get_claim_detail(session, user, claim_id)
    await session.commit()
    tasks.trigger_task(TaskName.DELIVER_PUSHES)
    return response


router = APIRouter()
router.include_router(claims_router)
router.include_router(documents_router)
router.include_router(review_router)
