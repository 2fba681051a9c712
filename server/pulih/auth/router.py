from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response

from pulih.auth import accounts, sessions
from pulih.auth.authentication import SessionEndedError
from pulih.auth.credentials import verify_credentials
from pulih.auth.schemas import (
    PasswordResetRequest,
    RefreshTokenRequest,
    SignInRequest,
    TokenResponse,
)
from pulih.dependencies import AppSettings, DatabaseSession, DatabaseSessionFactory, Now, Tasks
from pulih.error_responses import describe_errors
from pulih.errors import ErrorCode
from pulih.task_queue import TaskName

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/session",
    operation_id="createSession",
    responses=describe_errors(
        ErrorCode.INVALID_CREDENTIALS, ErrorCode.NOT_REGISTERED, ErrorCode.RATE_LIMITED
    ),
)
async def create_session(
    form: Annotated[SignInRequest, Form()],
    session: DatabaseSession,
    session_factory: DatabaseSessionFactory,
    settings: AppSettings,
    now: Now,
) -> TokenResponse:
    """Signs in with an email address or a staff number."""
    user = await verify_credentials(session_factory, form.username, form.password, now)
    tokens = await sessions.start_app_session(session, user, settings, now)
    await session.commit()
    return _build_token_response(tokens)


@router.post(
    "/refresh", operation_id="refreshSession", responses=describe_errors(ErrorCode.INVALID_TOKEN)
)
async def refresh_session(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings, now: Now
) -> TokenResponse:
    """Rotates the refresh token. It can be repeated until the new refresh token is used."""
    tokens = await sessions.rotate_refresh_token(session, body.refresh_token, settings, now)
    await session.commit()
    if tokens is None:
        raise SessionEndedError
    return _build_token_response(tokens)


@router.post("/revoke", operation_id="revokeSession", status_code=HTTPStatus.NO_CONTENT)
async def revoke_session(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings, now: Now
) -> None:
    """Signs out. It also succeeds for a token that is already invalid."""
    await sessions.revoke_refresh_token(session, body.refresh_token, settings, now)
    await session.commit()


@router.post(
    "/password-reset",
    operation_id="requestPasswordReset",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
)
async def request_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, tasks: Tasks, now: Now
) -> None:
    """Mails a link that sets a first or a new password. An unknown username also gets 202."""
    await accounts.request_password_reset(session, body.username, now)
    await session.commit()
    tasks.trigger_task(TaskName.DELIVER_MAIL)


def _build_token_response(tokens: sessions.TokenPair) -> TokenResponse:
    return TokenResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        token_type="bearer",
        expires_in=int(sessions.ACCESS_TOKEN_LIFETIME.total_seconds()),
    )
