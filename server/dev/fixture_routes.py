"""Unauthenticated routes with which the browser tests create their accounts and claims."""

from datetime import date
from functools import cache
from http import HTTPStatus
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_centres import add_sample_centres
from dev.sample_data.accounts import SampleAccount, create_account, impersonate_user
from dev.sample_data.claims import ACTIONS_BY_STATUS, attach_document, build_bill
from dev.sample_data.scenario import load_logins
from dev.sample_documents.receipt_photo import draw_blank_photo, draw_receipt_photo
from pulih.auth.authentication import AuthenticatedUser
from pulih.auth.passwords import password_context
from pulih.auth.sessions import REFRESH_TOKEN_LIFETIME, create_sign_in_session, issue_token_pair
from pulih.centres.models import TreatmentCentre
from pulih.claims.actions import apply_claim_action
from pulih.claims.drafts import create_draft
from pulih.claims.enums import ClaimAction, ClaimCategory, DocumentKind
from pulih.claims.models import Claim
from pulih.claims.queries import get_claim_detail
from pulih.claims.schemas import ClaimActionRequest, ClaimResponse, CreateClaimRequest
from pulih.clock import get_malaysia_date
from pulih.database import select_advisory_lock
from pulih.dependencies import AppSettings, DatabaseSession, Now, Storage
from pulih.enums import ClaimStatus, Role
from pulih.members.models import User
from pulih.schemas import ApiModel

_OWNER_ACTIONS = (ClaimAction.SUBMIT, ClaimAction.CANCEL)
_DEFAULT_COMMENTS = {
    ClaimAction.RETURN: "The receipt is not legible.",
    ClaimAction.REJECT: "This treatment is not covered.",
}

router = APIRouter(prefix="/dev", include_in_schema=False)


class AccountFixtureResponse(ApiModel):
    user_id: UUID
    name: str
    email: str
    member_no: str
    password: str
    access_token: str
    refresh_token: str


class ClaimFixtureRequest(ApiModel):
    """`comment` belongs to the last action. `is_receipt_blank` skips drawing, the slowest step."""

    user_id: UUID
    status: ClaimStatus
    claimed_sen: int = 15_000
    provider_name: str = "Klinik Seri Mawar"
    provider_address: str = "12 Jalan Reko, 43000 Kajang"
    category: ClaimCategory = ClaimCategory.OUTPATIENT
    treatment_date: date | None = None
    notes: str | None = None
    approved_sen: int | None = None
    comment: str | None = None
    is_receipt_blank: bool = False


@router.post("/accounts")
async def create_account_fixture(
    account: SampleAccount, session: DatabaseSession, settings: AppSettings, now: Now
) -> AccountFixtureResponse:
    password = load_logins().password
    user = await create_account(session, account, _get_password_hash(password), now)
    sign_in_session = await create_sign_in_session(session, user, REFRESH_TOKEN_LIFETIME, now)
    await session.commit()
    tokens = issue_token_pair(user.auth_subject, sign_in_session, settings, now)
    return AccountFixtureResponse(
        user_id=user.id,
        name=user.name,
        email=user.email,
        member_no=account.member_no,
        password=password,
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
    )


@router.post("/claims")
async def create_claim_fixture(
    fixture: ClaimFixtureRequest, session: DatabaseSession, storage: Storage, now: Now
) -> ClaimResponse:
    user = await session.get_one(User, fixture.user_id)
    owner = await impersonate_user(session, user)
    fixture.treatment_date = fixture.treatment_date or get_malaysia_date(now)
    draft_request = CreateClaimRequest(id=uuid4(), **fixture.model_dump())
    await create_draft(session, owner, draft_request, now)
    claim = await session.get_one(Claim, draft_request.id)
    bill = build_bill(claim, user.name)
    receipt = draw_blank_photo() if fixture.is_receipt_blank else draw_receipt_photo(bill)
    await attach_document(session, storage, owner, claim.id, DocumentKind.RECEIPT, receipt, now)
    actions = ACTIONS_BY_STATUS[fixture.status]
    for action in actions:
        actor = owner if action in _OWNER_ACTIONS else await _create_reviewer(session)
        comment = fixture.comment if action is actions[-1] else None
        request = ClaimActionRequest(
            action=action,
            version=claim.version,
            comment=comment or _DEFAULT_COMMENTS.get(action),
            approved_sen=fixture.approved_sen,
        )
        await apply_claim_action(session, actor, claim.id, request, now)
    await session.commit()
    return await get_claim_detail(session, owner, claim.id)


@router.post("/centres", status_code=HTTPStatus.NO_CONTENT)
async def create_centre_fixtures(session: DatabaseSession) -> None:
    # Parallel test workers call this at the same time.
    await session.exec(select_advisory_lock("dev.centres"))
    if await session.scalar(select(TreatmentCentre.id).limit(1)) is None:
        add_sample_centres(session)
        await session.commit()


@cache
def _get_password_hash(password: str) -> str:
    return password_context.hash(password)


async def _create_reviewer(session: AsyncSession) -> AuthenticatedUser:
    """The stored user has no role or member record, so it appears in no list that a test reads."""
    user = User(name="Fixture Reviewer", email=f"reviewer-{uuid4().hex}@example.org")
    session.add(user)
    await session.flush()
    return AuthenticatedUser(user.id, uuid4(), uuid4(), frozenset(Role))
