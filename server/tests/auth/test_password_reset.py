from datetime import timedelta

import pytest
from bs4 import BeautifulSoup
from sqlmodel import select

from pulih.auth.models import PasswordLink
from pulih.task_queue import TaskName
from tests.support.accounts import NEW_PASSWORD, sign_in
from tests.support.smtp import find_link, get_body


@pytest.fixture
def request_reset(client, deliver_mail):
    async def request_and_deliver(username):
        response = await client.post("/auth/password-reset", json={"username": username})
        await deliver_mail()
        return response

    return request_and_deliver


async def test_mailed_link_sets_new_password(client, member, request_reset, smtp_inbox):
    await request_reset(member.member.member_no)
    [message] = smtp_inbox.messages

    await client.post(
        find_link(message), data={"password": NEW_PASSWORD, "confirmation": NEW_PASSWORD}
    )

    assert (await sign_in(client, member.user.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, member.user.email)).status_code == 401


async def test_request_triggers_mail_task(member, request_reset, task_queue):
    await request_reset(member.user.email)

    assert task_queue.triggered_tasks == [TaskName.DELIVER_MAIL]


@pytest.mark.parametrize(
    ("username", "expected_mail_count"),
    [("active@example.org", 1), ("leaver@example.org", 0), ("nobody@example.org", 0)],
)
async def test_response_does_not_reveal_account(
    accounts, request_reset, smtp_inbox, username, expected_mail_count
):
    await accounts.create_member(email="active@example.org")
    await accounts.create_member(email="leaver@example.org", is_active=False)

    response = await request_reset(username)

    assert (response.status_code, response.content) == (202, b"")
    assert len(smtp_inbox.messages) == expected_mail_count


@pytest.mark.parametrize(
    ("user_fields", "expected_subject"),
    [
        ({"locale": "en"}, "Reset your Pulih password"),
        ({"locale": "ms"}, "Tetapkan semula kata laluan Pulih anda"),
        ({"locale": "en", "password_hash": None}, "Set up your Pulih account"),
        ({"locale": "ms", "password_hash": None}, "Sediakan akaun Pulih anda"),
    ],
)
async def test_mail_matches_language_and_activation(
    accounts, request_reset, smtp_inbox, user_fields, expected_subject
):
    account = await accounts.create_member(**user_fields)

    await request_reset(account.user.email)

    assert smtp_inbox.messages[0]["Subject"] == expected_subject


async def test_html_part_links_only_to_password_page(accounts, request_reset, smtp_inbox):
    name = "<a href='/phishing'>Dato' Lim</a>"
    account = await accounts.create_member(name=name)

    await request_reset(account.user.email)

    [message] = smtp_inbox.messages
    html = BeautifulSoup(get_body(message, "html"), "html.parser")
    assert {anchor["href"] for anchor in html.select("a")} == {find_link(message)}
    assert name in html.get_text()


async def test_link_token_is_stored_hashed(session, member, request_reset, smtp_inbox):
    await request_reset(member.user.email)

    token = find_link(smtp_inbox.messages[0]).partition("token=")[2]
    stored_link = (await session.exec(select(PasswordLink))).one()
    assert token not in stored_link.model_dump_json()


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (60, 404)])
async def test_reset_link_lasts_one_hour(
    client, member, request_reset, smtp_inbox, clock, age_minutes, expected_status
):
    await request_reset(member.user.email)
    clock.advance_time(timedelta(minutes=age_minutes))

    response = await client.get(find_link(smtp_inbox.messages[0]))

    assert response.status_code == expected_status


async def test_account_gets_at_most_three_mails_per_hour(member, request_reset, smtp_inbox):
    responses = [await request_reset(member.user.email) for _ in range(4)]

    assert {response.status_code for response in responses} == {202}
    assert len(smtp_inbox.messages) == 3
