"""Errors that the server reports to API clients and to operators."""

from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    NOT_REGISTERED = auto()
    ROLE_REQUIRED = auto()
    SEPARATION_OF_DUTIES = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    STALE_VERSION = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    VALIDATION_FAILED = auto()
    OVER_BALANCE = auto()
    NO_ALLOCATION = auto()
    RECEIPT_REQUIRED = auto()
    TOO_MANY_DOCUMENTS = auto()
    TOO_MANY_DRAFTS = auto()
    INVALID_DOCUMENT = auto()
    TREATMENT_DATE_IN_FUTURE = auto()
    TREATMENT_DATE_TOO_OLD = auto()
    INVALID_PATIENT = auto()
    COMMENT_REQUIRED = auto()
    INVALID_APPROVED_AMOUNT = auto()
    INVALID_TRANSITION = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    @property
    def http_status(self) -> HTTPStatus:
        """The response status. A violated business rule is 422."""
        return _HTTP_STATUS_BY_CODE.get(self, HTTPStatus.UNPROCESSABLE_ENTITY)


_HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_REGISTERED: HTTPStatus.FORBIDDEN,
    ErrorCode.ROLE_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.SEPARATION_OF_DUTIES: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.STALE_VERSION: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVER_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class InvalidDocumentReason(StrEnum):
    """Why a file was refused with `invalid_document`."""

    EMPTY = auto()
    CORRUPT = auto()
    PASSWORD_PROTECTED = auto()
    UNSUPPORTED_TYPE = auto()
    TOO_MANY_PAGES = auto()
    TOO_MANY_PIXELS = auto()


class DomainError(Exception):
    """A refused request. `field_errors` maps wire field names to messages."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        field_errors: Mapping[str, str] | None = None,
        *,
        reason: InvalidDocumentReason | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}
        self.reason = reason


class ConfigurationError(Exception):
    """A fault in the deployment. The message names the fix and is safe to print."""
