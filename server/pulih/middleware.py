"""Pure ASGI middleware that applies to every HTTP request."""

import logging
import time
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pulih.error_responses import build_error_response
from pulih.errors import DomainError, ErrorCode

access_logger = logging.getLogger("pulih.access")


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text refusal converted to the API's error format.

    A route overrides `max_body_size` with its own argument of the same name.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self._app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                reason = f"request body exceeds {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
                response = build_error_response(DomainError(ErrorCode.PAYLOAD_TOO_LARGE, reason))
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_message)


class DefaultHeadersMiddleware:
    """Keeps responses out of HTTP caches, unless the route sets its own Cache-Control."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                # Only static files have an ETag, and a browser can revalidate those.
                headers.setdefault("Cache-Control", "no-cache" if "ETag" in headers else "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        await self._app(scope, receive, send_message)


class AccessLogMiddleware:
    """Logs the route's template, because a URL can hold a token, a staff number or a position."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value
        start_time = time.perf_counter()

        async def send_message(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_message)
        finally:
            route_path = getattr(scope.get("route"), "path", None) or "-"
            duration_ms = (time.perf_counter() - start_time) * 1000
            access_logger.info("%s %s %d %.1fms", scope["method"], route_path, status, duration_ms)


def _is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"]).get("Content-Type", "").startswith("text/plain")
    )
