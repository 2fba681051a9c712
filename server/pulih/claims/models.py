from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import CheckConstraint, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from pulih.claims.enums import ClaimAction, ClaimCategory, DocumentKind, DuplicateReason
from pulih.database import create_enum_check, create_enum_type
from pulih.enums import ClaimStatus, Role


class Claim(SQLModel, table=True):
    """A final claim never changes, so its `updated_at` is the time of its decision."""

    __tablename__ = "claims"
    __table_args__ = (
        create_enum_check("category", ClaimCategory),
        create_enum_check("status", ClaimStatus),
        CheckConstraint("year = EXTRACT(YEAR FROM treatment_date)", name="year"),
        CheckConstraint("claimed_sen > 0", name="claimed_positive"),
        CheckConstraint("approved_sen BETWEEN 1 AND claimed_sen", name="approved_in_range"),
        CheckConstraint(
            "(approved_sen IS NOT NULL) = (status = 'approved')", name="approved_matches_status"
        ),
        CheckConstraint(
            "(reference_no IS NULL) = (status = 'draft')", name="reference_matches_status"
        ),
        # A member's claims are scattered over the table, so this holds every column of the list.
        Index(
            "ix_claims_member_list",
            "member_id",
            "treatment_date",
            "created_at",
            "id",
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
        ),
        # The trailing columns let the queue's filters and counts run on the index alone.
        Index(
            "ix_claims_review_queue",
            "submitted_at",
            "id",
            "status",
            "category",
            "treatment_date",
            postgresql_include=["member_id", "verifier_user_ids"],
            postgresql_where=text("status IN ('submitted', 'verified')"),
        ),
        # The back office's claim list and spending chart.
        Index("ix_claims_status_reference_no", "status", "reference_no"),
        Index(
            "ix_claims_spending",
            "updated_at",
            postgresql_include=["approved_sen"],
            postgresql_where=text("status = 'approved'"),
        ),
    )

    id: UUID = Field(primary_key=True)
    member_id: UUID = Field(foreign_key="members.id")
    patient_id: UUID | None = Field(default=None, foreign_key="dependants.id")
    year: int
    treatment_date: date
    provider_name: str
    provider_address: str
    category: ClaimCategory = Field(sa_type=create_enum_type(ClaimCategory))
    claimed_sen: int
    approved_sen: int | None = None
    notes: str | None = None
    status: ClaimStatus = Field(default=ClaimStatus.DRAFT, sa_type=create_enum_type(ClaimStatus))
    reference_no: str | None = Field(default=None, unique=True)
    version: int = 1
    submission_count: int = 0
    verifier_user_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid()))
    created_at: datetime
    submitted_at: datetime | None = None
    updated_at: datetime


class ClaimEvent(SQLModel, table=True):
    """An action applied to the claim at `claim_version`. A submit also has a `snapshot`."""

    __tablename__ = "claim_events"
    __table_args__ = (
        create_enum_check("action", ClaimAction),
        create_enum_check("from_status", ClaimStatus),
        create_enum_check("to_status", ClaimStatus),
        create_enum_check("actor_role", Role),
        UniqueConstraint("claim_id", "claim_version"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    claim_id: UUID = Field(foreign_key="claims.id")
    claim_version: int
    action: ClaimAction = Field(sa_type=create_enum_type(ClaimAction))
    from_status: ClaimStatus = Field(sa_type=create_enum_type(ClaimStatus))
    to_status: ClaimStatus = Field(sa_type=create_enum_type(ClaimStatus))
    actor_user_id: UUID = Field(foreign_key="users.id")
    actor_role: Role = Field(sa_type=create_enum_type(Role))
    comment: str | None = None
    snapshot: dict[str, JsonValue] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    at: datetime


class ClaimDocument(SQLModel, table=True):
    """A document that was ever submitted is retained with `removed_at` instead of deleted."""

    __tablename__ = "claim_documents"
    __table_args__ = (create_enum_check("kind", DocumentKind),)

    id: UUID = Field(primary_key=True)
    claim_id: UUID = Field(foreign_key="claims.id", ondelete="CASCADE", index=True)
    kind: DocumentKind = Field(sa_type=create_enum_type(DocumentKind))
    storage_key: str = Field(unique=True)
    mime: str
    bytes: int
    page_count: int
    sha256: str
    uploaded_at: datetime
    removed_at: datetime | None = None


class ClaimFingerprint(SQLModel, table=True):
    """Two claims that share a `digest` are possible duplicates."""

    __tablename__ = "claim_fingerprints"
    __table_args__ = (
        create_enum_check("reason", DuplicateReason),
        Index("ix_claim_fingerprints_digest_claim_id", "digest", "claim_id"),
    )

    claim_id: UUID = Field(foreign_key="claims.id", primary_key=True)
    digest: bytes = Field(primary_key=True)
    reason: DuplicateReason = Field(sa_type=create_enum_type(DuplicateReason))


class ClaimPayment(SQLModel, table=True):
    """`member_id` repeats the claim's, so that a member's payments are adjacent in an index."""

    __tablename__ = "claim_payments"
    __table_args__ = (
        Index(
            "ix_claim_payments_member_list", "member_id", "claim_id", postgresql_include=["paid_on"]
        ),
    )

    claim_id: UUID = Field(foreign_key="claims.id", primary_key=True)
    member_id: UUID
    paid_on: date


class ReferenceCounter(SQLModel, table=True):
    """Unlike a sequence, a row rolls back with its transaction and so leaves no gap."""

    __tablename__ = "reference_counters"

    year: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    last_number: int
