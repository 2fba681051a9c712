import asyncio
from datetime import timedelta

import pytest
from sqlmodel import update

from pulih.notifications.models import Notification, NotificationType, PushPlatform
from pulih.notifications.push import delivery
from pulih.notifications.push.content import PUSH_LIFETIME
from pulih.notifications.push.delivery import MAX_CONCURRENT_PUSH_COUNT, deliver_pending_pushes
from pulih.notifications.push.outbox import LEASE_DURATION, compute_retry_delay
from pulih.notifications.push.sender import PushResult, PushStatus
from tests.support.notifications import commit_transition, register_push_token
from tests.support.polling import wait_until

pytestmark = pytest.mark.usefixtures("register_member_device")


@pytest.fixture(autouse=True)
def disable_send_timeout(monkeypatch):
    """A stalled push then ends only when the test releases it."""
    monkeypatch.setattr(delivery, "SEND_TIMEOUT_SECONDS", None)


async def test_push_names_the_claim_and_audience(
    client, member, approver, fake_sender, deliver_pushes
):
    await register_push_token(client, approver, "approver")
    claim_id = str((await commit_transition(member)).claim_id)

    await deliver_pushes()

    assert {token: message.data for token, message in fake_sender.attempts} == {
        "member": {"claimId": claim_id, "audience": "member"},
        "approver": {"claimId": claim_id, "audience": "reviewer"},
    }


async def test_push_is_in_the_recipients_language(client, accounts, fake_sender, deliver_pushes):
    account = await accounts.create_member(locale="ms")
    await register_push_token(client, account, "token")
    await commit_transition(account, "verified", "approved")

    await deliver_pushes()

    [(_, message)] = fake_sender.attempts
    assert message.body == "Tuntutan anda MC-2026-000001 telah diluluskan."


async def test_concurrent_workers_send_each_push_once(member, fake_sender, deliver_pushes):
    transitions = [await commit_transition(member) for _ in range(MAX_CONCURRENT_PUSH_COUNT + 5)]

    await asyncio.gather(deliver_pushes(), deliver_pushes())

    claim_ids = [message.data["claimId"] for _, message in fake_sender.attempts]
    assert sorted(claim_ids) == sorted(str(transition.claim_id) for transition in transitions)


@pytest.mark.parametrize(
    ("outcome", "elapsed_seconds", "expected_attempt_count"),
    [
        (PushResult(PushStatus.SENT), 3600, 1),
        (PushResult(PushStatus.PERMANENT_ERROR), 3600, 1),
        (PushResult(PushStatus.RETRYABLE_ERROR), 9, 1),
        (PushResult(PushStatus.RETRYABLE_ERROR), 13, 2),
        (PushResult(PushStatus.RETRYABLE_ERROR, min_retry_delay=timedelta(seconds=100)), 99, 1),
        (PushResult(PushStatus.RETRYABLE_ERROR, min_retry_delay=timedelta(seconds=100)), 125, 2),
        (ConnectionError(), 13, 2),
    ],
)
async def test_outcome_decides_the_retry(
    member, fake_sender, deliver_pushes, clock, outcome, elapsed_seconds, expected_attempt_count
):
    fake_sender.outcomes["member"] = outcome
    await commit_transition(member)
    await deliver_pushes()
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    await deliver_pushes()

    assert len(fake_sender.attempts) == expected_attempt_count


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(1, 10), (4, 80), (200, 3600)])
def test_retry_delay_doubles_up_to_an_hour(attempt_count, expected_seconds):
    delay = compute_retry_delay(attempt_count, timedelta(0))

    assert expected_seconds <= delay.total_seconds() <= expected_seconds * 1.25


async def test_invalid_token_is_not_used_again(member, fake_sender, deliver_pushes):
    fake_sender.outcomes["member"] = PushResult(PushStatus.INVALID_TOKEN)
    await commit_transition(member)
    await deliver_pushes()
    await commit_transition(member)

    await deliver_pushes()

    assert len(fake_sender.attempts) == 1


async def test_stalled_device_does_not_delay_a_later_push(
    client, member, verifier, fake_sender, deliver_pushes
):
    fake_sender.stalled_tokens["member"] = asyncio.Event()
    await register_push_token(client, verifier, "verifier")
    await commit_transition(member)
    delivery_task = asyncio.create_task(deliver_pushes())
    await wait_until(lambda: fake_sender.attempts)

    await commit_transition(verifier)

    assert await wait_until(lambda: list(fake_sender.completed_tokens)) == ["verifier"]
    fake_sender.stalled_tokens["member"].set()
    await delivery_task


async def test_stalled_provider_does_not_delay_the_other(
    client, session_factory, member, verifier, fake_sender, clock, monkeypatch
):
    monkeypatch.setattr(delivery, "MAX_CONCURRENT_PUSH_COUNT", 1)
    fake_sender.stalled_tokens["member"] = asyncio.Event()
    await register_push_token(client, verifier, "verifier", platform="android")
    await commit_transition(member)
    senders = dict.fromkeys(PushPlatform, fake_sender)
    delivery_task = asyncio.create_task(deliver_pending_pushes(session_factory, senders, clock))
    await wait_until(lambda: fake_sender.attempts)

    await commit_transition(verifier)

    assert await wait_until(lambda: list(fake_sender.completed_tokens)) == ["verifier"]
    fake_sender.stalled_tokens["member"].set()
    await delivery_task


async def test_status_change_is_sent_before_earlier_payments(
    session, member, fake_sender, deliver_pushes, clock, monkeypatch
):
    monkeypatch.setattr(delivery, "MAX_CONCURRENT_PUSH_COUNT", 1)
    await commit_transition(member, "verified", "approved")
    await session.exec(update(Notification).values(notification_type=NotificationType.PAYMENT))
    await session.commit()
    clock.advance_time(timedelta(seconds=1))
    await commit_transition(member, "submitted", "verified")

    await deliver_pushes()

    assert [message.title for _, message in fake_sender.attempts] == [
        "Claim verified",
        "Claim paid",
    ]


async def test_interrupted_attempt_is_repeated_after_its_lease(
    member, fake_sender, deliver_pushes, clock, monkeypatch
):
    # Without polling, the cancellation cannot interrupt a query.
    monkeypatch.setattr(delivery, "POLL_INTERVAL_SECONDS", None)
    fake_sender.stalled_tokens["member"] = asyncio.Event()
    await commit_transition(member)
    delivery_task = asyncio.create_task(deliver_pushes())
    await wait_until(lambda: fake_sender.attempts)
    delivery_task.cancel()
    await asyncio.wait([delivery_task])
    fake_sender.stalled_tokens.clear()
    clock.advance_time(LEASE_DURATION)

    await deliver_pushes()

    assert fake_sender.completed_tokens == ["member"]


async def test_retries_end_when_the_push_expires(member, fake_sender, deliver_pushes, clock):
    fake_sender.outcomes["member"] = ConnectionError()
    await commit_transition(member)
    await deliver_pushes()
    clock.advance_time(PUSH_LIFETIME)

    await deliver_pushes()

    assert len(fake_sender.attempts) == 1
