"""CSRF protection: every form carries a signature of the browser's session cookie.

Before sign-in the cookie holds a random value, so the sign-in form is protected the same way.
"""

from http import HTTPStatus

from fastapi import HTTPException, Request
from markupsafe import Markup

from pulih.admin.cookies import SESSION_COOKIE, is_valid_signature, sign_value
from pulih.dependencies import AppSettings
from pulih.settings import Settings

CSRF_FIELD = "csrf_token"


def create_csrf_token(session_cookie: str, settings: Settings) -> str:
    return sign_value("csrf", session_cookie, settings)


def render_csrf_input(session_cookie: str, settings: Settings) -> Markup:
    return Markup('<input type="hidden" name="{}" value="{}">').format(
        CSRF_FIELD, create_csrf_token(session_cookie, settings)
    )


async def has_valid_csrf_token(request: Request, settings: Settings) -> bool:
    session_cookie = request.cookies.get(SESSION_COOKIE)
    token = (await request.form()).get(CSRF_FIELD)
    if not session_cookie or not isinstance(token, str):
        return False
    return is_valid_signature(token, "csrf", session_cookie, settings)


async def verify_csrf_token(request: Request, settings: AppSettings) -> None:
    if request.method not in ("GET", "HEAD") and not await has_valid_csrf_token(request, settings):
        raise HTTPException(HTTPStatus.FORBIDDEN, f"{CSRF_FIELD} does not match the session")
