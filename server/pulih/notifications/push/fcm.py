"""Firebase Cloud Messaging, through its HTTP v1 API."""

import json
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus

import httpx

from pulih.clock import Clock
from pulih.notifications.push.fcm_auth import AccessTokenCache, ServiceAccount
from pulih.notifications.push.sender import PushMessage, PushResult, PushStatus

ANDROID_CHANNEL_ID = "claims"
FCM_ERROR_TYPE = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
BAD_REQUEST_TYPE = "type.googleapis.com/google.rpc.BadRequest"
INVALID_TOKEN_CODES = {"UNREGISTERED", "SENDER_ID_MISMATCH", "INVALID_ARGUMENT"}
# Google's minimum initial delay after QUOTA_EXCEEDED.
QUOTA_RETRY_DELAY = timedelta(minutes=1)


class FcmSender:
    def __init__(self, client: httpx.AsyncClient, account: ServiceAccount, clock: Clock) -> None:
        self._client = client
        self._clock = clock
        self._send_path = f"/v1/projects/{account.project_id}/messages:send"
        self._access_tokens = AccessTokenCache(client, account)

    async def send_push(self, device_token: str, message: PushMessage) -> PushResult:
        now = self._clock.get_current_time()
        response = await self._client.post(
            self._send_path,
            headers={"authorization": f"Bearer {await self._access_tokens.get_token(now)}"},
            json={"message": _build_message(device_token, message, now)},
        )
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._access_tokens.invalidate_token()
        return _parse_response(response, now)


def _build_message(device_token: str, message: PushMessage, now: datetime) -> dict[str, object]:
    ttl_seconds = max(0, int((message.expires_at - now).total_seconds()))
    # A repeated delivery replaces the first one with the same tag. Android reads the
    # notification's tag; in the foreground, expo-notifications reads data.tag instead.
    tag = str(message.notification_id)
    return {
        "token": device_token,
        # With a "notification" key, Android displays the push while the app is not running.
        "notification": {"title": message.title, "body": message.body},
        # expo-notifications parses the JSON in data.body into content.data.
        "data": {"body": json.dumps(message.data), "tag": tag},
        "android": {
            "priority": "HIGH",
            "ttl": f"{ttl_seconds}s",
            "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": tag},
        },
    }


def _parse_response(response: httpx.Response, now: datetime) -> PushResult:
    if response.is_success:
        return PushResult(PushStatus.SENT)
    reason = f"HTTP {response.status_code}"
    retry_delay = _parse_retry_after(response.headers.get("retry-after", ""), now)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return PushResult(PushStatus.RETRYABLE_ERROR, reason, max(retry_delay, QUOTA_RETRY_DELAY))
    if response.is_server_error:
        return PushResult(PushStatus.RETRYABLE_ERROR, reason, retry_delay)
    return _parse_client_error(response)


def _parse_client_error(response: httpx.Response) -> PushResult:
    error = response.json()["error"]
    details = {detail["@type"]: detail for detail in error.get("details", [])}
    error_code = details.get(FCM_ERROR_TYPE, {}).get("errorCode")
    violations = details.get(BAD_REQUEST_TYPE, {}).get("fieldViolations", [])
    # INVALID_ARGUMENT covers a malformed token and a malformed payload alike.
    is_payload_invalid = any(violation.get("field") != "message.token" for violation in violations)
    reason = error_code or error["status"]
    if error_code in INVALID_TOKEN_CODES and not is_payload_invalid:
        return PushResult(PushStatus.INVALID_TOKEN, reason)
    if response.status_code == HTTPStatus.BAD_REQUEST:
        return PushResult(PushStatus.PERMANENT_ERROR, reason)
    # What remains is a credential or project error that an operator can correct.
    return PushResult(PushStatus.RETRYABLE_ERROR, reason)


def _parse_retry_after(header_value: str, now: datetime) -> timedelta:
    """Parse either form of Retry-After, seconds or an HTTP date. Anything else is no delay."""
    if header_value.isdecimal():
        return timedelta(seconds=int(header_value))
    try:
        return parsedate_to_datetime(header_value).replace(tzinfo=UTC) - now
    except ValueError:
        return timedelta(0)
