"""The steps from an empty database to the first claim."""

from dataclasses import dataclass

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.allocations.models import Allocation
from pulih.centres.models import TreatmentCentre
from pulih.claims.models import Claim
from pulih.enums import Role
from pulih.members.models import Member, User
from pulih.staff.invitations import ACCOUNT_STATUS, AccountStatus


@dataclass(frozen=True)
class SetupStep:
    name: str
    url: str
    is_complete: bool


async def load_checklist(session: AsyncSession, year: int) -> list[SetupStep]:
    """Return the steps, or an empty list once all are complete or a claim has been submitted."""
    submitted_claims = select(Claim.id).where(col(Claim.reference_no).is_not(None))
    if await session.scalar(select(submitted_claims.exists())):
        return []

    staff = select(User.id).join(Member).where(User.is_active)
    verifiers = staff.where(col(User.roles).contains([Role.VERIFIER]))
    approvers = staff.where(col(User.roles).contains([Role.APPROVER]))
    allocations = select(Allocation.id).where(Allocation.year == year)
    invited_staff = staff.where(
        ACCOUNT_STATUS != AccountStatus.NOT_INVITED, ~col(User.is_administrator)
    )
    steps = [
        SetupStep(name, url, is_complete=bool(await session.scalar(select(condition))))
        for name, url, condition in (
            ("staff", "/admin/imports?kind=staff", staff.exists()),
            ("allocations", "/admin/allocations", allocations.exists()),
            ("reviewers", "/admin/staff", verifiers.exists() & approvers.exists()),
            ("centres", "/admin/centres", select(TreatmentCentre.id).exists()),
            ("invitations", "/admin/staff", invited_staff.exists()),
        )
    ]
    return [] if all(step.is_complete for step in steps) else steps
