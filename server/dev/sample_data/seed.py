"""Replays the sample scenario through the real services, in chronological order."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_centres import add_sample_centres
from dev.sample_data.accounts import create_account, impersonate_user
from dev.sample_data.claims import attach_document, build_bill
from dev.sample_data.event_times import compute_event_time
from dev.sample_data.scenario import (
    SampleClaim,
    SampleProvider,
    SampleStep,
    Scenario,
    load_logins,
    load_scenario,
)
from dev.sample_documents.invoice_pdf import draw_invoice_pdf
from dev.sample_documents.receipt_photo import draw_receipt_photo
from pulih.auth.passwords import hash_password
from pulih.claims.actions import apply_claim_action
from pulih.claims.documents.service import list_documents, remove_document
from pulih.claims.drafts import create_draft, update_claim
from pulih.claims.models import Claim
from pulih.claims.schemas import ClaimActionRequest, CreateClaimRequest, UpdateClaimRequest
from pulih.clock import get_malaysia_date
from pulih.members.models import User
from pulih.members.service import list_active_dependants
from pulih.notifications.models import Notification
from pulih.payments.creation import create_batch
from pulih.payments.inputs import PaymentInput
from pulih.payments.service import mark_batch_paid
from pulih.storage import DocumentStorage

_DRAW_BY_FORMAT = {"photo": draw_receipt_photo, "pdf": draw_invoice_pdf}
_PAYMENT_AGE = timedelta(days=20)
_MAX_UNREAD_AGE = timedelta(days=3)


async def seed_database(session: AsyncSession, storage: DocumentStorage, now: datetime) -> None:
    """Commit the sample data, unless the database already has an account."""
    if (await session.exec(select(User.id).limit(1))).first() is not None:
        return
    scenario = load_scenario()
    users = await _create_users(session, scenario, now)
    await _ClaimSeeder(session, storage, users, now).create_claims(scenario)
    await _pay_older_claims(session, users["admin"], now)
    await _mark_older_notifications_read(session, now)
    add_sample_centres(session)
    await session.commit()


async def _create_users(
    session: AsyncSession, scenario: Scenario, now: datetime
) -> dict[str, User]:
    logins = load_logins()
    password_hash = await hash_password(logins.password)
    return {
        account.email.partition("@")[0]: await create_account(session, account, password_hash, now)
        for account in (*logins.accounts, *scenario.colleagues)
    }


async def _pay_older_claims(session: AsyncSession, administrator: User, now: datetime) -> None:
    paid_at = compute_event_time(now, _PAYMENT_AGE)
    paid_on = get_malaysia_date(paid_at)
    batch = await create_batch(session, paid_on, administrator.id, paid_at)
    values = {"paid_on": paid_on.isoformat(), "payment_reference": f"GAJI-{paid_on:%Y-%m}"}
    payment = PaymentInput.parse_values(values, today=paid_on)
    await mark_batch_paid(session, batch.id, payment, administrator.id, paid_at)


async def _mark_older_notifications_read(session: AsyncSession, now: datetime) -> None:
    await session.exec(
        update(Notification).where(col(Notification.at) < now - _MAX_UNREAD_AGE).values(read=True)
    )


@dataclass(frozen=True)
class _ClaimSeeder:
    session: AsyncSession
    storage: DocumentStorage
    users: dict[str, User]
    now: datetime

    async def create_claims(self, scenario: Scenario) -> None:
        timeline = []
        for sample in scenario.claims:
            claim = await self._create_draft(sample, scenario.providers[sample.provider])
            timeline += [(step, sample, claim) for step in sample.steps]
        for step, sample, claim in sorted(timeline, key=lambda entry: -entry[0].hours_ago):
            await self._apply_step(step, sample, claim)

    async def _create_draft(self, sample: SampleClaim, provider: SampleProvider) -> Claim:
        owner = await impersonate_user(self.session, self.users[sample.owner])
        dependants = await list_active_dependants(self.session, owner.member_id)
        patient_ids = {dependant.name: dependant.id for dependant in dependants}
        created_at = compute_event_time(self.now, timedelta(days=sample.treatment_days_ago))
        request = CreateClaimRequest(
            id=uuid4(),
            patient_id=patient_ids[sample.patient] if sample.patient else None,
            treatment_date=get_malaysia_date(created_at),
            provider_name=provider.name,
            provider_address=provider.address,
            category=provider.category,
            claimed_sen=sample.claimed_sen,
            notes=sample.notes,
        )
        await create_draft(self.session, owner, request, created_at)
        claim = await self.session.get_one(Claim, request.id)
        await self._replace_documents(sample, claim, created_at)
        return claim

    async def _apply_step(self, step: SampleStep, sample: SampleClaim, claim: Claim) -> None:
        actor = await impersonate_user(self.session, self.users[step.actor or sample.owner])
        step_time = compute_event_time(self.now, timedelta(hours=step.hours_ago))
        if step.corrected_sen is not None:
            correction = UpdateClaimRequest.model_validate(claim)
            correction.claimed_sen = step.corrected_sen
            await update_claim(self.session, actor, claim.id, correction, step_time)
            await self._replace_documents(sample, claim, step_time)
        request = ClaimActionRequest(
            action=step.action,
            version=claim.version,
            comment=step.comment,
            approved_sen=step.approved_sen,
        )
        await apply_claim_action(self.session, actor, claim.id, request, step_time)

    async def _replace_documents(
        self, sample: SampleClaim, claim: Claim, upload_time: datetime
    ) -> None:
        user = self.users[sample.owner]
        owner = await impersonate_user(self.session, user)
        for document in await list_documents(self.session, claim.id):
            await remove_document(self.session, owner, document.id, upload_time)
        bill = build_bill(claim, sample.patient or user.name)
        for kind, document_format in sample.documents.items():
            content = _DRAW_BY_FORMAT[document_format](bill)
            await attach_document(
                self.session, self.storage, owner, claim.id, kind, content, upload_time
            )
