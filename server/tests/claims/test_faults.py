"""A killed API process, a dropped database connection and oversized input."""

import asyncio
import os
import struct
import sys
import zlib
from contextlib import asynccontextmanager

import httpx
import psutil
import pytest
from PIL import Image
from sqlalchemy import text

from benchmarks.servers import SERVE_COMMAND, run_server
from pulih import limits
from tests.support.claim_invariants import assert_claim_invariants
from tests.support.claims import ClaimsApi
from tests.support.documents import build_pdf, encode_image
from tests.support.locks import count_blocked_connections
from tests.support.polling import wait_until
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("use_system_time")

MEMORY_LIMIT_BYTES = 400 * 1024 * 1024
TERMINATE_BLOCKED_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@asynccontextmanager
async def run_api_process():
    with run_server(SERVE_COMMAND, os.environ) as server:
        async with httpx.AsyncClient(base_url=server.url, timeout=60, trust_env=False) as client:
            yield server, ClaimsApi(client)


def build_png_with_declared_size(width, height):
    content = encode_image(Image.new("RGBA", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


async def send_oversized_headers(port, path, content_type):
    """Declare a 10 GB body, send none of it, and return the response's status code."""
    reader, writer = await asyncio.open_connection("127.0.0.1", port)
    writer.write(
        f"POST {path} HTTP/1.1\r\nHost: 127.0.0.1\r\n"
        f"Content-Type: {content_type}\r\nContent-Length: {10**10}\r\n\r\n".encode()
    )
    status_line = await asyncio.wait_for(reader.readline(), timeout=30)
    writer.close()
    return int(status_line.split()[1])


async def kill_during_submits(server, api, engine, member, drafts):
    async def are_submits_blocked():
        return await count_blocked_connections(engine) == len(drafts)

    # The table lock stops one submit after its balance and reference writes, and others behind it.
    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE notifications"))
        submits = asyncio.gather(
            *(api.apply_action(member, draft, "submit") for draft in drafts), return_exceptions=True
        )
        await wait_until(are_submits_blocked)
        server.process.kill()
        await submits


@pytest.mark.usefixtures("command_environment")
async def test_kill_during_submits_loses_nothing_and_retries_succeed_after_restart(
    claims, engine, session_factory, member
):
    acknowledged_claim, *drafts = [await claims.create_claim(member) for _ in range(4)]

    async with run_api_process() as (server, api):
        (await api.apply_action(member, acknowledged_claim, "submit")).raise_for_status()
        await kill_during_submits(server, api, engine, member, drafts)
    claims_after_kill = await assert_claim_invariants(session_factory)
    async with run_api_process() as (_, api):
        for claim in (acknowledged_claim, *drafts):
            (await api.apply_action(member, claim, "submit")).raise_for_status()
    claims_after_retries = await assert_claim_invariants(session_factory)

    assert [claim.id for claim in claims_after_kill if claim.reference_no] == [
        acknowledged_claim.id
    ]
    assert {claim.status for claim in claims_after_retries} == {"submitted"}


async def test_connection_dropped_during_submit_applies_nothing(
    api, claims, engine, session_factory, member
):
    claim = await claims.create_claim(member)

    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE notifications"))
        submit = asyncio.create_task(api.apply_action(member, claim, "submit"))
        await wait_until(lambda: count_blocked_connections(engine))
        await connection.execute(TERMINATE_BLOCKED_CONNECTIONS)
        response = await submit

    assert get_error(response) == (503, "service_unavailable")
    [stored_claim] = await assert_claim_invariants(session_factory)
    assert stored_claim.status == "draft"


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux can limit another process")
@pytest.mark.usefixtures("command_environment")
async def test_oversized_input_is_refused_under_memory_limit(claims, member):
    claim = await claims.create_empty_draft(member)
    files = [
        build_png_with_declared_size(8000, 5001),
        build_png_with_declared_size(60_000, 60_000),
        build_pdf(["white"] * (limits.MAX_PDF_PAGE_COUNT + 1)),
    ]
    fields = {
        "providerName": "x" * (limits.MAX_PROVIDER_NAME_LENGTH + 1),
        "providerAddress": "x" * (limits.MAX_PROVIDER_ADDRESS_LENGTH + 1),
        "notes": "x" * (limits.MAX_NOTES_LENGTH + 1),
        "claimedSen": limits.MAX_AMOUNT_SEN + 1,
    }
    requests = [
        ("/claims", "application/json"),
        (f"/claims/{claim.id}/documents", "multipart/form-data; boundary=x"),
    ]

    async with run_api_process() as (server, api):
        server.process.rlimit(psutil.RLIMIT_DATA, (MEMORY_LIMIT_BYTES,) * 2)
        uploads = [await api.upload_document(member, claim, file) for file in files]
        large_upload = await api.upload_document(
            member, claim, bytes(limits.MAX_DOCUMENT_BYTES + 1)
        )
        update = await api.update_claim(member, claim, **fields)
        status_codes = [await send_oversized_headers(server.port, *request) for request in requests]

    reasons = [response.json()["reason"] for response in uploads]
    assert reasons == ["too_many_pixels", "too_many_pixels", "too_many_pages"]
    assert {error["field"] for error in update.json()["fieldErrors"]} == fields.keys()
    assert [large_upload.status_code, *status_codes] == [413, 413, 413]
