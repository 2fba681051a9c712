"""Finds waiting claims that separation of duties leaves with no reviewer to advance them."""

from sqlalchemy import ColumnElement, all_, and_, exists, or_
from sqlmodel import col, select

from pulih.claims.models import Claim
from pulih.enums import ClaimStatus, Role
from pulih.members.models import Member, User


def _has_eligible_reviewer(role: Role) -> ColumnElement[bool]:
    # MATERIALIZED loads the few reviewers once instead of once for each waiting claim.
    reviewers = (
        select(Member.id, Member.user_id)
        .join(User)
        .where(User.is_active, col(User.roles).contains([role]))
        .cte(f"{role}s")
        .prefix_with("MATERIALIZED")
    )
    condition = exists().where(reviewers.c.id != Claim.member_id)
    if role is Role.APPROVER:
        condition = condition.where(reviewers.c.user_id != all_(col(Claim.verifier_user_ids)))
    return condition


HAS_NO_ELIGIBLE_REVIEWER = or_(
    and_(col(Claim.status) == ClaimStatus.SUBMITTED, ~_has_eligible_reviewer(Role.VERIFIER)),
    and_(col(Claim.status) == ClaimStatus.VERIFIED, ~_has_eligible_reviewer(Role.APPROVER)),
)
