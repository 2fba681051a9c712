"""Collects approved claims into a new batch."""

from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import Insert, Subquery, insert
from sqlmodel import col, distinct, exists, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.claims.models import Claim
from pulih.clock import MALAYSIA_TIME_ZONE
from pulih.database import select_advisory_lock
from pulih.enums import ClaimStatus
from pulih.fields.errors import FieldError
from pulih.fields.inputs import InvalidInputError
from pulih.members.models import Member, User
from pulih.payments.models import BatchStatus, PaymentBatch, PaymentItem
from pulih.payments.service import record_batch_change

# Bounds the duration of a request and the size of an export. The oldest approvals go first.
MAX_BATCH_CLAIM_COUNT = 50_000


async def create_batch(
    session: AsyncSession, cutoff_date: date, actor_user_id: UUID, now: datetime
) -> PaymentBatch:
    """Batch the claims that were approved on or before `cutoff_date` and are in no live batch.

    Raises InvalidInputError if there are none; the caller then rolls back.
    """
    # A concurrent call waits here, and then sees the claims and the number that this one took.
    await session.exec(select_advisory_lock("pulih.create_batch"))
    batch_count = (await session.exec(select(func.count()).select_from(PaymentBatch))).one()
    batch = PaymentBatch(
        batch_no=f"PB-{batch_count + 1:05d}", cutoff_date=cutoff_date, created_at=now
    )
    session.add(batch)
    await session.flush()
    await session.exec(_build_items_insert(batch))
    await _store_totals(session, batch)
    if batch.claim_count == 0:
        raise InvalidInputError({"cutoff_date": FieldError("payments.errors.no_claims")})
    record_batch_change(
        session,
        batch,
        AuditAction.PAYMENT_BATCH_CREATED,
        actor_user_id,
        now,
        cutoff_date=cutoff_date,
        batch_claim_count=batch.claim_count,
    )
    return batch


def _build_items_insert(batch: PaymentBatch) -> Insert:
    claims = _select_unbatched_claims(batch.cutoff_date)
    previous_exports = (
        select(PaymentItem.claim_id, func.max(PaymentBatch.batch_no).label("batch_no"))
        .join_from(PaymentItem, PaymentBatch)
        .where(
            PaymentBatch.status == BatchStatus.DISCARDED, col(PaymentBatch.exported_at).is_not(None)
        )
        .group_by(col(PaymentItem.claim_id))
        .subquery()
    )
    items = (
        select(literal(batch.id).label("batch_id"))
        .add_columns(
            claims.c.id.label("claim_id"),
            claims.c.reference_no,
            claims.c.updated_at.label("approved_at"),
            claims.c.approved_sen,
            col(Member.member_no),
            col(User.name).label("member_name"),
            (~col(User.is_active)).label("is_leaver"),
            previous_exports.c.batch_no.label("previous_export_batch_no"),
        )
        .join_from(claims, Member)
        .join_from(Member, User)
        .outerjoin(previous_exports, previous_exports.c.claim_id == claims.c.id)
    )
    return insert(PaymentItem).from_select(items.selected_columns.keys(), items)


def _select_unbatched_claims(cutoff_date: date) -> Subquery:
    return (
        select(Claim)
        .where(
            Claim.status == ClaimStatus.APPROVED,
            # An approved claim never changes, so `updated_at` is the time of its approval.
            Claim.updated_at <= datetime.combine(cutoff_date, time.max, MALAYSIA_TIME_ZONE),
            ~exists().where(col(PaymentItem.claim_id) == Claim.id, col(PaymentItem.is_live)),
        )
        .order_by(col(Claim.updated_at))
        .limit(MAX_BATCH_CLAIM_COUNT)
        .subquery()
    )


async def _store_totals(session: AsyncSession, batch: PaymentBatch) -> None:
    statement = select(
        func.count().label("claim_count"),
        func.count(distinct(col(PaymentItem.member_no))).label("member_count"),
        func.count(col(PaymentItem.previous_export_batch_no)).label("previously_exported_count"),
        func.coalesce(func.sum(PaymentItem.approved_sen), 0).label("total_sen"),
    ).where(PaymentItem.batch_id == batch.id)
    connection = await session.connection()
    batch.sqlmodel_update(dict((await connection.execute(statement)).mappings().one()))
