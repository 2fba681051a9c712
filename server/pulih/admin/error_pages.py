"""Shows a page where the rest of the server would answer with a JSON error."""

from http import HTTPStatus

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pulih.admin.cookies import read_locale
from pulih.admin.drafts import ExpiredFormError
from pulih.admin.urls import ADMIN_PATH, build_sign_in_url, get_return_url, is_admin_url
from pulih.web.responses import render_page

_ERROR_NAME_BY_STATUS: dict[int, str] = {
    HTTPStatus.FORBIDDEN: "expired_form",
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
    HTTPStatus.INTERNAL_SERVER_ERROR: "server_error",
    HTTPStatus.SERVICE_UNAVAILABLE: "unavailable",
}
_RETRYABLE_ERROR_NAMES = ("too_large", "server_error", "unavailable")


class ErrorPageMiddleware:
    """Middleware rather than exception handlers, because the body limit answers outside those."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not is_admin_url(scope["path"]):
            await self._app(scope, receive, send)
            return
        is_started = is_replaced = False

        async def send_error_page(status_code: int) -> None:
            await _build_error_page(Request(scope), status_code)(scope, receive, send)

        async def send_message(message: Message) -> None:
            nonlocal is_started, is_replaced
            if message["type"] == "http.response.start":
                is_started = True
                is_replaced = _is_json_error(message)
                if is_replaced:
                    await send_error_page(message["status"])
            if not is_replaced:
                await send(message)

        try:
            await self._app(scope, receive, send_message)
        except ExpiredFormError as error:
            await RedirectResponse(error.redirect_url, HTTPStatus.SEE_OTHER)(scope, receive, send)
        except Exception:
            if not is_started:
                await send_error_page(HTTPStatus.INTERNAL_SERVER_ERROR)
            raise


def _is_json_error(message: Message) -> bool:
    content_type = Headers(raw=message["headers"]).get("Content-Type")
    return int(message["status"]) >= HTTPStatus.BAD_REQUEST and content_type == "application/json"


def _build_error_page(request: Request, status_code: int) -> Response:
    if status_code == HTTPStatus.UNAUTHORIZED:
        sign_in_url = build_sign_in_url(request, get_return_url(request))
        return RedirectResponse(sign_in_url, HTTPStatus.SEE_OTHER)
    error_name = _ERROR_NAME_BY_STATUS.get(status_code, "invalid_request")
    return render_page(
        "admin/templates/error.html",
        read_locale(request),
        status_code,
        error_name=error_name,
        retry_url=get_return_url(request) if error_name in _RETRYABLE_ERROR_NAMES else None,
        overview_url=ADMIN_PATH,
    )
