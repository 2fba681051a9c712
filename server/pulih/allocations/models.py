from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field, SQLModel


class Allocation(SQLModel, table=True):
    __tablename__ = "allocations"
    __table_args__ = (
        UniqueConstraint("member_id", "year"),
        CheckConstraint("spent_sen >= 0", name="spent_not_negative"),
        CheckConstraint("pending_sen >= 0", name="pending_not_negative"),
        CheckConstraint("spent_sen + pending_sen <= limit_sen", name="within_limit"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    member_id: UUID = Field(foreign_key="members.id")
    year: int
    limit_sen: int
    spent_sen: int = 0
    pending_sen: int = 0

    @property
    def available_sen(self) -> int:
        return self.limit_sen - self.spent_sen - self.pending_sen
