"""Refetch hints, which PostgreSQL carries to every API process when a transaction commits."""

from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.enums import Role
from pulih.schemas import ApiModel

HINT_CHANNEL = "refetch_hints"

_PUBLISH_HINTS = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class Topic(StrEnum):
    CLAIMS = "claims"
    ALLOCATIONS = "allocations"
    NOTIFICATIONS = "notifications"
    REVIEW_QUEUE = "reviewQueue"


class RefetchMessage(ApiModel):
    type: Literal["refetch"] = "refetch"
    topics: list[Topic]
    claim_id: UUID | None = None


class Hint(BaseModel):
    """A message for one user, or for every user with a role."""

    recipient: UUID | Role
    message: RefetchMessage


async def publish_hints(session: AsyncSession, hints: list[Hint]) -> None:
    payloads = [hint.model_dump_json() for hint in hints]
    connection = await session.connection()
    await connection.execute(_PUBLISH_HINTS, {"channel": HINT_CHANNEL, "payloads": payloads})
