import pytest
from sqlmodel import select

from pulih.imports.models import ImportKind
from pulih.imports.service import ImportRequest, apply_import
from tests.support.import_files import build_csv


@pytest.fixture
def import_content(session_factory, now):
    """Applies and commits a file, skipping invalid rows, and returns its report."""

    async def import_content(kind, content, actor=None):
        request = ImportRequest(ImportKind(kind), "file.csv", content, actor and actor.user.id, now)
        async with session_factory.begin() as session:
            return (await apply_import(session, request, skip_invalid=True)).report

    return import_content


@pytest.fixture
def import_lines(import_content):
    async def import_lines(kind, *lines, actor=None):
        return await import_content(kind, build_csv(*lines), actor)

    return import_lines


@pytest.fixture
def select_rows(session_factory):
    async def select_rows(*columns):
        async with session_factory() as session:
            return (await session.exec(select(*columns).order_by(*columns))).all()

    return select_rows
