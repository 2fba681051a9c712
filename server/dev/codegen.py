"""Commands that write generated files."""

import json
import re
import subprocess
import sys
from pathlib import Path

import typer
from alembic import command
from alembic.script import Script

from dev.databases import create_scratch_database
from dev.settings import SERVER_DIRECTORY, load_dev_settings
from pulih.app import create_production_app
from pulih.migrator import create_alembic_config, list_revisions, open_connection, upgrade_database

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
_ALEMBIC_MARKER_LINE = re.compile(r" *# ###.*\n")


def write_openapi_file() -> None:
    """Write openapi.json. It needs no database."""
    schema = create_production_app(load_dev_settings()).openapi()
    OPENAPI_PATH.write_text(json.dumps(schema, indent=2) + "\n")


def write_migration(message: str) -> None:
    """Write the next migration from the difference between the migrations and the models."""
    revision_id = f"{len(list_revisions()) + 1:04d}"
    with create_scratch_database() as database_url:
        upgrade_database(database_url)
        with open_connection(database_url) as connection:
            config = create_alembic_config(connection)
            script = command.revision(config, message, autogenerate=True, rev_id=revision_id)
    assert isinstance(script, Script)
    path = Path(script.path)
    path.write_text(_ALEMBIC_MARKER_LINE.sub("", path.read_text()))
    for arguments in (["check", "--fix-only"], ["format"]):
        subprocess.run([sys.executable, "-m", "ruff", *arguments, "--quiet", path], check=True)
    typer.echo("Review the file: Alembic does not detect a changed CHECK constraint.")
