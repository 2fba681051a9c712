"""Each input limit is enforced by a `pulih serve` process whose memory is capped."""

import asyncio
import io
import struct
import sys
import zipfile
import zlib
from random import Random

import httpx
import psutil
import pytest
import xlsxwriter
from PIL import Image

from benchmarks.servers import SERVE_COMMAND, build_environment, run_server
from pulih import limits
from tests.support.claims import ClaimsApi
from tests.support.documents import build_pdf, encode_image
from tests.support.import_files import build_csv
from tests.support.pages import get_field_errors
from tests.support.responses import get_error, list_invalid_fields

pytestmark = [
    pytest.mark.skipif(sys.platform != "linux", reason="only Linux can limit another process"),
    pytest.mark.usefixtures("use_system_time"),
]

MEGABYTE = 1024 * 1024
MEMORY_LIMIT_BYTES = 400 * MEGABYTE
CSV_HEADINGS = "No. Staf,Tahun,Peruntukan"
TOO_MANY_ROWS = "The file has more than 200,000 rows."
TOO_MUCH_CONTENT = "The file holds too much data to open."


@pytest.fixture(scope="module")
def server(base_settings):
    environment = build_environment(base_settings.database_url, base_settings.document_directory)
    environment["SECRET_KEY"] = base_settings.secret_key.get_secret_value()
    with run_server(SERVE_COMMAND, environment) as server:
        server.process.rlimit(psutil.RLIMIT_DATA, (MEMORY_LIMIT_BYTES,) * 2)
        yield server


@pytest.fixture
async def client(server):
    # A reused connection can race the server's keep-alive timeout.
    connection_limits = httpx.Limits(max_keepalive_connections=0)
    async with httpx.AsyncClient(
        base_url=server.url, limits=connection_limits, timeout=120, trust_env=False
    ) as client:
        yield client


@pytest.fixture
def api(client):
    return ClaimsApi(client)


@pytest.fixture
async def draft(claims, member):
    return await claims.create_empty_draft(member)


