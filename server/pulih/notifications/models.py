from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from pulih.database import create_enum_check, create_enum_type
from pulih.enums import ClaimStatus


class NotificationType(StrEnum):
    STATUS_CHANGE = "status_change"
    PAYMENT = "payment"


class NotificationAudience(StrEnum):
    MEMBER = "member"
    REVIEWER = "reviewer"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(SQLModel, table=True):
    """One message to one user, with a snapshot of the claim fields that it displays.

    While `is_push_pending` is set, the row is also an entry of the push outbox.
    """

    __tablename__ = "notifications"
    __table_args__ = (
        create_enum_check("notification_type", NotificationType),
        create_enum_check("audience", NotificationAudience),
        create_enum_check("to_status", ClaimStatus),
        Index("ix_notifications_user_id_at_id", "user_id", "at", "id"),
        Index(
            "ix_notifications_unread",
            "user_id",
            "audience",
            "to_status",
            postgresql_where=text("NOT read"),
        ),
        Index("ix_notifications_push_pending", "at", postgresql_where=text("is_push_pending")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    notification_type: NotificationType = Field(sa_type=create_enum_type(NotificationType))
    audience: NotificationAudience = Field(sa_type=create_enum_type(NotificationAudience))
    claim_id: UUID
    reference_no: str
    to_status: ClaimStatus = Field(sa_type=create_enum_type(ClaimStatus))
    provider_name: str
    claimed_sen: int
    approved_sen: int | None = None
    comment: str | None = None
    read: bool = False
    is_push_pending: bool = True
    at: datetime


class PushToken(SQLModel, table=True):
    """The device token of one sign-in session. It is deleted with that session."""

    __tablename__ = "push_tokens"
    __table_args__ = (create_enum_check("platform", PushPlatform),)

    session_id: UUID = Field(
        foreign_key="sign_in_sessions.id", ondelete="CASCADE", primary_key=True
    )
    token: str = Field(unique=True, repr=False)
    platform: PushPlatform = Field(sa_type=create_enum_type(PushPlatform))


class PushDelivery(SQLModel, table=True):
    """A push that one device has yet to be sent, with its own retry schedule."""

    __tablename__ = "push_deliveries"
    __table_args__ = (Index("ix_push_deliveries_due", "is_low_priority", "next_attempt_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    notification_id: UUID = Field(foreign_key="notifications.id")
    session_id: UUID = Field(foreign_key="push_tokens.session_id", ondelete="CASCADE", index=True)
    is_low_priority: bool
    attempt_count: int = 0
    next_attempt_at: datetime
