from http import HTTPStatus

from fastapi import APIRouter

from pulih.auth.dependencies import CurrentUser
from pulih.dependencies import DatabaseSession, PageCursor, PageLimit
from pulih.limits import DEFAULT_PAGE_SIZE
from pulih.notifications import inbox
from pulih.notifications.push import tokens
from pulih.notifications.schemas import (
    MarkNotificationsReadRequest,
    NotificationPageResponse,
    PushTokenRequest,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications", operation_id="listNotifications")
async def list_notifications(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
) -> NotificationPageResponse:
    """List the caller's notifications, newest first."""
    return await inbox.list_notifications(session, user, cursor, limit)


@router.post(
    "/notifications/read", operation_id="markNotificationsRead", status_code=HTTPStatus.NO_CONTENT
)
async def mark_notifications_read(
    session: DatabaseSession, user: CurrentUser, body: MarkNotificationsReadRequest
) -> None:
    await inbox.mark_notifications_read(session, user.user_id, body.notification_ids)
    await session.commit()


@router.put("/me/push-token", operation_id="registerPushToken", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    session: DatabaseSession, user: CurrentUser, body: PushTokenRequest
) -> None:
    """Bind the device's native APNs or FCM token to the caller's sign-in session."""
    await tokens.register_push_token(session, user.session_id, body.token, body.platform)
    await session.commit()
