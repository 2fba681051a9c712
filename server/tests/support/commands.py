import asyncio

from typer.testing import CliRunner

from pulih.cli import main


async def run_command(*arguments, stdin=None):
    """Run `pulih` in a thread, because a command starts its own event loop."""
    return await asyncio.to_thread(
        CliRunner().invoke, main, list(map(str, arguments)), input=stdin, catch_exceptions=False
    )
