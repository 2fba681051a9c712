import asyncio
from datetime import timedelta

import pytest
from sqlmodel import col, select

from pulih.auth.accounts import invite_users
from pulih.mail.delivery import INITIAL_RETRY_DELAY, MAX_MAIL_AGE
from pulih.mail.outbox import count_failing_mail
from pulih.members.models import User


@pytest.fixture
def enqueue_invitations(accounts, session_factory, clock):
    async def enqueue_in_order(*emails):
        for email in emails:
            clock.advance_time(timedelta(seconds=1))
            account = await accounts.create_user(email=email, password_hash=None)
            async with session_factory.begin() as session:
                await invite_users(session, [account.user.id], clock.get_current_time())

    return enqueue_in_order


def list_recipients(smtp_inbox):
    return [message["To"] for message in smtp_inbox.messages]


async def test_newest_mail_is_sent_first(enqueue_invitations, deliver_mail, smtp_inbox):
    await enqueue_invitations("older@example.org", "newer@example.org")

    await deliver_mail()

    assert list_recipients(smtp_inbox) == ["newer@example.org", "older@example.org"]


async def test_sent_mail_is_not_sent_again(enqueue_invitations, deliver_mail, smtp_inbox, clock):
    await enqueue_invitations("aina@example.org")
    await deliver_mail()
    clock.advance_time(timedelta(days=1))

    await deliver_mail()

    assert list_recipients(smtp_inbox) == ["aina@example.org"]


async def test_parallel_workers_send_each_mail_once(enqueue_invitations, deliver_mail, smtp_inbox):
    emails = [f"staff{index}@example.org" for index in range(6)]
    await enqueue_invitations(*emails)

    await asyncio.gather(deliver_mail(), deliver_mail(), deliver_mail())

    assert sorted(list_recipients(smtp_inbox)) == emails


async def test_refused_recipient_does_not_block_others(
    enqueue_invitations, deliver_mail, smtp_inbox, session
):
    await enqueue_invitations("aina@example.org", "refused@example.org")
    smtp_inbox.refused_recipients.add("refused@example.org")

    await deliver_mail()

    assert list_recipients(smtp_inbox) == ["aina@example.org"]
    assert await count_failing_mail(session) == 1


async def test_run_stops_at_unreachable_server(
    enqueue_invitations, deliver_mail, settings, session, closed_port
):
    await enqueue_invitations("aina@example.org", "ravi@example.org")
    settings.mail_port = closed_port

    await deliver_mail()

    assert await count_failing_mail(session) == 1


@pytest.mark.parametrize(
    ("outage_duration", "expected_mail_count"),
    [
        (INITIAL_RETRY_DELAY - timedelta(seconds=1), 0),
        (INITIAL_RETRY_DELAY, 1),
        (MAX_MAIL_AGE, 1),
        (MAX_MAIL_AGE + timedelta(seconds=1), 0),
    ],
)
async def test_mail_is_retried_between_delay_and_maximum_age(
    enqueue_invitations,
    deliver_mail,
    smtp_inbox,
    settings,
    clock,
    outage_duration,
    expected_mail_count,
    closed_port,
):
    await enqueue_invitations("aina@example.org")
    settings.mail_port = closed_port
    await deliver_mail()
    settings.mail_port = smtp_inbox.port
    clock.advance_time(outage_duration)

    await deliver_mail()

    assert len(smtp_inbox.messages) == expected_mail_count


async def test_starttls_setting_refuses_unencrypted_server(
    enqueue_invitations, deliver_mail, smtp_inbox, settings
):
    await enqueue_invitations("aina@example.org")
    settings.mail_security = "starttls"

    await deliver_mail()

    assert smtp_inbox.messages == []


async def test_discarded_invitation_marks_user_as_not_invited(
    enqueue_invitations, deliver_mail, session, clock
):
    await enqueue_invitations("delivered@example.org")
    await deliver_mail()
    await enqueue_invitations("discarded@example.org")
    clock.advance_time(MAX_MAIL_AGE + timedelta(seconds=1))

    await deliver_mail()

    emails = await session.exec(select(User.email).where(col(User.invited_at).is_(None)))
    assert emails.all() == ["discarded@example.org"]
