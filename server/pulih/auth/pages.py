"""The page that an invitation or a password reset link opens."""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse

from pulih.auth.accounts import redeem_password_link
from pulih.auth.password_links import SET_PASSWORD_PATH, find_link_user
from pulih.auth.passwords import hash_password
from pulih.dependencies import DatabaseSession, Now
from pulih.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from pulih.members.models import User
from pulih.web.responses import get_request_locale, render_page

router = APIRouter(include_in_schema=False)


@router.get(SET_PASSWORD_PATH)
async def show_password_form(
    request: Request, session: DatabaseSession, now: Now, token: str = ""
) -> HTMLResponse:
    """Does not consume the link, because mail scanners open every link."""
    user = await find_link_user(session, token, now)
    return _render_invalid_link(request) if user is None else _render_form(request, user, token)


@router.post(SET_PASSWORD_PATH)
async def submit_password_form(
    request: Request,
    session: DatabaseSession,
    now: Now,
    token: str = "",
    password: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
) -> HTMLResponse:
    user = await find_link_user(session, token, now)
    if user is None:
        return _render_invalid_link(request)
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return _render_form(request, user, token, invalid_field="password")
    if confirmation != password:
        return _render_form(request, user, token, invalid_field="confirmation")
    # Returns the connection to the pool for the duration of the hash.
    await session.close()
    password_hash = await hash_password(password)
    if not await redeem_password_link(session, token, password_hash, now):
        return _render_invalid_link(request)
    await session.commit()
    locale = get_request_locale(request, user.locale)
    return render_page("auth/templates/password_saved.html", locale, user=user)


def _render_form(
    request: Request, user: User, token: str, invalid_field: str | None = None
) -> HTMLResponse:
    return render_page(
        "auth/templates/set_password.html",
        get_request_locale(request, user.locale),
        status_code=HTTPStatus.UNPROCESSABLE_ENTITY if invalid_field else HTTPStatus.OK,
        email=user.email,
        is_first_password=user.password_hash is None,
        token_query=urlencode({"token": token}),
        invalid_field=invalid_field,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


def _render_invalid_link(request: Request) -> HTMLResponse:
    return render_page(
        "auth/templates/invalid_link.html",
        get_request_locale(request),
        status_code=HTTPStatus.NOT_FOUND,
    )
