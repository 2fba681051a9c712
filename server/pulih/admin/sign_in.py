"""Sign-in, sign-out and the language switch."""

import secrets
from contextlib import suppress
from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError

from pulih.admin import cookies
from pulih.admin.csrf import render_csrf_input
from pulih.admin.forms import FormValues
from pulih.admin.urls import ADMIN_PATH, SIGN_IN_PATH, build_url, sanitize_redirect_url
from pulih.auth.credentials import verify_credentials
from pulih.auth.schemas import SignInRequest
from pulih.auth.sessions import create_sign_in_session, revoke_session
from pulih.auth.tokens import TokenAudience, TokenPayload, decode_token, encode_token
from pulih.dependencies import AppSettings, DatabaseSession, DatabaseSessionFactory, Now
from pulih.enums import Locale
from pulih.errors import DomainError, ErrorCode
from pulih.fields.text import clean_text
from pulih.settings import Settings
from pulih.web.responses import render_page

SESSION_LIFETIME = timedelta(hours=10)

router = APIRouter()


@router.get(SIGN_IN_PATH)
async def show_sign_in_form(request: Request, settings: AppSettings) -> Response:
    return _render_sign_in_form(request, settings)


@router.post(SIGN_IN_PATH)
async def create_session(
    request: Request,
    values: FormValues,
    session: DatabaseSession,
    session_factory: DatabaseSessionFactory,
    settings: AppSettings,
    now: Now,
) -> Response:
    email = clean_text(values.get("email", ""))
    try:
        credentials = SignInRequest(username=email, password=values.get("password", ""))
        user = await verify_credentials(session_factory, email, credentials.password, now)
        if not user.is_administrator:
            raise DomainError(ErrorCode.ROLE_REQUIRED, f"user_id={user.id} is not an administrator")
        sign_in_session = await create_sign_in_session(session, user, SESSION_LIFETIME, now)
    except ValidationError:
        return _render_sign_in_form(request, settings, email, ErrorCode.INVALID_CREDENTIALS)
    except DomainError as error:
        return _render_sign_in_form(request, settings, email, error.code)
    await session.commit()

    payload = TokenPayload(
        audience=TokenAudience.BACK_OFFICE,
        auth_subject=user.auth_subject,
        session_id=sign_in_session.id,
        expires_at=sign_in_session.expires_at,
    )
    response = _redirect_to_url(request.query_params.get("next", ""))
    token = encode_token(payload, settings.secret_key)
    cookies.set_cookie(response, cookies.SESSION_COOKIE, token, settings)
    cookies.write_locale(response, cookies.read_locale(request), settings)
    return response


@router.post(f"{ADMIN_PATH}/sign-out")
async def revoke_current_session(
    request: Request, session: DatabaseSession, settings: AppSettings, now: Now
) -> Response:
    token = request.cookies[cookies.SESSION_COOKIE]
    # An expired token has no session left to revoke.
    with suppress(DomainError):
        payload = decode_token(token, TokenAudience.BACK_OFFICE, settings.secret_key, now)
        await revoke_session(session, payload.session_id)
        await session.commit()
    response = _redirect_to_url(SIGN_IN_PATH)
    cookies.delete_cookie(response, cookies.SESSION_COOKIE, settings)
    return response


@router.post(f"{ADMIN_PATH}/language")
async def change_language(values: FormValues, settings: AppSettings) -> Response:
    response = _redirect_to_url(values.get("next", ""))
    locale = Locale.MS if values.get("locale") == Locale.MS else Locale.EN
    cookies.write_locale(response, locale, settings)
    return response


def _redirect_to_url(url: str) -> Response:
    return RedirectResponse(sanitize_redirect_url(url), HTTPStatus.SEE_OTHER)


def _render_sign_in_form(
    request: Request, settings: Settings, email: str = "", error_code: ErrorCode | None = None
) -> Response:
    locale = cookies.read_locale(request)
    session_cookie = request.cookies.get(cookies.SESSION_COOKIE) or secrets.token_urlsafe()
    response = render_page(
        "admin/templates/sign_in.html",
        locale,
        error_code.http_status if error_code else HTTPStatus.OK,
        organisation_name=settings.organisation_name,
        language_url=build_url(request, lang=Locale.MS if locale is Locale.EN else Locale.EN),
        csrf_input=render_csrf_input(session_cookie, settings),
        email=email,
        error_code=error_code,
        is_unsaved="unsaved" in request.query_params,
    )
    cookies.set_cookie(response, cookies.SESSION_COOKIE, session_cookie, settings)
    return response
