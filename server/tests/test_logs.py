"""Sends confidential values in real requests and searches the log for them."""

import logging
from io import StringIO

import httpx
import psycopg
import pytest
from websockets.asyncio.client import connect

from pulih.logs import RedactingFormatter
from pulih.members.models import User
from tests.support.accounts import PASSWORD, sign_in
from tests.support.polling import wait_until

NAME = "Zulaikha binti Sulit"
EMAIL = "sulit@example.org"
MEMBER_NO = "SULIT42"
LATITUDE = "3.14159"


@pytest.fixture
def server_log(caplog):
    """Captures what the server would print, without the test's own HTTP client and SMTP server."""
    caplog.set_level(logging.WARNING, "httpx")
    caplog.set_level(logging.WARNING, "mail.log")
    caplog.set_level(logging.INFO)
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(RedactingFormatter())
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


@pytest.fixture
async def live_client(live_server_url):
    async with httpx.AsyncClient(base_url=live_server_url, trust_env=False) as client:
        yield client


@pytest.fixture
async def account(accounts):
    return await accounts.create_member(name=NAME, email=EMAIL, member_no=MEMBER_NO)


def find_logged_secrets(server_log, *other_values):
    values = [NAME, EMAIL, MEMBER_NO, LATITUDE, PASSWORD, *other_values]
    return [value for value in values if value in server_log.getvalue()]


async def test_access_log_holds_route_templates_only(live_client, accounts, account, server_log):
    link_token = (await accounts.create_password_link(account)).partition("token=")[2]
    card_code = account.member.card_verification_code

    await sign_in(live_client, EMAIL)
    await live_client.get(f"/set-password?token={link_token}")
    await live_client.get(f"/cards/{MEMBER_NO}?verificationCode={card_code}")
    await live_client.get(f"/centres?lat={LATITUDE}&lng=101", headers=account.headers)
    await live_client.get(f"/unknown/{MEMBER_NO}")

    await wait_until(lambda: "GET - 404" in server_log.getvalue())
    assert "GET /cards/{memberNo:path} 200" in server_log.getvalue()
    assert not find_logged_secrets(server_log, link_token, card_code, account.tokens.access_token)


async def test_websocket_log_holds_no_query_string(live_server_url, server_log):
    url = f"{live_server_url.replace('http', 'ws')}/updates?lat={LATITUDE}"

    async with connect(url, proxy=None):
        await wait_until(lambda: "WebSocket /updates" in server_log.getvalue())

    assert not find_logged_secrets(server_log)


async def raise_chained_error(session, *arguments):
    try:
        int(NAME)
    except ValueError as error:
        raise ExceptionGroup(EMAIL, [KeyError(MEMBER_NO)]) from error


async def violate_unique_constraint(session, *arguments):
    session.add(User(name=NAME, email=EMAIL))
    await session.flush()


async def violate_check_constraint(session, *arguments):
    session.add(User(name=NAME, email=EMAIL.upper()))
    await session.flush()


@pytest.mark.parametrize(
    ("failing_service", "expected_text"),
    [
        (raise_chained_error, "KeyError"),
        (violate_unique_constraint, "sqlstate=23505 constraint=uq_users_email"),
        (violate_check_constraint, "sqlstate=23514 constraint=ck_users_email_lowercase"),
    ],
)
async def test_traceback_locates_fault_without_values(
    live_client, account, server_log, monkeypatch, failing_service, expected_text
):
    monkeypatch.setattr("pulih.profile.service.get_profile", failing_service)

    await live_client.get("/me", headers=account.headers)

    await wait_until(lambda: f"in {failing_service.__name__}" in server_log.getvalue())
    assert expected_text in server_log.getvalue()
    assert not find_logged_secrets(server_log)


async def test_mail_failure_log_holds_no_address(
    client, account, deliver_mail, smtp_inbox, server_log
):
    smtp_inbox.refused_recipients.add(EMAIL)
    await client.post("/auth/password-reset", json={"username": EMAIL})

    await deliver_mail()

    assert "Cannot send mail_id=" in server_log.getvalue()
    assert not find_logged_secrets(server_log)


def test_exception_in_library_message_is_omitted(server_log):
    error = ValueError(NAME)

    logging.getLogger("celery.app.trace").error("Task raised: %r", error, exc_info=error)

    assert "ValueError" in server_log.getvalue()
    assert not find_logged_secrets(server_log)


def test_connection_failure_keeps_its_reason(server_log, closed_port):
    with pytest.raises(psycopg.OperationalError) as error_info:
        psycopg.connect(host="127.0.0.1", port=closed_port, password=PASSWORD)

    logging.getLogger("pulih.test").error("The database is unavailable", exc_info=error_info.value)

    assert "connection failed" in server_log.getvalue()
    assert not find_logged_secrets(server_log)
