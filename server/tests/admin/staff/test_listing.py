import pytest
from sqlmodel import select

from pulih.admin import pagination
from pulih.mail.models import PendingMail
from pulih.task_queue import TaskName
from tests.support.pages import get_texts, parse_page


@pytest.fixture(autouse=True)
async def create_staff(accounts, now):
    await accounts.create_verifier(name="Aminah @ Mina", member_no="00123")
    await accounts.create_member(name="Devi a/p D'Cruz", email="d@example.org", password_hash=None)
    await accounts.create_member(name="Lim", password_hash=None, invited_at=now)
    await accounts.create_member(name="Zul", password_hash=None, is_active=False)


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"q": "d'cruz A/P"}, ["Devi a/p D'Cruz"]),
        ({"q": "00123\x00"}, ["Aminah @ Mina"]),
        ({"q": "%"}, []),
        ({"group": "active"}, ["Aminah @ Mina"]),
        ({"group": "not_invited"}, ["Devi a/p D'Cruz"]),
        ({"group": "invited"}, ["Lim"]),
        ({"group": "deactivated"}, ["Zul"]),
        ({"group": "reviewers"}, ["Aminah @ Mina"]),
    ],
)
async def test_list_is_filtered(admin_client, params, expected_names):
    response = await admin_client.get("/admin/staff", **params)

    assert get_texts(response, ".row-link") == expected_names


async def test_next_page_link_keeps_search(admin_client, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 3)

    response = await admin_client.get("/admin/staff", q="example")

    assert parse_page(response).select_one("[rel=next]")["href"] == "/admin/staff?q=example&page=2"


async def test_page_past_end_shows_last_page(admin_client, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 3)

    response = await admin_client.get("/admin/staff", page=9)

    assert get_texts(response, ".row-link, .pagination p") == ["Zul", "4\u20134 of 4"]


async def test_bulk_invitation_mails_only_uninvited(admin_client, session, settings):
    settings.mail_server = "127.0.0.1"

    await admin_client.post("/admin/staff/invitations")

    assert (await session.exec(select(PendingMail.recipient))).all() == ["d@example.org"]


async def test_bulk_invitation_triggers_mail_delivery(admin_client, settings, task_queue):
    settings.mail_server = "127.0.0.1"

    await admin_client.post("/admin/staff/invitations")

    assert task_queue.triggered_tasks == [TaskName.DELIVER_MAIL]


async def test_flash_message_is_shown_once(admin_client, settings):
    settings.mail_server = "127.0.0.1"

    first_response = await admin_client.post("/admin/staff/invitations")
    second_response = await admin_client.get("/admin/staff")

    assert get_texts(first_response, ".notice") == ["1 invitation is on its way."]
    assert get_texts(second_response, ".notice") == []


async def test_invitations_are_refused_without_mail_server(admin_client):
    response = await admin_client.post("/admin/staff/invitations")

    assert response.status_code == 422
