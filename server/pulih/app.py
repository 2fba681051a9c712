"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from pulih import health
from pulih.admin.error_pages import ErrorPageMiddleware
from pulih.admin.router import router as admin_router
from pulih.allocations.router import router as allocations_router
from pulih.auth.pages import router as password_pages_router
from pulih.auth.router import router as auth_router
from pulih.cards.router import router as cards_router
from pulih.centres.router import router as centres_router
from pulih.claims.router import router as claims_router
from pulih.clock import Clock, SystemClock
from pulih.database import create_pooled_engine, create_session_factory
from pulih.dependencies import AppContext
from pulih.error_responses import describe_errors, register_error_handlers
from pulih.errors import ErrorCode
from pulih.limits import MAX_REQUEST_BODY_BYTES
from pulih.middleware import AccessLogMiddleware, BodyLimitMiddleware, DefaultHeadersMiddleware
from pulih.notifications.router import router as notifications_router
from pulih.profile.router import router as profile_router
from pulih.settings import Settings, load_settings
from pulih.storage import DirectoryDocumentStorage, DocumentStorage
from pulih.task_queue import CeleryTaskQueue, TaskQueue
from pulih.updates.router import router as updates_router
from pulih.web.assets import STATIC_PATH, static_files

_AUTHENTICATED_ROUTERS = (
    allocations_router,
    centres_router,
    claims_router,
    notifications_router,
    profile_router,
)
_PUBLIC_ROUTERS = (auth_router, password_pages_router, cards_router, health.router, updates_router)

_COMMON_ERRORS = (
    ErrorCode.PAYLOAD_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED,
    ErrorCode.SERVICE_UNAVAILABLE,
)
_AUTHENTICATION_ERRORS = (ErrorCode.INVALID_TOKEN, ErrorCode.NOT_REGISTERED)


def create_app(
    settings: Settings, *, clock: Clock, storage: DocumentStorage, task_queue: TaskQueue
) -> FastAPI:
    """Build the application. Nothing connects to the database until it starts."""
    engine = create_pooled_engine(settings.database_url, settings.database_pool_size)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = FastAPI(
        title="Pulih API",
        version=version("pulih"),
        lifespan=manage_lifespan,
        # Both pages load a script from a CDN, which would run on the back office's origin.
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry records would carry URLs and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = AppContext(
        settings, clock, storage, task_queue, create_session_factory(engine)
    )
    register_error_handlers(app)
    _include_routers(app)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_REQUEST_BODY_BYTES)
    app.add_middleware(ErrorPageMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(AccessLogMiddleware)
    return app


def create_production_app(settings: Settings | None = None) -> FastAPI:
    """Build the application on the system clock, the document directory and Celery."""
    settings = settings or load_settings()
    return create_app(
        settings,
        clock=SystemClock(),
        storage=DirectoryDocumentStorage(settings.document_directory),
        task_queue=CeleryTaskQueue(settings.celery_broker_url),
    )


def _include_routers(app: FastAPI) -> None:
    for router in _AUTHENTICATED_ROUTERS:
        app.include_router(
            router, responses=describe_errors(*_AUTHENTICATION_ERRORS, *_COMMON_ERRORS)
        )
    for router in _PUBLIC_ROUTERS:
        app.include_router(router, responses=describe_errors(*_COMMON_ERRORS))
    app.include_router(admin_router)
    app.mount(STATIC_PATH, static_files)
