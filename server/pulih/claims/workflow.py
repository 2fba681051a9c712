"""The claim workflow: the transition table and the pure rules around it."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date

from pulih.claims.enums import ClaimAction, ReviewRestriction
from pulih.enums import ClaimStatus, Role
from pulih.errors import DomainError, ErrorCode

MAX_TREATMENT_AGE_DAYS = 90
EDITABLE_STATUSES = (ClaimStatus.DRAFT, ClaimStatus.RETURNED)
PENDING_STATUSES = (ClaimStatus.SUBMITTED, ClaimStatus.VERIFIED)


@dataclass(frozen=True)
class Transition:
    from_status: ClaimStatus
    action: ClaimAction
    to_status: ClaimStatus
    role: Role


TRANSITIONS = (
    Transition(ClaimStatus.DRAFT, ClaimAction.SUBMIT, ClaimStatus.SUBMITTED, Role.MEMBER),
    Transition(ClaimStatus.RETURNED, ClaimAction.SUBMIT, ClaimStatus.SUBMITTED, Role.MEMBER),
    Transition(ClaimStatus.SUBMITTED, ClaimAction.CANCEL, ClaimStatus.CANCELLED, Role.MEMBER),
    Transition(ClaimStatus.SUBMITTED, ClaimAction.VERIFY, ClaimStatus.VERIFIED, Role.VERIFIER),
    Transition(ClaimStatus.SUBMITTED, ClaimAction.RETURN, ClaimStatus.RETURNED, Role.VERIFIER),
    Transition(ClaimStatus.SUBMITTED, ClaimAction.REJECT, ClaimStatus.REJECTED, Role.VERIFIER),
    Transition(ClaimStatus.VERIFIED, ClaimAction.APPROVE, ClaimStatus.APPROVED, Role.APPROVER),
    Transition(ClaimStatus.VERIFIED, ClaimAction.RETURN, ClaimStatus.RETURNED, Role.APPROVER),
    Transition(ClaimStatus.VERIFIED, ClaimAction.REJECT, ClaimStatus.REJECTED, Role.APPROVER),
)


@dataclass(frozen=True)
class Actor:
    """A user in relation to one claim."""

    roles: Collection[Role]
    is_owner: bool
    has_verified: bool

    def has_role(self, role: Role) -> bool:
        """Only the claim's owner acts on it as a member."""
        return self.is_owner if role is Role.MEMBER else role in self.roles


def list_allowed_actions(status: ClaimStatus, actor: Actor) -> list[ClaimAction]:
    return [
        transition.action
        for transition in _list_transitions(status, actor)
        if _get_restriction(transition, actor) is None
    ]


def get_review_restriction(status: ClaimStatus, actor: Actor) -> ReviewRestriction | None:
    """Return why separation of duties denies `actor` an action that their role has in `status`."""
    for transition in _list_transitions(status, actor):
        if restriction := _get_restriction(transition, actor):
            return restriction
    return None


def resolve_transition(status: ClaimStatus, action: ClaimAction, actor: Actor) -> Transition:
    """Return the transition for `action`. Permission errors take precedence over `status`."""
    candidates = [transition for transition in TRANSITIONS if transition.action is action]
    applicable = [transition for transition in candidates if transition.from_status is status]
    if not any(actor.has_role(transition.role) for transition in applicable or candidates):
        raise DomainError(
            ErrorCode.ROLE_REQUIRED, f"the caller has no role for action={action}, status={status}"
        )
    if restriction := _get_restriction(candidates[0], actor):
        raise DomainError(
            ErrorCode.SEPARATION_OF_DUTIES,
            f"action={action} is denied by restriction={restriction}",
        )
    if not applicable:
        raise DomainError(
            ErrorCode.INVALID_TRANSITION, f"action={action} is not allowed in status={status}"
        )
    return applicable[0]


def resolve_approved_amount(
    action: ClaimAction, claimed_sen: int, approved_sen: int | None
) -> int | None:
    """Return the amount that `action` approves: `claimed_sen` unless `approved_sen` is given."""
    if action is not ClaimAction.APPROVE:
        return None
    return claimed_sen if approved_sen is None else approved_sen


def check_approved_amount(claimed_sen: int, approved_sen: int | None) -> None:
    if approved_sen is not None and not 1 <= approved_sen <= claimed_sen:
        raise DomainError(
            ErrorCode.INVALID_APPROVED_AMOUNT,
            f"approved_sen={approved_sen} is not between 1 and claimed_sen={claimed_sen}",
        )


def check_comment(action: ClaimAction, comment: str | None) -> None:
    if action in (ClaimAction.RETURN, ClaimAction.REJECT) and not comment:
        raise DomainError(ErrorCode.COMMENT_REQUIRED, f"action={action} requires a comment")


def check_version(expected_version: int, current_version: int) -> None:
    if expected_version != current_version:
        raise DomainError(
            ErrorCode.STALE_VERSION,
            f"version={expected_version} differs from current_version={current_version}",
        )


def check_editable(status: ClaimStatus) -> None:
    if status not in EDITABLE_STATUSES:
        raise DomainError(
            ErrorCode.INVALID_TRANSITION, f"a claim in status={status} is not editable"
        )


def check_treatment_date(treatment_date: date, today: date, first_submission_date: date) -> None:
    if treatment_date > today:
        raise DomainError(
            ErrorCode.TREATMENT_DATE_IN_FUTURE,
            f"treatment_date={treatment_date} is after today={today}",
        )
    if (first_submission_date - treatment_date).days > MAX_TREATMENT_AGE_DAYS:
        raise DomainError(
            ErrorCode.TREATMENT_DATE_TOO_OLD,
            f"treatment_date={treatment_date} is more than {MAX_TREATMENT_AGE_DAYS} days "
            f"before first_submission_date={first_submission_date}",
        )


def _list_transitions(status: ClaimStatus, actor: Actor) -> list[Transition]:
    return [
        transition
        for transition in TRANSITIONS
        if transition.from_status is status and actor.has_role(transition.role)
    ]


def _get_restriction(transition: Transition, actor: Actor) -> ReviewRestriction | None:
    if transition.role is Role.MEMBER:
        return None
    if actor.is_owner:
        return ReviewRestriction.OWN_CLAIM
    if transition.action is ClaimAction.APPROVE and actor.has_verified:
        return ReviewRestriction.VERIFIED_BY_CALLER
    return None
