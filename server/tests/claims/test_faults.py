"""A killed API process and a dropped database connection."""

import asyncio
import os
from contextlib import asynccontextmanager

import httpx
import pytest
from sqlalchemy import text

from benchmarks.servers import SERVE_COMMAND, run_server
from tests.support.claim_invariants import assert_claim_invariants
from tests.support.claims import ClaimsApi
from tests.support.locks import count_blocked_connections
from tests.support.polling import wait_until
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("use_system_time")

TERMINATE_BLOCKED_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@asynccontextmanager
async def run_api_process():
    with run_server(SERVE_COMMAND, os.environ) as server:
        async with httpx.AsyncClient(base_url=server.url, timeout=60, trust_env=False) as client:
            yield server, ClaimsApi(client)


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
