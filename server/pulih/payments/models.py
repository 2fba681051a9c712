from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from pulih.database import create_enum_check, create_enum_type


class BatchStatus(StrEnum):
    UNPAID = "unpaid"
    PAID = "paid"
    DISCARDED = "discarded"


class PaymentBatch(SQLModel, table=True):
    """Approved claims that are paid together. `total_sen` is the control total."""

    __tablename__ = "payment_batches"
    __table_args__ = (
        create_enum_check("status", BatchStatus),
        CheckConstraint(
            "(status = 'paid') = (paid_on IS NOT NULL AND payment_reference IS NOT NULL)",
            name="payment_matches_status",
        ),
        CheckConstraint(
            "status <> 'discarded' OR exported_at IS NULL OR discard_reason IS NOT NULL",
            name="exported_discard_has_reason",
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    batch_no: str = Field(unique=True)
    status: BatchStatus = Field(default=BatchStatus.UNPAID, sa_type=create_enum_type(BatchStatus))
    cutoff_date: date
    claim_count: int = 0
    member_count: int = 0
    previously_exported_count: int = 0
    total_sen: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime
    exported_at: datetime | None = None
    paid_on: date | None = None
    payment_reference: str | None = None
    discard_reason: str | None = None


class PaymentItem(SQLModel, table=True):
    """A claim in a batch, with a snapshot of every exported value.

    `is_live` is false once the batch is discarded. `previous_export_batch_no` names the latest
    discarded batch in which the claim was exported.
    """

    __tablename__ = "payment_items"
    __table_args__ = (
        # A claim is in at most one batch that is unpaid or paid.
        Index("uq_payment_items_live", "claim_id", unique=True, postgresql_where=text("is_live")),
        # Deleting a draft checks this foreign key.
        Index("ix_payment_items_claim_id", "claim_id"),
    )

    batch_id: UUID = Field(foreign_key="payment_batches.id", primary_key=True)
    claim_id: UUID = Field(foreign_key="claims.id", primary_key=True)
    is_live: bool = True
    reference_no: str
    approved_at: datetime
    approved_sen: int
    member_no: str
    member_name: str
    is_leaver: bool
    previous_export_batch_no: str | None = None
