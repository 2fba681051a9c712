"""Applies a workflow action: the status, balance, event and notifications change together.

Locks are taken in one order, which rules out a deadlock: claim, allocation, reference counter.
"""

from datetime import datetime
from uuid import UUID

from sqlmodel import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.balance import release_allocation
from pulih.auth.authentication import AuthenticatedUser
from pulih.claims import workflow
from pulih.claims.access import build_actor, is_claim_owner, lock_claim
from pulih.claims.enums import ClaimAction
from pulih.claims.models import Claim, ClaimEvent
from pulih.claims.review.duplicates import delete_fingerprints
from pulih.claims.schemas import ClaimActionRequest
from pulih.claims.submission import prepare_submission
from pulih.enums import ClaimStatus
from pulih.members.models import Member
from pulih.notifications.service import ClaimTransition, notify_claim_transition

_SELECT_MEMBER_USER_ID = select(Member.user_id).where(Member.id == bindparam("member_id"))


async def apply_claim_action(
    session: AsyncSession,
    user: AuthenticatedUser,
    claim_id: UUID,
    request: ClaimActionRequest,
    now: datetime,
) -> Claim:
    """Check read access, replay, version, permission and business rules, in that order."""
    claim = await lock_claim(session, user, claim_id)
    approved_sen = workflow.resolve_approved_amount(
        request.action, claim.claimed_sen, request.approved_sen
    )
    if await _is_replay(session, user, claim, request, approved_sen):
        return claim
    workflow.check_version(request.version, claim.version)
    transition = workflow.resolve_transition(claim.status, request.action, build_actor(claim, user))
    workflow.check_comment(request.action, request.comment)
    workflow.check_approved_amount(claim.claimed_sen, approved_sen)

    event = ClaimEvent(
        claim_id=claim.id,
        claim_version=claim.version,
        action=transition.action,
        from_status=transition.from_status,
        to_status=transition.to_status,
        actor_user_id=user.user_id,
        actor_role=transition.role,
        comment=request.comment,
        at=now,
    )
    await _apply_event(session, claim, event, approved_sen)
    await _notify_users(session, user, claim, event)
    return claim


async def _is_replay(
    session: AsyncSession,
    user: AuthenticatedUser,
    claim: Claim,
    request: ClaimActionRequest,
    approved_sen: int | None,
) -> bool:
    if request.version >= claim.version or approved_sen not in (None, claim.approved_sen):
        return False
    statement = select(ClaimEvent.id).where(
        ClaimEvent.claim_id == claim.id,
        ClaimEvent.claim_version == request.version,
        ClaimEvent.actor_user_id == user.user_id,
        ClaimEvent.action == request.action,
        ClaimEvent.comment == request.comment,
    )
    return (await session.exec(statement)).one_or_none() is not None


async def _apply_event(
    session: AsyncSession, claim: Claim, event: ClaimEvent, approved_sen: int | None
) -> None:
    if event.action is ClaimAction.SUBMIT:
        snapshot = await prepare_submission(session, claim, event.at)
        event.snapshot = snapshot.model_dump(mode="json")
    if event.action is ClaimAction.VERIFY and event.actor_user_id not in claim.verifier_user_ids:
        claim.verifier_user_ids = [*claim.verifier_user_ids, event.actor_user_id]
    if event.to_status not in workflow.PENDING_STATUSES:
        await release_allocation(
            session, claim.member_id, claim.year, claim.claimed_sen, approved_sen or 0
        )
    if event.to_status in (ClaimStatus.CANCELLED, ClaimStatus.REJECTED):
        await delete_fingerprints(session, claim.id)
    claim.status = event.to_status
    claim.approved_sen = approved_sen
    claim.version += 1
    claim.updated_at = event.at
    session.add(event)


async def _notify_users(
    session: AsyncSession, user: AuthenticatedUser, claim: Claim, event: ClaimEvent
) -> None:
    assert claim.reference_no is not None, "the first transition assigns reference_no"
    if is_claim_owner(claim, user):
        owner_user_id = user.user_id
    else:
        params = {"member_id": claim.member_id}
        owner_user_id = (await session.exec(_SELECT_MEMBER_USER_ID, params=params)).one()
    transition = ClaimTransition(
        claim_id=claim.id,
        reference_no=claim.reference_no,
        owner_user_id=owner_user_id,
        from_status=event.from_status,
        to_status=event.to_status,
        provider_name=claim.provider_name,
        claimed_sen=claim.claimed_sen,
        approved_sen=claim.approved_sen,
        comment=event.comment,
        verifier_user_ids=claim.verifier_user_ids,
    )
    await notify_claim_transition(session, transition, event.at)
