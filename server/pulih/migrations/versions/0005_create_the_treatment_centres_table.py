"""Create the treatment centres table."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "treatment_centres",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("centre_code", sqlmodel.AutoString(), nullable=True),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "clinic",
                "hospital",
                "dental",
                "optical",
                name="centretype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_panel", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("address", sqlmodel.AutoString(), nullable=True),
        sa.Column("town", sqlmodel.AutoString(), nullable=True),
        sa.Column("district", sqlmodel.AutoString(), nullable=True),
        sa.Column("postcode", sqlmodel.AutoString(), nullable=True),
        sa.Column("state", sqlmodel.AutoString(), nullable=True),
        sa.Column("phone", sqlmodel.AutoString(), nullable=True),
        sa.Column("hours", sqlmodel.AutoString(), nullable=True),
        sa.Column("search_terms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint(
            "type IN ('clinic', 'hospital', 'dental', 'optical')",
            name=op.f("ck_treatment_centres_type"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_treatment_centres")),
        sa.UniqueConstraint("centre_code", name=op.f("uq_treatment_centres_centre_code")),
    )
    op.create_index(
        "ix_treatment_centres_lat_lng", "treatment_centres", ["lat", "lng"], unique=False
    )
    op.create_index(
        "ix_treatment_centres_search_terms",
        "treatment_centres",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
