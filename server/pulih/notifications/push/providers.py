from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx

from pulih.clock import Clock
from pulih.notifications.models import PushPlatform
from pulih.notifications.push.apns import ApnsCredentials, ApnsSender
from pulih.notifications.push.fcm import FcmSender
from pulih.notifications.push.fcm_auth import load_service_account
from pulih.notifications.push.sender import PushSender, PushSenders
from pulih.push_settings import PushSettings

# Google asks for a timeout of at least 10 seconds.
REQUEST_TIMEOUT_SECONDS = 10
# Apple asks providers to reuse connections. This stays below common NAT idle timeouts.
CONNECTION_LIMITS = httpx.Limits(keepalive_expiry=180)


@asynccontextmanager
async def open_push_senders(settings: PushSettings, clock: Clock) -> AsyncIterator[PushSenders]:
    """Yield a sender for each platform whose provider is configured."""
    apns_client = httpx.AsyncClient(
        base_url=str(settings.apns_url),
        http1=False,
        http2=True,
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=CONNECTION_LIMITS,
    )
    fcm_client = httpx.AsyncClient(
        base_url=str(settings.fcm_url), timeout=REQUEST_TIMEOUT_SECONDS, limits=CONNECTION_LIMITS
    )
    async with apns_client, fcm_client:
        senders: dict[PushPlatform, PushSender] = {}
        if settings.apns_key_file:
            credentials = ApnsCredentials(
                private_key=settings.apns_key_file.read_bytes(),
                key_id=settings.apns_key_id,
                team_id=settings.apns_team_id,
                topic=settings.apns_topic,
            )
            senders[PushPlatform.IOS] = ApnsSender(apns_client, credentials, clock)
        if settings.fcm_service_account_file:
            account = load_service_account(settings.fcm_service_account_file)
            senders[PushPlatform.ANDROID] = FcmSender(fcm_client, account, clock)
        yield senders
