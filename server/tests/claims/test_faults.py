"""A killed API process, a dropped database connection and oversized input."""

import asyncio
import struct
import subprocess
import sys
import zlib
from contextlib import suppress
from datetime import UTC, datetime

import httpx
import psutil
import pytest
from PIL import Image
from sqlalchemy import text

from pulih.limits import MAX_PDF_PAGE_COUNT
from tests.support.claim_invariants import assert_claim_invariants
from tests.support.claims import ClaimsApi
from tests.support.documents import build_pdf, encode_image
from tests.support.live_server import find_free_port
from tests.support.locks import count_blocked_connections
from tests.support.polling import wait_until
from tests.support.responses import get_error

MEMORY_LIMIT_BYTES = 400 * 1024 * 1024
TERMINATE_BLOCKED_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
def clock(clock):
    """The server process validates tokens and dates against the system clock."""
    clock.set_time(datetime.now(UTC))
    return clock


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def server_process(command_environment, port):
    command = [
        sys.executable,
        "-c",
        "from pulih.cli import main; main()",
        "serve",
        f"--port={port}",
    ]
    with subprocess.Popen(command) as process:
        yield process
        process.kill()


@pytest.fixture
async def process_api(server_process, port):
    async with httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False
    ) as client:

        async def is_ready():
            with suppress(httpx.ConnectError):
                return (await client.get("/health")).is_success

        await wait_until(is_ready)
        yield ClaimsApi(client)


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


async def test_kill_during_submits_keeps_only_acknowledged_claims(
    server_process, process_api, api, claims, engine, session_factory, member
):
    acknowledged_claim, *interrupted_claims = [await claims.create_claim(member) for _ in range(4)]
    (await process_api.apply_action(member, acknowledged_claim, "submit")).raise_for_status()

    async def are_submits_blocked():
        return await count_blocked_connections(engine) == len(interrupted_claims)

    # The table lock stops one submit after its balance and reference writes, and two behind it.
    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE notifications"))
        submits = asyncio.gather(
            *(process_api.apply_action(member, claim, "submit") for claim in interrupted_claims),
            return_exceptions=True,
        )
        await wait_until(are_submits_blocked)
        server_process.kill()
        await submits

    stored_claims = await assert_claim_invariants(session_factory)
    assert [claim.id for claim in stored_claims if claim.reference_no] == [acknowledged_claim.id]
    for claim in interrupted_claims:
        assert (await api.apply_action(member, claim, "submit")).json()["status"] == "submitted"
    await assert_claim_invariants(session_factory)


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
async def test_oversized_input_is_refused_under_memory_limit(
    server_process, process_api, port, claims, member
):
    psutil.Process(server_process.pid).rlimit(psutil.RLIMIT_DATA, (MEMORY_LIMIT_BYTES,) * 2)
    claim = await claims.create_empty_draft(member)
    files = [
        build_png_with_declared_size(8000, 5001),
        build_png_with_declared_size(60_000, 60_000),
        build_pdf(["white"] * (MAX_PDF_PAGE_COUNT + 1)),
    ]
    requests = [
        ("/claims", "application/json"),
        (f"/claims/{claim.id}/documents", "multipart/form-data; boundary=x"),
    ]

    responses = [await process_api.upload_document(member, claim, file) for file in files]
    status_codes = [await send_oversized_headers(port, *request) for request in requests]

    reasons = [response.json()["reason"] for response in responses]
    assert reasons == ["too_many_pixels", "too_many_pixels", "too_many_pages"]
    assert status_codes == [413, 413]
