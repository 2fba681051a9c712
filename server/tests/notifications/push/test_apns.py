import json
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from jose import jwt
from starlette.responses import JSONResponse

from dev.push_server import run_push_server
from pulih.notifications.models import PushPlatform
from pulih.notifications.push.providers import open_push_senders
from pulih.notifications.push.sender import PushStatus

DEVICE_TOKEN = "a1b2c3"


@pytest.fixture
def sender(push_senders):
    return push_senders[PushPlatform.IOS]


@pytest.fixture
def send_request(sender, push_server, push_message):
    async def send_request():
        await sender.send_push(DEVICE_TOKEN, push_message)
        return await push_server.wait_for_request()

    return send_request


async def test_payload_is_an_alert_with_data_under_body(send_request, push_message):
    request = await send_request()

    assert json.loads(request.body) == {
        "aps": {"alert": {"title": "Title", "body": "Body"}, "sound": "default"},
        "body": push_message.data,
    }


async def test_headers_request_immediate_display(send_request, push_message):
    request = await send_request()

    assert {name: value for name, value in request.headers.items() if "apns" in name} == {
        "apns-topic": "example.pulih",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": str(int(push_message.expires_at.timestamp())),
        "apns-collapse-id": str(push_message.notification_id),
    }


async def test_requests_share_one_http2_connection(send_request):
    first_request = await send_request()

    second_request = await send_request()

    assert second_request.http_version == "2"
    assert second_request.client_port == first_request.client_port


async def test_connection_closed_by_the_server_is_replaced(tmp_path, clock, push_message):
    async with AsyncExitStack() as stack:
        async with run_push_server(tmp_path) as server:
            senders = await stack.enter_async_context(open_push_senders(server.settings, clock))
            await senders[PushPlatform.IOS].send_push(DEVICE_TOKEN, push_message)
        await stack.enter_async_context(run_push_server(tmp_path, server.settings.apns_url.port))

        result = await senders[PushPlatform.IOS].send_push(DEVICE_TOKEN, push_message)

    assert result.status == PushStatus.SENT


async def test_provider_token_names_key_and_team(send_request, now):
    request = await send_request()

    token = request.headers["authorization"].removeprefix("bearer ")
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"
    assert jwt.get_unverified_claims(token) == {"iss": "TEAM123456", "iat": now.timestamp()}


@pytest.mark.parametrize(("elapsed_minutes", "is_reused"), [(20, True), (59, False)])
async def test_provider_token_is_renewed_between_20_and_60_minutes(
    send_request, clock, elapsed_minutes, is_reused
):
    first_token = (await send_request()).headers["authorization"]
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    second_token = (await send_request()).headers["authorization"]

    assert (second_token == first_token) is is_reused


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_status"),
    [
        (200, None, PushStatus.SENT),
        (400, "BadDeviceToken", PushStatus.INVALID_TOKEN),
        (400, "DeviceTokenNotForTopic", PushStatus.INVALID_TOKEN),
        (410, "Unregistered", PushStatus.INVALID_TOKEN),
        (410, "ExpiredToken", PushStatus.INVALID_TOKEN),
        (403, "Forbidden", PushStatus.PERMANENT_ERROR),
        (413, "PayloadTooLarge", PushStatus.PERMANENT_ERROR),
        (403, "InvalidProviderToken", PushStatus.RETRYABLE_ERROR),
        (429, "TooManyRequests", PushStatus.RETRYABLE_ERROR),
        (503, "Shutdown", PushStatus.RETRYABLE_ERROR),
    ],
)
async def test_response_is_classified(
    sender, push_server, push_message, status_code, reason, expected_status
):
    push_server.responses[DEVICE_TOKEN] = JSONResponse({"reason": reason}, status_code)

    result = await sender.send_push(DEVICE_TOKEN, push_message)

    assert result.status == expected_status


async def test_server_error_delays_retry_by_15_minutes(sender, push_server, push_message):
    push_server.responses[DEVICE_TOKEN] = JSONResponse({"reason": "InternalServerError"}, 500)

    result = await sender.send_push(DEVICE_TOKEN, push_message)

    assert result.min_retry_delay == timedelta(minutes=15)
