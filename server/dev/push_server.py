"""A loopback stand-in for APNs, FCM and Google's token endpoint, for tests and benchmarks.

It verifies credentials as the providers document, and records each push request.
"""

import asyncio
import json
import socket
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path
from typing import cast

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from hypercorn.asyncio import serve
from hypercorn.config import Config
from hypercorn.typing import ASGIFramework
from jose import jwk, jws
from jose.backends.base import Key
from pydantic import HttpUrl
from starlette.applications import Starlette
from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from pulih.push_settings import PushSettings

FCM_PROJECT_ID = "pulih-test"
ACCESS_TOKEN_LIFETIME_SECONDS = 3599


@dataclass(frozen=True)
class PushRequest:
    device_token: str
    http_version: str
    client_port: int
    headers: Headers
    body: bytes
    received_at: float = field(default_factory=time.perf_counter)


class LoopbackPushServer:
    def __init__(self, settings: PushSettings) -> None:
        self.settings = settings
        self.requests: asyncio.Queue[PushRequest] = asyncio.Queue()
        self.token_assertions: list[str] = []
        # Both are keyed by device token. A stalled response is sent once its event is set.
        self.responses: dict[str, Response] = {}
        self.stalled_responses: dict[str, asyncio.Event] = {}

    @property
    def environment(self) -> dict[str, str]:
        """The variables that point a worker process at this server."""
        return {name.upper(): str(value) for name, value in self.settings}

    async def wait_for_request(self, timeout_seconds: float = 60) -> PushRequest:
        return await asyncio.wait_for(self.requests.get(), timeout_seconds)

    async def handle_apns_push(self, request: Request) -> Response:
        _verify_signature(request.headers["authorization"].removeprefix("bearer "), "ES256")
        return await self._record_push(request.path_params["device_token"], request)

    async def handle_token_request(self, request: Request) -> Response:
        form = await request.form()
        if form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return JSONResponse({"error": "unsupported_grant_type"}, 400)
        _verify_signature(str(form["assertion"]), "RS256")
        self.token_assertions.append(str(form["assertion"]))
        return JSONResponse(
            {"access_token": "access-token", "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS}
        )

    async def handle_fcm_push(self, request: Request) -> Response:
        if request.headers["authorization"] != "Bearer access-token":
            return JSONResponse({"error": {"status": "UNAUTHENTICATED"}}, 401)
        return await self._record_push((await request.json())["message"]["token"], request)

    async def _record_push(self, device_token: str, request: Request) -> Response:
        self.requests.put_nowait(
            PushRequest(
                device_token=device_token,
                http_version=request.scope["http_version"],
                client_port=request.scope["client"][1],
                headers=request.headers,
                body=await request.body(),
            )
        )
        if release_event := self.stalled_responses.get(device_token):
            await release_event.wait()
        return self.responses.get(device_token, Response())


@asynccontextmanager
async def run_push_server(
    credentials_directory: Path, port: int = 0
) -> AsyncIterator[LoopbackPushServer]:
    listening_socket = socket.create_server(("127.0.0.1", port))
    url = f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
    server = LoopbackPushServer(_write_credentials(credentials_directory, url))
    handlers = {
        "/3/device/{device_token}": server.handle_apns_push,
        "/token": server.handle_token_request,
        f"/v1/projects/{FCM_PROJECT_ID}/messages:send": server.handle_fcm_push,
    }
    routes = [Route(path, handler, methods=["POST"]) for path, handler in handlers.items()]
    config = Config.from_mapping(bind=f"fd://{listening_socket.detach()}", loglevel="WARNING")
    shutdown_event = asyncio.Event()
    # Hypercorn and Starlette declare incompatible types for the same ASGI interface.
    app = cast(ASGIFramework, Starlette(routes=routes))
    server_task = asyncio.create_task(serve(app, config, shutdown_trigger=shutdown_event.wait))
    try:
        yield server
    finally:
        for release_event in server.stalled_responses.values():
            release_event.set()
        shutdown_event.set()
        await server_task


def _write_credentials(directory: Path, url: str) -> PushSettings:
    apns_key_file = directory / "apns-key.p8"
    apns_key_file.write_text(_get_private_key("ES256"))
    service_account_file = directory / "service-account.json"
    service_account = {
        "project_id": FCM_PROJECT_ID,
        "client_email": "sender@pulih.example",
        "private_key": _get_private_key("RS256"),
        "private_key_id": "service-account-key",
        "token_uri": f"{url}/token",
    }
    service_account_file.write_text(json.dumps(service_account))
    return PushSettings(
        apns_key_file=apns_key_file,
        apns_key_id="KEY1234567",
        apns_team_id="TEAM123456",
        apns_topic="example.pulih",
        apns_url=HttpUrl(url),
        fcm_service_account_file=service_account_file,
        fcm_url=HttpUrl(url),
    )


@cache
def _get_private_key(algorithm: str) -> str:
    key = (
        ec.generate_private_key(ec.SECP256R1())
        if algorithm == "ES256"
        else rsa.generate_private_key(public_exponent=65537, key_size=2048)
    )
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@cache
def _get_public_key(algorithm: str) -> Key:
    return jwk.construct(_get_private_key(algorithm), algorithm).public_key()


def _verify_signature(token: str, algorithm: str) -> None:
    jws.verify(token, _get_public_key(algorithm), algorithm)
