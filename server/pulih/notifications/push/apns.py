"""Apple Push Notification service, over HTTP/2 with token authentication."""

from dataclasses import dataclass, field
from datetime import timedelta
from urllib.parse import quote

import httpx
from jose import JOSEError, jwt

from pulih.clock import Clock
from pulih.errors import ConfigurationError
from pulih.notifications.push.sender import PushMessage, PushResult, PushStatus

# APNs refuses a provider token older than 60 minutes, and one renewed within 20 minutes.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
# Apple permits a retry after a 5xx response only once this delay has passed.
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
IMMEDIATE_PRIORITY = "10"
INVALID_TOKEN_REASONS = {"BadDeviceToken", "DeviceTokenNotForTopic", "ExpiredToken", "Unregistered"}
PERMANENT_ERROR_REASONS = {"Forbidden", "PayloadTooLarge"}


@dataclass(frozen=True)
class ApnsCredentials:
    private_key: bytes = field(repr=False)
    key_id: str
    team_id: str
    topic: str


class ApnsSender:
    def __init__(
        self, client: httpx.AsyncClient, credentials: ApnsCredentials, clock: Clock
    ) -> None:
        self._client = client
        self._credentials = credentials
        self._clock = clock
        self._renew_provider_token()

    async def send_push(self, device_token: str, message: PushMessage) -> PushResult:
        if self._clock.get_current_time() >= self._provider_token_expires_at:
            self._renew_provider_token()
        request = self._client.build_request(
            "POST",
            f"/3/device/{quote(device_token, safe='')}",
            headers={
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": self._credentials.topic,
                "apns-push-type": "alert",
                "apns-priority": IMMEDIATE_PRIORITY,
                "apns-expiration": str(int(message.expires_at.timestamp())),
                # A repeated delivery replaces the first one on the device.
                "apns-collapse-id": str(message.notification_id),
            },
            json={
                "aps": {
                    "alert": {"title": message.title, "body": message.body},
                    "sound": "default",
                },
                # expo-notifications exposes the top-level "body" key as content.data.
                "body": message.data,
            },
        )
        try:
            response = await self._client.send(request)
        except (httpx.NetworkError, httpx.RemoteProtocolError):
            # httpx learns that the server closed an idle HTTP/2 connection only by using it.
            response = await self._client.send(request)
        return _parse_response(response)

    def _renew_provider_token(self) -> None:
        now = self._clock.get_current_time()
        try:
            self._provider_token = jwt.encode(
                {"iss": self._credentials.team_id, "iat": now},
                self._credentials.private_key,
                algorithm="ES256",
                headers={"kid": self._credentials.key_id},
            )
        except JOSEError as error:
            raise ConfigurationError("APNS_KEY_FILE is not a .p8 signing key") from error
        self._provider_token_expires_at = now + PROVIDER_TOKEN_LIFETIME


def _parse_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushStatus.SENT)
    if response.is_server_error:
        reason = f"HTTP {response.status_code}"
        return PushResult(PushStatus.RETRYABLE_ERROR, reason, SERVER_ERROR_RETRY_DELAY)
    reason = response.json()["reason"]
    if reason in INVALID_TOKEN_REASONS:
        return PushResult(PushStatus.INVALID_TOKEN, reason)
    if reason in PERMANENT_ERROR_REASONS:
        return PushResult(PushStatus.PERMANENT_ERROR, reason)
    # What remains is throttling, or a credential error that an operator can correct.
    return PushResult(PushStatus.RETRYABLE_ERROR, reason)
