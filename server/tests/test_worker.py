"""Runs `pulih worker` as a process, on the SQLAlchemy broker and the loopback push server."""

import asyncio
from contextlib import closing, suppress
from datetime import UTC, datetime

import pytest
from sqlmodel import update

from dev.broker import build_broker_url, prepare_broker
from dev.databases import create_scratch_database
from dev.processes import run_pulih_process
from pulih.heartbeat.service import is_worker_running
from pulih.notifications.models import PushDelivery
from pulih.notifications.push.delivery import deliver_pending_pushes
from pulih.notifications.push.outbox import LEASE_DURATION
from pulih.task_queue import CeleryTaskQueue
from tests.support.claims import ClaimsApi
from tests.support.notifications import commit_transition, register_push_token
from tests.support.polling import wait_until

pytestmark = pytest.mark.usefixtures("use_system_time")


@pytest.fixture(scope="module")
def broker_url():
    with create_scratch_database() as database_url:
        broker_url = build_broker_url(database_url)
        prepare_broker(broker_url)
        yield broker_url


@pytest.fixture
def task_queue(command_environment, broker_url, monkeypatch):
    # Celery gives this variable priority over its `broker` argument.
    monkeypatch.setenv("CELERY_BROKER_URL", broker_url)
    return CeleryTaskQueue(broker_url)


@pytest.fixture
def unreachable_broker_url(closed_port):
    return f"redis://127.0.0.1:{closed_port}"


@pytest.fixture
def refused_commands():
    return []


@pytest.fixture
async def read_only_broker_url(refused_commands):
    """A Redis stand-in that completes the handshake and refuses every other command."""
    replies = {b"HELLO": b"%1\r\n+proto\r\n:3", b"CLIENT": b"+OK", b"PING": b"+PONG"}

    async def answer_commands(reader, writer):
        with closing(writer), suppress(ConnectionError):
            # A command is `*<argument count>`, then a length line and a value line per argument.
            while header := await reader.readline():
                lines = [await reader.readline() for _ in range(2 * int(header[1:]))]
                command = lines[1].strip()
                if command not in replies:
                    refused_commands.append(command)
                writer.write(replies.get(command, b"-READONLY replica") + b"\r\n")

    async with await asyncio.start_server(answer_commands, "127.0.0.1", 0) as server:
        yield f"redis://127.0.0.1:{server.sockets[0].getsockname()[1]}"


@pytest.fixture
def run_worker(command_environment, push_server, broker_url):
    def run_worker(broker_url=broker_url):
        environment = {
            **command_environment,
            **push_server.environment,
            "CELERY_BROKER_URL": broker_url,
        }
        return run_pulih_process("worker", environment=environment)

    return run_worker


@pytest.fixture
async def submitted_claim(app_context, claims, member):
    """A claim whose own notifications have already left the outbox."""
    claim = await claims.create_claim(member, "submitted")
    await deliver_pending_pushes(app_context.session_factory, {}, app_context.clock)
    return claim


async def test_verification_is_pushed_through_apns_and_fcm(
    client, session, member, verifier, approver, submitted_claim, run_worker, push_server
):
    await register_push_token(client, member, "member", "ios")
    await register_push_token(client, approver, "approver", "android")

    async with run_worker():
        await wait_until(lambda: is_worker_running(session, datetime.now(UTC)), 60)
        await ClaimsApi(client).apply_action(verifier, submitted_claim, "verify")
        requests = [await push_server.wait_for_request() for _ in range(2)]

    body_by_token = {request.device_token: request.body.decode() for request in requests}
    assert f"Your claim {submitted_claim.reference_no} was verified" in body_by_token["member"]
    assert "New claim to approve" in body_by_token["approver"]


async def test_push_of_a_killed_worker_is_sent_by_the_next_one_even_without_a_broker(
    client, session, member, run_worker, push_server, unreachable_broker_url
):
    await register_push_token(client, member, "member")
    push_server.stalled_responses["member"] = asyncio.Event()
    await commit_transition(member)
    async with run_worker():
        interrupted_request = await push_server.wait_for_request()
    expired_lease = PushDelivery.next_attempt_at - LEASE_DURATION
    await session.exec(update(PushDelivery).values(next_attempt_at=expired_lease))
    await session.commit()

    async with run_worker(unreachable_broker_url):
        repeated_request = await push_server.wait_for_request()

    assert repeated_request.body == interrupted_request.body


async def test_schedule_continues_after_the_broker_refuses_a_command(
    client, member, run_worker, push_server, read_only_broker_url, refused_commands
):
    await register_push_token(client, member, "member")
    await commit_transition(member)

    async with run_worker(read_only_broker_url):
        await push_server.wait_for_request()
        await wait_until(lambda: refused_commands)
        transition = await commit_transition(member)
        request = await push_server.wait_for_request()

    assert str(transition.claim_id) in request.body.decode()
