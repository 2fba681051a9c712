"""Who may read a claim, and the row lock that every change to a claim takes first."""

from uuid import UUID

from sqlmodel import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser
from pulih.claims.models import Claim
from pulih.claims.workflow import Actor
from pulih.enums import Role
from pulih.errors import DomainError, ErrorCode

_LOCK_CLAIM = (
    select(Claim)
    .where(Claim.id == bindparam("claim_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


class ClaimNotFoundError(DomainError):
    """The single error for a missing claim and for a claim that the caller may not read."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_FOUND, "no claim matches claimId")


def is_claim_owner(claim: Claim, user: AuthenticatedUser) -> bool:
    return claim.member_id == user.member_id


def can_review_claim(claim: Claim, user: AuthenticatedUser) -> bool:
    return (Role.VERIFIER in user.roles and claim.submitted_at is not None) or (
        Role.APPROVER in user.roles and bool(claim.verifier_user_ids)
    )


def can_read_claim(claim: Claim, user: AuthenticatedUser) -> bool:
    return is_claim_owner(claim, user) or can_review_claim(claim, user)


def check_owner(claim: Claim, user: AuthenticatedUser) -> None:
    if not is_claim_owner(claim, user):
        raise DomainError(ErrorCode.ROLE_REQUIRED, f"only the owner can edit claim_id={claim.id}")


def build_actor(claim: Claim, user: AuthenticatedUser) -> Actor:
    return Actor(
        roles=user.roles,
        is_owner=is_claim_owner(claim, user),
        has_verified=user.user_id in claim.verifier_user_ids,
    )


async def lock_claim(session: AsyncSession, user: AuthenticatedUser, claim_id: UUID) -> Claim:
    """Return the current state of a claim that `user` may read, locked until commit."""
    claim = (await session.exec(_LOCK_CLAIM, params={"claim_id": claim_id})).one_or_none()
    if claim is None or not can_read_claim(claim, user):
        raise ClaimNotFoundError
    return claim
