"""Engines, session factories and the column helpers that table models share."""

from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    URL,
    CheckConstraint,
    ColumnElement,
    Enum,
    NullPool,
    Uuid,
    any_,
    literal,
    make_url,
)
from sqlalchemy.exc import ArgumentError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm import Mapped, class_mapper
from sqlmodel import SQLModel, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

_DEFAULT_CONNECTION_OPTIONS = {
    "connect_timeout": "5",
    # Without it, psycopg returns the text of a SQL_ASCII database as bytes.
    "client_encoding": "utf8",
    # These close a connection within 30 s when its peer disappears, as in a failover. With the
    # system's defaults, a statement on it blocks for between 15 minutes and 2 hours.
    "keepalives_idle": "10",
    "keepalives_interval": "10",
    "keepalives_count": "2",
    "tcp_user_timeout": "30000",
}

SessionFactory = async_sessionmaker[AsyncSession]

# Deterministic names let a later migration alter or drop a constraint.
SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def parse_database_url(database_url: str) -> URL:
    """Convert a libpq URL to a SQLAlchemy URL for psycopg, with default connection options."""
    message = "must have the form postgresql://user:password@host:port/database"
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        raise ValueError(message) from None
    if url.get_backend_name() not in ("postgres", "postgresql"):
        raise ValueError(message)
    options = {**_DEFAULT_CONNECTION_OPTIONS, **url.query}
    return url.set(drivername="postgresql+psycopg", query=options)


def create_pooled_engine(database_url: str, pool_size: int) -> AsyncEngine:
    # The pre-ping replaces a connection that the server dropped before a request can use it.
    return create_async_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield an unpooled factory for a command or task, whose event loop ends with it."""
    engine = create_async_engine(
        parse_database_url(database_url), poolclass=NullPool, hide_parameters=True
    )
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR type that stores member values. Pair it with `create_enum_check`."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def create_enum_check(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member.value}'" for member in enum_class)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def list_schema_columns(
    table: type[SQLModel], schema: type[BaseModel]
) -> list[ColumnElement[object]]:
    """Return the columns of `table` that `schema` has. Rows load faster than model instances."""
    return [column for column in class_mapper(table).columns if column.key in schema.model_fields]


def match_any_id(column: Mapped[UUID], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Like `column IN ids`, with one array parameter: a statement takes at most 65,535."""
    return column == any_(literal(list(ids), ARRAY(Uuid())))


def select_advisory_lock(lock_name: str) -> SelectOfScalar[None]:
    """Return a statement that waits for the named lock and holds it until the transaction ends."""
    return select(func.pg_advisory_xact_lock(func.hashtext(lock_name)))
