import pytest

from pulih.task_queue import TaskName
from tests.support.claims import DEFAULT_COMMENT
from tests.support.responses import get_error


async def test_submit_reserves_claimed_amount(api, claims, member):
    claim = await claims.create_claim(member, claimed_sen=15_000)

    response = await api.apply_action(member, claim, "submit")

    assert response.json()["status"] == "submitted"
    assert await api.get_balance(member) == {"pending": 15_000, "spent": 0}


async def test_cancel_releases_pending_amount(api, claims, member):
    claim = await claims.create_claim(member, "submitted")

    response = await api.apply_action(member, claim, "cancel")

    assert response.json()["status"] == "cancelled"
    assert await api.get_balance(member) == {"pending": 0, "spent": 0}


@pytest.mark.parametrize(
    ("status", "action", "expected_status", "expected_balance"),
    [
        ("submitted", "verify", "verified", {"pending": 15_000, "spent": 0}),
        ("submitted", "return", "returned", {"pending": 0, "spent": 0}),
        ("submitted", "reject", "rejected", {"pending": 0, "spent": 0}),
        ("verified", "approve", "approved", {"pending": 0, "spent": 15_000}),
        ("verified", "return", "returned", {"pending": 0, "spent": 0}),
        ("verified", "reject", "rejected", {"pending": 0, "spent": 0}),
    ],
)
async def test_review_action_updates_status_and_balance(
    api, claims, member, dual_role_reviewer, status, action, expected_status, expected_balance
):
    claim = await claims.create_claim(member, status, claimed_sen=15_000)

    response = await api.apply_action(dual_role_reviewer, claim, action)

    assert response.json()["status"] == expected_status
    assert await api.get_balance(member) == expected_balance


async def test_approval_at_lower_amount_spends_only_that_amount(api, claims, member, approver):
    claim = await claims.create_claim(member, "verified", claimed_sen=15_000)

    response = await api.apply_action(approver, claim, "approve", approvedSen=12_000)

    assert response.json()["approvedSen"] == 12_000
    assert await api.get_balance(member) == {"pending": 0, "spent": 12_000}


@pytest.mark.parametrize("approved_sen", [0, 15_001, 2**63])
async def test_approved_amount_out_of_range_is_refused(api, claims, member, approver, approved_sen):
    claim = await claims.create_claim(member, "verified", claimed_sen=15_000)

    response = await api.apply_action(approver, claim, "approve", approvedSen=approved_sen)

    assert get_error(response) == (422, "invalid_approved_amount")


async def test_approval_needs_no_available_balance(api, claims, member, approver):
    claim = await claims.create_claim(member, "verified", claimed_sen=100_000)

    await api.apply_action(approver, claim, "approve")

    assert await api.get_balance(member) == {"pending": 0, "spent": 100_000}


@pytest.mark.parametrize(("action", "comment"), [("return", None), ("reject", " \n")])
async def test_return_and_reject_require_comment(api, claims, member, verifier, action, comment):
    claim = await claims.create_claim(member, "submitted")

    response = await api.apply_action(verifier, claim, action, comment=comment)

    assert get_error(response) == (422, "comment_required")


async def test_comment_over_limit_is_refused(api, claims, member, verifier):
    claim = await claims.create_claim(member, "submitted")

    response = await api.apply_action(verifier, claim, "return", comment="x" * 1001)

    assert get_error(response) == (422, "validation_failed")


async def test_timeline_records_role_and_comment_of_each_transition(api, claims, member):
    claim = await claims.create_claim(member, "returned")

    events = (await api.get_detail(member, claim))["events"]

    assert [(event["toStatus"], event["actorRole"], event["comment"]) for event in events] == [
        ("submitted", "member", None),
        ("returned", "verifier", DEFAULT_COMMENT),
    ]


async def test_action_triggers_push_delivery(api, claims, member, task_queue):
    claim = await claims.create_claim(member)

    await api.apply_action(member, claim, "submit")

    assert task_queue.triggered_tasks == [TaskName.DELIVER_PUSHES]


async def test_deactivated_members_claim_can_be_decided(api, claims, accounts, member, approver):
    claim = await claims.create_claim(member, "verified")
    await accounts.update_user(member, is_active=False)

    response = await api.apply_action(approver, claim, "approve")

    assert response.json()["status"] == "approved"


async def test_owner_cannot_review_own_claim(api, claims, dual_role_reviewer):
    claim = await claims.create_claim(dual_role_reviewer, "submitted")

    response = await api.apply_action(dual_role_reviewer, claim, "verify")

    assert get_error(response) == (403, "separation_of_duties")


async def test_verifier_of_earlier_cycle_cannot_approve(
    api, claims, member, verifier, dual_role_reviewer
):
    claim = await claims.create_claim(member, "verified", verifier=dual_role_reviewer)
    claim = await claims.apply_action(dual_role_reviewer, claim, "return")
    claim = await claims.apply_action(member, claim, "submit")
    claim = await claims.apply_action(verifier, claim, "verify")

    response = await api.apply_action(dual_role_reviewer, claim, "approve")

    assert get_error(response) == (403, "separation_of_duties")


async def test_reviewer_cannot_cancel_members_claim(api, claims, member, verifier):
    claim = await claims.create_claim(member, "submitted")

    response = await api.apply_action(verifier, claim, "cancel")

    assert get_error(response) == (403, "role_required")
