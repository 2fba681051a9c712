from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSON
from sqlmodel import Field, SQLModel


class FormDraft(SQLModel, table=True):
    """The text of a form that was submitted after its sign-in session ended."""

    __tablename__ = "form_drafts"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    path: str
    # JSON accepts a NUL character in the text, which JSONB would not.
    field_values: dict[str, str] = Field(sa_type=JSON, repr=False)
    expires_at: datetime
