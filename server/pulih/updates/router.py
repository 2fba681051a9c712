"""`WS /updates`: the client sends its access token, then receives refetch hints."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from pulih.auth.authentication import AuthenticatedUser, authenticate_access_token
from pulih.dependencies import AppContext, get_app_context
from pulih.errors import DomainError
from pulih.schemas import ApiModel
from pulih.updates.hub import Subscription, UpdateHub
from pulih.updates.listener import run_listener

INVALID_TOKEN_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10
LISTENER_TIMEOUT_SECONDS = 10
# Revocation is signalled at once. This interval only bounds how long an expired token works.
ACCESS_CHECK_INTERVAL_SECONDS = 60


class AuthenticationMessage(ApiModel):
    access_token: str


@asynccontextmanager
async def manage_listener(app: FastAPI) -> AsyncIterator[dict[str, UpdateHub]]:
    hub = UpdateHub()
    context: AppContext = app.state.context
    listener_task = asyncio.create_task(run_listener(context.settings.database_url, hub))
    try:
        yield {"update_hub": hub}
    finally:
        listener_task.cancel()
        await asyncio.wait([listener_task])


router = APIRouter(lifespan=manage_listener)


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    hub: UpdateHub = websocket.state.update_hub
    with suppress(WebSocketDisconnect):
        access_token = await _receive_access_token(websocket)
        await _wait_for_listener(hub)
        user = await _authenticate_socket(websocket, access_token)
        with hub.subscribe_user(user.user_id, user.roles) as subscription:
            # A revocation between the first check and the subscription is not signalled.
            await _recheck_access(websocket, access_token, user)
            await websocket.send_json({"type": "ready"})
            await _run_until_first_completes(
                asyncio.create_task(_send_messages(websocket, subscription)),
                asyncio.create_task(_monitor_access(websocket, subscription, access_token, user)),
                asyncio.create_task(_wait_for_disconnect(websocket)),
            )


async def _receive_access_token(websocket: WebSocket) -> str:
    try:
        event = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(event.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        reason = "the first message must be a JSON object with accessToken"
        raise WebSocketException(INVALID_TOKEN_CLOSE_CODE, reason) from error


async def _wait_for_listener(hub: UpdateHub) -> None:
    try:
        await asyncio.wait_for(hub.has_connected.wait(), LISTENER_TIMEOUT_SECONDS)
    except TimeoutError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "no LISTEN connection") from error


async def _authenticate_socket(websocket: WebSocket, access_token: str) -> AuthenticatedUser:
    context = get_app_context(websocket)
    now = context.clock.get_current_time()
    try:
        async with context.session_factory() as session:
            return await authenticate_access_token(session, access_token, context.settings, now)
    except DomainError as error:
        raise WebSocketException(INVALID_TOKEN_CLOSE_CODE, error.code) from error
    except SQLAlchemyError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database unavailable") from error


async def _recheck_access(websocket: WebSocket, access_token: str, user: AuthenticatedUser) -> None:
    """Raise WebSocketException if the token is invalid or the roles of `user` are outdated."""
    if (await _authenticate_socket(websocket, access_token)).roles != user.roles:
        raise WebSocketException(status.WS_1012_SERVICE_RESTART, "roles changed; reconnect")


async def _send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        message = await subscription.messages.get()
        await websocket.send_text(message.model_dump_json())


async def _monitor_access(
    websocket: WebSocket, subscription: Subscription, access_token: str, user: AuthenticatedUser
) -> None:
    while True:
        with suppress(TimeoutError):
            async with asyncio.timeout(ACCESS_CHECK_INTERVAL_SECONDS):
                await subscription.access_changed.wait()
        subscription.access_changed.clear()
        await _recheck_access(websocket, access_token, user)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _run_until_first_completes(*tasks: asyncio.Task[None]) -> None:
    """Cancel the other tasks when one ends, and propagate its exception."""
    try:
        await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
