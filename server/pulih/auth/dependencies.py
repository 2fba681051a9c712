from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import OAuth2PasswordBearer

from pulih.auth.authentication import AuthenticatedUser, authenticate_access_token
from pulih.dependencies import DatabaseSession, get_app_context

bearer_scheme = OAuth2PasswordBearer(tokenUrl="/auth/session")


async def get_current_user(
    request: Request,
    access_token: Annotated[str, Depends(bearer_scheme)],
    session: DatabaseSession,
) -> AuthenticatedUser:
    context = get_app_context(request)
    now = context.clock.get_current_time()
    return await authenticate_access_token(session, access_token, context.settings, now)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
