from http import HTTPStatus

from fastapi import APIRouter

from pulih.auth.accounts import change_password_hash
from pulih.auth.credentials import verify_current_password
from pulih.auth.dependencies import CurrentUser
from pulih.auth.passwords import hash_password
from pulih.dependencies import AppSettings, DatabaseSession, DatabaseSessionFactory, Now
from pulih.error_responses import describe_errors
from pulih.errors import ErrorCode
from pulih.members.models import User
from pulih.profile import service
from pulih.profile.schemas import PasswordChangeRequest, ProfileResponse, ProfileUpdateRequest

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("", operation_id="getProfile")
async def get_profile(
    session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> ProfileResponse:
    """The caller's account, member card and dependants."""
    return await service.get_profile(session, user.user_id, settings)


@router.patch("", operation_id="updateProfile")
async def update_profile(
    body: ProfileUpdateRequest, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> ProfileResponse:
    """Sets the language of pushes and mail, and whether pushes are sent."""
    await service.update_preferences(session, user.user_id, body)
    profile = await service.get_profile(session, user.user_id, settings)
    await session.commit()
    return profile


@router.put(
    "/password",
    operation_id="changePassword",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(ErrorCode.RATE_LIMITED),
)
async def change_password(
    body: PasswordChangeRequest,
    session: DatabaseSession,
    session_factory: DatabaseSessionFactory,
    user: CurrentUser,
    now: Now,
) -> None:
    """Changes the password and ends every other sign-in session."""
    account = await session.get_one(User, user.user_id)
    # Returns the connection to the pool for the duration of the two hashes.
    await session.close()
    await verify_current_password(session_factory, account, body.current_password, now)
    password_hash = await hash_password(body.new_password)
    await change_password_hash(session, user, password_hash)
    await session.commit()
