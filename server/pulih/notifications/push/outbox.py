"""The database side of push delivery. Any number of workers can share it."""

import random
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, or_
from sqlmodel import col, delete, func, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.models import SignInSession
from pulih.database import match_any_id
from pulih.members.models import User
from pulih.notifications.models import (
    Notification,
    NotificationAudience,
    NotificationType,
    PushDelivery,
    PushPlatform,
    PushToken,
)
from pulih.notifications.push.content import PUSH_LIFETIME, build_push_message
from pulih.notifications.push.sender import PushMessage, PushResult, PushStatus
from pulih.notifications.push.tokens import delete_push_token
from pulih.notifications.service import REVIEWER_ROLE_BY_STATUS

FAN_OUT_BATCH_SIZE = 1000
LEASE_DURATION = timedelta(seconds=30)
# Google asks for at least 10 seconds before the first retry.
INITIAL_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 3600
MAX_JITTER_FACTOR = 1.25


@dataclass(frozen=True)
class LeasedPush:
    delivery_id: UUID
    attempt_count: int
    platform: PushPlatform
    device_token: str = field(repr=False)
    message: PushMessage


async def fan_out_notifications(
    session: AsyncSession, platforms: Collection[PushPlatform], now: datetime
) -> int:
    """Create one delivery per device for a batch of pending notifications; return its size."""
    pending_ids = await session.exec(
        select(Notification.id)
        .where(Notification.is_push_pending)
        .order_by(col(Notification.at))
        .limit(FAN_OUT_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    notification_ids = pending_ids.all()
    if not notification_ids:
        return 0
    is_in_batch = match_any_id(col(Notification.id), notification_ids)
    deliveries = (
        select(func.gen_random_uuid(), Notification.id, PushToken.session_id, Notification.at)
        # A payment batch adds thousands of pushes at once, which must not delay a status change.
        .add_columns(col(Notification.notification_type) == NotificationType.PAYMENT)
        .join_from(Notification, User)
        .join_from(User, SignInSession)
        .join_from(SignInSession, PushToken)
        .where(is_in_batch, _match_deliverable(now), col(PushToken.platform).in_(platforms))
        # Without the lock, a concurrent sign-out would fail the foreign key check.
        .with_for_update(of=PushToken, read=True, key_share=True)
    )
    column_names = ["id", "notification_id", "session_id", "next_attempt_at", "is_low_priority"]
    await session.exec(insert(PushDelivery).from_select(column_names, deliveries))
    await session.exec(update(Notification).where(is_in_batch).values(is_push_pending=False))
    return len(notification_ids)


async def lease_due_pushes(
    session: AsyncSession, platform: PushPlatform, limit: int, now: datetime
) -> list[LeasedPush]:
    """Reserve due deliveries. One whose result is never recorded is due again after its lease."""
    rows = await session.exec(
        select(PushDelivery, Notification, PushToken, col(User.locale))
        .join_from(PushDelivery, PushToken)
        .join_from(PushToken, SignInSession)
        .join_from(PushDelivery, Notification)
        .join_from(Notification, User)
        .where(
            PushToken.platform == platform,
            PushDelivery.next_attempt_at <= now,
            _match_deliverable(now),
        )
        .order_by(col(PushDelivery.is_low_priority), col(PushDelivery.next_attempt_at))
        .limit(limit)
        .with_for_update(of=PushDelivery, skip_locked=True)
    )
    pushes = []
    for delivery, notification, token, locale in rows:
        delivery.attempt_count += 1
        delivery.next_attempt_at = now + LEASE_DURATION
        message = build_push_message(notification, locale)
        pushes.append(
            LeasedPush(delivery.id, delivery.attempt_count, token.platform, token.token, message)
        )
    return pushes


async def delete_undeliverable_pushes(session: AsyncSession, now: datetime) -> None:
    """Delete the retries that have expired, or that their device may no longer receive."""
    delivery_ids = (
        select(PushDelivery.id)
        .join_from(PushDelivery, PushToken)
        .join_from(PushToken, SignInSession)
        .join_from(PushDelivery, Notification)
        .join_from(Notification, User)
        .where(~_match_deliverable(now))
        .with_for_update(of=PushDelivery, skip_locked=True)
    )
    await session.exec(delete(PushDelivery).where(col(PushDelivery.id).in_(delivery_ids)))


async def record_push_result(
    session: AsyncSession, push: LeasedPush, result: PushResult, now: datetime
) -> None:
    is_delivery = col(PushDelivery.id) == push.delivery_id
    match result.status:
        case PushStatus.SENT | PushStatus.PERMANENT_ERROR:
            await session.exec(delete(PushDelivery).where(is_delivery))
        case PushStatus.INVALID_TOKEN:
            await delete_push_token(session, push.device_token)
        case PushStatus.RETRYABLE_ERROR:
            retry_at = now + compute_retry_delay(push.attempt_count, result.min_retry_delay)
            await session.exec(
                update(PushDelivery).where(is_delivery).values(next_attempt_at=retry_at)
            )


def compute_retry_delay(attempt_count: int, min_retry_delay: timedelta) -> timedelta:
    """Exponential backoff with jitter, and never less than the provider's `min_retry_delay`."""
    backoff_seconds = INITIAL_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    backoff = timedelta(seconds=min(backoff_seconds, MAX_RETRY_DELAY_SECONDS))
    return max(backoff, min_retry_delay) * random.uniform(1, MAX_JITTER_FACTOR)


def _match_deliverable(now: datetime) -> ColumnElement[bool]:
    reviewer_role_matches = [
        and_(col(Notification.to_status) == status, any_(col(User.roles)) == role)
        for status, role in REVIEWER_ROLE_BY_STATUS.items()
    ]
    return and_(
        col(User.is_active),
        col(User.push_enabled),
        col(SignInSession.expires_at) > now,
        col(Notification.at) > now - PUSH_LIFETIME,
        or_(col(Notification.audience) == NotificationAudience.MEMBER, *reviewer_role_matches),
    )
