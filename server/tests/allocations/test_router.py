import pytest


async def test_available_amount_is_limit_less_spent_and_pending(client, accounts):
    account = await accounts.create_member(limit_sen=None)
    await accounts.create_allocation(
        account, year=2026, limit_sen=100_000, spent_sen=12_000, pending_sen=15_000
    )

    response = await client.get("/allocations", headers=account.headers)

    assert response.json() == [
        {
            "year": 2026,
            "limitSen": 100_000,
            "spentSen": 12_000,
            "pendingSen": 15_000,
            "availableSen": 73_000,
        }
    ]


@pytest.mark.parametrize(
    ("query", "expected_years"),
    [({}, [2026, 2025]), ({"year": 2025}, [2025]), ({"year": 2024}, [])],
)
async def test_year_filters_allocations(client, accounts, member, query, expected_years):
    await accounts.create_allocation(member, year=2025)

    response = await client.get("/allocations", params=query, headers=member.headers)

    assert [allocation["year"] for allocation in response.json()] == expected_years


async def test_allocations_of_other_members_are_excluded(client, accounts):
    await accounts.create_member()
    account = await accounts.create_member(limit_sen=None)

    response = await client.get("/allocations", headers=account.headers)

    assert response.json() == []
