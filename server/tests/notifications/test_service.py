import pytest
from sqlmodel import select

from pulih.notifications.models import Notification
from tests.support.notifications import commit_transition


async def list_audiences(session, account):
    statement = select(Notification.audience).where(Notification.user_id == account.user.id)
    return (await session.exec(statement)).all()


@pytest.mark.parametrize(
    ("from_status", "to_status", "expected_audiences"),
    [
        ("draft", "submitted", [["member"], ["reviewer"], []]),
        ("returned", "submitted", [["member"], ["reviewer"], []]),
        ("submitted", "verified", [["member"], [], ["reviewer"]]),
        ("submitted", "returned", [["member"], [], []]),
        ("submitted", "cancelled", [["member"], [], []]),
        ("verified", "rejected", [["member"], [], []]),
        ("verified", "approved", [["member"], [], []]),
    ],
)
async def test_transition_notifies_owner_and_next_reviewers(
    session, member, verifier, approver, from_status, to_status, expected_audiences
):
    await commit_transition(member, from_status, to_status)

    audiences = [await list_audiences(session, account) for account in (member, verifier, approver)]
    assert audiences == expected_audiences


async def test_owner_is_not_notified_as_reviewer(session, verifier):
    await commit_transition(verifier, "draft", "submitted")

    assert await list_audiences(session, verifier) == ["member"]


async def test_deactivated_reviewer_is_not_notified(session, accounts, member):
    leaver = await accounts.create_verifier(is_active=False)

    await commit_transition(member, "draft", "submitted")

    assert await list_audiences(session, leaver) == []


async def test_verifier_of_the_claim_is_not_asked_to_approve(session, accounts, member):
    reviewer = await accounts.create_member(roles=["verifier", "approver"])

    await commit_transition(member, "submitted", "verified", verifier_user_ids=[reviewer.user.id])

    assert await list_audiences(session, reviewer) == []


async def test_earlier_verifier_is_asked_to_verify_a_resubmission(session, member, verifier):
    await commit_transition(member, "returned", "submitted", verifier_user_ids=[verifier.user.id])

    assert await list_audiences(session, verifier) == ["reviewer"]
