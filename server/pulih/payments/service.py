"""Changes to an existing batch. Each one locks the batch's row first."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, insert, literal, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.audit.service import record_change
from pulih.claims.models import Claim, ClaimPayment
from pulih.clock import get_malaysia_date
from pulih.fields.errors import FieldError
from pulih.fields.inputs import InvalidInputError
from pulih.members.models import Member
from pulih.notifications.service import notify_claims_paid
from pulih.payments.exports import ExportKind
from pulih.payments.inputs import PaymentInput
from pulih.payments.models import BatchStatus, PaymentBatch, PaymentItem
from pulih.payments.queries import get_batch


class BatchClosedError(Exception):
    """The batch is already paid or discarded."""

    def __init__(self, batch: PaymentBatch) -> None:
        super().__init__(f"batch_no={batch.batch_no} has status={batch.status}")
        self.batch = batch


async def record_export(
    session: AsyncSession, batch_id: UUID, kind: ExportKind, actor_user_id: UUID, now: datetime
) -> PaymentBatch:
    batch = await get_batch(session, batch_id, for_update=True)
    if batch.status == BatchStatus.DISCARDED:
        raise BatchClosedError(batch)
    batch.exported_at = batch.exported_at or now
    action = AuditAction.PAYMENT_BATCH_EXPORTED
    record_batch_change(session, batch, action, actor_user_id, now, export_kind=kind)
    return batch


async def mark_batch_paid(
    session: AsyncSession, batch_id: UUID, payment: PaymentInput, actor_user_id: UUID, now: datetime
) -> None:
    """Record the payment and notify the members. An identical repeat changes nothing."""
    batch = await get_batch(session, batch_id, for_update=True)
    if (batch.paid_on, batch.payment_reference) == (payment.paid_on, payment.payment_reference):
        return
    _check_batch_unpaid(batch)
    is_in_batch = col(PaymentItem.batch_id) == batch_id
    last_approval = await session.exec(select(func.max(PaymentItem.approved_at)).where(is_in_batch))
    if payment.paid_on < get_malaysia_date(last_approval.one()):
        raise InvalidInputError({"paid_on": FieldError("payments.errors.paid_before_approval")})

    batch.status = BatchStatus.PAID
    batch.paid_on = payment.paid_on
    batch.payment_reference = payment.payment_reference
    payments = (
        select(Claim.id, Claim.member_id, literal(payment.paid_on))
        .join(PaymentItem)
        .where(is_in_batch)
    )
    await session.exec(
        insert(ClaimPayment).from_select(["claim_id", "member_id", "paid_on"], payments)
    )
    await _notify_members(session, batch_id, now)
    action = AuditAction.PAYMENT_BATCH_PAID
    record_batch_change(session, batch, action, actor_user_id, now, **dict(payment))


async def discard_batch(
    session: AsyncSession, batch_id: UUID, reason: str | None, actor_user_id: UUID, now: datetime
) -> None:
    """Release the claims of an unpaid batch to the next one. A repeat changes nothing."""
    batch = await get_batch(session, batch_id, for_update=True)
    if batch.status == BatchStatus.DISCARDED and batch.discard_reason == reason:
        return
    _check_batch_unpaid(batch)
    if batch.exported_at is not None and reason is None:
        raise InvalidInputError({"discard_reason": FieldError("payments.errors.reason_required")})

    batch.status = BatchStatus.DISCARDED
    batch.discard_reason = reason
    await session.exec(
        update(PaymentItem).where(col(PaymentItem.batch_id) == batch_id).values(is_live=False)
    )
    action = AuditAction.PAYMENT_BATCH_DISCARDED
    record_batch_change(session, batch, action, actor_user_id, now, change_reason=reason)


def record_batch_change(
    session: AsyncSession,
    batch: PaymentBatch,
    action: AuditAction,
    actor_user_id: UUID,
    now: datetime,
    **fields: object,
) -> None:
    record_change(
        session,
        actor_user_id=actor_user_id,
        action=action,
        subject=batch.batch_no,
        subject_id=batch.id,
        after={"control_total_sen": batch.total_sen, **fields},
        now=now,
    )


def _check_batch_unpaid(batch: PaymentBatch) -> None:
    if batch.status != BatchStatus.UNPAID:
        raise BatchClosedError(batch)


async def _notify_members(session: AsyncSession, batch_id: UUID, now: datetime) -> None:
    paid_claims = (
        select(Member.user_id, PaymentItem.claim_id, Claim.reference_no)
        .add_columns(col(Claim.provider_name), col(Claim.claimed_sen), col(Claim.approved_sen))
        .join_from(PaymentItem, Claim)
        .join_from(Claim, Member)
        .where(col(PaymentItem.batch_id) == batch_id)
    )
    await notify_claims_paid(session, paid_claims.subquery(), now)
