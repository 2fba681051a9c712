from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from pulih.database import create_enum_check, create_enum_type
from pulih.enums import Locale, Role
from pulih.members.verification_codes import generate_verification_code


class Relation(StrEnum):
    SPOUSE = "spouse"
    CHILD = "child"


def generate_auth_subject() -> str:
    return uuid4().hex


class User(SQLModel, table=True):
    """An account. It is activated once it has a `password_hash`. A leaver's is not `is_active`."""

    __tablename__ = "users"
    __table_args__ = (
        create_enum_check("locale", Locale),
        CheckConstraint("roles <@ '{member,verifier,approver}'", name="roles"),
        CheckConstraint("email = lower(email)", name="email_lowercase"),
        Index("ix_users_roles", "roles", postgresql_using="gin"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    auth_subject: str = Field(default_factory=generate_auth_subject, unique=True)
    name: str
    email: str = Field(unique=True)
    password_hash: str | None = Field(default=None, repr=False)
    roles: list[Role] = Field(default_factory=list, sa_type=ARRAY(create_enum_type(Role)))
    locale: Locale = Field(default=Locale.EN, sa_type=create_enum_type(Locale))
    push_enabled: bool = True
    is_active: bool = True
    is_administrator: bool = False
    invited_at: datetime | None = None


class Member(SQLModel, table=True):
    __tablename__ = "members"
    __table_args__ = (Index("uq_members_member_no", text("lower(member_no)"), unique=True),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", unique=True)
    member_no: str
    staff_category: str
    card_valid_year: int
    card_verification_code: str = Field(default_factory=generate_verification_code, repr=False)


class Dependant(SQLModel, table=True):
    __tablename__ = "dependants"
    __table_args__ = (
        create_enum_check("relation", Relation),
        Index("uq_dependants_member_id_name", "member_id", text("lower(name)"), unique=True),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    member_id: UUID = Field(foreign_key="members.id")
    name: str
    relation: Relation = Field(sa_type=create_enum_type(Relation))
    birth_date: date
    coverage_end_date: date | None = None
    is_active: bool = True

    def is_covered_on(self, treatment_date: date) -> bool:
        """`coverage_end_date` is the last covered day."""
        return self.is_active and (
            self.coverage_end_date is None or treatment_date <= self.coverage_end_date
        )
