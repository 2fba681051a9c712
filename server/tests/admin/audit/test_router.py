from datetime import date, timedelta
from uuid import UUID

import pytest

from pulih.admin.pagination import PAGE_SIZE
from pulih.audit.models import AuditAction
from pulih.audit.service import record_change
from pulih.enums import Locale
from pulih.web.translation import has_translation
from tests.support.pages import get_table_rows, get_texts

SUBJECT_ID = UUID(int=1)


@pytest.fixture
async def audit_entries(session, administrator, now):
    record_change(
        session, actor_user_id=None, action=AuditAction.PASSWORD_SET, subject="Lim", now=now
    )
    record_change(
        session,
        actor_user_id=administrator.user.id,
        action=AuditAction.STAFF_UPDATED,
        subject="<i>Aminah</i>",
        subject_id=SUBJECT_ID,
        before={"roles": ["member"], "limit_sen": 100_000},
        after={"roles": ["member", "verifier"], "limit_sen": 0, "birth_date": date(2015, 4, 3)},
        now=now + timedelta(minutes=1),
    )
    await session.commit()


async def test_log_shows_who_when_before_and_after(admin_client, administrator, audit_entries):
    response = await admin_client.get("/admin/audit")

    assert get_table_rows(response) == [
        [
            f"15 Jun 2026, 12:01 pm {administrator.user.email}",
            "Staff details changed <i>Aminah</i>",
            "Roles: Member to Member, Verifier Yearly limit: RM1,000.00 to RM0.00 "
            "Date of birth: 3 Apr 2015",
        ],
        ["15 Jun 2026, 12:00 pm Server command line", "Password set Lim", ""],
    ]


@pytest.mark.parametrize("params", [{"q": "aminah"}, {"q": "@example"}, {"subject_id": SUBJECT_ID}])
async def test_log_is_filtered(admin_client, audit_entries, params):
    response = await admin_client.get("/admin/audit", **params)

    assert get_texts(response, "td strong") == ["Staff details changed"]


@pytest.mark.parametrize(("page_number", "expected_links"), [(1, ["Next"]), (2, ["Previous"])])
async def test_log_is_paged(admin_client, session, now, page_number, expected_links):
    for _ in range(2 * PAGE_SIZE):
        record_change(
            session, actor_user_id=None, action=AuditAction.PASSWORD_SET, subject="Lim", now=now
        )
    await session.commit()

    response = await admin_client.get("/admin/audit", page=page_number)

    assert len(get_table_rows(response)) == PAGE_SIZE
    assert get_texts(response, ".pagination a") == expected_links


def test_every_action_has_a_label():
    keys = [f"audit.actions.{action}" for action in AuditAction]

    assert [key for key in keys if not has_translation(Locale.EN, key)] == []
