from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import update

from pulih.heartbeat.service import HEARTBEAT_TIMEOUT, record_worker_heartbeat
from pulih.mail.models import MailKind, PendingMail
from pulih.mail.outbox import enqueue_mail
from tests.support.admin import sign_in_administrator
from tests.support.pages import get_texts


@pytest.fixture(autouse=True)
async def configure_healthy_deployment(settings, session, now, tmp_path):
    settings.mail_server = "127.0.0.1"
    settings.apns_key_file = settings.fcm_service_account_file = tmp_path
    await record_worker_heartbeat(session, now)
    await session.commit()


async def get_warning_titles(admin_client):
    return get_texts(await admin_client.get("/admin"), ".warnings strong")


async def test_healthy_deployment_has_no_warning(admin_client, member):
    assert await get_warning_titles(admin_client) == []


async def test_stopped_worker_is_reported(admin_client, clock):
    clock.advance_time(HEARTBEAT_TIMEOUT + timedelta(seconds=1))

    assert await get_warning_titles(admin_client) == [
        "Emails and push notifications are not being sent."
    ]


@pytest.mark.parametrize(
    ("setting_names", "expected_title"),
    [
        (["mail_server"], "Email is not set up."),
        (["apns_key_file"], "Push notifications are not set up for iPhones."),
        (["fcm_service_account_file"], "Push notifications are not set up for Android phones."),
        (["apns_key_file", "fcm_service_account_file"], "Push notifications are not set up."),
    ],
)
async def test_unconfigured_channel_is_reported(
    admin_client, settings, setting_names, expected_title
):
    for setting_name in setting_names:
        setattr(settings, setting_name, None)

    assert await get_warning_titles(admin_client) == [expected_title]


async def test_failing_mail_is_reported(admin_client, session, member, now):
    await enqueue_mail(session, MailKind.INVITATION, {member.user.id: member.user.email}, now)
    await session.exec(update(PendingMail).values(has_failed=True))
    await session.commit()

    assert await get_warning_titles(admin_client) == ["1 email could not be sent."]


@pytest.mark.parametrize(
    ("member_fields", "expected_title"),
    [
        ({"limit_sen": None}, "2 staff have no allocation for 2026."),
        ({"card_valid_year": 2025}, "2 member cards have expired."),
    ],
)
async def test_only_active_staff_are_counted(admin_client, accounts, member_fields, expected_title):
    for is_active in (True, True, False):
        await accounts.create_member(is_active=is_active, **member_fields)

    assert await get_warning_titles(admin_client) == [expected_title]


async def test_blocked_claim_is_reported(admin_client, claims, verifier):
    await claims.create_claim(verifier, "submitted")

    assert await get_warning_titles(admin_client) == ["1 claim has no reviewer who may move it on."]


@pytest.mark.parametrize(
    ("current_time", "expected_titles"),
    [
        (datetime(2026, 11, 30, 15, 59, tzinfo=UTC), []),
        (datetime(2026, 11, 30, 16, 0, tzinfo=UTC), ["2027 is not ready."]),
    ],
)
async def test_next_year_is_reported_from_december(
    client, administrator, member, session, clock, current_time, expected_titles
):
    clock.set_time(current_time)
    await record_worker_heartbeat(session, current_time)
    await session.commit()
    admin_client = await sign_in_administrator(client, administrator)

    assert await get_warning_titles(admin_client) == expected_titles
