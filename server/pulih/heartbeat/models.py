from datetime import datetime

from sqlmodel import Field, SQLModel


class Heartbeat(SQLModel, table=True):
    """The last time that a background process proved that it runs."""

    __tablename__ = "heartbeats"

    process_name: str = Field(primary_key=True)
    recorded_at: datetime
