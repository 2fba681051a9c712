from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class SignInSession(SQLModel, table=True):
    """One sign-in on one phone or browser. Deleting the row revokes its tokens."""

    __tablename__ = "sign_in_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    refresh_generation: int = 0
    created_at: datetime
    expires_at: datetime


class PasswordLink(SQLModel, table=True):
    """A single-use link to the set-password page."""

    __tablename__ = "password_links"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime


class ThrottleCounter(SQLModel, table=True):
    """The attempts of one subject in the window that ends at `expires_at`."""

    __tablename__ = "throttle_counters"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
