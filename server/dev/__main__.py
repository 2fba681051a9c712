"""`python -m dev`: the server's development commands."""

from pathlib import Path
from typing import Annotated

import typer
from fastapi.staticfiles import StaticFiles

from dev.app import create_dev_app
from dev.broker import prepare_broker
from dev.codegen import write_migration, write_openapi_file
from dev.databases import create_database_if_missing, drop_scratch_database
from dev.fixture_routes import router as fixture_router
from dev.mail_preview import print_mail_preview
from dev.sample_data.seed import seed_database
from dev.settings import load_dev_settings
from dev.worker import run_dev_worker
from pulih.clock import SystemClock
from pulih.command_support import create_cli, run_with_session
from pulih.http_server import run_http_server
from pulih.migrator import check_database, upgrade_database
from pulih.storage import DirectoryDocumentStorage, prepare_document_directory


def prepare_database(
    seed: Annotated[bool, typer.Option(help="Add the sample data to an empty database.")] = True,
) -> None:
    """Create, migrate and seed the database as needed, and prepare the task queue."""
    settings = load_dev_settings()
    create_database_if_missing(settings.database_url)
    upgrade_database(settings.database_url)
    prepare_broker(settings.celery_broker_url)
    prepare_document_directory(settings.document_directory)
    if seed:
        storage = DirectoryDocumentStorage(settings.document_directory)
        now = SystemClock().get_current_time()
        run_with_session(settings, lambda session: seed_database(session, storage, now))


def drop_database() -> None:
    """Drop the scratch database that DATABASE_URL names."""
    drop_scratch_database(load_dev_settings().database_url)


def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    preview_directory: Annotated[
        Path | None,
        typer.Option(exists=True, file_okay=False, help="A web export of the app to serve at /."),
    ] = None,
    fixtures: Annotated[
        bool, typer.Option("--fixtures", help="Add the routes that create test data.")
    ] = False,
) -> None:
    """Run the API, the back office and the API reference at /docs."""
    if fixtures and host not in ("127.0.0.1", "::1", "localhost"):
        raise typer.BadParameter(f"--fixtures requires a loopback address, not host={host}")
    settings = load_dev_settings()
    check_database(settings.database_url)
    app = create_dev_app(settings)
    if fixtures:
        app.include_router(fixture_router)
    if preview_directory is not None:
        app.mount("/", StaticFiles(directory=preview_directory, html=True))
    run_http_server(lambda: app, host, port)


main = create_cli(
    "Development commands of the Pulih server.",
    {
        "prepare": prepare_database,
        "drop": drop_database,
        "serve": run_server,
        "worker": run_dev_worker,
        "mail-preview": print_mail_preview,
        "openapi": write_openapi_file,
        "migration": write_migration,
    },
)

if __name__ == "__main__":
    main()
