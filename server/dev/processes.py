"""Runs `pulih` commands as child processes, for tests and benchmarks."""

import asyncio
import os
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from pathlib import Path


@asynccontextmanager
async def run_pulih_process(*arguments: str, environment: Mapping[str, str]) -> AsyncIterator[None]:
    """Start the command, and end it with SIGKILL when the block exits."""
    executable_path = Path(sys.executable).with_name("pulih")
    process = await asyncio.create_subprocess_exec(
        executable_path, *arguments, env={**os.environ, **environment}
    )
    try:
        yield
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()
