"""The interface between the delivery outbox and a push provider."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from pulih.notifications.models import PushPlatform


@dataclass(frozen=True)
class PushMessage:
    notification_id: UUID
    title: str
    body: str
    data: dict[str, str]
    expires_at: datetime


class PushStatus(StrEnum):
    SENT = "sent"
    RETRYABLE_ERROR = "retryable_error"
    PERMANENT_ERROR = "permanent_error"
    INVALID_TOKEN = "invalid_token"


@dataclass(frozen=True)
class PushResult:
    status: PushStatus
    reason: str = ""
    min_retry_delay: timedelta = timedelta(0)


class PushSender(Protocol):
    async def send_push(self, device_token: str, message: PushMessage) -> PushResult:
        """Make one attempt. The caller treats an exception as a retryable error."""


PushSenders = Mapping[PushPlatform, PushSender]
