from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pulih.enums import ClaimStatus
from pulih.limits import MAX_PAGE_SIZE
from pulih.notifications.models import NotificationAudience, NotificationType, PushPlatform
from pulih.pagination import PageResponse
from pulih.schemas import ApiModel

MAX_UNREAD_COUNT = 1000
MAX_PUSH_TOKEN_LENGTH = 1024
# Printable ASCII. An APNs token becomes a URL path segment, so it must not be "." or "..".
PUSH_TOKEN_PATTERN = r"^[A-Za-z0-9_-][!-~]*$"


class NotificationResponse(ApiModel):
    id: UUID
    notification_type: NotificationType
    audience: NotificationAudience
    claim_id: UUID
    reference_no: str
    to_status: ClaimStatus
    provider_name: str
    claimed_sen: int
    approved_sen: int | None
    comment: str | None
    read: bool
    at: datetime


class NotificationPageResponse(PageResponse[NotificationResponse]):
    unread_count: int = Field(description=f"Counted up to {MAX_UNREAD_COUNT}.")


class MarkNotificationsReadRequest(ApiModel):
    notification_ids: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)] | None = Field(
        default=None, description="Absent or null marks every notification as read."
    )


class PushTokenRequest(ApiModel):
    token: str = Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=PUSH_TOKEN_PATTERN)
    platform: PushPlatform
