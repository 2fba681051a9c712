"""Writes notifications and refetch hints in the transaction of the change that causes them."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Subquery, func, insert, literal, select, text
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.enums import ClaimStatus, Role
from pulih.notifications.models import Notification, NotificationAudience, NotificationType
from pulih.updates.hints import Hint, RefetchMessage, Topic, publish_hints

# The role whose review queue holds a claim in each status.
REVIEWER_ROLE_BY_STATUS = {
    ClaimStatus.SUBMITTED: Role.VERIFIER,
    ClaimStatus.VERIFIED: Role.APPROVER,
}

# One statement notifies the owner and every eligible reviewer while the claim is locked.
_INSERT_NOTIFICATIONS = text("""
    INSERT INTO notifications (
        id, user_id, notification_type, audience, claim_id, reference_no, to_status,
        provider_name, claimed_sen, approved_sen, comment, read, is_push_pending, at
    )
    SELECT
        gen_random_uuid(), id, 'status_change',
        CASE WHEN id = :owner_user_id THEN 'member' ELSE 'reviewer' END,
        :claim_id, :reference_no, :to_status,
        :provider_name, :claimed_sen, :approved_sen, :comment, false, true, :now
    FROM users
    WHERE id = :owner_user_id
        OR (roles @> :reviewer_roles AND is_active AND id <> ALL(:excluded_user_ids))
""")


@dataclass(frozen=True)
class ClaimTransition:
    """`verifier_user_ids` holds everyone who has verified the claim, in any return cycle."""

    claim_id: UUID
    reference_no: str
    owner_user_id: UUID
    from_status: ClaimStatus
    to_status: ClaimStatus
    provider_name: str
    claimed_sen: int
    approved_sen: int | None
    comment: str | None
    verifier_user_ids: Collection[UUID]


async def notify_claim_transition(
    session: AsyncSession, transition: ClaimTransition, now: datetime
) -> None:
    """After commit, the caller triggers `TaskName.DELIVER_PUSHES`."""
    reviewer_role = REVIEWER_ROLE_BY_STATUS.get(transition.to_status)
    # Whoever verified a claim cannot approve it.
    excluded_user_ids = transition.verifier_user_ids if reviewer_role == Role.APPROVER else []
    params = vars(transition) | {
        "to_status": transition.to_status.value,
        "reviewer_roles": [reviewer_role.value] if reviewer_role else None,
        "excluded_user_ids": list(excluded_user_ids),
        "now": now,
    }
    connection = await session.connection()
    await connection.execute(_INSERT_NOTIFICATIONS, params)
    await publish_hints(session, _build_hints(transition))


async def notify_claims_paid(session: AsyncSession, paid_claims: Subquery, now: datetime) -> None:
    """Notify each claim's owner. After commit, the caller triggers `TaskName.DELIVER_PUSHES`.

    `paid_claims` has the columns user_id, claim_id, reference_no, provider_name, claimed_sen and
    approved_sen. It is a subquery because a batch can hold tens of thousands of claims.
    """
    rows = select(
        paid_claims,
        func.gen_random_uuid().label("id"),
        literal(NotificationType.PAYMENT.value).label("notification_type"),
        literal(NotificationAudience.MEMBER.value).label("audience"),
        literal(ClaimStatus.APPROVED.value).label("to_status"),
        literal(now).label("at"),
    )
    result = await session.exec(
        insert(Notification)
        .from_select(rows.selected_columns.keys(), rows)
        .returning(col(Notification.user_id))
    )
    message = RefetchMessage(topics=[Topic.CLAIMS, Topic.NOTIFICATIONS])
    hints = [Hint(recipient=user_id, message=message) for user_id in set(result.scalars())]
    await publish_hints(session, hints)


def _build_hints(transition: ClaimTransition) -> list[Hint]:
    owner_message = RefetchMessage(
        topics=[Topic.CLAIMS, Topic.ALLOCATIONS, Topic.NOTIFICATIONS], claim_id=transition.claim_id
    )
    hints = [Hint(recipient=transition.owner_user_id, message=owner_message)]
    # A hint to a role names no claim, so it reveals nothing to a user who just lost the role.
    if previous_role := REVIEWER_ROLE_BY_STATUS.get(transition.from_status):
        message = RefetchMessage(topics=[Topic.REVIEW_QUEUE])
        hints.append(Hint(recipient=previous_role, message=message))
    if next_role := REVIEWER_ROLE_BY_STATUS.get(transition.to_status):
        message = RefetchMessage(topics=[Topic.REVIEW_QUEUE, Topic.NOTIFICATIONS])
        hints.append(Hint(recipient=next_role, message=message))
    return hints
