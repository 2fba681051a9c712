from datetime import datetime
from http import HTTPStatus
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Request, Response
from starlette.datastructures import UploadFile

from pulih.admin.forms import FormValues
from pulih.admin.imports.preview import PreviewTab, render_upload
from pulih.admin.pages import AdminPage, PageRenderer
from pulih.admin.pagination import PageNumber
from pulih.clock import get_malaysia_date
from pulih.dependencies import DatabaseSession, Now
from pulih.fields.text import clean_text
from pulih.imports import template_files, uploads
from pulih.imports.errors import ImportFileError
from pulih.imports.models import ImportKind
from pulih.imports.reading.tables import MAX_IMPORT_MEGABYTES
from pulih.imports.service import ImportOutcome, list_columns
from pulih.limits import MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, MAX_REQUEST_BODY_BYTES
from pulih.spreadsheets import CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE, serialize_csv
from pulih.web.responses import build_download_response

MAX_FILE_NAME_LENGTH = 200

router = APIRouter(prefix="/admin/imports")


@router.get("")
async def show_upload_form(
    page: AdminPage, now: Now, kind: ImportKind = ImportKind.STAFF
) -> Response:
    return _render_upload_form(page, kind, now)


@router.post("", max_body_size=MAX_IMPORT_BYTES + MAX_REQUEST_BODY_BYTES)
async def upload_file(
    request: Request, page: AdminPage, session: DatabaseSession, now: Now, kind: ImportKind
) -> Response:
    # A File() parameter would make FastAPI read the body before the sign-in check.
    async with request.form() as form:
        file = form.get("file")
        if not isinstance(file, UploadFile) or not file.filename:
            return _render_upload_form(page, kind, now, ImportFileError("not_selected"))
        file_name = clean_text(file.filename)[:MAX_FILE_NAME_LENGTH]
        content = await file.read()
    user_id = page.actor_user_id
    try:
        upload = await uploads.create_upload(session, kind, file_name, content, user_id, now)
    except ImportFileError as error:
        return _render_upload_form(page, kind, now, error)
    await session.commit()
    return page.redirect_to_url(f"{router.prefix}/{upload.id}")


@router.get("/templates/{kind}.{extension}")
async def download_template(
    kind: ImportKind, extension: Literal["csv", "xlsx"], now: Now
) -> Response:
    year = get_malaysia_date(now).year
    rows = template_files.build_template_rows(kind, list_columns(kind, now), year)
    file_name = f"pulih-{kind}.{extension}"
    if extension == "csv":
        return build_download_response(serialize_csv(rows), file_name, CSV_MEDIA_TYPE)
    content = template_files.serialize_xlsx(rows, sheet_name=kind.value)
    return build_download_response(content, file_name, XLSX_MEDIA_TYPE)


@router.get("/{upload_id:uuid}")
async def show_upload(
    upload_id: UUID,
    page: AdminPage,
    session: DatabaseSession,
    now: Now,
    tab: PreviewTab | None = None,
    page_number: PageNumber = 1,
    is_outdated: bool = False,
) -> Response:
    upload = await uploads.find_upload(session, upload_id, page.actor_user_id, now)
    if upload is None:
        return _render_expired_page(page)
    return render_upload(page, upload, tab=tab, page_number=page_number, is_outdated=is_outdated)


@router.post("/{upload_id:uuid}")
async def apply_upload(
    upload_id: UUID, values: FormValues, page: AdminPage, session: DatabaseSession, now: Now
) -> Response:
    user_id = page.actor_user_id
    upload = await uploads.find_upload(session, upload_id, user_id, now, for_update=True)
    if upload is None:
        return _render_expired_page(page)
    skip_invalid = "skip_invalid" in values
    outcome = await uploads.apply_upload(session, upload, now, skip_invalid=skip_invalid)
    await session.commit()
    query = "?is_outdated=true" if outcome is ImportOutcome.CONCURRENT_CHANGE else ""
    return page.redirect_to_url(f"{router.prefix}/{upload_id}{query}")


def _render_upload_form(
    page: PageRenderer, kind: ImportKind, now: datetime, error: ImportFileError | None = None
) -> Response:
    return page.render_template(
        "admin/imports/templates/upload.html",
        HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK,
        kind=kind,
        kinds=list(ImportKind),
        columns=list_columns(kind, now),
        error=error,
        max_megabytes=MAX_IMPORT_MEGABYTES,
        max_row_count=MAX_IMPORT_ROW_COUNT,
    )


def _render_expired_page(page: PageRenderer) -> Response:
    return page.render_template("admin/imports/templates/expired.html", HTTPStatus.NOT_FOUND)
