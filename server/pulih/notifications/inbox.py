"""A user's list of notifications."""

from collections.abc import Collection
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import ARRAY, String, and_, any_, bindparam, func, or_, select, tuple_
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser
from pulih.database import match_any_id
from pulih.notifications.models import Notification, NotificationAudience
from pulih.notifications.schemas import MAX_UNREAD_COUNT, NotificationPageResponse
from pulih.notifications.service import REVIEWER_ROLE_BY_STATUS
from pulih.pagination import Cursor, split_page

# A reviewer's notification quotes another member's claim, so it is hidden once the role is lost.
_IS_VISIBLE = and_(
    col(Notification.user_id) == bindparam("user_id"),
    or_(
        col(Notification.audience) == NotificationAudience.MEMBER,
        col(Notification.to_status) == any_(bindparam("queue_statuses", type_=ARRAY(String()))),
    ),
)
# The limit bounds the cost for a reviewer who never opens the list.
_UNREAD_ROWS = (
    select(1).where(_IS_VISIBLE, ~col(Notification.read)).limit(MAX_UNREAD_COUNT).subquery()
)
_UNREAD_COUNT = select(func.count()).select_from(_UNREAD_ROWS)
_SELECT_PAGE = (
    select(Notification, _UNREAD_COUNT.label("unread_count"))
    .where(_IS_VISIBLE)
    .order_by(col(Notification.at).desc(), col(Notification.id).desc())
    .limit(bindparam("row_count"))
)


class _NotificationCursor(Cursor):
    at: AwareDatetime
    id: UUID


async def list_notifications(
    session: AsyncSession, user: AuthenticatedUser, cursor: str | None, limit: int
) -> NotificationPageResponse:
    statement = _SELECT_PAGE
    if cursor is not None:
        last_key = _NotificationCursor.decode(cursor)
        sort_key = tuple_(col(Notification.at), col(Notification.id))
        statement = statement.where(sort_key < (last_key.at, last_key.id))
    queue_statuses = [
        status.value for status, role in REVIEWER_ROLE_BY_STATUS.items() if role in user.roles
    ]
    params = {"user_id": user.user_id, "queue_statuses": queue_statuses, "row_count": limit + 1}
    # The connection returns plain rows, which cost much less than ORM instances.
    connection = await session.connection()
    rows = (await connection.execute(statement, params)).all()
    items, next_cursor = split_page(
        rows, limit, lambda row: _NotificationCursor(at=row.at, id=row.id)
    )
    unread_count = rows[0].unread_count if rows else await connection.scalar(_UNREAD_COUNT, params)
    return NotificationPageResponse.model_validate(
        {"items": items, "next_cursor": next_cursor, "unread_count": unread_count},
        by_alias=False,
        by_name=True,
    )


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, notification_ids: Collection[UUID] | None
) -> None:
    """Mark the user's `notification_ids` as read, or all of their notifications for None."""
    statement = (
        update(Notification)
        .where(col(Notification.user_id) == user_id, ~col(Notification.read))
        .values(read=True)
        .execution_options(synchronize_session=False)
    )
    if notification_ids is not None:
        statement = statement.where(match_any_id(col(Notification.id), notification_ids))
    await session.exec(statement)
