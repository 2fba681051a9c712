"""Converts every failure to an `ErrorResponse`."""

import logging
from collections import defaultdict
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pulih.errors import DomainError, ErrorCode, InvalidDocumentReason
from pulih.schemas import ApiModel

logger = logging.getLogger(__name__)

_CODE_BY_HTTP_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.INVALID_TOKEN,
    HTTPStatus.FORBIDDEN: ErrorCode.ROLE_REQUIRED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


class FieldErrorResponse(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldErrorResponse] | None
    reason: InvalidDocumentReason | None


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, object]]:
    """Return the `responses` argument that documents `codes` on a route or router."""
    codes_by_status = defaultdict(list)
    for code in codes:
        codes_by_status[code.http_status.value].append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in codes_by_status.items()
    }


def build_error_response(error: DomainError) -> JSONResponse:
    field_errors = [
        FieldErrorResponse(field=field, message=message)
        for field, message in error.field_errors.items()
    ]
    body = ErrorResponse(
        code=error.code,
        message=error.message,
        field_errors=field_errors or None,
        reason=error.reason,
    )
    status = error.code.http_status
    headers = {"WWW-Authenticate": "Bearer"} if status is HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(body.model_dump(mode="json"), status.value, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {_format_field(detail["loc"]): detail["msg"] for detail in error.errors()}
        message = f"invalid request fields: {', '.join(field_errors)}"
        return build_error_response(DomainError(ErrorCode.VALIDATION_FAILED, message, field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        response = build_error_response(DomainError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable", exc_info=error)
        message = "the database is unavailable; retry the request"
        return build_error_response(DomainError(ErrorCode.SERVICE_UNAVAILABLE, message))

    # Starlette re-raises the exception after this handler, and the ASGI server logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return build_error_response(DomainError(ErrorCode.SERVER_ERROR, "internal server error"))


def _format_field(location: tuple[int | str, ...]) -> str:
    """Convert `("body", "claimedSen")` to `claimedSen`, and a location in no field to `body`."""
    source, *path = location
    return ".".join(part for part in path if isinstance(part, str)) or str(source)
