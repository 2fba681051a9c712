from uuid import UUID

import pytest
from sqlmodel import insert, select

from pulih.allocations.models import Allocation
from pulih.allocations.new_year import NewYearResult, start_year
from pulih.members.models import Member, User
from tests.support.audit import list_audit_entries

LIMITS = {"Academic": 200_000}


@pytest.fixture
def actor_user_id(administrator):
    return administrator.user.id


async def insert_members(session, member_count):
    """Insert users and members that share their ids, and return the ids."""
    ids = [UUID(int=index) for index in range(member_count)]
    fields = {"staff_category": "Academic", "card_valid_year": 2026}
    users = [{"id": row_id, "name": "Staff", "email": f"{row_id}@example.org"} for row_id in ids]
    members = [
        {"id": row_id, "user_id": row_id, "member_no": row_id.hex, **fields} for row_id in ids
    ]
    await session.exec(insert(User), params=users)
    await session.exec(insert(Member), params=members)
    return ids


async def test_partly_started_year_is_completed_once(session, actor_user_id, now):
    for member_id in (await insert_members(session, 5000))[:40]:
        session.add(Allocation(member_id=member_id, year=2027, limit_sen=1))

    results = [await start_year(session, 2027, LIMITS, actor_user_id, now) for _ in range(2)]

    assert results == [NewYearResult(4960, 5000, False), NewYearResult(0, 0, False)]
    assert len(await list_audit_entries(session)) == 1


async def test_existing_allocation_is_unchanged(session, member, actor_user_id, now):
    await start_year(session, 2026, LIMITS, actor_user_id, now)

    assert (await session.exec(select(Allocation.limit_sen))).all() == [100_000]


async def test_leaver_gets_no_allocation_or_card(session, accounts, actor_user_id, now):
    await accounts.create_member(is_active=False)

    result = await start_year(session, 2027, LIMITS, actor_user_id, now)

    assert (result.allocation_count, result.renewed_card_count) == (0, 0)


async def test_card_validity_is_never_shortened(session, accounts, actor_user_id, now):
    await accounts.create_member(card_valid_year=2030)

    await start_year(session, 2027, LIMITS, actor_user_id, now)

    assert (await session.exec(select(Member.card_valid_year))).one() == 2030


@pytest.mark.parametrize(
    ("previous_limit_sen", "expected_is_skipped"), [(200_000, False), (100_000, True), (None, True)]
)
async def test_own_limit_is_only_carried_over_unchanged(
    session, accounts, now, previous_limit_sen, expected_is_skipped
):
    actor = await accounts.create_member(is_administrator=True, limit_sen=previous_limit_sen)

    result = await start_year(session, 2027, LIMITS, actor.user.id, now)

    assert result.is_actor_skipped is expected_is_skipped


async def test_own_exceptional_limit_is_not_carried_over(session, accounts, member, now):
    actor = await accounts.create_member(is_administrator=True, limit_sen=200_000)
    await accounts.create_allocation(member, year=2027)

    result = await start_year(session, 2027, LIMITS, actor.user.id, now)

    assert result.is_actor_skipped
