from datetime import timedelta
from uuid import uuid4

import pytest

from pulih.notifications.models import PushPlatform
from pulih.notifications.push.delivery import deliver_pending_pushes
from pulih.notifications.push.providers import open_push_senders
from pulih.notifications.push.sender import PushMessage
from tests.support.notifications import FakePushSender, register_push_token


@pytest.fixture
async def push_senders(push_server, clock):
    async with open_push_senders(push_server.settings, clock) as senders:
        yield senders


@pytest.fixture
def push_message(now):
    return PushMessage(
        notification_id=uuid4(),
        title="Title",
        body="Body",
        data={"claimId": str(uuid4()), "audience": "member"},
        expires_at=now + timedelta(hours=1),
    )


@pytest.fixture
def fake_sender():
    return FakePushSender()


@pytest.fixture
def deliver_pushes(session_factory, fake_sender, clock):
    return lambda: deliver_pending_pushes(session_factory, {PushPlatform.IOS: fake_sender}, clock)


@pytest.fixture
async def register_member_device(client, member):
    await register_push_token(client, member, "member")
