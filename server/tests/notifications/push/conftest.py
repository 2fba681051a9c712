from datetime import timedelta
from uuid import uuid4

import pytest

from dev.push_server import run_push_server
from pulih.notifications.push.providers import open_push_senders
from pulih.notifications.push.sender import PushMessage


@pytest.fixture
async def push_server(tmp_path):
    async with run_push_server(tmp_path) as server:
        yield server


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
