"""FastAPI dependencies. Each is async, because a sync dependency costs a thread switch."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.clock import Clock
from pulih.database import SessionFactory
from pulih.limits import MAX_CURSOR_LENGTH, MAX_PAGE_SIZE
from pulih.settings import Settings
from pulih.storage import DocumentStorage
from pulih.task_queue import TaskQueue


@dataclass(frozen=True)
class AppContext:
    """The collaborators of one application instance, stored in `app.state.context`."""

    settings: Settings
    clock: Clock
    storage: DocumentStorage
    task_queue: TaskQueue
    session_factory: SessionFactory


def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_settings(connection: HTTPConnection) -> Settings:
    return get_app_context(connection).settings


async def get_current_time(connection: HTTPConnection) -> datetime:
    return get_app_context(connection).clock.get_current_time()


async def get_storage(connection: HTTPConnection) -> DocumentStorage:
    return get_app_context(connection).storage


async def get_task_queue(connection: HTTPConnection) -> TaskQueue:
    return get_app_context(connection).task_queue


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return get_app_context(connection).session_factory


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. A route that writes commits before it returns."""
    async with get_app_context(connection).session_factory() as session:
        yield session
        # After a rollback, psycopg discards its prepared statements and each is planned again.
        if connection.scope.get("method") == "GET":
            await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
Now = Annotated[datetime, Depends(get_current_time)]
Storage = Annotated[DocumentStorage, Depends(get_storage)]
Tasks = Annotated[TaskQueue, Depends(get_task_queue)]
DatabaseSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
# The function scope returns the connection to the pool before a slow client reads the response.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]

PageLimit = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
PageCursor = Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)]
