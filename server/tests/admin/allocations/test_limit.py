import pytest
from sqlmodel import select, update

from pulih.allocations.models import Allocation
from tests.support.admin import sign_in_administrator
from tests.support.audit import list_audit_entries
from tests.support.locks import run_race
from tests.support.pages import get_field_errors, get_table_rows


async def post_limit(admin_client, account, limit, year=2026, reason="Promotion"):
    values = {"limit_sen": limit, "change_reason": reason}
    return await admin_client.post(f"/admin/allocations/{year}/{account.user.id}", values)


async def set_committed_amounts(session):
    await session.exec(update(Allocation).values(spent_sen=12_000, pending_sen=3_980))


async def test_change_is_audited_with_reason(admin_client, member, session):
    await post_limit(admin_client, member, "RM 1,500.50")

    [entry] = await list_audit_entries(session)
    assert entry.before == {"limit_sen": 100_000}
    assert entry.after == {"limit_sen": 150_050, "change_reason": "Promotion"}


async def test_missing_allocation_is_created(admin_client, member):
    response = await post_limit(admin_client, member, "800", year=2027)

    assert get_table_rows(response)[0] == ["2027", "RM800.00", "RM0.00", "RM0.00", "RM800.00"]


async def test_reason_is_required(admin_client, member):
    response = await post_limit(admin_client, member, "800", reason=" ")

    assert list(get_field_errors(response)) == ["change_reason"]


async def test_limit_can_equal_spent_plus_pending(admin_client, member, session):
    await set_committed_amounts(session)
    await session.commit()

    response = await post_limit(admin_client, member, "159.80")

    assert get_table_rows(response) == [["2026", "RM159.80", "RM120.00", "RM39.80", "RM0.00"]]


async def test_minimum_includes_concurrent_balance_change(admin_client, member, session):
    await set_committed_amounts(session)

    response = await run_race(session, post_limit(admin_client, member, "159.79"))

    assert get_field_errors(response) == {
        "limit_sen": "The limit must be at least RM159.80, which is already spent or pending."
    }


@pytest.mark.parametrize("year", [2026, 2027])
async def test_administrator_cannot_set_own_limit(client, accounts, session, year):
    account = await accounts.create_member(is_administrator=True)
    admin_client = await sign_in_administrator(client, account)

    response = await post_limit(admin_client, account, "9,000.00", year)

    assert response.status_code == 422
    assert (await session.exec(select(Allocation.limit_sen))).all() == [100_000]
