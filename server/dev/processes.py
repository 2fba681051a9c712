"""Runs `pulih` commands as child processes, for tests and benchmarks."""

import asyncio
import os
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from pathlib import Path

# After `poetry -C server install`, the script's own interpreter line can be a relative path.
PULIH_COMMAND = (sys.executable, str(Path(sys.executable).with_name("pulih")))


@asynccontextmanager
async def run_pulih_process(*arguments: str, environment: Mapping[str, str]) -> AsyncIterator[None]:
    """Start the command, and end it with SIGKILL when the block exits."""
    process = await asyncio.create_subprocess_exec(
        *PULIH_COMMAND, *arguments, env={**os.environ, **environment}
    )
    try:
        yield
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()
