from typing import Annotated

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.command_support import run_with_session
from pulih.maintenance.integrity import find_mismatches
from pulih.settings import load_settings
from pulih.storage import DirectoryDocumentStorage


def check_integrity(
    verify_checksums: Annotated[
        bool, typer.Option("--checksums", help="Also read each file and compare its SHA-256.")
    ] = False,
) -> None:
    """Verify balances against claims, and document rows against files."""
    settings = load_settings()
    storage = DirectoryDocumentStorage(settings.document_directory)

    async def print_mismatches(session: AsyncSession) -> int:
        mismatch_count = 0
        async for mismatch in find_mismatches(session, storage, verify_checksums=verify_checksums):
            typer.echo(mismatch)
            mismatch_count += 1
        return mismatch_count

    mismatch_count = run_with_session(settings, print_mismatches)
    typer.echo(f"Mismatches found: {mismatch_count}")
    if mismatch_count:
        raise typer.Exit(1)
