from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from pulih.database import create_enum_type


class AuditAction(StrEnum):
    ADMINISTRATOR_CREATED = auto()
    ADMINISTRATOR_REMOVED = auto()
    PASSWORD_SET = auto()
    STAFF_CREATED = auto()
    STAFF_UPDATED = auto()
    STAFF_DEACTIVATED = auto()
    STAFF_REACTIVATED = auto()
    STAFF_INVITED = auto()
    INVITATION_LINK_CREATED = auto()
    CARD_CODE_REISSUED = auto()
    DEPENDANT_CREATED = auto()
    DEPENDANT_UPDATED = auto()
    ALLOCATION_CREATED = auto()
    ALLOCATION_UPDATED = auto()
    YEAR_STARTED = auto()
    CENTRE_CREATED = auto()
    CENTRE_UPDATED = auto()
    CENTRE_DELETED = auto()
    FILE_IMPORTED = auto()
    PAYMENT_BATCH_CREATED = auto()
    PAYMENT_BATCH_EXPORTED = auto()
    PAYMENT_BATCH_PAID = auto()
    PAYMENT_BATCH_DISCARDED = auto()


class AuditEntry(SQLModel, table=True):
    """One change. `actor_user_id` is None for a change made on the command line.

    `subject` labels what changed. `subject_id` is the user's id for a change to a staff member,
    their dependants or their allocations, and otherwise the changed row's id.
    """

    __tablename__ = "audit_entries"
    __table_args__ = (Index("ix_audit_entries_at_id", "at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    at: datetime
    actor_user_id: UUID | None = Field(foreign_key="users.id")
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    subject: str
    subject_id: UUID | None = Field(default=None, index=True)
    before: dict[str, JsonValue] = Field(default_factory=dict, sa_type=JSONB)
    after: dict[str, JsonValue] = Field(default_factory=dict, sa_type=JSONB)
