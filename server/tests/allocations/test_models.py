import pytest
from sqlalchemy.exc import IntegrityError


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"year": 2025, "spent_sen": -1}, "ck_allocations_spent_not_negative"),
        ({"year": 2025, "pending_sen": -1}, "ck_allocations_pending_not_negative"),
        ({"year": 2025, "spent_sen": 60, "pending_sen": 41}, "ck_allocations_within_limit"),
        ({"year": 2026}, "uq_allocations_member_id_year"),
    ],
)
async def test_database_refuses_invalid_allocation(accounts, member, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        await accounts.create_allocation(member, limit_sen=100, **fields)
