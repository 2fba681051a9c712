"""Reads that the back office's pages and the exports share."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from pulih.allocations.models import Allocation
from pulih.errors import DomainError, ErrorCode
from pulih.payments.models import BatchStatus, PaymentBatch, PaymentItem


async def get_batch(
    session: AsyncSession, batch_id: UUID, *, for_update: bool = False
) -> PaymentBatch:
    batch = await session.get(
        PaymentBatch, batch_id, with_for_update=for_update, populate_existing=True
    )
    if batch is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"batch_id={batch_id} does not exist")
    return batch


async def get_unbatched_total_sen(session: AsyncSession) -> int:
    """Return the approved amount that no live batch holds.

    The spent counters already sum every approved claim, so this reads no claim row.
    """
    approved_sen = select(func.coalesce(func.sum(Allocation.spent_sen), 0))
    batched_sen = select(func.coalesce(func.sum(PaymentBatch.total_sen), 0)).where(
        PaymentBatch.status != BatchStatus.DISCARDED
    )
    statement = select(approved_sen.scalar_subquery() - batched_sen.scalar_subquery())
    return int((await session.exec(statement)).one())


async def get_total_sen_by_status(session: AsyncSession) -> dict[BatchStatus, int]:
    rows = await session.exec(
        select(col(PaymentBatch.status), func.sum(PaymentBatch.total_sen)).group_by(
            PaymentBatch.status
        )
    )
    return dict.fromkeys(BatchStatus, 0) | {status: int(total_sen) for status, total_sen in rows}


def select_member_lines(batch_id: UUID) -> Select[str, str, bool, int, int, int]:
    """One line per member. `previously_exported_sen` is the part that an earlier export held."""
    member_columns = (
        col(PaymentItem.member_no),
        col(PaymentItem.member_name),
        col(PaymentItem.is_leaver),
    )
    total_sen = func.sum(PaymentItem.approved_sen)
    was_exported = col(PaymentItem.previous_export_batch_no).is_not(None)
    statement: Select[str, str, bool, int, int, int] = Select(
        *member_columns,
        func.count().label("claim_count"),
        total_sen.label("total_sen"),
        func.coalesce(total_sen.filter(was_exported), 0).label("previously_exported_sen"),
    )
    return (
        statement.where(PaymentItem.batch_id == batch_id)
        .group_by(*member_columns)
        .order_by(*member_columns)
    )


def select_claim_lines(batch_id: UUID) -> Select[str, str, str, datetime, int, str | None]:
    statement: Select[str, str, str, datetime, int, str | None] = Select(
        col(PaymentItem.reference_no),
        col(PaymentItem.member_no),
        col(PaymentItem.member_name),
        col(PaymentItem.approved_at),
        col(PaymentItem.approved_sen),
        col(PaymentItem.previous_export_batch_no),
    )
    return statement.where(PaymentItem.batch_id == batch_id).order_by(
        PaymentItem.member_no, PaymentItem.reference_no
    )
