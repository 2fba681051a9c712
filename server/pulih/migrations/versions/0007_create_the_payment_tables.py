"""Create the payment tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "payment_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("batch_no", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unpaid", "paid", "discarded", name="batchstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("cutoff_date", sa.Date(), nullable=False),
        sa.Column("claim_count", sa.Integer(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("previously_exported_count", sa.Integer(), nullable=False),
        sa.Column("total_sen", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("exported_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("paid_on", sa.Date(), nullable=True),
        sa.Column("payment_reference", sqlmodel.AutoString(), nullable=True),
        sa.Column("discard_reason", sqlmodel.AutoString(), nullable=True),
        sa.CheckConstraint(
            "(status = 'paid') = (paid_on IS NOT NULL AND payment_reference IS NOT NULL)",
            name=op.f("ck_payment_batches_payment_matches_status"),
        ),
        sa.CheckConstraint(
            "status <> 'discarded' OR exported_at IS NULL OR discard_reason IS NOT NULL",
            name=op.f("ck_payment_batches_exported_discard_has_reason"),
        ),
        sa.CheckConstraint(
            "status IN ('unpaid', 'paid', 'discarded')", name=op.f("ck_payment_batches_status")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_batches")),
        sa.UniqueConstraint("batch_no", name=op.f("uq_payment_batches_batch_no")),
    )
    op.create_table(
        "payment_items",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("is_live", sa.Boolean(), nullable=False),
        sa.Column("reference_no", sqlmodel.AutoString(), nullable=False),
        sa.Column("approved_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("approved_sen", sa.Integer(), nullable=False),
        sa.Column("member_no", sqlmodel.AutoString(), nullable=False),
        sa.Column("member_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("is_leaver", sa.Boolean(), nullable=False),
        sa.Column("previous_export_batch_no", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["payment_batches.id"], name=op.f("fk_payment_items_batch_id")
        ),
        sa.ForeignKeyConstraint(
            ["claim_id"], ["claims.id"], name=op.f("fk_payment_items_claim_id")
        ),
        sa.PrimaryKeyConstraint("batch_id", "claim_id", name=op.f("pk_payment_items")),
    )
    op.create_index("ix_payment_items_claim_id", "payment_items", ["claim_id"])
    op.create_index(
        "uq_payment_items_live",
        "payment_items",
        ["claim_id"],
        unique=True,
        postgresql_where=sa.text("is_live"),
    )
