from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSON
from sqlmodel import Field, SQLModel

from pulih.database import create_enum_check, create_enum_type


class ImportKind(StrEnum):
    STAFF = "staff"
    DEPENDANTS = "dependants"
    ALLOCATIONS = "allocations"
    CENTRES = "centres"


class ImportUpload(SQLModel, table=True):
    """A file uploaded in the back office, with its preview or, once applied, its result."""

    __tablename__ = "import_uploads"
    __table_args__ = (create_enum_check("kind", ImportKind),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    kind: ImportKind = Field(sa_type=create_enum_type(ImportKind))
    file_name: str
    # An ImportReport. JSON keeps the order of each row's fields, which JSONB would not.
    report: dict[str, JsonValue] = Field(sa_type=JSON, repr=False)
    expires_at: datetime
    is_applied: bool = False


class ImportUploadContent(SQLModel, table=True):
    """The file's bytes until it is applied. A separate table, so that a page never loads them."""

    __tablename__ = "import_upload_contents"

    upload_id: UUID = Field(primary_key=True, foreign_key="import_uploads.id", ondelete="CASCADE")
    content: bytes = Field(repr=False)
