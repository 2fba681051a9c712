from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from pulih.database import create_enum_check, create_enum_type


class MailKind(StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"
    EMAIL_CHANGED = "email_changed"


class PendingMail(SQLModel, table=True):
    """An unsent mail. Its text is composed on delivery, so no row holds a link's token."""

    __tablename__ = "mail_outbox"
    __table_args__ = (
        create_enum_check("kind", MailKind),
        UniqueConstraint("user_id", "kind", "recipient"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    kind: MailKind = Field(sa_type=create_enum_type(MailKind))
    recipient: str
    created_at: datetime = Field(index=True)
    next_attempt_at: datetime
    attempt_count: int = 0
    has_failed: bool = False
