"""OAuth 2 access tokens for a Google service account (the JWT bearer grant of RFC 7523)."""

import asyncio
from datetime import UTC, datetime, timedelta
from pathlib import Path

import httpx
from jose import JOSEError, jwk, jwt
from pydantic import BaseModel, SecretStr, ValidationError

from pulih.errors import ConfigurationError

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
RENEWAL_MARGIN = timedelta(minutes=5)


class ServiceAccount(BaseModel):
    project_id: str
    client_email: str
    private_key: SecretStr
    private_key_id: str
    token_uri: str


def load_service_account(path: Path) -> ServiceAccount:
    try:
        account = ServiceAccount.model_validate_json(path.read_bytes())
        jwk.construct(account.private_key.get_secret_value(), "RS256")
    except (ValidationError, JOSEError):
        # The original error is dropped because it quotes the file's content.
        raise ConfigurationError(
            f"FCM_SERVICE_ACCOUNT_FILE={path} is not a service account key in JSON format"
        ) from None
    return account


class AccessTokenCache:
    def __init__(self, client: httpx.AsyncClient, account: ServiceAccount) -> None:
        self._client = client
        self._account = account
        self._lock = asyncio.Lock()
        self._token: str | None = None
        self._renew_at = datetime.min.replace(tzinfo=UTC)

    async def get_token(self, now: datetime) -> str:
        # The lock makes concurrent pushes share one token request.
        async with self._lock:
            if self._token is None or now >= self._renew_at:
                self._token, lifetime = await self._request_token(now)
                self._renew_at = now + lifetime - RENEWAL_MARGIN
            return self._token

    def invalidate_token(self) -> None:
        self._token = None

    async def _request_token(self, now: datetime) -> tuple[str, timedelta]:
        assertion = jwt.encode(
            {
                "iss": self._account.client_email,
                "scope": MESSAGING_SCOPE,
                "aud": self._account.token_uri,
                "iat": now,
                "exp": now + ASSERTION_LIFETIME,
            },
            self._account.private_key.get_secret_value(),
            algorithm="RS256",
            headers={"kid": self._account.private_key_id},
        )
        response = await self._client.post(
            self._account.token_uri, data={"grant_type": GRANT_TYPE, "assertion": assertion}
        )
        grant = response.raise_for_status().json()
        return grant["access_token"], timedelta(seconds=grant["expires_in"])
