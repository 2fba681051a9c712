"""Runs uvicorn with the options that every entry point shares."""

from collections.abc import Callable

import uvicorn
from starlette.types import ASGIApp

from pulih.limits import MAX_WEBSOCKET_MESSAGE_BYTES
from pulih.logs import LOGGING_CONFIG

SHUTDOWN_TIMEOUT_SECONDS = 20
# With its default of 5 seconds, uvicorn kills a process that is still importing on a busy host.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60


def run_http_server(
    app_factory: str | Callable[[], ASGIApp], host: str, port: int, worker_count: int = 1
) -> None:
    """Serve until a signal arrives. Several workers require `app_factory` as an import string."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOGGING_CONFIG,
        # uvicorn's access log holds query strings; AccessLogMiddleware replaces it.
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
    )
