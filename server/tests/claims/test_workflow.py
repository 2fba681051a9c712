from itertools import product

import pytest

from pulih.claims.enums import ClaimAction
from pulih.claims.workflow import (
    Actor,
    get_review_restriction,
    list_allowed_actions,
    resolve_transition,
)
from pulih.enums import ClaimStatus, Role
from pulih.errors import DomainError

OWNER = Actor({Role.MEMBER}, is_owner=True, has_verified=False)
VERIFIER = Actor({Role.MEMBER, Role.VERIFIER}, is_owner=False, has_verified=False)
APPROVER = Actor({Role.MEMBER, Role.APPROVER}, is_owner=False, has_verified=False)
OWNER_WITH_ALL_ROLES = Actor(set(Role), is_owner=True, has_verified=False)
APPROVER_WHO_VERIFIED = Actor({Role.APPROVER}, is_owner=False, has_verified=True)

OWNER_ACTIONS = {"draft": ["submit"], "returned": ["submit"], "submitted": ["cancel"]}


def find_error_code(status, action, actor):
    try:
        resolve_transition(ClaimStatus(status), ClaimAction(action), actor)
    except DomainError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    ("actor", "expected_actions"),
    [
        (OWNER, OWNER_ACTIONS),
        (OWNER_WITH_ALL_ROLES, OWNER_ACTIONS),
        (VERIFIER, {"submitted": ["verify", "return", "reject"]}),
        (APPROVER, {"verified": ["approve", "return", "reject"]}),
        (APPROVER_WHO_VERIFIED, {"verified": ["return", "reject"]}),
    ],
)
def test_allowed_actions_in_every_status(actor, expected_actions):
    actions = {status: list_allowed_actions(status, actor) for status in ClaimStatus}

    assert actions == {status: expected_actions.get(status, []) for status in ClaimStatus}


@pytest.mark.parametrize(
    "actor", [OWNER, VERIFIER, APPROVER, OWNER_WITH_ALL_ROLES, APPROVER_WHO_VERIFIED]
)
def test_exactly_the_allowed_actions_resolve(actor):
    for status, action in product(ClaimStatus, ClaimAction):
        is_allowed = action in list_allowed_actions(status, actor)

        assert (find_error_code(status, action, actor) is None) == is_allowed, (status, action)


@pytest.mark.parametrize(
    ("status", "action", "actor", "expected_code"),
    [
        ("submitted", "verify", OWNER, "role_required"),
        ("submitted", "reject", APPROVER, "role_required"),
        ("verified", "return", VERIFIER, "role_required"),
        ("returned", "submit", VERIFIER, "role_required"),
        ("approved", "approve", VERIFIER, "role_required"),
        ("submitted", "reject", OWNER_WITH_ALL_ROLES, "separation_of_duties"),
        ("verified", "approve", OWNER_WITH_ALL_ROLES, "separation_of_duties"),
        ("verified", "approve", APPROVER_WHO_VERIFIED, "separation_of_duties"),
        ("verified", "cancel", OWNER, "invalid_transition"),
        ("cancelled", "submit", OWNER, "invalid_transition"),
        ("submitted", "approve", APPROVER, "invalid_transition"),
        ("approved", "reject", APPROVER, "invalid_transition"),
    ],
)
def test_refused_action_has_error_code(status, action, actor, expected_code):
    assert find_error_code(status, action, actor) == expected_code


@pytest.mark.parametrize(
    ("status", "actor", "expected_restriction"),
    [
        ("submitted", OWNER_WITH_ALL_ROLES, "own_claim"),
        ("verified", OWNER_WITH_ALL_ROLES, "own_claim"),
        ("verified", APPROVER_WHO_VERIFIED, "verified_by_caller"),
        ("verified", APPROVER, None),
        ("submitted", OWNER, None),
        ("approved", OWNER_WITH_ALL_ROLES, None),
    ],
)
def test_review_restriction_explains_missing_actions(status, actor, expected_restriction):
    assert get_review_restriction(ClaimStatus(status), actor) == expected_restriction
