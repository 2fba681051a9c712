"""What holds for the claim tables after any sequence of requests."""

from collections import Counter, defaultdict

from sqlmodel import select

from pulih.allocations.models import Allocation
from pulih.claims.models import Claim, ClaimEvent
from pulih.members.models import Member
from pulih.notifications.models import Notification

# Independent of the transition table under test.
LEGAL_TRANSITIONS = {
    ("draft", "submitted", "member"),
    ("returned", "submitted", "member"),
    ("submitted", "cancelled", "member"),
    *(("submitted", status, "verifier") for status in ("verified", "returned", "rejected")),
    *(("verified", status, "approver") for status in ("approved", "returned", "rejected")),
}


async def assert_claim_invariants(session_factory):
    """Returns every claim, for further assertions."""
    async with session_factory() as session:
        allocations = (await session.exec(select(Allocation))).all()
        rows = (await session.exec(select(Claim, Member.user_id).join(Member))).all()
        events = (await session.exec(select(ClaimEvent).order_by(ClaimEvent.claim_version))).all()
        notifications = (await session.exec(select(Notification))).all()
    claims = [claim for claim, _ in rows]
    assert_references_have_no_gaps(claims)
    for allocation in allocations:
        assert_balance_matches_claims(allocation, claims)
    events_by_claim_id = group_by_claim_id(events)
    notifications_by_claim_id = group_by_claim_id(notifications)
    for claim, owner_user_id in rows:
        claim_events = events_by_claim_id[claim.id]
        assert_events_form_legal_chain(claim, claim_events)
        assert_duties_are_separated(owner_user_id, claim_events)
        assert_owner_is_notified_once(
            owner_user_id, claim_events, notifications_by_claim_id[claim.id]
        )
    return claims


def group_by_claim_id(rows):
    rows_by_claim_id = defaultdict(list)
    for row in rows:
        rows_by_claim_id[row.claim_id].append(row)
    return rows_by_claim_id


def assert_references_have_no_gaps(claims):
    references = sorted(claim.reference_no for claim in claims if claim.status != "draft")
    counts_by_prefix = Counter(reference[:7] for reference in references)
    assert references == [
        f"{prefix}-{index + 1:06d}"
        for prefix, count in counts_by_prefix.items()
        for index in range(count)
    ]


def assert_balance_matches_claims(allocation, all_claims):
    key = (allocation.member_id, allocation.year)
    claims = [claim for claim in all_claims if (claim.member_id, claim.year) == key]
    pending_claims = [claim for claim in claims if claim.status in ("submitted", "verified")]
    approved_claims = [claim for claim in claims if claim.status == "approved"]
    assert allocation.pending_sen == sum(claim.claimed_sen for claim in pending_claims)
    assert allocation.spent_sen == sum(claim.approved_sen for claim in approved_claims)
    assert allocation.pending_sen + allocation.spent_sen <= allocation.limit_sen


def assert_events_form_legal_chain(claim, events):
    status = "draft"
    for event in events:
        assert event.from_status == status
        assert (event.from_status, event.to_status, event.actor_role) in LEGAL_TRANSITIONS
        status = event.to_status
    assert claim.status == status


def assert_duties_are_separated(owner_user_id, events):
    for event in events:
        assert (event.actor_user_id == owner_user_id) == (event.actor_role == "member")
    verifier_ids = {event.actor_user_id for event in events if event.to_status == "verified"}
    approver_ids = {event.actor_user_id for event in events if event.to_status == "approved"}
    assert verifier_ids.isdisjoint(approver_ids)


def assert_owner_is_notified_once(owner_user_id, events, notifications):
    notified_statuses = Counter(
        notification.to_status
        for notification in notifications
        if (notification.user_id, notification.notification_type)
        == (owner_user_id, "status_change")
    )
    assert notified_statuses == Counter(event.to_status for event in events)
