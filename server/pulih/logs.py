"""Logging that keeps personal data and secrets out of the output."""

import logging
import logging.config
import re
import traceback

import psycopg

_QUERY_STRING = re.compile(r"\?\S+")


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages.

    An exception message can quote any value, such as the row that violates a constraint.
    The exception's type, its frames and its error code are enough to locate the fault.
    """

    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        # Libraries such as Celery interpolate the exception into the message through `args`,
        # and asyncio appends it on further lines.
        is_library_error = error is not None and not record.name.startswith("pulih.")
        message = str(record.msg).partition("\n")[0] if is_library_error else record.getMessage()
        message = _QUERY_STRING.sub("", message)
        line = f"{self.formatTime(record)} {record.levelname} {record.name} {message}"
        return line if error is None else "\n".join([line, *_format_traceback(error, set())])


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    # httpx logs each request's URL, and an APNs URL contains the device token.
    "loggers": {"httpx": {"level": "WARNING"}, "alembic": {"level": "WARNING"}},
}


def configure_logging() -> None:
    logging.config.dictConfig(LOGGING_CONFIG)


def _format_traceback(error: BaseException, visited_ids: set[int]) -> list[str]:
    """Format `error` after its causes, as Python does, without any exception's message."""
    if id(error) in visited_ids:
        return []
    visited_ids.add(id(error))
    causes = list(error.exceptions) if isinstance(error, BaseExceptionGroup) else []
    if direct_cause := error.__cause__ or error.__context__:
        causes.append(direct_cause)
    return [
        *(line for cause in causes for line in _format_traceback(cause, visited_ids)),
        "Traceback (most recent call last):",
        *(frame.rstrip() for frame in traceback.format_tb(error.__traceback__)),
        _describe_exception(error),
    ]


def _describe_exception(error: BaseException) -> str:
    type_name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    if isinstance(error, psycopg.OperationalError) and error.sqlstate is None:
        # libpq's reason for a failed connection quotes no data.
        reason = str(error).partition("\n")[0]
        return f"{type_name}: {reason}"
    if isinstance(error, psycopg.Error):
        return f"{type_name}: sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
    if isinstance(error, OSError):
        return f"{type_name}: errno={error.errno}"
    return type_name
