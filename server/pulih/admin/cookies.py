"""The back office's cookies, and the signatures that protect their values."""

import hmac
from urllib.parse import quote, unquote

from fastapi import Request, Response

from pulih.admin.urls import ADMIN_PATH
from pulih.enums import Locale
from pulih.settings import Settings
from pulih.web.responses import get_request_locale

SESSION_COOKIE = "pulih_session"
LOCALE_COOKIE = "pulih_locale"
FLASH_COOKIE = "pulih_flash"

LOCALE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
FLASH_MAX_AGE_SECONDS = 60


def set_cookie(
    response: Response, name: str, value: str, settings: Settings, max_age: int | None = None
) -> None:
    response.set_cookie(
        name,
        value,
        max_age=max_age,
        path=ADMIN_PATH,
        secure=settings.public_url.startswith("https://"),
        httponly=True,
        samesite="lax",
    )


def delete_cookie(response: Response, name: str, settings: Settings) -> None:
    set_cookie(response, name, "", settings, max_age=0)


def read_locale(request: Request) -> Locale:
    language = request.cookies.get(LOCALE_COOKIE, "")
    return get_request_locale(request, Locale(language) if language in list(Locale) else None)


def write_locale(response: Response, locale: Locale, settings: Settings) -> None:
    set_cookie(response, LOCALE_COOKIE, locale.value, settings, LOCALE_MAX_AGE_SECONDS)


def write_flash_message(response: Response, message: str, settings: Settings) -> None:
    """Store `message` for the page that follows a redirect."""
    encoded_message = quote(message, safe="")
    value = f"{sign_value('flash', encoded_message, settings)}.{encoded_message}"
    set_cookie(response, FLASH_COOKIE, value, settings, FLASH_MAX_AGE_SECONDS)


def read_flash_message(request: Request, settings: Settings) -> str | None:
    signature, _, encoded_message = request.cookies.get(FLASH_COOKIE, "").partition(".")
    is_valid = is_valid_signature(signature, "flash", encoded_message, settings)
    return unquote(encoded_message) if is_valid else None


def sign_value(purpose: str, value: str, settings: Settings) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()


def is_valid_signature(signature: str, purpose: str, value: str, settings: Settings) -> bool:
    return hmac.compare_digest(signature.encode(), sign_value(purpose, value, settings).encode())
