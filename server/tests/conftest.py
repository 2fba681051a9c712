"""Fixtures for every server test. Each pytest process has its own migrated database."""

import gc
import secrets
import socket
from datetime import UTC, datetime

import pytest

from dev.databases import create_scratch_database
from dev.push_server import run_push_server
from dev.storage import InMemoryDocumentStorage
from pulih.app import create_app
from pulih.auth.account_mail import deliver_pending_mail
from pulih.auth.passwords import password_context
from pulih.claims.documents import converter
from pulih.database import create_pooled_engine, create_session_factory
from pulih.dependencies import AppContext
from pulih.mail.sender import create_mail_sender
from pulih.migrator import load_metadata, open_connection, upgrade_database
from pulih.settings import Settings
from tests.support.accounts import AccountFactory
from tests.support.admin import sign_in_administrator
from tests.support.claims import ClaimFactory
from tests.support.clients import BASE_URL, create_asgi_client
from tests.support.fakes import FakeClock, FakeTaskQueue
from tests.support.live_server import run_live_server
from tests.support.payments import PaymentFactory
from tests.support.smtp import run_smtp_server


def pytest_collection_finish():
    # Imported modules are never freed, so the garbage collector need not scan them again.
    gc.freeze()


@pytest.fixture(scope="session", autouse=True)
def reduce_password_hash_cost():
    password_context.update(argon2__memory_cost=8, argon2__rounds=1, argon2__parallelism=1)


@pytest.fixture(autouse=True)
def extend_converter_timeout(monkeypatch):
    """On a loaded machine, a valid document can exceed the production timeout."""
    monkeypatch.setattr(converter, "TIMEOUT_SECONDS", 120)


@pytest.fixture(scope="session", autouse=True)
def isolate_environment():
    """Keeps a developer's mail, push and broker settings away from the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields.keys() - {"database_url"}:
            monkeypatch.delenv(name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
def database_url():
    """A migrated database whose commits do not wait for the disk."""
    with create_scratch_database() as database_url:
        with open_connection(database_url) as connection, connection.begin():
            name = connection.engine.url.database
            connection.exec_driver_sql(f"ALTER DATABASE {name} SET synchronous_commit = off")
        upgrade_database(database_url)
        yield database_url


@pytest.fixture(scope="session")
def base_settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        database_pool_size=6,
        secret_key=secrets.token_hex(32),
        document_directory=tmp_path_factory.mktemp("documents"),
        public_url=BASE_URL,
        organisation_name="Universiti Contoh",
        celery_broker_url="memory://",
        apns_url="http://127.0.0.1",
        fcm_url="http://127.0.0.1",
    )


@pytest.fixture
def settings(base_settings):
    """A copy that a test can modify; the application sees the changes."""
    return base_settings.model_copy()


@pytest.fixture(scope="session")
async def engine(base_settings):
    engine = create_pooled_engine(base_settings.database_url, base_settings.database_pool_size)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def cleanup_sql():
    # On tables with a few rows, DELETE is many times faster than TRUNCATE.
    tables = reversed(load_metadata().sorted_tables)
    return "; ".join(f"DELETE FROM {table.name}" for table in tables)


@pytest.fixture
async def session_factory(engine, cleanup_sql):
    """Opens sessions on a database that is empty at the start of the test."""
    async with engine.begin() as connection:
        await connection.exec_driver_sql(cleanup_sql)
    return create_session_factory(engine)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def now(clock):
    return clock.get_current_time()


@pytest.fixture
def storage(clock):
    return InMemoryDocumentStorage(clock)


@pytest.fixture
def task_queue():
    return FakeTaskQueue()


@pytest.fixture
def app_context(settings, clock, storage, task_queue, session_factory):
    return AppContext(settings, clock, storage, task_queue, session_factory)


@pytest.fixture(scope="session")
def shared_app(base_settings):
    """Built once, because compiling the routes takes longer than most tests."""
    clock = FakeClock()
    storage = InMemoryDocumentStorage(clock)
    return create_app(base_settings, clock=clock, storage=storage, task_queue=FakeTaskQueue())


@pytest.fixture
def app(shared_app, app_context):
    shared_app.state.context = app_context
    return shared_app


@pytest.fixture
async def client(app, settings):
    async with create_asgi_client(app) as client:
        yield client


@pytest.fixture
async def live_server_url(app):
    async with run_live_server(app) as url:
        yield url


@pytest.fixture
def accounts(app_context):
    return AccountFactory(app_context)


@pytest.fixture
async def member(accounts):
    return await accounts.create_member()


@pytest.fixture
async def verifier(accounts):
    return await accounts.create_verifier()


@pytest.fixture
async def approver(accounts):
    return await accounts.create_approver()


@pytest.fixture
async def smtp_inbox(settings):
    """Runs an SMTP server and points the mail settings at it."""
    async with run_smtp_server() as inbox:
        settings.mail_server = "127.0.0.1"
        settings.mail_port = inbox.port
        settings.mail_security = "none"
        settings.mail_from = "pulih@example.org"
        yield inbox


@pytest.fixture
def deliver_mail(smtp_inbox, session_factory, settings, clock):
    """Returns a function that runs the worker's mail delivery once."""

    async def run_delivery():
        await deliver_pending_mail(session_factory, create_mail_sender(settings), settings, clock)

    return run_delivery


@pytest.fixture
def claims(app_context, accounts):
    return ClaimFactory(app_context, accounts)


@pytest.fixture
def command_environment(settings, session_factory, tmp_path, monkeypatch):
    """Sets the variables that a `pulih` command requires, for the empty test database."""
    variables = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DOCUMENT_DIRECTORY": str(tmp_path / "documents"),
        "PUBLIC_URL": settings.public_url,
        "ORGANISATION_NAME": settings.organisation_name,
        "CELERY_BROKER_URL": settings.celery_broker_url,
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
async def administrator(accounts):
    return await accounts.create_administrator()


@pytest.fixture
async def admin_client(client, administrator):
    return await sign_in_administrator(client, administrator)


@pytest.fixture
def payments(app_context, claims, administrator):
    return PaymentFactory(app_context, claims, administrator)


@pytest.fixture
async def push_server(tmp_path):
    async with run_push_server(tmp_path) as server:
        yield server


@pytest.fixture(scope="session")
def closed_port():
    """A loopback port that refuses connections.

    It is the client end of an open connection, so no other process can start to listen on it.
    """
    address = ("127.0.0.1", 0)
    with (
        socket.create_server(address) as listener,
        socket.create_connection(listener.getsockname(), source_address=address) as connection,
    ):
        yield connection.getsockname()[1]


@pytest.fixture
def use_system_time(clock):
    """For a test with a `pulih` subprocess, which checks tokens and dates on the system clock."""
    clock.set_time(datetime.now(UTC))
