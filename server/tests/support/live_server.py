"""Serves an application over a loopback socket, in the test's event loop."""

import asyncio
from contextlib import asynccontextmanager

import uvicorn

from tests.support.polling import wait_until


@asynccontextmanager
async def run_live_server(app):
    """Run `app` with its lifespan, and yield its base URL."""
    config = uvicorn.Config(
        app,
        host="127.0.0.1",
        port=0,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=5,
    )
    server = uvicorn.Server(config)
    server_task = asyncio.create_task(server.serve())
    try:
        await wait_until(lambda: server.started or server_task.done())
        host, port = server.servers[0].sockets[0].getsockname()
        yield f"http://{host}:{port}"
    finally:
        server.should_exit = True
        await server_task
