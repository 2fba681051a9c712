"""Index claims for the back office."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        "ix_claims_spending",
        "claims",
        ["updated_at"],
        unique=False,
        postgresql_include=["approved_sen"],
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        "ix_claims_status_reference_no", "claims", ["status", "reference_no"], unique=False
    )