def build_png_with_declared_size(width, height):
    content = encode_image(Image.new("RGBA", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def build_expanding_workbook(closing_tag, element, expanded_megabytes, image_megabytes):
    """Repeat `element` before `closing_tag`. An incompressible image lowers the expansion ratio."""
    source_stream, target_stream = io.BytesIO(), io.BytesIO()
    with xlsxwriter.Workbook(source_stream) as workbook:
        workbook.add_worksheet().write_row(0, 0, CSV_HEADINGS.split(","))
    chunks = [element * (MEGABYTE // len(element))] * expanded_megabytes
    with (
        zipfile.ZipFile(source_stream) as source,
        zipfile.ZipFile(target_stream, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as target,
    ):
        for name in source.namelist():
            prefix, tag, suffix = source.read(name).partition(closing_tag)
            with target.open(name, "w") as part:
                part.writelines([prefix, *(chunks if tag else []), tag, suffix])
        target.writestr("xl/media/image1.png", Random(0).randbytes(image_megabytes * MEGABYTE))
    return target_stream.getvalue()


async def get_import_error(admin_client, content):
    files = {"file": ("allocations", content)}
    response = await admin_client.post("/admin/imports?kind=allocations", files=files)
    return get_field_errors(response)["file"]


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/claims", "application/json"),
        ("/claims/{claim_id}/documents", "multipart/form-data; boundary=x"),
        ("/admin/imports?kind=staff", "multipart/form-data; boundary=x"),
    ],
)
async def test_body_declared_as_10_gb_is_refused_before_it_is_sent(
    server, draft, path, content_type
):
    reader, writer = await asyncio.open_connection("127.0.0.1", server.port)

    writer.write(
        f"POST {path.format(claim_id=draft.id)} HTTP/1.1\r\nHost: 127.0.0.1\r\n"
        f"Content-Type: {content_type}\r\nContent-Length: {10**10}\r\n\r\n".encode()
    )
    status_line = await asyncio.wait_for(reader.readline(), timeout=120)
    writer.close()

    assert status_line.startswith(b"HTTP/1.1 413")


async def test_json_body_size_is_limited(api, member, draft):
    response = await api.update_claim(member, draft, notes="x" * limits.MAX_REQUEST_BODY_BYTES)

    assert get_error(response) == (413, "payload_too_large")


async def test_document_size_is_limited(api, member, draft):
    response = await api.upload_document(member, draft, bytes(limits.MAX_DOCUMENT_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_pdf_page_count_is_limited(api, member, draft):
    content = build_pdf(["white"] * (limits.MAX_PDF_PAGE_COUNT + 1))

    response = await api.upload_document(member, draft, content)

    assert response.json()["reason"] == "too_many_pages"


@pytest.mark.parametrize("size", [(8000, 5001), (60_000, 60_000)], ids=str)
async def test_image_pixel_count_is_limited(api, member, draft, size):
    response = await api.upload_document(member, draft, build_png_with_declared_size(*size))

    assert response.json()["reason"] == "too_many_pixels"


async def test_document_count_per_claim_is_limited(api, claims, member, draft):
    for _ in range(limits.MAX_DOCUMENTS_PER_CLAIM):
        await claims.attach_document(member, draft)

    response = await api.upload_document(member, draft)

    assert get_error(response) == (422, "too_many_documents")


async def test_draft_count_per_member_is_limited(api, claims, member):
    for _ in range(limits.MAX_DRAFTS_PER_MEMBER):
        await claims.create_empty_draft(member)

    response = await api.create_claim(member, claims.build_request())

    assert get_error(response) == (422, "too_many_drafts")


@pytest.mark.parametrize(
    "fields",
    [
        {"providerName": "x" * (limits.MAX_PROVIDER_NAME_LENGTH + 1)},
        {"providerAddress": "x" * (limits.MAX_PROVIDER_ADDRESS_LENGTH + 1)},
        {"notes": "x" * (limits.MAX_NOTES_LENGTH + 1)},
        {"claimedSen": limits.MAX_AMOUNT_SEN + 1},
    ],
    ids=",".join,
)
async def test_claim_field_is_limited(api, member, draft, fields):
    response = await api.update_claim(member, draft, **fields)

    assert list_invalid_fields(response) == list(fields)


async def test_comment_length_is_limited(api, claims, member, verifier):
    claim = await claims.create_claim(member, "submitted")
    comment = "x" * (limits.MAX_COMMENT_LENGTH + 1)

    response = await api.apply_action(verifier, claim, "return", comment=comment)

    assert list_invalid_fields(response) == ["comment"]


async def test_yearly_allocation_is_limited(admin_client, member):
    values = {"limit_sen": "10,000,000.01", "change_reason": "Promotion"}

    response = await admin_client.post(f"/admin/allocations/2026/{member.user.id}", values)

    assert get_field_errors(response)["limit_sen"].endswith("up to RM10,000,000.00.")


@pytest.mark.parametrize("path", ["/claims", "/notifications", "/review-queue", "/centres"])
async def test_page_size_is_limited(client, verifier, path):
    params = {"limit": limits.MAX_PAGE_SIZE + 1}

    response = await client.get(path, params=params, headers=verifier.headers)

    assert list_invalid_fields(response) == ["limit"]


async def test_import_file_size_is_limited(admin_client):
    error = await get_import_error(admin_client, bytes(limits.MAX_IMPORT_BYTES + 1))

    assert error.startswith("The file is larger than 20 MB.")


async def test_csv_row_count_is_limited(admin_client):
    content = build_csv(CSV_HEADINGS, *["S1"] * (10 * limits.MAX_IMPORT_ROW_COUNT))

    error = await get_import_error(admin_client, content)

    assert error.startswith(TOO_MANY_ROWS)


async def test_csv_column_count_is_limited(admin_client):
    error = await get_import_error(admin_client, build_csv(CSV_HEADINGS, "S1," * 4_000_000))

    assert error.startswith(TOO_MUCH_CONTENT)


@pytest.mark.parametrize(
    ("closing_tag", "element", "expanded_megabytes", "image_megabytes", "expected_error"),
    [
        pytest.param(b"</sheetData>", b"<row><c/></row>", 50, 1, TOO_MANY_ROWS, id="rows"),
        pytest.param(b"</sheetData>", b" ", 50, 0, TOO_MUCH_CONTENT, id="ratio"),
        pytest.param(b"</t></si></sst>", b"x", 250, 3, TOO_MUCH_CONTENT, id="size"),
        pytest.param(b"</row>", b"<c/>", 50, 1, TOO_MUCH_CONTENT, id="columns"),
        pytest.param(b"</cellXfs>", b"<xf/>", 50, 1, TOO_MUCH_CONTENT, id="styles"),
        pytest.param(b"</sst>", b"<si><t>S1</t></si>", 50, 1, TOO_MUCH_CONTENT, id="strings"),
    ],
)
async def test_workbook_expansion_is_limited(
    admin_client, closing_tag, element, expanded_megabytes, image_megabytes, expected_error
):
    content = build_expanding_workbook(closing_tag, element, expanded_megabytes, image_megabytes)

    error = await get_import_error(admin_client, content)

    assert error.startswith(expected_error)
