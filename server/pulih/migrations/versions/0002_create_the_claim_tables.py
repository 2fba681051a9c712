"""Create the claim tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "reference_counters",
        sa.Column("year", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("year", name=op.f("pk_reference_counters")),
    )
    op.create_table(
        "claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("treatment_date", sa.Date(), nullable=False),
        sa.Column("provider_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("provider_address", sqlmodel.AutoString(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("claimed_sen", sa.Integer(), nullable=False),
        sa.Column("approved_sen", sa.Integer(), nullable=True),
        sa.Column("notes", sqlmodel.AutoString(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reference_no", sqlmodel.AutoString(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("submission_count", sa.Integer(), nullable=False),
        sa.Column("verifier_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("submitted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "(approved_sen IS NOT NULL) = (status = 'approved')",
            name=op.f("ck_claims_approved_matches_status"),
        ),
        sa.CheckConstraint(
            "(reference_no IS NULL) = (status = 'draft')",
            name=op.f("ck_claims_reference_matches_status"),
        ),
        sa.CheckConstraint(
            "category IN ('outpatient', 'dental', 'optical', 'specialist', 'medication')",
            name=op.f("ck_claims_category"),
        ),
        sa.CheckConstraint(
            "status IN ('draft', 'submitted', 'returned', 'verified', "
            "'approved', 'rejected', 'cancelled')",
            name=op.f("ck_claims_status"),
        ),
        sa.CheckConstraint(
            "approved_sen BETWEEN 1 AND claimed_sen", name=op.f("ck_claims_approved_in_range")
        ),
        sa.CheckConstraint("claimed_sen > 0", name=op.f("ck_claims_claimed_positive")),
        sa.CheckConstraint("year = EXTRACT(YEAR FROM treatment_date)", name=op.f("ck_claims_year")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_claims_member_id")),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["dependants.id"], name=op.f("fk_claims_patient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claims")),
        sa.UniqueConstraint("reference_no", name=op.f("uq_claims_reference_no")),
    )
    op.create_index(
        "ix_claims_member_list",
        "claims",
        ["member_id", "treatment_date", "created_at", "id"],
    )
    op.create_index(
        "ix_claims_review_queue",
        "claims",
        ["submitted_at", "id", "status", "category", "treatment_date"],
        postgresql_include=["member_id", "verifier_user_ids"],
        postgresql_where=sa.text("status IN ('submitted', 'verified')"),
    )
    op.create_table(
        "claim_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("storage_key", sqlmodel.AutoString(), nullable=False),
        sa.Column("mime", sqlmodel.AutoString(), nullable=False),
        sa.Column("bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("sha256", sqlmodel.AutoString(), nullable=False),
        sa.Column("uploaded_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("removed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint("kind IN ('receipt', 'support')", name=op.f("ck_claim_documents_kind")),
        sa.ForeignKeyConstraint(
            ["claim_id"],
            ["claims.id"],
            name=op.f("fk_claim_documents_claim_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claim_documents")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_claim_documents_storage_key")),
    )
    op.create_index(op.f("ix_claim_documents_claim_id"), "claim_documents", ["claim_id"])
    op.create_table(
        "claim_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("claim_version", sa.Integer(), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("from_status", sa.String(32), nullable=False),
        sa.Column("to_status", sa.String(32), nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_role", sa.String(32), nullable=False),
        sa.Column("comment", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "snapshot", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "action IN ('submit', 'cancel', 'verify', 'return', 'reject', 'approve')",
            name=op.f("ck_claim_events_action"),
        ),
        sa.CheckConstraint(
            "actor_role IN ('member', 'verifier', 'approver')",
            name=op.f("ck_claim_events_actor_role"),
        ),
        sa.CheckConstraint(
            "from_status IN ('draft', 'submitted', 'returned', 'verified', "
            "'approved', 'rejected', 'cancelled')",
            name=op.f("ck_claim_events_from_status"),
        ),
        sa.CheckConstraint(
            "to_status IN ('draft', 'submitted', 'returned', 'verified', "
            "'approved', 'rejected', 'cancelled')",
            name=op.f("ck_claim_events_to_status"),
        ),
        sa.ForeignKeyConstraint(
            ["actor_user_id"], ["users.id"], name=op.f("fk_claim_events_actor_user_id")
        ),
        sa.ForeignKeyConstraint(["claim_id"], ["claims.id"], name=op.f("fk_claim_events_claim_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claim_events")),
        sa.UniqueConstraint(
            "claim_id", "claim_version", name=op.f("uq_claim_events_claim_id_claim_version")
        ),
    )
    op.create_table(
        "claim_fingerprints",
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("digest", sa.LargeBinary(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.CheckConstraint(
            "reason IN ('same_receipt', 'same_treatment')",
            name=op.f("ck_claim_fingerprints_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["claim_id"], ["claims.id"], name=op.f("fk_claim_fingerprints_claim_id")
        ),
        sa.PrimaryKeyConstraint("claim_id", "digest", name=op.f("pk_claim_fingerprints")),
    )
    op.create_index(
        "ix_claim_fingerprints_digest_claim_id",
        "claim_fingerprints",
        ["digest", "claim_id"],
    )
    op.create_table(
        "claim_payments",
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["claim_id"], ["claims.id"], name=op.f("fk_claim_payments_claim_id")
        ),
        sa.PrimaryKeyConstraint("claim_id", name=op.f("pk_claim_payments")),
    )
