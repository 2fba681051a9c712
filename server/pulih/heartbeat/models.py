from datetime import datetime

from sqlmodel import Field, SQLModel


class Heartbeat(SQLModel, table=True):
    """The time of the latest heartbeat of one background process."""

    __tablename__ = "heartbeats"

    process_name: str = Field(primary_key=True)
    recorded_at: datetime
