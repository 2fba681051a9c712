import asyncio
import json
from datetime import timedelta
from email.utils import format_datetime

import pytest
from jose import jwt
from starlette.responses import HTMLResponse, JSONResponse

from pulih.notifications.models import PushPlatform
from pulih.notifications.push.sender import PushStatus

DEVICE_TOKEN = "registration:token"


@pytest.fixture
def sender(push_senders):
    return push_senders[PushPlatform.ANDROID]


def build_error_response(status_code, error_code=None, invalid_field=None):
    details = []
    if error_code:
        error_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
        details.append({"@type": error_type, "errorCode": error_code})
    if invalid_field:
        error_type = "type.googleapis.com/google.rpc.BadRequest"
        details.append({"@type": error_type, "fieldViolations": [{"field": invalid_field}]})
    return JSONResponse({"error": {"status": "ERROR", "details": details}}, status_code)


async def test_message_is_a_high_priority_notification(sender, push_server, push_message):
    await sender.send_push(DEVICE_TOKEN, push_message)

    request = await push_server.wait_for_request()
    assert json.loads(request.body)["message"] == {
        "token": DEVICE_TOKEN,
        "notification": {"title": "Title", "body": "Body"},
        "data": {"body": json.dumps(push_message.data), "tag": str(push_message.notification_id)},
        "android": {
            "priority": "HIGH",
            "ttl": "3600s",
            "notification": {"channel_id": "claims", "tag": str(push_message.notification_id)},
        },
    }


async def test_assertion_requests_the_messaging_scope(sender, push_server, push_message, now):
    await sender.send_push(DEVICE_TOKEN, push_message)

    assert jwt.get_unverified_claims(push_server.token_assertions[0]) == {
        "iss": "sender@pulih.example",
        "scope": "https://www.googleapis.com/auth/firebase.messaging",
        "aud": f"{push_server.settings.fcm_url}token",
        "iat": now.timestamp(),
        "exp": now.timestamp() + 3600,
    }


async def test_concurrent_pushes_share_one_access_token(sender, push_server, push_message):
    await asyncio.gather(*(sender.send_push(DEVICE_TOKEN, push_message) for _ in range(3)))

    assert len(push_server.token_assertions) == 1


async def test_access_token_is_renewed_before_expiry(sender, push_server, push_message, clock):
    await sender.send_push(DEVICE_TOKEN, push_message)
    clock.advance_time(timedelta(minutes=58))

    await sender.send_push(DEVICE_TOKEN, push_message)

    assert len(push_server.token_assertions) == 2


async def test_access_token_is_renewed_after_401(sender, push_server, push_message):
    push_server.responses[DEVICE_TOKEN] = build_error_response(401)
    await sender.send_push(DEVICE_TOKEN, push_message)

    await sender.send_push(DEVICE_TOKEN, push_message)

    assert len(push_server.token_assertions) == 2


@pytest.mark.parametrize(
    ("status_code", "error_code", "invalid_field", "expected_status"),
    [
        (404, "UNREGISTERED", None, PushStatus.INVALID_TOKEN),
        (403, "SENDER_ID_MISMATCH", None, PushStatus.INVALID_TOKEN),
        (400, "INVALID_ARGUMENT", None, PushStatus.INVALID_TOKEN),
        (400, "INVALID_ARGUMENT", "message.token", PushStatus.INVALID_TOKEN),
        (400, "INVALID_ARGUMENT", "message.android.ttl", PushStatus.PERMANENT_ERROR),
        (400, None, "message.data[0].value", PushStatus.PERMANENT_ERROR),
        (403, None, None, PushStatus.RETRYABLE_ERROR),
        (404, None, None, PushStatus.RETRYABLE_ERROR),
        (429, "QUOTA_EXCEEDED", None, PushStatus.RETRYABLE_ERROR),
        (500, "INTERNAL", None, PushStatus.RETRYABLE_ERROR),
    ],
)
async def test_error_is_classified(
    sender, push_server, push_message, status_code, error_code, invalid_field, expected_status
):
    response = build_error_response(status_code, error_code, invalid_field)
    push_server.responses[DEVICE_TOKEN] = response

    result = await sender.send_push(DEVICE_TOKEN, push_message)

    assert result.status == expected_status


@pytest.mark.parametrize(
    ("status_code", "retry_after", "expected_seconds"),
    [(503, "120", 120), (503, "invalid", 0), (429, "300", 300), (429, "5", 60), (429, "", 60)],
)
async def test_retry_after_seconds_set_the_retry_delay(
    sender, push_server, push_message, status_code, retry_after, expected_seconds
):
    response = HTMLResponse("<h1>Error</h1>", status_code, {"Retry-After": retry_after})
    push_server.responses[DEVICE_TOKEN] = response

    result = await sender.send_push(DEVICE_TOKEN, push_message)

    assert result.min_retry_delay == timedelta(seconds=expected_seconds)


async def test_retry_after_date_sets_the_retry_delay(sender, push_server, push_message, now):
    retry_after = format_datetime(now + timedelta(minutes=7), usegmt=True)
    push_server.responses[DEVICE_TOKEN] = HTMLResponse("", 503, {"Retry-After": retry_after})

    result = await sender.send_push(DEVICE_TOKEN, push_message)

    assert result.min_retry_delay == timedelta(minutes=7)
