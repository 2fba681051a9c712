"""Serves an application over a loopback socket, in the test's event loop."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from tests.support.polling import wait_until


@asynccontextmanager
async def run_live_server(app):
    """Run `app` with its lifespan, and yield its base URL."""
    config = uvicorn.Config(app, log_config=None, access_log=False, timeout_graceful_shutdown=5)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        server_task = asyncio.create_task(server.serve(sockets=[listener]))
        try:
            await wait_until(lambda: server.started or server_task.done())
            yield f"http://127.0.0.1:{port}"
        finally:
            server.should_exit = True
            await server_task
