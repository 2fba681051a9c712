"""The `pulih` command."""

from typing import Annotated

import typer

from pulih.command_support import create_cli, prepare_service
from pulih.http_server import run_http_server
from pulih.imports.commands import import_file
from pulih.maintenance.commands import check_integrity
from pulih.migrator import list_revisions, upgrade_database
from pulih.settings import load_settings
from pulih.staff.commands import create_administrator, remove_administrator, set_password
from pulih.worker import run_production_worker


def migrate_database() -> None:
    """Upgrade the database schema."""
    upgrade_database(load_settings().database_url)
    typer.echo(f"The database schema is at revision {list_revisions()[0]}.")


def run_server(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Run the API and the back office."""
    prepare_service()
    run_http_server("pulih.app:create_production_app", host, port, workers)


main = create_cli(
    "Pulih: staff medical claims server.",
    {
        "migrate": migrate_database,
        "serve": run_server,
        "worker": run_production_worker,
        "create-admin": create_administrator,
        "remove-admin": remove_administrator,
        "set-password": set_password,
        "import": import_file,
        "check-integrity": check_integrity,
    },
)
