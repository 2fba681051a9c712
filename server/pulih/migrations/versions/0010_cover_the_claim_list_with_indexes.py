"""Cover the claim list with indexes."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.drop_index("ix_claims_member_list", table_name="claims")
    op.create_index(
        "ix_claims_member_list",
        "claims",
        ["member_id", "treatment_date", "created_at", "id"],
        unique=False,
        postgresql_include=[
            "reference_no",
            "status",
            "version",
            "year",
            "patient_id",
            "provider_name",
            "provider_address",
            "category",
            "claimed_sen",
            "approved_sen",
            "submitted_at",
            "updated_at",
        ],
    )
    op.add_column("claim_payments", sa.Column("member_id", sa.Uuid(), nullable=True))
    op.execute(
        "UPDATE claim_payments SET member_id = claims.member_id "
        "FROM claims WHERE claims.id = claim_payments.claim_id"
    )
    op.alter_column("claim_payments", "member_id", nullable=False)
    op.create_index(
        "ix_claim_payments_member_list",
        "claim_payments",
        ["member_id", "claim_id"],
        unique=False,
        postgresql_include=["paid_on"],
    )
